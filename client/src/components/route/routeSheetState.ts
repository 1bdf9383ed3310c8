import type { RouteStop } from '../../stores/routeStore';

/** The sheet that is open on the Route screen. */
export type RouteSheetState =
  { type: 'add' } | { type: 'menu'; stop: RouteStop } | { type: 'collect' | 'skip'; containerId: string };
