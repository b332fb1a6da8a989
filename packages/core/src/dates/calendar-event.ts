import { addDays, type CalendarDate, type Timestamp } from './calendar-date';

interface AllDayEvent {
  /** A calendar replaces an event that it has already imported with this id. */
  id: string;
  /** At most 60 ASCII characters, so that its line needs no folding. */
  title: string;
  date: CalendarDate;
}

function toBasicFormat(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

/** Returns an iCalendar (RFC 5545) file that holds one all-day event. */
export function formatCalendarEvent({ id, title, date }: AllDayEvent, now: Timestamp): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Visa Timeline Tracker//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${toBasicFormat(now)}`,
    `DTSTART;VALUE=DATE:${toBasicFormat(date)}`,
    `DTEND;VALUE=DATE:${toBasicFormat(addDays(date, 1))}`,
    `SUMMARY:${title.replace(/[\\;,]/g, '\\$&')}`,
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
