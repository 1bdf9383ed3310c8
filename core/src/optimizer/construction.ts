import type { RecreateStep } from './recreate';
import { NO_NODE } from './routeGraph';
import type { SearchState } from './searchState';
import { getDrivingSeconds } from './solution';
import { sortByPriority } from './streamProblem';

/** After an attempt in which not every stop fits, the next one takes this share of the number that did. */
const RETRY_SHARE = 0.85;

/** Removes and returns the stop with the smallest key. Does not keep the order of `stops`. */
function extractMinimum(stops: number[], getKey: (stop: number) => number): number {
  let bestIndex = 0;
  let bestKey = Infinity;
  for (let index = 0; index < stops.length; index++) {
    const key = getKey(stops[index]);
    if (key < bestKey) {
      bestIndex = index;
      bestKey = key;
    }
  }
  const bestStop = stops[bestIndex];
  stops[bestIndex] = stops[stops.length - 1];
  stops.pop();
  return bestStop;
}

/** Orders stops in compact clusters of one truckload, each grown from the farthest remaining stop. */
function orderByCluster({ problem, graph, secondsToDisposal }: SearchState, stops: number[]): number[] {
  const { locations, loadsL } = graph;
  const remainingStops = [...stops];
  const orderedStops: number[] = [];
  let firstStop = 0;
  let lastStop = 0;

  function computeGrowthKey(stop: number): number {
    return (
      getDrivingSeconds(problem.matrix, locations[firstStop], locations[stop]) +
      getDrivingSeconds(problem.matrix, locations[lastStop], locations[stop]) -
      secondsToDisposal[stop] / 2
    );
  }

  while (remainingStops.length > 0) {
    firstStop = extractMinimum(remainingStops, (stop) => -secondsToDisposal[stop]);
    lastStop = firstStop;
    orderedStops.push(firstStop);
    let loadL = loadsL[firstStop];
    while (remainingStops.length > 0) {
      lastStop = extractMinimum(remainingStops, computeGrowthKey);
      loadL += loadsL[lastStop];
      if (loadL > problem.vehicles[0].capacityL) {
        remainingStops.push(lastStop);
        break;
      }
      orderedStops.push(lastStop);
    }
  }
  return orderedStops;
}

/**
 * Builds the first routes by greedy insertion, and returns the stops that did not fit. Cluster order
 * gives far shorter routes than priority order, so it is used for as many top priorities as all fit.
 */
export function constructRoutes(state: SearchState, { insertInOrder }: RecreateStep): number[] {
  const { problem, editor, secondsToDisposal } = state;

  function fitsEmptyFleet(stop: number): boolean {
    const isInserted = insertInOrder([stop]).length === 0;
    editor.rollBackChanges();
    return isInserted;
  }

  const rankedStops = sortByPriority(
    problem,
    [...problem.stops.keys()].sort((first, second) => secondsToDisposal[first] - secondsToDisposal[second]),
  );
  let clusteredStops = rankedStops.filter(fitsEmptyFleet);
  for (;;) {
    const rejectedCount = insertInOrder(orderByCluster(state, clusteredStops)).length;
    if (rejectedCount === 0) break;
    editor.rollBackChanges();
    clusteredStops = clusteredStops.slice(
      0,
      Math.floor(RETRY_SHARE * (clusteredStops.length - rejectedCount)),
    );
  }
  const unassignedStops = insertInOrder(rankedStops.filter((stop) => state.graph.trips[stop] === NO_NODE));
  editor.commitChanges();
  return unassignedStops;
}
