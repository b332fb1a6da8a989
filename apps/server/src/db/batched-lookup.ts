import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type pg from 'pg';

// Several small batches run on several connections, which overlaps PostgreSQL's work with ours.
const MAX_LOOKUPS_PER_BATCH = 8;

type Lookup<Row> = (pool: pg.Pool, keys: readonly string[]) => Promise<Row[]>;

/**
 * Combines the lookups of one event loop turn into one query; nothing is cached. Each caller gets
 * the rows that exist for its own keys, in the order of those keys.
 */
export function defineBatchedLookup<Row>(
  selectRows: Lookup<Row>,
  getKey: (row: Row) => string,
): Lookup<Row> {
  async function runBatch(
    pool: pg.Pool,
    keyLists: readonly (readonly string[])[],
  ): Promise<Row[][]> {
    const rows = await selectRows(pool, keyLists.flat());
    const rowByKey = new Map(rows.map((row) => [getKey(row), row]));
    return keyLists.map((keys) =>
      keys.map((key) => rowByKey.get(key)).filter((row) => row !== undefined),
    );
  }

  const getLoader = memoize(
    (pool: pg.Pool) =>
      new DataLoader<readonly string[], Row[]>((keyLists) => runBatch(pool, keyLists), {
        cache: false,
        maxBatchSize: MAX_LOOKUPS_PER_BATCH,
        batchScheduleFn: setImmediate,
      }),
  );
  return (pool, keys) => getLoader(pool).load(keys);
}
