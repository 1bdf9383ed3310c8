import type { DurationMatrix, FleetDisposalSite, FleetProblem, FleetStop, FleetVehicle } from './types';

/** `problemIndex` is the item's index in the `FleetProblem`. */
export type Indexed<Item> = Item & { problemIndex: number };

/** The part of a problem that concerns one stream. No list is empty, and each stop fits some vehicle. */
export interface StreamProblem {
  matrix: DurationMatrix;
  stops: Indexed<FleetStop>[];
  /** Largest capacity first, so that a tie between vehicles goes to the one that needs fewer trips. */
  vehicles: Indexed<FleetVehicle>[];
  disposalSites: Indexed<FleetDisposalSite>[];
}

function addProblemIndices<Item>(items: readonly Item[]): Indexed<Item>[] {
  return items.map((item, problemIndex) => ({ problemIndex, ...item }));
}

function selectStream(problem: FleetProblem, stream: string): StreamProblem {
  const vehicles = addProblemIndices(problem.vehicles)
    .filter((vehicle) => vehicle.stream === stream)
    .sort((first, second) => second.capacityL - first.capacityL);
  const stops = addProblemIndices(problem.stops).filter(
    (stop) => stop.stream === stream && stop.loadL <= vehicles[0].capacityL,
  );
  const disposalSites = addProblemIndices(problem.disposalSites).filter((site) =>
    site.streams.includes(stream),
  );
  return { matrix: problem.matrix, stops, vehicles, disposalSites };
}

/** A vehicle carries one stream, so each stream is an independent problem. Most stops first. */
export function splitByStream(problem: FleetProblem): StreamProblem[] {
  const streams = new Set(problem.vehicles.map((vehicle) => vehicle.stream));
  return [...streams]
    .map((stream) => selectStream(problem, stream))
    .filter(({ stops, disposalSites }) => stops.length > 0 && disposalSites.length > 0)
    .sort((first, second) => second.stops.length - first.stops.length);
}

/** Sorts indices into `stops` in place, highest priority first. */
export function sortByPriority({ stops }: StreamProblem, stopIndices: number[]): number[] {
  return stopIndices.sort((first, second) => stops[second].priority - stops[first].priority);
}
