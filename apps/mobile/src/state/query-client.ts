import {
  type QueryFilters,
  QueryClient,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import { useUser } from './session';

export const STALE_TIME_MS = 15 * 60_000;
export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60_000;
const VISITOR_SCOPE = 'visitor';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // 'always' makes an offline request fail, which the screen reports, instead of pausing it.
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Changes cached responses without making them look newly fetched. */
export function updateCachedData<T>(
  queryClient: QueryClient,
  filters: QueryFilters,
  transform: (data: T) => T,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    if (query.state.data !== undefined) query.setState({ data: transform(query.state.data as T) });
  }
}

/** Prefixes a query key with the account, so that no account reads another's responses. */
export function useAccountKey(...key: QueryKey): QueryKey {
  return [useUser()?.id ?? VISITOR_SCOPE, ...key];
}

export function removeOtherAccountQueries(queryClient: QueryClient, userId: string | null): void {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== (userId ?? VISITOR_SCOPE),
  });
}

export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries();
}
