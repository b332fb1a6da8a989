import {
  type EmailCodeResponse,
  emailSchema,
  type SignInResponse,
} from '@visa-timeline/core/api/auth';
import { createExpiredCodeError } from '@visa-timeline/core/api/auth-errors';
import type { User } from '@visa-timeline/core/api/users';
import { parseInput } from '@visa-timeline/core/api/validation';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { AuthService, Credential } from '../auth-service';
import type { SendRequest } from './http-client';
import type { SessionStore } from './session-store';
import { readAttempt, writeAttempt } from './sign-in-attempt';

const SIGN_OUT_TIMEOUT_MS = 3000;

interface HttpAuthDependencies {
  sendRequest: SendRequest;
  sessions: SessionStore;
  storage: KeyValueStorage;
  useCookie: boolean;
}

export function createHttpAuthService({
  sendRequest,
  sessions,
  storage,
  useCookie,
}: HttpAuthDependencies): AuthService {
  async function buildSignInRequest({
    type,
    ...proof
  }: Credential): Promise<{ path: string; body: object }> {
    if (type !== 'email') return { path: `/v1/auth/${type}`, body: proof };
    const attempt = await readAttempt(storage);
    if (!attempt) throw createExpiredCodeError();
    return { path: '/v1/auth/email/verify', body: { ...proof, attemptId: attempt.attemptId } };
  }

  /** Sends a request that ends the session on the backend, and then ends it on the device. */
  async function sendFinalRequest(path: string): Promise<void> {
    await sendRequest('DELETE', path);
    await sessions.set(null);
  }

  async function storeUser(fetchUser: () => Promise<User>): Promise<void> {
    const session = await sessions.get();
    if (session) await sessions.replace(session, { ...session, user: await fetchUser() });
  }

  return {
    async requestEmailCode(typedEmail, returnPath) {
      const email = parseInput(emailSchema, typedEmail);
      const body = { email, attemptId: (await readAttempt(storage))?.attemptId };
      const { attemptId } = await sendRequest<EmailCodeResponse>('POST', '/v1/auth/email', {
        body,
      });
      await writeAttempt(storage, { email, attemptId, returnPath });
    },
    getPendingSignIn: () => readAttempt(storage),
    async signIn(credential) {
      const { path, body } = await buildSignInRequest(credential);
      const session = await sendRequest<SignInResponse>('POST', path, {
        body: { ...body, useCookie },
        isSignIn: true,
      });
      await writeAttempt(storage, null);
      await sessions.set(session);
    },
    async signOut() {
      // Signing out must work offline; the next request then ends the backend's session.
      await sendRequest('DELETE', '/v1/auth/session', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).then(
        () => sessions.set(null),
        () => sessions.endOffline(),
      );
    },
    signOutEverywhere: () => sendFinalRequest('/v1/auth/sessions'),
    deleteUser: () => sendFinalRequest('/v1/users/me'),
    onSessionChange: (listener) => sessions.subscribe(listener),
    refreshUser: () => storeUser(() => sendRequest('GET', '/v1/users/me')),
    updateUser: (body) => storeUser(() => sendRequest('PATCH', '/v1/users/me', { body })),
    requestEmailChange: (body) => sendRequest('POST', '/v1/users/me/email', { body }),
    confirmEmailChange: (body) =>
      storeUser(() => sendRequest('POST', '/v1/users/me/email/verify', { body })),
  };
}
