import type { BlockFields } from '@visa-timeline/core/access/comment-access';
import type {
  CommentAlias,
  CommentRecord,
  CommentSource,
  NamingCase,
} from '@visa-timeline/core/comments/types';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Generated } from 'kysely';

interface CommentsTable extends Omit<CommentRecord, 'serial' | 'hidden'> {
  serial: Generated<number>;
  hidden: Generated<boolean>;
  /** Triggers maintain it and `cases.commentCount`, also under cascading deletes. */
  reportCount: Generated<number>;
}

export interface CommentTables {
  commentAliases: CommentAlias;
  comments: CommentsTable;
  /** A row outlives its comment, so a conflict does not show whether that comment still exists. */
  usedCommentIds: Pick<CommentRecord, 'id' | 'authorId'>;
  rulesAcceptances: { userId: string; acceptedAt: Timestamp };
  blocks: BlockFields & { id: Generated<string>; createdAt: Timestamp };
  /** A view. */
  namingCases: { id: string; fields: NamingCase };
  /** A view. */
  commentSources: CommentSource;
}
