import { z } from 'zod';
import { eventTypeSchema } from './alert';
import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { REPORT_STATUSES, REPORT_TYPES } from './report';

const containerFields = { containerId: idSchema, containerLabel: z.string() };

const notificationContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('alert'),
    data: z.object({
      ...containerFields,
      alertId: idSchema,
      eventType: eventTypeSchema,
      value: z.number().nullable(),
    }),
  }),
  z.object({ type: z.literal('alert_summary'), data: z.object({ alertCount: z.int() }) }),
  z.object({
    type: z.literal('collection'),
    data: z.object({ ...containerFields, collectionId: idSchema, userName: z.string() }),
  }),
  z.object({
    type: z.literal('report'),
    data: z.object({
      ...containerFields,
      reportId: idSchema,
      reportType: z.enum(REPORT_TYPES),
      status: z.enum(REPORT_STATUSES),
      /** The author of an open report, otherwise its reviewer. */
      userName: z.string(),
    }),
  }),
  z.object({
    type: z.literal('plan'),
    /** A stopCount of 0 means that the user's route was withdrawn. */
    data: z.object({ planId: idSchema, vehicleName: z.string(), stopCount: z.int() }),
  }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

const notificationSchema = z.object({ id: z.int(), at: timestampSchema }).and(notificationContentSchema);
export type PushNotification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = pageQuerySchema.extend({
  afterId: z.coerce.number().int().min(0).default(0),
});

export const notificationPageSchema = z.object({
  items: z.array(notificationSchema),
  nextCursor: z.string().nullable(),
  /** The cursor for a phone whose own is null or higher. */
  lastId: z.int(),
});

export const deviceInputSchema = z.object({
  token: z.string().min(1).max(200),
  platform: z.string().min(1).max(20),
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  sessionToken: z.string().min(1),
  deviceToken: z.string().max(200).nullish(),
  afterId: z.int().min(0).nullish(),
});
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;

export type PushMessage =
  | { type: 'subscribed'; lastId: number }
  | { type: 'notification'; notification: PushNotification }
  | { type: 'containers_changed' }
  | { type: 'heartbeat' };

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const SESSION_ENDED_CLOSE_CODE = 4401;
