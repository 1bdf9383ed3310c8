import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commitReadings } from '../../src/services/readingService';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

const CALIBRATION = { emptyDistanceMm: 1300, fullDistanceMm: 300 };

test('a reading at the threshold makes the container due', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { fillPct: 80 });
  expect(await scenario.getContainer()).toMatchObject({
    status: 'due',
    fillPct: 80,
    lastReadingAt: getTimeAt(0),
  });
});

test('a delayed reading changes no state', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { fillPct: 10, batteryPct: 50 });
  await scenario.reportLate(-60, { fillPct: 95, batteryPct: 90 });
  expect(await scenario.getContainer()).toMatchObject({ status: 'ok', fillPct: 10, batteryPct: 50 });
});

test('a delayed reading appears in the history at its own time', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { fillPct: 10 });
  await scenario.reportLate(-60, { fillPct: 95 });
  const { body } = await scenario.supervisor.get(`/containers/${scenario.container.id}/readings?limit=24`);
  expect(body.items).toMatchObject([{ fillPct: 10 }, { fillPct: 95, at: getTimeAt(-60) }]);
});

test('a delayed fill value applies when the newer message had none', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { temperatureC: 20 });
  await scenario.reportLate(-60, { fillPct: 95 });
  expect(await scenario.getContainer()).toMatchObject({ fillPct: 95 });
});

test.each([
  [10, { acceptedCount: 1, rejectedCount: 0 }],
  [11, { acceptedCount: 0, rejectedCount: 1 }],
])('a reading %i minutes in the future gives %o', async (minutes, expectedCounts) => {
  const { server } = await startSensorScenario();
  const message = { rowNumber: 1, externalId: 'A', atMs: Date.parse(getTimeAt(minutes)), fillPct: 50 };
  expect(await commitReadings(server.context, server.orgId, [message])).toMatchObject(expectedCounts);
});

test('readings still apply after one dated next year was rejected', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportLate(365 * 24 * 60, { fillPct: 95 });
  await scenario.reportAt(60, { fillPct: 30 });
  expect(await scenario.getContainer()).toMatchObject({ fillPct: 30 });
});

test('a sensor that sends only invalid readings for 7 hours is offline', async () => {
  const scenario = await startSensorScenario(CALIBRATION);
  await scenario.reportAt(0, { fillPct: 40 });
  await scenario.reportAt(7 * 60, { distanceMm: 'Invalid Reading' });
  expect(await scenario.getContainer()).toMatchObject({ status: 'offline', fillPct: 40 });
});

test.each([0, 'No Sensor', 'Invalid Reading', '254 cm'])(
  'distance %s gives no fill value but keeps the temperature',
  async (distanceMm) => {
    const scenario = await startSensorScenario(CALIBRATION);
    await scenario.reportAt(0, { distanceMm, temperatureC: 21 });
    expect(await scenario.getContainer()).toMatchObject({
      fillPct: null,
      lastReadingAt: null,
      temperatureC: 21,
    });
  },
);

test('a repeated reading with no fill value counts as missing fill', async () => {
  const scenario = await startSensorScenario(CALIBRATION);
  await scenario.reportAt(0, { distanceMm: 0 });
  expect(await scenario.reportAt(0, { distanceMm: 0 })).toMatchObject({
    missingFillCount: 1,
    duplicateCount: 0,
  });
});

test('a temperature of 250 makes the temperature unknown', async () => {
  const scenario = await startSensorScenario({ temperatureC: 2 });
  await scenario.reportAt(0, { fillPct: 10, temperatureC: 250 });
  expect(await scenario.getContainer()).toMatchObject({ fillPct: 10, temperatureC: null });
});

test('an overflow flag alone makes the container overflow', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { overflow: true });
  expect(await scenario.getContainer()).toMatchObject({ status: 'overflow', lastReadingAt: getTimeAt(0) });
});

test('a cleared overflow flag alone ends the overflow', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { overflow: true });
  await scenario.reportAt(60, { overflow: false });
  expect(await scenario.getContainer()).toMatchObject({ status: 'ok' });
});

test.each([
  [79, 'ok'],
  [80, 'collected'],
])('a reading of %i %% after a collection leaves the container %s', async (fillPct, expectedStatus) => {
  const scenario = await startSensorScenario({ fillPct: 90 });
  await scenario.collectAt(10);
  await scenario.reportAt(60, { fillPct });
  expect(await scenario.getContainer()).toMatchObject({ status: expectedStatus });
});

test('three days of steady filling give the container a fill rate', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportFills([0, 12, 24, 36], 24 * 60);
  expect(await scenario.getContainer()).toMatchObject({ fillRatePctPerHour: 0.5 });
});

test('the latest reading decides the fill level in any arrival order', async () => {
  const { server, supervisor } = await startSensorScenario();
  const readingArbitrary = fc.record({ ageMinutes: fc.nat(600), fillPct: fc.nat(100) });
  const readingsArbitrary = fc.uniqueArray(readingArbitrary, {
    minLength: 1,
    selector: ({ ageMinutes }) => ageMinutes,
  });

  await fc.assert(
    fc.asyncProperty(readingsArbitrary, async (readings) => {
      const { id, externalId } = server.addContainer();
      for (const { ageMinutes, fillPct } of readings) {
        await commitReadings(server.context, server.orgId, [
          { rowNumber: 1, externalId, atMs: Date.parse(getTimeAt(-ageMinutes)), fillPct },
        ]);
      }
      const [latest] = readings.toSorted((first, second) => first.ageMinutes - second.ageMinutes);
      expect((await supervisor.get(`/containers/${id}`)).body.fillPct).toBe(latest.fillPct);
    }),
    { seed: 1, numRuns: 40 },
  );
});
