import type { ImportSource } from '@visa-timeline/core/api/moderation';
import { type Page, PAGE_SIZE } from '@visa-timeline/core/api/page';
import { chunk, compact, sumBy } from 'es-toolkit';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../db/connection';
import type { Tables } from '../db/tables';
import { lockImports } from './import-row-store';

// One statement for a large source would exceed a request's statement timeout.
const BATCH_SIZE = 1000;

/** One imported case, or every case of a source. A user's case is never selected. */
export type ImportTarget = { caseId: string } | { sourceId: string };

function selectCaseIds(
  db: Database,
  target: ImportTarget,
): SelectQueryBuilder<Tables, 'importRows', { caseId: string | null }> {
  const query = db.selectFrom('importRows').select('caseId');
  return 'caseId' in target
    ? query.where('caseId', '=', target.caseId)
    : query.where('sourceId', '=', target.sourceId);
}

function selectUnverifiedCases(
  db: Database,
  sourceId: string,
): SelectQueryBuilder<Tables, 'cases', object> {
  return db
    .selectFrom('cases')
    .where('id', 'in', selectCaseIds(db, { sourceId }))
    .where('verified', '=', false);
}

/** Lists the sources that still have a case, the latest import first. */
export function listImportSources(db: Database): Promise<ImportSource[]> {
  return db
    .selectFrom('importSources')
    .innerJoin('importRows', 'importRows.sourceId', 'importSources.id')
    .innerJoin('cases', 'cases.id', 'importRows.caseId')
    .select(({ fn }) => [
      'importSources.id',
      'name',
      'importedAt',
      fn.countAll<number>().as('caseCount'),
      fn.countAll<number>().filterWhere('verified', '=', false).as('unverifiedCount'),
    ])
    .groupBy('importSources.id')
    .orderBy('importedAt', 'desc')
    .execute();
}

export async function countUnverifiedCases(db: Database, sourceId: string): Promise<number> {
  const { caseCount } = await selectUnverifiedCases(db, sourceId)
    .select(({ fn }) => fn.countAll<number>().as('caseCount'))
    .executeTakeFirstOrThrow();
  return caseCount;
}

/** `cursor` is the `next` of the previous page, which is a UUID. */
export async function listUnverifiedCaseIds(
  db: Database,
  sourceId: string,
  cursor: string | null = null,
): Promise<Page<string>> {
  let query = selectUnverifiedCases(db, sourceId)
    .select('id')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (cursor !== null) query = query.where('id', '>', cursor);
  const rows = await query.execute();
  const items = rows.slice(0, PAGE_SIZE).map(({ id }) => id);
  const next = rows.length > PAGE_SIZE ? (items.at(-1) ?? null) : null;
  if (cursor !== null) return { items, next };
  return { items, next, total: await countUnverifiedCases(db, sourceId) };
}

/** Takes the imports' lock, so the batches stay complete until `transaction` ends. */
async function listCaseIdBatches(transaction: Database, target: ImportTarget): Promise<string[][]> {
  await lockImports(transaction);
  const rows = await selectCaseIds(transaction, target).execute();
  return chunk(compact(rows.map(({ caseId }) => caseId)), BATCH_SIZE);
}

export async function setImportVerified(
  transaction: Database,
  target: ImportTarget,
  verified: boolean,
): Promise<void> {
  for (const caseIds of await listCaseIdBatches(transaction, target)) {
    await transaction
      .updateTable('cases')
      .set({ verified })
      .where('id', '=', sql<string>`any(${caseIds})`)
      .where('verified', '!=', verified)
      .execute();
  }
}

/** Returns the number of deleted cases. Their row keys stay, so no later import restores them. */
export async function removeImport(transaction: Database, target: ImportTarget): Promise<number> {
  const batches = await listCaseIdBatches(transaction, target);
  for (const caseIds of batches) {
    await transaction
      .deleteFrom('cases')
      .where('id', '=', sql<string>`any(${caseIds})`)
      .execute();
  }
  return sumBy(batches, ({ length }) => length);
}
