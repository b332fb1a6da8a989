import { loadTables } from './load-tables';
import { readRow } from './read-row';
import type { RowContext } from './sheet-cells';
import { SheetError } from './sheet-errors';
import { findHeaderIndex, type Header, HEADER_SEARCH_ROW_COUNT, readHeader } from './sheet-header';
import type { SheetOptions, SheetReading, Table } from './sheet-types';

function appendTable(reading: SheetReading, { tab, rows }: Table, options: SheetOptions): void {
  let header: Header | null = null;
  for (const [index, cells] of rows.entries()) {
    if (cells.every((text) => text === '')) continue;
    const location = { tab, row: index + 1 };
    const messages: Pick<RowContext, 'errors' | 'warnings'> = { errors: [], warnings: [] };
    const sheetCase = header && readRow({ location, cells, header, options, ...messages });
    if (sheetCase) {
      reading.cases.push(sheetCase);
      for (const message of messages.warnings) reading.skipped.push({ ...location, message });
      continue;
    }
    // A sheet may repeat its header, or start a second table under the first.
    const nextHeader = readHeader(cells, rows[index - 1]);
    if (nextHeader) {
      header = nextHeader;
      for (const title of header.ignoredTitles) reading.ignoredColumns.push(title);
    } else if (header) {
      reading.refused.push({ ...location, message: messages.errors.join(' ') });
    }
  }
}

/** Reads a CSV, TSV or xlsx file. Throws `SheetError` if the whole file is refused. */
export async function readSheet(path: string, options: SheetOptions): Promise<SheetReading> {
  const tables = await loadTables(path);
  const caseTables = tables.filter(({ rows }) => findHeaderIndex(rows) >= 0);
  if (caseTables.length === 0) {
    throw new SheetError(
      `No header in the first ${HEADER_SEARCH_ROW_COUNT} rows. The file must be UTF-8 CSV or TSV, or xlsx, ` +
        'with a "stream" column and a "visa_lodged" or "nomination_lodged" column.',
    );
  }
  const reading: SheetReading = {
    cases: [],
    refused: [],
    skipped: [],
    ignoredColumns: [],
    ignoredTabs: tables.flatMap((table) => (caseTables.includes(table) ? [] : (table.tab ?? []))),
  };
  for (const table of caseTables) appendTable(reading, table, options);
  return { ...reading, ignoredColumns: [...new Set(reading.ignoredColumns)] };
}
