import { buildRestriction } from '@visa-timeline/core/access/comment-views';
import type { ContentTarget, Restriction } from '@visa-timeline/core/api/comments';
import { findComment } from '../comments/comment-store';
import type { CommunityWrite } from '../comments/community-transaction';
import { lockContent } from '../comments/content-locks';
import type { Database } from '../db/connection';
import { logAction } from './moderation-log';

/** It behaves the same whether or not the account is already banned under another name. */
export async function banAuthor(write: CommunityWrite, target: ContentTarget): Promise<void> {
  const author = await lockContent(write, target);
  await write.transaction
    .insertInto('postingBans')
    .values({ ...author, createdAt: write.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const comment =
    'commentId' in target ? await findComment(write.transaction, target.commentId) : null;
  await logAction(write, 'ban_author', { caseId: comment?.caseId, ...target });
}

export async function liftBan(write: CommunityWrite, banId: string): Promise<void> {
  const { numDeletedRows } = await write.transaction
    .deleteFrom('postingBans')
    .where('id', '=', banId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await logAction(write, 'lift_ban');
}

export async function listBans(db: Database): Promise<Restriction[]> {
  const bans = await db
    .selectFrom('postingBans as ban')
    .leftJoin('namingCases', 'namingCases.id', 'ban.nameCaseId')
    .selectAll('ban')
    .select('fields as nameCase')
    .orderBy('createdAt', 'desc')
    .orderBy('ban.id')
    .execute();
  return bans.map((ban) => buildRestriction(ban, ban.nameCase));
}
