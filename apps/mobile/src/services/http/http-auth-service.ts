import {
  type EmailCodeRequest,
  type EmailCodeResponse,
  emailSchema,
  type SignInResponse,
} from '@visa-timeline/core/api/auth';
import { createInvalidInputError } from '@visa-timeline/core/api/errors';
import type { User } from '@visa-timeline/core/api/users';
import { parseInput } from '@visa-timeline/core/api/validation';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { AuthService } from '../auth-service';
import type { SendRequest } from './http-client';
import type { SessionStore } from './session-store';

const ATTEMPT_KEY = 'sign-in-attempt.v1';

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
  async function readAttempt(): Promise<EmailCodeRequest | null> {
    return JSON.parse((await storage.get(ATTEMPT_KEY)) ?? 'null') as EmailCodeRequest | null;
  }

  async function storeUser(fetchUser: () => Promise<User>): Promise<void> {
    const session = await sessions.get();
    if (session) await sessions.replace(session, { ...session, user: await fetchUser() });
  }

  return {
    async requestEmailCode(typedEmail) {
      const email = parseInput(emailSchema, typedEmail);
      const body = { email, attemptId: (await readAttempt())?.attemptId };
      const { attemptId } = await sendRequest<EmailCodeResponse>('POST', '/v1/auth/email', {
        body,
      });
      await storage.update(ATTEMPT_KEY, () => JSON.stringify({ email, attemptId }));
    },
    getPendingEmail: async () => (await readAttempt())?.email ?? null,
    async signIn({ code }) {
      const attempt = await readAttempt();
      if (!attempt) throw createInvalidInputError('Ask for a code on this device first.', 'code');
      const body = { attemptId: attempt.attemptId, code, useCookie };
      const session = await sendRequest<SignInResponse>('POST', '/v1/auth/email/verify', {
        body,
        isSignIn: true,
      });
      await storage.update(ATTEMPT_KEY, () => null);
      await sessions.set(session);
    },
    async signOut() {
      // Signing out must work offline; the server's copy of the session then expires unused.
      await sendRequest('DELETE', '/v1/auth/session').catch(() => undefined);
      await sessions.set(null);
    },
    onSessionChange: (listener) => sessions.subscribe(listener),
    refreshUser: () => storeUser(() => sendRequest('GET', '/v1/users/me')),
    updateUser: (body) => storeUser(() => sendRequest('PATCH', '/v1/users/me', { body })),
  };
}
