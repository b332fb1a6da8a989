import type { CaseFilter } from '../api/case-list';
import {
  type Overview,
  type OverviewParams,
  type OverviewQuery,
  type ProcessingTimes,
  RECENT_PERIOD_DAYS,
} from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import { MIN_MILESTONE_DATE } from '../case/milestone-rules';
import type { CalendarDate } from '../dates/calendar-date';
import { buildGrantFilter, buildRecentGrantFilter } from './date-filters';
import { buildHistogram } from './histogram';
import { computeMovement } from './movement';
import { computeQueueSummary } from './queue-summary';
import { buildWaitDistribution, getAverage, getPercentile } from './wait-distribution';

const LODGED_AND_OPEN: CaseFilter = {
  status: 'open',
  lodgedFrom: MIN_MILESTONE_DATE,
  sort: 'lodged',
};

function computeProcessingTimes(
  index: CaseIndex,
  grantFilter: CaseFilter,
  today: CalendarDate,
): ProcessingTimes | null {
  const distribution = buildWaitDistribution(index.selectRows(grantFilter, today));
  if (distribution.grantCount === 0) return null;
  return {
    grants: { count: distribution.grantCount, filter: grantFilter },
    averageDays: getAverage(distribution),
    medianDays: getPercentile(distribution, 50),
    histogram: buildHistogram(distribution, grantFilter),
  };
}

/** The result is shared between calls, so the caller must not modify it. */
export function computeOverview(
  index: CaseIndex,
  { stream, occupation, period = 'all' }: OverviewParams & OverviewQuery,
  today: CalendarDate,
): Overview {
  const scope: CaseFilter = { poolOnly: true };
  if (stream !== 'all') scope.stream = stream;
  if (occupation !== 'all') scope.occupation = occupation;

  // The filters in the result repeat `occupation`, which may be either code of a renumbered one.
  return index.memoizeResult(`overview:${period}:${occupation}`, scope, today, () => {
    const grantFilter =
      period === 'all'
        ? buildGrantFilter(scope)
        : buildRecentGrantFilter(scope, today, RECENT_PERIOD_DAYS);
    return {
      cases: index.countCases(scope, today),
      waiting: index.countCases({ ...scope, ...LODGED_AND_OPEN }, today),
      processingTimes: computeProcessingTimes(index, grantFilter, today),
      movement: computeMovement(index, scope, today),
      queue: computeQueueSummary(index, scope, today),
    };
  });
}
