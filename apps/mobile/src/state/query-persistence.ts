import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../platform/key-value-storage';
import { truncateLongList } from './long-lists';
import { CACHE_LIFETIME_MS } from './query-client';

export const QUERY_CACHE_KEY = 'query-cache';
// Change this with the shape of any cached response; the stored cache is then discarded.
const CACHE_VERSION = '2';
// Android cannot read a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes of UTF-8.
const MAX_CACHE_LENGTH = 600_000;

type StoredQuery = DehydratedState['queries'][number];

/** A failed refetch is not stored, because it says nothing about the next start. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const data = truncateLongList(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    totalLength += JSON.stringify(query).length;
    if (totalLength > MAX_CACHE_LENGTH) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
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
