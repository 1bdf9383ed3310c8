import {
  type FiwareEntity,
  fiwareNotificationSchema,
  type SensorMessage,
  timestampInputSchema,
} from '@fillway/core';
import { z } from 'zod';
import { parseQuantity } from '../imports/cells/quantities';
import { parseInput } from '../parseInput';

/** In order of preference. IoT Agents set TimeInstant; the others are from the Smart Data Models. */
const TIME_NAMES = ['TimeInstant', 'timestamp', 'observationDateTime', 'dateObserved', 'dateModified'];

const normalizedAttributeSchema = z.object({
  value: z.unknown(),
  metadata: z.record(z.string(), z.unknown()).optional(),
});

/** An attribute is `{type, value, metadata}` in the normalized format and a bare value in keyValues. */
function normalizeAttribute(attribute: unknown): z.infer<typeof normalizedAttributeSchema> {
  return (
    (typeof attribute === 'object' && normalizedAttributeSchema.safeParse(attribute).data) || {
      value: attribute,
    }
  );
}

function findObservationTime(entity: FiwareEntity): string | undefined {
  const { metadata = {} } = normalizeAttribute(entity.fillingLevel);
  return [metadata, entity]
    .flatMap((attributes) => TIME_NAMES.filter((name) => name in attributes).map((name) => attributes[name]))
    .map((attribute) => timestampInputSchema.safeParse(normalizeAttribute(attribute).value).data)
    .find((time) => time !== undefined);
}

/** Reads WasteContainer entities. An entity's id matches a container's externalId or sensorId. */
export function parseFiwareNotification(body: unknown, now: Date): SensorMessage[] {
  return parseInput(fiwareNotificationSchema, body).data.flatMap((entity, index) => {
    if (entity.fillingLevel === undefined && entity.temperature === undefined) return [];
    return {
      rowNumber: index + 1,
      externalId: entity.id,
      sensorId: entity.id,
      atMs: new Date(findObservationTime(entity) ?? now).getTime(),
      fillPct: parseQuantity(normalizeAttribute(entity.fillingLevel).value, 'percentage', 'fraction'),
      temperatureC: parseQuantity(normalizeAttribute(entity.temperature).value, 'temperature'),
    };
  });
}
