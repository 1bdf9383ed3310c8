/** Asymmetric driving times between locations. */
export interface DurationMatrix {
  locationCount: number;
  /**
   * Whole seconds at `[fromIndex * locationCount + toIndex]`, with a zero diagonal. The optimiser
   * neither copies nor writes it, so worker threads can share one `SharedArrayBuffer`.
   */
  durationsSeconds: Int32Array;
}

/** The `durationsSeconds` value for a pair with no road between them. Exceeds every shift. */
export const UNREACHABLE_SECONDS = 10_000_000;

export interface FleetStop {
  locationIndex: number;
  loadL: number;
  stream: string;
  serviceSeconds: number;
  /** When the shifts cannot hold every stop, a higher `priority` is served first. */
  priority: number;
}

export interface FleetVehicle {
  depotLocationIndex: number;
  stream: string;
  /** The sum of `loadL` that fits between two disposal visits, compaction included. */
  capacityL: number;
  /** Limit on the route's `durationSeconds`; may be `Infinity`. */
  shiftSeconds: number;
}

export interface FleetDisposalSite {
  locationIndex: number;
  streams: readonly string[];
  serviceSeconds: number;
}

/**
 * A route leaves its depot, makes one or more trips that each end at a disposal site, and returns.
 * Loads, capacities and seconds are non-negative 32-bit integers.
 */
export interface FleetProblem {
  matrix: DurationMatrix;
  stops: readonly FleetStop[];
  vehicles: readonly FleetVehicle[];
  disposalSites: readonly FleetDisposalSite[];
}

/** Equal seeds give equal results only under an `iterationLimit`. */
export type SearchLimit = { iterationLimit: number } | { timeLimitMs: number; getTimeMs: () => number };

export type OptimizerOptions = SearchLimit & {
  seed: number;
  /** Receives the consumed fraction of the limit, from 0 to 1, about 100 times a run. */
  onProgress?: (progressRatio: number) => void;
};

export interface FleetVisit {
  kind: 'container' | 'disposal';
  /** Index into `stops` for a container, into `disposalSites` for a disposal. */
  index: number;
  /** Counted from the departure at the depot. */
  arrivalSeconds: number;
  /** Load on board after the visit: 0 after a disposal. */
  loadL: number;
}

export interface FleetRoute {
  vehicleIndex: number;
  /** Empty for an unused vehicle. */
  visits: FleetVisit[];
  /** Driving and service, from depot to depot. */
  durationSeconds: number;
  drivingSeconds: number;
}

export type UnassignedStopReason =
  'no_vehicle_for_stream' | 'no_disposal_site' | 'exceeds_capacity' | 'shift_limit';

export interface UnassignedStop {
  stopIndex: number;
  reason: UnassignedStopReason;
}

export interface FleetSolution {
  /** One route per vehicle, in the order of `vehicles`. */
  routes: FleetRoute[];
  unassignedStops: UnassignedStop[];
  durationSeconds: number;
  drivingSeconds: number;
}

export interface ShortenedPath {
  /** Matrix indices of the stops in visiting order; excludes the start, index 0. */
  pointIndices: number[];
  drivingSeconds: number;
  /** Driving time of the order 0, 1, 2, ...; never below `drivingSeconds`. */
  originalDrivingSeconds: number;
}
