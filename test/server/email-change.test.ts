import { beforeEach, describe, expect, test } from 'vitest';
import { startProviderServer } from '../support/provider-server';

const OLD_EMAIL = 'applicant@employer.example';
const NEW_EMAIL = 'applicant@example.com';
let api;
let user;

beforeEach(async () => {
  api = await startProviderServer();
  user = await api.createUser(OLD_EMAIL);
});

function confirmChange(body, { token } = user) {
  return api.sendRequest('POST', '/v1/users/me/email/verify', { body, token });
}

async function changeEmail(session = user) {
  return confirmChange(await api.requestCode(NEW_EMAIL, session), session);
}

function signInWithCode(body) {
  return api.sendRequest('POST', '/v1/auth/email/verify', { body });
}

describe('confirmation', () => {
  test('the address stays until the code is confirmed', async () => {
    await api.requestCode(NEW_EMAIL, user);
    expect((await api.sendRequest('GET', '/v1/users/me', user)).body.email).toBe(OLD_EMAIL);
  });

  test('a change code cannot sign in', async () => {
    const response = await signInWithCode(await api.requestCode(NEW_EMAIL, user));
    expect(response.body.error.code).toBe('invalid_code');
  });

  test('a sign-in code cannot change the address', async () => {
    const response = await confirmChange(await api.requestCode(NEW_EMAIL));
    expect(response.body.error.code).toBe('invalid_code');
  });

  test("a change code cannot change another account's address", async () => {
    const other = await api.createUser('other@example.com');
    const response = await confirmChange(await api.requestCode(NEW_EMAIL, user), other);
    expect(response.body.error.code).toBe('invalid_code');
  });

  test('the request does not reveal that an address has an account', async () => {
    await api.createUser(NEW_EMAIL);
    const { status, body } = await api.sendRequest('POST', '/v1/users/me/email', {
      token: user.token,
      body: { email: NEW_EMAIL },
    });
    expect({ status, body }).toEqual({ status: 200, body: { attemptId: expect.any(String) } });
  });
});

describe('after the change', () => {
  test("the old address's unused code is refused", async () => {
    const submission = await api.requestCode(OLD_EMAIL);
    await changeEmail();
    expect((await signInWithCode(submission)).status).toBe(400);
  });

  test("the old address's provider identity no longer reaches the account", async () => {
    const claims = { email: OLD_EMAIL, hd: 'employer.example' };
    await api.signInWithProvider('google', claims);
    await changeEmail();
    expect((await api.signInWithProvider('google', claims)).body.user.id).not.toBe(user.id);
  });

  test("the old address's Apple token is revoked", async () => {
    const { body } = await api.signInWithProvider('apple', { email: 'applicant@icloud.com' });
    await changeEmail(body);
    expect(api.issuer.refreshTokens.revoked).toEqual([api.issuer.refreshTokens.issued[0]]);
  });

  test('an account that had no address keeps its provider identity', async () => {
    const { body } = await api.signInWithProvider('apple');
    await changeEmail(body);
    expect((await api.signInWithProvider('apple')).body.user.email).toBe(NEW_EMAIL);
  });
});
