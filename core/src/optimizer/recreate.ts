import { createInsertionStep } from './insertion';
import { insertSorted } from './neighbors';
import type { SearchState } from './searchState';
import { sortByPriority } from './streamProblem';
import { UNREACHABLE_SECONDS } from './types';

const FARTHEST_FIRST_PROBABILITY = 0.3;
const LARGEST_FIRST_PROBABILITY = 0.2;
const FULL_SCAN_PROBABILITY = 0.005;

/** Inserts stops one by one, each at its best position. */
export interface RecreateStep {
  /** Inserts `pendingStops`; returns false once one does not fit or `thresholdSeconds` is exceeded. */
  insertWithinThreshold: (thresholdSeconds: number) => boolean;
  /** Inserts `orderedStops` at any cost, and returns those that did not fit. */
  insertInOrder: (orderedStops: number[]) => number[];
  /** `insertInOrder` for `pendingStops`, highest priority first. */
  insertByPriority: () => number[];
}

export function createRecreateStep(state: SearchState): RecreateStep {
  const { stopCount, serviceSeconds, loadsL } = state.graph;
  const { getAddedSeconds } = state.editor;
  const { drawRatio } = state.random;
  const { problem, pendingStops, secondsToDisposal } = state;
  const insertAtBestPosition = createInsertionStep(state);
  const sortedStops = new Int32Array(stopCount);
  const sortKeys = new Float64Array(stopCount);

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

  function insertInOrder(orderedStops: number[]): number[] {
    const rejectedStops: number[] = [];
    for (const stop of orderedStops) {
      if (!insertAtBestPosition(stop, UNREACHABLE_SECONDS, true)) rejectedStops.push(stop);
    }
    return rejectedStops;
  }

  function insertByPriority(): number[] {
    sortPendingStops();
    return insertInOrder(sortByPriority(problem, Array.from(sortedStops.subarray(0, pendingStops.size))));
  }

  return { insertWithinThreshold, insertInOrder, insertByPriority };
}
