import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Statistics, StatisticsQuery } from '@fillway/core';
import type { AppContext } from '../context';
import { scanPages } from '../database/pagination';
import { getOrganization } from '../models/organizationModel';
import {
  createHistoryFilter,
  listCollectionTimesMs,
  listFillSamples,
  listStatisticsContainers,
} from '../models/statisticsModel';
import { listLocalDays, parseBoundedPeriod } from '../statistics/period';
import { StatisticsAccumulator } from '../statistics/statisticsAccumulator';

const TIME_SLICE_MS = 4;

/** Serves other requests between time slices. Resolves with null once `isCancelled` returns true. */
export async function computeStatistics(
  { database, clock }: AppContext,
  orgId: string,
  query: StatisticsQuery,
  isCancelled: () => boolean,
): Promise<Statistics | null> {
  const { timeZone, sensorTimeoutHours } = getOrganization(database, orgId);
  const period = parseBoundedPeriod(query, timeZone, clock());
  const filter = createHistoryFilter(orgId, query, period);
  const accumulator = new StatisticsAccumulator(period, listLocalDays(period, timeZone), clock());

  let sliceStartMs = performance.now();
  const pages = scanPages((pageQuery) => listStatisticsContainers(database, filter, pageQuery));
  for await (const containers of pages) {
    for (const container of containers) {
      if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
        await yieldToEventLoop();
        if (isCancelled()) return null;
        sliceStartMs = performance.now();
      }
      const readings = listFillSamples(database, container, period);
      const fromMs = Math.min(period.fromMs, readings.at(0)?.atMs ?? Infinity);
      const collectionTimesMs = listCollectionTimesMs(database, container.id, { ...period, fromMs });
      accumulator.addContainer(container, {
        readings,
        collectionTimesMs,
        dueThresholdPct: container.dueThresholdPct,
        sensorTimeoutHours,
      });
    }
  }
  return { from: filter.from, to: filter.to, timeZone, ...accumulator.computeTotals() };
}
