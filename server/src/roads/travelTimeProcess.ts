import { type Position, UNREACHABLE_SECONDS } from '@fillway/core';
import { listMatrixRows } from '../planning/sharedMatrix';
import { serveTasks } from '../workers/taskProcess';
import { createRoadRouter } from './roadRouter';

export interface TravelTimeTask {
  graphDirectory: string;
  points: Position[];
}

async function computeRoadDurations({ graphDirectory, points }: TravelTimeTask): Promise<number[][] | null> {
  const router = await createRoadRouter(graphDirectory);
  const offRoadPoints = await router.findOffRoadPoints(points);
  if (offRoadPoints.length > 0) return null;
  const matrix = await router.computeMatrix(points);
  return matrix.durationsSeconds.includes(UNREACHABLE_SECONDS) ? null : listMatrixRows(matrix);
}

serveTasks(computeRoadDurations);
