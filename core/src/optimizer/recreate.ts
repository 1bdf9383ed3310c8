import { createInsertionStep } from './insertion';
import { insertSorted } from './neighbors';
import type { SearchState } from './searchState';
import { getDrivingSeconds } from './solution';
import { UNREACHABLE_SECONDS } from './types';

const FARTHEST_FIRST_PROBABILITY = 0.5;
const LARGEST_FIRST_PROBABILITY = 0.2;
const FULL_SCAN_PROBABILITY = 0.01;

/** Two ways to insert `pendingStops` one by one, each at its best position. */
export interface RecreateStep {
  /** Returns false as soon as a stop does not fit or the transaction must exceed `thresholdSeconds`. */
  insertWithinThreshold: (thresholdSeconds: number) => boolean;
  /** Inserts higher priorities first, at any cost, and returns the stops that did not fit. */
  insertByPriority: () => number[];
}

export function createRecreateStep(state: SearchState): RecreateStep {
  const { matrix, stops, disposalSites } = state.problem;
  const { stopCount, serviceSeconds, loadsL } = state.graph;
  const { getAddedSeconds } = state.editor;
  const { drawRatio } = state.random;
  const { pendingStops } = state;
  const insertAtBestPosition = createInsertionStep(state);
  const sortedStops = new Int32Array(stopCount);
  const sortKeys = new Float64Array(stopCount);
  const secondsToDisposal = Int32Array.from(stops, (stop) =>
    Math.min(
      ...disposalSites.map((site) => getDrivingSeconds(matrix, stop.locationIndex, site.locationIndex)),
    ),
  );

  function getSortKey(stop: number, orderRatio: number): number {
    if (orderRatio < FARTHEST_FIRST_PROBABILITY) return -secondsToDisposal[stop];
    if (orderRatio < FARTHEST_FIRST_PROBABILITY + LARGEST_FIRST_PROBABILITY) return -loadsL[stop];
    return drawRatio();
  }

  /** Fills `sortedStops` in one of three orders: farthest first, largest first or shuffled. */
  function sortPendingStops(): void {
    const orderRatio = drawRatio();
    for (let index = 0; index < pendingStops.size; index++) {
      const stop = pendingStops.nodes[index];
      insertSorted(sortKeys, sortedStops, index, getSortKey(stop, orderRatio), stop);
    }
  }

  function insertWithinThreshold(thresholdSeconds: number): boolean {
    sortPendingStops();
    const isFullScan = drawRatio() < FULL_SCAN_PROBABILITY;
    let pendingServiceSeconds = 0;
    for (let index = 0; index < pendingStops.size; index++) {
      pendingServiceSeconds += serviceSeconds[sortedStops[index]];
    }
    for (let index = 0; index < pendingStops.size; index++) {
      const stop = sortedStops[index];
      const maxDetourSeconds = thresholdSeconds - getAddedSeconds() - pendingServiceSeconds;
      if (!insertAtBestPosition(stop, maxDetourSeconds + 1, isFullScan)) return false;
      pendingServiceSeconds -= serviceSeconds[stop];
    }
    return getAddedSeconds() <= thresholdSeconds;
  }

  function insertByPriority(): number[] {
    sortPendingStops();
    const orderedStops = Array.from(sortedStops.subarray(0, pendingStops.size)).sort(
      (first, second) => stops[second].priority - stops[first].priority,
    );
    const rejectedStops: number[] = [];
    for (const stop of orderedStops) {
      if (!insertAtBestPosition(stop, UNREACHABLE_SECONDS, true)) rejectedStops.push(stop);
    }
    return rejectedStops;
  }

  return { insertWithinThreshold, insertByPriority };
}
