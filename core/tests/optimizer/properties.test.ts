import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildBaselineSolution, optimizeFleet } from '../../src/optimizer';
import { computeObjective, findOptimalObjective } from './exhaustiveSearch';
import { generateProblems, getLineDistance, gridMatrices, irregularMatrices } from './problems';
import { findViolations } from './solutionChecker';

const PARAMETERS = { seed: 1, numRuns: 100, unbiased: true };
const SHORT_SEARCH = { seed: 1, iterationLimit: 500 };
const problems = generateProblems(fc.oneof(gridMatrices, irregularMatrices), 40, 5);

test('a solution lists each stop once and breaks no capacity, stream or shift limit', () => {
  const property = fc.property(problems, fc.integer(), (problem, seed) => {
    const solution = optimizeFleet(problem, { ...SHORT_SEARCH, seed });

    expect(findViolations(problem, solution)).toEqual([]);
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 300 });
});

test('a problem of up to five stops is solved as well as by exhaustive search', () => {
  const property = fc.property(generateProblems(gridMatrices, 5, 2), (problem) => {
    const solution = optimizeFleet(problem, { seed: 1, iterationLimit: 10_000 });

    const unassignedStops = solution.unassignedStops.map(({ stopIndex }) => problem.stops[stopIndex]);
    expect(computeObjective(unassignedStops, solution.durationSeconds)).toBe(findOptimalObjective(problem));
  });
  fc.assert(property, PARAMETERS);
});

test('equal seeds give equal solutions', () => {
  const property = fc.property(problems, fc.integer(), (problem, seed) => {
    const options = { ...SHORT_SEARCH, seed };

    expect(optimizeFleet(problem, options)).toEqual(optimizeFleet(problem, options));
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 30 });
});

test('different seeds give different solutions', () => {
  const samples = fc.sample(problems, { ...PARAMETERS, numRuns: 10 });

  const [firstSolutions, secondSolutions] = [1, 2].map((seed) =>
    samples.map((problem) => optimizeFleet(problem, { ...SHORT_SEARCH, seed })),
  );

  expect(firstSolutions).not.toEqual(secondSolutions);
});

test('a baseline breaks no capacity, stream or shift limit', () => {
  const property = fc.property(problems, (problem) => {
    const baseline = buildBaselineSolution(problem, optimizeFleet(problem, SHORT_SEARCH), getLineDistance);

    expect(findViolations(problem, baseline)).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});

test('a baseline serves the same stops as its solution', () => {
  const property = fc.property(generateProblems(gridMatrices, 40, 5), (problem) => {
    const solution = optimizeFleet(problem, SHORT_SEARCH);

    const baseline = buildBaselineSolution(problem, solution, getLineDistance);

    expect(baseline.unassignedStops).toEqual(solution.unassignedStops);
  });
  fc.assert(property, PARAMETERS);
});
