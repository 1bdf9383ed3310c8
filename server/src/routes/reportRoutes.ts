import { Router } from 'express';
import {
  getPhoto,
  getReportById,
  getReports,
  patchReport,
  postReport,
} from '../controllers/reportController';
import { requireRole } from '../middleware/authorization';
import { parsePhotoUpload } from '../middleware/photoUpload';

export const reportRoutes = Router();

reportRoutes.get('/reports', getReports);
reportRoutes.post('/reports', parsePhotoUpload, postReport);
reportRoutes.get('/reports/:id', getReportById);
reportRoutes.patch('/reports/:id', requireRole('supervisor'), patchReport);
reportRoutes.get('/reports/:id/photos/:index', getPhoto);
