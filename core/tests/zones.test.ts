import { expect, test } from 'vitest';
import { createTeamLocator, type ZonePolygon } from '../src';

function buildRing(min: number, max: number): [number, number][] {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

function buildTeam(id: string, zonePolygon: ZonePolygon | null) {
  return { id, zonePolygon, isDefault: zonePolygon === null };
}

const locateTeamId = createTeamLocator([
  buildTeam('large', { type: 'Polygon', coordinates: [buildRing(0, 10), buildRing(7, 9)] }),
  buildTeam('small', { type: 'Polygon', coordinates: [buildRing(2, 4)] }),
  buildTeam('islands', { type: 'MultiPolygon', coordinates: [[buildRing(20, 22)], [buildRing(30, 32)]] }),
  buildTeam('default', null),
]);

test.each([
  ['in one zone', 1, 'large'],
  ['on the border of a zone', 10, 'large'],
  ['in two overlapping zones', 3, 'small'],
  ['in the second part of a zone', 31, 'islands'],
  ['in a hole of a zone', 8, 'default'],
  ['outside every zone', 25, 'default'],
])('a position %s at %i degrees belongs to the team "%s"', (_title, degrees, expectedTeamId) => {
  expect(locateTeamId({ lat: degrees, lng: degrees })).toBe(expectedTeamId);
});
