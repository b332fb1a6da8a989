import type { CommentView, Restriction } from '../api/comments';
import type {
  ClaimedImport,
  ReportedComment,
  ReportedTimeline,
  ReportSummary,
} from '../api/moderation';
import { deriveProgress } from '../case/timeline';
import type { CaseRecord } from '../case/types';
import { getAuthorName, getShownNickname } from '../comments/author-names';
import type { CommentSource, NameKey, NamingCase } from '../comments/types';
import type { Viewer } from './case-access';
import { buildCaseSummary } from './case-views';

/** The caller must have checked `canViewCase` on the comment's thread. */
export function buildCommentView(comment: CommentSource, viewer: Viewer | null): CommentView {
  return {
    id: comment.id,
    caseId: comment.caseId,
    authorName: getAuthorName(comment).text,
    isByOwner: comment.authorId === comment.thread.ownerId,
    isMine: comment.authorId === viewer?.id,
    body: comment.body,
    hidden: comment.hidden,
    createdAt: comment.createdAt,
  };
}

export function buildRestriction(
  { id, nameLabel, createdAt }: NameKey & Omit<Restriction, 'name'>,
  nameCase: NamingCase | null,
): Restriction {
  const name = nameLabel ?? getShownNickname(nameCase) ?? 'A nickname no longer shown';
  return { id, name, createdAt };
}

function summarizeReports(reasons: readonly string[]): ReportSummary {
  return { reportCount: reasons.length, reasons: [...new Set(reasons)].sort() };
}

/** `reasons` has one entry for each report that has not been cleared. */
export function buildReportedComment(
  comment: CommentSource,
  reasons: readonly string[],
  moderator: Viewer,
): ReportedComment {
  return {
    kind: 'comment',
    commentId: comment.id,
    comment: buildCommentView(comment, moderator),
    ...summarizeReports(reasons),
  };
}

/** It includes text that moderation has hidden, but never text that its owner has withdrawn. */
export function buildReportedTimeline(
  record: CaseRecord,
  reasons: readonly string[],
): ReportedTimeline {
  const isPublic = record.visibility === 'public';
  return {
    kind: 'timeline',
    caseId: record.id,
    nickname: isPublic ? record.nickname : null,
    notes: isPublic ? record.milestones.flatMap(({ note }) => note ?? []) : [],
    isTextHidden: record.isTextHidden,
    ...summarizeReports(reasons),
  };
}

export function buildClaimedImport(record: CaseRecord, claimCount: number): ClaimedImport {
  const summary = buildCaseSummary({ ...record, ...deriveProgress(record.milestones) }, null);
  return { kind: 'claim', caseId: record.id, case: summary, claimCount };
}
