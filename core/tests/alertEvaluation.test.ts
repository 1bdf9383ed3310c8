import { expect, test } from 'vitest';
import { createMeasurement, DAY_MS, evaluateRule, MINUTE_MS, selectPushedAlerts } from '../src';

const ACTIVE_STATE = { firedAtMs: 0, clearingSinceMs: null };

/** One reading of 20 % and one alert, both at time 0. */
const HISTORY = {
  findLowestFillPct: (_containerId, fromMs, toMs) => (fromMs <= 0 && toMs >= 0 ? 20 : null),
  hasAlert: (_containerId, _ruleId, fromMs, toMs) => fromMs <= 0 && toMs >= 0,
};

function evaluateMessage(eventType, state, message) {
  return evaluateRule({
    rule: { id: 'rule-1', eventType, threshold: null },
    container: { id: 'container-1', dueThresholdPct: 80 },
    state,
    measurement: createMeasurement(message, { emptyDistanceMm: null, fullDistanceMm: null }),
    history: HISTORY,
  });
}

test.each([
  [1, { value: 35 }],
  [61 * MINUTE_MS - 1, { value: 35 }],
  [61 * MINUTE_MS, null],
])('a rise from 20 to 55 in %i ms gives the spike alert %j', (atMs, expectedAlert) => {
  expect(evaluateMessage('fill_spike', null, { atMs, fillPct: 55 }).alert).toEqual(expectedAlert);
});

test.each([
  [-DAY_MS, { value: null }],
  [-DAY_MS + 1, null],
  [DAY_MS - 1, null],
  [DAY_MS, { value: null }],
])('a rodent event %i ms after a rodent alert gives the alert %j', (atMs, expectedAlert) => {
  expect(evaluateMessage('rodent', ACTIVE_STATE, { atMs, rodentEvent: true }).alert).toEqual(expectedAlert);
});

test.each([
  [{ fillPct: 10 }, null],
  [{ overflow: true }, null],
  [{ temperatureC: 10 }, ACTIVE_STATE],
])('the message %j leaves an active sensor_offline rule in the state %j', (values, expectedState) => {
  expect(evaluateMessage('sensor_offline', ACTIVE_STATE, { atMs: 1, ...values }).state).toBe(expectedState);
});

test('the first of two equally urgent alerts for one reading is pushed', () => {
  const alert = { containerId: 'container-1', at: '2026-03-02T12:00:00.000Z', eventType: 'overflow' };

  const pushedAlerts = selectPushedAlerts([
    { ...alert, id: 'first' },
    { ...alert, id: 'second' },
  ]);

  expect(pushedAlerts).toMatchObject([{ id: 'first' }]);
});
