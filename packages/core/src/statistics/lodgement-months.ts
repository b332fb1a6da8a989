import type { CaseFilter } from '../api/case-list';
import type { MonthCount } from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import { NO_DAY } from '../case-index/case-row';
import { findLowerBound } from '../case-index/sorted-rows';
import { addMonths, type CalendarDate, fromEpochDay, toMonth } from '../dates/calendar-date';
import { buildMonthFilter } from './date-filters';

const MAX_MONTH_COUNT = 24;

/** Counts the cases of `scope` in each month from its first visa lodgement to its last. */
export function countByLodgementMonth(
  index: CaseIndex,
  scope: CaseFilter,
  today: CalendarDate,
): MonthCount[] {
  const sortedScope: CaseFilter = { ...scope, sort: 'lodged' };
  const matches = index.selectRows(sortedScope, today);
  const firstRow = matches.rows[findLowerBound(matches, 'lodged', NO_DAY + 1)];
  const lastRow = matches.rows[matches.end - 1];
  if (!firstRow || !lastRow) return [];

  const firstMonth = toMonth(fromEpochDay(firstRow.lodgedDay));
  const lastDate = fromEpochDay(lastRow.lodgedDay);
  const counts: MonthCount[] = [];
  for (let monthOffset = 0; monthOffset < MAX_MONTH_COUNT; monthOffset++) {
    const month = toMonth(addMonths(lastDate, -monthOffset));
    if (month < firstMonth) break;
    const includesEarlier = monthOffset === MAX_MONTH_COUNT - 1 && month > firstMonth;
    const filter = buildMonthFilter(sortedScope, month);
    if (includesEarlier) delete filter.lodgedFrom;
    counts.unshift({ month, includesEarlier, ...index.countCases(filter, today) });
  }
  return counts;
}
