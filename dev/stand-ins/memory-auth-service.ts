import { CODE_LENGTH, emailSchema } from '@visa-timeline/core/api/auth';
import {
  createEmailInUseError,
  createEmailUnchangedError,
  createProviderDisabledError,
  createWrongCodeError,
} from '@visa-timeline/core/api/auth-errors';
import type { User } from '@visa-timeline/core/api/users';
import { parseInput } from '@visa-timeline/core/api/validation';
import {
  type AuthService,
  PENDING_SIGN_IN_LIFETIME_MS,
  type PendingSignIn,
} from '@visa-timeline/mobile/src/services/auth-service';
import { deleteMemoryAccount } from './memory-account-service';
import type { MemoryBackend } from './memory-backend';
import type { MemorySession } from './memory-session';

interface Attempt extends PendingSignIn {
  code: string;
  expiresAtMs: number;
}

/** `deliverCode` takes the place of the e-mail. No provider is configured. */
export function createMemoryAuthService(
  backend: MemoryBackend,
  session: MemorySession,
  deliverCode: (code: string) => void,
): AuthService {
  let signInAttempt: Attempt | null = null;
  let changeAttempt: Attempt | null = null;

  function startAttempt(typedEmail: string): Attempt {
    const email = parseInput(emailSchema, typedEmail);
    const code = String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    deliverCode(code);
    return { email, code, expiresAtMs: Date.now() + PENDING_SIGN_IN_LIFETIME_MS };
  }

  function patchUser(fields: Partial<User>): void {
    const account = session.getAccount();
    account.user = { ...account.user, ...fields };
    session.notifyListeners();
  }

  return {
    async requestEmailCode(email, returnPath) {
      signInAttempt = { ...startAttempt(email), returnPath };
    },
    getPendingSignIn: async () =>
      signInAttempt && signInAttempt.expiresAtMs > Date.now() ? signInAttempt : null,
    async signIn(credential) {
      if (credential.type !== 'email') throw createProviderDisabledError(credential.type);
      if (signInAttempt?.code !== credential.code) throw createWrongCodeError();
      const { user } = backend.findOrCreateAccount(signInAttempt.email);
      signInAttempt = null;
      session.setUserId(user.id);
    },
    signOut: async () => session.setUserId(null),
    async signOutEverywhere() {
      session.endOtherSessions();
      session.setUserId(null);
    },
    async deleteUser() {
      deleteMemoryAccount(backend, session.getAccount().user.id);
      session.setUserId(null);
    },
    onSessionChange: (listener) => session.subscribe(listener),
    refreshUser: async () => session.notifyListeners(),
    async updateUser({ displayName, acceptedDisclaimer }) {
      if (displayName !== undefined) patchUser({ displayName });
      const { acceptedDisclaimerAt } = session.getAccount().user;
      if (acceptedDisclaimer)
        patchUser({ acceptedDisclaimerAt: acceptedDisclaimerAt ?? new Date().toISOString() });
    },
    async requestEmailChange({ email }) {
      if (parseInput(emailSchema, email) === session.getAccount().user.email)
        throw createEmailUnchangedError();
      changeAttempt = startAttempt(email);
      return { attemptId: backend.createId() };
    },
    async confirmEmailChange({ code }) {
      if (changeAttempt?.code !== code) throw createWrongCodeError();
      const { email } = changeAttempt;
      changeAttempt = null;
      if ([...backend.accounts.values()].some(({ user }) => user.email === email))
        throw createEmailInUseError();
      session.endOtherSessions();
      patchUser({ email });
    },
  };
}
