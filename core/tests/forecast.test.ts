import { describe, expect, test } from 'vitest';
import {
  computeFillRatePctPerHour,
  computeHoursUntilDue,
  EMPTY_FILL_TREND,
  HOUR_MS,
  updateFillTrend,
} from '../src';

function computeRate(fillPcts: number[], intervalHours: number) {
  const samples = fillPcts.map((fillPct, index) => ({ atMs: index * intervalHours * HOUR_MS, fillPct }));
  const trend = samples
    .slice(1)
    .reduce((sum, sample, index) => updateFillTrend(sum, samples[index], sample), EMPTY_FILL_TREND);
  return computeFillRatePctPerHour(trend);
}

describe('fill rate', () => {
  test.each([
    ['follows steady filling', [0, 24, 48, 72], 24, 1],
    ['ignores an emptying', [24, 48, 72, 0, 24], 24, 1],
    ['needs only two readings two days apart', [0, 48], 48, 1],
    ['takes a drop of 30 points as an emptying', [30, 0, 48], 48, 1],
    ['takes a drop of 29 points as settling', [29, 0, 48], 48, 0.24],
    ['ignores the time spent full', [28, 52, 76, 100, 100, 100], 24, 1],
    ['is null with under two days of history', [0, 20, 40], 20, null],
    ['is null for a container that does not fill', [30, 30, 30, 30], 24, null],
    ['is null when readings are over two days apart', [0, 20, 40, 60], 49, null],
  ])('%s', (_title, fillPcts, intervalHours, expectedRate) => {
    expect(computeRate(fillPcts, intervalHours)).toBe(expectedRate);
  });

  test('halves the weight of earlier readings in 14 days', () => {
    const [previous, current] = [0, 24].map((hours) => ({ atMs: hours * HOUR_MS, fillPct: 50 }));
    let trend = { gainedPct: 100, observedHours: 100 };

    for (let day = 0; day < 14; day++) trend = updateFillTrend(trend, previous, current);

    expect(trend.gainedPct).toBeCloseTo(50);
  });

  test('weighs recent days more than earlier ones', () => {
    expect([computeRate([0, 0, 0, 72], 24), computeRate([0, 72, 72, 72], 24)]).toEqual([1.05, 0.95]);
  });
});

describe('computeHoursUntilDue', () => {
  const container = {
    fillPct: 50,
    dueThresholdPct: 80,
    fillRatePctPerHour: 2,
    isOverflowReported: false,
    lastReadingAt: '2026-03-02T10:00:00Z',
    lastCollection: null,
  };

  test.each([
    ['counts from the last reading', {}, 13],
    ['is at least one hour', { fillPct: 79 }, 1],
    ['is null without a rate', { fillRatePctPerHour: null }, null],
    ['is null when already due', { fillPct: 80 }, null],
    ['is null when the sensor is offline', { lastReadingAt: '2026-03-02T05:00:00Z' }, null],
    [
      'reaches two weeks',
      { fillPct: 38, fillRatePctPerHour: 0.125, lastReadingAt: '2026-03-02T12:00:00Z' },
      336,
    ],
    ['is null beyond two weeks', { fillRatePctPerHour: 0.088 }, null],
  ])('%s', (_title, overrides, expectedHours) => {
    expect(computeHoursUntilDue({ ...container, ...overrides }, 6, new Date('2026-03-02T12:00:00Z'))).toBe(
      expectedHours,
    );
  });
});
