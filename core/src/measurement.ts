import { type Calibration, computeFillPct } from './calibration';
import type { SensorMessage } from './schemas/reading';

/** The usable values of one sensor message. Null means that the message says nothing about that quantity. */
export interface Measurement {
  atMs: number;
  fillPct: number | null;
  overflow: boolean | null;
  temperatureC: number | null;
  isFireReported: boolean | null;
  tiltDeg: number | null;
  batteryPct: number | null;
  isBatteryLow: boolean | null;
  rodentEvent: boolean;
}

// Decoders that read a signed byte as unsigned report -6 °C as 250 °C.
const IMPLAUSIBLE_TEMPERATURE_C = 200;
const MAX_TILT_DEG = 180;

function selectFillPct(
  { fillPct = null, distanceMm = null }: SensorMessage,
  calibration: Calibration,
): number | null {
  // A sensor that sends both values derives its percentage from the distance, so an error distance voids both.
  if (distanceMm !== null && (calibration.emptyDistanceMm !== null || distanceMm <= 0)) {
    return computeFillPct(distanceMm, calibration);
  }
  return fillPct !== null && fillPct >= 0 && fillPct <= 100 ? Math.round(fillPct) : null;
}

/** Applies the calibration, and replaces each implausible value with null. */
export function createMeasurement(message: SensorMessage, calibration: Calibration): Measurement {
  const { temperatureC = null, tiltDeg = null, batteryPct = null } = message;
  return {
    atMs: message.atMs,
    fillPct: selectFillPct(message, calibration),
    overflow: message.overflow ?? null,
    temperatureC:
      temperatureC !== null && Math.abs(temperatureC) < IMPLAUSIBLE_TEMPERATURE_C ? temperatureC : null,
    isFireReported: message.isFireReported ?? null,
    tiltDeg: tiltDeg !== null && Math.abs(tiltDeg) <= MAX_TILT_DEG ? Math.abs(tiltDeg) : null,
    batteryPct: batteryPct !== null && batteryPct >= 0 && batteryPct <= 100 ? Math.round(batteryPct) : null,
    isBatteryLow: message.isBatteryLow ?? null,
    rodentEvent: message.rodentEvent ?? false,
  };
}
