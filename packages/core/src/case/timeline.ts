import {
  type CalendarDate,
  countDaysBetween,
  type Timestamp,
  toUtcDate,
} from '../dates/calendar-date';
import { isOutcomeStage, type Stage, STAGES } from './enums';
import type { CaseProgress, DatedStage } from './types';

export const ACTIVE_WINDOW_DAYS = 90;

export interface TimelineEntry<T extends DatedStage> {
  milestone: T;
  /** Null for the first milestone. */
  daysSincePrevious: number | null;
  /** Null for an outcome, which stops the count. */
  daysInStage: number | null;
  isCurrent: boolean;
}

function compareMilestones(left: DatedStage, right: DatedStage): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage);
}

/** Returns a copy in timeline order: by date, then by stage. */
export function sortMilestones<T extends DatedStage>(milestones: readonly T[]): T[] {
  return [...milestones].sort(compareMilestones);
}

export function findMilestone<T extends DatedStage>(
  milestones: readonly T[],
  stage: Stage,
): T | undefined {
  return milestones.find((milestone) => milestone.stage === stage);
}

export function deriveProgress(milestones: readonly DatedStage[]): CaseProgress {
  return {
    nominationLodgedAt: findMilestone(milestones, 'nomination_lodged')?.date ?? null,
    visaLodgedAt: findMilestone(milestones, 'visa_lodged')?.date ?? null,
    grantedAt: findMilestone(milestones, 'visa_granted')?.date ?? null,
    closedAt: milestones.find(({ stage }) => isOutcomeStage(stage))?.date ?? null,
    currentStage: sortMilestones(milestones).at(-1)?.stage ?? null,
  };
}

/** Never negative: a date logged in a later time zone can be after the viewer's today. */
export function countElapsedDays(start: CalendarDate, end: CalendarDate): number {
  return Math.max(0, countDaysBetween(start, end));
}

/** Returns the days from visa lodgement to the outcome or `today`; null without a lodgement. */
export function countDaysWaited(
  { visaLodgedAt, closedAt }: Pick<CaseProgress, 'visaLodgedAt' | 'closedAt'>,
  today: CalendarDate,
): number | null {
  return visaLodgedAt === null ? null : countElapsedDays(visaLodgedAt, closedAt ?? today);
}

export function buildTimeline<T extends DatedStage>(
  milestones: readonly T[],
  today: CalendarDate,
): TimelineEntry<T>[] {
  const sorted = sortMilestones(milestones);
  return sorted.map((milestone, index) => {
    const previous = sorted[index - 1];
    const next = sorted[index + 1];
    return {
      milestone,
      daysSincePrevious: previous ? countElapsedDays(previous.date, milestone.date) : null,
      daysInStage: isOutcomeStage(milestone.stage)
        ? null
        : countElapsedDays(milestone.date, next?.date ?? today),
      isCurrent: next === undefined,
    };
  });
}

/** Returns the requests for information that have no reply or outcome on or after their date. */
export function findOpenRequests<T extends DatedStage>(milestones: readonly T[]): T[] {
  const resolutions = milestones.filter(
    ({ stage }) => stage === 'further_info_provided' || isOutcomeStage(stage),
  );
  return milestones.filter(
    ({ stage, date }) =>
      stage === 'further_info_requested' &&
      resolutions.every((resolution) => resolution.date < date),
  );
}

export function isCaseActive(
  { closedAt, lastUpdatedAt }: { closedAt: CalendarDate | null; lastUpdatedAt: Timestamp },
  today: CalendarDate,
): boolean {
  return (
    closedAt !== null || countDaysBetween(toUtcDate(lastUpdatedAt), today) <= ACTIVE_WINDOW_DAYS
  );
}
