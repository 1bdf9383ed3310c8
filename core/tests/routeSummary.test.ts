import { expect, test } from 'vitest';
import { summarizeRoute } from '../src';

test('counts skipped containers as finished and ignores disposal visits', () => {
  const summary = summarizeRoute({
    stops: [
      { kind: 'container', state: 'collected', loadL: 200 },
      { kind: 'container', state: 'skipped', loadL: 500 },
      { kind: 'disposal', state: 'collected', loadL: 0 },
      { kind: 'container', state: 'collected', loadL: 100 },
      { kind: 'container', state: 'pending', loadL: 300 },
    ],
  });

  expect(summary).toEqual({
    containerCount: 4,
    finishedCount: 3,
    skippedCount: 1,
    progressPct: 75,
    peakLoadL: 500,
  });
});

test('a route with no containers is complete', () => {
  expect(summarizeRoute({ stops: [] }).progressPct).toBe(100);
});

test('a route with no stops has no load', () => {
  expect(summarizeRoute({ stops: [] }).peakLoadL).toBe(0);
});
