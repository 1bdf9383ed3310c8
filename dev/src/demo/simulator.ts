import { setTimeout as sleep } from 'node:timers/promises';
import { type Collection, type Page, SECOND_MS } from '@fillway/core';
import type { ApiClient } from '../apiClient';
import type { SimulatedSensor } from './SimulatedSensor';

const TICK_MS = 5 * SECOND_MS;
/** Every sensor reports once in this many ticks, which is five minutes. */
const CYCLE_TICK_COUNT = 60;

interface SimulatorOptions {
  sensors: SimulatedSensor[];
  /** Posts readings with an API key, as a sensor platform does. */
  platformClient: ApiClient;
  /** Reads collections, so that a container marked collected in the app is empty at its next reading. */
  supervisorClient: ApiClient;
  signal: AbortSignal;
}

/** Posts readings until `signal` aborts. */
export async function runSimulator({
  sensors,
  platformClient,
  supervisorClient,
  signal,
}: SimulatorOptions): Promise<void> {
  const sensorByContainerId = new Map(sensors.map((sensor) => [sensor.container.id, sensor]));
  const appliedCollectionIds = new Set<string>();
  const startedAt = new Date().toISOString();

  async function applyNewCollections(): Promise<void> {
    const { items } = await supervisorClient.get<Page<Collection>>('/collections');
    for (const { id, containerId, at, undoneAt } of items) {
      if (at < startedAt || undoneAt !== null || appliedCollectionIds.has(id)) continue;
      appliedCollectionIds.add(id);
      sensorByContainerId.get(containerId)?.emptyContainer();
    }
  }

  for (let tickIndex = 0; !signal.aborted; tickIndex++) {
    await applyNewCollections();
    const now = new Date();
    const items = sensors
      .filter((_, index) => index % CYCLE_TICK_COUNT === tickIndex % CYCLE_TICK_COUNT)
      .map((sensor) => ({ at: now.toISOString(), ...sensor.takeReading(now.getTime()) }));
    if (items.length > 0) await platformClient.post('/ingest/readings', { items });
    // The timer rejects only when signal aborts, which also ends the loop.
    await sleep(TICK_MS, undefined, { signal }).catch(() => {});
  }
}
