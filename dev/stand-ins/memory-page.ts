import { serialPageQuerySchema } from '@visa-timeline/core/api/comment-schemas';
import type { Page } from '@visa-timeline/core/api/page';
import { parseInput } from '@visa-timeline/core/api/validation';
import { buildSerialPage, getSerialBound } from '@visa-timeline/core/comments/serial-page';

/** `rows` is the whole list, newest first. */
export function selectPage<Row extends { serial: number }, Item>(
  rows: readonly Row[],
  cursor: string | undefined,
  buildItem: (row: Row) => Item,
): Page<Item> {
  const bound = getSerialBound(parseInput(serialPageQuerySchema, { cursor }).cursor);
  const remainingRows = rows.filter(({ serial }) => serial < bound);
  const page = buildSerialPage(remainingRows, cursor, rows.length);
  return { ...page, items: page.items.map(buildItem) };
}
