import {
  IMPORT_CONTENT_TYPES,
  type ImportKind,
  importProgressQuerySchema,
  importQuerySchema,
} from '@fillway/core';
import type { Request, RequestHandler, Response } from 'express';
import { UnsupportedMediaTypeError, ValidationError } from '../errors';
import { quoteValue } from '../imports/importErrors';
import type { UploadFormat } from '../imports/parseUpload';
import { getOrganization } from '../models/organizationModel';
import { parseInput } from '../parseInput';
import { getImportProgress, importUpload } from '../services/importService';

const UPLOAD_FORMATS = new Map<string | undefined, UploadFormat>([
  [IMPORT_CONTENT_TYPES.json, 'json'],
  [IMPORT_CONTENT_TYPES.geojson, 'json'],
  [IMPORT_CONTENT_TYPES.csv, 'csv'],
  [IMPORT_CONTENT_TYPES.xlsx, 'xlsx'],
]);
const REMOVABLE_KINDS: ImportKind[] = ['containers', 'addresses'];

function getUploadFormat(request: Request): UploadFormat {
  const contentType = request.get('Content-Type');
  const format = UPLOAD_FORMATS.get(contentType?.split(';')[0].trim().toLowerCase());
  if (format !== undefined) return format;
  throw new UnsupportedMediaTypeError(
    `Content-Type ${quoteValue(contentType)} is not one of ${[...UPLOAD_FORMATS.keys()].join(', ')}`,
    { field: 'Content-Type', value: contentType },
  );
}

export function createImportHandler(kind: ImportKind): RequestHandler {
  return async (request, response) => {
    const { context } = request;
    const query = parseInput(importQuerySchema, request.query);
    if (query.removeMissing && !REMOVABLE_KINDS.includes(kind)) {
      throw new ValidationError(`removeMissing does not apply to ${kind}`, {
        field: 'removeMissing',
        value: true,
      });
    }
    const upload = {
      kind,
      format: getUploadFormat(request),
      bytes: request.body ?? Buffer.alloc(0),
      query,
      organizationTimeZone: getOrganization(context.database, context.orgId).timeZone,
    };
    response.json(await importUpload(context, upload));
  };
}

export function getProgress(request: Request, response: Response): void {
  const { importId } = parseInput(importProgressQuerySchema, request.query);
  response.json(getImportProgress(request.context, importId));
}
