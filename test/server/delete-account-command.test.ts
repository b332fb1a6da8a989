import { spawnSync } from 'node:child_process';
import { beforeEach, expect, test } from 'vitest';
import { LOCAL_SETTINGS } from '../../dev/local-settings';
import { startProviderServer } from '../support/provider-server';

const EMAIL = 'applicant@example.com';
let api;

beforeEach(async () => {
  api = await startProviderServer();
});

function runDeletion(address) {
  // The provider settings are left out, so the command has no provider to call.
  const { DATABASE_URL, SMTP_URL, PUBLIC_URL } = api.settings;
  const env = { ...LOCAL_SETTINGS, DATABASE_URL, SMTP_URL, PUBLIC_URL };
  const args = ['--import', 'tsx', 'apps/server/src/admin/main.ts', 'delete-account', address];
  return spawnSync(process.execPath, args, { env: { ...process.env, ...env }, encoding: 'utf8' });
}

test('the command deletes only the account that has the address', async () => {
  const { body: providerSession } = await api.signInWithProvider('google', { email: EMAIL });
  const { token } = await api.createUser(EMAIL);
  runDeletion('Applicant@Example.com');
  expect(await api.getSessionStatus(token)).toBe(401);
  expect(await api.getSessionStatus(providerSession.token)).toBe(200);
});

test("an account with no address is found by its provider's address", async () => {
  const { body } = await api.signInWithProvider('google', { email: EMAIL });
  runDeletion(EMAIL);
  expect(await api.getSessionStatus(body.token)).toBe(401);
});

test('an unknown address fails', () => {
  const { status, stderr } = runDeletion(EMAIL);
  expect(status).toBe(1);
  expect(stderr).toContain(`No account has the address ${EMAIL}.`);
});
