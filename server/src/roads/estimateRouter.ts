import { computeDistanceMeters, type Position } from '@fillway/core';
import { createSharedMatrix } from '../planning/sharedMatrix';
import type { TravelRouter } from './travelRouter';

/** 18 km/h along the straight line, which is about 25 km/h along streets that are 1.4 times as long. */
const STRAIGHT_LINE_METERS_PER_SECOND = 5;

function estimateDrivingSeconds(from: Position, to: Position): number {
  return Math.round(computeDistanceMeters(from, to) / STRAIGHT_LINE_METERS_PER_SECOND);
}

export const estimateRouter: TravelRouter = {
  async findOffRoadPoints() {
    return [];
  },

  async computeMatrix(points) {
    const matrix = createSharedMatrix(points.length);
    points.forEach((from, fromIndex) => {
      const row = points.map((to) => estimateDrivingSeconds(from, to));
      matrix.durationsSeconds.set(row, fromIndex * points.length);
    });
    return matrix;
  },

  async computePath(waypoints) {
    return waypoints.map(({ lat, lng }) => ({ lat, lng }));
  },
};
