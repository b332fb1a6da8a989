import { formatCount, formatNumber } from '@visa-timeline/core/text/format-count';
import { formatRowLocation, quoteText } from './sheet-errors';
import type { RowMessage, SheetReading } from './sheet-types';
import type { ImportResult } from './store-import';

function formatRowMessages(heading: string, rows: RowMessage[]): string[] {
  if (rows.length === 0) return [];
  return [`${heading}:`, ...rows.map((row) => `  ${formatRowLocation(row)}: ${row.message}`)];
}

function formatNames(heading: string, names: string[]): string[] {
  return names.length === 0 ? [] : [`${heading}: ${names.map(quoteText).join(', ')}`];
}

/** Returns the lines that name every row, cell, column and tab that was not read. */
export function formatOmissions(reading: SheetReading): string[] {
  return [
    ...formatRowMessages('Refused rows', reading.refused),
    ...formatRowMessages('Skipped cells', reading.skipped),
    ...formatNames('Ignored columns', reading.ignoredColumns),
    ...formatNames('Ignored tabs, which have no header', reading.ignoredTabs),
  ];
}

export function formatSheetReport(reading: SheetReading): string {
  const { cases, refused, skipped } = reading;
  return [
    ...formatOmissions(reading),
    `Read ${formatCount(cases.length, 'case')}, refused ${formatCount(refused.length, 'row')} and skipped ${formatCount(skipped.length, 'cell')}.`,
  ].join('\n');
}

export function formatProgress(writtenCount: number, totalCount: number): string {
  return `Writing ${formatNumber(writtenCount)} of ${formatCount(totalCount, 'case')}`;
}

export function formatImportReport(result: ImportResult): string {
  const withheld = result.withheld.map((row) => ({
    ...row,
    message: 'It matches a removed timeline.',
  }));
  return [
    ...formatRowMessages('Ambiguous rows, not stored', result.ambiguous),
    ...formatRowMessages('Withheld rows', withheld),
    ...formatNames('Vanished from the sheet or refused, and kept as they were', result.vanished),
    `Added ${formatCount(result.addedCount, 'case')}, changed ${formatNumber(result.changedCount)} and left ${formatNumber(result.unchangedCount)} unchanged.`,
    `Awaiting verification in this source: ${formatCount(result.unverifiedCount, 'case')}.`,
  ].join('\n');
}
