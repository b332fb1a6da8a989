import type { ContentTarget, UserContent } from '@visa-timeline/core/api/comments';
import { pick } from 'es-toolkit/object/pick';
import type { MemoryBackend } from './memory-backend';

export function exportMemoryUserContent({ community }: MemoryBackend, userId: string): UserContent {
  const selectOwn = <Row extends { userId: string }>(rows: Row[]): Row[] =>
    rows.filter((row) => row.userId === userId).reverse();
  return {
    comments: community.comments
      .filter(({ authorId }) => authorId === userId)
      .reverse()
      .map((comment) => pick(comment, ['id', 'caseId', 'body', 'hidden', 'createdAt'])),
    reports: selectOwn(community.reports).map(({ id, target, reason, createdAt }) => ({
      id,
      commentId: null,
      caseId: null,
      ...target,
      reason,
      createdAt,
    })),
    blocks: community.listBlocks(userId),
    claims: selectOwn(community.claims).map((claim) => pick(claim, ['caseId', 'createdAt'])),
    postingStatus: community.getPostingStatus(userId),
  };
}

/** Does the work of the database's cascades. Call it after deleting an account, case or comment. */
export function deleteOrphanedContent({ accounts, cases, community }: MemoryBackend): void {
  const threadIds = new Set(community.comments.map(({ caseId }) => caseId));
  const hasParents = (row: { caseId: string; authorId: string }): boolean =>
    cases.has(row.caseId) && accounts.has(row.authorId);
  const hasUser = ({ userId }: { userId: string }): boolean => accounts.has(userId);
  const hasTarget = ({ target }: { target: ContentTarget }): boolean =>
    'caseId' in target
      ? cases.has(target.caseId)
      : community.findComment(target.commentId) !== null;

  community.aliases = community.aliases.filter(hasParents);
  community.comments = community.comments.filter(hasParents);
  community.reports = community.reports.filter(hasUser).filter(hasTarget);
  community.claims = community.claims.filter(hasUser).filter(({ caseId }) => cases.has(caseId));
  community.queue = community.queue.filter(hasTarget);
  community.bans = community.bans.filter(hasUser);
  community.blocks = community.blocks.filter(
    ({ blockerId, blockedId }) => accounts.has(blockerId) && accounts.has(blockedId),
  );
  for (const [commentId, authorId] of community.authorIdByUsedCommentId) {
    if (!accounts.has(authorId)) community.authorIdByUsedCommentId.delete(commentId);
  }
  for (const caseId of threadIds) community.updateCommentCount(caseId);
}
