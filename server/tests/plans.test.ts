import { describe, expect, test, vi } from 'vitest';
import { listStopLabels, offsetFromDepot, startFleetServer } from './support/fleet';

describe('a finished plan', () => {
  test('times each stop on straight-line estimates when no roads are imported', async () => {
    const { addVehicle, addDueContainer, computePlan } = await startFleetServer();
    const vehicle = await addVehicle();
    addDueContainer('Far', offsetFromDepot(750, 0));
    addDueContainer('Near', offsetFromDepot(250, 0));

    const plan = await computePlan({ vehicleIds: [vehicle.id] });

    expect(plan).toMatchObject({
      status: 'ready',
      progressPct: 100,
      travelTimeSource: 'estimate',
      drivingSeconds: 400,
      routes: [
        {
          driverName: 'Cleo Collector',
          durationSeconds: 1480,
          stops: [
            { kind: 'container', label: 'Near', arrivalSeconds: 50, loadL: 216 },
            { kind: 'container', label: 'Far', arrivalSeconds: 240, loadL: 432 },
            { kind: 'disposal', label: 'Transfer station', arrivalSeconds: 380, loadL: 0 },
          ],
        },
      ],
    });
  });

  test('reports the driving time of nearest-neighbour order as the baseline', async () => {
    const { addVehicle, addDueContainer, computePlan } = await startFleetServer();
    const vehicle = await addVehicle();
    addDueContainer('Nearest', offsetFromDepot(250, 0));
    addDueContainer('Behind the depot', offsetFromDepot(-500, 0));

    const plan = await computePlan({ vehicleIds: [vehicle.id] });

    expect(plan).toMatchObject({ drivingSeconds: 600, baselineDrivingSeconds: 700 });
  });

  test('serves 40 full containers of 1,200 L with one 25,000 L truck and two disposal visits', async () => {
    const { addVehicle, addDueContainer, computePlan } = await startFleetServer();
    const vehicle = await addVehicle({ capacityL: 25_000 });
    for (let index = 0; index < 40; index += 1) {
      addDueContainer(`C${index}`, { fillPct: 100, capacityL: 1200, ...offsetFromDepot(300, index * 50) });
    }

    const [{ stops }] = (await computePlan({ vehicleIds: [vehicle.id] })).routes;

    const tripKinds = [...Array(20).fill('container'), 'disposal'];
    expect(stops.map((stop) => stop.kind)).toEqual([...tripKinds, ...tripKinds]);
  });

  test('serves overflowing containers first and lists the rest when the shift is too short', async () => {
    const { addVehicle, addDueContainer, computePlan } = await startFleetServer();
    // 400 s of driving and 900 s of disposal leave time for two stops of 90 s.
    const vehicle = await addVehicle({ shiftMinutes: 25 });
    addDueContainer('Due', { fillPct: 85, ...offsetFromDepot(100, 0) });
    addDueContainer('Nearly full', { fillPct: 99, ...offsetFromDepot(200, 0) });
    addDueContainer('Full', { fillPct: 100, ...offsetFromDepot(300, 0) });
    addDueContainer('Overflow reported', {
      fillPct: 60,
      isOverflowReported: true,
      ...offsetFromDepot(400, 0),
    });

    const plan = await computePlan({ vehicleIds: [vehicle.id] });

    expect(listStopLabels(plan.routes[0])).toEqual(['Full', 'Overflow reported', 'Transfer station']);
    expect(plan.unassignedContainers.map(({ label, reason }) => `${label}: ${reason}`).sort()).toEqual([
      'Due: shift_full',
      'Nearly full: shift_full',
    ]);
  });

  test('gives the reason for each container that no vehicle can take', async () => {
    const { addVehicle, addDueContainer, computePlan } = await startFleetServer();
    const vehicle = await addVehicle({ capacityL: 1000 });
    addDueContainer('Glass', { id: 'a', stream: 'recycling' });
    addDueContainer('Skip', { id: 'b', capacityL: 5000 });

    const plan = await computePlan({ vehicleIds: [vehicle.id] });

    expect(plan.unassignedContainers).toEqual([
      { containerId: 'a', label: 'Glass', reason: 'no_vehicle' },
      { containerId: 'b', label: 'Skip', reason: 'over_capacity' },
    ]);
  });

  test("counts load in litres of the vehicle's body, after compaction", async () => {
    const { addVehicle, addDueContainer, computePlan } = await startFleetServer();
    const vehicle = await addVehicle({ capacityL: 1000, compactionRatio: 4 });
    addDueContainer('Skip', { fillPct: 100, capacityL: 3000 });

    const plan = await computePlan({ vehicleIds: [vehicle.id] });

    expect(plan.routes[0].stops[0]).toMatchObject({ label: 'Skip', loadL: 750 });
  });

  test('has no routes when nothing is due', async () => {
    const { addVehicle, computePlan } = await startFleetServer();
    const vehicle = await addVehicle();

    const plan = await computePlan({ vehicleIds: [vehicle.id] });

    expect(plan).toMatchObject({ status: 'ready', containerCount: 0, routes: [], drivingSeconds: 0 });
  });

  test("takes only the withdrawn route's stops after a breakdown", async () => {
    const { supervisor, addVehicle, addDueContainer, seedReadyPlan, computePlan } = await startFleetServer();
    const [brokenTruck, workingTruck, spareTruck] = [
      await addVehicle(),
      await addVehicle(),
      await addVehicle(),
    ];
    const planId = seedReadyPlan([
      [brokenTruck, [addDueContainer('A')]],
      [workingTruck, [addDueContainer('B')]],
    ]);
    await supervisor.post(`/plans/${planId}/publish`).expect(200);
    const [brokenRoute] = (await supervisor.get('/routes')).body.items;
    await supervisor.delete(`/routes/${brokenRoute.id}`).expect(204);

    const plan = await computePlan({ vehicleIds: [spareTruck.id] });

    expect(plan.routes.map(listStopLabels)).toEqual([['A', 'Transfer station']]);
  });
});

