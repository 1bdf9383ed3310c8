import { describe, expect, test } from 'vitest';
import { optimizeFleet, selectBestSolution, UNREACHABLE_SECONDS } from '../../src/optimizer';
import { buildLineProblem, buildSite, buildStop, buildVehicle } from './problems';

const OPTIONS = { seed: 1, iterationLimit: 3000 };
const FORTY_FULL_STOPS = Array.from({ length: 40 }, (_, index) => buildStop(index + 1, { loadL: 1200 }));

describe('routes', () => {
  test('a 25,000 L truck serves 40 containers of 1,200 L with one disposal visit between and one at the end', () => {
    const problem = buildLineProblem({
      stops: FORTY_FULL_STOPS,
      vehicles: [buildVehicle({ capacityL: 25_000 })],
    });

    const [route] = optimizeFleet(problem, OPTIONS).routes;

    const expectedTrip = [...Array(20).fill('container'), 'disposal'];
    expect(route.visits.map((visit) => visit.kind)).toEqual([...expectedTrip, ...expectedTrip]);
  });

  test('a route reports arrival times, loads and totals', () => {
    const problem = buildLineProblem({ stops: [buildStop(2)], disposalSites: [buildSite(5)] });

    expect(optimizeFleet(problem, OPTIONS).routes).toEqual([
      {
        vehicleIndex: 0,
        visits: [
          { kind: 'container', index: 0, arrivalSeconds: 120, loadL: 240 },
          { kind: 'disposal', index: 0, arrivalSeconds: 390, loadL: 0 },
        ],
        drivingSeconds: 600,
        durationSeconds: 1290,
      },
    ]);
  });

  test('each end of town is served from its own depot and disposal site', () => {
    const problem = buildLineProblem({
      stops: [buildStop(1), buildStop(47)],
      vehicles: [buildVehicle(), buildVehicle({ depotLocationIndex: 49 })],
      disposalSites: [buildSite(0), buildSite(49)],
    });

    const { routes } = optimizeFleet(problem, OPTIONS);

    expect(routes.map((route) => route.drivingSeconds)).toEqual([120, 240]);
  });

  test('one trip of a large truck is preferred to several trips of a small one', () => {
    const vehicles = [buildVehicle({ capacityL: 12_000 }), buildVehicle({ capacityL: 48_000 })];

    const { routes } = optimizeFleet(buildLineProblem({ stops: FORTY_FULL_STOPS, vehicles }), OPTIONS);

    expect(routes.map((route) => route.visits.length)).toEqual([0, 41]);
  });

  test('a problem without stops leaves the vehicle at its depot', () => {
    expect(optimizeFleet(buildLineProblem({ stops: [] }), OPTIONS).routes).toEqual([
      { vehicleIndex: 0, visits: [], drivingSeconds: 0, durationSeconds: 0 },
    ]);
  });
});

