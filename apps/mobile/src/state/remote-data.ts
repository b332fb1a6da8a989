import { useEffect, useState } from 'react';
import { getErrorMessage } from '../services/service-errors';
import type { CacheReason, RemoteData } from '../ui/remote-content';
import { useIsOnline } from './connectivity';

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

function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_READ_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** Maps a query to what a screen shows: a skeleton, fresh data, cached data or an error. */
export function useRemoteData<T>(query: QueryState<T>): RemoteData<T> {
  const isOnline = useIsOnline();
  const isSlow = useIsSlow(query.isFetching);
  const hasFailed = query.error !== null && !query.isFetching;

  function getCacheReason(): CacheReason | null {
    if (!isOnline) return 'offline';
    if (hasFailed) return 'failed';
    return isSlow ? 'slow' : null;
  }

  const cacheReason = getCacheReason();
  const isReplacingStaleData = query.isFetching && query.isStale && !query.isFetchedAfterMount;
  return {
    data: isReplacingStaleData && !cacheReason ? undefined : query.data,
    fetchedAt: query.dataUpdatedAt,
    cacheReason,
    errorMessage: hasFailed ? getErrorMessage(query.error) : null,
    refresh: query.refetch,
  };
}
