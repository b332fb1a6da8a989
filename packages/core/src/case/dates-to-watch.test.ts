import { expect, test } from 'vitest';
import { listDatesToWatch } from './dates-to-watch';

const REQUEST = { stage: 'further_info_requested', date: '2026-02-09' };
const HEALTH_CHECKS = { stage: 'health_checks', date: '2026-01-02' };

test('an open request is due in 28 days', () => {
  expect(listDatesToWatch([REQUEST])).toMatchObject([
    { kind: 'default_reply', date: '2026-03-09' },
  ]);
});

test('the date on the letter replaces the default', () => {
  expect(listDatesToWatch([{ ...REQUEST, dueDate: '2026-02-16' }])).toMatchObject([
    { kind: 'reply', date: '2026-02-16' },
  ]);
});

test('a reply on the same day closes the request', () => {
  expect(
    listDatesToWatch([REQUEST, { stage: 'further_info_provided', date: REQUEST.date }]),
  ).toEqual([]);
});

test('health checks are watched until they are 12 months old', () => {
  expect(listDatesToWatch([HEALTH_CHECKS])).toMatchObject([
    { kind: 'health_checks', date: '2027-01-02' },
  ]);
});

test('a closed case has no dates to watch', () => {
  expect(
    listDatesToWatch([HEALTH_CHECKS, REQUEST, { stage: 'withdrawn', date: '2026-02-10' }]),
  ).toEqual([]);
});
