import { buildDate, type CalendarDate } from '../dates/calendar-date';
import { MONTH_NAMES } from '../dates/format-date';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** `wrong_order` is a numeric date that is valid only in the other `DateOrder`. */
export type DateErrorCode =
  'unreadable' | 'missing_day' | 'missing_year' | 'not_in_calendar' | 'wrong_order';

export interface DateError {
  error: DateErrorCode;
  message: string;
}

export type DateReading = { date: CalendarDate } | DateError;

const ERROR_MESSAGES: Record<Exclude<DateErrorCode, 'wrong_order'>, string> = {
  unreadable: 'Enter a date like 3 Apr 2026.',
  missing_day: 'This date needs a day.',
  missing_year: 'This date needs a year.',
  not_in_calendar: "That date isn't in the calendar.",
};
const ORDER_MESSAGES: Record<DateOrder, string> = {
  dmy: 'Put the day before the month.',
  mdy: 'Put the month before the day.',
};

const MONTH_NUMBER_BY_NAME = new Map<string, number>([
  ...MONTH_NAMES.flatMap((name, index) =>
    [name, name.slice(0, 3)].map((form) => [form.toLowerCase(), index + 1] as const),
  ),
  ['sept', 9],
]);

/** Regular expression sources, for finding dates in longer text. */
export const MONTH_NAME_SOURCE = `(?:${Array.from(MONTH_NUMBER_BY_NAME.keys()).join('|')})`;
export const WEEKDAY_SOURCE = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';

const MAX_DATE_LENGTH = 64;
const CENTURY_START_YEAR = 2000;
const TIME_SUFFIX_PATTERN =
  /(?:\sat\s|[\st])\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?\s?(?:[ap]\.?m\.?)?\s?(?:z|utc|gmt|a[ecw][sd]t)?(?:[+-]\d{2}(?::?\d{2})?)?$/;
const DATE_CHARACTERS_PATTERN = /^[\da-z\s/.,'‘’\u2010-\u2015-]+$/;
const FILLER_PATTERN = new RegExp(`^(?:st|nd|rd|th|of|the|${WEEKDAY_SOURCE})$`);
// The two compact forms cannot be confused, because 19 and 20 are not month numbers.
const COMPACT_YEAR_LAST_PATTERN = /^(\d\d)(\d\d)((?:19|20)\d\d)$/;
const COMPACT_YEAR_FIRST_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;

function createError(error: keyof typeof ERROR_MESSAGES): DateError {
  return { error, message: ERROR_MESSAGES[error] };
}

function splitIntoTokens(text: string): string[] {
  if (text.length > MAX_DATE_LENGTH) return [];
  const dateText = text
    .toLowerCase()
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(COMPACT_YEAR_LAST_PATTERN, '$1 $2 $3')
    .replace(COMPACT_YEAR_FIRST_PATTERN, '$1 $2 $3');
  if (!DATE_CHARACTERS_PATTERN.test(dateText)) return [];
  return (dateText.match(/\d+|[a-z]+/g) ?? []).filter((token) => !FILLER_PATTERN.test(token));
}

/** M is a month name, Y has four digits, N has one or two digits, and ? is anything else. */
function getTokenShape(token: string): string {
  if (MONTH_NUMBER_BY_NAME.has(token)) return 'M';
  if (/^\d{4}$/.test(token)) return 'Y';
  return /^\d{1,2}$/.test(token) ? 'N' : '?';
}

function readParts(yearToken: string, monthToken: string, dayToken: string): DateReading {
  if (yearToken.length === 1) return createError('unreadable');
  const year = Number(yearToken) + (yearToken.length === 2 ? CENTURY_START_YEAR : 0);
  const month = MONTH_NUMBER_BY_NAME.get(monthToken) ?? Number(monthToken);
  const day = Number(dayToken);
  const monthLength = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= monthLength;
  return isValid ? { date: buildDate(year, month, day) } : createError('not_in_calendar');
}

function readNumericDate(
  first: string,
  second: string,
  year: string,
  order: DateOrder,
): DateReading {
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  const reading = readParts(year, month, day);
  if ('date' in reading || 'error' in readParts(year, day, month)) return reading;
  return { error: 'wrong_order', message: ORDER_MESSAGES[order] };
}

/**
 * Reads `text` as one date. It never supplies a missing day or year, and never swaps the day and
 * the month. A two-digit year is in this century. A weekday or a time of day is ignored.
 */
export function readDate(text: string, order: DateOrder = 'dmy'): DateReading {
  const tokens = splitIntoTokens(text.trim());
  const [first = '', second = '', third = ''] = tokens;
  switch (tokens.map(getTokenShape).join('')) {
    case 'YNN':
    case 'YMN':
      return readParts(first, second, third);
    case 'NMY':
    case 'NMN':
      return readParts(third, second, first);
    case 'MNY':
    case 'MNN':
      return readParts(third, first, second);
    case 'NNY':
    case 'NNN':
      return readNumericDate(first, second, third, order);
    case 'MY':
    case 'YM':
    case 'NY':
    case 'YN':
    case 'M':
      return createError('missing_day');
    case 'NM':
    case 'MN':
    case 'NN':
      return createError('missing_year');
    default:
      return createError('unreadable');
  }
}
