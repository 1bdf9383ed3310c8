import { z } from 'zod';

/** The screen that a tap on a notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.enum(['container', 'markCollected']), containerId: z.string() }),
  z.object({ screen: z.literal('report'), reportId: z.string() }),
  z.object({ screen: z.enum(['due', 'alerts', 'route', 'sync']) }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
