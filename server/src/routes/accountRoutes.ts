import { Router } from 'express';
import { getProfile, postLogout, postPassword } from '../controllers/authController';
import { getNotifications, postDevice } from '../controllers/notificationController';
import { createPasswordChangeLimit } from '../middleware/signInLimits';

export const accountRoutes = Router();

accountRoutes.post('/auth/logout', postLogout);
accountRoutes.get('/me', getProfile);
accountRoutes.post('/me/password', createPasswordChangeLimit(), postPassword);
accountRoutes.post('/devices', postDevice);
accountRoutes.get('/notifications', getNotifications);
