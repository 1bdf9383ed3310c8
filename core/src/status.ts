import { EVENT_TYPES, type EventType } from './schemas/alert';
import type { Container, ContainerStatus, LastCollection } from './schemas/container';
import { computeElapsedMs, DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const OVERFLOW_PCT = 100;
const CONFIRMATION_DELAY_MS = 30 * MINUTE_MS;
const MOMENTARY_EVENT_TYPES: readonly EventType[] = ['fill_spike', 'rodent'];

/** The stored facts from which a container's status is computed. */
export interface StatusFacts extends Pick<
  Container,
  'fillPct' | 'isOverflowReported' | 'lastReadingAt' | 'dueThresholdPct'
> {
  lastCollection: Pick<LastCollection, 'at' | 'confirmedAt'> | null;
}

function computeOfflineAfterMs(lastReadingAt: string | null, sensorTimeoutHours: number): number {
  return lastReadingAt === null ? -Infinity : Date.parse(lastReadingAt) + sensorTimeoutHours * HOUR_MS;
}

export function isSensorOffline(
  lastReadingAt: string | null,
  sensorTimeoutHours: number,
  now: Date,
): boolean {
  return now.getTime() > computeOfflineAfterMs(lastReadingAt, sensorTimeoutHours);
}

/** A full container stays `due` or `overflow` after its sensor times out, because it still needs emptying. */
export function computeStatus(
  container: StatusFacts,
  sensorTimeoutHours: number,
  now: Date,
): ContainerStatus {
  const { fillPct, lastCollection } = container;
  if (lastCollection !== null && lastCollection.confirmedAt === null) return 'collected';
  if (container.isOverflowReported || (fillPct !== null && fillPct >= OVERFLOW_PCT)) return 'overflow';
  if (fillPct !== null && fillPct >= container.dueThresholdPct) return 'due';
  return isSensorOffline(container.lastReadingAt, sensorTimeoutHours, now) ? 'offline' : 'ok';
}

/** The last time at which `status` holds if no fact changes. Time alone changes only `ok`, to `offline`. */
export function computeStatusExpiryMs(
  { status, lastReadingAt }: Pick<Container, 'status' | 'lastReadingAt'>,
  sensorTimeoutHours: number,
): number {
  return status === 'ok' ? computeOfflineAfterMs(lastReadingAt, sensorTimeoutHours) : Infinity;
}

export function needsEmptying(status: ContainerStatus): boolean {
  return status === 'due' || status === 'overflow';
}

/** True when the sensor has had time to confirm the last collection and has not done so. */
export function isUnconfirmed(container: StatusFacts, sensorTimeoutHours: number, now: Date): boolean {
  const { lastCollection, lastReadingAt } = container;
  if (lastCollection === null || lastCollection.confirmedAt !== null || lastReadingAt === null) return false;
  // A later reading below dueThresholdPct would have set confirmedAt, so every later reading is still high.
  const isStillFull = Date.parse(lastReadingAt) - Date.parse(lastCollection.at) >= CONFIRMATION_DELAY_MS;
  return isStillFull || computeElapsedMs(lastCollection.at, now) >= sensorTimeoutHours * HOUR_MS;
}

/** Most urgent first. A momentary event has no cleared state, so it counts for 24 hours. */
export function listActiveAlertTypes(
  { activeAlerts }: Pick<Container, 'activeAlerts'>,
  now: Date,
): EventType[] {
  if (activeAlerts.length === 0) return [];
  const activeTypes = activeAlerts
    .filter(
      ({ eventType, at }) => !MOMENTARY_EVENT_TYPES.includes(eventType) || computeElapsedMs(at, now) < DAY_MS,
    )
    .map(({ eventType }) => eventType);
  return EVENT_TYPES.filter((eventType) => activeTypes.includes(eventType));
}
