import {
  assertCanReport,
  createAlreadyReportedError,
  HIDING_REPORT_COUNT,
} from '@visa-timeline/core/access/comment-access';
import type { ReportInput } from '@visa-timeline/core/api/comments';
import type { CommunityWrite } from '../comments/community-transaction';
import { lockContent } from '../comments/content-locks';
import { insertQueueEntry, listReportReasons, setContentHidden } from './report-store';

export async function reportContent(
  write: CommunityWrite,
  { reason, ...target }: ReportInput,
): Promise<void> {
  const { transaction, viewer, now } = write;
  // With the lock held, each of several racing reports counts the ones before it.
  assertCanReport(viewer, await lockContent(write, target));
  await transaction
    .insertInto('reports')
    .values({ ...target, reason, reporterId: viewer.id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createAlreadyReportedError());
  await insertQueueEntry(transaction, target, 'open');
  const reasons = await listReportReasons(transaction, target);
  if (reasons.length >= HIDING_REPORT_COUNT) await setContentHidden(transaction, target, true);
}
