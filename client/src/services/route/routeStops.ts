import { needsEmptying, type PlanStop, type PublishedRoute } from '@fillway/core';
import { selectContainer, type ContainerState, type LocalContainer } from '../../stores/containerStore';
import type { Route, RouteStop } from '../../stores/routeStore';
import { dropStop, finishStop, reopenStop } from './routeEdits';

export function buildContainerStop(container: LocalContainer): RouteStop {
  const { id, label, address, stream, lat, lng, lastCollection } = container;
  const earliestCollectionMs = lastCollection === null ? 0 : Date.parse(lastCollection.at) + 1;
  return { id, containerId: id, label, address, stream, lat, lng, earliestCollectionMs };
}

function hasCollection({ lastCollection }: LocalContainer, stop: RouteStop): boolean {
  return lastCollection !== null && Date.parse(lastCollection.at) >= stop.earliestCollectionMs;
}

/** A collection that syncs hours late does not complete a stop whose container has filled up again. */
function isCompleted(container: LocalContainer | undefined, stop: RouteStop): boolean {
  return container !== undefined && hasCollection(container, stop) && !needsEmptying(container.status);
}

/** A route can visit one disposal site several times, so the site's id alone is not unique. */
function getStopId({ kind, id, arrivalSeconds }: PlanStop): string {
  return kind === 'container' ? id : `${id}-${arrivalSeconds}`;
}

/** The stops that neither the server nor the container cache knows to be finished, in planned order. */
export function listOpenPublishedStops(
  publishedRoute: PublishedRoute,
  containers: ContainerState,
): RouteStop[] {
  const { stream, stops, publishedAt } = publishedRoute;
  const earliestCollectionMs = Date.parse(publishedAt);
  return stops.flatMap((planStop) => {
    const { kind, label, address, lat, lng, state } = planStop;
    const id = getStopId(planStop);
    const containerId = kind === 'container' ? id : null;
    const stop = { id, containerId, label, address, stream, lat, lng, earliestCollectionMs };
    return state === 'pending' && !isCompleted(selectContainer(containers, id), stop) ? [stop] : [];
  });
}

/** Drops the pending stops that the published route has lost to a later plan. */
export function dropReassignedStops(route: Route, { stops }: PublishedRoute): Route {
  const publishedStopIds = stops.map(getStopId);
  return route.pendingStops
    .filter(({ id }) => !publishedStopIds.includes(id) && !route.addedStopIds.includes(id))
    .reduce((nextRoute, { id }) => dropStop(nextRoute, id), route);
}

/**
 * Applies container changes: the user's own collection finishes a stop, a teammate's collection or the
 * container's removal drops it, an undo or a refusal reopens it, and a relocation moves it. Returns `route`
 * itself when nothing applies.
 */
export function reconcileStops(
  route: Route,
  userId: string,
  containers: ContainerState,
  previousContainers: ContainerState,
): Route {
  let nextRoute = route;
  for (const stop of route.pendingStops) {
    const container = selectContainer(containers, stop.id);
    if (container === undefined) {
      if (previousContainers.indexById.has(stop.id)) nextRoute = dropStop(nextRoute, stop.id);
    } else if (isCompleted(container, stop)) {
      const isOwnCollection = container.lastCollection?.userId === userId;
      nextRoute = isOwnCollection ? finishStop(nextRoute, stop.id, 'done') : dropStop(nextRoute, stop.id);
    } else if (container.lat !== stop.lat || container.lng !== stop.lng) {
      const movedStop = { ...stop, lat: container.lat, lng: container.lng, address: container.address };
      const pendingStops = nextRoute.pendingStops.map((other) => (other === stop ? movedStop : other));
      nextRoute = { ...nextRoute, pendingStops };
    }
  }
  for (const stop of route.finishedStops) {
    const container = selectContainer(containers, stop.id);
    if (stop.outcome === 'done' && container !== undefined && !hasCollection(container, stop)) {
      nextRoute = reopenStop(nextRoute, stop);
    }
  }
  return nextRoute;
}
