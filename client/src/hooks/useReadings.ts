import type { SensorReading } from '@fillway/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { QUERY_ROOTS } from '../api/queryRoots';
import type { LocalContainer } from '../stores/containerStore';
import { useUserServices } from './useServices';

/** The container's last 24 readings, newest first. */
export function useReadings({ id, lastReadingAt }: LocalContainer): UseQueryResult<SensorReading[]> {
  const { api } = useUserServices();
  const query = useQuery({ queryKey: [QUERY_ROOTS.readings, id], queryFn: () => api.listRecentReadings(id) });
  const { refetch } = query;

  // lastReadingAt stays out of the query key, so that the cached readings remain available offline.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [lastReadingAt, refetch]);
  return query;
}
