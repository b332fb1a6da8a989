import { randomUUID } from 'node:crypto';
import { createCommentIdConflictError } from '@visa-timeline/core/access/comment-access';
import { selectAlias } from '@visa-timeline/core/comments/author-names';
import type { CommentSource, NewComment } from '@visa-timeline/core/comments/types';
import type { Database } from '../db/connection';

export function findComment(db: Database, commentId: string): Promise<CommentSource | undefined> {
  return db.selectFrom('commentSources').selectAll().where('id', '=', commentId).executeTakeFirst();
}

async function findOrCreateAlias(
  transaction: Database,
  { caseId, authorId }: NewComment,
): Promise<string> {
  const threadAliases = await transaction
    .selectFrom('commentAliases')
    .selectAll()
    .where('caseId', '=', caseId)
    .execute();
  const authorCase = await transaction
    .selectFrom('cases')
    .selectAll()
    .where('ownerId', '=', authorId)
    .executeTakeFirst();
  const alias = selectAlias(
    threadAliases,
    { caseId, authorId, authorCase: authorCase ?? null },
    { createId: randomUUID, getRandomFraction: Math.random },
  );
  if (!threadAliases.includes(alias)) {
    await transaction.insertInto('commentAliases').values(alias).execute();
  }
  return alias.id;
}

/** The caller must hold the lock on the comment's case. */
export async function insertComment(transaction: Database, comment: NewComment): Promise<void> {
  await transaction
    .insertInto('usedCommentIds')
    .values({ id: comment.id, authorId: comment.authorId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createCommentIdConflictError());
  const aliasId = await findOrCreateAlias(transaction, comment);
  await transaction
    .insertInto('comments')
    .values({ ...comment, aliasId })
    .execute();
}
