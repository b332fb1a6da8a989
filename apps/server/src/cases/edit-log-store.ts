import type { CaseIdStatus } from '@visa-timeline/core/access/case-access';
import type { EditOutcome } from '@visa-timeline/core/api/edits';
import { restoreEditError } from '@visa-timeline/core/case/edit-errors';
import { sql } from 'kysely';
import type { Database } from '../db/connection';

export async function getCaseIdStatus(
  db: Database,
  userId: string,
  caseId: string,
): Promise<CaseIdStatus> {
  const claim = await db
    .selectFrom('cases')
    .select('ownerId')
    .where('id', '=', caseId)
    .unionAll(
      db.selectFrom('editOutcomes').select('userId as ownerId').where('caseId', '=', caseId),
    )
    .limit(1)
    .executeTakeFirst();
  if (claim) return claim.ownerId === userId ? 'own' : 'foreign';
  // A case that was inserted without an edit leaves only its deleted id.
  return (await findDeletedIds(db, userId, [caseId])).has(caseId) ? 'own' : 'unused';
}

export async function listOutcomes(
  db: Database,
  userId: string,
  editIds: string[],
): Promise<EditOutcome[]> {
  const rows = await db
    .selectFrom('editOutcomes')
    .select(['editId as id', 'errorCode'])
    .where('userId', '=', userId)
    .where('editId', '=', sql<string>`any(${editIds})`)
    .execute();
  return rows.map(({ id, errorCode }) =>
    errorCode === null
      ? { id, status: 'applied' }
      : { id, status: 'refused', error: restoreEditError(errorCode) },
  );
}

export async function insertOutcomes(
  db: Database,
  userId: string,
  caseId: string,
  outcomes: EditOutcome[],
): Promise<void> {
  if (outcomes.length === 0) return;
  const rows = outcomes.map(({ id, error }) => ({
    userId,
    caseId,
    editId: id,
    errorCode: error?.code ?? null,
  }));
  await db.insertInto('editOutcomes').values(rows).execute();
}

/** Returns those of `ids` that the user has deleted. */
export async function findDeletedIds(
  db: Database,
  userId: string,
  ids: string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('deletedIds')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export async function insertDeletedIds(db: Database, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .insertInto('deletedIds')
    .values(ids.map((id) => ({ userId, id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
