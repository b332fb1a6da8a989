import type { ContentAuthor } from '@visa-timeline/core/access/comment-access';
import type { ModerationAction, QueueKind, QueueStatus } from '@visa-timeline/core/api/moderation';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Generated } from 'kysely';

interface TargetColumns {
  commentId: string | null;
  caseId: string | null;
}

export interface ModerationTables {
  reports: TargetColumns & {
    id: Generated<string>;
    reporterId: string;
    reason: string;
    isCleared: Generated<boolean>;
    createdAt: Timestamp;
  };
  importClaims: { caseId: string; userId: string; createdAt: Timestamp };
  queueEntries: TargetColumns & { serial: Generated<number>; kind: QueueKind; status: QueueStatus };
  /** One row for each banned name. An account is banned while it has any. */
  postingBans: ContentAuthor & { id: Generated<string>; createdAt: Timestamp };
  moderationLog: TargetColumns & {
    serial: Generated<number>;
    moderatorId: string | null;
    action: ModerationAction;
    detail: string | null;
    createdAt: Timestamp;
  };
}
