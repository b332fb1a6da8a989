import type { Viewer } from '@visa-timeline/core/access/case-access';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { getUser } from '../users/user-store';

export interface CommunityWrite {
  transaction: Database;
  viewer: Viewer;
  now: Timestamp;
}

/** Runs `action` in a transaction during which no account can be deleted. */
export function runCommunityWrite<Result>(
  { db, getNow }: Pick<ServerContext, 'db' | 'getNow'>,
  viewer: Viewer,
  action: (write: CommunityWrite) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock_shared(hashtext('community'))`.execute(transaction);
    // Throws 401 if the account was deleted while this request waited for the lock.
    await getUser(transaction, viewer.id);
    return action({ transaction, viewer, now: getNow().toISOString() });
  });
}

/** Serialises the writes to a case's thread. A case is always locked before its comments. */
export async function lockCase(transaction: Database, caseId: string): Promise<void> {
  await transaction
    .selectFrom('cases')
    .select('id')
    .where('id', '=', caseId)
    .forNoKeyUpdate()
    .execute();
}
