import type { Provider } from '@visa-timeline/core/api/auth';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: { tokenHash: string; userId: string; lastUsedAt: Timestamp };
  signInCodes: {
    id: Generated<number>;
    attemptId: string;
    email: string;
    /** Set if the code confirms this user's change of address. Such a code cannot sign in. */
    userId: string | null;
    codeHmac: string;
    tryCount: Generated<number>;
    expiresAt: Timestamp;
  };
  identities: {
    provider: Provider;
    subject: string;
    userId: string;
    /** The verified address in the identity's first ID token. */
    email: string | null;
    /** Apple only. */
    encryptedRefreshToken: string | null;
    createdAt: Generated<Timestamp>;
  };
  usedIdTokens: { replayKey: string; expiresAt: Timestamp };
  /** `expire` is in milliseconds since the epoch. */
  rateLimits: { key: string; points: number; expire: number | null };
}
