import { Router, type NextFunction, type Request, type Response } from 'express';
import type { Config } from '../config';
import { authenticateRequest } from '../middleware/authentication';
import { restrictIngestAccess } from '../middleware/authorization';
import { parseDefaultBody } from '../middleware/jsonBody';
import { accountRoutes } from './accountRoutes';
import { collectionRoutes } from './collectionRoutes';
import { createConsoleRoutes } from './consoleRoutes';
import { containerRoutes } from './containerRoutes';
import { geocodeRoutes } from './geocodeRoutes';
import { importRoutes } from './importRoutes';
import { fleetRoutes } from './fleetRoutes';
import { planRoutes } from './planRoutes';
import { organizationRoutes } from './organizationRoutes';
import { createPublicRoutes } from './publicRoutes';
import { reportRoutes } from './reportRoutes';
import { statisticsRoutes } from './statisticsRoutes';
import { readingRoutes } from './readingRoutes';
import { alertRoutes } from './alertRoutes';

/** Phones and desks are shared, so no HTTP cache may keep a user's data. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createRouter(config: Config): Router {
  const router = Router();
  router.use(createConsoleRoutes(config.consoleDirectory));
  router.use(disableCaching, createPublicRoutes());

  // Every route below requires a credential.
  router.use(authenticateRequest, restrictIngestAccess, parseDefaultBody);
  router.use(importRoutes, geocodeRoutes);
  router.use(containerRoutes);
  router.use(fleetRoutes, planRoutes);
  router.use(alertRoutes);
  router.use(readingRoutes);
  router.use(statisticsRoutes);
  router.use(collectionRoutes, reportRoutes, accountRoutes, organizationRoutes);
  return router;
}
