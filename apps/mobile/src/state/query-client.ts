import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../platform/key-value-storage';
import { useUser } from './session';

export const STALE_TIME_MS = 15 * 60_000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60_000;
// Change this with the shape of any cached response; the stored cache is then discarded.
const CACHE_VERSION = '1';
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

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: 'query-cache',
    storage: {
      getItem: storage.get,
      setItem: (key, value) => storage.update(key, () => value),
      removeItem: (key) => storage.update(key, () => null),
    },
  });
  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    // The default drops a query whose last refetch failed, which is every query when offline.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  };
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
