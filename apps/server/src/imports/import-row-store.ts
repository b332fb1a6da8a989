import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import { type Nullable, sql } from 'kysely';
import type { Database } from '../db/connection';
import type { CaseActivity } from './imported-case';
import type { StoredKeys } from './match-state';

/** The case's fields are null if it was removed. */
export interface StoredRow extends StoredKeys, Nullable<CaseActivity> {
  id: number;
  sourceId: string;
  labelNumber: number | null;
}

/** Serialises imports, removals and verifications until `transaction` ends. */
export async function lockImports(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(transaction);
}

/** Returns the id of the source. Names are compared without letter case. */
export async function upsertSource(db: Database, name: string, now: Timestamp): Promise<string> {
  const { id } = await db
    .insertInto('importSources')
    .values({ name, importedAt: now })
    .onConflict((conflict) =>
      conflict.expression(sql`lower(name)`).doUpdateSet({ importedAt: now }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns all rows of the source and the removed rows of the others. */
export async function listStoredRows(
  db: Database,
  sourceId: string,
  secretTag: string,
): Promise<StoredRow[]> {
  const rows = await db
    .selectFrom('importRows')
    .leftJoin('cases', 'cases.id', 'importRows.caseId')
    .selectAll('importRows')
    .select(['labelNumber', 'createdAt', 'lastUpdatedAt', 'isActivityKnown'])
    .where((builder) => builder('sourceId', '=', sourceId).or('caseId', 'is', null))
    .orderBy('importRows.id')
    .execute();
  // A key made under an earlier secret can never match, so its row is matched by details.
  return rows.map((row) =>
    row.referenceKey?.startsWith(secretTag) === false ? { ...row, referenceKey: null } : row,
  );
}
