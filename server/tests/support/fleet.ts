import {
  offsetPosition,
  planSchema,
  type Container,
  type PlanRequest,
  type PlanStop,
  type Site,
  type Vehicle,
} from '@fillway/core';
import { vi } from 'vitest';
import { createId } from '../../src/database/ids';
import { insertRunningPlan, markPlanReady } from '../../src/models/planModel';
import { insertRoutes } from '../../src/models/routeModel';
import type { PlanResult } from '../../src/planning/planJob';
import type { ContainerSeed } from './seed';
import { startTestServer } from './testServer';

export const DEPOT_POSITION = { lat: 42.37, lng: -71.11 };

export function offsetFromDepot(northMeters: number, eastMeters: number) {
  return offsetPosition(DEPOT_POSITION, northMeters, eastMeters);
}

function buildStop(location: Container | Site, stopIndex: number): PlanStop {
  const { id, lat, lng } = location;
  const common = {
    id,
    lat,
    lng,
    address: null,
    arrivalSeconds: stopIndex * 60,
    loadL: 0,
    state: 'pending' as const,
  };
  return 'kind' in location
    ? { ...common, kind: 'disposal', label: location.name }
    : { ...common, kind: 'container', label: location.label };
}

function buildRoute(vehicle: Vehicle, locations: (Container | Site)[]): PlanResult['routes'][number] {
  const snapshot = {
    vehicleId: vehicle.id,
    vehicleName: vehicle.name,
    stream: vehicle.stream,
    capacityL: vehicle.capacityL,
    depot: { name: 'Yard', ...DEPOT_POSITION },
    durationSeconds: 0,
    drivingSeconds: 0,
    stops: locations.map(buildStop),
  };
  return { snapshot, path: [] };
}

/** A test server with a signed-in supervisor, a depot, and a disposal site 1 km north of it. */
export async function startFleetServer() {
  const server = await startTestServer();
  const supervisor = await server.signIn('supervisor');

  async function addSite(site: Partial<Site>): Promise<Site> {
    return (await supervisor.post('/sites').send(site).expect(201)).body;
  }
  const depot = await addSite({ name: 'Yard', kind: 'depot', ...DEPOT_POSITION });
  const disposalSite = await addSite({
    name: 'Transfer station',
    kind: 'disposal',
    ...offsetFromDepot(1000, 0),
  });

  async function addVehicle(overrides: Partial<Vehicle> = {}): Promise<Vehicle> {
    const vehicle = {
      name: 'Truck 1',
      stream: 'trash',
      capacityL: 12_000,
      shiftMinutes: 480,
      depotSiteId: depot.id,
      driverUserId: server.collector.id,
      ...overrides,
    };
    return (await supervisor.post('/vehicles').send(vehicle).expect(201)).body;
  }

  function addDueContainer(label: string, overrides: ContainerSeed = {}) {
    return server.addContainer({ label, fillPct: 90, ...offsetFromDepot(500, 0), ...overrides });
  }

  async function startPlan(request: PlanRequest): Promise<string> {
    return (
      await supervisor
        .post('/plans')
        .send({ timeLimitSeconds: 0.1, ...request })
        .expect(202)
    ).body.id;
  }

  async function getPlan(planId: string) {
    return planSchema.strict().parse((await supervisor.get(`/plans/${planId}`).expect(200)).body);
  }

  /** Starts a plan and resolves when it is no longer running. */
  async function computePlan(request: PlanRequest) {
    const planId = await startPlan(request);
    await vi.waitUntil(async () => (await getPlan(planId)).status !== 'running', { timeout: 25_000 });
    return getPlan(planId);
  }

  /** Stores a ready plan with exactly these routes, without running the optimiser. */
  function seedReadyPlan(
    stopsByVehicle: [Vehicle, (Container | Site)[]][],
    chosenContainerIds: string[] = [],
  ) {
    const { database, orgId } = server;
    const id = createId();
    const routes = stopsByVehicle
      .filter(([, stops]) => stops.length > 0)
      .map(([vehicle, stops]) => buildRoute(vehicle, stops));
    insertRunningPlan(database, orgId, {
      id,
      travelTimeSource: 'estimate',
      containerCount: 0,
      createdAt: server.context.clock().toISOString(),
      vehicleIds: stopsByVehicle.map(([vehicle]) => vehicle.id),
      chosenContainerIds,
    });
    insertRoutes(database, orgId, id, routes);
    markPlanReady(database, orgId, id, {
      status: 'ready',
      routes,
      unassignedContainers: [],
      drivingSeconds: 0,
      baselineDrivingSeconds: 0,
    });
    return id;
  }

  return {
    server,
    supervisor,
    depot,
    disposalSite,
    addVehicle,
    addDueContainer,
    startPlan,
    getPlan,
    computePlan,
    seedReadyPlan,
  };
}

export function listStopLabels({ stops }: { stops: PlanStop[] }) {
  return stops.map((stop) => stop.label);
}
