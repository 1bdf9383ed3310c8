import { Router } from 'express';
import { createWebhookHandler } from '../controllers/webhookController';
import { authenticateRequest } from '../middleware/authentication';
import { restrictIngestAccess } from '../middleware/authorization';
import { parseJsonBody } from '../middleware/jsonBody';
import { parseChirpStackEvent } from '../webhooks/chirpStack';
import { parseFiwareNotification } from '../webhooks/fiware';
import { parseThingsStackEvent } from '../webhooks/thingsStack';

const middleware = [authenticateRequest, restrictIngestAccess, parseJsonBody];

export const webhookRoutes = Router();

webhookRoutes.post('/ingest/things-stack', middleware, createWebhookHandler(parseThingsStackEvent));
webhookRoutes.post('/ingest/chirpstack', middleware, createWebhookHandler(parseChirpStackEvent));
webhookRoutes.post('/ingest/fiware', middleware, createWebhookHandler(parseFiwareNotification));
