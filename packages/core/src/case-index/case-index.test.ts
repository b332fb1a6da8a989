import { range } from 'es-toolkit/math/range';
import { expect, test } from 'vitest';
import { buildCase } from '../../../../test/support/case-builders';
import { addProgress } from '../../../../test/support/case-list-oracle';
import { buildCaseIndex } from './case-index';

const TODAY = '2026-06-15';
const SCOPE = { stream: 'DE' };

function getMemoizedCount(index) {
  return index.memoizeResult('count', SCOPE, TODAY, () => index.countCases(SCOPE, TODAY));
}

test('a memoized result survives a write outside its scope', () => {
  const index = buildCaseIndex([buildCase()]);
  const result = getMemoizedCount(index);
  index.applyChanges(addProgress([buildCase({ stream: 'TRT' })]));
  expect(getMemoizedCount(index)).toBe(result);
});

test.each([1, 300])('a memoized result is replaced after %i writes in its scope', (caseCount) => {
  const index = buildCaseIndex([]);
  getMemoizedCount(index);
  index.applyChanges(addProgress(range(caseCount).map(() => buildCase())));
  expect(getMemoizedCount(index).count).toBe(caseCount);
});

test('many distinct filters evict what the index has built, and results stay right', () => {
  const index = buildCaseIndex([buildCase()]);
  const result = getMemoizedCount(index);
  for (const minWaitDays of range(11_000)) index.countCases({ minWaitDays }, TODAY);
  expect(getMemoizedCount(index)).not.toBe(result);
  index.applyChanges(addProgress([buildCase()]));
  expect(getMemoizedCount(index).count).toBe(2);
});
