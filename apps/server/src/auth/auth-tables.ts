import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: { tokenHash: string; userId: string; lastUsedAt: Timestamp };
  signInCodes: {
    id: Generated<number>;
    attemptId: string;
    email: string;
    codeHmac: string;
    tryCount: Generated<number>;
    expiresAt: Timestamp;
  };
  /** `expire` is in milliseconds since the epoch. */
  rateLimits: { key: string; points: number; expire: number | null };
}
