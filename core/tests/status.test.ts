import { describe, expect, test } from 'vitest';
import {
  computeStatus,
  isSensorOffline,
  isUnconfirmed,
  listActiveAlertTypes,
  MINUTE_MS,
  needsEmptying,
} from '../src';

const NOW = new Date('2026-03-02T12:00:00Z');

function getTimeAgo(minutes: number) {
  return new Date(NOW.getTime() - minutes * MINUTE_MS).toISOString();
}

function buildFacts(overrides: object) {
  return {
    fillPct: 40,
    dueThresholdPct: 80,
    isOverflowReported: false,
    lastReadingAt: getTimeAgo(0),
    lastCollection: null,
    ...overrides,
  };
}

describe('computeStatus', () => {
  test.each([
    ['79 %', { fillPct: 79 }, 'ok'],
    ['80 %', { fillPct: 80 }, 'due'],
    ['99 %', { fillPct: 99 }, 'due'],
    ['100 %', { fillPct: 100 }, 'overflow'],
    ['a reported overflow', { isOverflowReported: true }, 'overflow'],
    ['40 % 6 hours ago', { lastReadingAt: getTimeAgo(360) }, 'ok'],
    ['40 % just over 6 hours ago', { lastReadingAt: getTimeAgo(361) }, 'offline'],
    ['85 % 7 hours ago', { fillPct: 85, lastReadingAt: getTimeAgo(420) }, 'due'],
    ['no reading', { fillPct: null, lastReadingAt: null }, 'offline'],
    [
      '100 % after an unconfirmed collection',
      { fillPct: 100, lastCollection: { at: getTimeAgo(90), confirmedAt: null } },
      'collected',
    ],
    [
      '85 % after a confirmed collection',
      { fillPct: 85, lastCollection: { at: getTimeAgo(90), confirmedAt: getTimeAgo(60) } },
      'due',
    ],
  ])('%s', (_title, overrides, expectedStatus) => {
    expect(computeStatus(buildFacts(overrides), 6, NOW)).toBe(expectedStatus);
  });

  test('40 % 7 hours ago is ok when sensorTimeoutHours is 24', () => {
    expect(computeStatus(buildFacts({ lastReadingAt: getTimeAgo(420) }), 24, NOW)).toBe('ok');
  });
});

test('a reading of 7 hours ago is old', () => {
  expect(isSensorOffline(getTimeAgo(420), 6, NOW)).toBe(true);
});

test('only due and overflow need emptying', () => {
  expect(['ok', 'due', 'overflow', 'collected', 'offline'].filter(needsEmptying)).toEqual([
    'due',
    'overflow',
  ]);
});

describe('isUnconfirmed', () => {
  test.each([
    ['a full reading 29 minutes after the collection', 29, getTimeAgo(0), false],
    ['a full reading 30 minutes after the collection', 30, getTimeAgo(0), true],
    ['no reading for just under 6 hours', 359, getTimeAgo(400), false],
    ['no reading for 6 hours', 360, getTimeAgo(400), true],
    ['a container that has never had a reading', 600, null, false],
  ])('%s', (_title, collectionAgeMinutes, lastReadingAt, expected) => {
    const lastCollection = { at: getTimeAgo(collectionAgeMinutes), confirmedAt: null };
    expect(isUnconfirmed(buildFacts({ fillPct: 100, lastReadingAt, lastCollection }), 6, NOW)).toBe(expected);
  });

  test('a confirmed collection', () => {
    expect(
      isUnconfirmed(
        buildFacts({ lastCollection: { at: getTimeAgo(600), confirmedAt: getTimeAgo(500) } }),
        6,
        NOW,
      ),
    ).toBe(false);
  });
});

describe('listActiveAlertTypes', () => {
  test.each([
    ['rodent', 1439, ['rodent']],
    ['rodent', 1440, []],
    ['fill_spike', 1440, []],
    ['tilt', 5000, ['tilt']],
  ])('a %s alert of %i minutes ago gives %j', (eventType, ageMinutes, expectedTypes) => {
    expect(listActiveAlertTypes({ activeAlerts: [{ eventType, at: getTimeAgo(ageMinutes) }] }, NOW)).toEqual(
      expectedTypes,
    );
  });

  test('lists each type once, most urgent first', () => {
    const activeAlerts = ['fill_above', 'overflow', 'fill_above'].map((eventType) => ({
      eventType,
      at: getTimeAgo(0),
    }));
    expect(listActiveAlertTypes({ activeAlerts }, NOW)).toEqual(['overflow', 'fill_above']);
  });
});
