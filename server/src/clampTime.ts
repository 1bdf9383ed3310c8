/** A phone's clock may be fast, so a `timestamp` in the future becomes `now`. */
export function clampTime(timestamp: string, now: Date): string {
  return Date.parse(timestamp) > now.getTime() ? now.toISOString() : timestamp;
}
