import { sql } from 'kysely';
import type { Database } from '../db/connection';
import type { RateLimit } from '../http/rate-limiter';
import { computeHmac } from './hashing';

/** Reverses one `RateLimiter.consume(limit, key)`. */
export async function refundRateLimit(
  db: Database,
  secret: string,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set((builder) => ({ points: builder('points', '-', 1) }))
    .where('key', '=', `${limit.name}:${computeHmac(secret, key)}`)
    .where('points', '>', 0)
    .execute();
}

/** Deletes the counters of every limit that is keyed by `key`, a user id or an e-mail address. */
export async function deleteRateLimits(db: Database, secret: string, key: string): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where(sql`strpos(key, ${computeHmac(secret, key)})`, '>', 0)
    .execute();
}
