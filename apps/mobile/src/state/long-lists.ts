import type { InfiniteData } from '@tanstack/react-query';

// A refetch requests every loaded page in turn, so a longer list is cut to this first.
const MAX_PAGE_COUNT = 5;

export function isLongList(data: unknown): data is InfiniteData<unknown> {
  const pages = (data as Partial<InfiniteData<unknown>> | null | undefined)?.pages;
  return pages !== undefined && pages.length > MAX_PAGE_COUNT;
}

/** Returns the first pages of a long paged list, and any other query data unchanged. */
export function truncateLongList(data: unknown): unknown {
  if (!isLongList(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}
