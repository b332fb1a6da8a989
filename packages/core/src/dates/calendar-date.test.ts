import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  fromEpochDay,
  isCalendarDate,
  toLocalDate,
} from './calendar-date';
import { formatDate } from './format-date';

afterEach(() => vi.unstubAllEnvs());

test('the day on which Sydney starts daylight saving counts as one day', () => {
  vi.stubEnv('TZ', 'Australia/Sydney');
  expect(countDaysBetween('2026-10-04', '2026-10-05')).toBe(1);
});

test('09:00 in Sydney is on the local date, not the UTC date', () => {
  vi.stubEnv('TZ', 'Australia/Sydney');
  expect(toLocalDate(new Date('2027-01-06T22:00:00Z'))).toBe('2027-01-07');
});

test('a date is formatted unshifted in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatDate('2026-03-01')).toBe('1 Mar 2026');
});

test.each(['2025-02-29', '2025-02-30', '2025-13-01', '2025-1-01', '2025-01-01T00:00', ''])(
  '"%s" is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('adding months clamps the day to the target month', () => {
  expect(addMonths('2024-02-29', 12)).toBe('2025-02-28');
});

test('countDaysBetween inverts addDays', () => {
  const dateArbitrary = fc.integer({ min: 10_000, max: 40_000 }).map(fromEpochDay);
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -5000, max: 5000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 186 },
  );
});
