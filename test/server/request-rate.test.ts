import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const PROXY_ADDRESS = '192.0.2.1';

let api;
beforeEach(async () => {
  const environment = { REQUESTS_PER_MINUTE: '1', TRUST_PROXY: PROXY_ADDRESS };
  api = await startTestServer({ environment });
});

function listCases(remoteAddress, forwardedAddress) {
  const headers = forwardedAddress && { 'x-forwarded-for': forwardedAddress };
  return api.sendRequest('GET', '/v1/cases', { remoteAddress, headers });
}

test('a visitor past the limit gets a 429 that says when to retry', async () => {
  await listCases('203.0.113.1');
  expect(await listCases('203.0.113.1')).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { error: { code: 'rate_limited' } },
  });
});

test('the addresses of one IPv6 subscriber share a limit', async () => {
  await listCases('2001:db8::1');
  expect((await listCases('2001:db8::2')).status).toBe(429);
});

test('clients behind the trusted proxy have a limit each', async () => {
  await listCases(PROXY_ADDRESS, '203.0.113.1');
  expect((await listCases(PROXY_ADDRESS, '203.0.113.2')).status).toBe(200);
});

test('a client cannot escape the limit with its own X-Forwarded-For', async () => {
  await listCases('203.0.113.1', '198.51.100.1');
  expect((await listCases('203.0.113.1', '198.51.100.2')).status).toBe(429);
});
