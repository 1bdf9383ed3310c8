import { expect, test } from 'vitest';
import { sortSpatially } from '../src/planning/spatialOrder';

test('points are split from south to north, then from west to east', () => {
  const southWest = { lat: 1, lng: 0 };
  const southEast = { lat: 0, lng: 9 };
  const northWest = { lat: 9, lng: 1 };
  const northEast = { lat: 8, lng: 8 };

  expect(sortSpatially([northEast, southWest, northWest, southEast])).toEqual([
    southWest,
    southEast,
    northWest,
    northEast,
  ]);
});
