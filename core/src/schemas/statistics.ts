import { z } from 'zod';
import { idSchema, streamSchema, timestampInputSchema, timestampSchema } from './common';

export const MAX_STATISTICS_DAY_COUNT = 3660;
/** A collection below this sensor fill level counts as early. */
export const EARLY_COLLECTION_PCT = 50;

/** A date is a whole day in the organisation's time zone, and `to` includes that day. */
const periodBoundSchema = z.union([z.iso.date(), timestampInputSchema]);

export const statisticsQuerySchema = z.object({
  from: periodBoundSchema.optional(),
  to: periodBoundSchema.optional(),
  teamId: idSchema.optional(),
  stream: streamSchema.optional(),
});
export type StatisticsQuery = z.infer<typeof statisticsQuerySchema>;

export const EXPORT_NAMES = ['containers', 'collections', 'reports', 'alerts'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

const rankedContainerSchema = z.object({
  containerId: idSchema,
  label: z.string(),
  address: z.string().nullable(),
});

export const statisticsSchema = z.object({
  from: timestampSchema,
  /** Exclusive. */
  to: timestampSchema,
  timeZone: z.string(),
  containerCount: z.int(),
  collectionCount: z.int(),
  meanFillAtPickupPct: z.number().nullable(),
  earlyCollectionCount: z.int(),
  overflowHours: z.number(),
  medianDueToCollectedHours: z.number().nullable(),
  unrecordedEmptyingCount: z.int(),
  /** One entry per day of the period, in the organisation's time zone. */
  days: z.array(z.object({ date: z.iso.date(), collectionCount: z.int(), overflowHours: z.number() })),
  /** Five bands of 20 points; the last one includes 100 %. */
  fillAtPickupBands: z.array(z.object({ fromPct: z.int(), toPct: z.int(), collectionCount: z.int() })),
  /** At most 10 each, worst first. */
  mostOverflowing: z.array(rankedContainerSchema.extend({ overflowHours: z.number() })),
  mostEmptiedEarly: z.array(
    rankedContainerSchema.extend({ earlyCollectionCount: z.int(), meanFillAtPickupPct: z.number() }),
  ),
});
export type Statistics = z.infer<typeof statisticsSchema>;
