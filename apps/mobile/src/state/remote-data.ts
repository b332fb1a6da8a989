import { useState } from 'react';
import { getErrorMessage } from '../services/service-errors';
import type { CacheReason, RemoteData } from '../ui/remote-content';
import { useIsOnline } from './connectivity';
import { useHasLasted } from './use-has-lasted';

const SLOW_READ_TIMEOUT_MS = 10_000;

interface QueryState<T> {
  data: T | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
  isFetchedAfterMount: boolean;
  isStale: boolean;
  refetch: () => Promise<unknown>;
}

/** Maps a query to what a screen shows: a skeleton, fresh data, cached data or an error. */
export function useRemoteData<T>(query: QueryState<T>): RemoteData<T> {
  const isOnline = useIsOnline();
  const isSlow = useHasLasted(query.isFetching, SLOW_READ_TIMEOUT_MS);
  const [shownFetchedAt, setShownFetchedAt] = useState(0);
  const hasFailed = query.error !== null && !query.isFetching;

  function getCacheReason(): CacheReason | null {
    if (!isOnline) return 'offline';
    if (hasFailed) return 'failed';
    return isSlow ? 'slow' : null;
  }

  const cacheReason = getCacheReason();
  const isReplacingStaleData = query.isFetching && query.isStale && !query.isFetchedAfterMount;
  // Data that is already on screen stays there during a refetch.
  const wasShown = shownFetchedAt === query.dataUpdatedAt;
  const isShown = wasShown || !isReplacingStaleData || cacheReason !== null;
  if (isShown && !wasShown) setShownFetchedAt(query.dataUpdatedAt);
  return {
    data: isShown ? query.data : undefined,
    fetchedAt: query.dataUpdatedAt,
    cacheReason,
    errorMessage: hasFailed ? getErrorMessage(query.error) : null,
    refresh: query.refetch,
  };
}
