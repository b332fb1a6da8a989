import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { exportJWK, jwtVerify, SignJWT } from 'jose';

const appleClientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const PROVIDER_SETTINGS = {
  GOOGLE_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  APPLE_CLIENT_ID: 'com.example.tracker',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: appleClientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

const DEFAULT_CLAIMS = {
  google: {
    iss: 'https://accounts.google.com',
    aud: PROVIDER_SETTINGS.GOOGLE_CLIENT_ID,
    sub: 'google-subject',
  },
  apple: {
    iss: 'https://appleid.apple.com',
    aud: PROVIDER_SETTINGS.APPLE_CLIENT_ID,
    sub: 'apple-subject',
  },
};

export function createSigningKey(kid = randomUUID()) {
  return { kid, ...generateKeyPairSync('rsa', { modulusLength: 2048 }) };
}

export const FIRST_SIGNING_KEY = createSigningKey();

async function isAppleClient({ client_id, client_secret }) {
  const verified = await jwtVerify(client_secret, appleClientKeys.publicKey, {
    algorithms: ['ES256'],
    issuer: PROVIDER_SETTINGS.APPLE_TEAM_ID,
    subject: client_id,
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  return (
    client_id === PROVIDER_SETTINGS.APPLE_CLIENT_ID &&
    verified?.protectedHeader.kid === PROVIDER_SETTINGS.APPLE_KEY_ID
  );
}

/** Serves both providers' key sets, and Apple's token and revocation endpoints, on loopback. */
export async function startLoopbackIssuer() {
  const server = fastify({ forceCloseConnections: true });
  const idTokenByCode = new Map();
  const refreshTokens = { issued: [], revoked: [] };
  let signingKey = FIRST_SIGNING_KEY;
  let outage = null;

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => Object.fromEntries(new URLSearchParams(text)),
  );
  server.addHook('preHandler', async ({ body }, reply) => {
    if (outage === 'timeout') return reply.hijack();
    if (outage === 'error') return reply.code(503).send('Service Unavailable');
    if (body && !(await isAppleClient(body)))
      return reply.code(400).send({ error: 'invalid_client' });
  });
  server.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(signingKey.publicKey)), kid: signingKey.kid, alg: 'RS256' }],
  }));
  server.post('/auth/token', async ({ body }, reply) => {
    const idToken = idTokenByCode.get(body.code);
    if (body.grant_type !== 'authorization_code' || !idTokenByCode.delete(body.code))
      return reply.code(400).send({ error: 'invalid_grant' });
    refreshTokens.issued.push(randomUUID());
    return { id_token: idToken, refresh_token: refreshTokens.issued.at(-1) };
  });
  server.post('/auth/revoke', async ({ body }) => {
    if (body.token_type_hint === 'refresh_token') refreshTokens.revoked.push(body.token);
    return '';
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  function signIdToken(provider, claims = {}, { kid, privateKey } = signingKey) {
    const exp = Math.floor(Date.now() / 1000) + 3600;
    const defaults = { ...DEFAULT_CLAIMS[provider], exp, jti: randomUUID(), email_verified: true };
    return new SignJWT({ ...defaults, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey);
  }

  /** Returns what the app sends after the provider's sign-in dialog. */
  async function createProof(provider, claims = {}, { key, nonce = randomUUID() } = {}) {
    const digest = createHash('sha256').update(nonce).digest('hex');
    const idToken = await signIdToken(provider, { nonce: digest, ...claims }, key);
    if (provider === 'google') return { idToken, nonce };
    const authorizationCode = randomUUID();
    idTokenByCode.set(authorizationCode, idToken);
    return { idToken, nonce, authorizationCode };
  }

  return {
    urls: { googleKeySetUrl: `${url}/auth/keys`, appleBaseUrl: url },
    refreshTokens,
    signIdToken,
    createProof,
    rotateKey() {
      signingKey = createSigningKey();
    },
    /** `kind` is 'error', 'timeout' or null. */
    setOutage(kind) {
      outage = kind;
    },
    close: () => server.close(),
  };
}
