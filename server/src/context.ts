import type { ImportProgress, User } from '@fillway/core';
import type { Request } from 'express';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { GroupCommitter } from './database/groupCommitter';
import { ForbiddenError } from './errors';
import type { PlanRunner } from './planning/planRunner';
import type { PushHub } from './push/pushHub';
import type { TravelTimeClient } from './roads/travelTimeClient';
import type { SyncState } from './sync/syncState';

export interface AppDependencies {
  database: Database;
  clock: () => Date;
  config: Config;
  logger: Logger;
}

/** The dependencies and the in-memory state of one server. */
export interface AppContext extends AppDependencies {
  pushHub: PushHub;
  groupCommitter: GroupCommitter;
  syncState: SyncState;
  planRunner: PlanRunner;
  travelTimeClient: TravelTimeClient;
  runningImports: Set<{ orgId: string; importId: string | undefined; progress: ImportProgress }>;
}

export interface UserContext extends AppContext {
  orgId: string;
  user: User;
  sessionId: string;
  apiKeyId: null;
}

interface ApiKeyContext extends AppContext {
  orgId: string;
  user: null;
  apiKeyId: string;
}

export type RequestContext = UserContext | ApiKeyContext;

declare module 'express-serve-static-core' {
  interface Request {
    /** Set by the authentication middleware. A public route reads `app.locals.context`. */
    context: RequestContext;
  }
  interface Locals {
    context: AppContext;
  }
}

export function getUserContext({ context }: Pick<Request, 'context'>): UserContext {
  if (context.user === null) throw new ForbiddenError('This route requires a session token, not an API key');
  return context;
}
