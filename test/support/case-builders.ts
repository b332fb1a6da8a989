import { randomUUID } from 'node:crypto';
import { sortMilestones } from '@visa-timeline/core/case/timeline';
import { addDays, toLocalDate } from '@visa-timeline/core/dates/calendar-date';

const DEVICE_ID = randomUUID();
let nextLabelNumber = 1000;

export const DEFAULT_DETAILS = {
  stream: 'DE',
  occupationCode: '261313',
  state: 'NSW',
  visibility: 'anonymous',
};

export function getDateDaysAgo(dayCount) {
  return addDays(toLocalDate(new Date()), -dayCount);
}

export function buildMilestone(stage, date, fields = {}) {
  return { id: randomUUID(), stage, date, note: null, ...fields };
}

export function buildEdit(fields = {}) {
  return { id: randomUUID(), deviceId: DEVICE_ID, baseRevision: 0, ...fields };
}

export function buildCreateEdit(details = {}, put = []) {
  return buildEdit({ create: true, details: { ...DEFAULT_DETAILS, ...details }, put });
}

/** Builds a `CaseRecord`. `dates` maps each stage to its date; `note` goes on every milestone. */
export function buildCase({ dates = { visa_lodged: '2025-03-01' }, note = null, ...fields } = {}) {
  const now = new Date().toISOString();
  const milestones = Object.entries(dates).map(([stage, date]) =>
    buildMilestone(stage, date, { note, dueDate: null, recordedAt: now }),
  );
  return {
    ...DEFAULT_DETAILS,
    id: randomUUID(),
    ownerId: fields.source === 'imported' ? null : randomUUID(),
    labelNumber: nextLabelNumber++,
    nickname: null,
    onshore: null,
    regional: null,
    accredited: null,
    prioritySector: null,
    source: 'user',
    verified: false,
    isActivityKnown: true,
    isTextHidden: false,
    commentCount: 0,
    revision: 1,
    visibilityWrites: [],
    createdAt: now,
    lastUpdatedAt: now,
    milestones: sortMilestones(milestones),
    ...fields,
  };
}
