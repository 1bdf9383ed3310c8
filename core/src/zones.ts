import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from './schemas/common';
import type { Team, ZonePolygon } from './schemas/organization';

type BoundingBox = [west: number, south: number, east: number, north: number];

function computeBoundingBox(zone: ZonePolygon): BoundingBox {
  const points = zone.type === 'Polygon' ? zone.coordinates.flat() : zone.coordinates.flat(2);
  return points.reduce<BoundingBox>(
    ([west, south, east, north], [lng, lat]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** The returned function gives the id of the team with the smallest zone around a position, or the default team's. */
export function createTeamLocator(
  teams: Pick<Team, 'id' | 'zonePolygon' | 'isDefault'>[],
): (position: Position) => string {
  const defaultTeam = teams.find(({ isDefault }) => isDefault);
  if (defaultTeam === undefined)
    throw new RangeError(`teams must include the default team, received ${teams.length} others`);

  // booleanPointInPolygon rejects a point outside `bbox` without reading the rings.
  const zones = teams
    .flatMap(({ id, zonePolygon }) => (zonePolygon === null ? [] : { teamId: id, zonePolygon }))
    .map(({ teamId, zonePolygon }) => ({
      teamId,
      polygon: { ...zonePolygon, bbox: computeBoundingBox(zonePolygon) },
      squareMeters: area(zonePolygon),
    }))
    .sort((first, second) => first.squareMeters - second.squareMeters);

  return ({ lat, lng }) =>
    zones.find(({ polygon }) => booleanPointInPolygon([lng, lat], polygon))?.teamId ?? defaultTeam.id;
}
