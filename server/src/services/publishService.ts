import { DAY_MS } from '@fillway/core';
import type { RequestContext } from '../context';
import { runTransaction } from '../database/transaction';
import { ConflictError, ValidationError } from '../errors';
import { assignContainers, listPendingContainerIds } from '../models/assignmentModel';
import { getPlanRecord, updatePlanStatus, type PlanRecord } from '../models/planModel';
import {
  listCurrentRoutes,
  listPlanRoutes,
  markRoutePublished,
  type CurrentRoute,
  type RouteRecord,
} from '../models/routeModel';
import { findVehicle } from '../models/vehicleModel';
import { touchContainers } from './containerSyncService';
import { assertEnabledDriver, endRoute, notifyDriver } from './routeService';

const ROUTE_LIFETIME_MS = DAY_MS;

function listContainerIds({ stops }: RouteRecord): string[] {
  return stops.filter((stop) => stop.kind === 'container').map((stop) => stop.id);
}

function getDriverUserId(context: RequestContext, { vehicleId, vehicleName }: RouteRecord): string {
  const vehicle = findVehicle(context.database, context.orgId, vehicleId);
  if (vehicle === undefined) {
    throw new ConflictError(`${vehicleName} was deleted after this plan was made. Plan again.`, {
      vehicleId,
    });
  }
  if (vehicle.driverUserId === null) {
    const details = { field: 'driverUserId', value: null, vehicleId };
    throw new ValidationError(`${vehicle.name} has no driver. Give it one, then publish.`, details);
  }
  assertEnabledDriver(context, vehicle.driverUserId);
  return vehicle.driverUserId;
}

/** Another crew loses a stop only when the supervisor chose that container, never because two plans overlap. */
function assertTransferIsChosen(plan: PlanRecord, previousRoute: CurrentRoute, sharedIds: string[]): void {
  const chosenIds = new Set(plan.chosenContainerIds);
  const conflictCount = sharedIds.filter((id) => !chosenIds.has(id)).length;
  if (conflictCount > 0) {
    throw new ConflictError(
      `The route of ${previousRoute.vehicleName} already has ${conflictCount} of this plan's stops. ` +
        'Plan again, or withdraw that route first.',
      { routeId: previousRoute.id, conflictCount },
    );
  }
}

/** Ends the routes of the plan's vehicles and those that lose all their stops, and tells each affected driver. */
function supersedeRoutes(context: RequestContext, plan: PlanRecord, newRoutes: RouteRecord[]): void {
  const { database, orgId, clock } = context;
  const plannedIds = new Set(newRoutes.flatMap(listContainerIds));

  function replaceRoute(route: CurrentRoute): void {
    endRoute(context, route.id);
    const hasNewRoute = newRoutes.some(({ driverUserId }) => driverUserId === route.driverUserId);
    if (!hasNewRoute) notifyDriver(context, route, 0);
  }

  function transferSharedStops(route: CurrentRoute): void {
    const pendingIds = listPendingContainerIds(database, route.id);
    const sharedIds = pendingIds.filter((id) => plannedIds.has(id));
    if (sharedIds.length === 0) return;
    assertTransferIsChosen(plan, route, sharedIds);
    if (sharedIds.length === pendingIds.length) replaceRoute(route);
    else notifyDriver(context, route, pendingIds.length - sharedIds.length);
  }

  for (const route of listCurrentRoutes(database, orgId, clock())) {
    if (plan.vehicleIds.includes(route.vehicleId)) replaceRoute(route);
    else transferSharedStops(route);
  }
}

function publishRoute(context: RequestContext, plan: PlanRecord, route: RouteRecord, now: Date): void {
  const { database, orgId } = context;
  const driverUserId = getDriverUserId(context, route);
  const expiresAt = new Date(now.getTime() + ROUTE_LIFETIME_MS).toISOString();
  const containerIds = listContainerIds(route);
  markRoutePublished(database, orgId, {
    id: route.id,
    driverUserId,
    publishedAt: now.toISOString(),
    expiresAt,
  });
  assignContainers(database, route.id, containerIds, { plannedAt: plan.createdAt, expiresAt });
  touchContainers(context, orgId, containerIds);
  const stopCount = listPendingContainerIds(database, route.id).length;
  notifyDriver(context, { driverUserId, planId: plan.id, vehicleName: route.vehicleName }, stopCount);
}

/** All or nothing. Publishing a plan again changes nothing, so a request may be retried. */
export function publishPlan(context: RequestContext, planId: string): void {
  const { database, orgId, clock } = context;
  const plan = getPlanRecord(database, orgId, planId);
  if (plan.status === 'published') return;
  if (plan.status !== 'ready') {
    throw new ConflictError(`A ${plan.status} plan cannot be published`, { status: plan.status });
  }
  const routes = listPlanRoutes(database, orgId, planId);
  const now = clock();
  runTransaction(context, () => {
    supersedeRoutes(context, plan, routes);
    for (const route of routes) publishRoute(context, plan, route, now);
    updatePlanStatus(database, orgId, planId, { status: 'published' });
  });
}
