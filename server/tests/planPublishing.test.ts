import { MINUTE_MS } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { startCrewServer } from './support/crews';

describe('publishing a plan', () => {
  test('gives each driver their own route', async () => {
    const { firstCrew, secondCrew, containerA, containerB, disposalSite, publishRoutes } =
      await startCrewServer();

    await publishRoutes([
      [firstCrew.vehicle, [containerA, disposalSite]],
      [secondCrew.vehicle, [containerB, disposalSite]],
    ]);

    expect(await firstCrew.getRoute()).toMatchObject({ stops: [{ label: 'A' }, { kind: 'disposal' }] });
    expect(await secondCrew.getRoute()).toMatchObject({ stops: [{ label: 'B' }, { kind: 'disposal' }] });
  });

  test('notifies the driver once, also when the request is repeated', async () => {
    const { supervisor, firstCrew, containerA, containerB, disposalSite, publishRoutes } =
      await startCrewServer();
    const planId = await publishRoutes([[firstCrew.vehicle, [containerA, containerB, disposalSite]]]);

    await supervisor.post(`/plans/${planId}/publish`).expect(200);

    expect(await firstCrew.listPlanNotifications()).toEqual([
      { planId, vehicleName: 'Truck 1', stopCount: 2 },
    ]);
  });

  test('syncs the assignment of its containers to phones', async () => {
    const { firstCrew, containerA, publishRoutes, listSyncedContainers } = await startCrewServer();

    const containers = await listSyncedContainers(() => publishRoutes([[firstCrew.vehicle, [containerA]]]));

    expect(containers).toMatchObject([
      { label: 'A', assignment: { driverUserId: firstCrew.user.id, expiresAt: '2026-03-03T12:00:00.000Z' } },
    ]);
  });

  test('publishes nothing when a used vehicle has no driver', async () => {
    const { supervisor, firstCrew, containerA, containerB, addVehicle, seedReadyPlan } =
      await startCrewServer();
    const planId = seedReadyPlan([
      [firstCrew.vehicle, [containerA]],
      [await addVehicle({ name: 'Spare', driverUserId: null }), [containerB]],
    ]);

    const response = await supervisor.post(`/plans/${planId}/publish`).expect(422);

    expect(response.body.error.message).toBe('Spare has no driver. Give it one, then publish.');
    expect(await firstCrew.getRoute()).toBeNull();
  });

  test('refuses a disabled driver', async () => {
    const { supervisor, firstCrew, containerA, seedReadyPlan } = await startCrewServer();
    const planId = seedReadyPlan([[firstCrew.vehicle, [containerA]]]);
    await supervisor.patch(`/users/${firstCrew.user.id}`).send({ isDisabled: true }).expect(200);

    const response = await supervisor.post(`/plans/${planId}/publish`);

    expect(response.status).toBe(422);
  });

  test('uses the driver that the vehicle was given after planning', async () => {
    const { supervisor, firstCrew, secondCrew, containerA, seedReadyPlan } = await startCrewServer();
    const planId = seedReadyPlan([[firstCrew.vehicle, [containerA]]]);
    await supervisor.patch(`/vehicles/${firstCrew.vehicle.id}`).send({ driverUserId: secondCrew.user.id });

    const response = await supervisor.post(`/plans/${planId}/publish`);

    expect(response.body).toMatchObject({ status: 'published', routes: [{ driverName: 'Dana Driver' }] });
  });

  test("replaces the vehicle's previous route", async () => {
    const { supervisor, firstCrew, containerA, containerB, publishRoutes } = await startCrewServer();
    await publishRoutes([[firstCrew.vehicle, [containerA, containerB]]]);

    await publishRoutes([[firstCrew.vehicle, [containerB]]]);

    expect((await supervisor.get('/routes')).body.items).toMatchObject([{ stops: [{ label: 'B' }] }]);
    expect(await firstCrew.listPlanNotifications()).toMatchObject([{ stopCount: 2 }, { stopCount: 1 }]);
  });

  test('withdraws the route of a vehicle that the new plan leaves unused', async () => {
    const { firstCrew, secondCrew, containerA, publishRoutes } = await startCrewServer();
    await publishRoutes([[firstCrew.vehicle, [containerA]]]);

    await publishRoutes([
      [firstCrew.vehicle, []],
      [secondCrew.vehicle, [containerA]],
    ]);

    expect(await firstCrew.getRoute()).toBeNull();
    expect(await firstCrew.listPlanNotifications()).toMatchObject([{ stopCount: 1 }, { stopCount: 0 }]);
  });

  test('rules out cancelling it', async () => {
    const { supervisor, firstCrew, containerA, publishRoutes } = await startCrewServer();
    const planId = await publishRoutes([[firstCrew.vehicle, [containerA]]]);

    const response = await supervisor.post(`/plans/${planId}/cancel`);

    expect(response.status).toBe(409);
  });
});

