import {
  hashKey,
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { CaseFilter, CaseListPage } from '@visa-timeline/core/api/case-list';
import type { CaseSummary, CaseView } from '@visa-timeline/core/api/cases';
import { hasErrorStatus } from '@visa-timeline/core/api/errors';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useCallback, useEffect } from 'react';
import type { RemoteData } from '../ui/remote-content';
import { isLongList, truncateLongList } from './long-lists';
import { STALE_TIME_MS, updateCachedData, useAccountKey } from './query-client';
import { useRemoteData } from './remote-data';
import { useServices } from './services-context';
import { useToday } from './today';

export interface CaseList {
  items: CaseSummary[];
  total: number;
  isWidened: boolean;
}

export interface CaseListState extends RemoteData<CaseList> {
  hasNextPage: boolean;
  isNextPageFailed: boolean;
  loadNextPage: () => void;
}

function flattenPages({ pages }: InfiniteData<CaseListPage>): CaseList {
  // A case that is edited between two requests can appear on both pages.
  const items = uniqBy(
    pages.flatMap((page) => page.items),
    ({ id }) => id,
  );
  return { items, total: pages[0]?.total ?? items.length, isWidened: pages[0]?.isWidened ?? false };
}

function removeFromPages(
  list: InfiniteData<CaseListPage>,
  caseId: string,
): InfiniteData<CaseListPage> {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== caseId),
  }));
  return { ...list, pages };
}

export function useCaseList(filter: CaseFilter): CaseListState {
  const { data } = useServices();
  const today = useToday();
  const queryClient = useQueryClient();
  // `today` is left out of the key, so that yesterday's response still shows offline.
  const queryKey = useAccountKey('cases', filter);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => data.listCases({ ...filter, today, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    // Truncating a long list for a background refetch would lose the reader's scroll position.
    staleTime: ({ state }) => (isLongList(state.data) ? 'static' : STALE_TIME_MS),
  });

  const listHash = hashKey(queryKey);
  const truncateList = useCallback(() => {
    updateCachedData(
      queryClient,
      { predicate: ({ queryHash }) => queryHash === listHash },
      truncateLongList,
    );
  }, [queryClient, listHash]);
  // Runs when the reader leaves the list, and when the date changes.
  useEffect(() => truncateList, [truncateList, today]);

  return {
    ...useRemoteData(query),
    refresh: () => {
      truncateList();
      return query.refetch();
    },
    hasNextPage: query.hasNextPage,
    isNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** The data is null for a case that the viewer may not see. */
export function useCaseView(caseId: string): RemoteData<CaseView | null> {
  const { data } = useServices();
  const queryClient = useQueryClient();
  const listKey = useAccountKey('cases');
  const commentsKey = useAccountKey('comments', caseId);

  async function fetchCase(): Promise<CaseView | null> {
    try {
      return await data.getCase(caseId);
    } catch (error) {
      // A 400 is a link with a malformed id.
      if (!hasErrorStatus(error, 403) && !hasErrorStatus(error, 400)) throw error;
      updateCachedData<InfiniteData<CaseListPage>>(queryClient, { queryKey: listKey }, (list) =>
        removeFromPages(list, caseId),
      );
      queryClient.removeQueries({ queryKey: commentsKey });
      return null;
    }
  }

  return useRemoteData(
    useQuery({
      queryKey: useAccountKey('case', caseId),
      queryFn: fetchCase,
      refetchOnMount: 'always',
    }),
  );
}
