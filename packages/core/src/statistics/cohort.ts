import type { CaseFilter } from '../api/case-list';
import type { Cohort, Percentiles } from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import { SIMILAR_WINDOW_DAYS } from '../case-index/select-case-page';
import type { Stream } from '../case/enums';
import { addDays, type CalendarDate } from '../dates/calendar-date';
import { buildWaitDistribution, getPercentile, type WaitDistribution } from './wait-distribution';

const MIN_OCCUPATION_GRANTS = 10;
const MIN_GRANTS = 5;

export type CohortFilter = CaseFilter & { lodgedTo: CalendarDate };

export interface CohortMatch {
  /** Selects the cohort's cases of every status. */
  filter: CohortFilter;
  isWidened: boolean;
}

interface CohortSubject {
  stream?: Stream;
  occupation?: string;
  visaLodgedAt: CalendarDate;
}

export function matchCohort(
  index: CaseIndex,
  { stream, occupation, visaLodgedAt }: CohortSubject,
  today: CalendarDate,
): CohortMatch {
  const streamFilter: CohortFilter = {
    stream,
    poolOnly: true,
    lodgedFrom: addDays(visaLodgedAt, -SIMILAR_WINDOW_DAYS),
    lodgedTo: addDays(visaLodgedAt, SIMILAR_WINDOW_DAYS),
    sort: 'lodged',
  };
  if (!occupation) return { filter: streamFilter, isWidened: false };

  const filter = { ...streamFilter, occupation };
  const grants = index.countCases({ ...filter, stage: 'visa_granted' }, today);
  const isWidened = grants.count < MIN_OCCUPATION_GRANTS;
  return { filter: isWidened ? streamFilter : filter, isWidened };
}

function computePercentiles(distribution: WaitDistribution): Percentiles | null {
  if (distribution.grantCount < MIN_GRANTS) return null;
  return {
    p50: getPercentile(distribution, 50),
    p75: getPercentile(distribution, 75),
    p90: getPercentile(distribution, 90),
  };
}

/** `openFilter` selects the cases that count as waiting. */
export function describeCohort(
  index: CaseIndex,
  { filter, isWidened }: CohortMatch,
  openFilter: CaseFilter,
  today: CalendarDate,
): Cohort {
  const grantFilter: CaseFilter = { ...filter, stage: 'visa_granted' };
  const distribution = buildWaitDistribution(index.selectRows(grantFilter, today));
  return {
    isWidened,
    granted: { count: distribution.grantCount, filter: grantFilter },
    waiting: index.countCases({ ...filter, ...openFilter }, today),
    percentiles: computePercentiles(distribution),
  };
}
