import { pageQuerySchema, siteChangesSchema, siteInputSchema, type Site } from '@fillway/core';
import type { Request, Response } from 'express';
import type { Database } from '../database/connection';
import { createId } from '../database/ids';
import { ConflictError } from '../errors';
import { deleteSite, getSite, insertSite, listSites, updateSite } from '../models/siteModel';
import { findVehicleByDepot } from '../models/vehicleModel';
import { parseCreationBody, parseInput, parseQuery } from '../parseInput';

function assertNoVehicleAtDepot(database: Database, site: Site): void {
  const vehicle = findVehicleByDepot(database, site.orgId, site.id);
  if (vehicle !== undefined) {
    const message = `${site.name} is the depot of ${vehicle.name}. Give that vehicle another depot first.`;
    throw new ConflictError(message, { vehicleId: vehicle.id });
  }
}

export function getSites(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  response.json(listSites(database, orgId, parseQuery(pageQuerySchema, request.query)));
}

export function postSite(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  const site = { id: createId(), orgId, ...parseCreationBody(siteInputSchema, request.body) };
  insertSite(database, site);
  response.status(201).json(site);
}

export function patchSite(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId } = request.context;
  const site = {
    ...getSite(database, orgId, request.params.id),
    ...parseInput(siteChangesSchema, request.body),
  };
  if (site.kind !== 'depot') assertNoVehicleAtDepot(database, site);
  updateSite(database, site);
  response.json(site);
}

export function deleteSiteById(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId } = request.context;
  const site = getSite(database, orgId, request.params.id);
  assertNoVehicleAtDepot(database, site);
  deleteSite(database, orgId, site.id);
  response.sendStatus(204);
}
