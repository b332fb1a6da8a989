import { canSendEdits, type Viewer } from '@visa-timeline/core/access/case-access';
import { buildOwnCase } from '@visa-timeline/core/access/case-views';
import type { OwnCase } from '@visa-timeline/core/api/cases';
import type { EditsRequest, EditsResponse } from '@visa-timeline/core/api/edits';
import {
  createCaseUnavailableError,
  createUserMismatchError,
} from '@visa-timeline/core/api/errors';
import { applyEditBatch } from '@visa-timeline/core/case/apply-edit-batch';
import { toLatestLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { getPostingStatus } from '../comments/posting-status';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { lockUser } from '../users/user-store';
import { findCaseByOwner, updateCase } from './case-store';
import {
  findDeletedIds,
  getCaseIdStatus,
  insertDeletedIds,
  insertOutcomes,
  listOutcomes,
} from './edit-log-store';
import { insertOwnCase } from './own-case-lifecycle';

export async function findOwnCase(db: Database, owner: Viewer): Promise<OwnCase | null> {
  const record = await findCaseByOwner(db, owner.id);
  return record && buildOwnCase(record, owner);
}

export async function submitEdits(
  { db, getNow }: ServerContext,
  owner: Viewer,
  caseId: string,
  { userId, edits }: EditsRequest,
): Promise<EditsResponse> {
  // A browser tab can hold one user's edits while another tab signs a different user in.
  if (userId !== owner.id) throw createUserMismatchError();

  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const status = await getCaseIdStatus(transaction, userId, caseId);
    if (!canSendEdits(status, edits)) throw createCaseUnavailableError();

    const now = getNow();
    const current = await findCaseByOwner(transaction, userId);
    const milestoneIds = edits.flatMap(({ put = [] }) => put.map(({ id }) => id));
    const batch = applyEditBatch(current, edits, {
      caseId,
      deletedIds: await findDeletedIds(transaction, userId, [caseId, ...milestoneIds]),
      isBanned: (await getPostingStatus(transaction, userId)).isBanned,
      knownOutcomes: await listOutcomes(
        transaction,
        userId,
        edits.map(({ id }) => id),
      ),
      today: toLatestLocalDate(now),
      now: now.toISOString(),
    });

    if (batch.case && !current) await insertOwnCase(transaction, batch.case, userId);
    else if (batch.case && batch.case !== current) await updateCase(transaction, batch.case);
    await insertOutcomes(transaction, userId, caseId, batch.newOutcomes);
    await insertDeletedIds(transaction, userId, batch.removedIds);
    return { outcomes: batch.outcomes, case: await findOwnCase(transaction, owner) };
  });
}