describe('plans that share a container', () => {
  test('refuses the second of two overlapping ready plans', async () => {
    const { supervisor, firstCrew, secondCrew, containerA, containerB, seedReadyPlan, publishRoutes } =
      await startCrewServer();
    const secondPlanId = seedReadyPlan([[secondCrew.vehicle, [containerA, containerB]]]);
    await publishRoutes([[firstCrew.vehicle, [containerA]]]);

    const response = await supervisor.post(`/plans/${secondPlanId}/publish`).expect(409);

    expect(response.body.error.message).toBe(
      "The route of Truck 1 already has 1 of this plan's stops. Plan again, or withdraw that route first.",
    );
    expect(await secondCrew.getRoute()).toBeNull();
  });

  test('moves a chosen container off the other route, with the disposal visit that only it needed', async () => {
    const { firstCrew, secondCrew, containerA, containerB, disposalSite, publishRoutes } =
      await startCrewServer();
    await publishRoutes([[firstCrew.vehicle, [containerA, disposalSite, containerB, disposalSite]]]);

    await publishRoutes([[secondCrew.vehicle, [containerA]]], [containerA.id]);

    expect(await firstCrew.getRoute()).toMatchObject({ stops: [{ label: 'B' }, { kind: 'disposal' }] });
    expect(await firstCrew.listPlanNotifications()).toMatchObject([{ stopCount: 2 }, { stopCount: 1 }]);
  });

  test('withdraws a route whose remaining stops are all moved', async () => {
    const { firstCrew, secondCrew, containerA, publishRoutes } = await startCrewServer();
    await publishRoutes([[firstCrew.vehicle, [containerA]]]);

    await publishRoutes([[secondCrew.vehicle, [containerA]]], [containerA.id]);

    expect(await firstCrew.getRoute()).toBeNull();
  });

  test('lets another crew take a skipped container', async () => {
    const { server, firstCrew, secondCrew, containerA, publishRoutes } = await startCrewServer();
    await publishRoutes([[firstCrew.vehicle, [containerA]]]);
    await firstCrew.skipContainer(containerA);
    server.advanceTime(MINUTE_MS);

    await publishRoutes([[secondCrew.vehicle, [containerA]]]);

    expect(await firstCrew.getRoute()).toMatchObject({ stops: [{ label: 'A', state: 'skipped' }] });
    expect(await secondCrew.getRoute()).toMatchObject({ stops: [{ label: 'A', state: 'pending' }] });
  });

  test("lets another crew take an expired route's container", async () => {
    const { server, firstCrew, secondCrew, containerA, publishRoutes } = await startCrewServer();
    await publishRoutes([[firstCrew.vehicle, [containerA]]]);
    server.setTime('2026-03-03T12:00:00.000Z');

    await publishRoutes([[secondCrew.vehicle, [containerA]]]);

    expect(await secondCrew.getRoute()).toMatchObject({ stops: [{ label: 'A' }] });
  });
});
