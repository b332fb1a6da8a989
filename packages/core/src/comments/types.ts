import type { CaseRecord } from '../case/types';
import type { Timestamp } from '../dates/calendar-date';

/** The fields of a case that decide who may read its thread and which name it gives. */
export type NamingCase = Pick<
  CaseRecord,
  'id' | 'ownerId' | 'labelNumber' | 'visibility' | 'nickname' | 'isTextHidden'
>;

/**
 * An author's label on one thread. Comments written under a nickname have an alias of their own,
 * so that the label they later fall back to does not lead to the author's anonymous comments.
 */
export interface CommentAlias {
  id: string;
  caseId: string;
  authorId: string;
  /** The author's case, if it showed a nickname when they wrote. */
  publicCaseId: string | null;
  labelNumber: number;
}

/** A stored comment. It is never sent as it is: see `access/comment-views`. */
export interface CommentRecord {
  id: string;
  serial: number;
  caseId: string;
  authorId: string;
  aliasId: string;
  body: string;
  hidden: boolean;
  createdAt: Timestamp;
}

export type NewComment = Omit<CommentRecord, 'serial' | 'aliasId' | 'hidden'>;

/** A comment with the current state of everything that its author's name depends on. */
export interface CommentSource extends CommentRecord, Pick<CommentAlias, 'labelNumber'> {
  thread: NamingCase;
  publicCase: NamingCase | null;
}

/**
 * Identifies a name that others can see, and not the account behind it. Blocks and bans are listed
 * and matched by it, so they cannot reveal that two names are one person.
 */
export interface NameKey {
  /** The case that has the nickname, or on whose thread the label appears. Null once deleted. */
  nameCaseId: string | null;
  /** Null for a nickname, which is never copied because its owner may withdraw it. */
  nameLabel: string | null;
}
