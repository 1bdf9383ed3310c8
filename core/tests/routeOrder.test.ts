import { expect, test } from 'vitest';
import { offsetPosition, orderByNearestNeighbor } from '../src';

const START = { lat: 42.37, lng: -71.11 };

function orderOffsets(northOffsetsMeters: number[], maxCount?: number) {
  const stops = northOffsetsMeters.map((northMeters) => ({
    northMeters,
    ...offsetPosition(START, northMeters, 0),
  }));
  return orderByNearestNeighbor(START, stops, maxCount).map(({ northMeters }) => northMeters);
}

test('measures each step from the previous stop, not from the start', () => {
  expect(orderOffsets([-150, 300, 100])).toEqual([100, 300, -150]);
});

test('selects every stop by distance, also one that follows the nearest in the input', () => {
  expect(orderOffsets([100, 900, 200])).toEqual([100, 200, 900]);
});

test('stops after maxCount stops', () => {
  expect(orderOffsets([-150, 300, 100], 2)).toEqual([100, 300]);
});

test('keeps the given order of stops at one position', () => {
  const stops = ['first', 'second', 'third'].map((id) => ({ id, ...START }));

  expect(orderByNearestNeighbor(START, stops).map(({ id }) => id)).toEqual(['first', 'second', 'third']);
});

test('returns no stops for no stops', () => {
  expect(orderOffsets([], 25)).toEqual([]);
});
