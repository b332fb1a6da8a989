import { canViewCase, type Viewer } from '@visa-timeline/core/access/case-access';
import { createCaseUnavailableError } from '@visa-timeline/core/api/errors';
import { DETAIL_FIELDS } from '@visa-timeline/core/case/enums';
import { deriveProgress } from '@visa-timeline/core/case/timeline';
import type { CaseRecord, EditableCase } from '@visa-timeline/core/case/types';
import { chunk, pick } from 'es-toolkit';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { insertRows } from '../db/bulk-statements';
import type { Database } from '../db/connection';

const INSERT_BATCH_SIZE = 1000;

const EDITABLE_COLUMNS = [...DETAIL_FIELDS, 'revision', 'createdAt', 'lastUpdatedAt'] as const;

type CaseMilestones = Pick<EditableCase, 'id' | 'milestones'>;

async function findCase(
  db: Database,
  column: 'id' | 'ownerId',
  value: string,
): Promise<CaseRecord | null> {
  const record = await db
    .selectFrom('cases')
    .selectAll('cases')
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('milestones')
          .select(['id', 'stage', 'date', 'note', 'dueDate', 'recordedAt'])
          .whereRef('caseId', '=', 'cases.id')
          .orderBy('date')
          .orderBy('stage')
          .orderBy('recordedAt'),
      ).as('milestones'),
    )
    .where(column, '=', value)
    .executeTakeFirst();
  if (!record) return null;
  // PostgreSQL formats a timestamp inside JSON in the session's time zone.
  const milestones = record.milestones.map((milestone) => ({
    ...milestone,
    recordedAt: new Date(milestone.recordedAt).toISOString(),
  }));
  return { ...record, milestones };
}

export function findCaseByOwner(db: Database, ownerId: string): Promise<CaseRecord | null> {
  return findCase(db, 'ownerId', ownerId);
}

/** Throws the same 403 for a missing case and for one that `viewer` may not see. */
export async function getViewableCase(
  db: Database,
  caseId: string,
  viewer: Viewer | null,
): Promise<CaseRecord> {
  const record = await findCase(db, 'id', caseId);
  if (!record || !canViewCase(viewer, record)) throw createCaseUnavailableError();
  return record;
}

async function insertMilestones(db: Database, cases: readonly CaseMilestones[]): Promise<void> {
  const rows = cases.flatMap(({ id, milestones }) =>
    milestones.map((milestone) => ({ ...milestone, caseId: id })),
  );
  await insertRows(db, 'milestones', rows);
}

export async function replaceMilestones(
  transaction: Database,
  cases: readonly CaseMilestones[],
): Promise<void> {
  const caseIds = cases.map(({ id }) => id);
  await transaction.deleteFrom('milestones').where('caseId', 'in', caseIds).execute();
  await insertMilestones(transaction, cases);
}

export async function insertCases(
  transaction: Database,
  records: readonly CaseRecord[],
): Promise<void> {
  for (const batch of chunk(records, INSERT_BATCH_SIZE)) {
    const rows = batch.map(({ milestones, ...columns }) => ({
      ...columns,
      ...deriveProgress(milestones),
    }));
    await insertRows(transaction, 'cases', rows);
    await insertMilestones(transaction, batch);
  }
}

/** Writes the editable fields only, so concurrent moderation and comment counts are preserved. */
export async function updateCase(transaction: Database, updated: EditableCase): Promise<void> {
  await transaction
    .updateTable('cases')
    .set({
      ...pick(updated, EDITABLE_COLUMNS),
      ...deriveProgress(updated.milestones),
      visibilityWrites: JSON.stringify(updated.visibilityWrites),
    })
    .where('id', '=', updated.id)
    .execute();
  await replaceMilestones(transaction, [updated]);
}
