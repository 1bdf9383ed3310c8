import { type SensorMessage, thingsStackEventSchema } from '@fillway/core';
import { parseInput } from '../parseInput';
import { readDecodedPayload } from './decodedPayload';

export function parseThingsStackEvent(body: unknown, now: Date): SensorMessage[] {
  const {
    end_device_ids: ids,
    received_at: time,
    uplink_message: uplink,
  } = parseInput(thingsStackEventSchema, body);
  if (uplink === undefined) return [];
  return [
    {
      rowNumber: 1,
      sensorId: ids.dev_eui ?? ids.device_id,
      atMs: new Date(time ?? now).getTime(),
      ...readDecodedPayload(uplink.decoded_payload ?? {}),
    },
  ];
}
