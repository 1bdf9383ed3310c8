import { METERS_PER_LATITUDE_DEGREE, type Position } from '@fillway/core';
import simplify from 'simplify-js';

const TOLERANCE_METERS = 3;
/** About one metre. */
const DECIMAL_COUNT = 5;

/** Drops the vertices and digits that a city map cannot show. */
export function simplifyLine(line: Position[]): Position[] {
  const points = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(points, TOLERANCE_METERS / METERS_PER_LATITUDE_DEGREE).map(({ x, y }) => ({
    lat: Number(y.toFixed(DECIMAL_COUNT)),
    lng: Number(x.toFixed(DECIMAL_COUNT)),
  }));
}
