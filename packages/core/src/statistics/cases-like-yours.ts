import type { CaseFilter } from '../api/case-list';
import type { CaseCount, CasesLikeYours } from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import type { CaseRow } from '../case-index/case-row';
import { countRows } from '../case-index/sorted-rows';
import { addDays, type CalendarDate, toEpochDay } from '../dates/calendar-date';
import type { CohortFilter } from './cohort';

const MIN_REACHED_COUNT = 5;

/** Returns the latest day of waiting that `MIN_REACHED_COUNT` cases of `peerFilter` have reached. */
function findLatestReachedDay(
  index: CaseIndex,
  peerFilter: CohortFilter,
  today: CalendarDate,
): number | null {
  const peers = index.selectRows(peerFilter, today);
  if (countRows(peers) < MIN_REACHED_COUNT) return null;
  const { lodgedDay } = peers.rows[peers.start + MIN_REACHED_COUNT - 1] as CaseRow;
  const day = toEpochDay(today) - lodgedDay;
  return day < 0 ? null : day;
}

/** `peerFilter` selects the cohort without the user's own case. */
export function computeCasesLikeYours(
  index: CaseIndex,
  peerFilter: CohortFilter,
  daysWaited: number,
  today: CalendarDate,
): CasesLikeYours | null {
  const latestReachedDay = findLatestReachedDay(index, peerFilter, today);
  if (latestReachedDay === null) return null;

  const day = Math.min(daysWaited, latestReachedDay);
  const cutoffDate = addDays(today, -day);
  const lodgedTo = cutoffDate < peerFilter.lodgedTo ? cutoffDate : peerFilter.lodgedTo;
  const countReached = (filter: CaseFilter): CaseCount =>
    index.countCases({ ...peerFilter, lodgedTo, ...filter }, today);

  const reached = countReached({});
  const granted = countReached({ stage: 'visa_granted' });
  const grantedByDay = countReached({ stage: 'visa_granted', maxWaitDays: day });
  return {
    day,
    percent: Math.round((100 * grantedByDay.count) / reached.count),
    reached,
    grantedByDay,
    // Subtracting avoids a second scan of the grants.
    grantedLater: {
      count: granted.count - grantedByDay.count,
      filter: { ...granted.filter, minWaitDays: day + 1 },
    },
    waiting: countReached({ status: 'open', activeOnly: true }),
    inactive: countReached({ status: 'open', inactiveOnly: true }),
    refused: countReached({ stage: 'refused' }),
    withdrawn: countReached({ stage: 'withdrawn' }),
  };
}
