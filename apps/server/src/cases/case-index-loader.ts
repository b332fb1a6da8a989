import { CaseIndex } from '@visa-timeline/core/case-index/case-index';
import { INDEXED_FIELDS, type IndexedCase } from '@visa-timeline/core/case-index/case-row';
import { chunk, invariant } from 'es-toolkit';
import type pg from 'pg';
import { definePreparedQuery, formatColumns } from '../db/prepared-query';
import { shareNextRun } from '../db/share-next-run';

const LOAD_BATCH_SIZE = 1000;

// A restore from a dump changes the table's oid, and one from a base backup restarts PostgreSQL.
const selectCounter = definePreparedQuery<{ stamp: number; generation: string }>(
  'select-change-counter',
  `select stamp, concat(tableoid, '-', extract(epoch from pg_postmaster_start_time())) as generation
   from change_counter`,
);
const selectChangedSerials = definePreparedQuery<{ serial: number }>(
  'select-changed-serials',
  'select case_serial as serial from case_changes where stamp > $1 order by stamp',
);
const selectIndexedCases = definePreparedQuery<IndexedCase & { serial: number }>(
  'select-indexed-cases',
  `select serial, ${formatColumns(INDEXED_FIELDS)} from cases
   where serial = any($1) and visibility <> 'private'`,
);

export interface LoadedIndex {
  index: CaseIndex;
  /** Differs between two results if any case was written between them. */
  version: string;
}

/** Resolves to an index that reflects every write committed before the call. */
export type CaseIndexLoader = () => Promise<LoadedIndex>;

interface IndexState {
  index: CaseIndex;
  /** `case_changes` identifies a deleted case by its serial only. */
  idsBySerial: Map<number, string>;
  generation: string;
  stamp: number;
}

async function loadBatch(
  pool: pg.Pool,
  { index, idsBySerial }: IndexState,
  serials: number[],
): Promise<void> {
  const cases = await selectIndexedCases(pool, serials);
  const missingSerials = new Set(serials);
  for (const { serial, id } of cases) {
    idsBySerial.set(serial, id);
    missingSerials.delete(serial);
  }
  const removedIds = [...missingSerials].flatMap((serial) => idsBySerial.get(serial) ?? []);
  for (const serial of missingSerials) idsBySerial.delete(serial);
  index.applyChanges(cases, removedIds);
}

async function loadChanges(pool: pg.Pool, state: IndexState): Promise<void> {
  const serials = (await selectChangedSerials(pool, state.stamp)).map(({ serial }) => serial);
  for (const batch of chunk(serials, LOAD_BATCH_SIZE)) await loadBatch(pool, state, batch);
  state.index.prepareSorts();
}

export function createCaseIndexLoader(pool: pg.Pool): CaseIndexLoader {
  let state: IndexState | null = null;
  return shareNextRun(async () => {
    const [counter] = await selectCounter(pool);
    invariant(counter, 'change_counter has no row');
    const { stamp, generation } = counter;
    if (state?.generation !== generation || stamp < state.stamp) {
      state = { index: new CaseIndex(), idsBySerial: new Map(), generation, stamp: 0 };
    }
    if (stamp > state.stamp) {
      // A write that commits during the load has a later stamp, so the next call loads it again.
      await loadChanges(pool, state);
      state.stamp = stamp;
    }
    return { index: state.index, version: `${generation}-${stamp}` };
  });
}
