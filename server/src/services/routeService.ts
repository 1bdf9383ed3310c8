import type { PublishedRoute } from '@fillway/core';
import type { RequestContext, UserContext } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { ValidationError } from '../errors';
import { getStopProgress, listPendingContainerIds, releaseContainers } from '../models/assignmentModel';
import {
  listDriverRoutes,
  markRouteWithdrawn,
  updateRouteDriver,
  type CurrentRoute,
} from '../models/routeModel';
import { getUser } from '../models/userModel';
import { applyStopStates, isPendingContainer, removeReleasedStops } from '../planning/routeProgress';
import { touchContainers } from './containerSyncService';
import { notifyUsers } from './notificationService';

export function assertEnabledDriver({ database, orgId }: RequestContext, driverUserId: string): void {
  const { name, isDisabled } = getUser(database, orgId, driverUserId);
  if (isDisabled) {
    const details = { field: 'driverUserId', value: driverUserId };
    throw new ValidationError(`The account of ${name} is disabled. Choose another driver.`, details);
  }
}

/** The route as its crew has it now. */
export function addRouteProgress(database: Database, route: CurrentRoute): PublishedRoute {
  const progressById = getStopProgress(database, route.id);
  return { ...route, stops: applyStopStates(removeReleasedStops(route.stops, progressById), progressById) };
}

/** A driver of several vehicles gets one route at a time: the newest that is unfinished. */
export function findOwnRoute({ database, orgId, user, clock }: UserContext): PublishedRoute | null {
  const routes = listDriverRoutes(database, orgId, user.id, clock()).map((route) =>
    addRouteProgress(database, route),
  );
  return routes.find((route) => route.stops.some(isPendingContainer)) ?? routes[0] ?? null;
}

/** A `stopCount` of 0 tells the driver that the route was withdrawn. */
export function notifyDriver(
  context: RequestContext,
  { driverUserId, planId, vehicleName }: Pick<CurrentRoute, 'driverUserId' | 'planId' | 'vehicleName'>,
  stopCount: number,
): void {
  notifyUsers(context, [driverUserId], { type: 'plan', data: { planId, vehicleName, stopCount } });
}

/** Frees the route's containers for other crews, without telling its driver. Call it inside runTransaction. */
export function endRoute(context: RequestContext, routeId: string): void {
  const { database, orgId } = context;
  touchContainers(context, orgId, listPendingContainerIds(database, routeId));
  releaseContainers(database, routeId);
  markRouteWithdrawn(database, orgId, routeId);
}

export function withdrawRoute(context: RequestContext, route: CurrentRoute): void {
  runTransaction(context, () => {
    endRoute(context, route.id);
    notifyDriver(context, route, 0);
  });
}

export function changeRouteDriver(context: RequestContext, route: CurrentRoute, driverUserId: string): void {
  const { database, orgId } = context;
  assertEnabledDriver(context, driverUserId);
  if (driverUserId === route.driverUserId) return;
  runTransaction(context, () => {
    const pendingIds = listPendingContainerIds(database, route.id);
    updateRouteDriver(database, orgId, route.id, driverUserId);
    touchContainers(context, orgId, pendingIds);
    notifyDriver(context, route, 0);
    notifyDriver(context, { ...route, driverUserId }, pendingIds.length);
  });
}
