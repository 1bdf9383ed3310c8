import type { Plan } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useParams } from 'react-router-dom';
import { createResourceQuery } from '../../api/queries';

const PROGRESS_POLL_INTERVAL_MS = 500;

/** The plan named in the URL, polled while it is running. */
export function usePlan(): Plan {
  const { planId } = useParams();
  return useSuspenseQuery({
    ...createResourceQuery<Plan>(`/plans/${planId}`),
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_POLL_INTERVAL_MS,
  }).data;
}
