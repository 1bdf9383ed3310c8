import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { DAY_MS } from '@fillway/core';
import type { AppContext } from '../context';
import { listContainerSummaries } from '../models/containerModel';
import { listOrganizations } from '../models/organizationModel';
import { deleteOldAlerts, deleteOldNotifications, deleteOldReadings } from '../models/retentionModel';

const CONTAINER_PAGE_SIZE = 200;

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
    let cursor: string | undefined;
    do {
      const page = listContainerSummaries(database, orgId, { cursor, limit: CONTAINER_PAGE_SIZE });
      const containerIds = page.items.map(({ id }) => id);
      await deleteInBatches(() => deleteOldReadings(database, containerIds, cutoff), signal);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
  }
}
