import type { RowLocation } from './sheet-types';

const MAX_QUOTED_LENGTH = 60;

/** The whole file is refused. */
export class SheetError extends Error {}

/** Escapes control characters, so that a cell cannot alter the operator's terminal. */
export function quoteText(text: string): string {
  const isLong = text.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isLong ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export function formatRowLocation({ tab, row }: RowLocation): string {
  return tab === undefined ? `Row ${row}` : `Tab ${quoteText(tab)}, row ${row}`;
}
