import type { PostingStatus } from '../api/comments';
import { ApiError, createForbiddenError } from '../api/errors';
import type { CaseRecord } from '../case/types';
import { getAuthorName, getCaseName, isSameName } from '../comments/author-names';
import type { CommentSource, NameKey, NamingCase, NewComment } from '../comments/types';
import { isCaseOwner, type Viewer } from './case-access';

/** Reports from this many accounts hide a comment, or a timeline's text, until it is reviewed. */
export const HIDING_REPORT_COUNT = 3;

export interface BlockFields extends NameKey {
  blockerId: string;
  blockedId: string;
  /** The blocker's case, if the block was made on its thread. `blockedId` cannot post there. */
  closedCaseId: string | null;
}

/** The account behind a comment or a timeline's text, and the name that it appears under. */
export interface ContentAuthor extends NameKey {
  userId: string;
}

/** A deleted comment and one on a private timeline get this same error. */
export function createCommentUnavailableError(): ApiError {
  return createForbiddenError('That comment is no longer available.');
}

export function createCommentIdConflictError(): ApiError {
  const message = 'Another comment has this id.';
  return new ApiError(409, { code: 'id_conflict', field: 'id', message });
}

export function createAlreadyReportedError(): ApiError {
  return new ApiError(409, { code: 'already_reported', message: "You've already reported this." });
}

export function createImportUnavailableError(): ApiError {
  return new ApiError(404, { code: 'not_found', message: 'There is no such import.' });
}

/** Throws unless `comment`, which has the id of `stored`, is a retry of the same post. */
export function assertRepeatedPost(stored: NewComment, comment: NewComment): void {
  const fields = ['caseId', 'authorId', 'body'] as const;
  if (fields.some((field) => stored[field] !== comment[field]))
    throw createCommentIdConflictError();
}

export function isCommentBlocked(comment: CommentSource, blocks: readonly NameKey[]): boolean {
  const { key } = getAuthorName(comment);
  return blocks.some((block) => isSameName(block, key));
}

export function assertCanPost(status: PostingStatus, isBlockedByOwner: boolean): void {
  if (status.isBanned) {
    const message = 'A moderator has stopped your account from posting.';
    throw new ApiError(403, { code: 'posting_banned', message });
  }
  if (isBlockedByOwner) throw createForbiddenError("You can't comment on this timeline.");
  if (status.acceptedRulesAt === null) {
    const message = 'Accept the community rules first, with PUT /v1/users/me/rules-acceptance.';
    throw new ApiError(403, { code: 'rules_not_accepted', message });
  }
}

export function getCommentAuthor(comment: CommentSource): ContentAuthor {
  return { userId: comment.authorId, ...getAuthorName(comment).key };
}

/** Throws unless the case is Public: no other case has text to report or moderate. */
export function getTextAuthor(record: NamingCase): ContentAuthor {
  if (record.visibility !== 'public' || record.ownerId === null) {
    throw createForbiddenError('This timeline shows no nickname or notes.');
  }
  return { userId: record.ownerId, ...getCaseName(record).key };
}

export function assertCanReport(viewer: Viewer, author: ContentAuthor): void {
  if (viewer.id === author.userId) throw createForbiddenError("You can't report what you wrote.");
}

export function assertImported({ source }: Pick<CaseRecord, 'source'>): void {
  if (source !== 'imported') throw createForbiddenError("This timeline isn't an import.");
}

export function buildBlock(viewer: Viewer, comment: CommentSource): BlockFields {
  if (viewer.id === comment.authorId) throw createForbiddenError("You can't block yourself.");
  return {
    blockerId: viewer.id,
    blockedId: comment.authorId,
    ...getAuthorName(comment).key,
    // If a block made elsewhere closed the blocker's thread, the refusal would identify it.
    closedCaseId: isCaseOwner(viewer, comment.thread) ? comment.caseId : null,
  };
}
