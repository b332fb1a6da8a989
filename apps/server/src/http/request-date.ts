import { type CalendarDate, toUtcDate } from '@visa-timeline/core/dates/calendar-date';
import type { ServerContext } from '../context';

/** Returns the device's date if the request states it, and otherwise the UTC date. */
export function getRequestDate(
  { today }: { today?: CalendarDate },
  { getNow }: ServerContext,
): CalendarDate {
  return today ?? toUtcDate(getNow().toISOString());
}
