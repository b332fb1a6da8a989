import { canViewCase } from '@visa-timeline/core/access/case-access';
import {
  type BlockFields,
  type ContentAuthor,
  createCommentIdConflictError,
  createCommentUnavailableError,
  getCommentAuthor,
  getTextAuthor,
} from '@visa-timeline/core/access/comment-access';
import { buildRestriction } from '@visa-timeline/core/access/comment-views';
import type { ContentTarget, PostingStatus, Restriction } from '@visa-timeline/core/api/comments';
import type { LogEntry, QueueStatus } from '@visa-timeline/core/api/moderation';
import type { User } from '@visa-timeline/core/api/users';
import { selectAlias } from '@visa-timeline/core/comments/author-names';
import type {
  CommentAlias,
  CommentRecord,
  CommentSource,
  NameKey,
  NewComment,
} from '@visa-timeline/core/comments/types';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { MemoryBackend } from './memory-backend';

interface Row {
  id: string;
  serial: number;
  createdAt: Timestamp;
}

function getTargetId(target: ContentTarget): string {
  return 'commentId' in target ? target.commentId : target.caseId;
}

/** The comment and moderation collections of a `MemoryBackend`. Each array is newest first. */
export class MemoryCommunity {
  aliases: CommentAlias[] = [];
  comments: CommentRecord[] = [];
  reports: (Row & { target: ContentTarget; userId: string; reason: string; isCleared: boolean })[] =
    [];
  blocks: (Row & BlockFields)[] = [];
  claims: (Row & { caseId: string; userId: string })[] = [];
  queue: (Row & { target: ContentTarget; status: QueueStatus })[] = [];
  bans: (Row & ContentAuthor)[] = [];
  readonly log: (Omit<LogEntry, 'isMine'> & { moderatorId: string })[] = [];
  readonly rulesAcceptedAtByUserId = new Map<string, Timestamp>();
  readonly authorIdByUsedCommentId = new Map<string, string>();
  private lastSerial = 0;

  constructor(private readonly backend: MemoryBackend) {}

  createRow(): Row {
    return {
      id: this.backend.createId(),
      serial: ++this.lastSerial,
      createdAt: new Date().toISOString(),
    };
  }

  insertComment(comment: NewComment): void {
    if (this.authorIdByUsedCommentId.has(comment.id)) throw createCommentIdConflictError();
    this.authorIdByUsedCommentId.set(comment.id, comment.authorId);
    const alias = selectAlias(
      this.aliases.filter(({ caseId }) => caseId === comment.caseId),
      { ...comment, authorCase: this.backend.findCaseByOwner(comment.authorId) },
      { createId: this.backend.createId, getRandomFraction: Math.random },
    );
    if (!this.aliases.includes(alias)) this.aliases.unshift(alias);
    this.comments.unshift({ ...this.createRow(), ...comment, aliasId: alias.id, hidden: false });
    this.updateCommentCount(comment.caseId);
  }

  insertReport(target: ContentTarget, userId: string, reason: string): void {
    this.reports.unshift({ ...this.createRow(), target, userId, reason, isCleared: false });
    this.insertQueueEntry(target, 'open');
  }

  insertQueueEntry(target: ContentTarget, status: QueueStatus): void {
    if (this.queue.some((entry) => getTargetId(entry.target) === getTargetId(target))) return;
    this.queue.unshift({ ...this.createRow(), target, status });
  }

  deleteQueueEntry(target: ContentTarget): void {
    this.queue = this.queue.filter((entry) => getTargetId(entry.target) !== getTargetId(target));
  }

  findComment(commentId: string): CommentSource | null {
    const comment = this.comments.find(({ id }) => id === commentId);
    const alias = this.aliases.find(({ id }) => id === comment?.aliasId);
    const thread = alias && this.backend.cases.get(alias.caseId);
    if (!comment || !thread) return null;
    const publicCase = this.backend.cases.get(alias.publicCaseId ?? '') ?? null;
    return { ...comment, labelNumber: alias.labelNumber, thread, publicCase };
  }

  getViewableComment(commentId: string, viewer: User): CommentSource {
    const comment = this.findComment(commentId);
    if (!comment || !canViewCase(viewer, comment.thread)) throw createCommentUnavailableError();
    return comment;
  }

  getAuthor(target: ContentTarget, viewer: User): ContentAuthor {
    return 'commentId' in target
      ? getCommentAuthor(this.getViewableComment(target.commentId, viewer))
      : getTextAuthor(this.backend.getViewableCase(target.caseId, viewer));
  }

  getPostingStatus(userId: string): PostingStatus {
    return {
      acceptedRulesAt: this.rulesAcceptedAtByUserId.get(userId) ?? null,
      isBanned: this.bans.some((ban) => ban.userId === userId),
    };
  }

  listReports(target: ContentTarget): MemoryCommunity['reports'] {
    return this.reports.filter((report) => getTargetId(report.target) === getTargetId(target));
  }

  listReportReasons(target: ContentTarget): string[] {
    return this.listReports(target).flatMap(({ isCleared, reason }) => (isCleared ? [] : reason));
  }

  listBlocks(userId: string): Restriction[] {
    return this.buildRestrictions(this.blocks.filter(({ blockerId }) => blockerId === userId));
  }

  buildRestrictions(rows: readonly (Row & NameKey)[]): Restriction[] {
    return rows.map((row) =>
      buildRestriction(row, this.backend.cases.get(row.nameCaseId ?? '') ?? null),
    );
  }

  setHidden(target: ContentTarget, isHidden: boolean): void {
    const comment = this.comments.find(({ id }) => id === getTargetId(target));
    const record = this.backend.cases.get(getTargetId(target));
    if (record) this.backend.cases.set(record.id, { ...record, isTextHidden: isHidden });
    if (comment) {
      comment.hidden = isHidden;
      this.updateCommentCount(comment.caseId);
    }
  }

  updateCommentCount(caseId: string): void {
    const record = this.backend.cases.get(caseId);
    const counted = this.comments.filter((comment) => comment.caseId === caseId && !comment.hidden);
    if (record) this.backend.cases.set(caseId, { ...record, commentCount: counted.length });
  }
}
