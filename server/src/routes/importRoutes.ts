import { IMPORT_KINDS, LIMITS } from '@fillway/core';
import { raw, Router } from 'express';
import { createImportHandler, getProgress } from '../controllers/importController';

const readUploadBytes = raw({ type: () => true, limit: LIMITS.ingestFileBytes });

export const importRoutes = Router();
for (const kind of IMPORT_KINDS)
  importRoutes.post(`/ingest/${kind}`, readUploadBytes, createImportHandler(kind));
importRoutes.get('/ingest/progress', getProgress);
