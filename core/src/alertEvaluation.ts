import type { Measurement } from './measurement';
import { type AlertRule, DEFAULT_THRESHOLDS, type EventType } from './schemas/alert';
import type { Container } from './schemas/container';
import { OVERFLOW_PCT } from './status';
import { DAY_MS, MINUTE_MS } from './time';

const CLEARING_MARGIN = 10;
const CLEARING_DURATION_MS = 90 * MINUTE_MS;
/** 60 whole minutes: an hourly sensor reports after 3,600 s plus a fraction. */
const SPIKE_WINDOW_MS = 61 * MINUTE_MS - 1;

/** The event types whose active state ends when a collection is confirmed. */
export const COLLECTION_CLEARED_EVENT_TYPES: readonly EventType[] = ['fill_above', 'overflow', 'tilt'];

/** The state of one rule for one container, from the time it fires until it clears. */
export interface AlertState {
  firedAtMs: number;
  /** The time of the first reading in the current run of readings that are clear of the threshold. */
  clearingSinceMs: number | null;
}

/** Look-ups in stored data. Both bounds of a range are inclusive. */
export interface AlertHistory {
  findLowestFillPct(containerId: string, fromMs: number, toMs: number): number | null;
  hasAlert(containerId: string, ruleId: string, fromMs: number, toMs: number): boolean;
}

interface RuleInput {
  rule: Pick<AlertRule, 'id' | 'eventType' | 'threshold'>;
  container: Pick<Container, 'id' | 'dueThresholdPct'>;
  state: AlertState | null;
  measurement: Measurement;
  history: AlertHistory;
}

interface RuleOutcome {
  /** The same object as the input state when nothing changed. */
  state: AlertState | null;
  alert: { value: number | null } | null;
}

export function isInScope(
  { scopeType, scopeId }: Pick<AlertRule, 'scopeType' | 'scopeId'>,
  container: Pick<Container, 'id' | 'teamId'>,
): boolean {
  if (scopeType === 'all') return true;
  return scopeId === (scopeType === 'team' ? container.teamId : container.id);
}

function fireAlert(firedAtMs: number, value: number | null): RuleOutcome {
  return { state: { firedAtMs, clearingSinceMs: null }, alert: { value } };
}

/**
 * A level rule fires once and then stays active until it clears, so a value that oscillates around the threshold
 * gives one alert. `excess` is the amount by which the value has passed the threshold, and `isFlagged` is the
 * sensor's own alarm.
 */
function evaluateLevel(
  { state, measurement: { atMs } }: RuleInput,
  value: number | null,
  excess: number | null,
  isFlagged: boolean | null,
): RuleOutcome {
  if (excess === null && isFlagged === null) return { state, alert: null };
  const isMatching = isFlagged === true || (excess !== null && excess >= 0);

  if (state === null || atMs - (state.clearingSinceMs ?? atMs) >= CLEARING_DURATION_MS) {
    return isMatching ? fireAlert(atMs, value) : { state: null, alert: null };
  }
  const isClear = !isMatching && (excess === null || excess <= -CLEARING_MARGIN);
  const clearingSinceMs = isClear ? (state.clearingSinceMs ?? atMs) : null;
  return {
    state: clearingSinceMs === state.clearingSinceMs ? state : { ...state, clearingSinceMs },
    alert: null,
  };
}

function evaluateMaximum(
  input: RuleInput,
  value: number | null,
  threshold: number,
  isFlagged: boolean | null,
): RuleOutcome {
  return evaluateLevel(input, value, value === null ? null : value - threshold, isFlagged);
}

function evaluateMinimum(
  input: RuleInput,
  value: number | null,
  threshold: number,
  isFlagged: boolean | null,
): RuleOutcome {
  return evaluateLevel(input, value, value === null ? null : threshold - value, isFlagged);
}

function evaluateSpike({ rule, container, state, measurement, history }: RuleInput): RuleOutcome {
  const { atMs, fillPct } = measurement;
  const threshold = rule.threshold ?? DEFAULT_THRESHOLDS.fill_spike;
  if (fillPct === null || fillPct < threshold) return { state, alert: null };
  const fromMs = Math.max(atMs - SPIKE_WINDOW_MS, state?.firedAtMs ?? 0);
  const increase = fillPct - (history.findLowestFillPct(container.id, fromMs, atMs - 1) ?? fillPct);
  return increase >= threshold ? fireAlert(atMs, increase) : { state, alert: null };
}

function evaluateRodent({ rule, container, state, measurement, history }: RuleInput): RuleOutcome {
  const { atMs, rodentEvent } = measurement;
  if (!rodentEvent) return { state, alert: null };
  if (state === null) return fireAlert(atMs, null);
  // A delayed reading alerts too, so the 24 hours apply on both sides of it.
  if (history.hasAlert(container.id, rule.id, atMs - DAY_MS + 1, atMs + DAY_MS - 1))
    return { state, alert: null };
  return fireAlert(Math.max(atMs, state.firedAtMs), null);
}

/** Applies one measurement to one rule. */
export function evaluateRule(input: RuleInput): RuleOutcome {
  const { eventType, threshold } = input.rule;
  const { fillPct, overflow, tiltDeg, temperatureC, isFireReported, batteryPct, isBatteryLow } =
    input.measurement;
  switch (eventType) {
    case 'fill_above':
      return evaluateMaximum(input, fillPct, threshold ?? input.container.dueThresholdPct, null);
    case 'overflow':
      return evaluateMaximum(input, fillPct, OVERFLOW_PCT, overflow);
    case 'tilt':
      return evaluateMaximum(input, tiltDeg, threshold ?? DEFAULT_THRESHOLDS.tilt, null);
    case 'high_temperature':
      return evaluateMaximum(
        input,
        temperatureC,
        threshold ?? DEFAULT_THRESHOLDS.high_temperature,
        isFireReported,
      );
    case 'low_battery':
      return evaluateMinimum(input, batteryPct, threshold ?? DEFAULT_THRESHOLDS.low_battery, isBatteryLow);
    case 'fill_spike':
      return evaluateSpike(input);
    case 'rodent':
      return evaluateRodent(input);
    case 'sensor_offline':
      // The sensor timeout job fires this rule; a reading only clears it.
      return { state: fillPct === null && overflow === null ? input.state : null, alert: null };
  }
}
