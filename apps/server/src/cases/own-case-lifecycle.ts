import { createCaseUnavailableError } from '@visa-timeline/core/api/errors';
import { createUserCaseRecord } from '@visa-timeline/core/case/case-record';
import type { EditableCase } from '@visa-timeline/core/case/types';
import type { CommunityWrite } from '../comments/community-transaction';
import type { Database } from '../db/connection';
import { insertQueueEntry } from '../moderation/report-store';
import { lockUser } from '../users/user-store';
import { insertCases } from './case-store';
import { getCaseIdStatus, insertDeletedIds } from './edit-log-store';
import { allocateLabelNumbers } from './label-allocator';

/** If the owner's previous case had hidden text, this one's is hidden too, and awaits review. */
export async function insertOwnCase(
  transaction: Database,
  created: EditableCase,
  ownerId: string,
): Promise<void> {
  const labelNumbers = await allocateLabelNumbers(transaction, 'user', 1);
  // Another account can have taken the id while this request waited for the label lock.
  if ((await getCaseIdStatus(transaction, ownerId, created.id)) === 'foreign') {
    throw createCaseUnavailableError();
  }
  const { wasTextHidden } = await transaction
    .selectFrom('users')
    .select('wasTextHidden')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  const records = labelNumbers.map((labelNumber) => ({
    ...createUserCaseRecord(created, ownerId, labelNumber),
    isTextHidden: wasTextHidden,
  }));
  await insertCases(transaction, records);
  if (wasTextHidden) await insertQueueEntry(transaction, { caseId: created.id }, 'open');
}

/** Idempotent. It is a community write, because it cascades to other users' comments. */
export async function deleteOwnCase(
  { transaction, viewer }: CommunityWrite,
  caseId: string,
): Promise<void> {
  await lockUser(transaction, viewer.id);
  const status = await getCaseIdStatus(transaction, viewer.id, caseId);
  if (status !== 'own') throw createCaseUnavailableError();
  await insertDeletedIds(transaction, viewer.id, [caseId]);
  const deleted = await transaction
    .deleteFrom('cases')
    .where('id', '=', caseId)
    .where('ownerId', '=', viewer.id)
    .returning('isTextHidden')
    .executeTakeFirst();
  if (!deleted) return;
  await transaction
    .updateTable('users')
    .set({ wasTextHidden: deleted.isTextHidden })
    .where('id', '=', viewer.id)
    .execute();
}
