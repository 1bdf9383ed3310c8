import { getDrivingSeconds } from './solution';
import type { StreamProblem } from './streamProblem';
import { UNREACHABLE_SECONDS } from './types';

const MAX_NEIGHBOR_COUNT = 64;
const NEAREST_NEIGHBOR_COUNT = 10;

export interface Neighbors {
  /** Row `stop` holds the stop itself at rank 0, then the other stops from the nearest outwards. */
  neighborStops: Int32Array;
  /** Row length of `neighborStops`. */
  neighborCount: number;
  /** Mean driving time between a stop and the stops in its row. */
  meanNeighborSeconds: number;
  /** The same over the nearest `NEAREST_NEIGHBOR_COUNT` of them. */
  meanNearestSeconds: number;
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

function computeReachableMean(durationsSeconds: Float64Array): number {
  const reachableSeconds = durationsSeconds.filter((seconds) => seconds < UNREACHABLE_SECONDS);
  return reachableSeconds.reduce((mean, seconds) => mean + seconds / reachableSeconds.length, 0);
}

/** Ranks by the faster of the two directions, so stops along a one-way street are mutual neighbours. */
export function findNeighbors({ matrix, stops }: StreamProblem): Neighbors {
  const neighborCount = Math.min(stops.length, MAX_NEIGHBOR_COUNT);
  const neighborStops = new Int32Array(stops.length * neighborCount);
  const locations = Int32Array.from(stops, (stop) => stop.locationIndex);
  const rowSeconds = new Float64Array(neighborCount - 1);
  let meanNeighborSeconds = 0;
  let meanNearestSeconds = 0;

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
    meanNeighborSeconds += computeReachableMean(rowSeconds) / stops.length;
    meanNearestSeconds += computeReachableMean(rowSeconds.subarray(0, NEAREST_NEIGHBOR_COUNT)) / stops.length;
  }
  return { neighborStops, neighborCount, meanNeighborSeconds, meanNearestSeconds };
}
