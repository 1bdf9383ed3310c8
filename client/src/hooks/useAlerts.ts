import type { AlertPage } from '@fillway/core';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { QUERY_ROOTS } from '../api/queryRoots';
import { CURSOR_PAGINATION, PAGE_SIZE } from './cursorPagination';
import { useApiMutation } from './useApiMutation';
import { useUserServices } from './useServices';

export function useAlertPages(): UseInfiniteQueryResult<InfiniteData<AlertPage>> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    queryKey: [QUERY_ROOTS.alerts],
    queryFn: ({ pageParam }) => api.getAlertPage({ cursor: pageParam, limit: PAGE_SIZE }),
    ...CURSOR_PAGINATION,
  });
}

/** At most MAX_UNREAD_COUNT. */
export function useUnreadAlertCount(): number {
  return useAlertPages().data?.pages[0].unreadCount ?? 0;
}

/** A failure is not reported: the user has moved on to the container, and the alert stays visibly unread. */
export function useMarkAlertRead(): (alertId: string) => void {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: api.markAlertRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_ROOTS.alerts] }),
  }).mutate;
}

export function useMarkAllAlertsRead(): UseMutationResult<void, Error, void> {
  const { api } = useUserServices();
  return useApiMutation({ sendRequest: api.markAllAlertsRead, staleRoots: [QUERY_ROOTS.alerts] });
}
