import type { GrantEstimate } from '../api/statistics';
import { type CalendarDate, getDayOfMonth, getYear, toMonth } from '../dates/calendar-date';
import { formatMonth, formatMonthName } from '../dates/format-date';
import { formatCount } from '../text/format-count';

const LAST_EARLY_DAY = 10;
const LAST_MID_DAY = 20;

function getMonthPartPrefix(date: CalendarDate): string {
  const day = getDayOfMonth(date);
  if (day <= LAST_EARLY_DAY) return 'early ';
  return day <= LAST_MID_DAY ? 'mid-' : 'late ';
}

/** "Around late March 2027" */
export function describeEstimate({ p50 }: Pick<GrantEstimate, 'p50'>): string {
  return `Around ${getMonthPartPrefix(p50)}${formatMonth(p50)}`;
}

/** "Likely February to June 2027" */
export function describeLikelyRange({ p10, p90 }: Pick<GrantEstimate, 'p10' | 'p90'>): string {
  if (toMonth(p10) === toMonth(p90)) return `Likely in ${formatMonth(p90)}`;
  const start = getYear(p10) === getYear(p90) ? formatMonthName(p10) : formatMonth(p10);
  return `Likely ${start} to ${formatMonth(p90)}`;
}

export function describeBasis({
  grantCount,
  waitingCount,
}: Pick<GrantEstimate, 'grantCount' | 'waitingCount'>): string {
  return `The likely range at the recent pace, from ${formatCount(grantCount, 'grant')} and ${formatCount(waitingCount, 'case')} still waiting in all streams.`;
}
