import { Router } from 'express';
import { getIngestStatus, getReadings } from '../controllers/readingController';
import { requireRole } from '../middleware/authorization';

export const readingRoutes = Router();

readingRoutes.get('/containers/:id/readings', getReadings);
readingRoutes.get('/ingest/status', requireRole('supervisor'), getIngestStatus);
