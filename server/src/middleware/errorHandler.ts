import type { NextFunction, Request, Response } from 'express';
import {
  ApiError,
  InternalError,
  NotFoundError,
  PayloadTooLargeError,
  ServiceUnavailableError,
  ValidationError,
} from '../errors';

/** The properties that Node, SQLite and Express's parsers add to their errors. */
interface LibraryError extends Error {
  code?: string;
  type?: string;
  status?: number;
  limit?: number;
}

const STORAGE_FAILURE_PATTERN = /^(SQLITE_FULL|SQLITE_IOERR|ENOSPC|EDQUOT)/;

function toApiError(error: LibraryError): ApiError {
  if (error instanceof ApiError) return error;
  const { code = '', type, status = 500, limit } = error;
  if (STORAGE_FAILURE_PATTERN.test(code)) {
    return new ServiceUnavailableError(
      `The server's disk is full or cannot be written (${code}); retry later`,
    );
  }
  if (code === 'SQLITE_BUSY')
    return new ServiceUnavailableError('Another process has locked the database; retry later');
  if (type === 'entity.too.large') {
    return new PayloadTooLargeError(`The request body exceeds the limit of ${limit} bytes`, {
      field: 'body',
      limit,
    });
  }
  // The parser's own message quotes the body, which may hold a password.
  if (type === 'entity.parse.failed')
    return new ValidationError('The request body is not a valid JSON object', { field: 'body' });
  return status >= 400 && status < 500
    ? new ApiError(status, 'bad_request', error.message)
    : new InternalError();
}

export function rejectUnknownRoute(request: Request): never {
  throw new NotFoundError('Route', `${request.method} ${request.path}`);
}

export function sendError(error: Error, request: Request, response: Response, _next: NextFunction): void {
  const { logger } = request.app.locals.context;
  const { status, code, message, details } = toApiError(error);

  // Headers, query, body and message are omitted from the log, because they can hold credentials.
  const logFields = { method: request.method, path: request.path, ip: request.ip, status, code };
  if (status >= 500) logger.error({ ...logFields, err: error }, 'Request failed');
  else logger.info(logFields, 'Request refused');

  // Aborting a streamed response keeps the client from taking it as complete.
  if (response.headersSent) response.destroy();
  else response.status(status).type('json').json({ error: { code, message, details } });
}
