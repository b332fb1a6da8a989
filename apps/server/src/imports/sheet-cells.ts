import { findDateError } from '@visa-timeline/core/case/milestone-rules';
import { addDays, type CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { isPlaceholder } from '@visa-timeline/core/reading/placeholders';
import { readYesNo } from '@visa-timeline/core/reading/read-answer';
import { readDate } from '@visa-timeline/core/reading/read-date';
import { formatRowLocation, quoteText, SheetError } from './sheet-errors';
import type { Column, Field, Header } from './sheet-header';
import type { RowLocation, SheetOptions } from './sheet-types';

// A date cell that has lost its format shows the number of days since this date.
const SERIAL_DATE_EPOCH = '1899-12-30';
const SERIAL_DATE_PATTERN = /^[3-6]\d{4}(?:\.\d+)?$/;
const MONTH_FIRST_TITLE_PATTERN = /\bmm?[/.-]dd?[/.-]yy/i;
const REPLACEMENT_CHARACTER = '\ufffd';
const ENCODING_ADVICE = 'It is not UTF-8 text: save the sheet as "CSV UTF-8" or xlsx.';
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface Cell {
  column: Column;
  text: string;
}

/** One data row, and the messages that are collected while it is read. */
export interface RowContext {
  location: RowLocation;
  cells: string[];
  header: Header;
  options: SheetOptions;
  /** Any error refuses the row. */
  errors: string[];
  /** One for each skipped cell. */
  warnings: string[];
}

function formatColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatColumnLetters(prefixIndex);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

export function describeCell({ location }: RowContext, { column, text }: Cell): string {
  const address = `${formatColumnLetters(column.index)}${location.row}`;
  const title = column.title.replace(/[\s\p{Cc}]+/gu, ' ');
  const description = `Cell ${address} (${title}) is ${quoteText(text)}.`;
  return text.includes(REPLACEMENT_CHARACTER) ? `${description} ${ENCODING_ADVICE}` : description;
}

/** Returns the non-empty cells of the columns that hold `field`. */
export function listCells({ header, cells }: RowContext, field: Field): Cell[] {
  return (header.columnsByField.get(field) ?? [])
    .map((column) => ({ column, text: cells[column.index] ?? '' }))
    .filter(({ text }) => text !== '');
}

/** Also leaves out placeholders. A tick has no words, but is not one: it says that a stage passed. */
export function listFilledCells(context: RowContext, field: Field): Cell[] {
  return listCells(context, field).filter(({ text }) => !isPlaceholder(text) || readYesNo(text));
}

/** Returns the cell's date, or null after adding the cause to `messages`. */
export function readDateCell(
  context: RowContext,
  cell: Cell,
  messages: string[],
): CalendarDate | null {
  const { today, dateOrder } = context.options;
  const reading = SERIAL_DATE_PATTERN.test(cell.text)
    ? { date: addDays(SERIAL_DATE_EPOCH, Math.floor(Number(cell.text))) }
    : readDate(cell.text, dateOrder);
  const hasOtherOrder = 'error' in reading && reading.error === 'wrong_order';
  if (!dateOrder && (hasOtherOrder || MONTH_FIRST_TITLE_PATTERN.test(cell.column.title))) {
    throw new SheetError(
      `${formatRowLocation(context.location)}: ${describeCell(context, cell)} That date is month first. ` +
        "Pass --dates mdy|dmy: mdy if the sheet's dates are month first, dmy if they are day first.",
    );
  }
  const error = 'error' in reading ? reading : findDateError(reading.date, today);
  // One date in the other order puts the whole row's dates in doubt.
  const destination = hasOtherOrder ? context.errors : messages;
  if (error) destination.push(`${describeCell(context, cell)} ${error.message}`);
  return 'date' in reading && !error ? reading.date : null;
}
