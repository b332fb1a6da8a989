import type { CaseFilter } from '../api/case-list';
import {
  addDays,
  type CalendarDate,
  type CalendarMonth,
  getFirstDateOfMonth,
  getLastDateOfMonth,
} from '../dates/calendar-date';

/** Returns the first of the `dayCount` calendar days that end with `today`. */
export function getWindowStart(today: CalendarDate, dayCount: number): CalendarDate {
  return addDays(today, 1 - dayCount);
}

export function buildGrantFilter(scope: CaseFilter): CaseFilter {
  return { ...scope, stage: 'visa_granted', sort: 'granted' };
}

export function buildRecentGrantFilter(
  scope: CaseFilter,
  today: CalendarDate,
  dayCount: number,
): CaseFilter {
  return {
    ...scope,
    grantedFrom: getWindowStart(today, dayCount),
    grantedTo: today,
    sort: 'granted',
  };
}

export function buildMonthFilter(scope: CaseFilter, month: CalendarMonth): CaseFilter {
  return { ...scope, lodgedFrom: getFirstDateOfMonth(month), lodgedTo: getLastDateOfMonth(month) };
}
