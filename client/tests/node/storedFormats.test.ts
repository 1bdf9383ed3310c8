// Installed apps hold these values. When a format changes, add a fixture and a migration; never edit this fixture.
import { expect, test } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import fixture from './fixtures/storageVersion1.json';
import { startPhone } from './support/phone';

const SKIP_KEY = 'user/u1/queue/00000000-0000-4000-8000-000000000003';

async function startOfflineFromFixture(textsByKey: Record<string, string> = {}) {
  const phone = await startPhone(await startTestServer(), {
    user: null,
    prepareDevice(device) {
      device.network.setCondition('offline');
      for (const [storageName, values] of Object.entries(fixture)) {
        for (const [key, value] of Object.entries(values)) {
          device[storageName].values.set(key, textsByKey[key] ?? JSON.stringify(value));
        }
      }
    },
  });
  await phone.waitUntilIdle();
  return phone;
}

test('reads queue items of every kind', async () => {
  const phone = await startOfflineFromFixture();

  expect(phone.queueItems).toMatchObject([
    { kind: 'collection', syncState: 'failed', input: { note: 'Wet' } },
    { kind: 'undo', attemptCount: 2, nextAttemptAt: '2026-03-02T10:09:00.000Z' },
    { kind: 'skip', input: { reason: 'blocked' } },
    { kind: 'report', photoFileNames: ['lid.jpg'] },
  ]);
});

test.each([
  ['damaged', '{"version":1,"val'],
  ['of a newer version', JSON.stringify({ ...fixture.storage[SKIP_KEY], version: 2 })],
])('leaves a queue item that is %s in storage and reads the others', async (_, text) => {
  const phone = await startOfflineFromFixture({ [SKIP_KEY]: text });

  expect(phone.queueItems.map(({ kind }) => kind)).toEqual(['collection', 'undo', 'report']);
  expect(phone.device.storage.values.get(SKIP_KEY)).toBe(text);
});

test('reads every field of a container row', async () => {
  const phone = await startOfflineFromFixture();

  expect(phone.services.due.store.getState().dueContainers).toEqual([
    {
      id: 'c1',
      label: 'Park',
      stream: 'recycling',
      lat: 42.375,
      lng: -71.115,
      address: '1 Main Street',
      capacityL: 240,
      teamId: 't1',
      dueThresholdPct: 80,
      fillPct: 95,
      isOverflowReported: true,
      lastReadingAt: '2026-03-02T10:30:00.000Z',
      temperatureC: 12.5,
      batteryPct: 70,
      fillRatePctPerHour: 1.5,
      lastCollection: {
        id: 'k1',
        userId: 'u2',
        userName: 'Ben',
        at: '2026-03-01T08:00:00.000Z',
        fillAtPickup: 'full',
        note: 'Heavy',
        confirmedAt: '2026-03-01T09:00:00.000Z',
      },
      openReports: [],
      activeAlerts: [{ eventType: 'overflow', at: '2026-03-02T10:30:00.000Z' }],
      assignment: { driverUserId: 'u1', expiresAt: '2026-03-03T06:00:00.000Z' },
      status: 'overflow',
      isUnconfirmed: false,
      alertTypes: ['overflow'],
    },
  ]);
});

test.each([
  ['account', { user: { name: 'Ana' }, teams: [{ name: 'North' }] }],
  ['preferences', { unitSystem: 'us', navigationApp: 'waze' }],
  ['due', { filters: { alertType: 'overflow', searchText: 'park' } }],
  ['shift', { endsAt: '2026-03-02T18:00:00.000Z' }],
  ['reportDrafts', { draftsByContainerId: { c1: { description: 'Moved' } } }],
  ['route', { route: { pendingStops: [{ label: 'Park' }], finishedStops: [{ outcome: 'skipped' }] } }],
])('reads the state of %s', async (serviceName, expectedState) => {
  const phone = await startOfflineFromFixture();

  expect(phone.services[serviceName].store.getState()).toMatchObject(expectedState);
});

test('reads cached queries', async () => {
  const phone = await startOfflineFromFixture();

  expect(phone.services.queryClient.getQueryData(['alertRules'])).toEqual([{ name: 'Overflow' }]);
});

test('reads the clock offset', async () => {
  const phone = await startOfflineFromFixture();

  expect(phone.app.clock.getNow().toISOString()).toBe('2026-03-02T11:59:00.000Z');
});
