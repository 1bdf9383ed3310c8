import { isJsonObject } from '../formats/table';

/** Longitude or easting, then latitude or northing. */
export type Coordinates = [x: number, y: number];

const WKT_POINT_PATTERN =
  /^(?:SRID=\d+;)?(?:MULTI)?POINT ?(?:ZM?|M)? ?\({1,2} ?(\S+) ([^\s)]+)[^,()]*\){1,2}$/i;
const MAX_WKT_LENGTH = 200;

function parseWktPoint(text: string): unknown[] | undefined {
  if (text.length > MAX_WKT_LENGTH) return undefined;
  return WKT_POINT_PATTERN.exec(text.trim().replace(/\s+/g, ' '))?.slice(1);
}

function getGeometryCoordinates(geometry: unknown): unknown {
  if (!isJsonObject(geometry) || !Array.isArray(geometry.coordinates)) return undefined;
  if (geometry.type === 'MultiPoint' && geometry.coordinates.length === 1) return geometry.coordinates[0];
  return geometry.type === 'Point' ? geometry.coordinates : undefined;
}

function parseCoordinate(value: unknown): number {
  return typeof value === 'number' || (typeof value === 'string' && value.trim() !== '')
    ? Number(value)
    : NaN;
}

export function parseCoordinates(value: unknown): Coordinates | undefined {
  if (!Array.isArray(value)) return undefined;
  const coordinates: Coordinates = [parseCoordinate(value[0]), parseCoordinate(value[1])];
  return coordinates.every(Number.isFinite) ? coordinates : undefined;
}

/** Parses WKT text or a GeoJSON geometry that holds exactly one point. */
export function parsePoint(cell: unknown): Coordinates | undefined {
  return parseCoordinates(typeof cell === 'string' ? parseWktPoint(cell) : getGeometryCoordinates(cell));
}

export function isInDegreeRange([x, y]: Coordinates): boolean {
  return Math.abs(x) <= 180 && Math.abs(y) <= 90;
}

/** Distinguishes metres and feet from degrees that are merely wrong, such as a swapped pair. */
export function isProjected([x, y]: Coordinates): boolean {
  return Math.max(Math.abs(x), Math.abs(y)) > 1000;
}
