import type { Container, Plan, PlanRoute, Position, Site, Vehicle } from '@fillway/core';

export interface JobContainer extends Pick<Container, 'id' | 'label' | 'address' | 'stream' | 'lat' | 'lng'> {
  /** Loose volume, before compaction. */
  loadL: number;
  priority: number;
}

/** Everything that the planning process needs; it has no database connection. */
export interface PlanJob {
  /** Null when travel times are estimates. */
  graphDirectory: string | null;
  containers: JobContainer[];
  vehicles: Vehicle[];
  /** The vehicles' depots, and the disposal sites that accept their streams. */
  sites: Site[];
  serviceSeconds: number;
  disposalSeconds: number;
  timeLimitMs: number;
  seed: number;
}

/** A route as planned. Its driver is fixed only when the plan is published. */
export type RouteSnapshot = Omit<PlanRoute, 'driverUserId' | 'driverName'>;

export interface PlanResult {
  status: 'ready';
  routes: { snapshot: RouteSnapshot; path: Position[] }[];
  unassignedContainers: Plan['unassignedContainers'];
  drivingSeconds: number;
  baselineDrivingSeconds: number;
}

export type PlanOutcome = PlanResult | { status: 'failed'; failureReason: string };
