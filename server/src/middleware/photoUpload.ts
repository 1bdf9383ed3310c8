import { LIMITS } from '@fillway/core';
import type { NextFunction, Request, Response } from 'express';
import multer from 'multer';
import { PayloadTooLargeError, ValidationError, type ApiError } from '../errors';

const parseMultipart = multer({
  limits: {
    files: LIMITS.photoCount,
    fileSize: LIMITS.photoBytes,
    parts: 30,
    fieldSize: 10_000,
    fieldNestingDepth: 0,
  },
}).array('photos');

/** Photos are held in memory, so the request is the cause of every error. */
function toUploadError({ code, message }: NodeJS.ErrnoException): ApiError {
  if (code === 'LIMIT_FILE_SIZE') {
    const limit = LIMITS.photoBytes;
    return new PayloadTooLargeError(`A photo exceeds the limit of ${limit} bytes`, {
      field: 'photos',
      limit,
    });
  }
  if (code === 'LIMIT_FILE_COUNT') {
    const limit = LIMITS.photoCount;
    return new ValidationError(`A report takes at most ${limit} photos`, { field: 'photos', limit });
  }
  return new ValidationError(`Invalid multipart body: ${message}`, { field: 'body' });
}

export function parsePhotoUpload(request: Request, response: Response, next: NextFunction): void {
  parseMultipart(request, response, (error?: unknown) =>
    next(error instanceof Error ? toUploadError(error) : error),
  );
}
