import type { VisitTarget } from './solution';
import type { StreamProblem } from './streamProblem';
import { UNREACHABLE_SECONDS } from './types';

export const NO_NODE = -1;

/**
 * Each vehicle's route as a circular doubly linked list. Nodes are numbered stops first, then one depot
 * node per vehicle, then a pool of disposal nodes. A trip is a run of stops and the disposal node that
 * ends it, and is identified by that node. All arrays but `remainingShiftSeconds` are indexed by node.
 */
export interface RouteGraph {
  stopCount: number;
  firstDisposalNode: number;
  nextNodes: Int32Array;
  previousNodes: Int32Array;
  locations: Int32Array;
  serviceSeconds: Int32Array;
  /** Driving time from the previous node. */
  legSeconds: Int32Array;
  /** Of a stop. */
  loadsL: Int32Array;
  /** Of a stop: its trip, or `NO_NODE` while it is on no route. */
  trips: Int32Array;
  /** Of a trip or a depot node. */
  vehicleIndices: Int32Array;
  /** Of a trip. */
  siteIndices: Int32Array;
  /** Of a trip; 0 for an unused disposal node. */
  stopCounts: Int32Array;
  /** Of a trip. */
  remainingCapacitiesL: Int32Array;
  /** Indexed by vehicle. */
  remainingShiftSeconds: Int32Array;
}

/** The arrays that determine every route. */
export type RouteSnapshot = Pick<RouteGraph, 'nextNodes' | 'siteIndices'>;

/** A graph in which every route is empty. */
export function createRouteGraph({ stops, vehicles }: StreamProblem): RouteGraph {
  const firstDisposalNode = stops.length + vehicles.length;
  // A transaction can close and open one trip per stop, and move one more, before any node is reused.
  const nodeCount = firstDisposalNode + 2 * stops.length + 1;
  const graph: RouteGraph = {
    stopCount: stops.length,
    firstDisposalNode,
    nextNodes: new Int32Array(nodeCount),
    previousNodes: new Int32Array(nodeCount),
    locations: new Int32Array(nodeCount),
    serviceSeconds: new Int32Array(nodeCount),
    legSeconds: new Int32Array(nodeCount),
    loadsL: Int32Array.from(stops, (stop) => stop.loadL),
    trips: new Int32Array(stops.length).fill(NO_NODE),
    vehicleIndices: new Int32Array(nodeCount),
    siteIndices: new Int32Array(nodeCount),
    stopCounts: new Int32Array(nodeCount),
    remainingCapacitiesL: new Int32Array(nodeCount),
    remainingShiftSeconds: Int32Array.from(vehicles, (vehicle) =>
      Math.min(vehicle.shiftSeconds, UNREACHABLE_SECONDS - 1),
    ),
  };
  stops.forEach((stop, node) => {
    graph.locations[node] = stop.locationIndex;
    graph.serviceSeconds[node] = stop.serviceSeconds;
  });
  vehicles.forEach((vehicle, vehicleIndex) => {
    const depotNode = stops.length + vehicleIndex;
    graph.nextNodes[depotNode] = depotNode;
    graph.previousNodes[depotNode] = depotNode;
    graph.locations[depotNode] = vehicle.depotLocationIndex;
    graph.vehicleIndices[depotNode] = vehicleIndex;
  });
  return graph;
}

export function listVisitTargets(
  { stops, disposalSites }: StreamProblem,
  { nextNodes, siteIndices }: RouteSnapshot,
  vehicleIndex: number,
): VisitTarget[] {
  const depotNode = stops.length + vehicleIndex;
  const targets: VisitTarget[] = [];
  for (let node = nextNodes[depotNode]; node !== depotNode; node = nextNodes[node]) {
    targets.push(
      node < stops.length
        ? { kind: 'container', index: stops[node].problemIndex }
        : { kind: 'disposal', index: disposalSites[siteIndices[node]].problemIndex },
    );
  }
  return targets;
}
