import { PROVIDER_SETTING_SCHEMAS } from '@visa-timeline/server/auth/providers/provider-settings';
import { readSettings } from '@visa-timeline/server/settings';
import { describe, expect, test } from 'vitest';
import { PROVIDER_SETTINGS } from '../support/loopback-issuer';
import { startProviderServer } from '../support/provider-server';
import { startTestServer } from '../support/test-server';

function readProviderSettings(overrides) {
  return readSettings(
    { ...PROVIDER_SETTINGS, ...overrides },
    Object.keys(PROVIDER_SETTING_SCHEMAS),
  );
}

describe('settings', () => {
  test.each([
    [{ APPLE_KEY_ID: '' }, 'APPLE_KEY_ID is required with APPLE_CLIENT_ID'],
    [{ APPLE_CLIENT_ID: '' }, 'APPLE_TEAM_ID requires APPLE_CLIENT_ID'],
    [{ APPLE_PRIVATE_KEY: 'key' }, 'APPLE_PRIVATE_KEY must be the P-256 private key'],
    [{ GOOGLE_CLIENT_ID: undefined }, 'GOOGLE_IOS_CLIENT_ID requires GOOGLE_CLIENT_ID'],
    [{ GOOGLE_CLIENT_ID: 'secret' }, 'GOOGLE_CLIENT_ID must end in'],
  ])('%j is reported by name', (overrides, expectedMessage) => {
    expect(() => readProviderSettings(overrides)).toThrow(expectedMessage);
  });

  test('the private key may have escaped line breaks', () => {
    const APPLE_PRIVATE_KEY = PROVIDER_SETTINGS.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
    expect(readProviderSettings({ APPLE_PRIVATE_KEY })).toEqual(PROVIDER_SETTINGS);
  });
});

describe('with no provider configured', () => {
  test('the configuration offers none', async () => {
    const { body } = await (await startTestServer()).sendRequest('GET', '/v1/config');
    expect(body).toMatchObject({ googleClientId: null, hasAppleSignIn: false });
  });

  test('the headers allow nothing for Google', async () => {
    const { headers } = await (await startTestServer()).sendRequest('GET', '/v1/config');
    expect(headers).toMatchObject({
      'content-security-policy': expect.not.stringContaining('google'),
      'cross-origin-opener-policy': 'same-origin',
      'referrer-policy': 'no-referrer',
    });
  });

  test.each([
    ['google', { idToken: 'token' }],
    ['apple', { idToken: 'token', nonce: 'nonce', authorizationCode: 'code' }],
  ])('sign-in with %s is refused', async (provider, body) => {
    const api = await startTestServer();
    const response = await api.sendRequest('POST', `/v1/auth/${provider}`, { body });
    expect(response.body.error.code).toBe('provider_disabled');
  });
});

describe('with both providers configured', () => {
  test('the configuration offers both', async () => {
    const { body } = await (await startProviderServer()).sendRequest('GET', '/v1/config');
    expect(body).toMatchObject({
      googleClientId: PROVIDER_SETTINGS.GOOGLE_CLIENT_ID,
      hasAppleSignIn: true,
    });
  });

  test("the headers allow Google's script, popup and origin check", async () => {
    const { headers } = await (await startProviderServer()).sendRequest('GET', '/v1/config');
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringMatching(/script-src [^;]*google\.com\/gsi\/client/),
      'cross-origin-opener-policy': 'same-origin-allow-popups',
      'referrer-policy': 'strict-origin-when-cross-origin',
    });
  });
});
