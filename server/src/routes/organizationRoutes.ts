import { Router } from 'express';
import { deleteApiKey, getApiKeys, postApiKey } from '../controllers/apiKeyController';
import { getOwnOrganization, patchOrganization } from '../controllers/organizationController';
import { deleteTeamById, getTeams, patchTeam, postTeam } from '../controllers/teamController';
import { getUsers, patchUser, postUser } from '../controllers/userController';
import { requireRole } from '../middleware/authorization';

export const organizationRoutes = Router();

organizationRoutes.get('/organization', getOwnOrganization);
organizationRoutes.patch('/organization', requireRole('supervisor'), patchOrganization);

organizationRoutes.get('/teams', getTeams);
organizationRoutes.post('/teams', requireRole('supervisor'), postTeam);
organizationRoutes.patch('/teams/:id', requireRole('supervisor'), patchTeam);
organizationRoutes.delete('/teams/:id', requireRole('supervisor'), deleteTeamById);

organizationRoutes.get('/users', requireRole('supervisor'), getUsers);
organizationRoutes.post('/users', requireRole('supervisor'), postUser);
organizationRoutes.patch('/users/:id', requireRole('supervisor'), patchUser);

organizationRoutes.get('/api-keys', requireRole('supervisor'), getApiKeys);
organizationRoutes.post('/api-keys', requireRole('supervisor'), postApiKey);
organizationRoutes.delete('/api-keys/:id', requireRole('supervisor'), deleteApiKey);
