import { randomUUID } from 'node:crypto';
import { chunk, zip } from 'es-toolkit';
import { allocateLabelNumbers } from '../cases/label-allocator';
import type { Database } from '../db/connection';
import { insertRows, updateById } from './bulk-statements';
import {
  buildCaseColumns,
  buildMilestoneRows,
  deriveActivity,
  NEW_CASE_COLUMNS,
} from './imported-case';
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
    ...buildCaseColumns(sheetCase),
  }));
  const milestones = updates.flatMap(({ caseId, incoming }) =>
    buildMilestoneRows(caseId, incoming.sheetCase),
  );
  const caseIds = cases.map(({ id }) => id);
  await updateById(db, 'cases', cases);
  await db.deleteFrom('milestones').where('caseId', 'in', caseIds).execute();
  await insertRows(db, 'milestones', milestones);
  await updateRowKeys(db, updates);
}

async function writeAdded(
  db: Database,
  sourceId: string,
  labelledRows: [IncomingRow, number][],
): Promise<void> {
  const additions = labelledRows.map(([{ sheetCase, ...keys }, labelNumber]) => {
    const caseId = randomUUID();
    return {
      caseRow: { id: caseId, labelNumber, ...NEW_CASE_COLUMNS, ...buildCaseColumns(sheetCase) },
      milestoneRows: buildMilestoneRows(caseId, sheetCase),
      importRow: { sourceId, caseId, ...keys },
    };
  });
  await insertRows(
    db,
    'cases',
    additions.map(({ caseRow }) => caseRow),
  );
  await insertRows(
    db,
    'milestones',
    additions.flatMap(({ milestoneRows }) => milestoneRows),
  );
  await insertRows(
    db,
    'importRows',
    additions.map(({ importRow }) => importRow),
  );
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
