import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import { offsetFromCenter, startPhone } from './support/phone';
import {
  addDueContainer,
  addDueContainers,
  collectAsTeammate,
  replaceInventory,
} from './support/serverActions';

async function startScenario(containerCount: number) {
  const server = await startTestServer();
  const containers = addDueContainers(server, containerCount);
  const phone = await startPhone(server);
  phone.services.route.routeAllDue();
  return { server, containers, phone };
}

describe('Route all', () => {
  test('takes 25 of 60 due containers and counts the other 35', async () => {
    const { phone } = await startScenario(60);

    expect(phone.stopLabels).toHaveLength(25);
    expect(phone.services.route.store.getState().laterStopCount).toBe(35);
  });

  test('continues with the next 25 after the first leg', async () => {
    const { phone } = await startScenario(60);
    await phone.collectLegOffline();

    phone.services.route.loadNextLeg();

    expect([phone.stopLabels[0], phone.stopLabels.at(-1)]).toEqual(['C26', 'C50']);
    expect(phone.services.route.store.getState().laterStopCount).toBe(10);
  });

  test('takes only the filtered Due list', async () => {
    const server = await startTestServer();
    addDueContainer(server, 'Trash');
    addDueContainer(server, 'Recycling', 200, { stream: 'recycling' });
    const phone = await startPhone(server);
    phone.services.due.setFilters({ stream: 'recycling' });

    phone.services.route.routeAllDue();

    expect(phone.stopLabels).toEqual(['Recycling']);
  });
});

describe('the order', () => {
  test('is recomputed from the device after a collection', async () => {
    const { phone, containers } = await startScenario(4);
    await phone.device.location.moveDevice(containers[3]);

    await phone.markCollected(containers[3]);

    expect(phone.stopLabels).toEqual(['C3', 'C2', 'C1']);
  });

  test('is kept up to the last stop that the user moved', async () => {
    const { phone, containers } = await startScenario(5);
    phone.services.route.moveStop(4, 2);

    await phone.markCollected(containers[0]);

    expect(phone.stopLabels).toEqual(['C2', 'C5', 'C4', 'C3']);
  });

  test('keeps an earlier move when another stop is moved before it', async () => {
    const { phone, containers } = await startScenario(5);
    phone.services.route.moveStop(4, 0);
    phone.services.route.moveStop(1, 0);

    await phone.markCollected(containers[0]);

    expect(phone.stopLabels).toEqual(['C5', 'C4', 'C3', 'C2']);
  });

  test('ignores a move from an index that no longer exists', async () => {
    const { phone } = await startScenario(2);

    phone.services.route.moveStop(2, 0);

    expect(phone.services.route.store.getState().route.fixedStopCount).toBe(0);
  });

  test('survives a restart', async () => {
    const { phone } = await startScenario(3);
    phone.services.route.moveStop(2, 0);

    await phone.restartApp();

    expect(phone.stopLabels).toEqual(['C3', 'C1', 'C2']);
  });

  test('is improved and then fixed by Shorten route', async () => {
    const server = await startTestServer();
    addDueContainer(server, 'Near north', 1000);
    addDueContainer(server, 'South', -1500);
    addDueContainer(server, 'Far north', 4000);
    const phone = await startPhone(server);
    phone.services.route.routeAllDue();

    const { savedSeconds } = await phone.services.route.shortenRoute();

    expect(savedSeconds).toBeGreaterThan(60);
    expect(phone.stopLabels).toEqual(['South', 'Near north', 'Far north']);
    expect(phone.services.route.store.getState().route.fixedStopCount).toBe(3);
  });
});

describe('a stop', () => {
  test('leaves the route when a teammate collects it', async () => {
    const { server, phone, containers } = await startScenario(2);

    await collectAsTeammate(server, [containers[0]]);
    await phone.services.containers.syncContainers();

    expect(phone.services.route.store.getState().route).toMatchObject({
      pendingStops: [{ label: 'C2' }],
      finishedStops: [],
    });
  });

  test('returns to the route when its collection is undone', async () => {
    const { phone, containers } = await startScenario(2);
    const { collectionId } = await phone.markCollected(containers[0]);

    await phone.services.collections.undoCollection({ containerId: containers[0].id, collectionId });

    expect(phone.stopLabels).toEqual(['C1', 'C2']);
  });

  test('leaves the route when its container is retired', async () => {
    const { server, phone, containers } = await startScenario(2);

    await replaceInventory(server, [containers[1]]);
    await phone.services.containers.syncContainers();

    expect(phone.stopLabels).toEqual(['C2']);
  });

  test('follows its container to a new position', async () => {
    const { server, phone, containers } = await startScenario(2);

    await replaceInventory(server, [{ ...containers[0], ...offsetFromCenter(900) }, containers[1]]);
    await phone.services.containers.syncContainers();

    expect(phone.stopLabels).toEqual(['C2', 'C1']);
  });

  test('does not return with the next leg after the user removed it', async () => {
    const { phone, containers } = await startScenario(2);

    phone.services.route.removeStop(containers[0].id);
    phone.services.route.loadNextLeg();

    expect(phone.stopLabels).toEqual(['C2']);
  });

  test('can be added for a container that was collected earlier', async () => {
    const { server, phone, containers } = await startScenario(2);
    await collectAsTeammate(server, [containers[0]]);
    await phone.services.containers.syncContainers();

    phone.services.route.addStop(containers[0].id);
    await phone.markCollected(containers[1]);

    expect(phone.stopLabels).toEqual(['C1']);
  });

  test('cannot be added to a leg of 25', async () => {
    const { phone, containers } = await startScenario(26);

    expect(phone.services.route.addStop(containers[25].id)).toBe(false);
  });
});
