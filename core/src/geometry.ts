import type { Position } from './schemas/common';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function computeDistanceMeters(from: Position, to: Position): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A planar approximation, accurate for offsets within a city. */
export function offsetPosition(origin: Position, northMeters: number, eastMeters: number): Position {
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + eastMeters / metersPerLongitudeDegree,
  };
}
