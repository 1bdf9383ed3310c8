import { LIMITS } from '@fillway/core';
import { json, type NextFunction, type Request, type Response } from 'express';
import { isIngestRequest } from './authorization';

export const parseJsonBody = json({ limit: LIMITS.jsonBodyBytes });

/** Each /ingest route has its own parser, because formats and size limits differ. */
export function parseDefaultBody(request: Request, response: Response, next: NextFunction): void {
  if (isIngestRequest(request)) next();
  else parseJsonBody(request, response, next);
}
