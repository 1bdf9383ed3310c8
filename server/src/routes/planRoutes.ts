import { Router } from 'express';
import {
  getPlanById,
  getPlanPaths,
  getPlans,
  postPlan,
  postPlanCancellation,
  postPlanPublication,
} from '../controllers/planController';
import { getRoads, postTravelTimes } from '../controllers/roadController';
import { deleteRoute, getOwnRoute, getRoutes, patchRoute } from '../controllers/routeController';
import { requireRole } from '../middleware/authorization';

export const planRoutes = Router();

planRoutes.get('/roads', requireRole('supervisor'), getRoads);
planRoutes.post('/travel-times', postTravelTimes);

planRoutes.get('/plans', requireRole('supervisor'), getPlans);
planRoutes.post('/plans', requireRole('supervisor'), postPlan);
planRoutes.get('/plans/:id', requireRole('supervisor'), getPlanById);
planRoutes.get('/plans/:id/paths', requireRole('supervisor'), getPlanPaths);
planRoutes.post('/plans/:id/cancel', requireRole('supervisor'), postPlanCancellation);
planRoutes.post('/plans/:id/publish', requireRole('supervisor'), postPlanPublication);

planRoutes.get('/me/route', getOwnRoute);
planRoutes.get('/routes', requireRole('supervisor'), getRoutes);
planRoutes.patch('/routes/:id', requireRole('supervisor'), patchRoute);
planRoutes.delete('/routes/:id', requireRole('supervisor'), deleteRoute);
