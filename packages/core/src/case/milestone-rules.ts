import type { ErrorDetail } from '../api/errors';
import { type CalendarDate, isCalendarDate } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import { isOutcomeStage, type Stage } from './enums';
import { STAGE_LABELS } from './labels';
import { findMilestone, sortMilestones } from './timeline';
import type { DatedStage } from './types';

export const MIN_MILESTONE_DATE = '2000-01-01';
const MAX_REQUEST_COUNT = 5;

// The nomination and the visa are processed in parallel, so only these pairs have a fixed order.
const ORDERED_STAGE_PAIRS: readonly (readonly [Stage, Stage])[] = [
  ['nomination_lodged', 'nomination_approved'],
  ['nomination_lodged', 'visa_lodged'],
  ['nomination_lodged', 'further_info_requested'],
  ['visa_lodged', 'biometrics'],
  ['further_info_requested', 'further_info_provided'],
];

export function getMaxStageCount(stage: Stage): number {
  const isRepeatable = stage === 'further_info_requested' || stage === 'further_info_provided';
  return isRepeatable ? MAX_REQUEST_COUNT : 1;
}

function describeMilestone({ stage, date }: DatedStage): string {
  return `${STAGE_LABELS[stage]} (${formatDate(date)})`;
}

function filterByStage(milestones: readonly DatedStage[], stage: Stage): DatedStage[] {
  return milestones.filter((milestone) => milestone.stage === stage);
}

function createOrderError(predecessor: DatedStage, successor: DatedStage): ErrorDetail {
  return {
    code: 'milestone_order',
    field: 'date',
    message: `${describeMilestone(successor)} can't be before ${describeMilestone(predecessor)}.`,
  };
}

export function findDateError(date: string, today: CalendarDate): ErrorDetail | null {
  if (!isCalendarDate(date)) {
    return { code: 'invalid_date', field: 'date', message: "That date isn't in the calendar." };
  }
  if (date < MIN_MILESTONE_DATE) {
    return { code: 'invalid_date', field: 'date', message: `${formatDate(date)} is before 2000.` };
  }
  if (date > today) {
    return { code: 'future_date', field: 'date', message: `${formatDate(date)} is in the future.` };
  }
  return null;
}

function findCountError(sorted: readonly DatedStage[]): ErrorDetail | null {
  for (const milestone of sorted) {
    const maxCount = getMaxStageCount(milestone.stage);
    const excess = filterByStage(sorted, milestone.stage)[maxCount];
    if (!excess) continue;
    const message =
      maxCount === 1
        ? `A timeline can't have both ${describeMilestone(milestone)} and ${describeMilestone(excess)}.`
        : `${STAGE_LABELS[milestone.stage]} can be logged ${maxCount} times at most.`;
    return { code: 'duplicate_stage', field: 'stage', message };
  }
  return null;
}

function findOutcomeError(sorted: readonly DatedStage[]): ErrorDetail | null {
  const [outcome, secondOutcome] = sorted.filter(({ stage }) => isOutcomeStage(stage));
  if (!outcome) return null;
  if (secondOutcome) {
    return {
      code: 'duplicate_outcome',
      field: 'stage',
      message: `A timeline has one outcome, so it can't have both ${describeMilestone(outcome)} and ${describeMilestone(secondOutcome)}.`,
    };
  }
  if (outcome.stage === 'visa_granted' && !findMilestone(sorted, 'visa_lodged')) {
    return {
      code: 'missing_lodgement',
      field: 'stage',
      message: `${describeMilestone(outcome)} needs a ${STAGE_LABELS.visa_lodged} date on the timeline.`,
    };
  }
  const laterMilestone = sorted.find(({ date }) => date > outcome.date);
  return laterMilestone ? createOrderError(laterMilestone, outcome) : null;
}

/** Compares the nth milestone of one stage with the nth of the other, where both exist. */
function findOrderError(sorted: readonly DatedStage[]): ErrorDetail | null {
  for (const [predecessorStage, successorStage] of ORDERED_STAGE_PAIRS) {
    const successors = filterByStage(sorted, successorStage);
    for (const [index, predecessor] of filterByStage(sorted, predecessorStage).entries()) {
      const successor = successors[index];
      if (successor && successor.date < predecessor.date) {
        return createOrderError(predecessor, successor);
      }
    }
  }
  return null;
}

/** Checks the milestones against each other. Every `date` must already be a valid calendar date. */
export function findSequenceError(milestones: readonly DatedStage[]): ErrorDetail | null {
  const sorted = sortMilestones(milestones);
  return findCountError(sorted) ?? findOutcomeError(sorted) ?? findOrderError(sorted);
}

/** Checks each date, then the sequence. Returns the first violation. */
export function findTimelineError(
  milestones: readonly DatedStage[],
  today: CalendarDate,
): ErrorDetail | null {
  for (const { stage, date } of milestones) {
    const error = findDateError(date, today);
    if (error) return { ...error, message: `${STAGE_LABELS[stage]}: ${error.message}` };
  }
  return findSequenceError(milestones);
}

/** Returns a hint for an order that is valid but is usually a typing mistake. */
export function findTimelineHint(milestones: readonly DatedStage[]): string | null {
  const assessment = findMilestone(milestones, 'skills_assessment');
  const lodgement = findMilestone(milestones, 'visa_lodged');
  if (!assessment || !lodgement || assessment.date <= lodgement.date) return null;
  return `Check this date: ${describeMilestone(assessment)} is after ${describeMilestone(lodgement)}.`;
}
