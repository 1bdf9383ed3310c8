import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, pageQuerySchema, timestampInputSchema, timestampSchema } from './common';

export const FILL_ESTIMATES = ['empty', 'half', 'full'] as const;
export type FillEstimate = (typeof FILL_ESTIMATES)[number];

export const SKIP_REASONS = ['blocked', 'no_access', 'not_found', 'vehicle_full', 'unsafe', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The phone generates `id`, so sending a visit again stores nothing new. */
const visitInputSchema = z.object({
  id: z.guid(),
  containerId: idSchema,
  at: timestampInputSchema,
  note: z.string().trim().max(LIMITS.noteLength).nullable().default(null),
});

const visitSchema = z.object({
  id: idSchema,
  containerId: idSchema,
  containerLabel: z.string(),
  userId: idSchema,
  userName: z.string(),
  at: timestampSchema,
  note: z.string().nullable(),
});

export const collectionInputSchema = visitInputSchema.extend({ fillAtPickup: z.enum(FILL_ESTIMATES) });
export type CollectionInput = z.infer<typeof collectionInputSchema>;

export const collectionSchema = visitSchema.extend({
  fillAtPickup: z.enum(FILL_ESTIMATES),
  confirmedAt: timestampSchema.nullable(),
  undoneAt: timestampSchema.nullable(),
  syncState: z.literal('synced'),
});
export type Collection = z.infer<typeof collectionSchema>;

export const undoParametersSchema = visitInputSchema.pick({ id: true });
export const undoInputSchema = z.object({ at: timestampInputSchema });
export type UndoInput = z.infer<typeof undoInputSchema>;

export const skipInputSchema = visitInputSchema.extend({ reason: z.enum(SKIP_REASONS) });
export type SkipInput = z.infer<typeof skipInputSchema>;

export const skipSchema = visitSchema.extend({ reason: z.enum(SKIP_REASONS) });
export type Skip = z.infer<typeof skipSchema>;

export const visitQuerySchema = pageQuerySchema.extend({ containerId: idSchema.optional() });
export type VisitQuery = z.infer<typeof visitQuerySchema>;
