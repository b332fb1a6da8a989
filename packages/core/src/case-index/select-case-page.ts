import { range } from 'es-toolkit/math/range';
import type { CaseFilter, CaseListQuery, CaseSort } from '../api/case-list';
import { type Page, PAGE_SIZE } from '../api/page';
import { type CalendarDate, toEpochDay } from '../dates/calendar-date';
import { type CaseIndex, DEFAULT_SORT } from './case-index';
import type { CaseRow } from './case-row';
import { createCursorError, formatCursor, type PageCursor, parseCursor } from './page-cursor';
import { countRows, findLowerBound, narrowRange, type RowRange } from './sorted-rows';

export const SIMILAR_WINDOW_DAYS = 90;
const MIN_SIMILAR_COUNT = 10;
/** 0, 1, -1, 2, -2 and so on: the lodgement days of "Similar to mine", nearest first. */
const SIMILAR_DAY_OFFSETS = [0, ...range(1, SIMILAR_WINDOW_DAYS + 1).flatMap((day) => [day, -day])];

/** A `CaseListPage` whose items are case ids. */
export interface CaseIdPage extends Page<string> {
  isWidened: boolean;
}

interface Selection {
  /** The rows after the cursor, in list order. */
  rows: Iterable<CaseRow>;
  total: number;
  isWidened: boolean;
}

function* iterateDescending(
  matches: RowRange,
  sort: CaseSort,
  cursor: PageCursor | null,
): Generator<CaseRow> {
  const end = cursor ? findLowerBound(matches, sort, cursor.value, cursor.id) : matches.end;
  for (let index = end - 1; index >= matches.start; index--) yield matches.rows[index] as CaseRow;
}

function* iterateNearestFirst(
  matches: RowRange,
  centreDay: number,
  cursor: PageCursor | null,
): Generator<CaseRow> {
  const firstIndex = cursor ? SIMILAR_DAY_OFFSETS.indexOf(cursor.value - centreDay) : 0;
  if (firstIndex === -1) throw createCursorError();
  for (const offset of SIMILAR_DAY_OFFSETS.slice(firstIndex)) {
    const day = centreDay + offset;
    const dayMatches = narrowRange(matches, 'lodged', { min: day, max: day });
    yield* iterateDescending(dayMatches, 'lodged', cursor?.value === day ? cursor : null);
  }
}

function selectSorted(
  index: CaseIndex,
  filter: CaseFilter,
  today: CalendarDate,
  cursor: PageCursor | null,
): Selection {
  const matches = index.selectRows(filter, today);
  const rows = iterateDescending(matches, filter.sort ?? DEFAULT_SORT, cursor);
  return { rows, total: countRows(matches), isWidened: false };
}

function selectSimilar(
  index: CaseIndex,
  filter: CaseFilter & { similarTo: CalendarDate },
  today: CalendarDate,
  cursor: PageCursor | null,
): Selection {
  const centreDay = toEpochDay(filter.similarTo);
  const bounds = { min: centreDay - SIMILAR_WINDOW_DAYS, max: centreDay + SIMILAR_WINDOW_DAYS };
  const selectMatches = (occupation: string | undefined): RowRange =>
    narrowRange(
      index.selectRows({ ...filter, occupation, sort: 'lodged' }, today),
      'lodged',
      bounds,
    );

  const exactMatches = selectMatches(filter.occupation);
  const isWidened = filter.occupation !== undefined && countRows(exactMatches) < MIN_SIMILAR_COUNT;
  const matches = isWidened ? selectMatches(undefined) : exactMatches;
  const rows = iterateNearestFirst(matches, centreDay, cursor);
  return { rows, total: countRows(matches), isWidened };
}

/** Selects one page of the Community list. Throws a 400 for an invalid cursor. */
export function selectCasePage(
  index: CaseIndex,
  query: CaseListQuery,
  today: CalendarDate,
): CaseIdPage {
  const { similarTo } = query;
  const sort = similarTo ? 'lodged' : (query.sort ?? DEFAULT_SORT);
  const cursor = query.cursor === undefined ? null : parseCursor(query.cursor, sort);
  const { rows, total, isWidened } = similarTo
    ? selectSimilar(index, { ...query, similarTo }, today, cursor)
    : selectSorted(index, query, today, cursor);

  const pageRows: CaseRow[] = [];
  let next: string | null = null;
  for (const row of rows) {
    const lastRow = pageRows[PAGE_SIZE - 1];
    if (lastRow) {
      next = formatCursor(lastRow, sort);
      break;
    }
    pageRows.push(row);
  }
  return { items: pageRows.map(({ id }) => id), next, isWidened, ...(cursor ? {} : { total }) };
}
