import { DAY_MS, MINUTE_MS } from '@fillway/core';
import { expect, test } from 'vitest';
import { startFleetServer } from '../../../server/tests/support/fleet';
import { startPhone, waitUntil } from './support/phone';
import { addDueContainers } from './support/serverActions';

async function startFleetScenario(containerCount: number) {
  const fleet = await startFleetServer();
  const containers = addDueContainers(fleet.server, containerCount);
  const phone = await startPhone(fleet.server, { hasRealPush: true });

  async function publishRoute(stops, driver = fleet.server.collector) {
    const vehicle = await fleet.addVehicle({ name: driver.name, driverUserId: driver.id });
    const planId = fleet.seedReadyPlan(
      [[vehicle, stops]],
      stops.map(({ id }) => id),
    );
    await fleet.supervisor.post(`/plans/${planId}/publish`).expect(200);
    if (driver === fleet.server.collector)
      await waitUntil(() => phone.services.route.store.getState().publishedRoute);
    await phone.services.containers.syncContainers();
  }
  return { ...fleet, containers, phone, publishRoute };
}

test('arrives as a push and opens offline after a restart', async () => {
  const { phone, containers, disposalSite, publishRoute } = await startFleetScenario(2);
  await publishRoute([containers[1], containers[0], disposalSite]);

  await phone.setNetwork('offline');
  await phone.restartApp();

  expect(phone.notificationTitles).toEqual(['Your route is ready']);
  expect(phone.stopLabels).toEqual(['C2', 'C1', 'Transfer station']);
});

test('keeps its planned order after a collection', async () => {
  const { phone, containers, publishRoute } = await startFleetScenario(3);
  await publishRoute([containers[0], containers[2], containers[1]]);

  await phone.markCollected(containers[0]);

  expect(phone.stopLabels).toEqual(['C3', 'C2']);
});

test('runs in legs of 25 stops, with its disposal visit', async () => {
  const { phone, containers, disposalSite, publishRoute } = await startFleetScenario(26);
  await publishRoute([...containers, disposalSite]);
  await phone.collectLegOffline();

  phone.services.route.loadNextLeg();

  expect(phone.stopLabels).toEqual(['C26', 'Transfer station']);
});

test('treats two visits to one disposal site as separate stops', async () => {
  const { phone, containers, disposalSite, publishRoute } = await startFleetScenario(2);
  await publishRoute([containers[0], disposalSite, containers[1], disposalSite]);
  await phone.markCollected(containers[0]);

  await phone.services.trip.finishDisposalVisit(
    phone.services.route.store.getState().route.pendingStops[0].id,
  );

  expect(phone.stopLabels).toEqual(['C2', 'Transfer station']);
});

test("keeps its stops out of another crew's Route all", async () => {
  const { server, phone, containers, publishRoute } = await startFleetScenario(2);
  await publishRoute([containers[0]], server.addUser());

  phone.services.route.routeAllDue();

  expect(phone.stopLabels).toEqual(['C2']);
});

test('loses a stop that a later plan gives to another crew', async () => {
  const { server, phone, containers, publishRoute } = await startFleetScenario(2);
  await publishRoute(containers);

  await publishRoute([containers[0]], server.addUser());

  await expect.poll(() => phone.stopLabels).toEqual(['C2']);
});

test('keeps a stop that the user added when it is fetched again', async () => {
  const { phone, containers, publishRoute } = await startFleetScenario(2);
  await publishRoute([containers[0]]);
  phone.services.route.addStop(containers[1].id);

  await phone.restartApp();

  expect(phone.stopLabels).toEqual(['C1', 'C2']);
});

test('does not replace a route that the user is driving until they ask', async () => {
  const { phone, containers, publishRoute } = await startFleetScenario(2);
  phone.services.route.addStop(containers[0].id);
  await phone.services.trip.startRoute();

  await publishRoute([containers[1]]);
  expect(phone.stopLabels).toEqual(['C1']);
  phone.services.route.followPublishedRoute();
  expect(phone.stopLabels).toEqual(['C2']);
});

test('expires after 24 hours, also offline', async () => {
  const { phone, containers, publishRoute } = await startFleetScenario(1);
  await publishRoute(containers);
  await phone.setNetwork('offline');

  await phone.advanceTime(DAY_MS + MINUTE_MS);

  expect(phone.services.route.store.getState()).toEqual({
    route: null,
    publishedRoute: null,
    laterStopCount: 0,
  });
});
