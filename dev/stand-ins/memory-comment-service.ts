import {
  assertCanPost,
  assertCanReport,
  assertImported,
  assertRepeatedPost,
  buildBlock,
  createAlreadyReportedError,
  HIDING_REPORT_COUNT,
  isCommentBlocked,
} from '@visa-timeline/core/access/comment-access';
import { buildCommentView } from '@visa-timeline/core/access/comment-views';
import { commentInputSchema, reportInputSchema } from '@visa-timeline/core/api/comment-schemas';
import { createForbiddenError } from '@visa-timeline/core/api/errors';
import { parseInput } from '@visa-timeline/core/api/validation';
import { isSameName } from '@visa-timeline/core/comments/author-names';
import { buildSinglePage } from '@visa-timeline/core/comments/serial-page';
import type { CommentService } from '@visa-timeline/mobile/src/services/comment-service';
import { difference } from 'es-toolkit/array/difference';
import { remove } from 'es-toolkit/array/remove';
import type { MemoryBackend } from './memory-backend';
import { listMatchingImportIds } from './memory-imports';
import { selectPage } from './memory-page';
import type { MemorySession } from './memory-session';
import { deleteOrphanedContent } from './memory-user-content';

export function createMemoryCommentService(
  backend: MemoryBackend,
  session: MemorySession,
): CommentService {
  const { community } = backend;

  function listClaimedIds(): string[] {
    const { user } = session.getAccount();
    return community.claims.filter(({ userId }) => userId === user.id).map(({ caseId }) => caseId);
  }

  return {
    async listComments(caseId, cursor) {
      const viewer = session.findUser();
      backend.getViewableCase(caseId, viewer);
      const blocks = community.blocks.filter(({ blockerId }) => blockerId === viewer?.id);
      const comments = community.comments
        .filter((comment) => comment.caseId === caseId)
        .filter(({ hidden, authorId }) => !hidden || authorId === viewer?.id || viewer?.isModerator)
        .flatMap(({ id }) => community.findComment(id) ?? [])
        .filter((comment) => !isCommentBlocked(comment, blocks));
      return selectPage(comments, cursor, (comment) => buildCommentView(comment, viewer));
    },
    async postComment(caseId, input) {
      const { user } = session.getAccount();
      const createdAt = new Date().toISOString();
      const comment = {
        ...parseInput(commentInputSchema, input),
        caseId,
        authorId: user.id,
        createdAt,
      };
      backend.getViewableCase(caseId, user);
      const stored = community.findComment(comment.id);
      if (stored) {
        assertRepeatedPost(stored, comment);
      } else {
        assertCanPost(
          community.getPostingStatus(user.id),
          community.blocks.some(
            (block) => block.blockedId === user.id && block.closedCaseId === caseId,
          ),
        );
        community.insertComment(comment);
      }
      return buildCommentView(community.getViewableComment(comment.id, user), user);
    },
    async deleteComment(caseId, commentId) {
      const { user } = session.getAccount();
      const comment = community.findComment(commentId);
      if (comment?.authorId !== user.id) {
        backend.getViewableCase(caseId, user);
        if (comment) throw createForbiddenError();
      }
      remove(community.comments, ({ id }) => id === commentId);
      community.updateCommentCount(caseId);
      deleteOrphanedContent(backend);
    },
    getPostingStatus: async () => community.getPostingStatus(session.getAccount().user.id),
    async acceptRules() {
      const { id } = session.getAccount().user;
      const acceptedAt = community.rulesAcceptedAtByUserId.get(id) ?? new Date().toISOString();
      community.rulesAcceptedAtByUserId.set(id, acceptedAt);
    },
    async reportContent(input) {
      const { user } = session.getAccount();
      const { reason, ...target } = parseInput(reportInputSchema, input);
      assertCanReport(user, community.getAuthor(target, user));
      if (community.listReports(target).some(({ userId }) => userId === user.id)) {
        throw createAlreadyReportedError();
      }
      community.insertReport(target, user.id, reason);
      if (community.listReportReasons(target).length >= HIDING_REPORT_COUNT) {
        community.setHidden(target, true);
      }
    },
    listBlocks: async () => buildSinglePage(community.listBlocks(session.getAccount().user.id)),
    async blockAuthor(commentId) {
      const { user } = session.getAccount();
      const block = buildBlock(user, community.getViewableComment(commentId, user));
      const stored = community.blocks.find(
        (other) => other.blockerId === user.id && isSameName(other, block),
      );
      if (stored) stored.closedCaseId ??= block.closedCaseId;
      else community.blocks.unshift({ ...community.createRow(), ...block });
    },
    async deleteBlock(blockId) {
      const { user } = session.getAccount();
      remove(community.blocks, ({ id, blockerId }) => id === blockId && blockerId === user.id);
    },
    async getOwnImports() {
      const claimedIds = listClaimedIds();
      const matchingIds = listMatchingImportIds(backend, session.getAccount().user.id);
      return { claimedIds, matchingIds: difference(matchingIds, claimedIds) };
    },
    async claimImport(caseId) {
      const { user } = session.getAccount();
      assertImported(backend.getViewableCase(caseId, user));
      if (listClaimedIds().includes(caseId)) return;
      community.claims.unshift({ ...community.createRow(), caseId, userId: user.id });
      community.insertQueueEntry({ caseId }, 'open');
    },
  };
}
