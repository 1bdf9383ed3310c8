import { getDrivingSeconds } from './solution';
import type { StreamProblem } from './streamProblem';
import { UNREACHABLE_SECONDS } from './types';

const MAX_NEIGHBOR_COUNT = 64;
const SPACING_NEIGHBOR_COUNT = 10;

export interface Neighbors {
  /** Row `stop` holds the stop itself at rank 0, then the other stops from the nearest outwards. */
  neighborStops: Int32Array;
  /** Row length of `neighborStops`. */
  neighborCount: number;
  /** Mean driving time between a stop and its ten nearest neighbours: the scale of a typical change. */
  spacingSeconds: number;
}

/** One step of insertion sort on parallel arrays: overwrites `lastIndex` and keeps `keys` ascending. */
export function insertSorted(
  keys: Float64Array,
  values: Int32Array,
  lastIndex: number,
  key: number,
  value: number,
): void {
  let index = lastIndex;
  for (; index > 0 && keys[index - 1] > key; index--) {
    keys[index] = keys[index - 1];
    values[index] = values[index - 1];
  }
  keys[index] = key;
  values[index] = value;
}

/** Ranks by the faster of the two directions, so stops along a one-way street are mutual neighbours. */
export function findNeighbors({ matrix, stops }: StreamProblem): Neighbors {
  const neighborCount = Math.min(stops.length, MAX_NEIGHBOR_COUNT);
  const spacingCount = Math.min(neighborCount - 1, SPACING_NEIGHBOR_COUNT);
  const neighborStops = new Int32Array(stops.length * neighborCount);
  const locations = Int32Array.from(stops, (stop) => stop.locationIndex);
  const rowSeconds = new Float64Array(neighborCount - 1);
  let spacingSeconds = 0;

  for (let stop = 0; stop < stops.length; stop++) {
    neighborStops[stop * neighborCount] = stop;
    const rowStops = neighborStops.subarray(stop * neighborCount + 1, (stop + 1) * neighborCount);
    const lastIndex = rowStops.length - 1;
    rowSeconds.fill(Infinity);
    for (let other = 0; other < stops.length; other++) {
      const seconds = Math.min(
        getDrivingSeconds(matrix, locations[stop], locations[other]),
        getDrivingSeconds(matrix, locations[other], locations[stop]),
      );
      if (other !== stop && seconds < rowSeconds[lastIndex]) {
        insertSorted(rowSeconds, rowStops, lastIndex, seconds, other);
      }
    }
    for (const seconds of rowSeconds.subarray(0, spacingCount)) {
      if (seconds < UNREACHABLE_SECONDS) spacingSeconds += seconds / (spacingCount * stops.length);
    }
  }
  return { neighborStops, neighborCount, spacingSeconds };
}
