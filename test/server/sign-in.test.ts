import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { PUBLIC_URL, startTestServer } from '../support/test-server';

const EMAIL = 'applicant@example.com';
let api;

beforeEach(async () => {
  api = await startTestServer();
  api.setNow('2027-01-07T00:00:00Z');
});

function postEmail(body, remoteAddress) {
  return api.sendRequest('POST', '/v1/auth/email', { body, remoteAddress });
}

async function requestCode(fields = {}) {
  const { body } = await postEmail({ email: EMAIL, ...fields });
  return { attemptId: body.attemptId, code: api.inbox.getLatestMessage(EMAIL).code };
}

function verifyCode(body, headers) {
  return api.sendRequest('POST', '/v1/auth/email/verify', { body, headers });
}

async function getUserStatus(token) {
  return (await api.sendRequest('GET', '/v1/users/me', { token })).status;
}

async function countAcceptedSends(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.filter(({ status }) => status === 200).length;
}

describe('codes', () => {
  test('the e-mailed code starts a session', async () => {
    const { body } = await verifyCode(await requestCode());
    const user = await api.sendRequest('GET', '/v1/users/me', { token: body.token });
    expect(user.body).toMatchObject({ email: EMAIL, isModerator: false });
  });

  test('the link carries the code in its fragment', async () => {
    const { code } = await requestCode();
    expect(api.inbox.getLatestMessage(EMAIL).link).toBe(`${PUBLIC_URL}/verify#code=${code}`);
  });

  test('addresses are trimmed and compared without case', async () => {
    const first = await verifyCode(await requestCode());
    const second = await verifyCode(await requestCode({ email: ' Applicant@Example.COM ' }));
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test('concurrent uses of one code start one session', async () => {
    const attempt = await requestCode();
    const responses = await Promise.all([verifyCode(attempt), verifyCode(attempt)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('a code expires after 10 minutes', async () => {
    const attempt = await requestCode();
    api.setNow('2027-01-07T00:10:00Z');
    expect((await verifyCode(attempt)).body.error.code).toBe('invalid_code');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code answers %i', async (tryCount, expectedStatus) => {
    const attempt = await requestCode();
    const wrongCode = attempt.code === '00000000' ? '11111111' : '00000000';
    for (let index = 0; index < tryCount; index++)
      await verifyCode({ ...attempt, code: wrongCode });
    expect((await verifyCode(attempt)).status).toBe(expectedStatus);
  });

  test('a mail scanner without the attempt id neither signs in nor consumes the code', async () => {
    const attempt = await requestCode();
    const scannerResponse = await verifyCode({ ...attempt, attemptId: randomUUID() });
    api.setNow('2027-01-07T00:04:00Z');
    expect(scannerResponse.status).toBe(400);
    expect((await verifyCode(attempt)).status).toBe(200);
  });

  test('a resend keeps the attempt and its first code', async () => {
    const first = await requestCode();
    const second = await requestCode({ attemptId: first.attemptId });
    expect(second.attemptId).toBe(first.attemptId);
    expect((await verifyCode(first)).status).toBe(200);
  });

  test('a client cannot choose its attempt id', async () => {
    const attemptId = randomUUID();
    expect((await requestCode({ attemptId })).attemptId).not.toBe(attemptId);
  });

  test('codes and tokens are stored only as hashes', async () => {
    const { body } = await verifyCode(await requestCode());
    const { code } = await requestCode();
    expect(JSON.stringify(await api.db.selectFrom('sessions').selectAll().execute())).not.toContain(
      body.token,
    );
    expect(
      JSON.stringify(await api.db.selectFrom('signInCodes').selectAll().execute()),
    ).not.toContain(code);
  });
});

describe('send limits', () => {
  test('5 an hour for one e-mail address from one IP address', async () => {
    expect(await countAcceptedSends(7, () => postEmail({ email: EMAIL }))).toBe(5);
  });

  test('40 a day for one e-mail address', async () => {
    expect(
      await countAcceptedSends(42, (index) => postEmail({ email: EMAIL }, `127.0.1.${index}`)),
    ).toBe(40);
  });

  test('60 an hour for one IP address', async () => {
    expect(
      await countAcceptedSends(62, (index) => postEmail({ email: `user-${index}@example.com` })),
    ).toBe(60);
  });

  test('the addresses of one IPv6 /64 share a limit', async () => {
    expect(
      await countAcceptedSends(7, (index) => postEmail({ email: EMAIL }, `2001:db8::${index}`)),
    ).toBe(5);
  });
});

describe('failed sends', () => {
  beforeEach(() => api.inbox.close());

  test('do not count towards the limits of the e-mail address', async () => {
    for (let index = 0; index < 41; index++)
      expect((await postEmail({ email: EMAIL })).body.error.code).toBe('mail_failed');
  });

  test('leave no code to guess', async () => {
    await postEmail({ email: EMAIL });
    expect(await api.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  });
});

describe('sessions', () => {
  test('a session expires after 180 days without use', async () => {
    const { token } = await api.createUser(EMAIL);
    api.setNow('2027-07-07T00:00:00Z');
    expect(await getUserStatus(token)).toBe(401);
  });

  test('each use extends a session', async () => {
    const { token } = await api.createUser(EMAIL);
    api.setNow('2027-06-01T00:00:00Z');
    await getUserStatus(token);
    api.setNow('2027-11-01T00:00:00Z');
    expect(await getUserStatus(token)).toBe(200);
  });

  test('signing out ends the session', async () => {
    const { token } = await api.createUser(EMAIL);
    await api.sendRequest('DELETE', '/v1/auth/session', { token });
    expect(await getUserStatus(token)).toBe(401);
  });

  test('the web app gets an HttpOnly cookie and no token', async () => {
    const response = await verifyCode(
      { ...(await requestCode()), useCookie: true },
      { origin: PUBLIC_URL },
    );
    expect(response.body.token).toBeNull();
    expect(response.headers['set-cookie']).toMatch(/HttpOnly; Secure; SameSite=Lax/);
  });

  test.each([
    [PUBLIC_URL, 200],
    ['https://other.example', 403],
  ])('a cookie write from %s answers %i', async (origin, expectedStatus) => {
    const { token } = await api.createUser(EMAIL);
    const headers = { cookie: `session=${token}`, origin };
    const response = await api.sendRequest('PATCH', '/v1/users/me', { headers, body: {} });
    expect(response.status).toBe(expectedStatus);
  });
});
