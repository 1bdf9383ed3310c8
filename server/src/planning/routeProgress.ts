import type { PlanStop } from '@fillway/core';
import type { StopProgress } from '../models/assignmentModel';

export function isPendingContainer(stop: PlanStop): boolean {
  return stop.kind === 'container' && stop.state === 'pending';
}

/** Crews record nothing at a disposal site, so a visit counts as made once they have worked past it. */
function markPassedDisposals(stops: PlanStop[]): PlanStop[] {
  const firstPendingIndex = stops.findIndex(isPendingContainer);
  const completedStops = firstPendingIndex === -1 ? stops : stops.slice(0, firstPendingIndex);
  const lastCompletedIndex = completedStops.findLastIndex((stop) => stop.kind === 'container');
  return stops.map((stop, stopIndex) =>
    stop.kind === 'disposal' && stopIndex < lastCompletedIndex ? { ...stop, state: 'collected' } : stop,
  );
}

export function applyStopStates(stops: PlanStop[], progressById: Map<string, StopProgress>): PlanStop[] {
  return markPassedDisposals(
    stops.map((stop) => ({ ...stop, state: progressById.get(stop.id)?.state ?? 'pending' })),
  );
}

/** Drops the containers that the crew no longer has to visit, and each disposal visit that this leaves without a load. */
export function removeReleasedStops(stops: PlanStop[], progressById: Map<string, StopProgress>): PlanStop[] {
  const remainingStops = stops.filter((stop) => {
    const progress = progressById.get(stop.id);
    return !(progress?.isReleased && progress.state === 'pending');
  });
  return remainingStops.filter(
    (stop, stopIndex) => stop.kind === 'container' || remainingStops[stopIndex - 1]?.kind === 'container',
  );
}
