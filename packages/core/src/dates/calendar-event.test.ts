import { expect, test } from 'vitest';
import { formatCalendarEvent } from './calendar-event';

const NOW = '2027-01-08T03:04:05.678Z';

test('an all-day event ends on the next date', () => {
  const text = formatCalendarEvent({ id: 'event-1', title: 'Reply date', date: '2027-01-31' }, NOW);
  expect(text).toContain(
    'DTSTAMP:20270108T030405Z\r\nDTSTART;VALUE=DATE:20270131\r\nDTEND;VALUE=DATE:20270201\r\n',
  );
});

test('separators in the title are escaped', () => {
  expect(
    formatCalendarEvent({ id: 'event-1', title: 'a, b; c', date: '2027-01-31' }, NOW),
  ).toContain('SUMMARY:a\\, b\\; c');
});
