import { orderByNearestNeighbor, type Position } from '@fillway/core';
import type { FinishedStop, Route, RouteStop } from '../../stores/routeStore';

export function createRoute(source: Route['source']): Route {
  return {
    source,
    pendingStops: [],
    finishedStops: [],
    addedStopIds: [],
    removedStopIds: [],
    fixedStopCount: 0,
    isStarted: false,
  };
}

/** Orders the stops after the fixed ones by nearest neighbour. */
export function recomputeOrder(route: Route, position: Position | null): Route {
  const fixedStops = route.pendingStops.slice(0, route.fixedStopCount);
  const start = fixedStops.at(-1) ?? position;
  if (start === null) return route;
  const orderedStops = orderByNearestNeighbor(start, route.pendingStops.slice(route.fixedStopCount));
  return { ...route, pendingStops: [...fixedStops, ...orderedStops] };
}

export function dropStop(route: Route, stopId: string): Route {
  const isFixed = route.pendingStops.slice(0, route.fixedStopCount).some(({ id }) => id === stopId);
  return {
    ...route,
    pendingStops: route.pendingStops.filter(({ id }) => id !== stopId),
    fixedStopCount: isFixed ? route.fixedStopCount - 1 : route.fixedStopCount,
  };
}

export function finishStop(route: Route, stopId: string, outcome: FinishedStop['outcome']): Route {
  const stop = route.pendingStops.find(({ id }) => id === stopId);
  if (stop === undefined) return route;
  return { ...dropStop(route, stopId), finishedStops: [...route.finishedStops, { ...stop, outcome }] };
}

/** Makes a finished stop the next one again. */
export function reopenStop(route: Route, { outcome, ...stop }: FinishedStop): Route {
  return {
    ...route,
    pendingStops: [stop, ...route.pendingStops],
    finishedStops: route.finishedStops.filter(({ id }) => id !== stop.id),
    fixedStopCount: route.fixedStopCount > 0 ? route.fixedStopCount + 1 : 0,
  };
}

export function appendStop(route: Route, stop: RouteStop): Route {
  return {
    ...route,
    pendingStops: [...route.pendingStops, stop],
    addedStopIds: [...route.addedStopIds, stop.id],
    finishedStops: route.finishedStops.filter(({ id }) => id !== stop.id),
  };
}

export function moveStop(route: Route, fromIndex: number, toIndex: number): Route {
  const pendingStops = [...route.pendingStops];
  // A teammate's collection can shorten the list while the user is dragging.
  if (!(fromIndex in pendingStops && toIndex in pendingStops)) return route;
  pendingStops.splice(toIndex, 0, ...pendingStops.splice(fromIndex, 1));
  const joinsFixedStops = fromIndex >= route.fixedStopCount;
  const fixedStopCount = joinsFixedStops ? route.fixedStopCount + 1 : route.fixedStopCount;
  return { ...route, pendingStops, fixedStopCount: Math.max(fixedStopCount, toIndex + 1) };
}

/** Fixes the pending stops that are in `stopIds` in that order; any others follow. */
export function fixOrder(route: Route, stopIds: string[]): Route {
  const fixedStops = stopIds.flatMap((stopId) => route.pendingStops.find(({ id }) => id === stopId) ?? []);
  const otherStops = route.pendingStops.filter(({ id }) => !stopIds.includes(id));
  return { ...route, pendingStops: [...fixedStops, ...otherStops], fixedStopCount: fixedStops.length };
}
