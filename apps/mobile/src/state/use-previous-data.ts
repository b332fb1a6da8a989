import { useState } from 'react';
import type { RemoteData } from '../ui/remote-content';
import { useUser } from './session';
import { useHasLasted } from './use-has-lasted';

const SKELETON_DELAY_MS = 1500;

/** Keeps the previous query's data for the start of a load, so that a new filter causes no flash. */
export function usePreviousData<T>(remote: RemoteData<T>): RemoteData<T> {
  const userId = useUser()?.id;
  const [previous, setPrevious] = useState({ userId, data: remote.data });
  if (remote.data !== undefined && remote.data !== previous.data) {
    setPrevious({ userId, data: remote.data });
  }

  const isLoading = remote.data === undefined && remote.cacheReason === null;
  const isSlow = useHasLasted(isLoading, SKELETON_DELAY_MS);
  return isLoading && !isSlow && previous.userId === userId
    ? { ...remote, data: previous.data }
    : remote;
}
