import { assertCanPost, assertRepeatedPost } from '@visa-timeline/core/access/comment-access';
import { buildCommentView } from '@visa-timeline/core/access/comment-views';
import type { CommentInput, CommentView } from '@visa-timeline/core/api/comments';
import { createForbiddenError } from '@visa-timeline/core/api/errors';
import { getViewableCase } from '../cases/case-store';
import { isBlockedByOwner } from './block-store';
import { findComment, insertComment } from './comment-store';
import { type CommunityWrite, lockCase } from './community-transaction';
import { lockViewableCase, lockViewableComment } from './content-locks';
import { getPostingStatus } from './posting-status';

/** A repeated request returns the stored comment. */
export async function postComment(
  write: CommunityWrite,
  caseId: string,
  input: CommentInput,
): Promise<CommentView> {
  const { transaction, viewer, now } = write;
  await lockViewableCase(write, caseId);
  const comment = { ...input, caseId, authorId: viewer.id, createdAt: now };
  const stored = await findComment(transaction, comment.id);
  if (stored) {
    assertRepeatedPost(stored, comment);
  } else {
    assertCanPost(
      await getPostingStatus(transaction, viewer.id),
      await isBlockedByOwner(transaction, viewer.id, caseId),
    );
    await insertComment(transaction, comment);
  }
  return buildCommentView(await lockViewableComment(write, comment.id, caseId), viewer);
}

/** Idempotent. An author can delete a comment even after its timeline has turned private. */
export async function deleteOwnComment(
  { transaction, viewer }: CommunityWrite,
  caseId: string,
  commentId: string,
): Promise<void> {
  await lockCase(transaction, caseId);
  const comment = await findComment(transaction, commentId);
  const isOnThread = comment?.caseId === caseId;
  if (isOnThread && comment.authorId === viewer.id) {
    await transaction.deleteFrom('comments').where('id', '=', commentId).execute();
    return;
  }
  await getViewableCase(transaction, caseId, viewer);
  if (isOnThread) throw createForbiddenError();
}
