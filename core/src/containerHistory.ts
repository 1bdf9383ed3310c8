import { EMPTYING_DROP_PCT, type FillSample } from './forecast';
import { OVERFLOW_PCT } from './status';
import { HOUR_MS, MINUTE_MS } from './time';

/** A crew may record a collection this long before or after the readings that show it. */
const RECORDING_TOLERANCE_MS = HOUR_MS;
/** A level that is reversed within this time was an object under the sensor or a false echo. */
const TRANSIENT_LEVEL_MS = 90 * MINUTE_MS;

/** Both lists are in time order. A reading with the overflow flag has a fillPct of 100. */
export interface ContainerHistory {
  readings: FillSample[];
  collectionTimesMs: number[];
  dueThresholdPct: number;
  sensorTimeoutHours: number;
}

interface Pickup {
  atMs: number;
  /** Null when the sensor had not reported since the previous collection or within sensorTimeoutHours. */
  fillPct: number | null;
  /** Null when the container was not due. */
  dueDurationMs: number | null;
}

export interface TimeRange {
  fromMs: number;
  /** Exclusive. */
  toMs: number;
}

export function listPickups({
  readings,
  collectionTimesMs,
  dueThresholdPct,
  sensorTimeoutHours,
}: ContainerHistory): Pickup[] {
  let readingIndex = 0;
  return collectionTimesMs.map((atMs) => {
    let fillPct: number | null = null;
    let dueSinceMs: number | null = null;
    for (; readingIndex < readings.length && readings[readingIndex].atMs <= atMs; readingIndex++) {
      const reading = readings[readingIndex];
      if (atMs - reading.atMs <= sensorTimeoutHours * HOUR_MS) fillPct = reading.fillPct;
      dueSinceMs = reading.fillPct >= dueThresholdPct ? (dueSinceMs ?? reading.atMs) : null;
    }
    return { atMs, fillPct, dueDurationMs: dueSinceMs === null ? null : atMs - dueSinceMs };
  });
}

/** An overflowing reading lasts until the next reading, the next collection or the sensor timeout. */
export function listOverflowRanges({
  readings,
  collectionTimesMs,
  sensorTimeoutHours,
}: ContainerHistory): TimeRange[] {
  const ranges: TimeRange[] = [];
  readings.forEach(({ atMs, fillPct }, index) => {
    if (fillPct < OVERFLOW_PCT) return;
    const nextReadingMs = readings.at(index + 1)?.atMs ?? Infinity;
    const nextCollectionMs = collectionTimesMs.find((timeMs) => timeMs >= atMs) ?? Infinity;
    ranges.push({
      fromMs: atMs,
      toMs: Math.min(nextReadingMs, nextCollectionMs, atMs + sensorTimeoutHours * HOUR_MS),
    });
  });
  return ranges;
}

function isDrop(before: FillSample, after: FillSample): boolean {
  return before.fillPct - after.fillPct >= EMPTYING_DROP_PCT;
}

function isEmptying(readings: FillSample[], index: number): boolean {
  if (index === 0 || !isDrop(readings[index - 1], readings[index])) return false;
  const [earlier, before, after, later] = [-2, -1, 0, 1].map((offset) => readings[index + offset]);
  const wasPeakTransient =
    index > 1 && after.atMs - before.atMs < TRANSIENT_LEVEL_MS && !isDrop(earlier, after);
  const isDropTransient =
    index + 1 < readings.length && later.atMs - after.atMs < TRANSIENT_LEVEL_MS && !isDrop(before, later);
  return !wasPeakTransient && !isDropTransient;
}

/** The times at which the sensor saw an emptying for which nobody recorded a collection. */
export function listUnrecordedEmptyingTimesMs({ readings, collectionTimesMs }: ContainerHistory): number[] {
  function isRecorded(index: number): boolean {
    const fromMs = readings[index - 1].atMs - RECORDING_TOLERANCE_MS;
    const toMs = readings[index].atMs + RECORDING_TOLERANCE_MS;
    return collectionTimesMs.some((timeMs) => timeMs >= fromMs && timeMs <= toMs);
  }
  return readings
    .filter((_reading, index) => isEmptying(readings, index) && !isRecorded(index))
    .map(({ atMs }) => atMs);
}
