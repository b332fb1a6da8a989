import { canSendEdits, type CaseIdStatus } from '@visa-timeline/core/access/case-access';
import { buildCaseView, buildOwnCase } from '@visa-timeline/core/access/case-views';
import { caseListQuerySchema } from '@visa-timeline/core/api/case-list';
import type { OwnCase } from '@visa-timeline/core/api/cases';
import { editsRequestSchema } from '@visa-timeline/core/api/edit-schemas';
import {
  createCaseUnavailableError,
  createUserMismatchError,
} from '@visa-timeline/core/api/errors';
import { parseInput } from '@visa-timeline/core/api/validation';
import { selectCasePage } from '@visa-timeline/core/case-index/select-case-page';
import { applyEditBatch } from '@visa-timeline/core/case/apply-edit-batch';
import { createUserCaseRecord } from '@visa-timeline/core/case/case-record';
import { restoreEditError } from '@visa-timeline/core/case/edit-errors';
import { drawLabelNumber } from '@visa-timeline/core/case/label-numbers';
import type { EditableCase } from '@visa-timeline/core/case/types';
import { toLatestLocalDate, toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import type { CaseService } from '@visa-timeline/mobile/src/services/case-service';
import { omit } from 'es-toolkit/object/omit';
import type { MemoryBackend } from './memory-backend';
import type { MemorySession } from './memory-session';
import { deleteOrphanedContent } from './memory-user-content';

export function createMemoryCaseService(
  backend: MemoryBackend,
  session: MemorySession,
): CaseService {
  function findOwnCase(): OwnCase | null {
    const { user } = session.getAccount();
    const record = backend.findCaseByOwner(user.id);
    return record && buildOwnCase(record, user);
  }

  function getCaseIdStatus(caseId: string): CaseIdStatus {
    if (session.getAccount().editedCaseIds.has(caseId)) return 'own';
    const isClaimed = [...backend.accounts.values()].some(({ editedCaseIds }) =>
      editedCaseIds.has(caseId),
    );
    return isClaimed || backend.cases.has(caseId) ? 'foreign' : 'unused';
  }

  function allocateLabelNumber(): number {
    const candidate = drawLabelNumber(backend.cases.size + 1, Math.random);
    const isTaken = [...backend.cases.values()].some(
      ({ labelNumber }) => labelNumber === candidate,
    );
    return isTaken ? allocateLabelNumber() : candidate;
  }

  function insertOwnCase(created: EditableCase): void {
    const { user, wasTextHidden } = session.getAccount();
    const record = createUserCaseRecord(created, user.id, allocateLabelNumber());
    backend.cases.set(record.id, { ...record, isTextHidden: wasTextHidden });
    if (wasTextHidden) backend.community.insertQueueEntry({ caseId: record.id }, 'open');
  }

  return {
    getOwnCase: async () => findOwnCase(),
    async sendEdits(caseId, request) {
      const { user, editedCaseIds, outcomes, deletedIds } = session.getAccount();
      const { userId, edits } = parseInput(editsRequestSchema, request);
      if (userId !== user.id) throw createUserMismatchError();
      if (!canSendEdits(getCaseIdStatus(caseId), edits)) throw createCaseUnavailableError();

      const now = new Date();
      const current = backend.findCaseByOwner(userId);
      const batch = applyEditBatch(current, edits, {
        caseId,
        deletedIds,
        isBanned: backend.community.getPostingStatus(userId).isBanned,
        knownOutcomes: outcomes.map(({ error, ...outcome }) =>
          error ? { ...outcome, error: restoreEditError(error.code) } : outcome,
        ),
        today: toLatestLocalDate(now),
        now: now.toISOString(),
      });
      if (current) backend.cases.set(current.id, { ...current, ...batch.case });
      else if (batch.case) insertOwnCase(batch.case);
      editedCaseIds.add(caseId);
      outcomes.push(...batch.newOutcomes);
      for (const id of batch.removedIds) deletedIds.add(id);
      return { outcomes: batch.outcomes, case: findOwnCase() };
    },
    async deleteCase(caseId) {
      if (getCaseIdStatus(caseId) !== 'own') throw createCaseUnavailableError();
      const account = session.getAccount();
      account.wasTextHidden = backend.cases.get(caseId)?.isTextHidden ?? account.wasTextHidden;
      account.deletedIds.add(caseId);
      backend.cases.delete(caseId);
      deleteOrphanedContent(backend);
    },
    async listCases(input) {
      const query = parseInput(caseListQuerySchema, input);
      const viewer = session.findUser();
      const page = selectCasePage(
        backend.buildIndex(),
        query,
        query.today ?? toLocalDate(new Date()),
      );
      const views = page.items.map((id) =>
        buildCaseView(backend.getViewableCase(id, viewer), viewer),
      );
      return { ...page, items: views.map((view) => omit(view, ['milestones'])) };
    },
    async getCase(caseId) {
      const viewer = session.findUser();
      return buildCaseView(backend.getViewableCase(caseId, viewer), viewer);
    },
  };
}
