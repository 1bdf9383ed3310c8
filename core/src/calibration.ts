export interface Calibration {
  emptyDistanceMm: number | null;
  fullDistanceMm: number | null;
}

/** A distance beyond this multiple of emptyDistanceMm is the sensor's "no echo" value. */
const NO_ECHO_RATIO = 1.25;

/** Null when the container is uncalibrated or distanceMm is an error value of the sensor. */
export function computeFillPct(
  distanceMm: number,
  { emptyDistanceMm, fullDistanceMm }: Calibration,
): number | null {
  if (emptyDistanceMm === null || distanceMm <= 0 || distanceMm > emptyDistanceMm * NO_ECHO_RATIO)
    return null;
  const fillRatio = (emptyDistanceMm - distanceMm) / (emptyDistanceMm - (fullDistanceMm ?? 0));
  return Math.min(100, Math.max(0, Math.round(fillRatio * 100)));
}
