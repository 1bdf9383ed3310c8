import { DAY_MS } from '@fillway/core';
import { expect, test } from 'vitest';
import { expireUnknownDevices } from '../../src/services/retentionService';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

async function getStatus({ supervisor }) {
  return (await supervisor.get('/ingest/status').expect(200)).body;
}

test('shows the time of the last message of each API key', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportFills([10, 20]);
  expect((await getStatus(scenario)).apiKeys).toMatchObject([
    { name: 'Sensor platform', lastMessageAt: getTimeAt(60) },
  ]);
});

test('lists an unknown device once with its message count', async () => {
  const scenario = await startSensorScenario();
  await scenario.postReadings(
    [-2, -1].map((minutes) => ({ sensorId: 'ff01', at: getTimeAt(minutes), fillPct: 5 })),
  );
  expect(await getStatus(scenario)).toMatchObject({
    unknownDeviceCount: 1,
    unknownDevices: [{ deviceId: 'ff01', messageCount: 2 }],
  });
});

test('stops listing a device once a container has its id', async () => {
  const scenario = await startSensorScenario();
  await scenario.postReadings([{ sensorId: 'ff01', at: getTimeAt(0), fillPct: 5 }]);
  await scenario.platform.post('/ingest/containers').send({ items: [{ externalId: 'A', sensorId: 'FF01' }] });
  expect((await getStatus(scenario)).unknownDevices).toEqual([]);
});

test.each([
  [7, 1],
  [8, 0],
])('after %i days without a message, unknownDeviceCount is %i', async (dayCount, expectedCount) => {
  const scenario = await startSensorScenario();
  await scenario.postReadings([{ sensorId: 'ff01', at: getTimeAt(0), fillPct: 5 }]);
  scenario.server.advanceTime(dayCount * DAY_MS);
  await expireUnknownDevices(scenario.server.context, new AbortController().signal);
  expect((await getStatus(scenario)).unknownDeviceCount).toBe(expectedCount);
});

test('lists a distance sensor that has no calibration', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { distanceMm: 600 });
  expect((await getStatus(scenario)).uncalibratedSensors).toMatchObject([
    { containerLabel: 'Bin A', lastMessageAt: getTimeAt(0) },
  ]);
});

test.each([
  [[600, 0, 0, 0, 0], [{ containerLabel: 'Bin A', unusablePct: 80 }]],
  [[600, 600, 600, 0, 0], []],
  [[0, 0], []],
])('the distances %j give the unusable sensors %j', async (distancesMm, expectedSensors) => {
  const scenario = await startSensorScenario({ emptyDistanceMm: 1200 });
  for (const [index, distanceMm] of distancesMm.entries()) await scenario.reportAt(index, { distanceMm });
  expect((await getStatus(scenario)).unusableSensors).toMatchObject(expectedSensors);
});
