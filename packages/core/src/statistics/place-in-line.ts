import type { CaseFilter } from '../api/case-list';
import { createInvalidInputError } from '../api/errors';
import type { PlaceInLine, PlaceInLineQuery, Position } from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import { countElapsedDays } from '../case/timeline';
import { addDays, type CalendarDate, countDaysBetween } from '../dates/calendar-date';
import { computeBacklog } from './backlog';
import { computeCasesLikeYours } from './cases-like-yours';
import { describeCohort, matchCohort } from './cohort';

// A date logged in UTC+14 can be two days after the date of a device in UTC-12.
const MAX_TIME_ZONE_LEAD_DAYS = 2;
const EVENT_FIELDS = ['visaLodgedAt', 'closedAt', 'infoRequestedAt', 'infoProvidedAt'] as const;

function assertPastDates(query: PlaceInLineQuery, today: CalendarDate): void {
  for (const field of EVENT_FIELDS) {
    const date = query[field];
    if (date && countDaysBetween(today, date) > MAX_TIME_ZONE_LEAD_DAYS) {
      throw createInvalidInputError("That date can't be in the future.", field);
    }
  }
}

function computePosition(
  index: CaseIndex,
  query: PlaceInLineQuery,
  openFilter: CaseFilter,
  today: CalendarDate,
): Position | null {
  const { stream, occupation, visaLodgedAt, closedAt, excludeId } = query;
  if (!visaLodgedAt) return null;

  const daysWaited = countElapsedDays(visaLodgedAt, closedAt ?? today);
  const match = matchCohort(index, { stream, occupation, visaLodgedAt }, today);
  const cohort = describeCohort(index, match, openFilter, today);
  return {
    daysWaited,
    cohort,
    casesLikeYours: cohort.percentiles
      ? computeCasesLikeYours(index, { ...match.filter, excludeId }, daysWaited, today)
      : null,
    ahead: index.countCases(
      { ...openFilter, lodgedTo: addDays(visaLodgedAt, -1), sort: 'lodged' },
      today,
    ),
  };
}

/** Computes the parts of `PlaceInLine` that come from the cases. Throws a 400 for a future date. */
export function computePlaceInLine(
  index: CaseIndex,
  query: PlaceInLineQuery,
  today: CalendarDate,
): Pick<PlaceInLine, 'position' | 'backlog'> {
  assertPastDates(query, today);
  const openFilter: CaseFilter = { stream: query.stream, poolOnly: true, status: 'open' };
  if (query.activeOnly) openFilter.activeOnly = true;
  return {
    position: computePosition(index, query, openFilter, today),
    backlog: computeBacklog(index, openFilter, today),
  };
}
