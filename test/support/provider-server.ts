import { createProviders } from '@visa-timeline/server/auth/providers/providers';
import { onTestFinished } from 'vitest';
import { PROVIDER_SETTINGS, startLoopbackIssuer } from './loopback-issuer';
import { startTestServer } from './test-server';

/** Starts the test server with Google and Apple configured, both at a loopback issuer. */
export async function startProviderServer() {
  const issuer = await startLoopbackIssuer();
  onTestFinished(() => issuer.close());
  const api = await startTestServer({
    environment: PROVIDER_SETTINGS,
    providers: createProviders(PROVIDER_SETTINGS, issuer.urls),
  });

  function submitProof(provider, body) {
    return api.sendRequest('POST', `/v1/auth/${provider}`, { body });
  }

  async function signInWithProvider(provider, claims, options) {
    return submitProof(provider, await issuer.createProof(provider, claims, options));
  }

  /** Requests a sign-in code, or with `token` the code of a change of address. */
  async function requestCode(email, { token, remoteAddress } = {}) {
    const path = token ? '/v1/users/me/email' : '/v1/auth/email';
    const { body } = await api.sendRequest('POST', path, { body: { email }, token, remoteAddress });
    return { attemptId: body.attemptId, code: api.inbox.getLatestMessage(email).code };
  }

  async function getSessionStatus(token) {
    return (await api.sendRequest('GET', '/v1/users/me', { token })).status;
  }

  return { ...api, issuer, submitProof, signInWithProvider, requestCode, getSessionStatus };
}
