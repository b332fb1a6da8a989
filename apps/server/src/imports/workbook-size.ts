import { sumBy } from 'es-toolkit/math/sumBy';
import { unzipSync } from 'fflate';
import {
  assertByteLimit,
  assertCellLimit,
  assertRowLimit,
  MAX_UNPACKED_BYTES,
} from './sheet-limits';

// A self-closing cell has formatting and no value.
const FILLED_CELL_PATTERN =
  /<(?:\w{1,10}:)?c\s[^<>]{0,200}?\br=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g;
const ALPHABET_LENGTH = 26;

interface Extent {
  rowCount: number;
  columnCount: number;
}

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

function toColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * ALPHABET_LENGTH + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  return columnNumber;
}

function measureExtent(xml: Uint8Array): Extent {
  const extent = { rowCount: 0, columnCount: 0 };
  for (const [, letters = '', row] of new TextDecoder().decode(xml).matchAll(FILLED_CELL_PATTERN)) {
    extent.rowCount = Math.max(extent.rowCount, Number(row));
    extent.columnCount = Math.max(extent.columnCount, toColumnNumber(letters));
  }
  return extent;
}

/** The parser pads each tab to a rectangle, so one distant cell could exhaust the memory. */
export function assertWorkbookSize(bytes: Uint8Array): void {
  assertByteLimit('The unpacked workbook', countUnpackedBytes(bytes), MAX_UNPACKED_BYTES);
  const xmlFiles = unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xml') });
  const extents = Object.values(xmlFiles).map(measureExtent);
  assertRowLimit(sumBy(extents, ({ rowCount }) => rowCount));
  assertCellLimit(sumBy(extents, ({ rowCount, columnCount }) => rowCount * columnCount));
}
