import { countBy } from 'es-toolkit/array/countBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { memoize } from 'es-toolkit/function/memoize';
import type { CaseFilter } from '../api/case-list';
import type { GrantingMonth, MonthProgress, QueueSummary, RecentGrant } from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import type { CaseRow } from '../case-index/case-row';
import { listRows } from '../case-index/sorted-rows';
import { type CalendarDate, fromEpochDay, toMonth } from '../dates/calendar-date';
import { getOccupationTitle } from '../occupations/occupations';
import { buildGrantFilter, buildMonthFilter, buildRecentGrantFilter } from './date-filters';
import { countByLodgementMonth } from './lodgement-months';

const GRANTING_WINDOWS_DAYS = [30, 90];
const MIN_GRANTING_COUNT = 5;
const RECENT_GRANT_COUNT = 5;

/** Returns the most frequent lodgement month and its count. The earlier month wins a tie. */
function findModalMonth(rows: readonly CaseRow[]): [string, number] | undefined {
  const getMonth = memoize((day: number) => toMonth(fromEpochDay(day)));
  const monthCounts = Object.entries(countBy(rows, ({ lodgedDay }) => getMonth(lodgedDay)));
  return maxBy(sortBy(monthCounts, [([month]) => month]), ([, count]) => count);
}

function findGrantingMonth(
  index: CaseIndex,
  scope: CaseFilter,
  today: CalendarDate,
): GrantingMonth | null {
  for (const windowDays of GRANTING_WINDOWS_DAYS) {
    const filter = buildRecentGrantFilter(scope, today, windowDays);
    const grants = listRows(index.selectRows(filter, today));
    const modalMonth = findModalMonth(grants);
    if (modalMonth && grants.length >= MIN_GRANTING_COUNT) {
      const [month, count] = modalMonth;
      return {
        month,
        windowDays,
        grants: { count, filter: buildMonthFilter(filter, month) },
        allGrants: { count: grants.length, filter },
      };
    }
  }
  return null;
}

function listMonthProgress(
  index: CaseIndex,
  scope: CaseFilter,
  today: CalendarDate,
): MonthProgress[] {
  return countByLodgementMonth(index, scope, today)
    .filter(({ count }) => count > 0)
    .map((month) => ({
      ...month,
      decidedCount: index.countCases({ ...month.filter, status: 'closed' }, today).count,
    }));
}

function listRecentGrants(index: CaseIndex, scope: CaseFilter, today: CalendarDate): RecentGrant[] {
  const grants = index.selectRows(buildGrantFilter(scope), today);
  const start = Math.max(grants.start, grants.end - RECENT_GRANT_COUNT);
  return listRows({ ...grants, start })
    .reverse()
    .map((row) => ({
      caseId: row.id,
      stream: row.stream,
      occupationCode: row.occupationCode,
      occupationTitle: getOccupationTitle(row.occupationCode),
      visaLodgedAt: fromEpochDay(row.lodgedDay),
      grantedAt: fromEpochDay(row.grantedDay),
      waitDays: row.waitDays,
    }));
}

export function computeQueueSummary(
  index: CaseIndex,
  scope: CaseFilter,
  today: CalendarDate,
): QueueSummary {
  return {
    grantingMonth: findGrantingMonth(index, scope, today),
    months: listMonthProgress(index, scope, today),
    recentGrants: listRecentGrants(index, scope, today),
  };
}
