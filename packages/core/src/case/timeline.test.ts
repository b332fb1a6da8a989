import { expect, test } from 'vitest';
import { buildTimeline, countDaysWaited, isCaseActive } from './timeline';

const TODAY = '2026-04-01';

test('the current stage counts days until today', () => {
  const entries = buildTimeline(
    [
      { stage: 'biometrics', date: '2026-03-11' },
      { stage: 'visa_lodged', date: '2026-03-01' },
    ],
    TODAY,
  );
  expect(entries).toMatchObject([
    { daysSincePrevious: null, daysInStage: 10 },
    { daysSincePrevious: 10, daysInStage: 21 },
  ]);
});

test('a closed case stops counting days', () => {
  expect(countDaysWaited({ visaLodgedAt: '2026-01-01', closedAt: '2026-01-31' }, TODAY)).toBe(30);
});

test("a lodgement after the viewer's today counts as 0 days", () => {
  expect(countDaysWaited({ visaLodgedAt: '2026-04-02', closedAt: null }, TODAY)).toBe(0);
});

test.each([
  ['2026-01-01T00:00:00.000Z', null, true],
  ['2025-12-31T23:59:59.000Z', null, false],
  ['2020-01-01T00:00:00.000Z', '2020-01-01', true],
])(
  'a case updated at %s with outcome date %s is active: %s',
  (lastUpdatedAt, closedAt, expected) => {
    expect(isCaseActive({ lastUpdatedAt, closedAt }, TODAY)).toBe(expected);
  },
);
