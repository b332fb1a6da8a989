import { type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Page } from '@visa-timeline/core/api/page';
import type { DataService } from '../services/data-service';
import type { RemoteData } from '../ui/remote-content';
import type { Pager } from '../ui/show-more-button';
import { useAccountKey } from './query-client';
import { useRemoteData } from './remote-data';
import { useServices } from './services-context';

// For data that other people change at any time: it is fetched on every visit to its screen.

export type LiveList<Item> = RemoteData<{ items: Item[]; total: number }> & Pager;

export function useLiveQuery<T>(
  key: QueryKey,
  fetchData: (data: DataService) => Promise<T>,
): RemoteData<T> {
  const { data } = useServices();
  return useRemoteData(
    useQuery({ queryKey: useAccountKey(...key), queryFn: () => fetchData(data), staleTime: 0 }),
  );
}

export function useLiveList<Item>(
  key: QueryKey,
  fetchPage: (data: DataService, cursor: string | undefined) => Promise<Page<Item>>,
): LiveList<Item> {
  const { data } = useServices();
  const query = useInfiniteQuery({
    queryKey: useAccountKey(...key),
    queryFn: ({ pageParam }) => fetchPage(data, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => ({
      items: pages.flatMap(({ items }) => items),
      total: pages[0]?.total ?? 0,
    }),
    staleTime: 0,
  });
  return {
    ...useRemoteData(query),
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage: () => void query.fetchNextPage(),
  };
}
