import { expect, test } from 'vitest';
import { computeFillPct, createMeasurement } from '../src';

const CALIBRATION = { emptyDistanceMm: 1200, fullDistanceMm: 200 };

test.each([
  [700, 50],
  [200, 100],
  [1, 100],
  [1500, 0],
  [1501, null],
  [0, null],
])('a distance of %i mm gives a fillPct of %s', (distanceMm, expectedFillPct) => {
  expect(computeFillPct(distanceMm, CALIBRATION)).toBe(expectedFillPct);
});

test('a missing fullDistanceMm is 0', () => {
  expect(computeFillPct(300, { emptyDistanceMm: 1200, fullDistanceMm: null })).toBe(75);
});

test.each([
  ['temperatureC', 199, 199],
  ['temperatureC', 200, null],
  ['temperatureC', -20, -20],
  ['tiltDeg', 180, 180],
  ['tiltDeg', 181, null],
  ['tiltDeg', -60, 60],
  ['batteryPct', 0, 0],
  ['batteryPct', 100, 100],
  ['batteryPct', 101, null],
  ['fillPct', 0, 0],
  ['fillPct', 100, 100],
  ['fillPct', 39.6, 40],
  ['fillPct', -1, null],
  ['fillPct', 101, null],
])('a %s of %d becomes %s', (field, value, expectedValue) => {
  expect(createMeasurement({ rowNumber: 1, atMs: 0, [field]: value }, CALIBRATION)[field]).toBe(
    expectedValue,
  );
});
