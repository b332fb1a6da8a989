import type { CaseSort } from '../api/case-list';
import type { CaseRow } from './case-row';

/** The rows from `start` up to, but not including, `end` of an array in ascending order. */
export interface RowRange {
  rows: readonly CaseRow[];
  start: number;
  end: number;
}

/** Inclusive bounds. */
export interface Bounds {
  min: number;
  max: number;
}

export function getSortValue(row: CaseRow, sort: CaseSort): number {
  if (sort === 'lodged') return row.lodgedDay;
  return sort === 'granted' ? row.grantedDay : row.updatedTime;
}

/** Orders by sort value, then by id. Negative if `row` comes before that `value` and `id`. */
export function compareRow(row: CaseRow, sort: CaseSort, value: number, id: string): number {
  const difference = getSortValue(row, sort) - value;
  if (difference !== 0) return difference;
  return row.id < id ? -1 : Number(row.id !== id);
}

export function toRange(rows: readonly CaseRow[]): RowRange {
  return { rows, start: 0, end: rows.length };
}

export function countRows({ start, end }: RowRange): number {
  return end - start;
}

export function listRows({ rows, start, end }: RowRange): CaseRow[] {
  return rows.slice(start, end);
}

/** Returns the index of the first row of `range` that is not before `value` and `id`. */
export function findLowerBound(range: RowRange, sort: CaseSort, value: number, id = ''): number {
  let low = range.start;
  let high = range.end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareRow(range.rows[middle] as CaseRow, sort, value, id) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the part of `range` whose sort values are within `bounds`. */
export function narrowRange(range: RowRange, sort: CaseSort, { min, max }: Bounds): RowRange {
  const start = findLowerBound(range, sort, min);
  return { rows: range.rows, start, end: Math.max(start, findLowerBound(range, sort, max + 1)) };
}

/** Returns the index of `row` in `range.rows`, or -1 if it is not in `range`. */
export function findRowIndex(range: RowRange, sort: CaseSort, row: CaseRow): number {
  const index = findLowerBound(range, sort, getSortValue(row, sort), row.id);
  return index < range.end && range.rows[index] === row ? index : -1;
}

export function omitRow({ rows, start, end }: RowRange, index: number): RowRange {
  return toRange(rows.slice(start, index).concat(rows.slice(index + 1, end)));
}
