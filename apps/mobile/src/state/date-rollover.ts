import type { QueryClient } from '@tanstack/react-query';
import type { GrantEstimate, PlaceInLine } from '@visa-timeline/core/api/statistics';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { updateCachedData } from './query-client';

/** Only the backend can compute a later estimate, so one whose date has passed is withdrawn. */
function removePastDates(
  forecast: GrantEstimate | null,
  today: CalendarDate,
): GrantEstimate | null {
  if (!forecast || forecast.p50 < today) return null;
  return forecast.p10 < today ? { ...forecast, p10: today } : forecast;
}

/** Refetches the responses from before `today`, and keeps past dates out of cached estimates. */
export function rollCacheOver(queryClient: QueryClient, today: CalendarDate): void {
  updateCachedData<PlaceInLine>(
    queryClient,
    { predicate: ({ queryKey }) => queryKey[1] === 'place-in-line' },
    (data) => ({ ...data, forecast: removePastDates(data.forecast, today) }),
  );
  const midnight = new Date(`${today}T00:00:00`).getTime();
  void queryClient.invalidateQueries({
    predicate: ({ state }) => state.data !== undefined && state.dataUpdatedAt < midnight,
  });
}
