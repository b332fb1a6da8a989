import { assertImported } from '@visa-timeline/core/access/comment-access';
import type { OwnImports } from '@visa-timeline/core/api/comments';
import { difference } from 'es-toolkit';
import { findCaseByOwner } from '../cases/case-store';
import type { CommunityWrite } from '../comments/community-transaction';
import { lockViewableCase } from '../comments/content-locks';
import type { Database } from '../db/connection';
import { findMatchingImports } from '../imports/find-matching-imports';
import { logAction } from './moderation-log';
import { deleteQueueEntry } from './report-store';

/** Idempotent. */
export async function claimImport(write: CommunityWrite, caseId: string): Promise<void> {
  const { transaction, viewer, now } = write;
  assertImported(await lockViewableCase(write, caseId));
  await transaction
    .insertInto('importClaims')
    .values({ caseId, userId: viewer.id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await transaction
    .insertInto('queueEntries')
    .values({ caseId, kind: 'claim', status: 'open' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function dismissClaims(write: CommunityWrite, caseId: string): Promise<void> {
  assertImported(await lockViewableCase(write, caseId));
  await write.transaction.deleteFrom('importClaims').where('caseId', '=', caseId).execute();
  await deleteQueueEntry(write.transaction, { caseId });
  await logAction(write, 'dismiss_claims', { caseId });
}

export async function countClaims(db: Database, caseId: string): Promise<number> {
  const { claimCount } = await db
    .selectFrom('importClaims')
    .select(({ fn }) => fn.countAll<number>().as('claimCount'))
    .where('caseId', '=', caseId)
    .executeTakeFirstOrThrow();
  return claimCount;
}

export async function getOwnImports(db: Database, userId: string): Promise<OwnImports> {
  const claims = await db
    .selectFrom('importClaims')
    .select('caseId')
    .where('userId', '=', userId)
    .execute();
  const claimedIds = claims.map(({ caseId }) => caseId);
  const ownCase = await findCaseByOwner(db, userId);
  const matchingIds = ownCase ? await findMatchingImports(db, ownCase) : [];
  return { claimedIds, matchingIds: difference(matchingIds, claimedIds) };
}
