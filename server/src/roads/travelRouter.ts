import type { DurationMatrix, Position } from '@fillway/core';
import type { ProgressListener } from '../workers/taskProcess';

/** A source of driving times: imported roads, or straight-line estimates. */
export interface TravelRouter {
  /** The other methods accept none of the returned points. */
  findOffRoadPoints<Point extends Position>(points: Point[]): Promise<Point[]>;
  computeMatrix(points: Position[], onProgress?: ProgressListener): Promise<DurationMatrix>;
  /** The line that a map draws through `waypoints`. */
  computePath(waypoints: Position[]): Promise<Position[]>;
}
