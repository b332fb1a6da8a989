import { SESSION_LIFETIME_MS } from '@visa-timeline/server/auth/session-store';
import { deleteExpiredRows, EXPIRING_TABLES } from '@visa-timeline/server/system/expired-rows';
import { camelCase } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;

let api, startTime;
beforeEach(async () => {
  api = await startTestServer();
  startTime = Date.now();
  api.setNow(startTime);
  await api.createUser('applicant@example.com');
  await api.sendRequest('POST', '/v1/auth/email', { body: { email: 'visitor@example.com' } });
});

async function hasRows(table) {
  return (await api.db.selectFrom(table).selectAll().execute()).length > 0;
}

test.for([
  ['signInCodes', 9 * MS_PER_MINUTE, 11 * MS_PER_MINUTE],
  ['rateLimits', 23 * MS_PER_HOUR, 25 * MS_PER_HOUR],
  ['sessions', SESSION_LIFETIME_MS, SESSION_LIFETIME_MS + 1],
])('rows of %s are kept until they expire', async ([table, liveAgeMs, expiredAgeMs]) => {
  await deleteExpiredRows(api.db, new Date(startTime + liveAgeMs));
  expect(await hasRows(table)).toBe(true);

  await deleteExpiredRows(api.db, new Date(startTime + expiredAgeMs));
  expect(await hasRows(table)).toBe(false);
});

test('every table with an expires_at column is cleared', async () => {
  const expectedTables = (await api.db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'expires_at'))
    .map(({ name }) => camelCase(name));
  expect(new Set(EXPIRING_TABLES)).toEqual(new Set(expectedTables));
});

test('a listening server clears expired rows unprompted', async () => {
  api.setNow(startTime + MS_PER_HOUR);
  await api.server.listen({ host: '127.0.0.1', port: 0 });
  await expect.poll(() => hasRows('signInCodes'), { timeout: 30_000 }).toBe(false);
});
