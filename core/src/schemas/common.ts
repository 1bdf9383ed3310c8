import { z } from 'zod';
import { LIMITS } from '../limits';

export const idSchema = z.string().min(1).max(100);
export const nameSchema = z.string().trim().min(1).max(100);

/** A time in a response: always UTC with milliseconds, so two of them compare correctly as strings. */
export const timestampSchema = z.iso.datetime();

/** ISO 8601 allows what zod refuses: Java omits zero seconds, and strftime writes an offset as +0100. */
function normalizeIsoTime(text: string): string {
  return text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** A time in a request: any ISO 8601 offset, normalised to the response format. */
export const timestampInputSchema = z
  .string()
  .meta({ format: 'date-time' })
  .transform(normalizeIsoTime)
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  .pipe(timestampSchema);

/** A number in a query or form. Unlike z.coerce.number(), it does not read blank text as 0. */
export const numberTextSchema = z.string().trim().min(1).transform(Number);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

export const STREAMS = ['trash', 'recycling'] as const;
export const streamSchema = z.enum(STREAMS);
export type Stream = z.infer<typeof streamSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().min(1).max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(100),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
