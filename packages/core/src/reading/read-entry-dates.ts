import { findDateError } from '../case/milestone-rules';
import type { CalendarDate } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import { type DateErrorCode, readDate } from './read-date';
import type { Entry } from './split-entries';

const SAME_DAY_PATTERN = /^same (?:day|date)$/i;

export interface EntryDateError {
  error: DateErrorCode | 'missing_date' | 'ambiguous_order' | 'out_of_range';
  message: string;
}

export type EntryDate = { date: CalendarDate } | EntryDateError;

const MISSING_DATE_ERROR: EntryDateError = {
  error: 'missing_date',
  message: 'This milestone needs a date.',
};

function isMonthFirst({ dateText }: Entry): boolean {
  const reading = readDate(dateText ?? '');
  return 'error' in reading && reading.error === 'wrong_order';
}

function readDateText(text: string, today: CalendarDate, isOrderUnknown: boolean): EntryDate {
  const dayFirst = readDate(text);
  if ('error' in dayFirst) return dayFirst;
  const monthFirst = readDate(text, 'mdy');
  if (isOrderUnknown && 'date' in monthFirst && monthFirst.date !== dayFirst.date) {
    return {
      error: 'ambiguous_order',
      message: `This could be ${formatDate(dayFirst.date)} or ${formatDate(monthFirst.date)}.`,
    };
  }
  const rangeError = findDateError(dayFirst.date, today);
  return rangeError ? { error: 'out_of_range', message: rangeError.message } : dayFirst;
}

/** Adds each entry's date. One month-first date puts the order of all the others in doubt. */
export function readEntryDates<T extends Entry>(
  entries: T[],
  today: CalendarDate,
): (T & { reading: EntryDate })[] {
  const isOrderUnknown = entries.some(isMonthFirst);
  let reading: EntryDate = MISSING_DATE_ERROR;
  return entries.map((entry) => {
    const { dateText } = entry;
    // "Same day" keeps the reading of the previous entry.
    if (dateText === null) reading = MISSING_DATE_ERROR;
    else if (!SAME_DAY_PATTERN.test(dateText))
      reading = readDateText(dateText, today, isOrderUnknown);
    return { ...entry, reading };
  });
}
