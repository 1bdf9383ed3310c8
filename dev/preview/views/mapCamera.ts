import { METERS_PER_LATITUDE_DEGREE, offsetPosition, type Position } from '@fillway/core';
import type { MapBounds } from '../../../client/src/components/map/mapTypes';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre of the view, in metres east and south of the map's origin. */
export interface MapCamera extends Point {
  metersPerPixel: number;
}

function projectPosition(origin: Position, { lat, lng }: Position): Point {
  return {
    x: (lng - origin.lng) * METERS_PER_LATITUDE_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (origin.lat - lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function fitCamera(origin: Position, bounds: MapBounds, size: Size): MapCamera {
  const topLeft = projectPosition(origin, { lat: bounds.north, lng: bounds.west });
  const bottomRight = projectPosition(origin, { lat: bounds.south, lng: bounds.east });
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    metersPerPixel: Math.max(
      (bottomRight.x - topLeft.x) / size.width,
      (bottomRight.y - topLeft.y) / size.height,
    ),
  };
}

interface Projection {
  getPixel: (position: Position) => Point;
  getPosition: (pixel: Point) => Position;
}

export function createProjection(origin: Position, camera: MapCamera, size: Size): Projection {
  const { metersPerPixel } = camera;
  const left = camera.x - (size.width / 2) * metersPerPixel;
  const top = camera.y - (size.height / 2) * metersPerPixel;
  return {
    getPixel(position) {
      const { x, y } = projectPosition(origin, position);
      return { x: (x - left) / metersPerPixel, y: (y - top) / metersPerPixel };
    },
    getPosition: ({ x, y }) => offsetPosition(origin, -(top + y * metersPerPixel), left + x * metersPerPixel),
  };
}
