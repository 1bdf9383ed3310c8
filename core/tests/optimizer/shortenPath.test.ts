import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type DurationMatrix, shortenPath, UNREACHABLE_SECONDS } from '../../src/optimizer';
import { gridMatrices, irregularMatrices } from './problems';

function listRows({ durationsSeconds, locationCount }: DurationMatrix, pointCount: number) {
  const indices = [...Array(pointCount).keys()];
  return indices.map((from) => indices.map((to) => durationsSeconds[from * locationCount + to]));
}

function findShortestSeconds(rows: number[][], from: number, remainingIndices: number[]): number {
  if (remainingIndices.length === 0) return 0;
  const totals = remainingIndices.map((to) => {
    const otherIndices = remainingIndices.filter((other) => other !== to);
    return rows[from][to] + findShortestSeconds(rows, to, otherIndices);
  });
  return Math.min(...totals);
}

test('a path follows a one-way street and does not return to its start', () => {
  const rows = [
    [0, 50, 60],
    [900, 0, 300],
    [10, 20, 0],
  ];

  expect(shortenPath(rows)).toEqual({
    pointIndices: [2, 1],
    drivingSeconds: 80,
    originalDrivingSeconds: 350,
  });
});

test('the given order is kept when no other is faster', () => {
  const rows = Array(6).fill([0, 0, 0, 0, 0, 0]);

  expect(shortenPath(rows).pointIndices).toEqual([1, 2, 3, 4, 5]);
});

test('a path without stops is empty', () => {
  expect(shortenPath([[0]])).toEqual({ pointIndices: [], drivingSeconds: 0, originalDrivingSeconds: 0 });
});

test('an unreachable stop stays on the path', () => {
  const rows = [
    [0, UNREACHABLE_SECONDS],
    [60, 0],
  ];

  expect(shortenPath(rows).pointIndices).toEqual([1]);
});

test('a path visits each stop once', () => {
  const property = fc.property(irregularMatrices, (matrix) => {
    const { pointIndices } = shortenPath(listRows(matrix, 9), { iterationLimit: 200 });

    expect(pointIndices.sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a path of seven stops is as short as by exhaustive search', () => {
  const property = fc.property(gridMatrices, (matrix) => {
    const rows = listRows(matrix, 8);

    expect(shortenPath(rows).drivingSeconds).toBe(findShortestSeconds(rows, 0, [1, 2, 3, 4, 5, 6, 7]));
  });
  fc.assert(property, { seed: 1, numRuns: 30, unbiased: true });
});
