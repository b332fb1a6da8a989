import { toUtcDate } from '@visa-timeline/core/dates/calendar-date';
// This entry unpacks with fflate, which never exceeds the sizes that the archive declares.
import readExcelFile from 'read-excel-file/universal';
import { SheetError } from './sheet-errors';
import type { Table } from './sheet-types';
import { assertWorkbookSize } from './workbook-size';

function formatCell(value: unknown): string {
  if (value === null) return '';
  const isValidDate = value instanceof Date && !Number.isNaN(value.getTime());
  // eslint-disable-next-line @typescript-eslint/no-base-to-string -- a cell is a primitive or a Date
  return isValidDate ? toUtcDate(value.toISOString()) : String(value);
}

export async function parseWorkbook(bytes: Uint8Array<ArrayBuffer>): Promise<Table[]> {
  try {
    assertWorkbookSize(bytes);
    const tabs = await readExcelFile(new Blob([bytes]));
    return tabs.map(({ sheet, data }) => ({
      tab: sheet,
      rows: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof SheetError || !(error instanceof Error)) throw error;
    throw new SheetError(
      `The file is not a readable xlsx workbook (${error.message}). Save it again as xlsx or CSV, without a password.`,
      { cause: error },
    );
  }
}
