import { z } from 'zod';
import { LIMITS } from '../limits';
import { eventTypeSchema } from './alert';
import { collectionSchema } from './collection';
import { idSchema, pageQuerySchema, streamSchema, timestampInputSchema, timestampSchema } from './common';
import { reportSummarySchema } from './report';

export const CONTAINER_STATUSES = ['ok', 'due', 'overflow', 'collected', 'offline'] as const;
export type ContainerStatus = (typeof CONTAINER_STATUSES)[number];

export const DEFAULT_DUE_THRESHOLD_PCT = 80;
export const dueThresholdSchema = z.int().min(1).max(100);

const lastCollectionSchema = collectionSchema.pick({
  id: true,
  userId: true,
  userName: true,
  at: true,
  fillAtPickup: true,
  note: true,
  confirmedAt: true,
});
export type LastCollection = z.infer<typeof lastCollectionSchema>;

export const containerSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  externalId: z.string(),
  sensorId: z.string().nullable(),
  label: z.string(),
  stream: streamSchema,
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  capacityL: z.int(),
  teamId: idSchema,
  dueThresholdPct: z.int(),
  /** As of the response. A client that keeps the container calls computeStatus instead. */
  status: z.enum(CONTAINER_STATUSES),
  /** Null until the first reading. */
  fillPct: z.int().nullable(),
  isOverflowReported: z.boolean(),
  lastReadingAt: timestampSchema.nullable(),
  temperatureC: z.number().nullable(),
  batteryPct: z.number().nullable(),
  /** Null when the history cannot support a forecast. */
  fillRatePctPerHour: z.number().nullable(),
  lastCollection: lastCollectionSchema.nullable(),
  openReports: z.array(reportSummarySchema),
  /** Read through listActiveAlertTypes, which expires momentary events. */
  activeAlerts: z.array(z.object({ eventType: eventTypeSchema, at: timestampSchema })),
  /** Set while the container is a stop on a published route. */
  assignment: z.object({ driverUserId: idSchema, expiresAt: timestampSchema }).nullable(),
  updatedAt: timestampSchema,
});
export type Container = z.infer<typeof containerSchema>;

export const containerQuerySchema = pageQuerySchema.extend({
  updatedSince: timestampInputSchema.optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.containerPageSize).default(LIMITS.pageSize),
});
export type ContainerQuery = z.infer<typeof containerQuerySchema>;

export const containerPageSchema = z.object({
  items: z.array(containerSchema),
  nextCursor: z.string().nullable(),
  removedIds: z.array(idSchema),
  /** The first page's value is the next `updatedSince`. */
  serverTime: timestampSchema,
});
export type ContainerPage = z.infer<typeof containerPageSchema>;

export const containerChangesSchema = z.object({ dueThresholdPct: dueThresholdSchema });
export const bulkContainerChangesSchema = containerChangesSchema.extend({
  containerIds: z.array(idSchema).min(1).max(LIMITS.containerPageSize),
});
export type BulkContainerChanges = z.infer<typeof bulkContainerChangesSchema>;
