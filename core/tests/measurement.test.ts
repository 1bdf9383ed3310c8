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

test.each([
  [1, 40],
  [0, null],
])(
  'without calibration, a fillPct of 40 beside a distance of %i mm gives %s',
  (distanceMm, expectedFillPct) => {
    const message = { rowNumber: 1, atMs: 0, fillPct: 40, distanceMm };

    expect(createMeasurement(message, { emptyDistanceMm: null, fullDistanceMm: null }).fillPct).toBe(
      expectedFillPct,
    );
  },
);

test('a missing fullDistanceMm is 0', () => {
  expect(computeFillPct(25, { emptyDistanceMm: 100, fullDistanceMm: null })).toBe(75);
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
