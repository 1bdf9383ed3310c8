import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { DAY_MS } from '@fillway/core';
import type { AppContext } from '../context';
import { scanPages } from '../database/pagination';
import { listContainerSummaries } from '../models/containerModel';
import { listOrganizations } from '../models/organizationModel';
import {
  deleteOldAlerts,
  deleteOldNotifications,
  deleteOldReadings,
  deleteOldUnknownDevices,
} from '../models/retentionModel';

const UNKNOWN_DEVICE_RETENTION_MS = 7 * DAY_MS;

async function deleteInBatches(deleteBatch: () => number, signal: AbortSignal): Promise<void> {
  do {
    await yieldToEventLoop();
  } while (!signal.aborted && deleteBatch() > 0);
}

/** Deletes the readings, alerts and notifications that are older than config.retentionDays. */
export async function applyRetention(
  { database, clock, config }: AppContext,
  signal: AbortSignal,
): Promise<void> {
  if (config.retentionDays === undefined) return;
  // The cutoff advances at midnight UTC, so the pages of each container are rewritten only once a day.
  const cutoff = new Date((Math.floor(clock().getTime() / DAY_MS) - config.retentionDays) * DAY_MS);

  await deleteInBatches(() => deleteOldNotifications(database, cutoff), signal);
  for (const { id: orgId } of listOrganizations(database)) {
    await deleteInBatches(() => deleteOldAlerts(database, orgId, cutoff), signal);
    for await (const containers of scanPages((query) => listContainerSummaries(database, orgId, query))) {
      const containerIds = containers.map(({ id }) => id);
      await deleteInBatches(() => deleteOldReadings(database, containerIds, cutoff), signal);
    }
  }
}

/** Without an expiry, one upload with wrong ids would stay in the ingest status permanently. */
export async function expireUnknownDevices(
  { database, clock }: AppContext,
  signal: AbortSignal,
): Promise<void> {
  const cutoff = new Date(clock().getTime() - UNKNOWN_DEVICE_RETENTION_MS);
  await deleteInBatches(() => deleteOldUnknownDevices(database, cutoff), signal);
}
