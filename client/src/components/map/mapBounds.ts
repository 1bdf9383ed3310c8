import { offsetPosition, type Position } from '@fillway/core';
import type { MapBounds } from './mapTypes';

const CAMERA_MARGIN_RATIO = 0.16;

/** `positions` must not be empty. */
function computeBounds(positions: readonly Position[]): MapBounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of positions) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

export function computeCenter({ south, west, north, east }: MapBounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Frames `positions` with room for their markers, showing at least `minRadiusMeters` around their centre. */
export function computeCameraBounds(positions: readonly Position[], minRadiusMeters = 120): MapBounds {
  const center = computeCenter(computeBounds(positions));
  const { south, west, north, east } = computeBounds([
    ...positions,
    offsetPosition(center, -minRadiusMeters, -minRadiusMeters),
    offsetPosition(center, minRadiusMeters, minRadiusMeters),
  ]);
  const latitudeMargin = (north - south) * CAMERA_MARGIN_RATIO;
  const longitudeMargin = (east - west) * CAMERA_MARGIN_RATIO;
  return {
    south: south - latitudeMargin,
    west: west - longitudeMargin,
    // A pin stands above its position.
    north: north + 2 * latitudeMargin,
    east: east + longitudeMargin,
  };
}
