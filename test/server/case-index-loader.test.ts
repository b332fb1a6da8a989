import { createServer } from '@visa-timeline/server/create-server';
import { createPool } from '@visa-timeline/server/db/connection';
import { createSmtpMailer } from '@visa-timeline/server/mail/mailer';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/local-postgres';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { seedCases } from '../../dev/seed-database';
import { buildEdit } from '../support/case-builders';
import { buildGrant, buildGrants } from '../support/queue-builders';
import { startTestServer } from '../support/test-server';

let api;
let servers;
let record;
let owner;

async function startSecondServer(databaseUrl) {
  const { settings } = api;
  const pool = createPool(databaseUrl);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await createServer({ settings, pool, mailer });
  onTestFinished(() => server.close().then(() => pool.end()));
  return server;
}

async function expectCaseCount(expectedCount) {
  for (const server of servers) {
    expect((await server.inject('/v1/stats/DE/261313')).json().cases.count).toBe(expectedCount);
    const { items, total } = (await server.inject('/v1/cases')).json();
    expect([items.length, total]).toEqual([expectedCount, expectedCount]);
  }
}

function setVisibility(visibility) {
  const body = { userId: owner.id, edits: [buildEdit({ details: { visibility } })] };
  return api.sendRequest('POST', `/v1/cases/${record.id}/edits`, { token: owner.token, body });
}

beforeEach(async () => {
  api = await startTestServer();
  servers = [api.server, await startSecondServer(api.settings.DATABASE_URL)];
  record = buildGrant(300, 100);
  await seedCases(api.db, [record]);
  owner = await api.createUser(getOwnerEmail(record));
  await expectCaseCount(1);
});

test('a case turned private leaves both servers at once, and returns when shared again', async () => {
  await setVisibility('private');
  await expectCaseCount(0);
  await setVisibility('anonymous');
  await expectCaseCount(1);
});

test('a deleted case leaves both servers at once', async () => {
  await api.sendRequest('DELETE', `/v1/cases/${record.id}`, { token: owner.token });
  await expectCaseCount(0);
});

test("a deleted account's case leaves both servers at once", async () => {
  await api.db.deleteFrom('users').where('id', '=', owner.id).execute();
  await expectCaseCount(0);
});

test('each of many concurrent writes is visible to the next read', async () => {
  await Promise.all(
    buildGrants(15, 300, 100).map(async (written) => {
      await seedCases(api.db, [written]);
      const { items } = (await servers[1].inject('/v1/cases')).json();
      expect(items.map(({ id }) => id)).toContain(written.id);
    }),
  );
});

test.each([
  ['an earlier stamp', 'update change_counter set stamp = 0'],
  [
    'the same stamp',
    'drop table change_counter; create table change_counter as select 1::bigint stamp',
  ],
])('a database restored with %s is loaded again', async (_name, restoreCounter) => {
  await api.db.deleteFrom('cases').execute();
  await sql.raw(`delete from case_changes; ${restoreCounter}`).execute(api.db);
  await expectCaseCount(0);
});

test('a server starts listening while its database is unavailable', async () => {
  const server = await startSecondServer(getDatabaseUrl('visa_timeline_missing'));
  await server.listen({ host: '127.0.0.1', port: 0 });
  expect((await server.inject('/health')).statusCode).toBe(503);
});
