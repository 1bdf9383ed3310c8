import { Router } from 'express';
import { getCollections, postCollection, postUndo } from '../controllers/collectionController';
import { getSkips, postSkip } from '../controllers/skipController';

export const collectionRoutes = Router();

collectionRoutes.get('/collections', getCollections);
collectionRoutes.post('/collections', postCollection);
collectionRoutes.post('/collections/:id/undo', postUndo);
collectionRoutes.get('/skips', getSkips);
collectionRoutes.post('/skips', postSkip);
