import { focusManager } from '@tanstack/react-query';
import { type CalendarDate, toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { useSyncExternalStore } from 'react';

// Timers pause while a device sleeps, and its time zone can change, so one long timer is not enough.
const MAX_CHECK_INTERVAL_MS = 60_000;

function getToday(): CalendarDate {
  return toLocalDate(new Date());
}

function subscribeToDate(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleCheck(): void {
    const msUntilMidnight = new Date().setHours(24, 0, 0, 0) - Date.now();
    timer = setTimeout(
      () => {
        listener();
        scheduleCheck();
      },
      Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS),
    );
  }
  scheduleCheck();
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Returns the device's date, and re-renders at local midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDate, getToday);
}
