import { HOUR_MS, type Plan } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { startCrewServer } from './support/crews';

/** The first crew has the route A, disposal, B, disposal. */
async function startWithRoute() {
  const crews = await startCrewServer();
  const { firstCrew, containerA, containerB, disposalSite, supervisor } = crews;
  const planId = await crews.publishRoutes([
    [firstCrew.vehicle, [containerA, disposalSite, containerB, disposalSite]],
  ]);
  const [{ id: routeId }] = (await supervisor.get('/routes')).body.items;

  async function listStopStates() {
    const [route]: Plan['routes'] = (await supervisor.get('/routes')).body.items;
    return route.stops.map((stop) => stop.state);
  }

  return { ...crews, planId, routePath: `/routes/${routeId}`, listStopStates };
}

describe('progress', () => {
  test('keeps a disposal visit pending until the crew has worked past it', async () => {
    const { firstCrew, containerA, listStopStates } = await startWithRoute();

    await firstCrew.collectContainer(containerA);

    expect(await listStopStates()).toEqual(['collected', 'pending', 'pending', 'pending']);
  });

  test('shows collected and skipped stops, with the last disposal visit still pending', async () => {
    const { firstCrew, containerA, containerB, listStopStates } = await startWithRoute();

    await firstCrew.collectContainer(containerA);
    await firstCrew.skipContainer(containerB);

    expect(await listStopStates()).toEqual(['collected', 'collected', 'skipped', 'pending']);
  });

  test('returns a stop to pending when its collection is undone', async () => {
    const { firstCrew, containerA, listStopStates } = await startWithRoute();
    const { id, at } = await firstCrew.collectContainer(containerA);

    await firstCrew.client.post(`/collections/${id}/undo`).send({ at }).expect(200);

    expect(await listStopStates()).toEqual(['pending', 'pending', 'pending', 'pending']);
  });

  test('ignores a collection from before the plan was made', async () => {
    const { server, firstCrew, containerA, publishRoutes } = await startCrewServer();
    await firstCrew.collectContainer(containerA);
    server.advanceTime(HOUR_MS);

    await publishRoutes([[firstCrew.vehicle, [containerA]]]);

    expect(await firstCrew.getRoute()).toMatchObject({ stops: [{ state: 'pending' }] });
  });

  test('stays on the plan as it was when the route expired', async () => {
    const { server, firstCrew, containerA, containerB, planId, getPlan } = await startWithRoute();
    await firstCrew.collectContainer(containerA);
    server.advanceTime(25 * HOUR_MS);

    await firstCrew.collectContainer(containerB);

    const [{ stops }] = (await getPlan(planId)).routes;
    expect(stops.map((stop) => stop.state)).toEqual(['collected', 'pending', 'pending', 'pending']);
  });

  test.each(['collectContainer', 'skipContainer'] as const)(
    'syncs the end of the assignment after %s',
    async (action) => {
      const { firstCrew, containerA, listSyncedContainers } = await startWithRoute();

      const containers = await listSyncedContainers(() => firstCrew[action](containerA));

      expect(containers).toMatchObject([{ label: 'A', assignment: null }]);
    },
  );
});

describe('GET /me/route', () => {
  test('returns the route until 24 hours after publishing', async () => {
    const { server, firstCrew } = await startWithRoute();

    server.setTime('2026-03-03T11:59:59.999Z');
    expect(await firstCrew.getRoute()).toMatchObject({ vehicleName: 'Truck 1' });
    server.setTime('2026-03-03T12:00:00.000Z');
    expect(await firstCrew.getRoute()).toBeNull();
  });

  test("moves on to the driver's other vehicle when the newest route is finished", async () => {
    const { firstCrew, containerC, addVehicle, publishRoutes } = await startWithRoute();
    await publishRoutes([[await addVehicle({ name: 'Spare' }), [containerC]]]);
    expect(await firstCrew.getRoute()).toMatchObject({ vehicleName: 'Spare' });

    await firstCrew.collectContainer(containerC);

    expect(await firstCrew.getRoute()).toMatchObject({ vehicleName: 'Truck 1' });
  });

  test('omits a container that has been retired', async () => {
    const { supervisor, firstCrew, containerB, containerC } = await startWithRoute();
    const items = [containerB, containerC].map(({ externalId }) => ({ externalId }));

    await supervisor.post('/ingest/containers?removeMissing=true').send({ items }).expect(200);

    expect(await firstCrew.getRoute()).toMatchObject({ stops: [{ label: 'B' }, { kind: 'disposal' }] });
  });
});

describe('giving a route to another driver', () => {
  test('moves the route', async () => {
    const { supervisor, firstCrew, secondCrew, routePath } = await startWithRoute();

    await supervisor.patch(routePath).send({ driverUserId: secondCrew.user.id }).expect(200);

    expect(await firstCrew.getRoute()).toBeNull();
    expect(await secondCrew.getRoute()).toMatchObject({ vehicleName: 'Truck 1', driverName: 'Dana Driver' });
  });

  test('notifies both drivers, counting only the remaining stops', async () => {
    const { supervisor, firstCrew, secondCrew, containerA, routePath } = await startWithRoute();
    await firstCrew.collectContainer(containerA);

    await supervisor.patch(routePath).send({ driverUserId: secondCrew.user.id }).expect(200);

    expect(await firstCrew.listPlanNotifications()).toMatchObject([{ stopCount: 2 }, { stopCount: 0 }]);
    expect(await secondCrew.listPlanNotifications()).toMatchObject([{ stopCount: 1 }]);
  });

  test('syncs the new assignments to phones', async () => {
    const { supervisor, secondCrew, routePath, listSyncedContainers } = await startWithRoute();
    const assignment = { driverUserId: secondCrew.user.id };

    const containers = await listSyncedContainers(() => supervisor.patch(routePath).send(assignment));

    expect(containers).toMatchObject([{ assignment }, { assignment }]);
  });
});

describe('withdrawing a route', () => {
  test('takes it from the driver, who is notified', async () => {
    const { supervisor, firstCrew, routePath } = await startWithRoute();

    await supervisor.delete(routePath).expect(204);

    expect(await firstCrew.getRoute()).toBeNull();
    expect(await firstCrew.listPlanNotifications()).toMatchObject([{ stopCount: 2 }, { stopCount: 0 }]);
  });

  test('syncs the end of its assignments to phones', async () => {
    const { supervisor, routePath, listSyncedContainers } = await startWithRoute();

    const containers = await listSyncedContainers(() => supervisor.delete(routePath));

    expect(containers).toMatchObject([{ assignment: null }, { assignment: null }]);
  });
});
