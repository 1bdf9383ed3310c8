import {
  type AlertHistory,
  type AlertRule,
  createMeasurement,
  evaluateRule,
  isInScope,
  type Measurement,
  type SensorMessage,
  updateFillTrend,
} from '@fillway/core';
import type { Database } from '../database/connection';
import { clearCollectedAlertStates, saveAlertState } from '../models/alertStateModel';
import { confirmCollections } from '../models/collectionModel';
import { insertReading } from '../models/readingModel';
import type { SensorState } from '../models/sensorStateModel';
import type { AlertDispatcher } from './alertService';

/** unusableRatio is a running mean over about this many messages. */
const HEALTH_WINDOW_MESSAGE_COUNT = 24;

export interface MessageContext {
  database: Database;
  rules: AlertRule[];
  history: AlertHistory;
  alerts: AlertDispatcher;
  changedSensors: Set<SensorState>;
}

type MessageOutcome = 'accepted' | 'duplicate' | 'missingFill';

/** Drops the values for which the container has newer ones. A rodent event counts however late it arrives. */
function selectCurrentValues(sensor: SensorState, measurement: Measurement): Measurement {
  const { atMs, fillPct, overflow } = measurement;
  const current = { ...measurement };
  // Without a fill value, `overflow: false` says something only when it ends a reported overflow.
  const hasLevel = fillPct !== null || overflow === true || (overflow === false && sensor.isOverflowReported);
  if (!hasLevel || atMs < (sensor.lastReadingAtMs ?? atMs)) {
    Object.assign(current, { fillPct: null, overflow: null });
  }
  if (atMs < (sensor.lastMessageAtMs ?? atMs)) {
    Object.assign(current, {
      temperatureC: null,
      isFireReported: null,
      tiltDeg: null,
      batteryPct: null,
      isBatteryLow: null,
    });
  }
  return current;
}

function updateLevel(sensor: SensorState, { atMs, fillPct, overflow }: Measurement): void {
  if (fillPct === null && overflow === null) return;
  if (fillPct !== null && sensor.fillPct !== null && sensor.lastReadingAtMs !== null) {
    const previous = { atMs: sensor.lastReadingAtMs, fillPct: sensor.fillPct };
    sensor.trend = updateFillTrend(sensor.trend, previous, { atMs, fillPct });
  }
  sensor.fillPct = fillPct ?? sensor.fillPct;
  sensor.isOverflowReported = overflow === true;
  sensor.lastReadingAtMs = atMs;
}

function updateHealth(sensor: SensorState, message: SensorMessage, measurement: Measurement): void {
  const { atMs, fillPct, temperatureC, batteryPct } = measurement;
  if (atMs < (sensor.lastMessageAtMs ?? atMs)) return;
  sensor.lastMessageAtMs = atMs;
  sensor.batteryPct = batteryPct ?? sensor.batteryPct;
  // An implausible temperature makes the temperature unknown; an absent one leaves it.
  if (typeof message.temperatureC === 'number') sensor.temperatureC = temperatureC;

  if (fillPct === null && typeof message.distanceMm === 'number' && sensor.emptyDistanceMm === null) {
    sensor.needsCalibration = true;
    return;
  }
  if (fillPct !== null) sensor.needsCalibration = false;
  sensor.messageCount += 1;
  const weight = 1 / Math.min(sensor.messageCount, HEALTH_WINDOW_MESSAGE_COUNT);
  sensor.unusableRatio += (Number(fillPct === null) - sensor.unusableRatio) * weight;
}

function confirmCollection(database: Database, sensor: SensorState, { atMs, fillPct }: Measurement): void {
  if (!sensor.hasUnconfirmedCollection || fillPct === null || fillPct >= sensor.dueThresholdPct) return;
  const at = new Date(atMs).toISOString();
  if (!confirmCollections(database, sensor.id, at)) return;
  for (const ruleId of clearCollectedAlertStates(database, sensor.id, at))
    sensor.alertStateByRuleId.delete(ruleId);
}

function applyRules(
  { database, rules, history, alerts }: MessageContext,
  sensor: SensorState,
  measurement: Measurement,
): void {
  for (const rule of rules) {
    const previousState = sensor.alertStateByRuleId.get(rule.id) ?? null;
    // A container that moves out of a rule's scope loses that rule's active state.
    const { state, alert } = isInScope(rule, sensor)
      ? evaluateRule({ rule, container: sensor, state: previousState, measurement, history })
      : { state: null, alert: null };
    if (state !== previousState) {
      sensor.alertStateByRuleId.set(rule.id, state);
      saveAlertState(database, sensor.id, rule, state);
    }
    if (alert !== null) alerts.raiseAlert(rule, sensor.id, alert.value, measurement.atMs);
  }
}

/** Stores the reading and its alerts, and changes `sensor` in memory; the caller saves `changedSensors`. */
export function applySensorMessage(
  messageContext: MessageContext,
  sensor: SensorState,
  message: SensorMessage,
): MessageOutcome {
  const { database } = messageContext;
  const measurement = createMeasurement(message, sensor);
  const hasFill = measurement.fillPct !== null || measurement.overflow === true;
  if (!insertReading(database, sensor.id, measurement)) return hasFill ? 'duplicate' : 'missingFill';

  const current = selectCurrentValues(sensor, measurement);
  confirmCollection(database, sensor, measurement);
  applyRules(messageContext, sensor, current);
  updateLevel(sensor, current);
  updateHealth(sensor, message, measurement);
  messageContext.changedSensors.add(sensor);
  return hasFill ? 'accepted' : 'missingFill';
}
