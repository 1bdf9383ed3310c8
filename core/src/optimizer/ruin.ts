import { NO_NODE } from './routeGraph';
import type { SearchState } from './searchState';

const MEAN_REMOVED_STOP_COUNT = 10;
const MAX_STRING_LENGTH = 8;
const MAX_LONG_STRING_LENGTH = 25;
const LONG_STRING_PROBABILITY = 0.15;
const SPLIT_PROBABILITY = 0.6;
const GAP_GROWTH_PROBABILITY = 0.95;

/**
 * Returns the ruin step: it moves strings of consecutive stops from the trips around a random stop
 * to `pendingStops`, which frees capacity in several adjacent trips at once.
 */
export function createRuinStep({ graph, editor, neighbors, random, pendingStops }: SearchState): () => void {
  const { stopCount, nextNodes, previousNodes, trips, stopCounts } = graph;
  const { changedTrips, removeStop, getTripCount } = editor;
  const { neighborStops, neighborCount } = neighbors;
  const { drawRatio, drawIndex } = random;

  /** The number of stops that stay in the middle of a split string: geometric, or 0 for no split. */
  function drawGapLength(stringLength: number, tripLength: number): number {
    if (stringLength === 1 || drawRatio() >= SPLIT_PROBABILITY) return 0;
    const gapLength = 1 + Math.floor(Math.log(1 - drawRatio()) / Math.log(GAP_GROWTH_PROBABILITY));
    return Math.min(gapLength, tripLength - stringLength);
  }

  /** The first stop of a random run of `spanLength` stops that contains `stop`. */
  function drawSpanStart(stop: number, spanLength: number): number {
    const forwardLength = 1 + drawIndex(spanLength);
    let length = 1;
    for (let node = nextNodes[stop]; length < forwardLength && node < stopCount; node = nextNodes[node]) {
      length++;
    }
    let firstStop = stop;
    for (; length < spanLength && previousNodes[firstStop] < stopCount; length++) {
      firstStop = previousNodes[firstStop];
    }
    return firstStop;
  }

  function removeString(stop: number, maxLength: number): void {
    const tripLength = stopCounts[trips[stop]];
    const stringLength = 1 + drawIndex(Math.min(tripLength, maxLength));
    const gapLength = drawGapLength(stringLength, tripLength);
    const gapOffset = 1 + drawIndex(stringLength - 1);
    let node = drawSpanStart(stop, stringLength + gapLength);
    for (let offset = 0; offset < stringLength + gapLength; offset++) {
      const nextNode = nextNodes[node];
      if (offset < gapOffset || offset >= gapOffset + gapLength) {
        removeStop(node);
        pendingStops.add(node);
      }
      node = nextNode;
    }
  }

  return function removeStrings(): void {
    const maxLength = Math.min(MAX_STRING_LENGTH, stopCount / getTripCount());
    // Both counts are uniform, so their product averages MEAN_REMOVED_STOP_COUNT.
    let stringCount = 1 + drawIndex((4 * MEAN_REMOVED_STOP_COUNT) / (1 + maxLength) - 1);
    // Reordering a whole street of a long trip needs more stops than an exchange between trips.
    const lengthLimit = drawRatio() < LONG_STRING_PROBABILITY ? MAX_LONG_STRING_LENGTH : maxLength;
    const rowOffset = drawIndex(stopCount) * neighborCount;
    for (let rank = 0; rank < neighborCount && stringCount > 0; rank++) {
      const stop = neighborStops[rowOffset + rank];
      if (trips[stop] === NO_NODE || changedTrips.has(trips[stop])) continue;
      removeString(stop, lengthLimit);
      stringCount--;
    }
  };
}
