import { expect, test } from 'vitest';
import { defineBatchedLookup } from './batched-lookup';

const POOL = {};

function createTable(rows) {
  const queries = [];
  const lookUpRows = defineBatchedLookup(
    async (_pool, keys) => {
      queries.push(keys);
      return rows.filter((row) => keys.includes(row));
    },
    (row) => row,
  );
  return { queries, lookUpRows };
}

test('concurrent lookups share one query', async () => {
  const { queries, lookUpRows } = createTable(['a', 'b']);
  await Promise.all([lookUpRows(POOL, ['a']), lookUpRows(POOL, ['b'])]);
  expect(queries).toEqual([['a', 'b']]);
});

test('each caller gets its own existing rows in its own order', async () => {
  const { lookUpRows } = createTable(['a', 'b', 'c']);
  const results = await Promise.all([
    lookUpRows(POOL, ['c', 'missing', 'a']),
    lookUpRows(POOL, ['b']),
  ]);
  expect(results).toEqual([['c', 'a'], ['b']]);
});

test('a repeated lookup sees a deletion', async () => {
  const rows = ['a'];
  const keys = ['a'];
  const { lookUpRows } = createTable(rows);
  await lookUpRows(POOL, keys);
  rows.pop();
  expect(await lookUpRows(POOL, keys)).toEqual([]);
});
