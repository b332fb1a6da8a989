import { type Timestamp, toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { formatDate } from '@visa-timeline/core/dates/format-date';

/** "3 Apr 2026", in the device's time zone. */
export function formatTimestamp(timestamp: Timestamp): string {
  return formatDate(toLocalDate(new Date(timestamp)));
}
