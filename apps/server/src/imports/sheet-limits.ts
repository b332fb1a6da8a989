import { formatNumber } from '@visa-timeline/core/text/format-count';
import { SheetError } from './sheet-errors';

const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 200_000;
const MAX_CELL_COUNT = 10_000_000;

export function assertByteLimit(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  throw new SheetError(
    `${subject} is larger than the limit of ${maxByteCount / BYTES_PER_MEGABYTE} MB. Split it into smaller files.`,
  );
}

export function assertRowLimit(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new SheetError(
    `The file has more than the limit of ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
  );
}

export function assertCellLimit(cellCount: number): void {
  if (cellCount <= MAX_CELL_COUNT) return;
  throw new SheetError(
    `The workbook spans more than the limit of ${formatNumber(MAX_CELL_COUNT)} cells. Delete any values far outside its tables.`,
  );
}
