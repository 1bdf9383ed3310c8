import { computeElapsedMs, DAY_MS, HOUR_MS, MINUTE_MS, type Position } from '@fillway/core';

export const NO_VALUE = '–';

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPercent(valuePct: number | null): string {
  return valuePct === null ? NO_VALUE : `${Math.round(valuePct)}%`;
}

export function formatLiters(volumeL: number): string {
  return `${formatNumber(Math.round(volumeL))} L`;
}

export function formatHours(hours: number | null): string {
  return hours === null ? NO_VALUE : `${formatNumber(hours < 100 ? hours : Math.round(hours))} h`;
}

export function formatDuration(durationSeconds: number | null): string {
  if (durationSeconds === null) return NO_VALUE;
  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatAddress(location: Position & { address: string | null }): string {
  return location.address ?? formatPosition(location);
}

export function formatDateTime(timestamp: string | number, timeZone: string): string {
  return new Date(timestamp).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone });
}

export function formatAge(timestamp: string, now: Date): string {
  const elapsedMs = computeElapsedMs(timestamp, now);
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < 2 * DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${Math.floor(elapsedMs / DAY_MS)} days ago`;
}

/** Omits empty details. */
export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
