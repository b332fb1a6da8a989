import type { Timestamp } from '../dates/calendar-date';
import type { CaseSummary } from './cases';
import type { CommentView } from './comments';

export type QueueKind = QueueItem['kind'];

/** `open` awaits a moderator. `hidden` was hidden by one, and can still be restored. */
export const QUEUE_STATUSES = ['open', 'hidden'] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

export interface QueueQuery {
  /** Defaults to `open`. */
  status?: QueueStatus;
  cursor?: string;
}

export interface ReportSummary {
  reportCount: number;
  reasons: string[];
}

export interface ReportedComment extends ReportSummary {
  kind: 'comment';
  commentId: string;
  comment: CommentView;
}

export interface ReportedTimeline extends ReportSummary {
  kind: 'timeline';
  caseId: string;
  nickname: string | null;
  notes: string[];
  isTextHidden: boolean;
}

/** It says nothing of the claimants, whose own cases may be private. */
export interface ClaimedImport {
  kind: 'claim';
  caseId: string;
  case: CaseSummary;
  claimCount: number;
}

export type QueueItem = ReportedComment | ReportedTimeline | ClaimedImport;

export type CasePatch = { verified: boolean } | { isTextHidden: boolean };

export interface ImportSource {
  id: string;
  name: string;
  /** The time of the latest import. */
  importedAt: Timestamp;
  caseCount: number;
  unverifiedCount: number;
}

export type ModerationAction =
  | 'hide_comment'
  | 'restore_comment'
  | 'hide_text'
  | 'restore_text'
  | 'verify_case'
  | 'unverify_case'
  | 'remove_case'
  | 'dismiss_claims'
  | 'verify_import'
  | 'remove_import'
  | 'ban_author'
  | 'lift_ban'
  | 'set_published_times'
  | 'delete_published_times';

export interface LogEntry {
  serial: number;
  action: ModerationAction;
  /** The timeline acted on, or that of the comment. Null once it is private or deleted. */
  caseId: string | null;
  /** An import's name or a stream. Never a user's text. */
  detail: string | null;
  isMine: boolean;
  createdAt: Timestamp;
}
