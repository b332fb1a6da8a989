import type { CaseSort } from '../api/case-list';
import { createInvalidInputError } from '../api/errors';
import type { CaseRow } from './case-row';
import { getSortValue } from './sorted-rows';

const CURSOR_PATTERN = /^([a-z]+)_(-?\d{1,15})_([0-9a-f-]{36})$/;

/** The sort key of the last row of a page. It stays valid if that row changes or is deleted. */
export interface PageCursor {
  value: number;
  id: string;
}

export function formatCursor(row: CaseRow, sort: CaseSort): string {
  return `${sort}_${getSortValue(row, sort)}_${row.id}`;
}

export function createCursorError(): Error {
  return createInvalidInputError('"cursor" must be the "next" of a page of this list', 'cursor');
}

export function parseCursor(text: string, sort: CaseSort): PageCursor {
  const [, cursorSort, value, id] = CURSOR_PATTERN.exec(text) ?? [];
  if (cursorSort !== sort || id === undefined) throw createCursorError();
  return { value: Number(value), id };
}
