import { toUtcDate } from '@visa-timeline/core/dates/calendar-date';
import { unzipSync } from 'fflate';
// This entry unpacks with fflate, which never exceeds the sizes that countUnpackedBytes adds up.
import readExcelFile from 'read-excel-file/universal';
import { SheetError } from './sheet-errors';
import { assertByteLimit, MAX_UNPACKED_BYTES } from './sheet-limits';
import type { Table } from './sheet-types';

/** Reads the archive's directory, and unpacks nothing. */
function countUnpackedBytes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

function formatCell(value: unknown): string {
  if (value === null) return '';
  const isValidDate = value instanceof Date && !Number.isNaN(value.getTime());
  // eslint-disable-next-line @typescript-eslint/no-base-to-string -- a cell is a primitive or a Date
  return isValidDate ? toUtcDate(value.toISOString()) : String(value);
}

export async function parseWorkbook(bytes: Uint8Array<ArrayBuffer>): Promise<Table[]> {
  try {
    assertByteLimit('The unpacked workbook', countUnpackedBytes(bytes), MAX_UNPACKED_BYTES);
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
