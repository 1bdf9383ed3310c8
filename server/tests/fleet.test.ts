import { describe, expect, test } from 'vitest';
import { startFleetServer } from './support/fleet';

describe('sites', () => {
  test('lists sites by name, accepting every stream by default', async () => {
    const { supervisor } = await startFleetServer();

    const response = await supervisor.get('/sites');

    expect(response.body.items).toMatchObject([
      { name: 'Transfer station', kind: 'disposal', streams: ['trash', 'recycling'] },
      { name: 'Yard', kind: 'depot', lat: 42.37, lng: -71.11 },
    ]);
  });

  test('changes only the fields that a PATCH carries', async () => {
    const { supervisor, disposalSite } = await startFleetServer();
    await supervisor
      .patch(`/sites/${disposalSite.id}`)
      .send({ streams: ['trash'] })
      .expect(200);

    await supervisor.patch(`/sites/${disposalSite.id}`).send({ name: 'Landfill' }).expect(200);

    expect((await supervisor.get('/sites')).body.items[0]).toMatchObject({
      name: 'Landfill',
      streams: ['trash'],
    });
  });

  test('deletes a depot that has no vehicle', async () => {
    const { supervisor, depot } = await startFleetServer();

    await supervisor.delete(`/sites/${depot.id}`).expect(204);

    expect((await supervisor.get('/sites')).body.items).toMatchObject([{ name: 'Transfer station' }]);
  });

  test("refuses to delete a vehicle's depot", async () => {
    const { supervisor, depot, addVehicle } = await startFleetServer();
    await addVehicle();

    const response = await supervisor.delete(`/sites/${depot.id}`).expect(409);

    expect(response.body.error.message).toBe(
      'Yard is the depot of Truck 1. Give that vehicle another depot first.',
    );
  });

  test("refuses to turn a vehicle's depot into a disposal site", async () => {
    const { supervisor, depot, addVehicle } = await startFleetServer();
    await addVehicle();

    const response = await supervisor.patch(`/sites/${depot.id}`).send({ kind: 'disposal' });

    expect(response.status).toBe(409);
  });
});

describe('vehicles', () => {
  test('changes only the fields that a PATCH carries', async () => {
    const { server, supervisor, addVehicle } = await startFleetServer();
    const vehicle = await addVehicle({ compactionRatio: 4 });

    await supervisor.patch(`/vehicles/${vehicle.id}`).send({ shiftMinutes: 300 }).expect(200);

    expect((await supervisor.get('/vehicles')).body.items).toMatchObject([
      { shiftMinutes: 300, compactionRatio: 4, driverUserId: server.collector.id },
    ]);
  });

  test('refuses a disposal site as the depot', async () => {
    const { supervisor, disposalSite, addVehicle } = await startFleetServer();
    const vehicle = await addVehicle();

    const response = await supervisor
      .post('/vehicles')
      .send({ ...vehicle, depotSiteId: disposalSite.id })
      .expect(422);

    expect(response.body.error.details).toEqual({ field: 'depotSiteId', value: disposalSite.id });
  });

  test("returns 404 for another organisation's user as the driver", async () => {
    const { server, supervisor, addVehicle } = await startFleetServer();
    const vehicle = await addVehicle();

    const response = await supervisor
      .patch(`/vehicles/${vehicle.id}`)
      .send({ driverUserId: server.addOrganization().collector.id });

    expect(response.status).toBe(404);
  });

  test('deletes a vehicle and keeps its plans readable', async () => {
    const { supervisor, addVehicle, addDueContainer, seedReadyPlan, getPlan } = await startFleetServer();
    const vehicle = await addVehicle();
    const planId = seedReadyPlan([[vehicle, [addDueContainer('A')]]]);

    await supervisor.delete(`/vehicles/${vehicle.id}`).expect(204);

    expect((await supervisor.get('/vehicles')).body.items).toEqual([]);
    expect((await getPlan(planId)).routes).toMatchObject([{ vehicleName: 'Truck 1' }]);
  });

  test('refuses to delete a vehicle with an unfinished route', async () => {
    const { supervisor, addVehicle, addDueContainer, seedReadyPlan } = await startFleetServer();
    const vehicle = await addVehicle();
    await supervisor.post(`/plans/${seedReadyPlan([[vehicle, [addDueContainer('A')]]])}/publish`).expect(200);

    const response = await supervisor.delete(`/vehicles/${vehicle.id}`);

    expect(response.status).toBe(409);
  });
});
