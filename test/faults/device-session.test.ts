import { createHttpServices } from '@visa-timeline/mobile/src/services/http/http-services';
import { SessionStore } from '@visa-timeline/mobile/src/services/http/session-store';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFaultyStorage } from '../support/faulty-storage';
import { startTestServer } from '../support/test-server';

const realFetch = fetch;
let backend, baseUrl, disk, user;

async function storeSession(email) {
  const { token, ...account } = await backend.createUser(email);
  await new SessionStore(disk.openStorage()).set({ token, user: account });
  return { ...account, token };
}

async function openSuspendedTab() {
  const tab = createHttpServices(
    { baseUrl, useCookie: true },
    disk.openStorage({ isSuspended: true }),
  );
  await tab.data.getConfig();
  return tab;
}

function startPhone() {
  return createHttpServices({ baseUrl, useCookie: false }, disk.openStorage());
}

function runBeforeNextResponse(action) {
  vi.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...parameters) => {
    const response = await realFetch(...parameters);
    await action();
    return response;
  });
}

async function signOutOffline() {
  vi.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'));
  await startPhone().auth.signOut();
}

async function getTokenStatus() {
  return (await backend.sendRequest('GET', '/v1/users/me', { token: user.token })).status;
}

beforeEach(async () => {
  backend = await startTestServer();
  baseUrl = await backend.server.listen({ host: '127.0.0.1', port: 0 });
  disk = createFaultyStorage();
  user = await storeSession('first@example.com');
});

afterEach(() => vi.restoreAllMocks());

test('an offline sign-out signs the device out', async () => {
  await signOutOffline();
  expect(await new SessionStore(disk.openStorage()).get()).toBeNull();
});

test("the first request after an offline sign-out ends the server's session", async () => {
  await signOutOffline();
  expect(await getTokenStatus()).toBe(200);
  await startPhone().data.getConfig();
  expect(await getTokenStatus()).toBe(401);
  expect(disk.values.size).toBe(0);
});

test("a late response does not undo another tab's sign-out", async () => {
  const tab = await openSuspendedTab();
  runBeforeNextResponse(() => new SessionStore(disk.openStorage()).set(null));
  await tab.auth.updateUser({ acceptedDisclaimer: true });
  expect(disk.values.size).toBe(0);
});

test("a late 401 does not end the next account's session", async () => {
  const tab = await openSuspendedTab();
  await backend.sendRequest('DELETE', '/v1/auth/session', { token: user.token });
  runBeforeNextResponse(() => storeSession('second@example.com'));
  await expect(tab.data.getOwnCase()).rejects.toMatchObject({ status: 401 });
  expect((await new SessionStore(disk.openStorage()).get()).user.email).toBe('second@example.com');
});

test("a tab that missed another account's sign-in sends nothing", async () => {
  const tab = await openSuspendedTab();
  await storeSession('second@example.com');
  await expect(tab.auth.updateUser({ acceptedDisclaimer: true })).rejects.toMatchObject({
    detail: { code: 'user_mismatch' },
  });
  const { body } = await backend.sendRequest('GET', '/v1/users/me', { token: user.token });
  expect(body.acceptedDisclaimerAt).toBeNull();
});

test('a read is discarded if another account signs in while it is in flight', async () => {
  const tab = await openSuspendedTab();
  runBeforeNextResponse(() => storeSession('second@example.com'));
  await expect(tab.data.getOwnCase()).rejects.toMatchObject({ detail: { code: 'user_mismatch' } });
});
