import type { PlanStop } from './schemas/plan';

interface RouteSummary {
  containerCount: number;
  /** Containers that were collected or skipped. */
  finishedCount: number;
  skippedCount: number;
  progressPct: number;
  peakLoadL: number;
}

/** Disposal visits count towards neither the stops nor the progress. */
export function summarizeRoute({
  stops,
}: {
  stops: Pick<PlanStop, 'kind' | 'state' | 'loadL'>[];
}): RouteSummary {
  const containerStops = stops.filter(({ kind }) => kind === 'container');
  const containerCount = containerStops.length;
  const finishedCount = containerStops.filter(({ state }) => state !== 'pending').length;
  return {
    containerCount,
    finishedCount,
    skippedCount: containerStops.filter(({ state }) => state === 'skipped').length,
    progressPct: containerCount === 0 ? 100 : (100 * finishedCount) / containerCount,
    peakLoadL: Math.max(0, ...stops.map(({ loadL }) => loadL)),
  };
}
