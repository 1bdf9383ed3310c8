import { availableParallelism } from 'node:os';
import { buildBaselineSolution, computeDistanceMeters } from '@fillway/core';
import { estimateRouter } from '../roads/estimateRouter';
import { createRoadRouter, MAX_ROAD_DISTANCE_METERS } from '../roads/roadRouter';
import type { TravelRouter } from '../roads/travelRouter';
import type { ProgressListener } from '../workers/taskProcess';
import { buildFleetProblem, describeRoute, describeUnassignedStop, listLocations } from './fleetMapping';
import { optimizeInParallel } from './optimizeInParallel';
import type { PlanJob, PlanOutcome, PlanResult, RouteSnapshot } from './planJob';
import { sortSpatially } from './spatialOrder';

/** Each thread has its own heap, and further independent searches gain little. */
const MAX_THREAD_COUNT = 8;
const MIN_STOPS_PER_THREAD = 50;

const MATRIX_PROGRESS_SHARE = 0.25;
const SEARCH_PROGRESS_SHARE = 0.7;

function chooseThreadCount(stopCount: number): number {
  const usefulThreadCount = Math.max(1, Math.floor(stopCount / MIN_STOPS_PER_THREAD));
  return Math.min(usefulThreadCount, availableParallelism(), MAX_THREAD_COUNT);
}

async function addPath(router: TravelRouter, snapshot: RouteSnapshot): Promise<PlanResult['routes'][number]> {
  return { snapshot, path: await router.computePath([snapshot.depot, ...snapshot.stops, snapshot.depot]) };
}

async function solveJob(
  job: PlanJob,
  router: TravelRouter,
  onProgress: ProgressListener,
): Promise<PlanResult> {
  const locations = listLocations(job);
  const matrix = await router.computeMatrix(locations, (ratio) => onProgress(ratio * MATRIX_PROGRESS_SHARE));
  const problem = buildFleetProblem(job, matrix);
  const solution = await optimizeInParallel(problem, {
    seed: job.seed,
    timeLimitMs: job.timeLimitMs,
    threadCount: chooseThreadCount(problem.stops.length),
    onProgress: (ratio) => onProgress(MATRIX_PROGRESS_SHARE + ratio * SEARCH_PROGRESS_SHARE),
  });
  const baseline = buildBaselineSolution(problem, solution, (fromIndex, toIndex) =>
    computeDistanceMeters(locations[fromIndex], locations[toIndex]),
  );
  const usedRoutes = solution.routes.filter((route) => route.visits.length > 0);
  return {
    status: 'ready',
    routes: await Promise.all(usedRoutes.map((route) => addPath(router, describeRoute(job, route)))),
    unassignedContainers: solution.unassignedStops.map((stop) => describeUnassignedStop(job, problem, stop)),
    drivingSeconds: solution.drivingSeconds,
    baselineDrivingSeconds: baseline.drivingSeconds,
  };
}

export async function computePlan(job: PlanJob, onProgress: ProgressListener): Promise<PlanOutcome> {
  const router = job.graphDirectory === null ? estimateRouter : await createRoadRouter(job.graphDirectory);

  const [offRoadSite] = await router.findOffRoadPoints(job.sites);
  if (offRoadSite) {
    const failureReason =
      `${offRoadSite.name} is more than ${MAX_ROAD_DISTANCE_METERS} m from the imported roads. ` +
      'Correct its position, or have roads imported for a larger area.';
    return { status: 'failed', failureReason };
  }

  const offRoadContainers = new Set(await router.findOffRoadPoints(job.containers));
  const containers = sortSpatially(job.containers.filter((container) => !offRoadContainers.has(container)));
  const result = await solveJob({ ...job, containers }, router, onProgress);
  for (const { id, label } of offRoadContainers) {
    result.unassignedContainers.push({ containerId: id, label, reason: 'off_road_network' });
  }
  return result;
}
