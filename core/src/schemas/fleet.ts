import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, nameSchema, STREAMS, streamSchema } from './common';

const SITE_KINDS = ['depot', 'disposal'] as const;

const siteFieldsSchema = z.object({
  name: nameSchema,
  kind: z.enum(SITE_KINDS),
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** The streams that a disposal site accepts. */
  streams: z.array(streamSchema).max(STREAMS.length),
});

export const siteSchema = siteFieldsSchema.extend({ id: idSchema, orgId: idSchema });
export type Site = z.infer<typeof siteSchema>;

export const siteInputSchema = siteFieldsSchema.extend({
  streams: siteFieldsSchema.shape.streams.default([...STREAMS]),
});
export const siteChangesSchema = siteFieldsSchema.partial();

const vehicleFieldsSchema = z.object({
  name: nameSchema,
  stream: streamSchema,
  capacityL: z.int().min(1).max(1_000_000),
  /** Litres of loose waste per litre of the vehicle's body. */
  compactionRatio: z.number().min(1).max(10),
  shiftMinutes: z.int().min(1).max(1440),
  depotSiteId: idSchema,
  driverUserId: idSchema.nullable(),
});

export const vehicleSchema = vehicleFieldsSchema.extend({ id: idSchema, orgId: idSchema });
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleInputSchema = vehicleFieldsSchema.extend({
  compactionRatio: vehicleFieldsSchema.shape.compactionRatio.default(1),
  driverUserId: vehicleFieldsSchema.shape.driverUserId.default(null),
});
export type VehicleInput = z.infer<typeof vehicleInputSchema>;
export const vehicleChangesSchema = vehicleFieldsSchema.partial();
