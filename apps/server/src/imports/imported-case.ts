import { randomUUID } from 'node:crypto';
import { OPTIONAL_ANSWERS } from '@visa-timeline/core/case/enums';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import type { CalendarDate, Timestamp } from '@visa-timeline/core/dates/calendar-date';
import { pick } from 'es-toolkit';
import type { ImportedContent, SheetCase } from './sheet-types';

type SheetFields = Pick<CaseRecord, keyof ImportedContent | keyof CaseActivity | 'verified'>;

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

/** Returns the fields that a later import of a changed row overwrites. */
export function buildSheetFields(sheetCase: SheetCase): SheetFields {
  return {
    verified: false,
    ...pick(sheetCase, ['stream', 'occupationCode', 'state', ...OPTIONAL_ANSWERS]),
    ...deriveActivity(sheetCase),
    milestones: sheetCase.milestones.map(({ stage, date }) => ({
      id: randomUUID(),
      stage,
      date,
      note: null,
      dueDate: null,
      recordedAt: toTimestamp(date),
    })),
  };
}

export function buildImportedRecord(sheetCase: SheetCase, labelNumber: number): CaseRecord {
  return {
    id: randomUUID(),
    ownerId: null,
    labelNumber,
    source: 'imported',
    visibility: 'anonymous',
    visibilityWrites: [],
    nickname: null,
    isTextHidden: false,
    commentCount: 0,
    revision: 1,
    ...buildSheetFields(sheetCase),
  };
}
