import type { FastifyInstance } from 'fastify';
import { SESSION_LIFETIME_MS } from '../auth/session-store';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Every table that has an `expiresAt` column. */
export const EXPIRING_TABLES = ['signInCodes', 'usedIdTokens'] as const;

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<', now.toISOString()).execute();
  }
  const minLastUsedAt = new Date(now.getTime() - SESSION_LIFETIME_MS).toISOString();
  await db.deleteFrom('sessions').where('lastUsedAt', '<', minLastUsedAt).execute();
  await db.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
}

/** Deletes expired rows when `server` starts listening, and then periodically until it closes. */
export function scheduleCleanup(server: FastifyInstance, { db, getNow }: ServerContext): void {
  let timer: NodeJS.Timeout | undefined;

  function startCleanup(): void {
    deleteExpiredRows(db, getNow()).catch((err: unknown) => {
      server.log.warn({ err }, 'cleanup of expired rows failed');
    });
  }

  server.addHook('onListen', () => {
    startCleanup();
    timer = setInterval(startCleanup, CLEANUP_INTERVAL_MS);
  });
  server.addHook('onClose', () => clearInterval(timer));
}
