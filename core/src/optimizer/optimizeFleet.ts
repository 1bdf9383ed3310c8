import { startAnnealing } from './annealing';
import { createRandom } from './random';
import { listVisitTargets, type RouteSnapshot } from './routeGraph';
import { createSearchState } from './searchState';
import { buildRoute, buildSolution } from './solution';
import { splitByStream, type StreamProblem } from './streamProblem';
import type { FleetProblem, FleetSolution, OptimizerOptions, SearchLimit } from './types';

/** Iterations between two readings of the clock. */
const BATCH_ITERATION_COUNT = 100;

/** A timed search runs these even past its limit, because first routes can be longer than nearest-neighbour's. */
function computeRequiredIterations(stopCount: number): number {
  return Math.min(30_000, 40 * stopCount);
}

/** A timed search ends here at the latest, so that a small plan does not wait for its time limit. */
function computeSufficientIterations(stopCount: number): number {
  return Math.max(30_000, 20 * stopCount ** 3);
}

/** Returns a function from the iterations run to the consumed fraction of `limitShare` of `limit`. */
function startProgressMeter(
  limit: SearchLimit,
  limitShare: number,
  stopCount: number,
): (iterationCount: number) => number {
  if ('iterationLimit' in limit)
    return (iterationCount) => iterationCount / (limit.iterationLimit * limitShare);
  const startTimeMs = limit.getTimeMs();
  return (iterationCount) => {
    const timeRatio = (limit.getTimeMs() - startTimeMs) / (limit.timeLimitMs * limitShare);
    const minRatio = iterationCount / computeSufficientIterations(stopCount);
    const maxRatio = iterationCount / computeRequiredIterations(stopCount);
    return Math.min(Math.max(timeRatio, minRatio), maxRatio);
  };
}

function optimizeStream(
  problem: StreamProblem,
  options: OptimizerOptions,
  limitShare: number,
  onProgress: (progressRatio: number) => void,
): RouteSnapshot {
  const measureProgress = startProgressMeter(options, limitShare, problem.stops.length);
  const { bestRoutes, runIterations } = startAnnealing(
    createSearchState(problem, createRandom(options.seed)),
  );
  let iterationCount = 0;
  for (let ratio = measureProgress(0); ratio < 1; ratio = measureProgress(iterationCount)) {
    onProgress(ratio);
    runIterations(BATCH_ITERATION_COUNT, ratio);
    iterationCount += BATCH_ITERATION_COUNT;
  }
  return bestRoutes;
}

/**
 * Serves the highest priorities that fit the shifts, in the shortest total duration that the search
 * finds. Each stream gets a share of the limit in proportion to its stops. See docs/optimizer.md.
 */
export function optimizeFleet(problem: FleetProblem, options: OptimizerOptions): FleetSolution {
  const streamProblems = splitByStream(problem);
  const stopCount = streamProblems.reduce((sum, { stops }) => sum + stops.length, 0);
  const routes = problem.vehicles.map((_, vehicleIndex) => buildRoute(problem, vehicleIndex, []));
  let completedShare = 0;
  let reportedPct = 0;

  function reportProgress(progressRatio: number): void {
    const progressPct = Math.floor(100 * progressRatio);
    if (progressPct > reportedPct) options.onProgress?.(progressRatio);
    reportedPct = progressPct;
  }

  for (const streamProblem of streamProblems) {
    const limitShare = streamProblem.stops.length / stopCount;
    const bestRoutes = optimizeStream(streamProblem, options, limitShare, (progressRatio) =>
      reportProgress(completedShare + progressRatio * limitShare),
    );
    streamProblem.vehicles.forEach(({ problemIndex }, vehicleIndex) => {
      const targets = listVisitTargets(streamProblem, bestRoutes, vehicleIndex);
      routes[problemIndex] = buildRoute(problem, problemIndex, targets);
    });
    completedShare += limitShare;
  }
  reportProgress(1);
  return buildSolution(problem, routes);
}
