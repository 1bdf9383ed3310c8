import { EXPORT_NAMES } from '@fillway/core';
import { Router } from 'express';
import { createExportHandler, getStatistics } from '../controllers/statisticsController';
import { requireRole } from '../middleware/authorization';

export const statisticsRoutes = Router();

statisticsRoutes.get('/statistics', requireRole('supervisor'), getStatistics);
for (const name of EXPORT_NAMES) {
  statisticsRoutes.get(`/exports/${name}.csv`, requireRole('supervisor'), createExportHandler(name));
}
