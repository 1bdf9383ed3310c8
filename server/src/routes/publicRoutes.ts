import { Router } from 'express';
import { getSsoConfig, postLogin, postSso } from '../controllers/authController';
import { parseJsonBody } from '../middleware/jsonBody';
import { createLoginLimits, createSsoLimit } from '../middleware/signInLimits';

/** The routes that take no credential. Each server gets its own rate limit counters. */
export function createPublicRoutes(): Router {
  const router = Router();
  router.get('/health', (_request, response) => response.sendStatus(204));
  router.post('/auth/login', parseJsonBody, createLoginLimits(), postLogin);
  router.get('/auth/sso-config', getSsoConfig);
  router.post('/auth/sso', parseJsonBody, createSsoLimit(), postSso);
  return router;
}
