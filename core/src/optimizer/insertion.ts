import { NodeSet } from './NodeSet';
import { NO_NODE } from './routeGraph';
import type { SearchState } from './searchState';

/** Probability of skipping a position, so that equal ruins do not always give equal routes. */
const SKIP_PROBABILITY = 0.04;
/** A stop that fits no changed trip is tried in the trips of this many nearest stops. */
const SCANNED_NEIGHBOR_COUNT = 10;
const NO_SITE = -1;

/**
 * Inserts `stop` at the feasible position with the smallest detour, if that is below
 * `detourLimitSeconds`, and returns whether it did. A detour is the added time less the stop's service.
 */
type InsertionStep = (stop: number, detourLimitSeconds: number, isFullScan: boolean) => boolean;

export function createInsertionStep({
  problem,
  graph,
  editor,
  neighbors,
  random,
}: SearchState): InsertionStep {
  const { vehicles, disposalSites } = problem;
  const { durationsSeconds, locationCount } = problem.matrix;
  const { stopCount, nextNodes, previousNodes, locations, serviceSeconds, legSeconds, loadsL } = graph;
  const { trips, vehicleIndices, stopCounts, remainingCapacitiesL, remainingShiftSeconds } = graph;
  const { changedTrips, insertStop, openTrip, getTripCount } = editor;
  const { neighborStops, neighborCount } = neighbors;
  const { drawRatio } = random;
  const lastScannedRank = Math.min(SCANNED_NEIGHBOR_COUNT, neighborCount - 1);
  const scannedTrips = new NodeSet(nextNodes.length);

  // The best position so far: before `bestNode`, or, with a `bestSiteIndex`, in a new trip after it.
  let bestDetourSeconds = 0;
  let bestNode = NO_NODE;
  let bestSiteIndex = NO_SITE;

  /** Never skips the first feasible position, so that a stop that fits is always inserted. */
  function recordPosition(detourSeconds: number, node: number, siteIndex: number): void {
    if (bestNode !== NO_NODE && drawRatio() < SKIP_PROBABILITY) return;
    bestDetourSeconds = detourSeconds;
    bestNode = node;
    bestSiteIndex = siteIndex;
  }

  function hasCapacity(trip: number, stop: number): boolean {
    return loadsL[stop] <= remainingCapacitiesL[trip] && stopCounts[trip] > 0;
  }

  function scanTrip(stop: number, trip: number): void {
    const slackSeconds = remainingShiftSeconds[vehicleIndices[trip]] - serviceSeconds[stop];
    const location = locations[stop];
    const rowOffset = location * locationCount;
    let node = trip;
    let nodeLocation = locations[node];
    do {
      const previousNode = previousNodes[node];
      const previousLocation = locations[previousNode];
      const detourSeconds =
        durationsSeconds[previousLocation * locationCount + location] +
        durationsSeconds[rowOffset + nodeLocation] -
        legSeconds[node];
      if (detourSeconds < bestDetourSeconds && detourSeconds <= slackSeconds) {
        recordPosition(detourSeconds, node, NO_SITE);
      }
      node = previousNode;
      nodeLocation = previousLocation;
    } while (node < stopCount);
  }

  function scanChangedTrips(stop: number): void {
    for (let index = 0; index < changedTrips.size; index++) {
      const trip = changedTrips.nodes[index];
      if (hasCapacity(trip, stop)) scanTrip(stop, trip);
    }
  }

  function scanNeighborTrips(stop: number): void {
    scannedTrips.clear();
    for (let rank = 1; rank <= lastScannedRank; rank++) {
      const trip = trips[neighborStops[stop * neighborCount + rank]];
      if (trip === NO_NODE || !hasCapacity(trip, stop)) continue;
      if (changedTrips.has(trip) || scannedTrips.has(trip)) continue;
      scannedTrips.add(trip);
      scanTrip(stop, trip);
    }
  }

  function scanAllTrips(stop: number): void {
    let remainingCount = getTripCount();
    for (let trip = graph.firstDisposalNode; remainingCount > 0; trip++) {
      if (stopCounts[trip] > 0) remainingCount--;
      if (hasCapacity(trip, stop)) scanTrip(stop, trip);
    }
  }

  function scanNewTripAfter(stop: number, previousNode: number): void {
    const slackSeconds = remainingShiftSeconds[vehicleIndices[previousNode]] - serviceSeconds[stop];
    const nextNode = nextNodes[previousNode];
    for (let siteIndex = 0; siteIndex < disposalSites.length; siteIndex++) {
      const site = disposalSites[siteIndex];
      const detourSeconds =
        durationsSeconds[locations[previousNode] * locationCount + locations[stop]] +
        durationsSeconds[locations[stop] * locationCount + site.locationIndex] +
        site.serviceSeconds +
        durationsSeconds[site.locationIndex * locationCount + locations[nextNode]] -
        legSeconds[nextNode];
      if (detourSeconds < bestDetourSeconds && detourSeconds <= slackSeconds) {
        recordPosition(detourSeconds, previousNode, siteIndex);
      }
    }
  }

  /** Scans a new first trip and a new last trip for each vehicle. */
  function scanNewTrips(stop: number): void {
    for (let vehicleIndex = 0; vehicleIndex < vehicles.length; vehicleIndex++) {
      if (loadsL[stop] > vehicles[vehicleIndex].capacityL) continue;
      const depotNode = stopCount + vehicleIndex;
      scanNewTripAfter(stop, depotNode);
      if (previousNodes[depotNode] !== depotNode) scanNewTripAfter(stop, previousNodes[depotNode]);
    }
  }

  return function insertAtBestPosition(stop, detourLimitSeconds, isFullScan): boolean {
    bestDetourSeconds = detourLimitSeconds;
    bestNode = NO_NODE;
    if (isFullScan) scanAllTrips(stop);
    else scanChangedTrips(stop);
    if (!isFullScan && bestNode === NO_NODE) scanNeighborTrips(stop);
    if (isFullScan || bestNode === NO_NODE) scanNewTrips(stop);
    if (bestNode === NO_NODE) return false;
    insertStop(stop, bestSiteIndex === NO_SITE ? bestNode : openTrip(bestNode, bestSiteIndex));
    return true;
  };
}
