import { MINUTE_MS } from '@fillway/core';
import type { ContainerSeed } from './seed';
import { startTestServer, TEST_START_TIME } from './testServer';

/** The time `minutes` after the start of the test. */
export function getTimeAt(minutes: number) {
  return new Date(Date.parse(TEST_START_TIME) + minutes * MINUTE_MS).toISOString();
}

/** A server with one container, "A", and shortcuts for its sensor, its crew and a supervisor. */
export async function startSensorScenario(seed: ContainerSeed = {}) {
  const server = await startTestServer();
  const container = server.addContainer({ externalId: 'A', label: 'Bin A', ...seed });
  const platform = server.createKeyClient();
  const supervisor = await server.signIn('supervisor');

  async function postReadings(items: object[]) {
    return (await platform.post('/ingest/readings').send({ items })).body;
  }

  /** Moves the clock to `minutes` and posts a reading of that time. */
  function reportAt(minutes: number, values: object) {
    server.setTime(getTimeAt(minutes));
    return postReadings([{ externalId: 'A', at: getTimeAt(minutes), ...values }]);
  }

  return {
    server,
    container,
    platform,
    supervisor,
    postReadings,
    reportAt,
    /** Posts a reading dated `minutes` without moving the clock. */
    reportLate: (minutes: number, values: object) =>
      postReadings([{ externalId: 'A', at: getTimeAt(minutes), ...values }]),
    async reportFills(fillPcts: number[], intervalMinutes = 60) {
      for (const [index, fillPct] of fillPcts.entries()) await reportAt(index * intervalMinutes, { fillPct });
    },
    /** Moves the clock to `minutes` and records a collection of that time. */
    async collectAt(minutes: number, overrides: object = {}) {
      server.setTime(getTimeAt(minutes));
      const collection = {
        id: crypto.randomUUID(),
        containerId: container.id,
        at: getTimeAt(minutes),
        fillAtPickup: 'full',
        ...overrides,
      };
      return (await supervisor.post('/collections').send(collection).expect(201)).body;
    },
    async addRule(eventType: string, overrides: object = {}) {
      const rule = {
        name: eventType,
        eventType,
        scopeType: 'all',
        recipients: ['role:supervisor'],
        ...overrides,
      };
      return (await supervisor.post('/alert-rules').send(rule).expect(201)).body;
    },
    getContainer: async () => (await supervisor.get(`/containers/${container.id}`)).body,
    listAlerts: async (client = supervisor) => (await client.get('/alerts?limit=1000')).body.items,
    listNotifications: async (client = supervisor) =>
      (await client.get('/notifications?afterId=0')).body.items,
  };
}
