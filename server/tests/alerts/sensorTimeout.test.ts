import { expect, test } from 'vitest';
import { raiseSensorTimeoutAlerts } from '../../src/services/sensorTimeoutService';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

async function runJobAt({ server }, hours: number) {
  server.setTime(getTimeAt(hours * 60));
  await raiseSensorTimeoutAlerts(server.context);
}

test.each([
  [null, 6, 0],
  [null, 7, 1],
  [24, 7, 0],
  [2, 3, 1],
])('threshold %s and %i hours without a reading give %i alerts', async (threshold, hours, expectedCount) => {
  const scenario = await startSensorScenario({ fillPct: 40 });
  await scenario.addRule('sensor_offline', { threshold });
  await runJobAt(scenario, hours);
  expect(await scenario.listAlerts()).toHaveLength(expectedCount);
});

test('fires once while the sensor stays offline', async () => {
  const scenario = await startSensorScenario({ fillPct: 40 });
  await scenario.addRule('sensor_offline');
  await runJobAt(scenario, 7);
  await runJobAt(scenario, 30);
  expect(await scenario.listAlerts()).toMatchObject([{ value: 7 }]);
});

test('fires again after the sensor has reported and timed out again', async () => {
  const scenario = await startSensorScenario({ fillPct: 40 });
  await scenario.addRule('sensor_offline');
  await runJobAt(scenario, 7);
  await scenario.reportAt(8 * 60, { fillPct: 41 });
  await runJobAt(scenario, 15);
  expect(await scenario.listAlerts()).toHaveLength(2);
});

test('never fires for a container that has had no reading', async () => {
  const scenario = await startSensorScenario();
  await scenario.addRule('sensor_offline');
  await runJobAt(scenario, 100);
  expect(await scenario.listAlerts()).toEqual([]);
});

test.each([300, 600])('%i sensors that time out together give one summary push', async (sensorCount) => {
  const scenario = await startSensorScenario();
  for (let index = 0; index < sensorCount; index++) scenario.server.addContainer({ fillPct: 40 });
  await scenario.addRule('sensor_offline');
  await runJobAt(scenario, 7);
  expect(await scenario.listAlerts()).toHaveLength(sensorCount);
  expect(await scenario.listNotifications()).toMatchObject([
    { type: 'alert_summary', data: { alertCount: sensorCount } },
  ]);
});
