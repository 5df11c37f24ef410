/** The Hermes VM's clock ticks once a millisecond, so a sample of this length is accurate to 5 %. */
const DEFAULT_MIN_SAMPLE_DURATION_MS = 20;

export interface TimingOptions {
  sampleCount?: number;
  /** Untimed calls before the first sample. Hermes has no JIT compiler and needs none. */
  warmUpCount?: number;
  /** A sample repeats the operation for at least this long and reports the mean. With 0, a sample is one call. */
  minSampleDurationMs?: number;
}

async function takeSample(operation: () => unknown, minDurationMs: number): Promise<number> {
  const startTime = performance.now();
  let callCount = 0;
  let elapsedMs: number;
  do {
    const result = operation();
    // Awaiting unconditionally would add the cost of a promise to each synchronous call.
    if (result instanceof Promise) {
      await result;
    }
    callCount += 1;
    elapsedMs = performance.now() - startTime;
  } while (elapsedMs < minDurationMs);
  return elapsedMs / callCount;
}

/** Returns the milliseconds per call of each sample. `operation` may be asynchronous. Runs on Node and on Hermes. */
export async function timeOperation(operation: () => unknown, options: TimingOptions = {}): Promise<number[]> {
  const { sampleCount = 5, warmUpCount = 0, minSampleDurationMs = DEFAULT_MIN_SAMPLE_DURATION_MS } = options;
  for (let callIndex = 0; callIndex < warmUpCount; callIndex += 1) {
    await operation();
  }

  const durationsMs: number[] = [];
  while (durationsMs.length < sampleCount) {
    durationsMs.push(await takeSample(operation, minSampleDurationMs));
  }
  return durationsMs;
}
