import {
  buildClaimedImport,
  buildReportedComment,
  buildReportedTimeline,
} from '@visa-timeline/core/access/comment-views';
import type { ContentTarget } from '@visa-timeline/core/api/comments';
import type { QueueItem, QueueQuery } from '@visa-timeline/core/api/moderation';
import type { Page } from '@visa-timeline/core/api/page';
import type { User } from '@visa-timeline/core/api/users';
import type { MemoryBackend } from './memory-backend';
import { selectPage } from './memory-page';

function findQueueItem(
  { cases, community }: MemoryBackend,
  moderator: User,
  target: ContentTarget,
): QueueItem | null {
  const reasons = community.listReportReasons(target);
  if ('commentId' in target) {
    const comment = community.findComment(target.commentId);
    if (!comment || comment.thread.visibility === 'private') return null;
    return buildReportedComment(comment, reasons, moderator);
  }
  const record = cases.get(target.caseId);
  if (record?.source === 'imported') {
    const claims = community.claims.filter(({ caseId }) => caseId === record.id);
    return buildClaimedImport(record, claims.length);
  }
  return record?.visibility === 'public' ? buildReportedTimeline(record, reasons) : null;
}

export function listQueue(
  backend: MemoryBackend,
  moderator: User,
  { status = 'open', cursor }: QueueQuery,
): Page<QueueItem> {
  const entries = backend.community.queue
    .filter((entry) => entry.status === status)
    .flatMap(({ serial, target }) => {
      const item = findQueueItem(backend, moderator, target);
      return item ? { serial, item } : [];
    });
  return selectPage(entries, cursor, ({ item }) => item);
}

export function applyReview(
  { community }: MemoryBackend,
  target: ContentTarget,
  isHidden: boolean,
): void {
  community.setHidden(target, isHidden);
  community.deleteQueueEntry(target);
  if (isHidden) community.insertQueueEntry(target, 'hidden');
  else for (const report of community.listReports(target)) report.isCleared = true;
}
