import { createUserCaseRecord } from '@visa-timeline/core/case/case-record';
import { DEFAULT_REPLY_DAYS } from '@visa-timeline/core/case/dates-to-watch';
import { sortMilestones } from '@visa-timeline/core/case/timeline';
import type { CaseDetails, CaseRecord } from '@visa-timeline/core/case/types';
import {
  type CalendarDate,
  fromEpochDay,
  type Timestamp,
} from '@visa-timeline/core/dates/calendar-date';
import type { Activity } from './draw-activity';
import { drawNote } from './draw-text';
import type { Random } from './random';

// 00:00 to 10:00 UTC is daytime on the same date everywhere in Australia.
const MAX_EDIT_TIME_SECONDS = 10 * 3600;

interface RecordSource {
  details: CaseDetails;
  activity: Activity;
  labelNumber: number;
  today: CalendarDate;
}

export function buildRecord(
  random: Random,
  { details, activity, labelNumber, today }: RecordSource,
): CaseRecord {
  // The earliest instant that any device calls `today`, so no timestamp is in the future.
  const maxTime = Date.parse(`${today}T00:00:00+14:00`);
  const editTimeSeconds = random.drawInteger(0, MAX_EDIT_TIME_SECONDS);
  const toTimestamp = (epochDay: number): Timestamp => {
    const time = Date.UTC(1970, 0, 1 + epochDay, 0, 0, editTimeSeconds);
    return new Date(Math.min(time, maxTime)).toISOString();
  };
  const milestones = activity.reportedEvents.map(({ stage, epochDay, reportedDay }) => ({
    id: random.drawUuid(),
    stage,
    date: fromEpochDay(epochDay),
    note: details.visibility === 'public' ? drawNote(random, stage) : null,
    dueDate:
      stage === 'further_info_requested' ? fromEpochDay(epochDay + DEFAULT_REPLY_DAYS) : null,
    recordedAt: toTimestamp(reportedDay),
  }));
  const editableCase = {
    id: random.drawUuid(),
    revision: activity.editDays.length,
    createdAt: toTimestamp(activity.joinedDay),
    lastUpdatedAt: toTimestamp(Math.max(...activity.editDays)),
    visibilityWrites: [],
    milestones: sortMilestones(milestones),
    ...details,
  };
  return createUserCaseRecord(editableCase, random.drawUuid(), labelNumber);
}
