import { Router } from 'express';
import {
  getContainerById,
  getContainers,
  patchContainer,
  patchContainers,
} from '../controllers/containerController';
import { requireRole } from '../middleware/authorization';

export const containerRoutes = Router();

containerRoutes.get('/containers', getContainers);
containerRoutes.patch('/containers', requireRole('supervisor'), patchContainers);
containerRoutes.get('/containers/:id', getContainerById);
containerRoutes.patch('/containers/:id', requireRole('supervisor'), patchContainer);
