import { type DurationMatrix, type Position, UNREACHABLE_SECONDS } from '@fillway/core';
import pLimit from 'p-limit';
import { createSharedMatrix } from '../planning/sharedMatrix';
import type { ProgressListener } from '../workers/taskProcess';
import { listMatrixBlocks, type MatrixBlock } from './matrixBlocks';
import { simplifyLine } from './simplifyLine';
import type { TravelRouter } from './travelRouter';
import { buildActorConfig, loadValhalla, type ValhallaActor } from './valhalla';

/** Litter bins in parks stand up to a few hundred metres from the street where the truck stops. */
export const MAX_ROAD_DISTANCE_METERS = 500;

/** The size of libuv's thread pool, on which Valhalla runs. */
const REQUEST_CONCURRENCY = 4;
const NO_PATH_ERROR_CODE = 442;

/** A two-axle refuse truck, in tonnes and metres. */
const TRUCK_COSTING = {
  costing: 'truck',
  costing_options: { truck: { weight: 18, length: 9, width: 2.5, height: 3.5 } },
};

// The binding caches native state by the address of each Actor. If one were garbage-collected, a
// later Actor at the same address would route on the earlier one's graph.
const actorsByDirectory = new Map<string, ValhallaActor>();

function buildLocation({ lat, lng }: Position): object {
  return {
    lat,
    lon: lng,
    search_cutoff: MAX_ROAD_DISTANCE_METERS,
    // Service roads are often closed to trucks, which would leave the point unreachable.
    search_filter: { min_road_class: 'residential' },
  };
}

async function findOffRoadPoints<Point extends Position>(
  actor: ValhallaActor,
  points: Point[],
): Promise<Point[]> {
  if (points.length === 0) return [];
  const matches = await actor.locate({ ...TRUCK_COSTING, locations: points.map(buildLocation) });
  return points.filter((_, pointIndex) => matches[pointIndex].edges.length === 0);
}

async function computeMatrix(
  actor: ValhallaActor,
  points: Position[],
  onProgress?: ProgressListener,
): Promise<DurationMatrix> {
  const matrix = createSharedMatrix(points.length);
  const locations = points.map(buildLocation);
  const blocks = listMatrixBlocks(points.length);
  let completedBlockCount = 0;

  async function computeBlock({ sources, targets }: MatrixBlock): Promise<void> {
    const response = await actor.matrix({
      ...TRUCK_COSTING,
      sources: locations.slice(sources.startIndex, sources.endIndex),
      targets: locations.slice(targets.startIndex, targets.endIndex),
      verbose: false,
    });
    response.sources_to_targets.durations.forEach((row, rowOffset) => {
      const durationsSeconds = row.map((seconds) => seconds ?? UNREACHABLE_SECONDS);
      const cellIndex = (sources.startIndex + rowOffset) * points.length + targets.startIndex;
      matrix.durationsSeconds.set(durationsSeconds, cellIndex);
    });
    completedBlockCount += 1;
    onProgress?.(completedBlockCount / blocks.length);
  }

  await pLimit(REQUEST_CONCURRENCY).map(blocks, computeBlock);
  return matrix;
}

async function computeLeg(actor: ValhallaActor, from: Position, to: Position): Promise<Position[]> {
  try {
    const { routes } = await actor.route({
      ...TRUCK_COSTING,
      locations: [from, to].map(buildLocation),
      format: 'osrm',
      shape_format: 'geojson',
      directions_type: 'none',
    });
    return routes[0].geometry.coordinates.map(([lng, lat]) => ({ lat, lng }));
  } catch (error) {
    // The route search prunes minor roads, so it can miss a path that the exhaustive matrix search found.
    if ((error as { code?: number }).code === NO_PATH_ERROR_CODE) return [from, to];
    throw error;
  }
}

async function computePath(actor: ValhallaActor, waypoints: Position[]): Promise<Position[]> {
  const legs = await Promise.all(
    waypoints.slice(1).map((to, fromIndex) => computeLeg(actor, waypoints[fromIndex], to)),
  );
  // Each leg is simplified alone so that a turn at a stop survives. It starts where the previous one ends.
  return legs.flatMap((leg, legIndex) => simplifyLine(leg).slice(legIndex === 0 ? 0 : 1));
}

/** Call only in a task process: see startTaskProcess. */
export async function createRoadRouter(graphDirectory: string): Promise<TravelRouter> {
  const { Actor } = await loadValhalla();
  const actor = actorsByDirectory.get(graphDirectory) ?? new Actor(buildActorConfig(graphDirectory));
  actorsByDirectory.set(graphDirectory, actor);
  return {
    findOffRoadPoints: (points) => findOffRoadPoints(actor, points),
    computeMatrix: (points, onProgress) => computeMatrix(actor, points, onProgress),
    computePath: (waypoints) => computePath(actor, waypoints),
  };
}
