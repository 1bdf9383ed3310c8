import type { Container } from './schemas/container';
import { computeStatus, OVERFLOW_PCT, type StatusFacts } from './status';
import { computeElapsedMs, HOUR_MS } from './time';

/** A fall of this many points between two readings is an emptying; a smaller one is settling or noise. */
export const EMPTYING_DROP_PCT = 30;
const TREND_HALF_LIFE_HOURS = 14 * 24;
/** Across a longer gap the container may have been emptied unseen. */
const MAX_READING_GAP_HOURS = 48;
const MIN_OBSERVED_HOURS = 48;
const MAX_FORECAST_HOURS = 14 * 24;

/** Exponentially weighted sums over a container's readings, so each reading updates the rate in constant time. */
export interface FillTrend {
  gainedPct: number;
  observedHours: number;
}

export interface FillSample {
  atMs: number;
  fillPct: number;
}

export const EMPTY_FILL_TREND: FillTrend = { gainedPct: 0, observedHours: 0 };

export function updateFillTrend(trend: FillTrend, previous: FillSample, current: FillSample): FillTrend {
  const elapsedHours = (current.atMs - previous.atMs) / HOUR_MS;
  const changePct = current.fillPct - previous.fillPct;
  // A full container cannot gain, so its time says nothing about the rate.
  const isInformative =
    elapsedHours <= MAX_READING_GAP_HOURS &&
    changePct > -EMPTYING_DROP_PCT &&
    previous.fillPct < OVERFLOW_PCT;
  if (!isInformative) return trend;
  const decayRatio = 0.5 ** (elapsedHours / TREND_HALF_LIFE_HOURS);
  return {
    gainedPct: trend.gainedPct * decayRatio + changePct,
    observedHours: trend.observedHours * decayRatio + elapsedHours,
  };
}

/** Null when the history is too short or shows no filling. */
export function computeFillRatePctPerHour({ gainedPct, observedHours }: FillTrend): number | null {
  if (observedHours < MIN_OBSERVED_HOURS) return null;
  const rate = Math.round((gainedPct / observedHours) * 100) / 100;
  return rate > 0 ? rate : null;
}

/** Null unless the container is `ok` and its own fill rate makes it due within two weeks. */
export function computeHoursUntilDue(
  container: StatusFacts & Pick<Container, 'fillRatePctPerHour'>,
  sensorTimeoutHours: number,
  now: Date,
): number | null {
  const { fillPct, fillRatePctPerHour, lastReadingAt, dueThresholdPct } = container;
  if (fillPct === null || fillRatePctPerHour === null || lastReadingAt === null) return null;
  if (computeStatus(container, sensorTimeoutHours, now) !== 'ok') return null;
  const hours =
    (dueThresholdPct - fillPct) / fillRatePctPerHour - computeElapsedMs(lastReadingAt, now) / HOUR_MS;
  return hours > MAX_FORECAST_HOURS ? null : Math.max(1, Math.round(hours));
}
