import {
  SECOND_MS,
  type Plan,
  type PlanPaths,
  type PlanSummary,
  type PublishedRoute,
  type Skip,
} from '@fillway/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_ROOTS } from '../api/queryRoots';
import { PAGE_SIZE } from './cursorPagination';
import { useUserServices } from './useServices';

const RECENT_PLAN_COUNT = 10;
const PROGRESS_POLL_INTERVAL_MS = SECOND_MS;

export function useRecentPlans(): UseQueryResult<PlanSummary[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [QUERY_ROOTS.plans, 'list'],
    queryFn: async () => (await api.getPlanPage({ limit: RECENT_PLAN_COUNT })).items,
    refetchInterval: ({ state }) =>
      state.data?.some((plan) => plan.status === 'running') ? PROGRESS_POLL_INTERVAL_MS : false,
  });
}

export function usePlan(planId: string): UseQueryResult<Plan> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [QUERY_ROOTS.plans, 'detail', planId],
    queryFn: () => api.getPlan(planId),
    refetchInterval: ({ state }) => (state.data?.status === 'running' ? PROGRESS_POLL_INTERVAL_MS : false),
  });
}

/** For a finished plan, whose paths never change. Undefined until they have loaded. */
export function usePlanPaths(planId: string): PlanPaths | undefined {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [QUERY_ROOTS.plans, 'paths', planId],
    queryFn: () => api.getPlanPaths(planId),
    staleTime: 'static',
  }).data;
}

export function usePublishedRoutes(): UseQueryResult<PublishedRoute[]> {
  const { api } = useUserServices();
  return useQuery({ queryKey: [QUERY_ROOTS.publishedRoutes], queryFn: api.listPublishedRoutes });
}

export function useRecentSkips(): UseQueryResult<Skip[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [QUERY_ROOTS.skips, 'recent'],
    queryFn: async () => (await api.getSkipPage({ limit: PAGE_SIZE })).items,
  });
}
