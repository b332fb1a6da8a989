import { formatCount } from '@visa-timeline/core/text/format-count';
import { formatRowLocation, quoteText } from './sheet-errors';
import type { RowMessage, SheetReading } from './sheet-types';

function formatRowMessages(heading: string, rows: RowMessage[]): string[] {
  if (rows.length === 0) return [];
  return [`${heading}:`, ...rows.map((row) => `  ${formatRowLocation(row)}: ${row.message}`)];
}

function formatNames(heading: string, names: string[]): string[] {
  return names.length === 0 ? [] : [`${heading}: ${names.map(quoteText).join(', ')}`];
}

export function formatSheetReport(reading: SheetReading): string {
  const { cases, refused, skipped } = reading;
  return [
    ...formatRowMessages('Refused rows', refused),
    ...formatRowMessages('Skipped cells', skipped),
    ...formatNames('Ignored columns', reading.ignoredColumns),
    ...formatNames('Ignored tabs, which have no header', reading.ignoredTabs),
    `Read ${formatCount(cases.length, 'case')}, refused ${formatCount(refused.length, 'row')} and skipped ${formatCount(skipped.length, 'cell')}.`,
  ].join('\n');
}
