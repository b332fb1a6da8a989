import { buildRestriction } from '@visa-timeline/core/access/comment-views';
import type { ContentTarget, Restriction } from '@visa-timeline/core/api/comments';
import type { CommunityWrite } from '../comments/community-transaction';
import { lockContent } from '../comments/content-locks';
import type { Database } from '../db/connection';
import { logAction } from './moderation-log';

/** It behaves the same whether or not the account is already banned under another name. */
export async function banAuthor(write: CommunityWrite, target: ContentTarget): Promise<void> {
  await write.transaction
    .insertInto('postingBans')
    .values({ ...(await lockContent(write, target)), createdAt: write.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await logAction(write, 'ban_author', target);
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
