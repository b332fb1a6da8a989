import { UnsecuredJWT, decodeJwt } from 'jose';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSigningKey, FIRST_SIGNING_KEY, PROVIDER_SETTINGS } from '../support/loopback-issuer';
import { startProviderServer } from '../support/provider-server';

const REFUSED = { status: 400, body: { error: { code: 'invalid_credential' } } };
const UNAVAILABLE = { status: 503, body: { error: { code: 'provider_unavailable' } } };
let api;

beforeEach(async () => {
  api = await startProviderServer();
});

describe.each(['google', 'apple'])('%s ID tokens', (provider) => {
  test('a valid token starts a session', async () => {
    const { body } = await api.signInWithProvider(provider);
    expect(await api.getSessionStatus(body.token)).toBe(200);
  });

  test.each([
    ['another audience', { aud: 'com.example.other' }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another nonce', { nonce: 'other' }],
    ['no nonce', { nonce: undefined }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('a token with %s is refused', async (_name, claims) => {
    expect(await api.signInWithProvider(provider, claims)).toMatchObject(REFUSED);
  });

  test.each([
    ['an unknown key id', 'unknown'],
    ["the provider's key id", FIRST_SIGNING_KEY.kid],
  ])('a token signed by another key under %s is refused', async (_name, kid) => {
    const key = createSigningKey(kid);
    expect(await api.signInWithProvider(provider, {}, { key })).toMatchObject(REFUSED);
  });

  test('an unsigned token is refused', async () => {
    const proof = await api.issuer.createProof(provider);
    const idToken = new UnsecuredJWT(decodeJwt(proof.idToken)).encode();
    expect(await api.submitProof(provider, { ...proof, idToken })).toMatchObject(REFUSED);
  });

  test.each(['not-a-token', 'a.b.c', '\0', '\ud800'])(
    'the token %j answers 400',
    async (idToken) => {
      const proof = await api.issuer.createProof(provider);
      expect((await api.submitProof(provider, { ...proof, idToken })).status).toBe(400);
    },
  );

  test("the token's nonce claim is not accepted as the nonce", async () => {
    const proof = await api.issuer.createProof(provider);
    const { nonce } = decodeJwt(proof.idToken);
    expect(await api.submitProof(provider, { ...proof, nonce })).toMatchObject(REFUSED);
  });

  test('a replayed token is refused', async () => {
    const proof = await api.issuer.createProof(provider);
    await api.submitProof(provider, proof);
    expect(await api.submitProof(provider, proof)).toMatchObject(REFUSED);
  });

  test('a new token with a used nonce is refused', async () => {
    await api.signInWithProvider(provider, {}, { nonce: 'same' });
    expect(await api.signInWithProvider(provider, {}, { nonce: 'same' })).toMatchObject(REFUSED);
  });

  test('a rotated key is fetched once the cached key set is 30 seconds old', async () => {
    await api.signInWithProvider(provider);
    api.issuer.rotateKey();
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 30_000 });
    onTestFinished(() => vi.useRealTimers());
    expect((await api.signInWithProvider(provider)).status).toBe(200);
    expect(await api.signInWithProvider(provider, {}, { key: FIRST_SIGNING_KEY })).toMatchObject(
      REFUSED,
    );
  });

  test('an unreachable provider answers 503', async () => {
    await api.issuer.close();
    expect(await api.signInWithProvider(provider)).toMatchObject(UNAVAILABLE);
  });

  test('a token that met an outage works after it', async () => {
    const proof = await api.issuer.createProof(provider);
    api.issuer.setOutage('error');
    expect(await api.submitProof(provider, proof)).toMatchObject(UNAVAILABLE);
    api.issuer.setOutage(null);
    expect((await api.submitProof(provider, proof)).status).toBe(200);
  });
});

describe('Google', () => {
  test.each([
    ['the issuer without a scheme', { iss: 'accounts.google.com' }],
    ['the iOS client as its audience', { aud: PROVIDER_SETTINGS.GOOGLE_IOS_CLIENT_ID }],
  ])('a token with %s is accepted', async (_name, claims) => {
    expect((await api.signInWithProvider('google', claims)).status).toBe(200);
  });

  test("the native library's token, which has no nonce, works once", async () => {
    const idToken = await api.issuer.signIdToken('google');
    expect((await api.submitProof('google', { idToken })).status).toBe(200);
    expect(await api.submitProof('google', { idToken })).toMatchObject(REFUSED);
  });

  test('a replay with a re-encoded signature is refused', async () => {
    const idToken = await api.issuer.signIdToken('google');
    await api.submitProof('google', { idToken });
    // The low four bits of the last base64url character are padding.
    const lastCharacter = String.fromCharCode(idToken.charCodeAt(idToken.length - 1) + 1);
    const replay = { idToken: idToken.slice(0, -1) + lastCharacter };
    expect(await api.submitProof('google', replay)).toMatchObject(REFUSED);
  });

  test('a token that has a nonce is refused without it', async () => {
    const { idToken } = await api.issuer.createProof('google');
    expect(await api.submitProof('google', { idToken })).toMatchObject(REFUSED);
  });
});

describe("Apple's code exchange", () => {
  test('the refresh token is stored encrypted', async () => {
    await api.signInWithProvider('apple');
    const [identity] = await api.db.selectFrom('identities').selectAll().execute();
    const parts = identity.encryptedRefreshToken.split('.');
    const decoded = parts.map((part) => Buffer.from(part, 'base64url').toString());
    expect(decoded[0]).toContain('A256GCM');
    expect([...parts, ...decoded].join()).not.toContain(api.issuer.refreshTokens.issued[0]);
  });

  test('a code that Apple does not know is refused', async () => {
    const proof = { ...(await api.issuer.createProof('apple')), authorizationCode: 'unknown' };
    expect(await api.submitProof('apple', proof)).toMatchObject(REFUSED);
  });

  test("another subject's code is refused", async () => {
    const { authorizationCode } = await api.issuer.createProof('apple', { sub: 'other' });
    const proof = { ...(await api.issuer.createProof('apple')), authorizationCode };
    expect(await api.submitProof('apple', proof)).toMatchObject(REFUSED);
  });

  test('an outage answers 503 although the key set is cached', async () => {
    await api.signInWithProvider('apple');
    api.issuer.setOutage('error');
    expect(await api.signInWithProvider('apple')).toMatchObject(UNAVAILABLE);
  });
});
