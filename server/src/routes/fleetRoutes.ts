import { Router } from 'express';
import { deleteSiteById, getSites, patchSite, postSite } from '../controllers/siteController';
import { deleteVehicleById, getVehicles, patchVehicle, postVehicle } from '../controllers/vehicleController';
import { requireRole } from '../middleware/authorization';

export const fleetRoutes = Router();

fleetRoutes.get('/sites', requireRole('supervisor'), getSites);
fleetRoutes.post('/sites', requireRole('supervisor'), postSite);
fleetRoutes.patch('/sites/:id', requireRole('supervisor'), patchSite);
fleetRoutes.delete('/sites/:id', requireRole('supervisor'), deleteSiteById);

fleetRoutes.get('/vehicles', requireRole('supervisor'), getVehicles);
fleetRoutes.post('/vehicles', requireRole('supervisor'), postVehicle);
fleetRoutes.patch('/vehicles/:id', requireRole('supervisor'), patchVehicle);
fleetRoutes.delete('/vehicles/:id', requireRole('supervisor'), deleteVehicleById);
