import { spawnSync } from 'node:child_process';
import { beforeEach, expect, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/local-postgres';
import { createTestDatabase } from '../support/test-database';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function runCommand(...args) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/admin/main.ts', 'moderator', ...args],
    {
      env: { ...process.env, DATABASE_URL: database.url },
      encoding: 'utf8',
    },
  );
}

function listUsers() {
  return database.db.selectFrom('users').select(['email', 'isModerator']).execute();
}

test('add creates a moderator under the normalised address', async () => {
  runCommand('add', ' Moderator@Example.com');
  expect(await listUsers()).toEqual([{ email: 'moderator@example.com', isModerator: true }]);
});

test('remove keeps the account', async () => {
  await database.db
    .insertInto('users')
    .values({ email: 'moderator@example.com', isModerator: true })
    .execute();
  runCommand('remove', 'moderator@example.com');
  expect(await listUsers()).toEqual([{ email: 'moderator@example.com', isModerator: false }]);
});

test('remove fails for an unknown address', () => {
  expect(runCommand('remove', 'nobody@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account has the address nobody@example.com.'),
  });
});

test('a database failure is reported with its cause', () => {
  database.url = getDatabaseUrl('visa_timeline_missing');
  expect(runCommand('add', 'moderator@example.com').stderr).toContain('does not exist');
});
