import { computeStatus, type Container } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { buildJobContainer, isSelectedForPlan } from '../src/planning/containerRules';

const NOW = new Date('2026-03-10T12:00:00.000Z');
const SENSOR_TIMEOUT_HOURS = 6;

function buildContainer(overrides: object) {
  const facts = {
    teamId: 'north',
    capacityL: 240,
    fillPct: 50,
    dueThresholdPct: 80,
    isOverflowReported: false,
    fillRatePctPerHour: null,
    lastReadingAt: NOW.toISOString(),
    lastCollection: null,
    ...overrides,
  };
  return { ...facts, status: computeStatus(facts, SENSOR_TIMEOUT_HOURS, NOW) } as Container;
}

function buildConfirmedCollection(at: string) {
  return { lastCollection: { at, confirmedAt: at } };
}

describe('isSelectedForPlan', () => {
  test.each([
    ['a due container', { fillPct: 80 }, {}],
    ['an overflowing container', { isOverflowReported: true }, {}],
    [
      'an unconfirmed collection',
      { fillPct: 90, lastCollection: { at: '2026-03-10T11:00:00.000Z', confirmedAt: null } },
      {},
    ],
    ['a due container in one of teamIds', { fillPct: 90 }, { teamIds: ['north'] }],
    [
      'a container forecast to be due in exactly dueWithinHours',
      { fillRatePctPerHour: 3 },
      { dueWithinHours: 10 },
    ],
    [
      'a container collected exactly uncollectedDays ago',
      buildConfirmedCollection('2026-03-03T12:00:00.000Z'),
      { uncollectedDays: 7 },
    ],
    ['a container that was never collected, given uncollectedDays', {}, { uncollectedDays: 7 }],
  ])('selects %s', (_title, overrides, options) => {
    expect(isSelectedForPlan(buildContainer(overrides), options, SENSOR_TIMEOUT_HOURS, NOW)).toBe(true);
  });

  test.each([
    ['a container below its threshold', { fillPct: 79 }, {}],
    [
      'a container collected a moment ago',
      { fillPct: 90, lastCollection: { at: '2026-03-10T11:50:00.000Z', confirmedAt: null } },
      {},
    ],
    ['a due container outside teamIds', { fillPct: 90 }, { teamIds: ['south'] }],
    ['a due container when containerIds are given', { fillPct: 90 }, { containerIds: ['other'] }],
    ['a container forecast to be due after dueWithinHours', { fillRatePctPerHour: 3 }, { dueWithinHours: 9 }],
    ['a container with no forecast', {}, { dueWithinHours: 168 }],
    [
      'a container collected within uncollectedDays',
      buildConfirmedCollection('2026-03-03T12:01:00.000Z'),
      { uncollectedDays: 7 },
    ],
  ])('omits %s', (_title, overrides, options) => {
    expect(isSelectedForPlan(buildContainer(overrides), options, SENSOR_TIMEOUT_HOURS, NOW)).toBe(false);
  });
});

describe('buildJobContainer', () => {
  test.each([
    ['a half-full container', {}, 120],
    ['a container with no reading', { fillPct: null, lastReadingAt: null }, 240],
    ['a container whose sensor is offline', { lastReadingAt: '2026-03-09T12:00:00.000Z' }, 240],
    ['a container with a reported overflow', { isOverflowReported: true }, 240],
  ])('estimates the load of %s', (_title, overrides, expectedLoadL) => {
    expect(buildJobContainer(buildContainer(overrides)).loadL).toBe(expectedLoadL);
  });
});
