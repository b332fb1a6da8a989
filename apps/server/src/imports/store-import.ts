import { countCodePoints } from '@visa-timeline/core/text/code-points';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../db/connection';
import { countUnverifiedCases } from './import-moderation';
import { listStoredRows, lockImports, upsertSource } from './import-row-store';
import { writeImport } from './import-writer';
import { matchRows } from './match-rows';
import { type ImportPlan, planImport } from './plan-import';
import { computeRowKeys, computeSecretTag } from './row-keys';
import type { SheetCase } from './sheet-types';

const MAX_SOURCE_NAME_LENGTH = 100;

export interface ImportRequest {
  sourceName: string;
  cases: SheetCase[];
  secret: string;
  now: Date;
  onProgress?: (writtenCount: number, totalCount: number) => void;
}

export interface ImportResult extends Pick<
  ImportPlan,
  'unchangedCount' | 'withheld' | 'ambiguous' | 'vanished'
> {
  sourceId: string;
  addedCount: number;
  changedCount: number;
  /** Of the whole source, earlier imports included. */
  unverifiedCount: number;
}

/** Adds and updates the source's cases in one transaction. It never deletes a case. */
export async function storeImport(
  db: Database,
  { sourceName, cases, secret, now, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const name = sourceName.trim();
  if (name === '' || countCodePoints(name) > MAX_SOURCE_NAME_LENGTH) {
    throw new Error(`The source name must have 1 to ${MAX_SOURCE_NAME_LENGTH} characters.`);
  }
  const incomingRows = cases.map((sheetCase) => ({
    sheetCase,
    ...computeRowKeys(sheetCase, secret),
  }));
  const result = await db.transaction().execute(async (transaction) => {
    await lockImports(transaction);
    const sourceId = await upsertSource(transaction, name, now.toISOString());
    const [ownRows, otherRows] = partition(
      await listStoredRows(transaction, sourceId, computeSecretTag(secret)),
      (row) => row.sourceId === sourceId,
    );
    const plan = planImport(matchRows(incomingRows, ownRows, otherRows));
    await writeImport(transaction, sourceId, plan, onProgress);
    const { added, changed, refreshed, ...report } = plan;
    return {
      sourceId,
      addedCount: added.length,
      changedCount: changed.length,
      unverifiedCount: await countUnverifiedCases(transaction, sourceId),
      ...report,
    };
  });
  // Until autovacuum analyses them, the planner would treat the imported rows as absent.
  await sql`analyze cases, import_rows`.execute(db);
  return result;
}
