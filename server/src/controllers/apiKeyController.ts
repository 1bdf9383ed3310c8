import { apiKeyInputSchema, pageQuerySchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { createApiKey, listApiKeys, revokeApiKey } from '../models/apiKeyModel';
import { parseInput, parseQuery } from '../parseInput';

export function getApiKeys(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  response.json(listApiKeys(database, orgId, parseQuery(pageQuerySchema, request.query)));
}

export function postApiKey(request: Request, response: Response): void {
  const { database, orgId, clock } = request.context;
  const { name } = parseInput(apiKeyInputSchema, request.body);
  response.status(201).json(createApiKey(database, orgId, name, clock()));
}

export function deleteApiKey(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId } = request.context;
  revokeApiKey(database, orgId, request.params.id);
  response.sendStatus(204);
}
