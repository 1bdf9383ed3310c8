import { Router } from 'express';
import { getAlerts, patchAlertRead, postAlertsReadAll } from '../controllers/alertController';
import {
  deleteAlertRuleById,
  getAlertRules,
  patchAlertRule,
  postAlertRule,
} from '../controllers/alertRuleController';
import { requireRole } from '../middleware/authorization';

export const alertRoutes = Router();

alertRoutes.get('/alerts', getAlerts);
alertRoutes.post('/alerts/read-all', postAlertsReadAll);
alertRoutes.patch('/alerts/:id/read', patchAlertRead);

alertRoutes.get('/alert-rules', requireRole('supervisor'), getAlertRules);
alertRoutes.post('/alert-rules', requireRole('supervisor'), postAlertRule);
alertRoutes.patch('/alert-rules/:id', requireRole('supervisor'), patchAlertRule);
alertRoutes.delete('/alert-rules/:id', requireRole('supervisor'), deleteAlertRuleById);
