import {
  bulkContainerChangesSchema,
  containerChangesSchema,
  containerQuerySchema,
  type BulkContainerChanges,
} from '@fillway/core';
import type { Request, Response } from 'express';
import type { RequestContext } from '../context';
import { runTransaction } from '../database/transaction';
import { getContainer, overrideDueThreshold } from '../models/containerModel';
import { parseInput, parseQuery } from '../parseInput';
import { applyStoredReadings } from '../services/collectionService';
import { serializeContainerPage, touchContainers } from '../services/containerSyncService';

export function getContainers(request: Request, response: Response): void {
  const { context } = request;
  const query = parseQuery(containerQuerySchema, request.query);
  response.type('json').send(serializeContainerPage(context, context.orgId, query));
}

export function getContainerById(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId, clock } = request.context;
  response.json(getContainer(database, orgId, request.params.id, clock()));
}

function changeThresholds(
  context: RequestContext,
  { containerIds, dueThresholdPct }: BulkContainerChanges,
): void {
  const { database, orgId } = context;
  runTransaction(context, () => {
    for (const id of containerIds) {
      overrideDueThreshold(database, orgId, id, dueThresholdPct);
      applyStoredReadings(database, id);
    }
    touchContainers(context, orgId, containerIds);
  });
}

export function patchContainer(request: Request<{ id: string }>, response: Response): void {
  const changes = parseInput(containerChangesSchema, request.body);
  changeThresholds(request.context, { ...changes, containerIds: [request.params.id] });
  getContainerById(request, response);
}

export function patchContainers(request: Request, response: Response): void {
  changeThresholds(request.context, parseInput(bulkContainerChangesSchema, request.body));
  response.sendStatus(204);
}
