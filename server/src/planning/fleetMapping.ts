import {
  type DurationMatrix,
  type FleetProblem,
  type FleetRoute,
  type FleetVisit,
  type Plan,
  type PlanStop,
  type Position,
  type Site,
  type UnassignedStop,
  type UnassignedStopReason,
  type Vehicle,
  UNREACHABLE_SECONDS,
} from '@fillway/core';
import type { PlanJob, RouteSnapshot } from './planJob';

type UnassignedContainer = Plan['unassignedContainers'][number];

const SECONDS_PER_MINUTE = 60;

const REASON_BY_STOP_REASON: Record<UnassignedStopReason, UnassignedContainer['reason']> = {
  no_vehicle_for_stream: 'no_vehicle',
  no_disposal_site: 'no_disposal_site',
  exceeds_capacity: 'over_capacity',
  shift_limit: 'shift_full',
};

/** The locations in matrix order: sites, then containers. */
export function listLocations({ sites, containers }: PlanJob): Position[] {
  return [...sites, ...containers];
}

function listDisposalSites({ sites }: PlanJob): Site[] {
  return sites.filter((site) => site.kind === 'disposal');
}

function findDepotIndex({ sites }: PlanJob, vehicle: Vehicle): number {
  return sites.findIndex((site) => site.id === vehicle.depotSiteId);
}

export function buildFleetProblem(job: PlanJob, matrix: DurationMatrix): FleetProblem {
  return {
    matrix,
    stops: job.containers.map(({ loadL, stream, priority }, containerIndex) => ({
      locationIndex: job.sites.length + containerIndex,
      loadL,
      stream,
      priority,
      serviceSeconds: job.serviceSeconds,
    })),
    vehicles: job.vehicles.map((vehicle) => ({
      depotLocationIndex: findDepotIndex(job, vehicle),
      stream: vehicle.stream,
      capacityL: Math.round(vehicle.capacityL * vehicle.compactionRatio),
      shiftSeconds: vehicle.shiftMinutes * SECONDS_PER_MINUTE,
    })),
    disposalSites: listDisposalSites(job).map((site) => ({
      locationIndex: job.sites.indexOf(site),
      streams: site.streams,
      serviceSeconds: job.disposalSeconds,
    })),
  };
}

function describeLocation(
  job: PlanJob,
  visit: FleetVisit,
): Pick<PlanStop, 'id' | 'label' | 'address' | 'lat' | 'lng'> {
  if (visit.kind === 'container') {
    const { id, label, address, lat, lng } = job.containers[visit.index];
    return { id, label, address, lat, lng };
  }
  const { id, name, lat, lng } = listDisposalSites(job)[visit.index];
  return { id, label: name, address: null, lat, lng };
}

export function describeRoute(job: PlanJob, route: FleetRoute): RouteSnapshot {
  const vehicle = job.vehicles[route.vehicleIndex];
  const { name, lat, lng } = job.sites[findDepotIndex(job, vehicle)];
  return {
    vehicleId: vehicle.id,
    vehicleName: vehicle.name,
    stream: vehicle.stream,
    capacityL: vehicle.capacityL,
    depot: { name, lat, lng },
    durationSeconds: route.durationSeconds,
    drivingSeconds: route.drivingSeconds,
    stops: route.visits.map((visit) => ({
      kind: visit.kind,
      ...describeLocation(job, visit),
      arrivalSeconds: visit.arrivalSeconds,
      loadL: Math.round(visit.loadL / vehicle.compactionRatio),
      state: 'pending',
    })),
  };
}

/** False for a location on a fragment of road that a truck cannot both enter from a depot and leave again. */
function isConnectedToDepot({ matrix, vehicles }: FleetProblem, locationIndex: number): boolean {
  const { locationCount, durationsSeconds } = matrix;
  return vehicles.some(
    ({ depotLocationIndex }) =>
      durationsSeconds[depotLocationIndex * locationCount + locationIndex] < UNREACHABLE_SECONDS &&
      durationsSeconds[locationIndex * locationCount + depotLocationIndex] < UNREACHABLE_SECONDS,
  );
}

export function describeUnassignedStop(
  job: PlanJob,
  problem: FleetProblem,
  { stopIndex, reason }: UnassignedStop,
): UnassignedContainer {
  const { id, label } = job.containers[stopIndex];
  const isConnected = isConnectedToDepot(problem, problem.stops[stopIndex].locationIndex);
  return { containerId: id, label, reason: isConnected ? REASON_BY_STOP_REASON[reason] : 'off_road_network' };
}
