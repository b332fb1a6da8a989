import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BackgroundResult } from './background-result';

const MINUTE_MS = 60_000;
let version;
let computeCount;
let compute;
let result;

beforeEach(() => {
  vi.useFakeTimers();
  version = 'first';
  computeCount = 0;
  compute = async () => ++computeCount;
  result = new BackgroundResult({
    getVersion: async () => version,
    compute: (signal) => compute(signal),
    minIntervalMs: MINUTE_MS,
    getNow: () => new Date(),
  });
});

afterEach(() => vi.useRealTimers());

function waitForAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

async function changeInputAfterFirstValue() {
  await result.getValue();
  version = 'second';
}

test('nothing is computed before the first request', async () => {
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(computeCount).toBe(0);
});

test('unchanged inputs are not computed again', async () => {
  await result.getValue();
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(await result.getValue()).toBe(1);
});

test('a changed input is computed after the interval, without a request', async () => {
  await changeInputAfterFirstValue();
  await vi.advanceTimersByTimeAsync(MINUTE_MS - 1);
  expect(computeCount).toBe(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(computeCount).toBe(2);
});

test.each([
  ['is running', waitForAbort],
  ['has failed', () => Promise.reject(new Error('connection lost'))],
])('the previous value is served while the next computation %s', async (_name, nextCompute) => {
  await changeInputAfterFirstValue();
  compute = nextCompute;
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await result.getValue()).toBe(1);
});

test('a failed first computation is reported and retried', async () => {
  const failures = [];
  result.on('failure', ({ message }) => failures.push(message));
  compute = () => Promise.reject(new Error('connection lost'));
  expect([await result.getValue(), failures]).toEqual([undefined, ['connection lost']]);
  compute = async () => 'recovered';
  await vi.advanceTimersByTimeAsync(5000);
  expect(await result.getValue()).toBe('recovered');
});

test('close aborts the running computation and leaves no timer', async () => {
  compute = waitForAbort;
  const value = result.getValue();
  await vi.advanceTimersByTimeAsync(1);
  await result.close();
  expect([await value, vi.getTimerCount()]).toEqual([undefined, 0]);
});
