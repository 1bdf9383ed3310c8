import { constructRoutes } from './construction';
import { createRecreateStep } from './recreate';
import type { RouteSnapshot } from './routeGraph';
import { createRuinStep } from './ruin';
import type { SearchState } from './searchState';
import { compareUnassignedStops } from './solution';
import { sortByPriority } from './streamProblem';
import { createTripMoveStep } from './tripMove';

// Temperatures are multiples of the problem's own driving times, so one schedule serves every scale.
const START_TEMPERATURE_RATIO = 0.8;
const END_TEMPERATURE_RATIO = 0.06;
const TRIP_MOVE_PROBABILITY = 0.02;
const UNASSIGNED_RETRY_PROBABILITY = 0.1;
const MAX_RETRIED_STOP_COUNT = 3;

export interface Annealing {
  /** The best routes so far; updated in place. */
  bestRoutes: RouteSnapshot;
  /** `progressRatio`, from 0 to 1, sets the temperature. */
  runIterations: (iterationCount: number, progressRatio: number) => void;
}

/** Builds the first routes and returns the search that improves them. */
export function startAnnealing(state: SearchState): Annealing {
  const { problem, graph, neighbors, pendingStops } = state;
  const { changedTrips, getAddedSeconds, commitChanges, rollBackChanges } = state.editor;
  const { drawRatio, drawIndex } = state.random;
  const moveTrip = createTripMoveStep(state);
  const removeStrings = createRuinStep(state);
  const recreateStep = createRecreateStep(state);
  const { insertWithinThreshold, insertByPriority } = recreateStep;

  /** Highest priority first. */
  let unassignedStops = constructRoutes(state, recreateStep);
  const bestRoutes = { nextNodes: graph.nextNodes.slice(), siteIndices: graph.siteIndices.slice() };
  let secondsAboveBest = 0;

  /** Insertions respect shifts; a trip move, or a removal that leaves a slower leg, may not. */
  function areShiftsRespected(): boolean {
    for (let index = 0; index < changedTrips.size; index++) {
      if (graph.remainingShiftSeconds[graph.vehicleIndices[changedTrips.nodes[index]]] < 0) return false;
    }
    return true;
  }

  function acceptChanges(servesHigherPriority: boolean): void {
    secondsAboveBest += getAddedSeconds();
    commitChanges();
    if (servesHigherPriority || secondsAboveBest < 0) {
      secondsAboveBest = 0;
      bestRoutes.nextNodes.set(graph.nextNodes);
      bestRoutes.siteIndices.set(graph.siteIndices);
    }
  }

  function reinsertStops(thresholdSeconds: number): void {
    if (insertWithinThreshold(thresholdSeconds) && areShiftsRespected()) acceptChanges(false);
    else rollBackChanges();
  }

  /** Cubing the ratio favours the start of `unassignedStops`. */
  function drawRetriedStops(): number[] {
    const drawnStops = Array.from(
      { length: 1 + drawIndex(MAX_RETRIED_STOP_COUNT) },
      () => unassignedStops[Math.floor(drawRatio() ** 3 * unassignedStops.length)],
    );
    return [...new Set(drawnStops)];
  }

  function replaceUnassignedStops(retriedStops: number[], rejectedStops: number[]): void {
    const isUnchanged = retriedStops.every((stop) => rejectedStops.includes(stop));
    if (isUnchanged) return;
    const otherStops = unassignedStops.filter((stop) => !retriedStops.includes(stop));
    unassignedStops = sortByPriority(problem, [...otherStops, ...rejectedStops]);
  }

  /** Lets unassigned stops compete with the removed ones. Priority decides; duration breaks a tie. */
  function reinsertWithUnassignedStops(thresholdSeconds: number): void {
    const retriedStops = drawRetriedStops();
    for (const stop of retriedStops) pendingStops.add(stop);
    const rejectedStops = insertByPriority();
    const order = compareUnassignedStops(problem.stops, rejectedStops, retriedStops);
    const isAcceptable = order < 0 || (order === 0 && getAddedSeconds() <= thresholdSeconds);
    if (isAcceptable && areShiftsRespected()) {
      replaceUnassignedStops(retriedStops, rejectedStops);
      acceptChanges(order < 0);
    } else {
      rollBackChanges();
    }
  }

  function runIteration(temperatureSeconds: number): void {
    // Drawing the Metropolis threshold first lets the recreate step abandon a rejected candidate early.
    const thresholdSeconds = Math.floor(temperatureSeconds * Math.log(1 / (1 - drawRatio())));
    pendingStops.clear();
    removeStrings();
    if (drawRatio() < TRIP_MOVE_PROBABILITY) moveTrip();
    if (unassignedStops.length > 0 && drawRatio() < UNASSIGNED_RETRY_PROBABILITY) {
      reinsertWithUnassignedStops(thresholdSeconds);
    } else {
      reinsertStops(thresholdSeconds);
    }
  }

  function runIterations(iterationCount: number, progressRatio: number): void {
    const startSeconds = START_TEMPERATURE_RATIO * Math.max(1, neighbors.meanNeighborSeconds);
    const endSeconds = END_TEMPERATURE_RATIO * Math.max(1, neighbors.meanNearestSeconds);
    const temperatureSeconds = startSeconds * (endSeconds / startSeconds) ** progressRatio;
    for (let iteration = 0; iteration < iterationCount; iteration++) runIteration(temperatureSeconds);
  }

  return { bestRoutes, runIterations };
}
