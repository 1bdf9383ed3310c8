import { expect, test } from 'vitest';
import { buildBaselineSolution } from '../../src/optimizer';
import { buildLineProblem, buildStop, buildVehicle, getLineDistance } from './problems';

const COMPLETE_SOLUTION = { routes: [], unassignedStops: [], durationSeconds: 0, drivingSeconds: 0 };
const stops = [buildStop(1), buildStop(2), buildStop(3)];

test('the baseline orders stops by straight-line distance and costs them on the matrix', () => {
  const coordinates = [0, 20, 10, 30];
  const getDistance = (from: number, to: number) => Math.abs(coordinates[from] - coordinates[to]);

  const baseline = buildBaselineSolution(buildLineProblem({ stops }), COMPLETE_SOLUTION, getDistance);

  expect(baseline.routes[0]).toMatchObject({
    visits: [{ index: 1 }, { index: 0 }, { index: 2 }, { kind: 'disposal' }],
    drivingSeconds: 480,
  });
});

test('the baseline unloads when no remaining stop fits the truck', () => {
  const problem = buildLineProblem({ stops, vehicles: [buildVehicle({ capacityL: 500 })] });

  const baseline = buildBaselineSolution(problem, COMPLETE_SOLUTION, getLineDistance);

  expect(baseline.routes[0].visits.map((visit) => visit.loadL)).toEqual([240, 480, 0, 240, 0]);
});

test('the baseline serves stops that do not fit one shift in a second shift', () => {
  const problem = buildLineProblem({ stops, vehicles: [buildVehicle({ shiftSeconds: 1100 })] });

  const baseline = buildBaselineSolution(problem, COMPLETE_SOLUTION, getLineDistance);

  expect(baseline.routes.map((route) => route.durationSeconds)).toEqual([1020, 1050]);
});
