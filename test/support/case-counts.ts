import {
  getDecidedCases,
  getWaitingCases,
  listStageCounts,
} from '@visa-timeline/core/statistics/count-filters';

/** Returns every `CaseCount` that a statistics response holds or that a screen derives from it. */
export function collectCaseCounts(value) {
  if (value === null || typeof value !== 'object') return [];
  return [
    ...('count' in value ? [value] : []),
    ...('stageCounts' in value ? listStageCounts(value) : []),
    ...('decidedCount' in value ? [getDecidedCases(value), getWaitingCases(value)] : []),
    ...Object.values(value).flatMap(collectCaseCounts),
  ];
}
