import type { CaseFilter, CaseSort } from '../api/case-list';
import { ACTIVE_WINDOW_DAYS } from '../case/timeline';
import { buildDate, type CalendarDate, toEpochDay } from '../dates/calendar-date';
import { getCanonicalOccupationCode } from '../occupations/occupations';
import { type CaseRow, NO_DAY } from './case-row';
import type { Bounds } from './sorted-rows';

/** Conditions with the same `key` match the same rows. */
export type Condition = [key: string, matches: (row: CaseRow) => boolean];

function isWithin(value: number, { min, max }: Bounds): boolean {
  return value >= min && value <= max;
}

function toDayBounds(from: CalendarDate | undefined, to: CalendarDate | undefined): Bounds {
  return { min: from ? toEpochDay(from) : NO_DAY + 1, max: to ? toEpochDay(to) : Infinity };
}

/** Returns the bounds that `filter` sets on the values of `sort`, if it sets any. */
export function findSortBounds(filter: CaseFilter, sort: CaseSort): Bounds | null {
  const { lodgedFrom, lodgedTo, grantedFrom, grantedTo } = filter;
  if (sort === 'lodged' && (lodgedFrom || lodgedTo)) return toDayBounds(lodgedFrom, lodgedTo);
  if (sort === 'granted' && (grantedFrom || grantedTo)) return toDayBounds(grantedFrom, grantedTo);
  return null;
}

function getStatus({ stage, closedDay }: CaseRow): CaseFilter['status'] {
  if (stage === null) return undefined;
  return closedDay === NO_DAY ? 'open' : 'closed';
}

function buildActivityCondition(isActive: boolean, today: CalendarDate): Condition {
  const minDay = toEpochDay(today) - ACTIVE_WINDOW_DAYS;
  return [
    `active:${isActive}:${minDay}`,
    (row) => (row.closedDay !== NO_DAY || row.updatedDay >= minDay) === isActive,
  ];
}

/** Lists the conditions that have few possible values, so that many requests share each. */
export function listCategoryConditions(filter: CaseFilter, today: CalendarDate): Condition[] {
  const { occupation, stream, status, stage, state, year } = filter;
  const conditions: Condition[] = [];
  if (occupation) {
    const code = getCanonicalOccupationCode(occupation);
    conditions.push([code, (row) => row.canonicalOccupationCode === code]);
  }
  if (stream) conditions.push([stream, (row) => row.stream === stream]);
  if (filter.poolOnly) conditions.push(['pool', (row) => row.isInPool]);
  if (status) conditions.push([status, (row) => getStatus(row) === status]);
  if (stage) conditions.push([stage, (row) => row.stage === stage]);
  if (state) conditions.push([state, (row) => row.state === state]);
  if (year) {
    const bounds = toDayBounds(buildDate(year, 1, 1), buildDate(year, 12, 31));
    conditions.push([`year:${year}`, (row) => isWithin(row.lodgedDay, bounds)]);
  }
  if (filter.activeOnly) conditions.push(buildActivityCondition(true, today));
  if (filter.inactiveOnly) conditions.push(buildActivityCondition(false, today));
  return conditions;
}

/** Lists the conditions that neither `listCategoryConditions` nor `findSortBounds` covers. */
export function listResidualConditions(filter: CaseFilter, sort: CaseSort): Condition[] {
  const conditions: Condition[] = [];
  const lodged = sort === 'lodged' ? null : findSortBounds(filter, 'lodged');
  if (lodged) {
    const key = `lodged:${lodged.min}:${lodged.max}`;
    conditions.push([key, (row) => isWithin(row.lodgedDay, lodged)]);
  }
  const granted = sort === 'granted' ? null : findSortBounds(filter, 'granted');
  if (granted) {
    const key = `granted:${granted.min}:${granted.max}`;
    conditions.push([key, (row) => isWithin(row.grantedDay, granted)]);
  }
  if (filter.minWaitDays !== undefined || filter.maxWaitDays !== undefined) {
    const wait = { min: filter.minWaitDays ?? 0, max: filter.maxWaitDays ?? Infinity };
    const key = `wait:${wait.min}:${wait.max}`;
    conditions.push([key, (row) => isWithin(row.waitDays, wait)]);
  }
  return conditions;
}
