import { LIMITS } from '@fillway/core';
import type { MarkerIcon } from './mapTypes';

/** A cluster image shows the largest of these counts that the cluster reaches. */
export const CLUSTER_SIZES = [2, 3, 4, 5, 10, 20, 50, 100, 200, 500, 1000];

/** The name of the icon's image in assets/markers. */
export function getMarkerName(icon: MarkerIcon): string {
  switch (icon.kind) {
    case 'container':
      return `container_${icon.status}`;
    case 'cluster':
      return `cluster_${icon.status}_${CLUSTER_SIZES.findLast((size) => size <= icon.containerCount)}`;
    case 'stop':
      return `stop_${icon.stopNumber}`;
    default:
      return icon.kind;
  }
}

/** Where stops overlap, the earlier one is drawn on top. */
export function getMarkerZIndex(icon: MarkerIcon): number {
  return icon.kind === 'stop' ? LIMITS.routeStopCount - icon.stopNumber : 0;
}

/** The point of the image that lies on the marker's position: a pin's tip, otherwise the centre. */
export function getMarkerAnchor({ kind }: MarkerIcon): { x: number; y: number } {
  return { x: 0.5, y: kind === 'container' || kind === 'target' ? 1 : 0.5 };
}
