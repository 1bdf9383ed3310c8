import type { RouteStop } from '../../stores/routeStore';

/** The sheet that is open on the Route screen. `collect` and `skip` apply only to a container's stop. */
export type RouteSheetState = { type: 'add' } | { type: 'menu' | 'collect' | 'skip'; stop: RouteStop };
