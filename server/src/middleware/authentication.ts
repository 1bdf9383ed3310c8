import type { NextFunction, Request, Response } from 'express';
import type { AppContext, RequestContext } from '../context';
import { UnauthorizedError } from '../errors';
import { API_KEY_PREFIX, findApiKey } from '../models/apiKeyModel';
import { findSession } from '../services/sessionService';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

function resolveCredential(context: AppContext, token: string): RequestContext {
  if (token.startsWith(API_KEY_PREFIX)) {
    const apiKey = findApiKey(context.database, token);
    if (apiKey === undefined) throw new UnauthorizedError('The API key is unknown or was deleted');
    return { ...context, orgId: apiKey.orgId, user: null, apiKeyId: apiKey.id };
  }
  const session = findSession(context, token);
  if (session === undefined) throw new UnauthorizedError('The session token is invalid or has expired');
  return { ...context, orgId: session.user.orgId, user: session.user, sessionId: session.id, apiKeyId: null };
}

export function authenticateRequest(request: Request, _response: Response, next: NextFunction): void {
  const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (token === undefined) throw new UnauthorizedError('Expected the header "Authorization: Bearer <token>"');
  request.context = resolveCredential(request.app.locals.context, token);
  next();
}
