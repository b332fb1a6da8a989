import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, isCalendarDate } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import { readDate } from './read-date';

const dateArbitrary = fc.nat(36_000).map((dayCount) => addDays('2000-01-01', dayCount));

describe('readDate', () => {
  it.each([
    '2025-09-03',
    '2025/9/3',
    '2025-Sep-03',
    '20250903',
    '03092025',
    '3/9/25',
    '03.09.2025',
    '3-9-2025',
    '3 9 2025',
    ' 3 / 9 / 2025 ',
    '3–9–2025',
    '3-Sep-25',
    '03SEP2025',
    "3 Sept '25",
    'the 3rd of September, 2025',
    'Sep. 3, 2025',
    'Wednesday, 3 September 2025',
    '3\u00a0Sep\u00a02025',
    '2025-09-03 00:00:00',
    '2025-09-03T23:30:00.000+10:00',
    '3/09/2025 9:05 PM',
  ])('reads %j as 3 September 2025', (text) => {
    expect(readDate(text)).toEqual({ date: '2025-09-03' });
  });

  it.each([
    ['September 2025', 'missing_day'],
    ['09/2025', 'missing_day'],
    ['2025-09', 'missing_day'],
    ['3 September', 'missing_year'],
    ['3/9', 'missing_year'],
    ['29/2/2025', 'not_in_calendar'],
    ['31 Sep 2025', 'not_in_calendar'],
    ['2025-13-01', 'not_in_calendar'],
    ['0/0/2025', 'not_in_calendar'],
    ['9/13/25', 'wrong_order'],
    ['3/9/2', 'unreadable'],
    ['3/9/202', 'unreadable'],
    ['~3/9/25', 'unreadable'],
    ['about 3 Sep 2025', 'unreadable'],
    ['3/9/25 4/9/25', 'unreadable'],
    ['yesterday', 'unreadable'],
    ['', 'unreadable'],
  ])('rejects %j as %s', (text, error) => {
    expect(readDate(text)).toMatchObject({ error });
  });

  it('reads a numeric date month first on request', () => {
    expect(readDate('9/3/25', 'mdy')).toEqual({ date: '2025-09-03' });
  });

  it('rejects a day-first date when the order is month first', () => {
    expect(readDate('13/9/25', 'mdy')).toMatchObject({ error: 'wrong_order' });
  });

  it('reads every date in the format that the app shows', () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(readDate(formatDate(date))).toEqual({ date });
      }),
      { seed: 1 },
    );
  });

  it('returns a calendar date or a message for any text', () => {
    const unit = fc.constantFrom('0', '1', '2', '13', '29', '31', '2025', 'feb', '/', ' ', '-');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 7 }), (text) => {
        const reading = readDate(text);
        expect('date' in reading ? isCalendarDate(reading.date) : reading.message !== '').toBe(
          true,
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
