import { chirpStackEventSchema, type SensorMessage } from '@fillway/core';
import { parseInput } from '../parseInput';
import { readDecodedPayload } from './decodedPayload';

/** Only `up` events have a payload, and only `status` events a battery level, so `?event=` is not needed. */
export function parseChirpStackEvent(body: unknown, now: Date): SensorMessage[] {
  const event = parseInput(chirpStackEventSchema, body);
  const envelope = {
    rowNumber: 1,
    sensorId: event.deviceInfo.devEui,
    atMs: new Date(event.time ?? now).getTime(),
  };
  const payload = event.object ?? {};

  // Bytes with no decoded object still count as a message, so that a missing codec shows as an unusable sensor.
  if (event.data || Object.keys(payload).length > 0) return [{ ...envelope, ...readDecodedPayload(payload) }];

  const hasBatteryLevel =
    event.batteryLevel !== undefined && !event.batteryLevelUnavailable && !event.externalPowerSource;
  // A status event precedes the `up` event of its uplink with an equal time, which would make that one a duplicate.
  return hasBatteryLevel ? [{ ...envelope, atMs: envelope.atMs - 1, batteryPct: event.batteryLevel }] : [];
}
