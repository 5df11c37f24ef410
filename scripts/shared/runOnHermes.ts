import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify, types } from 'node:util';

import { cloneDeepWith, memoize } from 'es-toolkit';

import { bundleEntry } from './hermes/bundleEntry';
import type { EntryOutcome, TypedArrayReference } from './hermes/runEntry';

const EXECUTABLE_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** `-O` optimises the bytecode, as a release build does; `-w` silences compiler warnings. */
const HERMES_FLAGS = ['-O', '-w'];

const getBundle = memoize(bundleEntry);

/** Returns the source text of a `SerialisedInput`. */
function serialiseInput(input: unknown): string {
  const typedArraySources: string[] = [];
  const jsonValue = cloneDeepWith(input, (value: unknown): TypedArrayReference | undefined => {
    if (!types.isTypedArray(value)) {
      return undefined;
    }
    const latin1Bytes = Buffer.from(value.buffer, value.byteOffset, value.byteLength).toString('latin1');
    typedArraySources.push(`{ ArrayType: ${value[Symbol.toStringTag]}, latin1Bytes: ${JSON.stringify(latin1Bytes)} }`);
    return { typedArrayIndex: typedArraySources.length - 1 };
  });
  const json = JSON.stringify(jsonValue ?? null);
  return `{ json: ${JSON.stringify(json)}, typedArrays: [${typedArraySources.join()}] }`;
}

/** Returns the lines that the script prints. */
async function executeScript(source: string): Promise<string[]> {
  const executablePath = require.resolve(`hermes-engine-cli/${EXECUTABLE_BY_PLATFORM[process.platform]}`);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tinge-hermes-'));
  try {
    const scriptPath = path.join(temporaryDirectory, 'bundle.js');
    await writeFile(scriptPath, source);
    const { stdout } = await promisify(execFile)(executablePath, [...HERMES_FLAGS, scriptPath], {
      maxBuffer: Infinity,
    });
    return stdout.trimEnd().split('\n');
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

/**
 * Calls the `run` export of the module at `entryPath` in a new Hermes VM, and returns its result.
 *
 * `input` is JSON with typed arrays at any depth, decoded before `run` starts; the result is JSON. The module may use
 * promises, `console.log` and `setTimeout` (which ignores its delay), but nothing from Node, React Native or Skia.
 * Its bundle is cached, so make one call for each large input.
 *
 * @example
 * // scenes.hermes.ts
 * export function run({ checkIn }: { checkIn: CheckIn }): Promise<number[]> {
 *   return timeOperation(() => generateScene(checkIn));
 * }
 *
 * // scenes.bench.ts
 * import type { run } from './scenes.hermes';
 * const durationsMs = await runOnHermes<typeof run>(require.resolve('./scenes.hermes'), { checkIn });
 */
export async function runOnHermes<Run extends (input: never) => unknown>(
  entryPath: string,
  input: Parameters<Run>[0],
): Promise<Awaited<ReturnType<Run>>> {
  const bundle = await getBundle(entryPath);
  const lines = await executeScript(`var serialisedInput = ${serialiseInput(input)};\n${bundle}`);
  lines.slice(0, -1).forEach((line) => console.log(line));

  const outcome = JSON.parse(lines[lines.length - 1]) as EntryOutcome<Awaited<ReturnType<Run>>>;
  if ('errorStack' in outcome) {
    throw new Error(`entryPath ${entryPath} failed on Hermes: ${outcome.errorStack}`);
  }
  return outcome.output;
}
