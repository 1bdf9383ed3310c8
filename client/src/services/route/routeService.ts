import {
  computeElapsedMs,
  LIMITS,
  orderByNearestNeighbor,
  publishedRouteSchema,
  shortenPath,
  type Position,
  type PublishedRoute,
} from '@fillway/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  isAssignedToOther,
  selectContainer,
  type ContainerState,
  type LocalContainer,
} from '../../stores/containerStore';
import {
  routeSchema,
  type FinishedStop,
  type Route,
  type RouteState,
  type RouteStop,
} from '../../stores/routeStore';
import { createSerialTask, ignoreError } from '../asyncTasks';
import type { DueList } from '../containers/dueService';
import { loadPersistedStore } from '../storage/persistedStore';
import type { PositionState, RouteService, Store } from '../types';
import type { UserContext } from '../userContext';
import {
  appendStop,
  createRoute,
  dropStop,
  finishStop,
  fixOrder,
  moveStop,
  recomputeOrder,
} from './routeEdits';
import {
  buildContainerStop,
  dropReassignedStops,
  listOpenPublishedStops,
  reconcileStops,
} from './routeStops';

const storedRouteSchema = z.object({ route: routeSchema.nullable() });
const storedPublishedRouteSchema = z.object({ publishedRoute: publishedRouteSchema.nullable() });

export interface RouteEditor extends RouteService {
  markStarted(): void;
  finishStop(stopId: string, outcome: FinishedStop['outcome']): void;
  /** Never rejects: offline, the stored published route stays. */
  refreshPublishedRoute(): Promise<void>;
}

interface RouteInputs {
  containerStore: Store<ContainerState>;
  positionStore: Store<PositionState>;
  due: DueList;
}

function listKnownStopIds({ pendingStops, finishedStops, removedStopIds }: Route): Set<string> {
  return new Set([...pendingStops, ...finishedStops].map(({ id }) => id).concat(removedStopIds));
}

