import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, nameSchema } from './common';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, 'Expected an IANA time zone such as Europe/Berlin');

export const DEFAULT_SENSOR_TIMEOUT_HOURS = 6;

export const organizationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  sensorTimeoutHours: z.int().min(1).max(720),
  timeZone: timeZoneSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

export const organizationChangesSchema = organizationSchema.omit({ id: true }).partial();

function isClosedRing(ring: number[][]): boolean {
  return ring[0]?.[0] === ring.at(-1)?.[0] && ring[0]?.[1] === ring.at(-1)?.[1];
}

const ringSchema = z
  .array(z.tuple([longitudeSchema, latitudeSchema], z.number()))
  .min(4)
  .refine(isClosedRing, 'Expected the last position of the ring to equal its first');
const polygonCoordinatesSchema = z.array(ringSchema).min(1);

export const zonePolygonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonCoordinatesSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonCoordinatesSchema).min(1) }),
]);
export type ZonePolygon = z.infer<typeof zonePolygonSchema>;

export const teamSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  zonePolygon: zonePolygonSchema.nullable(),
  /** The default team holds the containers that lie in no zone. */
  isDefault: z.boolean(),
});
export type Team = z.infer<typeof teamSchema>;

export const teamInputSchema = z.object({ name: nameSchema, zonePolygon: zonePolygonSchema.nullish() });
export type TeamInput = z.infer<typeof teamInputSchema>;
export const teamChangesSchema = teamInputSchema.partial();
