import type { BacklogBar, CaseCount, MonthProgress } from '../api/statistics';
import { OPEN_STAGES, type OpenStage } from '../case/enums';

// Responses omit these filters, which would multiply their size.

export interface StageCount extends CaseCount {
  stage: OpenStage;
}

/** Returns the stages of `bar` that have cases, in stage order. */
export function listStageCounts({ stageCounts, filter }: BacklogBar): StageCount[] {
  return OPEN_STAGES.flatMap((stage) => {
    const count = stageCounts[stage];
    return count ? [{ stage, count, filter: { ...filter, stage } }] : [];
  });
}

export function getDecidedCases({ decidedCount, filter }: MonthProgress): CaseCount {
  return { count: decidedCount, filter: { ...filter, status: 'closed' } };
}

export function getWaitingCases({ count, decidedCount, filter }: MonthProgress): CaseCount {
  return { count: count - decidedCount, filter: { ...filter, status: 'open' } };
}
