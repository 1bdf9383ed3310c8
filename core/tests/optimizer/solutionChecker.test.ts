import { expect, test } from 'vitest';
import { optimizeFleet } from '../../src/optimizer';
import { buildLineProblem, buildSite, buildStop, buildVehicle } from './problems';
import { findViolations } from './solutionChecker';

test.each([
  ['vehicle 0 exceeds capacityL', { vehicles: [buildVehicle({ capacityL: 239 })] }],
  ['vehicle 0 exceeds shiftSeconds', { vehicles: [buildVehicle({ shiftSeconds: 809 })] }],
  ['vehicle 0 collects another stream', { stops: [buildStop(1, { stream: 'recycling' })] }],
  ['vehicle 0 unloads at a wrong site', { disposalSites: [buildSite(0, ['recycling'])] }],
  ['stop 1 occurs 0 times', { stops: [buildStop(1), buildStop(2)] }],
])('the checker reports that %s', (expectedViolation, changes) => {
  const problem = buildLineProblem({ stops: [buildStop(1)] });
  const solution = optimizeFleet(problem, { seed: 1, iterationLimit: 0 });

  expect(findViolations({ ...problem, ...changes }, solution)).toEqual([expectedViolation]);
});
