import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { SheetError } from './sheet-errors';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './sheet-header';
import { MAX_ROW_COUNT } from './sheet-limits';
import type { Table } from './sheet-types';

const DELIMITERS = [',', '\t', ';', '|'];

function parseRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowCount,
    transform: (cell) => cell.trim(),
  });
}

export function parseDelimited(bytes: Uint8Array): Table {
  // Papa Parse takes one kind of line end, and a file edited on two systems has two.
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  // Papa Parse detects a delimiter by counting fields, which a title above the header defeats.
  const delimiter = DELIMITERS.find(
    (candidate) => findHeaderIndex(parseRows(text, candidate, HEADER_SEARCH_ROW_COUNT).data) >= 0,
  );
  if (delimiter === undefined) return { rows: [] };
  const { data, errors } = parseRows(text, delimiter, MAX_ROW_COUNT + 1);
  const [error] = errors;
  if (error) {
    throw new SheetError(
      `Row ${(error.row ?? 0) + 1} has an unmatched quotation mark, so the rows after it cannot be told apart.`,
    );
  }
  return { rows: data };
}
