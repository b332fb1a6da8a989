import type { ContentTarget } from '@visa-timeline/core/api/comments';
import type { QueueStatus } from '@visa-timeline/core/api/moderation';
import type { Database } from '../db/connection';

export async function setContentHidden(
  transaction: Database,
  target: ContentTarget,
  isHidden: boolean,
): Promise<void> {
  const query =
    'commentId' in target
      ? transaction
          .updateTable('comments')
          .set({ hidden: isHidden })
          .where('id', '=', target.commentId)
      : transaction
          .updateTable('cases')
          .set({ isTextHidden: isHidden })
          .where('id', '=', target.caseId);
  await query.execute();
}

/** Returns one reason for each report on `target` that has not been cleared. */
export async function listReportReasons(db: Database, target: ContentTarget): Promise<string[]> {
  const reports = await db
    .selectFrom('reports')
    .select('reason')
    .where((builder) => builder.and(target))
    .where('isCleared', '=', false)
    .execute();
  return reports.map(({ reason }) => reason);
}

export async function clearReports(transaction: Database, target: ContentTarget): Promise<void> {
  await transaction
    .updateTable('reports')
    .set({ isCleared: true })
    .where((builder) => builder.and(target))
    .execute();
}

/** Leaves an existing entry as it is. */
export async function insertQueueEntry(
  transaction: Database,
  target: ContentTarget,
  status: QueueStatus,
): Promise<void> {
  await transaction
    .insertInto('queueEntries')
    .values({ ...target, status, kind: 'commentId' in target ? 'comment' : 'timeline' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteQueueEntry(
  transaction: Database,
  target: ContentTarget,
): Promise<void> {
  await transaction
    .deleteFrom('queueEntries')
    .where((builder) => builder.and(target))
    .execute();
}
