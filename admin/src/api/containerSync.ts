import { LIMITS, type Container, type ContainerPage } from '@fillway/core';
import { queryOptions } from '@tanstack/react-query';
import { fetchAllPages } from './httpClient';

interface ContainerCache {
  containersById: ReadonlyMap<string, Container>;
  updatedSince: string;
}

async function syncContainers(cache: ContainerCache | undefined): Promise<ContainerCache> {
  const params = { limit: LIMITS.containerPageSize, updatedSince: cache?.updatedSince };
  const pages = await fetchAllPages<ContainerPage>('/containers', params);
  const containersById = new Map(cache?.containersById);
  for (const page of pages) {
    for (const id of page.removedIds) containersById.delete(id);
    for (const container of page.items) containersById.set(container.id, container);
  }
  return { containersById, updatedSince: pages[0].serverTime };
}

/** The whole inventory. Only the first fetch is complete; a refetch requests the changes. */
export const containersQuery = queryOptions({
  queryKey: ['/containers'],
  queryFn: ({ client, queryKey }) => syncContainers(client.getQueryData<ContainerCache>(queryKey)),
  gcTime: Infinity,
});
