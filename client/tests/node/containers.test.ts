import { HOUR_MS, MINUTE_MS } from '@fillway/core';
import { describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import { listLabels, offsetFromCenter, startPhone, type TestPhone } from './support/phone';
import { addDueContainer, addDueContainers, postReading, replaceInventory } from './support/serverActions';

async function startScenario() {
  const server = await startTestServer();
  const containers = addDueContainers(server, 3);
  const phone = await startPhone(server);
  await phone.advanceTime(MINUTE_MS);
  return { server, containers, phone };
}

async function restartOffline(phone: TestPhone) {
  await phone.setNetwork('offline');
  await phone.restartApp();
}

describe('the Due list', () => {
  test('is sorted again when the device moves', async () => {
    const { phone } = await startScenario();

    await phone.device.location.moveDevice(offsetFromCenter(240));

    expect(phone.dueLabels).toEqual(['C2', 'C3', 'C1']);
  });

  test('is sorted by the position reached in the background when the app returns', async () => {
    const { phone } = await startScenario();
    await phone.services.shift.startShift();
    await phone.setForeground(false);
    await phone.device.location.moveDevice(offsetFromCenter(400));

    await phone.setForeground(true);

    expect(phone.dueLabels).toEqual(['C3', 'C2', 'C1']);
  });

  test('is sorted by fill level when the location permission is denied', async () => {
    const server = await startTestServer();
    addDueContainer(server, 'Near', 100, { fillPct: 85 });
    addDueContainer(server, 'Full', 900, { fillPct: 100 });

    const phone = await startPhone(server, {
      prepareDevice: ({ location }) => (location.permissionStatus = 'denied'),
    });

    expect(phone.dueLabels).toEqual(['Full', 'Near']);
  });

  test('matches search words in label and address, ignoring case and accents', async () => {
    const server = await startTestServer();
    addDueContainer(server, 'Plaza', 100, { address: 'Avenida Perón 12' });
    addDueContainer(server, 'Plaza norte', 200, { address: 'Calle Florida 3' });
    const phone = await startPhone(server);

    phone.services.due.setFilters({ searchText: ' PERON plaza' });

    expect(phone.dueLabels).toEqual(['Plaza']);
  });

  test('filters by team', async () => {
    const server = await startTestServer();
    const teamId = server.addTeam().id;
    addDueContainer(server, 'Default');
    addDueContainer(server, 'North', 200, { teamId });
    const phone = await startPhone(server);

    phone.services.due.setFilters({ teamId });

    expect(phone.dueLabels).toEqual(['North']);
  });

  test('lists a collection under "Check these" after six hours without a reading', async () => {
    const { phone, containers } = await startScenario();
    await phone.markCollected(containers[0]);
    await phone.setNetwork('offline');

    await phone.advanceTime(6 * HOUR_MS);

    expect(listLabels(phone.services.due.store.getState().unconfirmedContainers)).toEqual(['C1']);
  });
});

describe('a sync', () => {
  test('replaces only the objects of changed containers', async () => {
    const { server, phone, containers } = await startScenario();
    const previousContainers = phone.services.due.store.getState().dueContainers;

    await postReading(server, containers[1], { fillPct: 100 });
    await phone.services.containers.syncContainers();

    const { dueContainers } = phone.services.due.store.getState();
    expect(dueContainers.map((container, index) => container === previousContainers[index])).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('adds a new container', async () => {
    const { server, phone } = await startScenario();

    addDueContainer(server, 'New', 150);
    await phone.services.containers.syncContainers();

    expect(phone.dueLabels).toEqual(['C1', 'New', 'C2', 'C3']);
  });

  test('reads every page', async () => {
    const { server, phone } = await startScenario();
    const { api } = phone.services;
    const { getContainerPage } = api;
    vi.spyOn(api, 'getContainerPage').mockImplementation((query) => getContainerPage({ ...query, limit: 2 }));

    addDueContainers(server, 5);
    await phone.services.containers.syncContainers();

    expect(phone.dueLabels).toHaveLength(8);
  });

  test('keeps the list and its time when the server is unreachable', async () => {
    const { phone } = await startScenario();
    await phone.setNetwork('unreachable');
    await phone.advanceTime(HOUR_MS);

    await phone.services.containers.syncContainers();

    expect(phone.services.containers.store.getState()).toMatchObject({
      items: { length: 3 },
      hasSyncError: true,
      syncedAt: '2026-03-02T12:01:00.000Z',
    });
  });
});

describe('the cache', () => {
  /** Fills three chunks, of which a storage of 250,000 bytes takes one. */
  async function startLargeScenario(capacityBytes: number) {
    const server = await startTestServer();
    server.database.transaction(() =>
      Array.from({ length: 1000 }, () => server.addContainer({ fillPct: 10 })),
    )();
    const dueContainer = addDueContainer(server, 'Due', 100, { id: 'ffffffffffffffff' });
    const phone = await startPhone(server, {
      prepareDevice: ({ storage }) => (storage.capacityBytes = capacityBytes),
    });
    return { server, dueContainer, phone };
  }

  async function getCursorAfterRestart(phone: TestPhone) {
    phone.requests.length = 0;
    await phone.restartApp();
    return phone.listRequests('GET /containers')[0].params.updatedSince;
  }

  test('holds changes and removals for an offline start', async () => {
    const { server, phone, containers } = await startScenario();
    await postReading(server, containers[0], { fillPct: 10 });
    await replaceInventory(server, containers.slice(0, 2));
    await phone.services.containers.syncContainers();

    await restartOffline(phone);

    expect(phone.dueLabels).toEqual(['C2']);
  });

  test('ages a status without a sync', async () => {
    const server = await startTestServer();
    const container = server.addContainer({ fillPct: 40 });
    const phone = await startPhone(server);
    await phone.setNetwork('offline');

    await phone.advanceTime(7 * HOUR_MS);

    expect(phone.findContainer(container).status).toBe('offline');
  });

  test('yields to the event loop while it ages more than 2,000 containers', async () => {
    const server = await startTestServer();
    server.database.transaction(() =>
      Array.from({ length: 2001 }, () => server.addContainer({ fillPct: 40 })),
    )();
    const phone = await startPhone(server);
    await phone.setNetwork('offline');
    const countOffline = () =>
      phone.services.containers.store.getState().items.filter(({ status }) => status === 'offline').length;

    await phone.advanceTime(7 * HOUR_MS);
    expect(countOffline()).toBe(0);
    await phone.advanceTime(0);
    expect(countOffline()).toBe(2001);
  });

  test('supplies the cursor after a restart', async () => {
    const { phone } = await startScenario();

    expect(await getCursorAfterRestart(phone)).toBe('2026-03-02T12:01:00.000Z');
  });

  test('is compacted after 100 deltas', async () => {
    const { phone } = await startScenario();
    const emptyPage = { items: [], removedIds: [], nextCursor: null, serverTime: '2026-03-02T12:01:00.000Z' };
    vi.spyOn(phone.services.api, 'getContainerPage').mockResolvedValue(emptyPage);

    for (let index = 0; index < 100; index++) await phone.services.containers.syncContainers();
    await restartOffline(phone);

    expect(phone.device.storage.values.size).toBeLessThan(10);
    expect(phone.dueLabels).toEqual(['C1', 'C2', 'C3']);
  });

  test('keeps the due containers when not all fit', async () => {
    const { phone } = await startLargeScenario(250_000);

    await restartOffline(phone);

    expect(phone.services.containers.store.getState().items).toHaveLength(500);
    expect(phone.dueLabels).toEqual(['Due']);
  });

  test('supplies no cursor when not all containers fit', async () => {
    const { phone } = await startLargeScenario(250_000);

    expect(await getCursorAfterRestart(phone)).toBeUndefined();
  });

  test('supplies no cursor when a chunk is damaged', async () => {
    const { server, phone } = await startLargeScenario(6_000_000);

    phone.device.storage.values.set(`cache/${server.collector.id}/containers/1`, '{"version":1,"val');

    expect(await getCursorAfterRestart(phone)).toBeUndefined();
  });

  test('is evicted when a full storage has no room for a queued item', async () => {
    const { phone, dueContainer } = await startLargeScenario(6_000_000);
    await phone.setNetwork('offline');
    phone.device.storage.capacityBytes = phone.device.storage.getSizeBytes();

    await phone.markCollected(dueContainer);
    await phone.restartApp();

    expect(phone.queueItems).toMatchObject([{ kind: 'collection', containerLabel: 'Due' }]);
  });

  test('costs no queued item when all of it is unreadable', async () => {
    const { phone, containers } = await startScenario();
    await phone.setNetwork('offline');
    await phone.markCollected(containers[0]);
    const { values } = phone.device.storage;
    for (const key of values.keys()) if (key.startsWith('cache/')) values.set(key, 'x'.repeat(2_100_000));

    await phone.restartApp();

    expect(phone.queueItems).toMatchObject([{ kind: 'collection', containerLabel: 'C1' }]);
  });

  test('is removed when another user signs in', async () => {
    const { server, phone } = await startScenario();

    await phone.app.session.signOut();
    await phone.signIn(server.supervisor);

    const keys = await phone.device.storage.getAllKeys();
    expect(keys.filter((key) => key.startsWith(`cache/${server.collector.id}`))).toEqual([]);
  });
});
