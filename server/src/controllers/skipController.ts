import { skipInputSchema, visitQuerySchema, type SkipInput } from '@fillway/core';
import type { Request, Response } from 'express';
import { clampTime } from '../clampTime';
import { getUserContext, type UserContext } from '../context';
import { runTransaction } from '../database/transaction';
import { getContainerSummary } from '../models/containerModel';
import { findSkip, insertSkip, listSkips } from '../models/skipModel';
import { parseInput, parseQuery } from '../parseInput';
import { touchContainers } from '../services/containerSyncService';

export function getSkips(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  const query = parseQuery(visitQuerySchema, request.query);
  if (query.containerId !== undefined) getContainerSummary(database, orgId, query.containerId);
  response.json(listSkips(database, orgId, query));
}

function createSkip(context: UserContext, input: SkipInput): void {
  const { database, clock, orgId, user } = context;
  runTransaction(context, () => {
    const container = getContainerSummary(database, orgId, input.containerId);
    insertSkip(database, orgId, user.id, { ...input, at: clampTime(input.at, clock()) });
    // A skip releases the container's assignment to a published route.
    touchContainers(context, orgId, [container.id]);
  });
}

export function postSkip(request: Request, response: Response): void {
  const context = getUserContext(request);
  const { database, orgId } = context;
  const input = parseInput(skipInputSchema, request.body);
  const isNew = findSkip(database, orgId, input.id) === undefined;
  if (isNew) createSkip(context, input);
  response.status(isNew ? 201 : 200).json(findSkip(database, orgId, input.id));
}
