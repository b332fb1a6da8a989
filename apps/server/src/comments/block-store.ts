import { type BlockFields, isCommentBlocked } from '@visa-timeline/core/access/comment-access';
import { buildRestriction } from '@visa-timeline/core/access/comment-views';
import type { Restriction } from '@visa-timeline/core/api/comments';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../db/connection';

export async function listBlocks(db: Database, blockerId: string): Promise<Restriction[]> {
  const rows = await db
    .selectFrom('blocks')
    .leftJoin('namingCases', 'namingCases.id', 'blocks.nameCaseId')
    .selectAll('blocks')
    .select('fields as nameCase')
    .where('blockerId', '=', blockerId)
    .orderBy('createdAt', 'desc')
    .orderBy('blocks.id')
    .execute();
  return rows.map((row) => buildRestriction(row, row.nameCase));
}

export async function insertBlock(
  transaction: Database,
  block: BlockFields,
  createdAt: Timestamp,
): Promise<void> {
  await transaction
    .insertInto('blocks')
    .values({ ...block, createdAt })
    .onConflict((conflict) =>
      conflict.expression(sql`blocker_id, name_case_id, coalesce(name_label, '')`).doUpdateSet({
        closedCaseId: sql`coalesce(excluded.closed_case_id, blocks.closed_case_id)`,
      }),
    )
    .execute();
}

export async function deleteBlock(db: Database, blockerId: string, blockId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('id', '=', blockId)
    .where('blockerId', '=', blockerId)
    .execute();
}

export async function isBlockedByOwner(
  db: Database,
  userId: string,
  caseId: string,
): Promise<boolean> {
  const block = await db
    .selectFrom('blocks')
    .select('id')
    .where('blockedId', '=', userId)
    .where('closedCaseId', '=', caseId)
    .executeTakeFirst();
  return block !== undefined;
}

/** Returns the aliases on a thread that now show a name that `blockerId` has blocked. */
export async function listBlockedAliasIds(
  db: Database,
  blockerId: string,
  caseId: string,
): Promise<string[]> {
  const blocks = await db
    .selectFrom('blocks')
    .selectAll()
    .where('blockerId', '=', blockerId)
    .execute();
  if (blocks.length === 0) return [];
  const blockedIds = blocks.map(({ blockedId }) => blockedId);
  const comments = await db
    .selectFrom('commentSources')
    .distinctOn('aliasId')
    .selectAll()
    .where('caseId', '=', caseId)
    .where('authorId', 'in', blockedIds)
    .execute();
  return comments
    .filter((comment) => isCommentBlocked(comment, blocks))
    .map(({ aliasId }) => aliasId);
}
