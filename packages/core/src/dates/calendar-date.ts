/** A `YYYY-MM-DD` string. It is never an instant, so no time zone can shift it. */
export type CalendarDate = string;
/** A `YYYY-MM` string. */
export type CalendarMonth = string;
/** An ISO 8601 instant in UTC, as `Date.toISOString` formats it. */
export type Timestamp = string;

const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;
const MAX_UTC_OFFSET_HOURS = 14;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  // Several times faster than slicing toISOString().
  const instant = new Date(epochDay * MS_PER_DAY);
  return buildDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  const epochDay = toEpochDay(text);
  // Date.parse rolls 30 February over into March; the round trip detects that.
  return Number.isFinite(epochDay) && fromEpochDay(epochDay) === text;
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Formats the parts without validating them. `month` is 1-based. */
export function buildDate(year: number, month: number, day: number): CalendarDate {
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns a negative number when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the 1-based month of a `CalendarDate` or a `CalendarMonth`. */
export function getMonthNumber(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

export function toMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getFirstDateOfMonth(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function getLastDateOfMonth(month: CalendarMonth): CalendarDate {
  return fromEpochDay(Date.UTC(getYear(month), getMonthNumber(month), 0) / MS_PER_DAY);
}

/** Clamps the day to the target month: 31 January plus one month is the last day of February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const lastDate = fromEpochDay(
    Date.UTC(getYear(date), getMonthNumber(date) + monthCount, 0) / MS_PER_DAY,
  );
  const day = Math.min(getDayOfMonth(date), getDayOfMonth(lastDate));
  return buildDate(getYear(lastDate), getMonthNumber(lastDate), day);
}

export function toUtcDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, 10);
}

/** Returns the date of `instant` in the time zone of the running device. */
export function toLocalDate(instant: Date): CalendarDate {
  return buildDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the date of `instant` in UTC+14, the latest date that any device can call today. */
export function toLatestLocalDate(instant: Date): CalendarDate {
  return toUtcDate(new Date(instant.getTime() + MAX_UTC_OFFSET_HOURS * MS_PER_HOUR).toISOString());
}
