import type { OptionalAnswer } from '@visa-timeline/core/case/enums';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { isPlaceholder } from '@visa-timeline/core/reading/placeholders';
import { readAnswer } from '@visa-timeline/core/reading/read-answer';
import { readOccupation } from '@visa-timeline/core/reading/read-occupation';
import { readState } from '@visa-timeline/core/reading/read-state';
import { readStream } from '@visa-timeline/core/reading/read-stream';
import { readRowMilestones } from './read-row-milestones';
import {
  type Cell,
  describeCell,
  listCells,
  listFilledCells,
  readDateCell,
  type RowContext,
} from './sheet-cells';
import type { SheetCase } from './sheet-types';

const THOUSANDS_PATTERN = /^(\d{3})[,.\s](\d{3})(?:[,.]0+)?$/;
const CODE_LIKE_PATTERN = /\d{5}/;
// Narrower than isPlaceholder, since "X" or "Nat" can be someone's reference.
const EMPTY_REFERENCE_PATTERN = /^(?:[-–—?\ufffd]+|#?n\/a|none|null|unknown|tb[acd])$/i;

/** Returns the first readable value of `cells`. If there is none, `reportCell` gets the cause. */
function readFirstValue<T>(
  cells: Cell[],
  readValue: (text: string) => T | null,
  reportCell: (cell: Cell) => void,
): T | null {
  for (const { text } of cells) {
    const value = readValue(text);
    if (value !== null) return value;
  }
  const unreadableCell = cells.find(({ text }) => !isPlaceholder(text));
  if (unreadableCell) reportCell(unreadableCell);
  return null;
}

/** Undoes a number format on a code: "261,313", "261313.0", "2.61313E+05". */
function removeNumberFormat(text: string): string {
  const value = Number(text.replace(THOUSANDS_PATTERN, '$1$2'));
  return Number.isInteger(value) ? String(value) : text;
}

/** A wrong code refuses the row. An unknown title does not, as people use their own job titles. */
function readOccupationCells(context: RowContext): string | null {
  const cells = listCells(context, 'occupation').map(({ column, text }) => ({
    column,
    text: removeNumberFormat(text),
  }));
  const codeCells = cells.filter(({ text }) => CODE_LIKE_PATTERN.test(text));
  if (codeCells.length > 0) {
    return readFirstValue(codeCells, readOccupation, (cell) =>
      context.errors.push(`${describeCell(context, cell)} That is not an ANZSCO occupation code.`),
    );
  }
  return readFirstValue(cells, readOccupation, (cell) =>
    context.warnings.push(`${describeCell(context, cell)} That is not one ANZSCO occupation.`),
  );
}

function readAnswerCells(context: RowContext, answer: OptionalAnswer): boolean | null {
  return readFirstValue(
    listCells(context, answer),
    (text) => readAnswer(text, answer),
    (cell) => context.warnings.push(`${describeCell(context, cell)} That is not yes or no.`),
  );
}

function readRecordDate(context: RowContext, field: 'created' | 'updated'): CalendarDate | null {
  const [cell] = listFilledCells(context, field);
  return cell ? readDateCell(context, cell, context.warnings) : null;
}

function readReference(context: RowContext): string | null {
  const cells = listCells(context, 'reference');
  return cells.find(({ text }) => !EMPTY_REFERENCE_PATTERN.test(text))?.text ?? null;
}

/** Returns null for a refused row, with the causes in `context.errors`. */
export function readRow(context: RowContext): SheetCase | null {
  const { cells, header, errors, warnings } = context;
  if (cells.slice(header.columnCount).some((text) => text !== '')) {
    errors.push('The row has more cells than the header. Quote any value that has a separator.');
    return null;
  }
  const milestones = readRowMilestones(context);
  const stream = readFirstValue(listCells(context, 'stream'), readStream, (cell) =>
    errors.push(`${describeCell(context, cell)} That is not a 186 stream (DE, TRT or LA).`),
  );
  if (stream === null && errors.length === 0) errors.push('The row has no stream.');
  const occupationCode = readOccupationCells(context);
  const created = readRecordDate(context, 'created');
  const updated = readRecordDate(context, 'updated');
  if (stream === null || errors.length > 0) return null;
  return {
    tab: context.location.tab,
    row: context.location.row,
    reference: readReference(context),
    stream,
    occupationCode,
    state: readFirstValue(listCells(context, 'state'), readState, (cell) =>
      warnings.push(`${describeCell(context, cell)} That is not one state or territory.`),
    ),
    onshore: readAnswerCells(context, 'onshore'),
    regional: readAnswerCells(context, 'regional'),
    accredited: readAnswerCells(context, 'accredited'),
    prioritySector: readAnswerCells(context, 'prioritySector'),
    milestones,
    created,
    updated,
  };
}
