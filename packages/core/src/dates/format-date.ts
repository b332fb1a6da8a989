import {
  type CalendarDate,
  type CalendarMonth,
  getDayOfMonth,
  getMonthNumber,
  getYear,
} from './calendar-date';

// Intl is not used: its en-AU abbreviations ("June", "Sept") differ between JavaScript engines.
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** "April". The month formatters also accept a `CalendarDate`. */
export function formatMonthName(month: CalendarMonth): string {
  return MONTH_NAMES[getMonthNumber(month) - 1] ?? '';
}

/** "Apr" */
export function formatShortMonthName(month: CalendarMonth): string {
  return formatMonthName(month).slice(0, 3);
}

/** "April 2026" */
export function formatMonth(month: CalendarMonth): string {
  return `${formatMonthName(month)} ${getYear(month)}`;
}

/** "Apr 2026" */
export function formatShortMonth(month: CalendarMonth): string {
  return `${formatShortMonthName(month)} ${getYear(month)}`;
}

/** "3 Apr" */
function formatDayAndMonth(date: CalendarDate): string {
  return `${getDayOfMonth(date)} ${formatShortMonthName(date)}`;
}

/** "3 Apr 2026" */
export function formatDate(date: CalendarDate): string {
  return `${formatDayAndMonth(date)} ${getYear(date)}`;
}
