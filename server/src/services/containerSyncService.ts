import { computeStatus, type Container, type ContainerQuery } from '@fillway/core';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../context';
import { listContainers, listContainersByIds } from '../models/containerModel';
import {
  findLatestUpdatedAt,
  listChangedVersions,
  setUpdatedAt,
  type ContainerVersion,
} from '../models/containerSyncModel';
import { getOrganization } from '../models/organizationModel';

/** Must exceed LIMITS.containerPageSize, so that a page cannot evict its own entries. */
const CACHED_CONTAINER_COUNT = 15_000;

interface SerializedContainer {
  container: Container;
  json: string;
}

export interface ContainerSyncState {
  /** The latest clock time given out as serverTime. Later changes sort after it, even if the clock steps back. */
  watermarkMs: number;
  /** Every phone of an organisation requests the same changes, so each version is read and serialised once. */
  cache: LRUCache<string, SerializedContainer>;
}

export function createContainerSyncState(): ContainerSyncState {
  return { watermarkMs: 0, cache: new LRUCache({ max: CACHED_CONTAINER_COUNT }) };
}

/** Every committed change has an updatedAt up to this time, and every future change a later one. */
function getSyncTimeMs({ database, containerSync }: AppContext, orgId: string): number {
  const latestUpdatedAt = findLatestUpdatedAt(database, orgId);
  return Math.max(containerSync.watermarkMs, latestUpdatedAt === undefined ? 0 : Date.parse(latestUpdatedAt));
}

function issueServerTime(context: AppContext, orgId: string): string {
  const { clock, containerSync } = context;
  containerSync.watermarkMs = Math.max(containerSync.watermarkMs, clock().getTime());
  return new Date(getSyncTimeMs(context, orgId)).toISOString();
}

/** Returns the value for containers.updated_at in the current transaction, and schedules containers_changed. */
export function issueUpdatedAt(context: AppContext, orgId: string): string {
  context.pushHub.signalContainersChanged(orgId);
  return new Date(Math.max(context.clock().getTime(), getSyncTimeMs(context, orgId) + 1)).toISOString();
}

/** Puts the containers into the next delta sync. Call it in the transaction that changes them. */
export function touchContainers(context: AppContext, orgId: string, ids: string[]): void {
  if (ids.length > 0) setUpdatedAt(context.database, orgId, ids, issueUpdatedAt(context, orgId));
}

/** Afterwards the cache holds each of `versions`, except those of retired containers. */
function refreshCache(
  { database, clock, containerSync: { cache } }: AppContext,
  orgId: string,
  versions: ContainerVersion[],
): void {
  const now = clock();
  const { sensorTimeoutHours } = getOrganization(database, orgId);
  const isStale = ({ id, updatedAt }: ContainerVersion): boolean => {
    const container = cache.get(id)?.container;
    return (
      container?.updatedAt !== updatedAt ||
      container.status !== computeStatus(container, sensorTimeoutHours, now)
    );
  };
  const staleIds = versions.filter(isStale).map(({ id }) => id);
  for (const id of staleIds) cache.delete(id);
  for (const container of listContainersByIds(database, orgId, staleIds, now)) {
    cache.set(container.id, { container, json: JSON.stringify(container) });
  }
}

/** Returns a ContainerPage as JSON text. */
export function serializeContainerPage(context: AppContext, orgId: string, query: ContainerQuery): string {
  const { database, clock, containerSync } = context;
  const serverTime = issueServerTime(context, orgId);
  if (query.updatedSince === undefined) {
    return JSON.stringify({ ...listContainers(database, orgId, query, clock()), removedIds: [], serverTime });
  }

  const { items: versions, nextCursor } = listChangedVersions(database, orgId, query.updatedSince, query);
  refreshCache(context, orgId, versions);
  const items: string[] = [];
  const removedIds: string[] = [];
  for (const { id } of versions) {
    const entry = containerSync.cache.peek(id);
    if (entry === undefined) removedIds.push(id);
    else items.push(entry.json);
  }
  return `{"items":[${items.join()}],${JSON.stringify({ nextCursor, removedIds, serverTime }).slice(1)}`;
}
