import { existsSync } from 'node:fs';
import path from 'node:path';
import express, { Router } from 'express';
import { ServiceUnavailableError } from '../errors';
import { rejectUnknownRoute } from '../middleware/errorHandler';

/** Serves the built console. Its files hold no data, so they take no credential. */
export function createConsoleRoutes(consoleDirectory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/admin/'));

  // The name of an asset holds a hash of its content.
  const serveAssets = express.static(path.join(consoleDirectory, 'assets'), {
    immutable: true,
    maxAge: '1y',
  });
  router.use('/admin/assets', serveAssets, rejectUnknownRoute);
  router.use('/admin', express.static(consoleDirectory, { redirect: false }));

  router.get('/admin{/*page}', (_request, response) => {
    if (!existsSync(path.join(consoleDirectory, 'index.html'))) {
      throw new ServiceUnavailableError('The console is not built; run "npm run build --workspace admin"');
    }
    response.sendFile('index.html', { root: consoleDirectory });
  });
  return router;
}
