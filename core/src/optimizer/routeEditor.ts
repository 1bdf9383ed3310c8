import { NodeSet } from './NodeSet';
import { NO_NODE, type RouteGraph } from './routeGraph';
import type { StreamProblem } from './streamProblem';

/** The only writer of a `RouteGraph`. Edits take constant time and form a transaction. */
export interface RouteEditor {
  /** Trips that gained or lost a stop in this transaction, closed ones included. */
  changedTrips: NodeSet;
  /** Inserts `stop` before `nextNode`, which is a stop or a disposal node. */
  insertStop: (stop: number, nextNode: number) => void;
  /** Also closes the stop's trip if that leaves it empty. */
  removeStop: (stop: number) => void;
  /** Returns a new empty trip after `previousNode`, which is a depot node or a disposal node. */
  openTrip: (previousNode: number, siteIndex: number) => number;
  getTripCount: () => number;
  /** Change of the summed route durations in this transaction. */
  getAddedSeconds: () => number;
  commitChanges: () => void;
  rollBackChanges: () => void;
}

export function createRouteEditor(problem: StreamProblem, graph: RouteGraph): RouteEditor {
  const { durationsSeconds, locationCount } = problem.matrix;
  const { stopCount, nextNodes, previousNodes, locations, serviceSeconds, legSeconds, loadsL } = graph;
  const { trips, vehicleIndices, stopCounts, remainingCapacitiesL, remainingShiftSeconds } = graph;
  const nodeCount = nextNodes.length;
  const changedTrips = new NodeSet(nodeCount);
  const unusedDisposalNodes = [...nextNodes.keys()].slice(graph.firstDisposalNode).reverse();
  // A transaction removes and inserts each node at most twice.
  const undoNodes = new Int32Array(4 * nodeCount);
  /** The successor of a removed node, or `NO_NODE` for an inserted one. */
  const undoNextNodes = new Int32Array(4 * nodeCount);
  let undoCount = 0;
  let addedSeconds = 0;
  let tripCount = 0;

  /** Joins two nodes and returns the driving time between them. */
  function connectNodes(fromNode: number, toNode: number): number {
    const seconds = durationsSeconds[locations[fromNode] * locationCount + locations[toNode]];
    nextNodes[fromNode] = toNode;
    previousNodes[toNode] = fromNode;
    legSeconds[toNode] = seconds;
    return seconds;
  }

  function addDuration(trip: number, seconds: number): void {
    remainingShiftSeconds[vehicleIndices[trip]] -= seconds;
    addedSeconds += seconds;
  }

  function linkNode(node: number, nextNode: number): void {
    const oldSeconds = legSeconds[nextNode];
    const newSeconds =
      connectNodes(previousNodes[nextNode], node) + serviceSeconds[node] + connectNodes(node, nextNode);
    let trip = node;
    if (node < stopCount) {
      trip = nextNode < stopCount ? trips[nextNode] : nextNode;
      trips[node] = trip;
      stopCounts[trip]++;
      remainingCapacitiesL[trip] -= loadsL[node];
    } else {
      tripCount++;
    }
    addDuration(trip, newSeconds - oldSeconds);
  }

  function unlinkNode(node: number): void {
    const nextNode = nextNodes[node];
    const oldSeconds = legSeconds[node] + serviceSeconds[node] + legSeconds[nextNode];
    const newSeconds = connectNodes(previousNodes[node], nextNode);
    let trip = node;
    if (node < stopCount) {
      trip = trips[node];
      trips[node] = NO_NODE;
      stopCounts[trip]--;
      remainingCapacitiesL[trip] += loadsL[node];
    } else {
      tripCount--;
    }
    addDuration(trip, newSeconds - oldSeconds);
  }

  function insertNode(node: number, nextNode: number): void {
    undoNodes[undoCount] = node;
    undoNextNodes[undoCount++] = NO_NODE;
    linkNode(node, nextNode);
  }

  function removeNode(node: number): void {
    undoNodes[undoCount] = node;
    undoNextNodes[undoCount++] = nextNodes[node];
    unlinkNode(node);
  }

  function insertStop(stop: number, nextNode: number): void {
    insertNode(stop, nextNode);
    changedTrips.add(trips[stop]);
  }

  function removeStop(stop: number): void {
    const trip = trips[stop];
    changedTrips.add(trip);
    removeNode(stop);
    if (stopCounts[trip] === 0) removeNode(trip);
  }

  function openTrip(previousNode: number, siteIndex: number): number {
    const trip = unusedDisposalNodes.pop()!;
    const site = problem.disposalSites[siteIndex];
    graph.siteIndices[trip] = siteIndex;
    locations[trip] = site.locationIndex;
    serviceSeconds[trip] = site.serviceSeconds;
    vehicleIndices[trip] = vehicleIndices[previousNode];
    remainingCapacitiesL[trip] = problem.vehicles[vehicleIndices[trip]].capacityL;
    insertNode(trip, nextNodes[previousNode]);
    return trip;
  }

  function startTransaction(): void {
    undoCount = 0;
    addedSeconds = 0;
    changedTrips.clear();
  }

  function commitChanges(): void {
    for (let index = 0; index < changedTrips.size; index++) {
      const trip = changedTrips.nodes[index];
      if (stopCounts[trip] === 0) unusedDisposalNodes.push(trip);
    }
    startTransaction();
  }

  function rollBackChanges(): void {
    for (let index = undoCount - 1; index >= 0; index--) {
      const node = undoNodes[index];
      if (undoNextNodes[index] === NO_NODE) {
        unlinkNode(node);
        if (node >= stopCount) unusedDisposalNodes.push(node);
      } else {
        linkNode(node, undoNextNodes[index]);
      }
    }
    startTransaction();
  }

  return {
    changedTrips,
    insertStop,
    removeStop,
    openTrip,
    getTripCount: () => tripCount,
    getAddedSeconds: () => addedSeconds,
    commitChanges,
    rollBackChanges,
  };
}
