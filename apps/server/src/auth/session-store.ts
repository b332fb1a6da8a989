import { randomBytes } from 'node:crypto';
import type { Viewer } from '@visa-timeline/core/access/case-access';
import { SESSION_LIFETIME_DAYS } from '@visa-timeline/core/api/auth';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { ServerContext } from '../context';
import { defineBatchedLookup } from '../db/batched-lookup';
import type { Database } from '../db/connection';
import { definePreparedQuery, formatColumns } from '../db/prepared-query';
import { computeSha256 } from './hashing';

const TOKEN_BYTE_COUNT = 32;
const MS_PER_HOUR = 3_600_000;
export const SESSION_LIFETIME_MS = SESSION_LIFETIME_DAYS * 24 * MS_PER_HOUR;

const selectSessions = defineBatchedLookup(
  definePreparedQuery<Viewer & { tokenHash: string; lastUsedAt: Timestamp }>(
    'select-sessions',
    `select ${formatColumns(['id', 'isModerator', 'tokenHash', 'lastUsedAt'])}
     from sessions join users on users.id = user_id where token_hash = any($1)`,
  ),
  ({ tokenHash }) => tokenHash,
);

/** Returns the session's token. Only its hash is stored. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: computeSha256(token), userId, lastUsedAt: now.toISOString() })
    .execute();
  return token;
}

/** Returns the user of an unexpired session, and extends it at most once an hour. */
export async function resumeSession(
  { db, pool }: Pick<ServerContext, 'db' | 'pool'>,
  token: string,
  now: Date,
): Promise<{ viewer: Viewer; isExtended: boolean } | null> {
  const tokenHash = computeSha256(token);
  const [session] = await selectSessions(pool, [tokenHash]);
  if (!session) return null;

  const idleMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_LIFETIME_MS) return null;
  const isExtended = idleMs > MS_PER_HOUR;
  if (isExtended) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { viewer: { id: session.id, isModerator: session.isModerator }, isExtended };
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', computeSha256(token)).execute();
}

/** Deletes all the user's sessions, except that of `keptToken`. */
export async function deleteUserSessions(
  db: Database,
  userId: string,
  keptToken?: string,
): Promise<void> {
  const query = db.deleteFrom('sessions').where('userId', '=', userId);
  await (keptToken ? query.where('tokenHash', '!=', computeSha256(keptToken)) : query).execute();
}
