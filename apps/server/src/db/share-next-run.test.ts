import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { shareNextRun } from './share-next-run';

test('callers that arrive during a run share the next one', async () => {
  let runCount = 0;
  const getRunNumber = shareNextRun(() => setImmediate(++runCount));
  const first = getRunNumber();
  await Promise.resolve();
  expect(await Promise.all([first, getRunNumber(), getRunNumber()])).toEqual([1, 2, 2]);
});

test('a failed run does not affect the next', async () => {
  const results = [() => Promise.reject(new Error('connection lost')), () => Promise.resolve('ok')];
  const getResult = shareNextRun(() => results.shift()());
  await expect(getResult()).rejects.toThrow('connection lost');
  expect(await getResult()).toBe('ok');
});
