import type { PostingStatus } from '@visa-timeline/core/api/comments';
import { createUnauthenticatedError } from '@visa-timeline/core/api/errors';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Database } from '../db/connection';

export function getPostingStatus(db: Database, userId: string): Promise<PostingStatus> {
  return db
    .selectFrom('users')
    .leftJoin('rulesAcceptances', 'rulesAcceptances.userId', 'users.id')
    .select((builder) => [
      'rulesAcceptances.acceptedAt as acceptedRulesAt',
      builder
        .exists(
          builder.selectFrom('postingBans').selectAll().where('postingBans.userId', '=', userId),
        )
        .$castTo<boolean>()
        .as('isBanned'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createUnauthenticatedError());
}

export async function recordRulesAcceptance(
  transaction: Database,
  userId: string,
  acceptedAt: Timestamp,
): Promise<void> {
  await transaction
    .insertInto('rulesAcceptances')
    .values({ userId, acceptedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
