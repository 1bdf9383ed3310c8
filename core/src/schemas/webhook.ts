import { z } from 'zod';

// These schemas list only the fields that Fillway reads. Other fields are accepted and ignored.

const deviceIdSchema = z.string().min(1).max(256);
const eventTimeSchema = z.iso.datetime({ offset: true }).nullish();
const decodedPayloadSchema = z.record(z.string(), z.unknown()).nullish();

export const thingsStackEventSchema = z.object({
  end_device_ids: z
    .object({ dev_eui: deviceIdSchema.optional(), device_id: deviceIdSchema.optional() })
    .refine(
      (ids) => ids.dev_eui !== undefined || ids.device_id !== undefined,
      'Expected dev_eui or device_id',
    ),
  received_at: eventTimeSchema,
  uplink_message: z.object({ decoded_payload: decodedPayloadSchema }).optional(),
});

export const chirpStackEventSchema = z.object({
  deviceInfo: z.object({ devEui: deviceIdSchema }),
  time: eventTimeSchema,
  data: z.string().nullish(),
  object: decodedPayloadSchema,
  batteryLevel: z.number().optional(),
  batteryLevelUnavailable: z.boolean().optional(),
  externalPowerSource: z.boolean().optional(),
});

const fiwareEntitySchema = z.looseObject({ id: deviceIdSchema });
export type FiwareEntity = z.infer<typeof fiwareEntitySchema>;

export const fiwareNotificationSchema = z.object({ data: z.array(fiwareEntitySchema) });
