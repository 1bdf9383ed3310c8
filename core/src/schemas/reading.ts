import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampInputSchema, timestampSchema } from './common';

export const sensorReadingSchema = z.object({
  id: z.string(),
  containerId: idSchema,
  at: timestampSchema,
  fillPct: z.int(),
  overflow: z.boolean(),
  temperatureC: z.number().nullable(),
  tiltDeg: z.number().nullable(),
  batteryPct: z.number().nullable(),
  rodentEvent: z.boolean(),
});
export type SensorReading = z.infer<typeof sensorReadingSchema>;

export const readingQuerySchema = pageQuerySchema.extend({ from: timestampInputSchema.optional() });
export type ReadingQuery = z.infer<typeof readingQuerySchema>;

/** One message of a sensor, from any source, before calibration. An absent value is null or undefined. */
export interface SensorMessage {
  /** One-based position in the request, for error reports. */
  rowNumber: number;
  externalId?: string | null;
  sensorId?: string | null;
  atMs: number;
  fillPct?: number | null;
  distanceMm?: number | null;
  overflow?: boolean | null;
  temperatureC?: number | null;
  tiltDeg?: number | null;
  batteryPct?: number | null;
  rodentEvent?: boolean | null;
  /** The sensor's own alarms, for models that send no temperature or battery level with them. */
  isFireReported?: boolean | null;
  isBatteryLow?: boolean | null;
}

const sensorSummarySchema = z.object({
  containerId: idSchema,
  containerLabel: z.string(),
  sensorId: z.string().nullable(),
  lastMessageAt: timestampSchema,
});

/** Each list holds at most 100 entries; the counts are complete. */
export const ingestStatusSchema = z.object({
  apiKeys: z.array(z.object({ id: idSchema, name: z.string(), lastMessageAt: timestampSchema.nullable() })),
  unknownDevices: z.array(
    z.object({ deviceId: z.string(), messageCount: z.int(), lastMessageAt: timestampSchema }),
  ),
  unknownDeviceCount: z.int(),
  uncalibratedSensors: z.array(sensorSummarySchema),
  uncalibratedSensorCount: z.int(),
  unusableSensors: z.array(sensorSummarySchema.extend({ unusablePct: z.int() })),
  unusableSensorCount: z.int(),
});
export type IngestStatus = z.infer<typeof ingestStatusSchema>;
