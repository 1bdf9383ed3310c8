import { describe, expect, test } from 'vitest';
import { listOverflowRanges, listPickups, listUnrecordedEmptyingTimesMs, MINUTE_MS } from '../src';

function buildHistory(fillPctByMinute: Record<number, number>, collectionMinutes: number[] = []) {
  return {
    readings: Object.entries(fillPctByMinute).map(([minute, fillPct]) => ({
      atMs: Number(minute) * MINUTE_MS,
      fillPct,
    })),
    collectionTimesMs: collectionMinutes.map((minute) => minute * MINUTE_MS),
    dueThresholdPct: 80,
    sensorTimeoutHours: 6,
  };
}

describe('a pickup', () => {
  test.each([
    [0, 40],
    [360, 40],
    [361, null],
  ])('%i minutes after a reading of 40 has a fillPct of %s', (minute, expectedFillPct) => {
    expect(listPickups(buildHistory({ 0: 40 }, [minute]))).toMatchObject([{ fillPct: expectedFillPct }]);
  });

  test('was due from the first reading at the threshold', () => {
    expect(listPickups(buildHistory({ 0: 79, 1: 80, 2: 90 }, [3]))).toMatchObject([
      { dueDurationMs: 120_000 },
    ]);
  });
});

test('a collection at the time of an overflow reading ends the overflow at once', () => {
  expect(listOverflowRanges(buildHistory({ 0: 100 }, [0]))).toEqual([{ fromMs: 0, toMs: 0 }]);
});

describe('unrecorded emptyings', () => {
  test.each([
    ['a drop of 30 points', 1, { 0: 90, 60: 60 }],
    ['a drop of 29 points', 0, { 0: 90, 60: 61 }],
    ['a peak of 89 minutes', 0, { 0: 10, 100: 90, 189: 10 }],
    ['a peak of 90 minutes', 1, { 0: 10, 100: 90, 190: 10 }],
    ['a drop that lasts 89 minutes', 0, { 0: 90, 100: 10, 189: 90 }],
    ['a drop that lasts 90 minutes', 1, { 0: 90, 100: 10, 190: 90 }],
  ])('%s counts as %i', (_title, expectedCount, fillPctByMinute) => {
    expect(listUnrecordedEmptyingTimesMs(buildHistory(fillPctByMinute))).toHaveLength(expectedCount);
  });

  test.each([
    [139, 1],
    [140, 0],
    [360, 0],
    [361, 1],
  ])(
    'with a collection at minute %i, a drop between minutes 200 and 300 counts as %i',
    (minute, expectedCount) => {
      const history = buildHistory({ 0: 85, 200: 90, 300: 10 }, [minute]);

      expect(listUnrecordedEmptyingTimesMs(history)).toHaveLength(expectedCount);
    },
  );
});
