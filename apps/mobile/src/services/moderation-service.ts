import type { CaseSummary, CaseView } from '@visa-timeline/core/api/cases';
import type { CommentView, ContentTarget, Restriction } from '@visa-timeline/core/api/comments';
import type {
  CasePatch,
  ImportSource,
  LogEntry,
  QueueItem,
  QueueQuery,
} from '@visa-timeline/core/api/moderation';
import type { Page } from '@visa-timeline/core/api/page';
import type { PublishedTimes, PublishedTimesInput } from '@visa-timeline/core/api/published-times';
import type { Stream } from '@visa-timeline/core/case/enums';

/** Every call but `listPublishedTimes` needs a moderator. */
export interface ModerationService {
  listQueue: (query?: QueueQuery) => Promise<Page<QueueItem>>;
  setCommentHidden: (caseId: string, commentId: string, hidden: boolean) => Promise<CommentView>;
  reviewCase: (caseId: string, patch: CasePatch) => Promise<CaseView>;
  removeImportedCase: (caseId: string) => Promise<void>;
  dismissClaims: (caseId: string) => Promise<void>;
  listImportSources: () => Promise<Page<ImportSource>>;
  listUnverifiedCases: (sourceId: string, cursor?: string) => Promise<Page<CaseSummary>>;
  verifyImportSource: (sourceId: string) => Promise<void>;
  removeImportSource: (sourceId: string) => Promise<void>;
  listBans: () => Promise<Page<Restriction>>;
  banAuthor: (target: ContentTarget) => Promise<void>;
  liftBan: (banId: string) => Promise<void>;
  listLogEntries: (cursor?: string) => Promise<Page<LogEntry>>;
  listPublishedTimes: () => Promise<Page<PublishedTimes>>;
  setPublishedTimes: (stream: Stream, input: PublishedTimesInput) => Promise<PublishedTimes>;
  deletePublishedTimes: (stream: Stream) => Promise<void>;
}
