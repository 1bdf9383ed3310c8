import { pageQuerySchema, vehicleChangesSchema, vehicleInputSchema, type VehicleInput } from '@fillway/core';
import type { Request, Response } from 'express';
import type { RequestContext } from '../context';
import { createId } from '../database/ids';
import { ConflictError, ValidationError } from '../errors';
import { listPendingContainerIds } from '../models/assignmentModel';
import { listCurrentRoutes } from '../models/routeModel';
import { getSite } from '../models/siteModel';
import {
  deleteVehicle,
  getVehicle,
  insertVehicle,
  listVehicles,
  updateVehicle,
} from '../models/vehicleModel';
import { parseCreationBody, parseInput, parseQuery } from '../parseInput';
import { assertEnabledDriver } from '../services/routeService';

function assertValidReferences(
  context: RequestContext,
  { depotSiteId, driverUserId }: Partial<VehicleInput>,
): void {
  if (depotSiteId && getSite(context.database, context.orgId, depotSiteId).kind !== 'depot') {
    const message = `Invalid depotSiteId ${JSON.stringify(depotSiteId)}: Expected a depot, not a disposal site`;
    throw new ValidationError(message, { field: 'depotSiteId', value: depotSiteId });
  }
  if (driverUserId) assertEnabledDriver(context, driverUserId);
}

export function getVehicles(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  response.json(listVehicles(database, orgId, parseQuery(pageQuerySchema, request.query)));
}

export function postVehicle(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  const vehicle = { id: createId(), orgId, ...parseCreationBody(vehicleInputSchema, request.body) };
  assertValidReferences(request.context, vehicle);
  insertVehicle(database, vehicle);
  response.status(201).json(vehicle);
}

export function patchVehicle(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId } = request.context;
  const changes = parseInput(vehicleChangesSchema, request.body);
  const vehicle = { ...getVehicle(database, orgId, request.params.id), ...changes };
  assertValidReferences(request.context, changes);
  updateVehicle(database, vehicle);
  response.json(vehicle);
}

export function deleteVehicleById(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId, clock } = request.context;
  const vehicle = getVehicle(database, orgId, request.params.id);
  const route = listCurrentRoutes(database, orgId, clock()).find(({ vehicleId }) => vehicleId === vehicle.id);
  if (route !== undefined && listPendingContainerIds(database, route.id).length > 0) {
    throw new ConflictError(`${vehicle.name} has an unfinished route. Withdraw it first.`, {
      routeId: route.id,
    });
  }
  deleteVehicle(database, orgId, vehicle.id);
  response.sendStatus(204);
}
