import { canViewCase } from '@visa-timeline/core/access/case-access';
import { buildCaseSummary, buildCaseView } from '@visa-timeline/core/access/case-views';
import {
  assertImported,
  createImportUnavailableError,
} from '@visa-timeline/core/access/comment-access';
import { buildCommentView } from '@visa-timeline/core/access/comment-views';
import { createForbiddenError } from '@visa-timeline/core/api/errors';
import type { ModerationAction } from '@visa-timeline/core/api/moderation';
import {
  assertPublishedDate,
  publishedTimesInputSchema,
} from '@visa-timeline/core/api/published-times';
import type { User } from '@visa-timeline/core/api/users';
import { parseInput } from '@visa-timeline/core/api/validation';
import { STREAMS } from '@visa-timeline/core/case/enums';
import { deriveProgress } from '@visa-timeline/core/case/timeline';
import { isSameName } from '@visa-timeline/core/comments/author-names';
import { buildSinglePage } from '@visa-timeline/core/comments/serial-page';
import { toLatestLocalDate } from '@visa-timeline/core/dates/calendar-date';
import type { ModerationService } from '@visa-timeline/mobile/src/services/moderation-service';
import { remove } from 'es-toolkit/array/remove';
import { SAMPLE_SOURCE } from '../sample-community/sample-source';
import type { MemoryBackend } from './memory-backend';
import { listImportedCases, listImportSources } from './memory-imports';
import { selectPage } from './memory-page';
import { applyReview, listQueue } from './memory-queue';
import type { MemorySession } from './memory-session';
import { deleteOrphanedContent } from './memory-user-content';

export function createMemoryModerationService(
  backend: MemoryBackend,
  session: MemorySession,
): ModerationService {
  const { cases, community, publishedTimes } = backend;

  function getModerator(): User {
    const { user } = session.getAccount();
    if (!user.isModerator) throw createForbiddenError();
    return user;
  }

  function requireModerator<Args extends unknown[], Result>(
    action: (...args: Args) => Result,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      getModerator();
      return action(...args);
    };
  }

  function logAction(
    action: ModerationAction,
    subject: { caseId?: string; detail?: string } = {},
  ): void {
    const { serial, createdAt } = community.createRow();
    const { caseId = null, detail = null } = subject;
    community.log.unshift({
      serial,
      createdAt,
      action,
      caseId,
      detail,
      moderatorId: getModerator().id,
    });
  }

  function getSourceName(sourceId: string): string {
    if (sourceId !== SAMPLE_SOURCE.id) throw createImportUnavailableError();
    return SAMPLE_SOURCE.name;
  }

  return {
    listQueue: async (query = {}) => listQueue(backend, getModerator(), query),
    async setCommentHidden(caseId, commentId, hidden) {
      const comment = community.getViewableComment(commentId, getModerator());
      applyReview(backend, { commentId }, hidden);
      logAction(hidden ? 'hide_comment' : 'restore_comment', { caseId });
      return buildCommentView({ ...comment, hidden }, getModerator());
    },
    async reviewCase(caseId, patch) {
      const moderator = getModerator();
      if ('verified' in patch) {
        const record = backend.getViewableCase(caseId, moderator);
        assertImported(record);
        cases.set(caseId, { ...record, verified: patch.verified });
        logAction(patch.verified ? 'verify_case' : 'unverify_case', { caseId });
      } else {
        community.getAuthor({ caseId }, moderator);
        applyReview(backend, { caseId }, patch.isTextHidden);
        logAction(patch.isTextHidden ? 'hide_text' : 'restore_text', { caseId });
      }
      return buildCaseView(backend.getViewableCase(caseId, moderator), moderator);
    },
    async removeImportedCase(caseId) {
      assertImported(backend.getViewableCase(caseId, getModerator()));
      cases.delete(caseId);
      deleteOrphanedContent(backend);
      logAction('remove_case');
    },
    async dismissClaims(caseId) {
      assertImported(backend.getViewableCase(caseId, getModerator()));
      remove(community.claims, (claim) => claim.caseId === caseId);
      community.deleteQueueEntry({ caseId });
      logAction('dismiss_claims', { caseId });
    },
    listImportSources: requireModerator(() => buildSinglePage(listImportSources(backend))),
    listUnverifiedCases: requireModerator((_sourceId, cursor) => {
      const rows = listImportedCases(backend)
        .filter(({ verified }) => !verified)
        .map((record) => ({
          ...record,
          ...deriveProgress(record.milestones),
          serial: record.labelNumber,
        }))
        .sort((left, right) => right.serial - left.serial);
      return selectPage(rows, cursor, (row) => buildCaseSummary(row, null));
    }),
    verifyImportSource: requireModerator((sourceId) => {
      logAction('verify_import', { detail: getSourceName(sourceId) });
      for (const record of listImportedCases(backend))
        cases.set(record.id, { ...record, verified: true });
    }),
    removeImportSource: requireModerator((sourceId) => {
      logAction('remove_import', { detail: getSourceName(sourceId) });
      for (const { id } of listImportedCases(backend)) cases.delete(id);
      deleteOrphanedContent(backend);
    }),
    listBans: requireModerator(() => buildSinglePage(community.buildRestrictions(community.bans))),
    async banAuthor(target) {
      const author = community.getAuthor(target, getModerator());
      if (!community.bans.some((ban) => isSameName(ban, author))) {
        community.bans.unshift({ ...community.createRow(), ...author });
      }
      const { caseId } =
        'caseId' in target
          ? target
          : community.getViewableComment(target.commentId, getModerator());
      logAction('ban_author', { caseId });
    },
    liftBan: requireModerator((banId) => {
      if (remove(community.bans, ({ id }) => id === banId).length > 0) logAction('lift_ban');
    }),
    listLogEntries: requireModerator((cursor) =>
      selectPage(community.log, cursor, ({ moderatorId, ...entry }) => {
        const record = cases.get(entry.caseId ?? '');
        const caseId = record && canViewCase(null, record) ? record.id : null;
        return { ...entry, caseId, isMine: moderatorId === getModerator().id };
      }),
    ),
    listPublishedTimes: async () =>
      buildSinglePage(STREAMS.flatMap((stream) => publishedTimes.get(stream) ?? [])),
    setPublishedTimes: requireModerator((stream, input) => {
      const times = { ...parseInput(publishedTimesInputSchema, input), stream };
      assertPublishedDate(times.publishedAt, toLatestLocalDate(new Date()));
      publishedTimes.set(stream, times);
      logAction('set_published_times', { detail: stream });
      return times;
    }),
    deletePublishedTimes: requireModerator((stream) => {
      publishedTimes.delete(stream);
      logAction('delete_published_times', { detail: stream });
    }),
  };
}
