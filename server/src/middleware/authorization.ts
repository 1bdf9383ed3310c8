import type { Role, User } from '@fillway/core';
import type { NextFunction, Request, RequestHandler, Response } from 'express';
import { getUserContext } from '../context';
import { ForbiddenError } from '../errors';

// Express matches paths in any letter case.
const INGEST_PATH_PATTERN = /^\/ingest\//i;

export function isIngestRequest(request: Request): boolean {
  return INGEST_PATH_PATTERN.test(request.path);
}

function assertRole(user: User, role: Role): void {
  if (user.role !== role) throw new ForbiddenError(`This route requires the role ${role}, not ${user.role}`);
}

/** The rule for every route: /ingest/* takes an API key or a supervisor, and an API key opens nothing else. */
export function restrictIngestAccess(request: Request, _response: Response, next: NextFunction): void {
  const { user } = request.context;
  if (isIngestRequest(request)) {
    if (user !== null) assertRole(user, 'supervisor');
  } else if (user === null) {
    throw new ForbiddenError('An API key is valid only for /ingest routes');
  }
  next();
}

export function requireRole(role: Role): RequestHandler<object> {
  return (request, _response, next) => {
    assertRole(getUserContext(request).user, role);
    next();
  };
}
