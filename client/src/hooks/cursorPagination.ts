import type { Page } from '@fillway/core';

export const PAGE_SIZE = 50;

/** The useInfiniteQuery options that follow the API's `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>): string | null => page.nextCursor,
};
