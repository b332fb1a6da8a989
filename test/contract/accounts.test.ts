import { randomUUID } from 'node:crypto';
import { PENDING_SIGN_IN_LIFETIME_MS } from '@visa-timeline/mobile/src/services/auth-service';
import { createHttpServices } from '@visa-timeline/mobile/src/services/http/http-services';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { seedCases } from '../../dev/seed-database';
import { MemoryBackend } from '../../dev/stand-ins/memory-backend';
import { createMemoryServices } from '../../dev/stand-ins/memory-services';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { buildCase, buildEdit } from '../support/case-builders';
import { startTestServer } from '../support/test-server';

const RECORD = buildCase({ note: 'Lodged by my agent' });
const EMAIL = getOwnerEmail(RECORD);
const NEW_EMAIL = 'new-address@example.com';

// These backends expose the delivered codes, which a change of address needs.

async function startInMemory() {
  const backend = new MemoryBackend(randomUUID, [RECORD]);
  const codes = [];
  return {
    createDevice: () => createMemoryServices(backend, (code) => codes.push(code)),
    getLatestCode: () => codes.at(-1),
  };
}

async function startOverHttp() {
  const api = await startTestServer();
  await seedCases(api.db, [RECORD]);
  const connection = {
    baseUrl: await api.server.listen({ host: '127.0.0.1', port: 0 }),
    useCookie: false,
  };
  return {
    createDevice: () => createHttpServices(connection, createMemoryStorage()),
    getLatestCode: () => api.inbox.messages.at(-1).code,
  };
}

function getSessionUser({ auth }) {
  return new Promise((resolve) => auth.onSessionChange(resolve));
}

async function expectSignedOut(device) {
  await expect(device.data.getOwnCase()).rejects.toMatchObject({ status: 401 });
  expect(await getSessionUser(device)).toBeNull();
}

describe.each([
  ['in memory', startInMemory],
  ['over HTTP', startOverHttp],
])('accounts %s', (_name, startBackend) => {
  let backend;
  let phone;
  let laptop;

  async function signIn(email) {
    const device = backend.createDevice();
    await device.auth.requestEmailCode(email);
    await device.auth.signIn({ type: 'email', code: backend.getLatestCode() });
    return device;
  }

  async function changeEmail(email) {
    const { attemptId } = await phone.auth.requestEmailChange({ email });
    await phone.auth.confirmEmailChange({ attemptId, code: backend.getLatestCode() });
  }

  beforeEach(async () => {
    backend = await startBackend();
    phone = await signIn(EMAIL);
    laptop = await signIn(EMAIL);
  });

  test('a pending sign-in keeps its address and return path', async () => {
    const { auth } = backend.createDevice();
    await auth.requestEmailCode(EMAIL, '/delete-account');
    expect(await auth.getPendingSignIn()).toMatchObject({
      email: EMAIL,
      returnPath: '/delete-account',
    });
  });

  test('a pending sign-in expires', async () => {
    const { auth } = backend.createDevice();
    await auth.requestEmailCode(EMAIL);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + PENDING_SIGN_IN_LIFETIME_MS });
    onTestFinished(() => vi.useRealTimers());
    expect(await auth.getPendingSignIn()).toBeNull();
  });

  test.each([
    { type: 'google', idToken: 'token' },
    { type: 'apple', idToken: 'token', nonce: 'nonce', authorizationCode: 'code' },
  ])('a $type credential is refused where that provider is not configured', async (credential) => {
    await expect(backend.createDevice().auth.signIn(credential)).rejects.toMatchObject({
      detail: { code: 'provider_disabled' },
    });
  });

  test('the export holds the user, the case, the sessions and the edit ids', async () => {
    const edit = buildEdit({ baseRevision: 1 });
    await phone.data.sendEdits(RECORD.id, { userId: RECORD.ownerId, edits: [edit] });
    expect(await phone.data.exportUserData()).toMatchObject({
      user: { email: EMAIL },
      case: { milestones: [{ note: 'Lodged by my agent' }] },
      comments: [],
      signIn: { identities: [], sessions: [{}, {}] },
      sync: { edits: [{ id: edit.id, errorCode: null }] },
    });
  });

  test.each(['signOutEverywhere', 'deleteUser'])('%s ends every session', async (method) => {
    await phone.auth[method]();
    expect(await getSessionUser(phone)).toBeNull();
    await expectSignedOut(laptop);
  });

  test("signing out everywhere leaves other users' sessions", async () => {
    const other = await signIn(NEW_EMAIL);
    await phone.auth.signOutEverywhere();
    expect(await other.data.getOwnCase()).toBeNull();
  });

  test("a deleted account's case leaves the statistics", async () => {
    const getCaseCount = async () =>
      (await phone.data.getOverview({ stream: 'DE', occupation: '261313' }, {})).cases.count;
    expect(await getCaseCount()).toBe(1);
    await phone.auth.deleteUser();
    expect(await getCaseCount()).toBe(0);
  });

  test("a deleted account's address starts an empty account", async () => {
    await phone.auth.deleteUser();
    expect(await (await signIn(EMAIL)).data.getOwnCase()).toBeNull();
  });

  test('after a change of address only the new one reaches the account', async () => {
    await changeEmail(NEW_EMAIL);
    expect(await (await signIn(NEW_EMAIL)).data.getOwnCase()).toMatchObject({ id: RECORD.id });
    expect(await (await signIn(EMAIL)).data.getOwnCase()).toBeNull();
  });

  test('a change of address keeps this session and ends the others', async () => {
    await changeEmail(NEW_EMAIL);
    await phone.auth.refreshUser();
    expect(await getSessionUser(phone)).toMatchObject({ email: NEW_EMAIL });
    await expectSignedOut(laptop);
  });

  test("a change to another account's address is refused", async () => {
    await signIn(NEW_EMAIL);
    await expect(changeEmail(NEW_EMAIL)).rejects.toMatchObject({
      detail: { code: 'email_in_use' },
    });
  });

  test('a change to the current address is refused', async () => {
    await expect(changeEmail(EMAIL.toUpperCase())).rejects.toThrow("That's already your address.");
  });
});
