import { randomUUID } from 'node:crypto';
import { OPTIONAL_ANSWERS } from '@visa-timeline/core/case/enums';
import { deriveProgress } from '@visa-timeline/core/case/timeline';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import type { CalendarDate, Timestamp } from '@visa-timeline/core/dates/calendar-date';
import { pick } from 'es-toolkit';
import type { Insertable } from 'kysely';
import type { Tables } from '../db/tables';
import type { SheetCase } from './sheet-types';

/** The columns that a later import leaves alone. */
export const NEW_CASE_COLUMNS = {
  source: 'imported',
  visibility: 'anonymous',
  visibilityWrites: [],
  isTextHidden: false,
  commentCount: 0,
  revision: 1,
} satisfies Partial<CaseRecord>;

type SheetColumns = Omit<
  Insertable<Tables['cases']>,
  keyof typeof NEW_CASE_COLUMNS | 'id' | 'labelNumber'
>;

export type CaseActivity = Pick<CaseRecord, 'createdAt' | 'lastUpdatedAt' | 'isActivityKnown'>;

function toTimestamp(date: CalendarDate): Timestamp {
  return `${date}T00:00:00.000Z`;
}

/** Uses the sheet's dates only: the day of an import says nothing of when a person last reported. */
export function deriveActivity({ milestones, created, updated }: SheetCase): CaseActivity {
  const dates = [...milestones.map(({ date }) => date), ...(updated ? [updated] : [])];
  const firstDate = dates.reduce((left, right) => (left < right ? left : right));
  const lastDate = dates.reduce((left, right) => (left > right ? left : right));
  return {
    createdAt: toTimestamp(created ?? firstDate),
    lastUpdatedAt: toTimestamp(lastDate),
    isActivityKnown: updated !== null,
  };
}

export function buildCaseColumns(sheetCase: SheetCase): SheetColumns {
  return {
    verified: false,
    ...pick(sheetCase, ['stream', 'occupationCode', 'state', ...OPTIONAL_ANSWERS]),
    ...deriveProgress(sheetCase.milestones),
    ...deriveActivity(sheetCase),
  };
}

export function buildMilestoneRows(
  caseId: string,
  { milestones }: SheetCase,
): Insertable<Tables['milestones']>[] {
  return milestones.map(({ stage, date }) => ({
    id: randomUUID(),
    caseId,
    stage,
    date,
    recordedAt: toTimestamp(date),
  }));
}
