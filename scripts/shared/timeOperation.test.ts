import { timeOperation } from './timeOperation';

jest.useFakeTimers();

it('reports the time per call of a batched operation', async () => {
  expect(await timeOperation(() => jest.advanceTimersByTime(2), { sampleCount: 2 })).toEqual([2, 2]);
});

it('includes the time until a promise resolves', async () => {
  const operation = () => Promise.resolve().then(() => jest.advanceTimersByTime(30));

  expect(await timeOperation(operation, { sampleCount: 1, minSampleDurationMs: 0 })).toEqual([30]);
});
