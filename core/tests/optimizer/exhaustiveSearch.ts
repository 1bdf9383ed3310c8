import type { FleetProblem, FleetStop } from '../../src/optimizer';

/** One stop outweighs any duration and, with fewer than ten stops, all stops of lower priorities. */
export function computeObjective(unassignedStops: readonly FleetStop[], durationSeconds: number) {
  return unassignedStops.reduce((sum, stop) => sum + 1e6 * 10 ** stop.priority, durationSeconds);
}

interface PartialRoute {
  vehicleIndex: number;
  locationIndex: number;
  elapsedSeconds: number;
  /** Null at the depot and after a disposal visit. */
  loadL: number | null;
}

/** The smallest objective over every feasible sequence of visits for every vehicle. */
export function findOptimalObjective({ matrix, stops, vehicles, disposalSites }: FleetProblem) {
  function extendRoute(
    route: PartialRoute,
    locationIndex: number,
    serviceSeconds: number,
    loadL: number | null,
  ) {
    const legSeconds = matrix.durationsSeconds[route.locationIndex * matrix.locationCount + locationIndex];
    return {
      ...route,
      locationIndex,
      loadL,
      elapsedSeconds: route.elapsedSeconds + legSeconds + serviceSeconds,
    };
  }

  function searchVehicle(vehicleIndex: number, remainingStops: readonly FleetStop[]): number {
    if (vehicleIndex === vehicles.length) return computeObjective(remainingStops, 0);
    const locationIndex = vehicles[vehicleIndex].depotLocationIndex;
    return searchRoute({ vehicleIndex, locationIndex, elapsedSeconds: 0, loadL: null }, remainingStops);
  }

  function searchRoute(route: PartialRoute, remainingStops: readonly FleetStop[]): number {
    const { stream, capacityL, shiftSeconds, depotLocationIndex } = vehicles[route.vehicleIndex];
    const loadL = route.loadL ?? 0;
    if (route.elapsedSeconds > shiftSeconds || loadL > capacityL) return Infinity;

    const objectives: number[] = [];
    for (const stop of remainingStops.filter((candidate) => candidate.stream === stream)) {
      const otherStops = remainingStops.filter((other) => other !== stop);
      const nextRoute = extendRoute(route, stop.locationIndex, stop.serviceSeconds, loadL + stop.loadL);
      objectives.push(searchRoute(nextRoute, otherStops));
    }
    if (route.loadL === null) {
      const { elapsedSeconds } = extendRoute(route, depotLocationIndex, 0, null);
      if (elapsedSeconds <= shiftSeconds) {
        objectives.push(elapsedSeconds + searchVehicle(route.vehicleIndex + 1, remainingStops));
      }
    } else {
      for (const site of disposalSites.filter((candidate) => candidate.streams.includes(stream))) {
        objectives.push(
          searchRoute(extendRoute(route, site.locationIndex, site.serviceSeconds, null), remainingStops),
        );
      }
    }
    return Math.min(...objectives);
  }

  return searchVehicle(0, stops);
}
