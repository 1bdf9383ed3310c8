import { NO_NODE } from './routeGraph';
import type { SearchState } from './searchState';

/**
 * Returns a step that gives a random trip a random vehicle, position in the shift, disposal site and
 * direction. String removal changes too few stops at once to do any of these to a long trip.
 */
export function createTripMoveStep({ problem, graph, editor, random }: SearchState): () => void {
  const { vehicles, disposalSites } = problem;
  const { stopCount, previousNodes, trips, vehicleIndices, stopCounts, remainingCapacitiesL } = graph;
  const { drawIndex } = random;

  /** The node that the trip will follow: itself (the same position), a depot node or any trip. */
  function drawPreviousNode(trip: number): number {
    const choice = drawIndex(3);
    if (choice === 0) return trip;
    return choice === 1 ? stopCount + drawIndex(vehicles.length) : trips[drawIndex(stopCount)];
  }

  return function moveTrip(): void {
    const trip = trips[drawIndex(stopCount)];
    const previousNode = drawPreviousNode(trip);
    if (trip === NO_NODE || previousNode === NO_NODE) return;
    const loadL = vehicles[vehicleIndices[trip]].capacityL - remainingCapacitiesL[trip];
    if (loadL > vehicles[vehicleIndices[previousNode]].capacityL) return;

    const isReversed = drawIndex(2) === 0;
    let nextNode = editor.openTrip(previousNode, drawIndex(disposalSites.length));
    while (stopCounts[trip] > 0) {
      const lastStop = previousNodes[trip];
      editor.removeStop(lastStop);
      editor.insertStop(lastStop, nextNode);
      if (!isReversed) nextNode = lastStop;
    }
  };
}
