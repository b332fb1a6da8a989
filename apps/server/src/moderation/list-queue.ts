import type { Viewer } from '@visa-timeline/core/access/case-access';
import {
  buildClaimedImport,
  buildReportedComment,
  buildReportedTimeline,
} from '@visa-timeline/core/access/comment-views';
import type { QueueItem, QueueQuery } from '@visa-timeline/core/api/moderation';
import { type Page, PAGE_SIZE } from '@visa-timeline/core/api/page';
import { buildSerialPage, getSerialBound } from '@visa-timeline/core/comments/serial-page';
import { getViewableCase } from '../cases/case-store';
import { findComment } from '../comments/comment-store';
import type { Database } from '../db/connection';
import { countClaims } from './import-claims';
import { listReportReasons } from './report-store';

/** `caseId` is the thread's for a comment. */
async function loadQueueItem(
  db: Database,
  moderator: Viewer,
  { caseId, commentId }: { caseId: string; commentId: string | null },
): Promise<QueueItem> {
  const comment = commentId && (await findComment(db, commentId));
  if (comment) {
    const reasons = await listReportReasons(db, { commentId: comment.id });
    return buildReportedComment(comment, reasons, moderator);
  }
  const record = await getViewableCase(db, caseId, moderator);
  return record.source === 'imported'
    ? buildClaimedImport(record, await countClaims(db, caseId))
    : buildReportedTimeline(record, await listReportReasons(db, { caseId }));
}

async function readQueue(
  snapshot: Database,
  moderator: Viewer,
  { status = 'open', cursor }: QueueQuery,
): Promise<Page<QueueItem>> {
  const entries = await snapshot
    .selectFrom('queueEntries as entry')
    .leftJoin('comments', 'comments.id', 'entry.commentId')
    .innerJoin('cases', (join) =>
      join.on('cases.id', '=', ({ fn }) => fn.coalesce('entry.caseId', 'comments.caseId')),
    )
    .select(['entry.serial', 'entry.commentId', 'cases.id as caseId'])
    .select(({ fn }) => fn.countAll<number>().over().as('total'))
    .where('status', '=', status)
    // An entry waits while its owner has withdrawn the content from other users.
    .where('visibility', '!=', 'private')
    .where((builder) => builder('kind', '!=', 'timeline').or('visibility', '=', 'public'))
    .where('entry.serial', '<', getSerialBound(cursor))
    .orderBy('entry.serial', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildSerialPage(entries, cursor, entries[0]?.total ?? 0);
  const items: QueueItem[] = [];
  for (const entry of page.items) items.push(await loadQueueItem(snapshot, moderator, entry));
  return { ...page, items };
}

/** Reads one snapshot, so that no entry's content disappears between the queries. */
export function listQueue(
  db: Database,
  moderator: Viewer,
  query: QueueQuery,
): Promise<Page<QueueItem>> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readQueue(snapshot, moderator, query));
}
