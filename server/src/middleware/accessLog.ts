import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

/** Logs every request at the debug level, without headers or query, which can hold credentials. */
export function createAccessLog(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    useLevel: 'debug',
    wrapSerializers: false,
    serializers: {
      req: ({ method, path, ip }: Request) => ({ method, path, ip }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
  });
}
