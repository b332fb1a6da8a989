import { ApiError } from '@visa-timeline/core/api/errors';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../auth/hashing';
import type { Database } from '../db/connection';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** A counter belongs to a limit and its `subjects`: user ids, e-mail or network addresses. */
export interface RateLimiter {
  /** Counts one use. Rejects with a `RateLimitError` past the limit. */
  consume: (limit: RateLimit, ...subjects: string[]) => Promise<void>;
  /** Reverses one `consume`. */
  refund: (limit: RateLimit, ...subjects: string[]) => Promise<void>;
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number) {
    const minuteCount = Math.max(1, Math.ceil(retryAfterMs / 60_000));
    const delay =
      minuteCount > 60
        ? formatCount(Math.ceil(minuteCount / 60), 'hour')
        : formatCount(minuteCount, 'minute');
    super(429, {
      code: 'rate_limited',
      message: `That's too many for now. Try again in ${delay}.`,
    });
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}

/** Counts in PostgreSQL, so that a limit holds across server processes. */
export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  const getLimiter = memoize(
    ({ name, maxCount, windowSeconds }: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      }),
  );
  // Subjects identify people, so only their HMACs are stored.
  const buildKey = (subjects: string[]): string =>
    subjects.map((subject) => computeHmac(secret, subject)).join(':');

  return {
    async consume(limit, ...subjects) {
      try {
        await getLimiter(limit).consume(buildKey(subjects));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new RateLimitError(error.msBeforeNext) : error;
      }
    },
    async refund(limit, ...subjects) {
      await getLimiter(limit).reward(buildKey(subjects));
    },
  };
}

/** Deletes every counter that has `subject` among its subjects. */
export async function deleteRateLimits(
  db: Database,
  secret: string,
  subject: string,
): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where(sql`strpos(key, ${computeHmac(secret, subject)})`, '>', 0)
    .execute();
}