describe('starting a plan', () => {
  test("includes the stops of the vehicle's own published route", async () => {
    const { supervisor, addVehicle, addDueContainer, seedReadyPlan, startPlan, getPlan } =
      await startFleetServer();
    const vehicle = await addVehicle();
    await supervisor.post(`/plans/${seedReadyPlan([[vehicle, [addDueContainer('A')]]])}/publish`).expect(200);

    const plan = await getPlan(await startPlan({ vehicleIds: [vehicle.id] }));

    expect(plan.containerCount).toBe(1);
  });

  test('counts a repeated id once', async () => {
    const { server, addVehicle, startPlan, getPlan } = await startFleetServer();
    const vehicle = await addVehicle();
    const container = server.addContainer();

    const planId = await startPlan({
      vehicleIds: [vehicle.id, vehicle.id],
      containerIds: [container.id, container.id],
    });

    expect(await getPlan(planId)).toMatchObject({ vehicleCount: 1, containerCount: 1 });
  });

  test("returns 404 for another organisation's container", async () => {
    const { server, supervisor, addVehicle } = await startFleetServer();
    const vehicle = await addVehicle();
    const container = server.addOrganization().addContainer();

    const response = await supervisor
      .post('/plans')
      .send({ vehicleIds: [vehicle.id], containerIds: [container.id] });

    expect(response.status).toBe(404);
  });

  test('refuses more than 5,000 due containers and names the limit', async () => {
    const { supervisor, addVehicle, addDueContainer } = await startFleetServer();
    const vehicle = await addVehicle();
    for (let index = 0; index < 5001; index += 1) addDueContainer(`C${index}`);

    const response = await supervisor
      .post('/plans')
      .send({ vehicleIds: [vehicle.id] })
      .expect(422);

    expect(response.body.error.details).toEqual({ stopCount: 5001, limit: 5000 });
  });
});

describe('a running plan', () => {
  async function startLongPlan() {
    const fleet = await startFleetServer();
    const request = { vehicleIds: [(await fleet.addVehicle()).id], timeLimitSeconds: 300 };
    // The search ends early on a plan of only a few stops.
    for (let index = 0; index < 90; index += 1)
      fleet.addDueContainer(`C${index}`, offsetFromDepot(index * 50, 100));
    return { ...fleet, request, planId: await fleet.startPlan(request) };
  }

  test('reports its progress', async () => {
    const { getPlan, planId } = await startLongPlan();

    await vi.waitUntil(async () => (await getPlan(planId)).progressPct > 0, { timeout: 25_000 });

    expect(await getPlan(planId)).toMatchObject({ status: 'running', routes: [], drivingSeconds: null });
  });

  test('frees its slot for the next plan when it is cancelled', async () => {
    const { supervisor, request, planId, startPlan, computePlan } = await startLongPlan();
    await startPlan(request);

    await supervisor.post(`/plans/${planId}/cancel`).expect(200);
    await computePlan({ vehicleIds: request.vehicleIds });

    expect((await supervisor.get('/plans')).body.items).toMatchObject([
      { status: 'ready' },
      { status: 'running' },
      { status: 'cancelled' },
    ]);
  });

  test('cannot be published', async () => {
    const { supervisor, planId } = await startLongPlan();

    const response = await supervisor.post(`/plans/${planId}/publish`);

    expect(response.status).toBe(409);
  });

  test('is marked failed by a restart', async () => {
    const { server, getPlan, planId } = await startLongPlan();

    await server.restart();

    expect(await getPlan(planId)).toMatchObject({
      status: 'failed',
      failureReason: 'The server restarted while this plan was running. Plan again.',
    });
  });

  test('counts towards a limit of five at once', async () => {
    const { supervisor, request, startPlan } = await startLongPlan();
    for (let index = 0; index < 4; index += 1) await startPlan(request);

    const response = await supervisor.post('/plans').send(request);

    expect(response.status).toBe(429);
  });
});
