import { computeStatusExpiryMs, type ContainerQuery, MINUTE_MS } from '@fillway/core';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor } from '../database/pagination';
import { listContainersByIds } from '../models/containerModel';
import { type ContainerVersion, listContainerVersions } from '../models/containerSyncModel';
import { getOrganization } from '../models/organizationModel';

/** Longer than a phone's sync interval, and short enough to bound memory. */
const JSON_LIFETIME_MS = MINUTE_MS / 2;

interface SerializedPage {
  /** Each is a comma and the JSON of one container. */
  jsonElements: Buffer[];
  removedIds: string[];
  nextCursor: string | null;
}

/**
 * The version and the recently sent JSON of each container of one organisation. Every phone requests the
 * same changes every few seconds, so the table is held as parallel arrays, ordered by id, which scan quickly.
 */
export class ContainerTable {
  private readonly ids: string[];
  private readonly indicesById: Map<string, number>;
  private readonly updateTimesMs: Float64Array;
  private readonly removalFlags: boolean[];
  private readonly jsonElements: (Buffer | null)[];
  private readonly jsonExpiriesMs: Float64Array;
  private sensorTimeoutHours = 0;

  constructor(
    private readonly database: Database,
    private readonly orgId: string,
  ) {
    const versions = listContainerVersions(database, orgId);
    this.ids = versions.map(({ id }) => id);
    this.indicesById = new Map(this.ids.map((id, index) => [id, index]));
    this.updateTimesMs = new Float64Array(versions.length);
    this.removalFlags = versions.map(() => false);
    this.jsonElements = versions.map(() => null);
    this.jsonExpiriesMs = new Float64Array(versions.length);
    for (const version of versions) this.updateVersion(version);
  }

  /** Returns false for a container that was created after the table. */
  updateVersion({ id, updatedAt, removedAt }: ContainerVersion): boolean {
    const index = this.indicesById.get(id);
    if (index === undefined) return false;
    this.updateTimesMs[index] = Date.parse(updatedAt);
    this.removalFlags[index] = removedAt !== null;
    this.jsonElements[index] = null;
    return true;
  }

  /** With updatedSince, the page also names retired containers. */
  serializePage(query: ContainerQuery, now: Date): SerializedPage {
    const page = buildPage(this.listMatchingIndices(query), query.limit, (index) => [this.ids[index]]);
    const activeIndices = page.items.filter((index) => !this.removalFlags[index]);
    this.discardExpiredJson(now.getTime());
    this.loadMissingJson(activeIndices, now);
    return {
      jsonElements: activeIndices.map((index) => this.jsonElements[index]!),
      removedIds: page.items.filter((index) => this.removalFlags[index]).map((index) => this.ids[index]),
      nextCursor: page.nextCursor,
    };
  }

  /** Returns up to `limit + 1` indices. */
  private listMatchingIndices({ updatedSince, cursor, limit }: ContainerQuery): number[] {
    const { ids, updateTimesMs, removalFlags } = this;
    const [afterId] = cursor === undefined ? [''] : decodeCursor(cursor, 1);
    const sinceMs = updatedSince === undefined ? null : Date.parse(updatedSince);
    const indices: number[] = [];
    let index = 0;
    while (index < ids.length && ids[index] <= afterId) index++;
    for (; index < ids.length && indices.length <= limit; index++) {
      if (sinceMs === null ? !removalFlags[index] : updateTimesMs[index] > sinceMs) indices.push(index);
    }
    return indices;
  }

  private discardExpiredJson(nowMs: number): void {
    const { jsonElements, jsonExpiriesMs } = this;
    const { sensorTimeoutHours } = getOrganization(this.database, this.orgId);
    if (sensorTimeoutHours !== this.sensorTimeoutHours) jsonElements.fill(null);
    this.sensorTimeoutHours = sensorTimeoutHours;
    for (let index = 0; index < jsonExpiriesMs.length; index++) {
      if (jsonExpiriesMs[index] >= nowMs) continue;
      jsonElements[index] = null;
      jsonExpiriesMs[index] = Infinity;
    }
  }

  private loadMissingJson(indices: number[], now: Date): void {
    const missingIds = indices
      .filter((index) => this.jsonElements[index] === null)
      .map((index) => this.ids[index]);
    for (const container of listContainersByIds(this.database, this.orgId, missingIds, now)) {
      const index = this.indicesById.get(container.id)!;
      const statusExpiryMs = computeStatusExpiryMs(container, this.sensorTimeoutHours);
      this.jsonElements[index] = Buffer.from(`,${JSON.stringify(container)}`);
      this.jsonExpiriesMs[index] = Math.min(statusExpiryMs, now.getTime() + JSON_LIFETIME_MS);
    }
  }
}
