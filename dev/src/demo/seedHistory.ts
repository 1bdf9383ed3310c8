import { randomUUID } from 'node:crypto';
import { DEFAULT_DUE_THRESHOLD_PCT, HOUR_MS, MINUTE_MS, type SensorMessage } from '@fillway/core';
import { createCollection } from '../../../server/src/services/collectionService';
import { commitReadings } from '../../../server/src/services/readingService';
import { markAllAlertsRead } from '../../../server/src/models/alertModel';
import { raiseSensorTimeoutAlerts } from '../../../server/src/services/sensorTimeoutService';
import { createPastContext, type DemoCity } from './demoCity';
import { SimulatedSensor } from './SimulatedSensor';

const HISTORY_HOURS = 30 * 24;
/** A large inventory gets a shorter history, so that the demo still starts in seconds. */
const MAX_CONTAINER_HOURS = 250_000;
/** Before the last two days, sensors report every third hour. */
const HOURLY_HISTORY_HOURS = 48;
/** Sensors report in this many minutes before each hour, and crews collect in the rest of it. */
const REPORTING_MINUTES = 40;
const ROUND_INTERVAL_HOURS = 12;
const LAST_ROUND_AGE_HOURS = 9;
const UNREAD_ALERT_HOURS = 3;
const FAILED_SENSOR_INTERVAL = 60;
const SENSOR_FAILURE_AGE_HOURS = 20;

/** Crews empty most due containers and a few others, and now and then forget to record one. */
function runCollectionRound(city: DemoCity, sensors: SimulatedSensor[], roundStartMs: number): void {
  const { collectors, getRandom } = city;
  for (const sensor of sensors) {
    const isDue = sensor.fillPct >= DEFAULT_DUE_THRESHOLD_PCT;
    if (getRandom() >= (isDue ? 0.8 : 0.01)) continue;
    sensor.emptyContainer();
    if (getRandom() < 0.02) continue;

    const collector =
      collectors.findLast(({ teamIds }) => teamIds.includes(sensor.container.teamId)) ?? collectors[0];
    const atMs = roundStartMs + Math.ceil(getRandom() * (HOUR_MS - REPORTING_MINUTES * MINUTE_MS));
    createCollection(createPastContext(city, collector, atMs), {
      id: randomUUID(),
      containerId: sensor.container.id,
      at: new Date(atMs).toISOString(),
      fillAtPickup: isDue ? 'full' : 'half',
      note: null,
    });
  }
}

/** Replays up to a month of readings and collections, and returns the sensors that still work at the end. */
export async function seedHistory(city: DemoCity): Promise<SimulatedSensor[]> {
  const { context, supervisor, collectors, containers, getRandom } = city;
  const nowMs = context.clock().getTime();
  const historyHours = Math.min(HISTORY_HOURS, Math.floor(MAX_CONTAINER_HOURS / containers.length));
  let sensors = containers.map(
    (container) => new SimulatedSensor(container, nowMs - (historyHours + 1) * HOUR_MS, getRandom),
  );
  const messages: SensorMessage[] = [];

  async function flushMessages(atMs: number): Promise<void> {
    await commitReadings(createPastContext(city, supervisor, atMs), supervisor.orgId, messages.splice(0));
  }

  for (
    let ageHours = historyHours;
    ageHours >= 0;
    ageHours -= ageHours > HOURLY_HISTORY_HOURS && ageHours % 3 === 0 ? 3 : 1
  ) {
    const hourMs = nowMs - ageHours * HOUR_MS;
    if (ageHours === SENSOR_FAILURE_AGE_HOURS)
      sensors = sensors.filter((_, index) => (index + 1) % FAILED_SENSOR_INTERVAL > 0);
    sensors.forEach((sensor, index) => {
      const atMs = hourMs - (index % REPORTING_MINUTES) * MINUTE_MS;
      messages.push({ rowNumber: index + 1, atMs, ...sensor.takeReading(atMs) });
    });

    if (ageHours % ROUND_INTERVAL_HOURS === LAST_ROUND_AGE_HOURS) {
      await flushMessages(hourMs);
      runCollectionRound(city, sensors, hourMs);
    }
    if (ageHours === UNREAD_ALERT_HOURS) {
      await flushMessages(hourMs);
      await raiseSensorTimeoutAlerts(createPastContext(city, supervisor, hourMs));
      for (const user of [supervisor, ...collectors]) markAllAlertsRead(context.database, user);
    }
  }
  await flushMessages(nowMs);
  return sensors;
}
