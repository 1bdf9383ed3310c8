import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { createAccessLog } from './middleware/accessLog';
import { rejectUnknownRoute, sendError } from './middleware/errorHandler';
import { createRouter } from './routes';
import { webhookRoutes } from './routes/webhookRoutes';

// Each chunk of output waits for one iteration of the event loop.
const COMPRESSION_CHUNK_BYTES = 128 * 1024;

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // The console must also load over plain HTTP on a private network.
      upgradeInsecureRequests: null,
    },
  },
  // The reverse proxy that terminates TLS decides this header for its domain.
  strictTransportSecurity: false,
});

// Every phone downloads every container change, so the fastest levels are used.
const compressResponse = compression({
  level: constants.Z_BEST_SPEED,
  chunkSize: COMPRESSION_CHUNK_BYTES,
  brotli: { chunkSize: COMPRESSION_CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** `middleware` runs before every route except the webhooks. */
export function createApp(context: AppContext, middleware: RequestHandler[] = []): Express {
  const { config, logger } = context;
  const app = express();
  app.locals.context = context;
  app.set('trust proxy', config.trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  if (logger.isLevelEnabled('debug')) app.use(createAccessLog(logger));
  // Webhooks are the most frequent requests. No browser reads their small responses, so they skip what follows.
  app.use(webhookRoutes);
  app.use(setSecurityHeaders, ...middleware, compressResponse);
  app.use(createRouter(config));
  app.use(rejectUnknownRoute, sendError);
  return app;
}
