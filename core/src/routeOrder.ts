import { computeDistanceMeters } from './geometry';
import type { Position } from './schemas/common';

function findNearestIndex(origin: Position, stops: readonly Position[]): number {
  let nearestIndex = 0;
  let nearestMeters = Infinity;
  for (let index = 0; index < stops.length; index++) {
    const distanceMeters = computeDistanceMeters(origin, stops[index]);
    if (distanceMeters < nearestMeters) {
      nearestIndex = index;
      nearestMeters = distanceMeters;
    }
  }
  return nearestIndex;
}

/** The first `maxCount` stops of the nearest-neighbour tour from `start`. Ties keep the order of `stops`. */
export function orderByNearestNeighbor<Stop extends Position>(
  start: Position,
  stops: readonly Stop[],
  maxCount = stops.length,
): Stop[] {
  const unvisitedStops = [...stops];
  const orderedStops: Stop[] = [];
  while (unvisitedStops.length > 0 && orderedStops.length < maxCount) {
    const nearestIndex = findNearestIndex(orderedStops.at(-1) ?? start, unvisitedStops);
    orderedStops.push(...unvisitedStops.splice(nearestIndex, 1));
  }
  return orderedStops;
}
