import { z } from 'zod';
import { getCacheKey } from '../storage/storageKeys';
import { listKeys, parseValue, removeKeys, serializeValue } from '../storage/storedValue';
import type { UserContext } from '../userContext';
import { getRowId, isContainerRow, type ContainerRow } from './containerRow';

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
  rows: ContainerRow[];
  syncedAt: string | null;
  isComplete: boolean;
}

export interface ContainerDelta {
  rows: ContainerRow[];
  removedIds: string[];
  syncedAt: string;
}

/**
 * A log of numbered chunks: a snapshot, then deltas. Every prefix of the log is a valid cache, so an
 * interrupted write or a damaged chunk loses only the chunks after it.
 */
interface ContainerCache {
  loadSnapshot(): Promise<ContainerSnapshot>;
  /** Stores as many of `rows` as fit, in their order. */
  saveSnapshot(rows: ContainerRow[], syncedAt: string): Promise<void>;
  /** Resolves to false when the log has no room for `delta` and needs a new snapshot. */
  appendDelta(delta: ContainerDelta): Promise<boolean>;
}

/** Always returns at least one group, because an empty chunk still records `syncedAt`. */
function splitRows(rows: ContainerRow[]): ContainerRow[][] {
  const groupCount = Math.max(1, Math.ceil(rows.length / CHUNK_ROW_COUNT));
  return Array.from({ length: groupCount }, (_, index) =>
    rows.slice(index * CHUNK_ROW_COUNT, (index + 1) * CHUNK_ROW_COUNT),
  );
}

function computeSizeBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createContainerCache({ storage, userId, dependencies }: UserContext): ContainerCache {
  const keyPrefix = getCacheKey(userId, 'containers/');
  /** Describes the stored chunks. Empty when the log cannot be continued. */
  let log: (Pick<Chunk, 'snapshotId' | 'isDelta' | 'isComplete'> & { deltaBytes: number })[] = [];

  function recordChunk({ snapshotId, isDelta, isComplete }: Chunk, text: string): void {
    log.push({ snapshotId, isDelta, isComplete, deltaBytes: isDelta ? computeSizeBytes(text) : 0 });
  }

  /** Resolves to false when it stopped because the chunks of this kind would exceed their capacity. */
  async function appendChunks(rows: ContainerRow[], header: Omit<Chunk, 'rows'>): Promise<boolean> {
    const capacityRatio = header.isDelta ? DELTA_CAPACITY_RATIO : SNAPSHOT_CAPACITY_RATIO;
    let usedBytes = log.reduce((sum, entry) => sum + entry.deltaBytes, 0);
    const groups = splitRows(rows);
    for (const group of groups) {
      const isComplete = header.isComplete && group === groups.at(-1);
      const chunk = { ...header, isComplete, rows: group };
      const text = serializeValue(chunk);
      usedBytes += computeSizeBytes(text);
      if (usedBytes > storage.capacityBytes * capacityRatio) return false;
      try {
        await storage.setItem(keyPrefix + log.length, text);
      } catch (error) {
        log = [];
        throw error;
      }
      recordChunk(chunk, text);
    }
    return true;
  }

  return {
    async loadSnapshot() {
      const keys = await listKeys(storage, keyPrefix);
      const texts = await Promise.all(
        keys.map((_, index) => storage.getItem(keyPrefix + index).catch(() => null)),
      );
      const rowsById = new Map<string, ContainerRow>();
      let lastChunk: Chunk | undefined;
      for (const text of texts) {
        const chunk = parseValue(text, chunkSchema);
        if (text === null || chunk === null || (lastChunk && chunk.snapshotId !== lastChunk.snapshotId)) {
          log = [];
          break;
        }
        for (const id of chunk.removedIds) rowsById.delete(id);
        chunk.rows.forEach((row) => rowsById.set(getRowId(row), row));
        recordChunk(chunk, text);
        lastChunk = chunk;
      }
      const { syncedAt = null, isComplete = false } = lastChunk ?? {};
      return { rows: [...rowsById.values()], syncedAt, isComplete };
    },

    async saveSnapshot(rows, syncedAt) {
      log = [];
      // The first chunk is replaced in one write, so an interruption never leaves the Due list empty.
      const laterKeys = (await listKeys(storage, keyPrefix)).filter((key) => key !== keyPrefix + 0);
      await removeKeys(storage, laterKeys);
      const snapshotId = dependencies.createUuid();
      await appendChunks(rows, {
        snapshotId,
        isDelta: false,
        removedIds: [],
        syncedAt,
        isComplete: true,
      });
    },

    async appendDelta({ rows, removedIds, syncedAt }) {
      const lastEntry = log.at(-1);
      const deltaCount = log.filter((entry) => entry.isDelta).length;
      if (lastEntry === undefined || deltaCount >= MAX_DELTA_COUNT) return false;
      const { snapshotId, isComplete } = lastEntry;
      return appendChunks(rows, { snapshotId, isDelta: true, removedIds, syncedAt, isComplete });
    },
  };
}
