import { CODE_LENGTH, emailSchema } from '@visa-timeline/core/api/auth';
import { ApiError } from '@visa-timeline/core/api/errors';
import { parseInput } from '@visa-timeline/core/api/validation';
import type { AuthService } from '@visa-timeline/mobile/src/services/auth-service';
import type { MemoryBackend } from './memory-backend';
import type { MemorySession } from './memory-session';

/** `deliverCode` takes the place of the e-mail. */
export function createMemoryAuthService(
  backend: MemoryBackend,
  session: MemorySession,
  deliverCode: (code: string) => void,
): AuthService {
  let attempt: { email: string; code: string } | null = null;
  return {
    async requestEmailCode(email) {
      const code = String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      attempt = { email: parseInput(emailSchema, email), code };
      deliverCode(code);
    },
    getPendingEmail: async () => attempt?.email ?? null,
    async signIn({ code }) {
      if (attempt?.code !== code)
        throw new ApiError(400, {
          code: 'invalid_code',
          field: 'code',
          message: "That code isn't right.",
        });
      const { user } = backend.findOrCreateAccount(attempt.email);
      attempt = null;
      session.setUserId(user.id);
    },
    signOut: async () => session.setUserId(null),
    onSessionChange: (listener) => session.subscribe(listener),
    refreshUser: async () => session.notifyListeners(),
    async updateUser({ acceptedDisclaimer }) {
      const account = session.getAccount();
      if (acceptedDisclaimer && !account.user.acceptedDisclaimerAt) {
        account.user = { ...account.user, acceptedDisclaimerAt: new Date().toISOString() };
      }
      session.notifyListeners();
    },
  };
}
