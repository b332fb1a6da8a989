import type { CaseFilter } from '../api/case-list';
import { type Movement, MOVEMENT_WINDOWS } from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import { NO_DAY } from '../case-index/case-row';
import { listRows } from '../case-index/sorted-rows';
import { type CalendarDate, toEpochDay } from '../dates/calendar-date';
import { buildRecentGrantFilter, getWindowStart } from './date-filters';

/** Returns the days on which lodged cases were refused or withdrawn. */
function listOtherOutcomeDays(index: CaseIndex, scope: CaseFilter, today: CalendarDate): number[] {
  const refused = listRows(index.selectRows({ ...scope, stage: 'refused' }, today));
  const withdrawn = listRows(index.selectRows({ ...scope, stage: 'withdrawn' }, today));
  return [...refused, ...withdrawn]
    .filter(({ lodgedDay }) => lodgedDay !== NO_DAY)
    .map(({ closedDay }) => closedDay);
}

export function computeMovement(
  index: CaseIndex,
  scope: CaseFilter,
  today: CalendarDate,
): Movement[] {
  const otherOutcomeDays = listOtherOutcomeDays(index, scope, today);
  const currentDay = toEpochDay(today);
  return MOVEMENT_WINDOWS.map((windowDays) => {
    const grants = index.countCases(buildRecentGrantFilter(scope, today, windowDays), today);
    const lodgements = index.countCases(
      { ...scope, lodgedFrom: getWindowStart(today, windowDays), lodgedTo: today, sort: 'lodged' },
      today,
    );
    const otherOutcomeCount = otherOutcomeDays.filter(
      (day) => day > currentDay - windowDays && day <= currentDay,
    ).length;
    return {
      windowDays,
      grants,
      openCaseChange: lodgements.count - grants.count - otherOutcomeCount,
    };
  });
}
