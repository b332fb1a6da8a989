import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { sumBy } from 'es-toolkit/math/sumBy';
import { parseDelimited } from './parse-delimited';
import { SheetError } from './sheet-errors';
import { assertByteLimit, assertRowLimit, MAX_FILE_BYTES } from './sheet-limits';
import type { Table } from './sheet-types';

const WORKBOOK_EXTENSIONS = ['.xlsx', '.xlsm'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.zip', '.gz'];

async function parseFile(path: string, extension: string): Promise<Table[]> {
  const bytes = await readFile(path);
  if (!WORKBOOK_EXTENSIONS.includes(extension)) return [parseDelimited(bytes)];
  const { parseWorkbook } = await import('./parse-workbook');
  return parseWorkbook(bytes);
}

/** Returns the trimmed text of every cell. A workbook's date cells become `YYYY-MM-DD`. */
export async function loadTables(path: string): Promise<Table[]> {
  const extension = extname(path).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new SheetError(`A ${extension} file cannot be read. Save the sheet as xlsx or CSV.`);
  }
  assertByteLimit('The file', (await stat(path)).size, MAX_FILE_BYTES);
  const tables = await parseFile(path, extension);
  assertRowLimit(sumBy(tables, ({ rows }) => rows.length));
  return tables;
}
