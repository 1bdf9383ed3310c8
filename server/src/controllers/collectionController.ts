import {
  collectionInputSchema,
  undoInputSchema,
  undoParametersSchema,
  visitQuerySchema,
} from '@fillway/core';
import type { Request, Response } from 'express';
import { getUserContext } from '../context';
import { findCollection, listCollections } from '../models/collectionModel';
import { getContainerSummary } from '../models/containerModel';
import { parseInput, parseQuery } from '../parseInput';
import { createCollection, undoCollection } from '../services/collectionService';

export function getCollections(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  const query = parseQuery(visitQuerySchema, request.query);
  if (query.containerId !== undefined) getContainerSummary(database, orgId, query.containerId);
  response.json(listCollections(database, orgId, query));
}

export function postCollection(request: Request, response: Response): void {
  const context = getUserContext(request);
  const input = parseInput(collectionInputSchema, request.body);
  const storedCollection = findCollection(context.database, context.orgId, input.id);
  if (storedCollection === undefined) response.status(201).json(createCollection(context, input));
  else response.json(storedCollection);
}

export function postUndo(request: Request, response: Response): void {
  const { id } = parseInput(undoParametersSchema, request.params);
  const { at } = parseInput(undoInputSchema, request.body);
  const collection = undoCollection(getUserContext(request), id, at);
  if (collection === undefined) response.status(202).json({ id });
  else response.json(collection);
}
