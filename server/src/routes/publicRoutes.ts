import { Router } from 'express';
import { postLogin } from '../controllers/authController';
import { parseJsonBody } from '../middleware/jsonBody';
import { createSignInLimits } from '../middleware/signInLimits';

/** The routes that take no credential. Each server gets its own rate limit counters. */
export function createPublicRoutes(): Router {
  const router = Router();
  router.get('/health', (_request, response) => response.sendStatus(204));
  router.post('/auth/login', parseJsonBody, createSignInLimits(), postLogin);
  return router;
}
