import { randomUUID } from 'node:crypto';
import { deriveProgress } from '@visa-timeline/core/case/timeline';
import { chunk, mapKeys, memoize, snakeCase, zip } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { insertCases } from '../cases/case-store';
import { allocateLabelNumbers } from '../cases/label-allocator';
import type { Database } from '../db/connection';
import type { Tables } from '../db/tables';
import { buildImportedCase, buildMilestones, deriveActivity, pickDetails } from './imported-case';
import type { RowKeys } from './row-keys';
import type { SheetCase } from './sheet-types';

const BATCH_SIZE = 1000;

export interface IncomingRow extends RowKeys {
  sheetCase: SheetCase;
}

export interface RowUpdate {
  rowId: number;
  caseId: string;
  incoming: IncomingRow;
}

export interface ImportWrites {
  added: IncomingRow[];
  changed: RowUpdate[];
  /** The timeline is the same, and only `reference`, `created` or `updated` differs. */
  refreshed: RowUpdate[];
}

/** Passes `rows` as one JSON parameter, which PostgreSQL casts to the column types of `table`. */
function toRecordSet(table: keyof Tables, rows: object[]): RawBuilder<unknown> {
  const toColumnName = memoize(snakeCase);
  const json = JSON.stringify(rows.map((row) => mapKeys(row, (_, key) => toColumnName(key))));
  return sql`json_populate_recordset(null::${sql.table(table)}, ${json})`;
}

/** Updates many rows in one statement. All of `rows` have `id` and the same other fields. */
async function updateById(db: Database, table: keyof Tables, rows: object[]): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.ref(column)} = incoming.${sql.ref(column)}`);
  await sql`
    update ${sql.table(table)} as stored set ${sql.join(assignments)}
    from ${toRecordSet(table, rows)} as incoming where stored.id = incoming.id
  `.execute(db);
}

async function updateRowKeys(db: Database, updates: RowUpdate[]): Promise<void> {
  const rows = updates.map(({ rowId, incoming: { sheetCase, ...keys } }) => ({
    id: rowId,
    ...keys,
  }));
  await updateById(db, 'importRows', rows);
}

async function writeRefreshed(db: Database, updates: RowUpdate[]): Promise<void> {
  const cases = updates.map(({ caseId, incoming }) => ({
    id: caseId,
    ...deriveActivity(incoming.sheetCase),
  }));
  await updateById(db, 'cases', cases);
  await updateRowKeys(db, updates);
}

async function writeChanged(db: Database, updates: RowUpdate[]): Promise<void> {
  const cases = updates.map(({ caseId, incoming: { sheetCase } }) => ({
    id: caseId,
    verified: false,
    ...pickDetails(sheetCase),
    ...deriveProgress(sheetCase.milestones),
    ...deriveActivity(sheetCase),
  }));
  const milestones = updates.flatMap(({ caseId, incoming }) =>
    buildMilestones(incoming.sheetCase).map((milestone) => ({ caseId, ...milestone })),
  );
  const caseIds = cases.map(({ id }) => id);
  await updateById(db, 'cases', cases);
  await db.deleteFrom('milestones').where('caseId', 'in', caseIds).execute();
  await sql`insert into milestones select * from ${toRecordSet('milestones', milestones)}`.execute(
    db,
  );
  await updateRowKeys(db, updates);
}

async function writeAdded(
  db: Database,
  sourceId: string,
  labelledRows: [IncomingRow, number][],
): Promise<void> {
  const additions = labelledRows.map(([{ sheetCase, ...keys }, labelNumber]) => {
    const record = buildImportedCase(sheetCase, { id: randomUUID(), labelNumber });
    return { record, row: { sourceId, caseId: record.id, ...keys } };
  });
  await insertCases(
    db,
    additions.map(({ record }) => record),
  );
  await db
    .insertInto('importRows')
    .values(additions.map(({ row }) => row))
    .execute();
}

export async function writeImport(
  transaction: Database,
  sourceId: string,
  { added, changed, refreshed }: ImportWrites,
  onProgress?: (writtenCount: number, totalCount: number) => void,
): Promise<void> {
  const totalCount = added.length + changed.length + refreshed.length;
  let writtenCount = 0;
  async function writeBatches<T>(items: T[], write: (batch: T[]) => Promise<void>): Promise<void> {
    for (const batch of chunk(items, BATCH_SIZE)) {
      await write(batch);
      writtenCount += batch.length;
      onProgress?.(writtenCount, totalCount);
    }
  }
  await writeBatches(refreshed, (batch) => writeRefreshed(transaction, batch));
  await writeBatches(changed, (batch) => writeChanged(transaction, batch));
  // Additions go last, because the lock on label numbers delays every user's new case.
  if (added.length === 0) return;
  const labelNumbers = await allocateLabelNumbers(transaction, added.length);
  await writeBatches(zip(added, labelNumbers), (batch) => writeAdded(transaction, sourceId, batch));
}
