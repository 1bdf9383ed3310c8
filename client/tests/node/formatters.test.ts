import { expect, test } from 'vitest';
import { createFormatters } from '../../src/locales/formatters';
import { createI18n } from '../../src/locales/i18n';

const metric = createFormatters(createI18n('en-GB'), 'metric');
const us = createFormatters(createI18n('en-US'), 'us');
const spanish = createFormatters(createI18n('es-ES'), 'metric');

test.each([
  [347, '350 m', '0.2 mi'],
  [30, '30 m', '100 ft'],
  [994, '990 m', '0.6 mi'],
  [996, '1.0 km', '0.6 mi'],
  [16_093, '16.1 km', '10.0 mi'],
])('formats %d metres as %s and %s', (meters, expectedMetric, expectedUs) => {
  expect([metric.formatDistance(meters), us.formatDistance(meters)]).toEqual([expectedMetric, expectedUs]);
});

test('formats a volume in litres and US gallons', () => {
  expect([metric.formatVolume(1100), us.formatVolume(1100)]).toEqual(['1,100 L', '291 gal']);
});

test('formats a temperature just below freezing without a negative zero', () => {
  expect([metric.formatTemperature(-0.2), us.formatTemperature(-0.2)]).toEqual(['0 °C', '32 °F']);
});

test.each([
  [420, '7 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(metric.formatDuration(seconds)).toBe(expected);
});

test.each([
  ['2025-03-10T12:05:00Z', 'just now'],
  ['2025-03-10T11:59:01Z', 'just now'],
  ['2025-03-10T10:01:00Z', '119 min ago'],
  ['2025-03-10T10:00:00Z', '2 h ago'],
  ['2025-03-08T12:00:00Z', '2 days ago'],
])('formats the age of %s at noon as %s', (timestamp, expected) => {
  expect(metric.formatAge(timestamp, new Date('2025-03-10T12:00:00Z'))).toBe(expected);
});

test('adds the date to a time only when it is not today', () => {
  const timestamp = new Date(2025, 2, 10, 9, 5).getTime();

  expect(metric.formatRecentTime(timestamp, new Date(2025, 2, 10, 23, 0))).toBe('09:05');
  expect(metric.formatRecentTime(timestamp, new Date(2025, 2, 11, 1, 0))).toBe('10 Mar, 09:05');
});

test('uses the decimal comma for a Spanish distance but not for coordinates', () => {
  expect(spanish.formatDistance(1500)).toBe('1,5 km');
  expect(spanish.formatCoordinates({ lat: 40.4, lng: -3.7 })).toBe('40.40000, -3.70000');
});

test.each([
  ['high_temperature', 70, '158 °F'],
  ['tilt', 62, '62°'],
  ['fill_spike', 35, '+35 points'],
  ['sensor_offline', 6, '6 h'],
  ['low_battery', 12, '12%'],
  ['rodent', null, null],
])('formats the %s value %s as %s', (eventType, value, expected) => {
  expect(us.formatAlertValue(eventType, value)).toBe(expected);
});
