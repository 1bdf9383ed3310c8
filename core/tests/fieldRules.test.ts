import { expect, test } from 'vitest';
import {
  canUndoCollection,
  computeDistanceMeters,
  hasArrived,
  isDuplicateCollection,
  needsDistanceConfirmation,
  offsetPosition,
} from '../src';

const ORIGIN = { lat: 52.09, lng: 5.12 };

test.each([
  ['Paris to New York', { lat: 48.8566, lng: 2.3522 }, { lat: 40.7128, lng: -74.006 }, 5837],
  ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
])('measures the great-circle distance %s', (_title, from, to, expectedKilometers) => {
  expect(Math.round(computeDistanceMeters(from, to) / 1000)).toBe(expectedKilometers);
});

test.each([
  ['12:14:59', true],
  ['11:45:01', true],
  ['12:15:00', false],
  ['11:45:00', false],
])('a collection at %s duplicates one at 12:00:00: %s', (time, expected) => {
  expect(isDuplicateCollection(`2026-03-02T${time}Z`, '2026-03-02T12:00:00Z')).toBe(expected);
});

test.each([
  ['author', 'collector', '12:15:00', true],
  ['author', 'collector', '12:15:01', false],
  ['teammate', 'collector', '12:01:00', false],
  ['teammate', 'supervisor', '23:00:00', true],
])('the %s, a %s, may undo a 12:00 collection at %s: %s', (id, role, time, expected) => {
  const collection = { userId: 'author', at: '2026-03-02T12:00:00Z' };
  expect(canUndoCollection(collection, { id, role }, new Date(`2026-03-02T${time}Z`))).toBe(expected);
});

test.each([
  [29.5, true],
  [30.5, false],
])('a crew %d m from a stop has arrived: %s', (meters, expected) => {
  expect(hasArrived(offsetPosition(ORIGIN, 0, meters), ORIGIN)).toBe(expected);
});

test.each([
  [1999.5, false],
  [2000.5, true],
])('a relocation of %d m needs confirmation: %s', (meters, expected) => {
  expect(needsDistanceConfirmation(ORIGIN, offsetPosition(ORIGIN, meters, 0))).toBe(expected);
});
