import { buildCaseView } from '@visa-timeline/core/access/case-views';
import { buildCommentView } from '@visa-timeline/core/access/comment-views';
import type { CaseView } from '@visa-timeline/core/api/cases';
import type { CommentView, ContentTarget } from '@visa-timeline/core/api/comments';
import type { CasePatch } from '@visa-timeline/core/api/moderation';
import { getViewableCase } from '../cases/case-store';
import type { CommunityWrite } from '../comments/community-transaction';
import { lockContent, lockViewableComment } from '../comments/content-locks';
import type { Database } from '../db/connection';
import { logAction } from './moderation-log';
import { clearReports, deleteQueueEntry, insertQueueEntry, setContentHidden } from './report-store';
import { verifyImportedCase } from './review-imports';

async function applyReview(
  transaction: Database,
  target: ContentTarget,
  isHidden: boolean,
): Promise<void> {
  await setContentHidden(transaction, target, isHidden);
  await deleteQueueEntry(transaction, target);
  if (isHidden) await insertQueueEntry(transaction, target, 'hidden');
  else await clearReports(transaction, target);
}

export async function reviewComment(
  write: CommunityWrite,
  caseId: string,
  commentId: string,
  hidden: boolean,
): Promise<CommentView> {
  const comment = await lockViewableComment(write, commentId, caseId);
  await applyReview(write.transaction, { commentId }, hidden);
  await logAction(write, hidden ? 'hide_comment' : 'restore_comment', { caseId, commentId });
  return buildCommentView({ ...comment, hidden }, write.viewer);
}

async function reviewCaseText(
  write: CommunityWrite,
  caseId: string,
  isHidden: boolean,
): Promise<void> {
  await lockContent(write, { caseId });
  await applyReview(write.transaction, { caseId }, isHidden);
  await logAction(write, isHidden ? 'hide_text' : 'restore_text', { caseId });
}

export async function reviewCase(
  write: CommunityWrite,
  caseId: string,
  patch: CasePatch,
): Promise<CaseView> {
  const { transaction, viewer } = write;
  if ('verified' in patch) await verifyImportedCase(write, caseId, patch.verified);
  else await reviewCaseText(write, caseId, patch.isTextHidden);
  return buildCaseView(await getViewableCase(transaction, caseId, viewer), viewer);
}
