import { type Page, PAGE_SIZE } from '../api/page';

/** Returns the exclusive upper bound on the serials of the page at `cursor`. */
export function getSerialBound(cursor: string | undefined): number {
  return cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor);
}

/** `rows` are those below the cursor, newest first. A row past `PAGE_SIZE` signals a next page. */
export function buildSerialPage<Row extends { serial: number }>(
  rows: readonly Row[],
  cursor: string | undefined,
  total: number,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const next = rows.length > PAGE_SIZE ? String(items.at(-1)?.serial) : null;
  return cursor === undefined ? { items, next, total } : { items, next };
}

export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, next: null, total: items.length };
}
