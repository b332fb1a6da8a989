import { deriveProgress } from '@visa-timeline/core/case/timeline';
import { chunk, zip } from 'es-toolkit';
import { insertCases, replaceMilestones } from '../cases/case-store';
import { allocateLabelNumbers } from '../cases/label-allocator';
import { insertRows, updateById } from '../db/bulk-statements';
import type { Database } from '../db/connection';
import { buildImportedRecord, buildSheetFields, deriveActivity } from './imported-case';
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
  const cases = updates.map(({ caseId, incoming }) => ({
    id: caseId,
    ...buildSheetFields(incoming.sheetCase),
  }));
  const rows = cases.map(({ milestones, ...columns }) => ({
    ...columns,
    ...deriveProgress(milestones),
  }));
  await updateById(db, 'cases', rows);
  await replaceMilestones(db, cases);
  await updateRowKeys(db, updates);
}

async function writeAdded(
  db: Database,
  sourceId: string,
  labelledRows: [IncomingRow, number][],
): Promise<void> {
  const additions = labelledRows.map(([{ sheetCase, ...keys }, labelNumber]) => ({
    record: buildImportedRecord(sheetCase, labelNumber),
    keys,
  }));
  const records = additions.map(({ record }) => record);
  const importRows = additions.map(({ record, keys }) => ({
    sourceId,
    caseId: record.id,
    ...keys,
  }));
  await insertCases(db, records);
  await insertRows(db, 'importRows', importRows);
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
  const labelNumbers = await allocateLabelNumbers(transaction, 'imported', added.length);
  await writeBatches(zip(added, labelNumbers), (batch) => writeAdded(transaction, sourceId, batch));
}
