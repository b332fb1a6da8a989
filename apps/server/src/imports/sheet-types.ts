import type { CaseDetails, DatedStage } from '@visa-timeline/core/case/types';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import type { DateOrder } from '@visa-timeline/core/reading/read-date';

export interface SheetOptions {
  today: CalendarDate;
  /** If omitted, dates are day first and one that can only be month first refuses the file. */
  dateOrder?: DateOrder;
}

/** A text file, or one tab of a workbook. */
export interface Table {
  /** Set only for a workbook. */
  tab?: string;
  rows: string[][];
}

export interface RowLocation {
  tab?: string;
  /** 1-based, as a spreadsheet program shows it. */
  row: number;
}

export interface RowMessage extends RowLocation {
  message: string;
}

export interface ImportedContent extends Omit<CaseDetails, 'visibility' | 'nickname'> {
  /** In timeline order. */
  milestones: DatedStage[];
}

export interface SheetCase extends RowLocation, ImportedContent {
  reference: string | null;
  created: CalendarDate | null;
  updated: CalendarDate | null;
}

export interface SheetReading {
  cases: SheetCase[];
  refused: RowMessage[];
  /** The unreadable optional cells of the rows in `cases`. */
  skipped: RowMessage[];
  ignoredColumns: string[];
  /** The tabs that have no header. */
  ignoredTabs: string[];
}
