import { Router } from 'express';
import { createWebhookHandler } from '../controllers/webhookController';
import { parseJsonBody } from '../middleware/jsonBody';
import { parseChirpStackEvent } from '../webhooks/chirpStack';
import { parseFiwareNotification } from '../webhooks/fiware';
import { parseThingsStackEvent } from '../webhooks/thingsStack';

export const webhookRoutes = Router();

webhookRoutes.post('/ingest/things-stack', parseJsonBody, createWebhookHandler(parseThingsStackEvent));
webhookRoutes.post('/ingest/chirpstack', parseJsonBody, createWebhookHandler(parseChirpStackEvent));
webhookRoutes.post('/ingest/fiware', parseJsonBody, createWebhookHandler(parseFiwareNotification));
