import { computeElapsedMs, DAY_MS, HOUR_MS, MINUTE_MS, type EventType, type Position } from '@fillway/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { i18n as I18n } from 'i18next';
import type { UnitSystem } from '../stores/preferenceStore';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const LITERS_PER_GALLON = 3.785411784;
/** Below this many metres or feet, a distance is shown in the small unit. */
const SHORT_DISTANCE_LIMIT = 1000;

export interface Formatters {
  formatNumber(value: number): string;
  formatPercent(value: number): string;
  formatDistance(meters: number): string;
  formatVolume(liters: number): string;
  formatTemperature(celsius: number): string;
  formatDuration(seconds: number): string;
  /** For example "12 min ago". */
  formatAge(timestamp: string, now: Date): string;
  formatDateTime(timestamp: string | number): string;
  /** The time alone when `timestamp` is on the day of `now`, otherwise the date and the time. */
  formatRecentTime(timestamp: string | number, now: Date): string;
  formatCoordinates(position: Position): string;
  /** An alert's value or a rule's threshold, with the unit of `eventType`. Null when there is none. */
  formatAlertValue(eventType: EventType, value: number | null): string | null;
}

export function createFormatters({ t, language }: I18n, units: UnitSystem): Formatters {
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const timeFormat = new Intl.DateTimeFormat(language, { hour: '2-digit', minute: '2-digit' });
  const dateTimeFormat = new Intl.DateTimeFormat(language, {
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  const isMetric = units === 'metric';

  function formatNumber(value: number): string {
    // Adding 0 turns the -0 that Math.round can return into 0.
    return integerFormat.format(Math.round(value) + 0);
  }

  function formatPercent(value: number): string {
    return t('common.format.percent', { value: formatNumber(value) });
  }

  function formatDistance(meters: number): string {
    // A GPS fix is accurate to several metres, so finer steps would only flicker.
    const shortDistance = Math.round((isMetric ? meters : meters / METERS_PER_FOOT) / 10) * 10;
    if (shortDistance < SHORT_DISTANCE_LIMIT) return `${shortDistance} ${isMetric ? 'm' : 'ft'}`;
    return isMetric
      ? `${decimalFormat.format(meters / 1000)} km`
      : `${decimalFormat.format(meters / METERS_PER_MILE)} mi`;
  }

  function formatVolume(liters: number): string {
    return isMetric ? `${formatNumber(liters)} L` : `${formatNumber(liters / LITERS_PER_GALLON)} gal`;
  }

  function formatTemperature(celsius: number): string {
    return isMetric ? `${formatNumber(celsius)} °C` : `${formatNumber(celsius * 1.8 + 32)} °F`;
  }

  function formatDuration(seconds: number): string {
    const totalMinutes = Math.round(seconds / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.format.minutes', { minutes });
    return minutes === 0
      ? t('common.format.hours', { hours })
      : t('common.format.hoursAndMinutes', { hours, minutes });
  }

  function formatElapsedTime(elapsedMs: number): string {
    if (elapsedMs < 2 * HOUR_MS)
      return t('common.format.minutes', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
    if (elapsedMs < 2 * DAY_MS) return t('common.format.hours', { hours: Math.floor(elapsedMs / HOUR_MS) });
    return t('common.format.days', { days: Math.floor(elapsedMs / DAY_MS) });
  }

  function formatAge(timestamp: string, now: Date): string {
    const elapsedMs = computeElapsedMs(timestamp, now);
    if (elapsedMs < MINUTE_MS) return t('common.format.justNow');
    return t('common.format.ago', { duration: formatElapsedTime(elapsedMs) });
  }

  function formatDateTime(timestamp: string | number): string {
    return dateTimeFormat.format(new Date(timestamp));
  }

  function formatRecentTime(timestamp: string | number, now: Date): string {
    return isSameDay(timestamp, now) ? timeFormat.format(new Date(timestamp)) : formatDateTime(timestamp);
  }

  function formatCoordinates({ lat, lng }: Position): string {
    // Navigation apps accept only a decimal point, so coordinates ignore the locale.
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  }

  function formatAlertValue(eventType: EventType, value: number | null): string | null {
    if (value === null) return null;
    switch (eventType) {
      case 'high_temperature':
        return formatTemperature(value);
      case 'tilt':
        return `${formatNumber(value)}°`;
      case 'fill_spike':
        return t('common.format.points', { value: formatNumber(value) });
      case 'sensor_offline':
        return t('common.format.hours', { hours: formatNumber(value) });
      case 'overflow':
      case 'fill_above':
      case 'low_battery':
        return formatPercent(value);
      case 'rodent':
        return null;
    }
  }

  return {
    formatNumber,
    formatPercent,
    formatDistance,
    formatVolume,
    formatTemperature,
    formatDuration,
    formatAge,
    formatDateTime,
    formatRecentTime,
    formatCoordinates,
    formatAlertValue,
  };
}
