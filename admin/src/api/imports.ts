import {
  IMPORT_CONTENT_TYPES,
  LIMITS,
  type ImportKind,
  type ImportQuery,
  type ImportResult,
} from '@fillway/core';
import { z } from 'zod';
import { getApiError } from './errors';
import { httpClient } from './httpClient';

/** Query options as the URL carries them. */
export type ImportOptions = Partial<Record<keyof ImportQuery, string>>;

export const IMPORT_EXTENSIONS = Object.keys(IMPORT_CONTENT_TYPES);
export const MAX_FILE_MEGABYTES = LIMITS.ingestFileBytes / 1024 ** 2;

function getContentType({ name }: File): string {
  const entry = Object.entries(IMPORT_CONTENT_TYPES).find(([extension]) =>
    name.toLowerCase().endsWith(`.${extension}`),
  );
  if (entry === undefined)
    throw new Error(`${name} cannot be read. Save it as one of: ${IMPORT_EXTENSIONS.join(', ')}.`);
  return entry[1];
}

export async function uploadFile(
  kind: ImportKind,
  file: File,
  options: ImportOptions,
): Promise<ImportResult> {
  if (file.size > LIMITS.ingestFileBytes) {
    throw new Error(`${file.name} is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`);
  }
  const headers = { 'Content-Type': getContentType(file) };
  // No timeout: the server answers only when the whole file has been applied.
  const response = await httpClient.post<ImportResult>(`/ingest/${kind}`, file, {
    headers,
    params: options,
    timeout: 0,
  });
  return response.data;
}

const fileLayoutSchema = z.object({
  columns: z.record(z.string(), z.string().nullable()).default({}),
  availableColumns: z.array(z.string()).default([]),
  /** The query option that resolves a refusal. */
  option: z.string().optional(),
});

/** Holds either `result` or `refusal`. */
export interface ImportPreview extends z.infer<typeof fileLayoutSchema> {
  result?: ImportResult;
  refusal?: Error;
}

/** A refusal is a normal outcome here: it carries the columns that the user needs to correct the options. */
export async function previewFile(
  kind: ImportKind,
  file: File,
  options: ImportOptions,
): Promise<ImportPreview> {
  try {
    const result = await uploadFile(kind, file, { ...options, dryRun: 'true' });
    return { ...fileLayoutSchema.parse(result), result };
  } catch (error) {
    const apiError = getApiError(error);
    if (apiError?.code !== 'invalid_input') throw error;
    return { ...fileLayoutSchema.parse(apiError.details ?? {}), refusal: new Error(apiError.message) };
  }
}
