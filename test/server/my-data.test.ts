import { computeHmac, computeSha256 } from '@visa-timeline/server/auth/hashing';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBusyAccount, PERSONAL_TEXT } from '../support/busy-account';
import { startProviderServer } from '../support/provider-server';

let api;
let account;

beforeEach(async () => {
  api = await startProviderServer();
  account = await createBusyAccount(api);
});

function deleteAccount() {
  return api.sendRequest('DELETE', '/v1/users/me', { token: account.token });
}

async function exportData() {
  return (await api.sendRequest('GET', '/v1/users/me/export', { token: account.token })).body;
}

/** Returns the name of every table with a row that contains one of `values`. */
async function searchAllTables(values) {
  const tableNames = [];
  for (const { name } of await api.db.introspection.getTables()) {
    const { rows } =
      await sql`select whole_row::text as text from ${sql.table(name)} whole_row`.execute(api.db);
    if (rows.some(({ text }) => values.some((value) => text.includes(value))))
      tableNames.push(name);
  }
  return tableNames;
}

async function listCounters(limitName) {
  return api.db
    .selectFrom('rateLimits')
    .selectAll()
    .where('key', 'like', `${limitName}:%`)
    .orderBy('key')
    .execute();
}

describe('export', () => {
  test('holds everything that the user entered', async () => {
    const text = JSON.stringify(await exportData());
    expect(Object.values(PERSONAL_TEXT).filter((value) => !text.includes(value))).toEqual([]);
  });

  test('holds what the server recorded about the user', async () => {
    expect(await exportData()).toMatchObject({
      blocks: [{}],
      claims: [{}],
      postingStatus: { isBanned: true },
      moderatorActions: [{}],
      signIn: { sessions: [{}, {}] },
      sync: { edits: [{}, {}], deletedIds: [expect.any(String)] },
    });
  });

  test('holds a display name that a client has set', async () => {
    const body = { displayName: ' Wattle ' };
    await api.sendRequest('PATCH', '/v1/users/me', { token: account.token, body });
    expect((await exportData()).user.displayName).toBe('Wattle');
  });

  test('holds no credential', async () => {
    expect(JSON.stringify(await exportData())).not.toMatch(/token|hmac|attemptId/i);
  });
});

describe('deletion', () => {
  test('the test account has a row in every table that references users', async () => {
    const { rows } = await sql`
      select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
    `.execute(api.db);
    expect(await searchAllTables([account.id])).toEqual(
      expect.arrayContaining(rows.map(({ name }) => name)),
    );
  });

  test('leaves no trace in any table, plain or hashed', async () => {
    const { pendingEmail, ...ownText } = PERSONAL_TEXT;
    const traces = [
      account.id,
      account.caseId,
      account.commentId,
      account.token,
      ...Object.values(ownText),
    ].flatMap((value) => [value, computeSha256(value), computeHmac(api.settings.SECRET, value)]);
    expect(await searchAllTables(traces)).toContain('rate_limits');
    await deleteAccount();
    expect(await searchAllTables([...traces, pendingEmail])).toEqual([]);
  });

  test("keeps no send counter of the account's address, for any network", async () => {
    await deleteAccount();
    const pendingEmailHmac = computeHmac(api.settings.SECRET, PERSONAL_TEXT.pendingEmail);
    expect(await listCounters('send-email-ip')).toMatchObject([
      { key: expect.stringContaining(pendingEmailHmac) },
    ]);
  });

  test('does not reset the limit of a network', async () => {
    const counters = await listCounters('send-ip');
    await deleteAccount();
    expect(counters).toHaveLength(3);
    expect(await listCounters('send-ip')).toEqual(counters);
  });

  test('does not reset the limit of an address that the user never confirmed', async () => {
    await deleteAccount();
    expect(await listCounters('send-email')).toMatchObject([{ points: 1 }]);
  });

  test("leaves the comment out of another timeline's count", async () => {
    await deleteAccount();
    const { body } = await api.sendRequest('GET', `/v1/cases/${account.otherCaseId}`);
    expect(body.commentCount).toBe(1);
  });

  test("revokes Apple's refresh token", async () => {
    await deleteAccount();
    expect(api.issuer.refreshTokens.revoked).toEqual([api.issuer.refreshTokens.issued[0]]);
  });

  test.each(['error', 'timeout'])('succeeds when Apple fails with outage "%s"', async (kind) => {
    api.issuer.setOutage(kind);
    expect((await deleteAccount()).status).toBe(204);
    expect(await api.getSessionStatus(account.appleToken)).toBe(401);
  });
});
