import type { Timestamp } from '../dates/calendar-date';

export const MAX_COMMENT_LENGTH = 1000;

/** A comment as one viewer may see it. */
export interface CommentView {
  id: string;
  caseId: string;
  /** A nickname, "Applicant #4821" for the owner, or "Commenter #1377". */
  authorName: string;
  isByOwner: boolean;
  isMine: boolean;
  body: string;
  /** Only its author and moderators receive a hidden comment. */
  hidden: boolean;
  createdAt: Timestamp;
}

export interface CommentInput {
  /** Made by the app, so that a repeated request posts once. */
  id: string;
  body: string;
}

/** A comment, or the nickname and notes of a timeline. */
export type ContentTarget = { commentId: string } | { caseId: string };

export type ReportInput = ContentTarget & { reason: string };

export interface PostingStatus {
  acceptedRulesAt: Timestamp | null;
  isBanned: boolean;
}

/** The ids of imported cases. */
export interface OwnImports {
  claimedIds: string[];
  /** Unclaimed cases that could be the user's own, the closest first. */
  matchingIds: string[];
}

/** A block or a posting ban, under the name that it was made against. */
export interface Restriction {
  id: string;
  name: string;
  createdAt: Timestamp;
}

/** What an account has added to the community. It holds no other account's id. */
export interface UserContent {
  comments: Pick<CommentView, 'id' | 'caseId' | 'body' | 'hidden' | 'createdAt'>[];
  reports: {
    id: string;
    commentId: string | null;
    caseId: string | null;
    reason: string;
    createdAt: Timestamp;
  }[];
  blocks: Restriction[];
  claims: { caseId: string; createdAt: Timestamp }[];
  postingStatus: PostingStatus;
}
