import type { Database } from '../database/connection';
import { listLatestUpdates, startChangeTracking, takeChangedVersions } from '../models/containerSyncModel';
import { ContainerTable } from './containerTable';

/** What the server holds in memory for container sync. No other process may write containers while it runs. */
export class SyncState {
  /** The latest updatedAt or serverTime issued. Later changes sort after it, even if the clock steps back. */
  private readonly watermarksMsByOrgId = new Map<string, number>();
  private readonly tablesByOrgId = new Map<string, ContainerTable>();

  constructor(private readonly database: Database) {
    startChangeTracking(database);
    for (const { orgId, updatedAt } of listLatestUpdates(database)) {
      this.watermarksMsByOrgId.set(orgId, Date.parse(updatedAt));
    }
  }

  /** Later than every updatedAt and serverTime so far. */
  issueUpdatedAt(orgId: string, now: Date): string {
    return this.advanceWatermark(orgId, 1, now);
  }

  /** Every committed change has an updatedAt up to this time, and every future change a later one. */
  issueServerTime(orgId: string, now: Date): string {
    return this.advanceWatermark(orgId, 0, now);
  }

  /** The table with every committed change applied. Call it outside a transaction. */
  getCurrentTable(orgId: string): ContainerTable {
    for (const version of takeChangedVersions(this.database)) {
      const isUpdated = this.tablesByOrgId.get(version.orgId)?.updateVersion(version);
      if (!isUpdated) this.tablesByOrgId.delete(version.orgId);
    }
    const table = this.tablesByOrgId.get(orgId) ?? new ContainerTable(this.database, orgId);
    this.tablesByOrgId.set(orgId, table);
    return table;
  }

  private advanceWatermark(orgId: string, minStepMs: number, now: Date): string {
    const watermarkMs = Math.max((this.watermarksMsByOrgId.get(orgId) ?? 0) + minStepMs, now.getTime());
    this.watermarksMsByOrgId.set(orgId, watermarkMs);
    return new Date(watermarkMs).toISOString();
  }
}
