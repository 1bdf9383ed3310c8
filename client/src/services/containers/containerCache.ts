import { z } from 'zod';
import type { CachedContainer } from '../../stores/containerStore';
import { getCacheKey } from '../storage/storageKeys';
import { listKeys, parseValue, removeKeys, serializeValue } from '../storage/storedValue';
import type { UserContext } from '../userContext';
import { decodeContainer, encodeContainer, isContainerRow, type ContainerRow } from './containerRow';

/** Keeps a chunk far below the 2 MB that Android can read back. */
const CHUNK_ROW_COUNT = 500;
// Shares of the storage's capacity. The last quarter is left for the queue and the other stores.
const SNAPSHOT_CAPACITY_RATIO = 0.6;
const DELTA_CAPACITY_RATIO = 0.15;
/** Bounds the reads at start-up. */
const MAX_DELTA_COUNT = 100;

const chunkSchema = z.object({
  snapshotId: z.string(),
  isDelta: z.boolean(),
  rows: z.custom<ContainerRow[]>((rows) => Array.isArray(rows) && rows.every(isContainerRow)),
  removedIds: z.array(z.string()),
  syncedAt: z.string(),
  /** True when the chunks up to this one hold every container, which makes `syncedAt` a valid cursor. */
  isComplete: z.boolean(),
});
type Chunk = z.infer<typeof chunkSchema>;

export interface ContainerSnapshot {
  containers: CachedContainer[];
  syncedAt: string | null;
  isComplete: boolean;
}

export interface ContainerDelta {
  containers: CachedContainer[];
  removedIds: string[];
  syncedAt: string;
}

/**
 * A log of numbered chunks: a snapshot, then deltas. Every prefix of the log is a valid cache, so an
 * interrupted write or a damaged chunk loses only the chunks after it.
 */
export interface ContainerCache {
  loadSnapshot(): Promise<ContainerSnapshot>;
  /** Stores as many of `containers` as fit, in their order. */
  saveSnapshot(containers: CachedContainer[], syncedAt: string): Promise<void>;
  /** Resolves to false when the log has no room for `delta` and needs a new snapshot. */
  appendDelta(delta: ContainerDelta): Promise<boolean>;
}

/** Always returns at least one group, because an empty chunk still records `syncedAt`. */
function splitContainers(containers: CachedContainer[]): CachedContainer[][] {
  const groupCount = Math.max(1, Math.ceil(containers.length / CHUNK_ROW_COUNT));
  return Array.from({ length: groupCount }, (_, index) =>
    containers.slice(index * CHUNK_ROW_COUNT, (index + 1) * CHUNK_ROW_COUNT),
  );
}

/** An upper bound on the UTF-8 size, in which a non-ASCII code unit takes at most 3 bytes. */
function estimateSizeBytes(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

export function createContainerCache({ storage, userId, dependencies }: UserContext): ContainerCache {
  const keyPrefix = getCacheKey(userId, 'containers/');
  /** Describes the stored chunks. Empty when the log cannot be continued. */
  let log: (Pick<Chunk, 'snapshotId' | 'isDelta' | 'isComplete'> & { sizeBytes: number })[] = [];

  function recordChunk({ snapshotId, isDelta, isComplete }: Chunk, sizeBytes: number): void {
    log.push({ snapshotId, isDelta, isComplete, sizeBytes });
  }

  /** Resolves to false when it stopped because the chunks of this kind would exceed their capacity. */
  async function appendChunks(containers: CachedContainer[], header: Omit<Chunk, 'rows'>): Promise<boolean> {
    const capacityRatio = header.isDelta ? DELTA_CAPACITY_RATIO : SNAPSHOT_CAPACITY_RATIO;
    let usedBytes = log.reduce((sum, entry) => (entry.isDelta ? sum + entry.sizeBytes : sum), 0);
    const groups = splitContainers(containers);
    for (const group of groups) {
      const isComplete = header.isComplete && group === groups.at(-1);
      const chunk = { ...header, isComplete, rows: group.map(encodeContainer) };
      const text = serializeValue(chunk);
      const sizeBytes = estimateSizeBytes(text);
      usedBytes += sizeBytes;
      if (usedBytes > storage.capacityBytes * capacityRatio) return false;
      try {
        await storage.setItem(keyPrefix + log.length, text);
      } catch (error) {
        log = [];
        throw error;
      }
      recordChunk(chunk, sizeBytes);
    }
    return true;
  }

  return {
    async loadSnapshot() {
      const keys = await listKeys(storage, keyPrefix);
      const texts = await Promise.all(
        keys.map((_, index) => storage.getItem(keyPrefix + index).catch(() => null)),
      );
      const containersById = new Map<string, CachedContainer>();
      let lastChunk: Chunk | undefined;
      for (const text of texts) {
        const chunk = parseValue(text, chunkSchema);
        if (text === null || chunk === null || (lastChunk && chunk.snapshotId !== lastChunk.snapshotId)) {
          log = [];
          break;
        }
        for (const id of chunk.removedIds) containersById.delete(id);
        chunk.rows.map(decodeContainer).forEach((container) => containersById.set(container.id, container));
        recordChunk(chunk, estimateSizeBytes(text));
        lastChunk = chunk;
      }
      const { syncedAt = null, isComplete = false } = lastChunk ?? {};
      return { containers: [...containersById.values()], syncedAt, isComplete };
    },

    async saveSnapshot(containers, syncedAt) {
      log = [];
      // The first chunk is replaced in one write, so an interruption never leaves the Due list empty.
      const laterKeys = (await listKeys(storage, keyPrefix)).filter((key) => key !== keyPrefix + 0);
      await removeKeys(storage, laterKeys);
      const snapshotId = dependencies.createUuid();
      await appendChunks(containers, {
        snapshotId,
        isDelta: false,
        removedIds: [],
        syncedAt,
        isComplete: true,
      });
    },

    async appendDelta({ containers, removedIds, syncedAt }) {
      const lastEntry = log.at(-1);
      const deltaCount = log.filter((entry) => entry.isDelta).length;
      if (lastEntry === undefined || deltaCount >= MAX_DELTA_COUNT) return false;
      const { snapshotId, isComplete } = lastEntry;
      return appendChunks(containers, { snapshotId, isDelta: true, removedIds, syncedAt, isComplete });
    },
  };
}
