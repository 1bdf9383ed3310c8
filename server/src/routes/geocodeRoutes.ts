import { Router } from 'express';
import { getNearestAddress } from '../controllers/geocodeController';

export const geocodeRoutes = Router();
geocodeRoutes.get('/geocode/reverse', getNearestAddress);
