import { canSendEdits, type Viewer } from '@visa-timeline/core/access/case-access';
import { buildOwnCase } from '@visa-timeline/core/access/case-views';
import type { OwnCase } from '@visa-timeline/core/api/cases';
import type { EditsRequest, EditsResponse } from '@visa-timeline/core/api/edits';
import {
  createCaseUnavailableError,
  createUserMismatchError,
} from '@visa-timeline/core/api/errors';
import { applyEditBatch } from '@visa-timeline/core/case/apply-edit-batch';
import { createUserCaseRecord } from '@visa-timeline/core/case/case-record';
import type { EditableCase } from '@visa-timeline/core/case/types';
import { toLatestLocalDate } from '@visa-timeline/core/dates/calendar-date';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { lockUser } from '../users/user-store';
import { findCaseByOwner, insertCases, updateCase } from './case-store';
import {
  getCaseIdStatus,
  getDeletedIds,
  insertDeletedIds,
  insertOutcomes,
  listOutcomes,
} from './edit-log-store';
import { allocateLabelNumbers } from './label-allocator';

export async function findOwnCase(db: Database, owner: Viewer): Promise<OwnCase | null> {
  const record = await findCaseByOwner(db, owner.id);
  return record && buildOwnCase(record, owner);
}

async function insertUserCase(
  transaction: Database,
  created: EditableCase,
  ownerId: string,
): Promise<void> {
  const labelNumbers = await allocateLabelNumbers(transaction, 1);
  const records = labelNumbers.map((labelNumber) =>
    createUserCaseRecord(created, ownerId, labelNumber),
  );
  await insertCases(transaction, records);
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
    const batch = applyEditBatch(current, edits, {
      caseId,
      deletedIds: await getDeletedIds(transaction, userId),
      knownOutcomes: await listOutcomes(
        transaction,
        userId,
        edits.map(({ id }) => id),
      ),
      today: toLatestLocalDate(now),
      now: now.toISOString(),
    });

    if (batch.case && !current) await insertUserCase(transaction, batch.case, userId);
    else if (batch.case && batch.case !== current) await updateCase(transaction, batch.case);
    await insertOutcomes(transaction, userId, caseId, batch.newOutcomes);
    await insertDeletedIds(transaction, userId, batch.removedIds);
    return { outcomes: batch.outcomes, case: await findOwnCase(transaction, owner) };
  });
}

/** Idempotent, so that a retry after a lost response succeeds. */
export async function deleteOwnCase(db: Database, owner: Viewer, caseId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, owner.id);
    const status = await getCaseIdStatus(transaction, owner.id, caseId);
    if (status !== 'own') throw createCaseUnavailableError();
    await transaction
      .deleteFrom('cases')
      .where('id', '=', caseId)
      .where('ownerId', '=', owner.id)
      .execute();
    await insertDeletedIds(transaction, owner.id, [caseId]);
  });
}
