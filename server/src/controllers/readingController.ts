import { readingQuerySchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { getContainerSummary } from '../models/containerModel';
import { loadIngestStatus } from '../models/ingestStatusModel';
import { listReadings } from '../models/readingModel';
import { parseQuery } from '../parseInput';

export function getReadings(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId } = request.context;
  const container = getContainerSummary(database, orgId, request.params.id);
  response.json(listReadings(database, container.id, parseQuery(readingQuerySchema, request.query)));
}

export function getIngestStatus(request: Request, response: Response): void {
  response.json(loadIngestStatus(request.context.database, request.context.orgId));
}