describe('unassigned stops', () => {
  test('with more work than the shift holds, a distant overflowing container displaces nearby due ones', () => {
    const dueStops = [1, 2, 3].map((locationIndex) => buildStop(locationIndex, { priority: 85 }));
    const problem = buildLineProblem({
      stops: [...dueStops, buildStop(20, { priority: 101 })],
      vehicles: [buildVehicle({ shiftSeconds: 3100 })],
    });

    expect(optimizeFleet(problem, OPTIONS).unassignedStops).toEqual([
      { stopIndex: 0, reason: 'shift_limit' },
      { stopIndex: 1, reason: 'shift_limit' },
      { stopIndex: 2, reason: 'shift_limit' },
    ]);
  });

  test('among equal priorities, as many stops as possible are served', () => {
    const problem = buildLineProblem({
      stops: [buildStop(1), buildStop(2), buildStop(3), buildStop(20)],
      vehicles: [buildVehicle({ shiftSeconds: 3100 })],
    });

    expect(optimizeFleet(problem, OPTIONS).unassignedStops).toEqual([
      { stopIndex: 3, reason: 'shift_limit' },
    ]);
  });

  test.each([
    ['no_vehicle_for_stream', { vehicles: [buildVehicle({ stream: 'recycling' })] }],
    ['no_disposal_site', { disposalSites: [buildSite(0, ['recycling'])] }],
    ['exceeds_capacity', { vehicles: [buildVehicle({ capacityL: 239 })] }],
    ['shift_limit', { vehicles: [buildVehicle({ shiftSeconds: 809 })] }],
  ])('a stop is listed with the reason %s', (reason, overrides) => {
    const problem = buildLineProblem({ stops: [buildStop(1)], ...overrides });

    expect(optimizeFleet(problem, OPTIONS).unassignedStops).toEqual([{ stopIndex: 0, reason }]);
  });

  test('a stop that exactly fills the truck and the shift is served', () => {
    const vehicles = [buildVehicle({ capacityL: 240, shiftSeconds: 810 })];

    const solution = optimizeFleet(buildLineProblem({ stops: [buildStop(1)], vehicles }), OPTIONS);

    expect(solution.unassignedStops).toEqual([]);
  });

  test('an unreachable stop is not served even in an unlimited shift', () => {
    const problem = buildLineProblem({
      matrix: { locationCount: 2, durationsSeconds: Int32Array.of(0, UNREACHABLE_SECONDS, 60, 0) },
      stops: [buildStop(1)],
      vehicles: [buildVehicle({ shiftSeconds: Infinity })],
    });

    expect(optimizeFleet(problem, OPTIONS).routes[0].visits).toEqual([]);
  });
});

describe('limits and progress', () => {
  const problem = buildLineProblem({ stops: FORTY_FULL_STOPS });

  test('the search ends when the injected clock reaches timeLimitMs', () => {
    let timeMs = -10;

    optimizeFleet(problem, { seed: 1, timeLimitMs: 200, getTimeMs: () => (timeMs += 10) });

    expect(timeMs).toBe(200);
  });

  test('a search whose time is already used up still runs 40 iterations a stop', () => {
    let timeMs = 0;

    const solution = optimizeFleet(problem, { seed: 1, timeLimitMs: 1, getTimeMs: () => (timeMs += 10) });

    expect(solution).toEqual(optimizeFleet(problem, { seed: 1, iterationLimit: 40 * problem.stops.length }));
  });

  test('a tiny problem is solved without waiting for timeLimitMs', () => {
    const tinyProblem = buildLineProblem({ stops: [buildStop(1), buildStop(2)] });

    const solution = optimizeFleet(tinyProblem, { seed: 1, timeLimitMs: 1000, getTimeMs: () => 0 });

    expect(solution.drivingSeconds).toBe(240);
  });

  test('progress rises to 1', () => {
    const progressRatios: number[] = [];

    optimizeFleet(problem, {
      seed: 1,
      iterationLimit: 400,
      onProgress: (ratio) => progressRatios.push(ratio),
    });

    expect(progressRatios).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe('selectBestSolution', () => {
  const problem = buildLineProblem({ stops: [buildStop(1), buildStop(2), buildStop(3, { priority: 1 })] });

  function buildSolution(unassignedIndices: number[], durationSeconds: number) {
    const unassignedStops = unassignedIndices.map((stopIndex) => ({
      stopIndex,
      reason: 'shift_limit' as const,
    }));
    return { routes: [], unassignedStops, durationSeconds, drivingSeconds: 0 };
  }

  test('prefers serving a higher priority to serving more stops', () => {
    const solutions = [buildSolution([2], 100), buildSolution([0, 1], 900)];

    expect(selectBestSolution(problem, solutions)).toBe(solutions[1]);
  });

  test('prefers the shorter duration when equal priorities are served', () => {
    const solutions = [buildSolution([0], 900), buildSolution([1], 100), buildSolution([1], 500)];

    expect(selectBestSolution(problem, solutions)).toBe(solutions[1]);
  });
});
