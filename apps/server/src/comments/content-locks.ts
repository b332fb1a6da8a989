import { canViewCase } from '@visa-timeline/core/access/case-access';
import {
  type ContentAuthor,
  createCommentUnavailableError,
  getCommentAuthor,
  getTextAuthor,
} from '@visa-timeline/core/access/comment-access';
import type { ContentTarget } from '@visa-timeline/core/api/comments';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import type { CommentSource } from '@visa-timeline/core/comments/types';
import { getViewableCase } from '../cases/case-store';
import { findComment } from './comment-store';
import { type CommunityWrite, lockCase } from './community-transaction';

// Each function throws the same 403 for missing content and for content on a private timeline.

export async function lockViewableCase(
  { transaction, viewer }: CommunityWrite,
  caseId: string,
): Promise<CaseRecord> {
  await lockCase(transaction, caseId);
  return getViewableCase(transaction, caseId, viewer);
}

/** If `caseId` is given, the comment must be on that case. */
export async function lockViewableComment(
  { transaction, viewer }: CommunityWrite,
  commentId: string,
  caseId?: string,
): Promise<CommentSource> {
  const threadId = caseId ?? (await findComment(transaction, commentId))?.caseId;
  if (threadId) await lockCase(transaction, threadId);
  const comment = await findComment(transaction, commentId);
  if (!comment || comment.caseId !== threadId || !canViewCase(viewer, comment.thread)) {
    throw createCommentUnavailableError();
  }
  return comment;
}

/** Returns the author of `target`. */
export async function lockContent(
  write: CommunityWrite,
  target: ContentTarget,
): Promise<ContentAuthor> {
  return 'commentId' in target
    ? getCommentAuthor(await lockViewableComment(write, target.commentId))
    : getTextAuthor(await lockViewableCase(write, target.caseId));
}
