import { randomUUID } from 'node:crypto';
import { OPTIONAL_ANSWERS } from '@visa-timeline/core/case/enums';
import type { CaseRecord, RecordedMilestone } from '@visa-timeline/core/case/types';
import type { CalendarDate, Timestamp } from '@visa-timeline/core/dates/calendar-date';
import { pick } from 'es-toolkit';
import type { ImportedContent, SheetCase } from './sheet-types';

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

export function pickDetails(sheetCase: SheetCase): Omit<ImportedContent, 'milestones'> {
  return pick(sheetCase, ['stream', 'occupationCode', 'state', ...OPTIONAL_ANSWERS]);
}

export function buildMilestones({ milestones }: SheetCase): RecordedMilestone[] {
  return milestones.map(({ stage, date }) => ({
    id: randomUUID(),
    stage,
    date,
    note: null,
    dueDate: null,
    recordedAt: toTimestamp(date),
  }));
}

export function buildImportedCase(
  sheetCase: SheetCase,
  { id, labelNumber }: Pick<CaseRecord, 'id' | 'labelNumber'>,
): CaseRecord {
  return {
    id,
    labelNumber,
    ownerId: null,
    source: 'imported',
    verified: false,
    visibility: 'anonymous',
    visibilityWrites: [],
    nickname: null,
    isTextHidden: false,
    commentCount: 0,
    revision: 1,
    milestones: buildMilestones(sheetCase),
    ...pickDetails(sheetCase),
    ...deriveActivity(sheetCase),
  };
}
