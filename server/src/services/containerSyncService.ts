import {
  computeStatus,
  type Container,
  type ContainerPage,
  type ContainerQuery,
  type StatusFacts,
} from '@fillway/core';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../context';
import { listContainersByIds } from '../models/containerModel';
import {
  findLatestUpdatedAt,
  listContainerVersions,
  setUpdatedAt,
  type ContainerVersion,
} from '../models/containerSyncModel';
import { getOrganization } from '../models/organizationModel';

/** Must exceed LIMITS.containerPageSize, so that a page cannot evict its own entries. */
const CACHED_CONTAINER_COUNT = 30_000;

interface CacheEntry extends StatusFacts, Pick<Container, 'status' | 'updatedAt'> {
  /** The container as an array element, with a leading comma. */
  json: Buffer;
}

export interface ContainerSyncState {
  /** The latest clock time given out as serverTime. Later changes sort after it, even if the clock steps back. */
  watermarkMs: number;
  /** Every phone of an organisation requests the same changes, so each version is read and serialised once. */
  cache: LRUCache<string, CacheEntry>;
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

function toCacheEntry(container: Container): CacheEntry {
  const { updatedAt, status, fillPct, isOverflowReported, lastReadingAt, dueThresholdPct, lastCollection } =
    container;
  const json = Buffer.from(`,${JSON.stringify(container)}`);
  return {
    updatedAt,
    status,
    fillPct,
    isOverflowReported,
    lastReadingAt,
    dueThresholdPct,
    lastCollection,
    json,
  };
}

/** Returns the current entry for each of `versions`, or undefined for a retired container. */
function loadCacheEntries(
  { database, clock, containerSync: { cache } }: AppContext,
  orgId: string,
  versions: ContainerVersion[],
): (CacheEntry | undefined)[] {
  const now = clock();
  const { sensorTimeoutHours } = getOrganization(database, orgId);
  const cachedEntries = versions.map(([id, updatedAt]) => {
    const entry = cache.get(id);
    const isCurrent =
      entry?.updatedAt === updatedAt && entry.status === computeStatus(entry, sensorTimeoutHours, now);
    return isCurrent ? entry : undefined;
  });

  const staleIds = versions.filter((_, index) => cachedEntries[index] === undefined).map(([id]) => id);
  for (const id of staleIds) cache.delete(id);
  for (const container of listContainersByIds(database, orgId, staleIds, now)) {
    cache.set(container.id, toCacheEntry(container));
  }
  return versions.map(([id], index) => cachedEntries[index] ?? cache.peek(id));
}

/** Returns a ContainerPage as UTF-8 JSON. */
export function serializeContainerPage(context: AppContext, orgId: string, query: ContainerQuery): Buffer {
  const serverTime = issueServerTime(context, orgId);
  const { items: versions, nextCursor } = listContainerVersions(context.database, orgId, query);
  const entries = loadCacheEntries(context, orgId, versions);
  const removedIds = versions.filter((_, index) => entries[index] === undefined).map(([id]) => id);
  const items = entries
    .filter((entry) => entry !== undefined)
    .map(({ json }, index) => (index === 0 ? json.subarray(1) : json));

  // The items are inserted before the final `]}` of an empty page.
  const emptyPage = Buffer.from(
    JSON.stringify({ serverTime, nextCursor, removedIds, items: [] } satisfies ContainerPage),
  );
  return Buffer.concat([emptyPage.subarray(0, -2), ...items, emptyPage.subarray(-2)]);
}
