import { optimizeFleet } from './optimizeFleet';
import { type FleetProblem, type ShortenedPath, UNREACHABLE_SECONDS } from './types';

const DEFAULT_ITERATION_LIMIT = 3000;
const STREAM = 'path';

/**
 * An open path is one trip to a virtual disposal site that is 0 s from every point. That site leads
 * only back to the start, which rules out a second trip.
 */
function buildPathProblem(rows: readonly (readonly number[])[]): FleetProblem {
  const endIndex = rows.length;
  const endRow = [0, ...rows.slice(1).map(() => UNREACHABLE_SECONDS)];
  const cells = [...rows, endRow].flatMap((row) => [...row, 0]);
  return {
    matrix: { locationCount: endIndex + 1, durationsSeconds: Int32Array.from(cells, Math.round) },
    stops: rows.slice(1).map((_, stopIndex) => ({
      locationIndex: stopIndex + 1,
      loadL: 0,
      stream: STREAM,
      serviceSeconds: 0,
      priority: 0,
    })),
    vehicles: [{ depotLocationIndex: 0, stream: STREAM, capacityL: 0, shiftSeconds: Infinity }],
    disposalSites: [{ locationIndex: endIndex, streams: [STREAM], serviceSeconds: 0 }],
  };
}

function sumPathSeconds(rows: readonly (readonly number[])[], pointIndices: number[]): number {
  const fromIndices = [0, ...pointIndices];
  return pointIndices.reduce((sum, toIndex, legIndex) => sum + rows[fromIndices[legIndex]][toIndex], 0);
}

/** Reorders a path that starts at point 0 and ends anywhere. Keeps the given order unless another is faster. */
export function shortenPath(
  durationsSeconds: readonly (readonly number[])[],
  { seed = 1, iterationLimit = DEFAULT_ITERATION_LIMIT }: { seed?: number; iterationLimit?: number } = {},
): ShortenedPath {
  const problem = buildPathProblem(durationsSeconds);
  const originalIndices = problem.stops.map((stop) => stop.locationIndex);
  const originalDrivingSeconds = sumPathSeconds(durationsSeconds, originalIndices);
  const { routes, unassignedStops } = optimizeFleet(problem, { seed, iterationLimit });
  const optimizedIndices = routes[0].visits
    .filter((visit) => visit.kind === 'container')
    .map((visit) => originalIndices[visit.index]);
  const isFaster =
    unassignedStops.length === 0 &&
    sumPathSeconds(durationsSeconds, optimizedIndices) < originalDrivingSeconds;
  const pointIndices = isFaster ? optimizedIndices : originalIndices;
  return {
    pointIndices,
    drivingSeconds: sumPathSeconds(durationsSeconds, pointIndices),
    originalDrivingSeconds,
  };
}
