import type { Position } from '@fillway/core';

/**
 * Gives nearby points nearby indices, by splitting at the median of each axis in turn. The optimiser then
 * reads matrix cells that share cache lines, and a block of the road matrix covers a small area.
 */
export function sortSpatially<Point extends Position>(
  points: Point[],
  axis: keyof Position = 'lat',
): Point[] {
  if (points.length <= 1) return points;
  const sortedPoints = points.toSorted((first, second) => first[axis] - second[axis]);
  const middleIndex = Math.floor(points.length / 2);
  const halves = [sortedPoints.slice(0, middleIndex), sortedPoints.slice(middleIndex)];
  return halves.flatMap((half) => sortSpatially(half, axis === 'lat' ? 'lng' : 'lat'));
}
