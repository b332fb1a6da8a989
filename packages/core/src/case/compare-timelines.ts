import { sortBy } from 'es-toolkit/array/sortBy';
import { countDaysBetween } from '../dates/calendar-date';
import { type Stage, STAGES } from './enums';
import { findMilestone, sortMilestones } from './timeline';
import type { DatedStage } from './types';

/** Days count from each case's own visa lodgement, and are negative before it. */
export interface StageComparison {
  stage: Stage;
  ownDay: number | null;
  otherDay: number | null;
}

function listStageDays(
  milestones: readonly DatedStage[],
  stage: Stage,
  lodgement: DatedStage,
): number[] {
  return sortMilestones(milestones)
    .filter((milestone) => milestone.stage === stage)
    .map(({ date }) => countDaysBetween(lodgement.date, date));
}

/** Pairs the nth milestone of each stage. Returns no rows unless both cases have a visa lodgement. */
export function compareTimelines(
  own: readonly DatedStage[],
  other: readonly DatedStage[],
): StageComparison[] {
  const ownLodgement = findMilestone(own, 'visa_lodged');
  const otherLodgement = findMilestone(other, 'visa_lodged');
  if (!ownLodgement || !otherLodgement) return [];

  const rows = STAGES.flatMap((stage) => {
    const ownDays = listStageDays(own, stage, ownLodgement);
    const otherDays = listStageDays(other, stage, otherLodgement);
    return Array.from({ length: Math.max(ownDays.length, otherDays.length) }, (_, index) => ({
      stage,
      ownDay: ownDays[index] ?? null,
      otherDay: otherDays[index] ?? null,
    }));
  });
  return sortBy(rows, [({ ownDay, otherDay }) => otherDay ?? ownDay]);
}
