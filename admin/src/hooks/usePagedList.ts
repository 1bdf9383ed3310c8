import { SECOND_MS, type Page } from '@fillway/core';
import { useSuspenseInfiniteQuery } from '@tanstack/react-query';
import { toast } from 'react-toastify';
import { getErrorMessage } from '../api/errors';
import { fetchResource } from '../api/httpClient';

const PAGE_SIZE = 25;

export interface PagedList<Item> {
  items: Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  loadNextPage: () => Promise<void>;
}

/** A newest-first list that grows a page at a time. It is polled while an item satisfies `isInProgress`. */
export function usePagedList<Item>(
  path: string,
  params: object = {},
  isInProgress: (item: Item) => boolean = () => false,
): PagedList<Item> {
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = useSuspenseInfiniteQuery({
    queryKey: [path, params, 'paged'],
    queryFn: ({ pageParam }) =>
      fetchResource<Page<Item>>(path, { params: { limit: PAGE_SIZE, ...params, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(({ items }) => items.some(isInProgress)) && SECOND_MS,
  });

  async function loadNextPage(): Promise<void> {
    const { error } = await fetchNextPage();
    if (error) toast.error(getErrorMessage(error));
  }

  return { items: data.pages.flatMap((page) => page.items), hasNextPage, isFetchingNextPage, loadNextPage };
}
