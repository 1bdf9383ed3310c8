import { computeStatus, type Container } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { containersQuery } from '../api/containerSync';
import { useNow } from './useNow';
import { useOrganization } from './useOrganization';

/** Every container, with `status` as of now instead of as of its last sync. */
export function useContainers(): Container[] {
  const { containersById } = useSuspenseQuery(containersQuery).data;
  const { sensorTimeoutHours } = useOrganization();
  const now = useNow();

  return useMemo(
    () =>
      Array.from(containersById.values(), (container) => {
        const status = computeStatus(container, sensorTimeoutHours, now);
        return status === container.status ? container : { ...container, status };
      }),
    [containersById, sensorTimeoutHours, now],
  );
}
