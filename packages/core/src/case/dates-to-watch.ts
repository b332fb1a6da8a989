import { sortBy } from 'es-toolkit/array/sortBy';
import { addDays, addMonths, type CalendarDate } from '../dates/calendar-date';
import { deriveProgress, findMilestone, findOpenRequests } from './timeline';
import type { Milestone } from './types';

export const DEFAULT_REPLY_DAYS = 28;
const HEALTH_CHECK_AGE_MONTHS = 12;

export interface WatchedDate {
  milestoneId: string;
  /** `default_reply` is a reply date that was not entered from the letter. */
  kind: 'reply' | 'default_reply' | 'health_checks';
  date: CalendarDate;
}

/** Returns the dates in ascending order. A closed case has none. */
export function listDatesToWatch(milestones: readonly Milestone[]): WatchedDate[] {
  if (deriveProgress(milestones).closedAt !== null) return [];
  const dates = findOpenRequests(milestones).map(({ id, date, dueDate }): WatchedDate => ({
    milestoneId: id,
    kind: dueDate ? 'reply' : 'default_reply',
    date: dueDate ?? addDays(date, DEFAULT_REPLY_DAYS),
  }));
  const healthChecks = findMilestone(milestones, 'health_checks');
  if (healthChecks) {
    dates.push({
      milestoneId: healthChecks.id,
      kind: 'health_checks',
      date: addMonths(healthChecks.date, HEALTH_CHECK_AGE_MONTHS),
    });
  }
  return sortBy(dates, ['date']);
}
