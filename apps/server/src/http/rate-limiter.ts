import { ApiError } from '@visa-timeline/core/api/errors';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { memoize } from 'es-toolkit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../auth/hashing';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use of `limit` by `key`. Rejects with a `RateLimitError` past the limit. */
  consume: (limit: RateLimit, key: string) => Promise<void>;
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
  return {
    async consume(limit, key) {
      try {
        // Keys contain e-mail and IP addresses, so only their HMAC is stored.
        await getLimiter(limit).consume(computeHmac(secret, key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new RateLimitError(error.msBeforeNext) : error;
      }
    },
  };
}