export async function loadRouteEditor(
  context: UserContext,
  { containerStore, positionStore, due }: RouteInputs,
): Promise<RouteEditor> {
  const { api, clock, userId } = context;
  const [routeStore, publishedStore] = await Promise.all([
    loadPersistedStore(context, 'route', storedRouteSchema, { route: null }),
    loadPersistedStore(context, 'publishedRoute', storedPublishedRouteSchema, { publishedRoute: null }),
  ]);
  const store = createStore(buildState);
  const expiryDeadline = context.scheduler.createDeadline(() => applyPublishedRoute(null));

  function getPosition(): Position | null {
    return positionStore.getState().fix;
  }

  function listLaterDueContainers(route: Route): LocalContainer[] {
    if (route.source.type !== 'due') return [];
    const knownStopIds = listKnownStopIds(route);
    const now = clock.getNow().toISOString();
    return due
      .listDueContainers(route.source.filters)
      .filter((container) => !isAssignedToOther(container, userId, now) && !knownStopIds.has(container.id));
  }

  function listLaterPublishedStops(route: Route): RouteStop[] {
    const { publishedRoute } = publishedStore.getState();
    if (route.source.type !== 'published' || publishedRoute === null) return [];
    const knownStopIds = listKnownStopIds(route);
    const openStops = listOpenPublishedStops(publishedRoute, containerStore.getState());
    return openStops.filter(({ id }) => !knownStopIds.has(id));
  }

  function buildState(): RouteState {
    const { route } = routeStore.getState();
    const laterStopCount = route
      ? listLaterDueContainers(route).length + listLaterPublishedStops(route).length
      : 0;
    return { route, publishedRoute: publishedStore.getState().publishedRoute, laterStopCount };
  }

  /** Adds later stops until the leg has 25. */
  function fillLeg(route: Route): Route {
    const freeCount = Math.max(0, LIMITS.routeStopCount - route.pendingStops.length);
    if (route.source.type === 'published') {
      const pendingStops = [...route.pendingStops, ...listLaterPublishedStops(route).slice(0, freeCount)];
      return { ...route, pendingStops, fixedStopCount: pendingStops.length };
    }
    const start = route.pendingStops.at(-1) ?? getPosition() ?? route.finishedStops.at(-1);
    if (start === undefined) return route;
    const containers = orderByNearestNeighbor(start, listLaterDueContainers(route), freeCount);
    return { ...route, pendingStops: [...route.pendingStops, ...containers.map(buildContainerStop)] };
  }

  function updateRoute(edit: (route: Route) => Route): void {
    const { route } = routeStore.getState();
    const nextRoute = route && edit(route);
    if (nextRoute !== route) routeStore.setState({ route: nextRoute });
  }

  function reconcileRoute(containers: ContainerState, previousContainers: ContainerState): void {
    updateRoute((route) => {
      const nextRoute = reconcileStops(route, userId, containers, previousContainers);
      return nextRoute === route ? route : recomputeOrder(nextRoute, getPosition());
    });
  }

  function switchToPublishedRoute(isStarted: boolean): void {
    const { publishedRoute } = publishedStore.getState();
    const route = publishedRoute && createRoute({ type: 'published', publishedRouteId: publishedRoute.id });
    routeStore.setState({ route: route && fillLeg({ ...route, isStarted }) });
  }

  function applyPublishedRoute(publishedRoute: PublishedRoute | null): void {
    const previousRoute = publishedStore.getState().publishedRoute;
    if (publishedRoute !== previousRoute) publishedStore.setState({ publishedRoute });
    if (publishedRoute === null) expiryDeadline.cancel();
    else expiryDeadline.schedule(-computeElapsedMs(publishedRoute.expiresAt, clock.getNow()));

    const { route } = routeStore.getState();
    if (route?.source.type === 'published') {
      if (route.source.publishedRouteId !== publishedRoute?.id) switchToPublishedRoute(route.isStarted);
      else updateRoute(() => dropReassignedStops(route, publishedRoute));
    } else if (publishedRoute !== null && publishedRoute.id !== previousRoute?.id) {
      // A route that the user is driving is theirs to replace, with followPublishedRoute.
      const isDriving = route !== null && route.isStarted && route.pendingStops.length > 0;
      if (!isDriving) switchToPublishedRoute(false);
    }
  }

  routeStore.subscribe(() => store.setState(buildState()));
  publishedStore.subscribe(() => store.setState(buildState()));
  containerStore.subscribe((containers, previousContainers) => {
    if (containers.items === previousContainers.items) return;
    reconcileRoute(containers, previousContainers);
    store.setState(buildState());
  });
  // The route, the published route and the queue have separate keys, so a restart can find them out of step.
  applyPublishedRoute(publishedStore.getState().publishedRoute);
  reconcileRoute(containerStore.getState(), containerStore.getState());

  return {
    store,
    refreshPublishedRoute: createSerialTask(() =>
      api.getOwnPublishedRoute().then(applyPublishedRoute, ignoreError),
    ),
    loadNextLeg: () => updateRoute(fillLeg),
    markStarted: () => updateRoute((route) => ({ ...route, isStarted: true })),
    finishStop: (stopId, outcome) =>
      updateRoute((route) => recomputeOrder(finishStop(route, stopId, outcome), getPosition())),
    moveStop: (fromIndex, toIndex) => updateRoute((route) => moveStop(route, fromIndex, toIndex)),
    removeStop: (stopId) =>
      updateRoute((route) => ({
        ...dropStop(route, stopId),
        removedStopIds: [...route.removedStopIds, stopId],
      })),
    endRoute: () => routeStore.setState({ route: null }),

    routeAllDue() {
      routeStore.setState({
        route: fillLeg(createRoute({ type: 'due', filters: due.store.getState().filters })),
      });
    },

    followPublishedRoute() {
      const { route, publishedRoute } = store.getState();
      if (publishedRoute !== null && route?.source.type !== 'published') switchToPublishedRoute(false);
    },

    addStop(containerId) {
      const route = routeStore.getState().route ?? createRoute({ type: 'manual' });
      if (route.pendingStops.some(({ id }) => id === containerId)) return true;
      const container = selectContainer(containerStore.getState(), containerId);
      if (container === undefined || route.pendingStops.length >= LIMITS.routeStopCount) return false;
      routeStore.setState({
        route: recomputeOrder(appendStop(route, buildContainerStop(container)), getPosition()),
      });
      return true;
    },

    async shortenRoute() {
      // An undo can reopen a 26th stop, which the travel-time route would refuse.
      const stops = routeStore.getState().route?.pendingStops.slice(0, LIMITS.routeStopCount) ?? [];
      const { durationsSeconds, travelTimeSource } = await api.getTravelTimes([
        getPosition() ?? stops[0],
        ...stops,
      ]);
      const path = shortenPath(durationsSeconds);
      const stopIds = path.pointIndices.map((pointIndex) => stops[pointIndex - 1].id);
      updateRoute((route) => fixOrder(route, stopIds));
      return { savedSeconds: path.originalDrivingSeconds - path.drivingSeconds, travelTimeSource };
    },
  };
}
