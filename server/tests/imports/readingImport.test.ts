import { readingImportResultSchema } from '@fillway/core';
import { expect, test } from 'vitest';
import { createDefaultAlertRules } from '../../src/services/alertRuleService';
import { startImportServer } from './importServer';

const AT = '2026-03-02T11:00:00Z';

async function startWithSensor() {
  const importServer = await startImportServer();
  const { server, supervisor } = importServer;
  server.addContainer({ externalId: 'A', sensorId: '00AA', emptyDistanceMm: 1200, fullDistanceMm: 200 });
  createDefaultAlertRules(server.database, server.orgId);
  return { ...importServer, listAlerts: async () => (await supervisor.get('/alerts')).body.items };
}

test('counts every row under exactly one outcome', async () => {
  const { postCsv } = await startWithSensor();

  const { body } = await postCsv('readings', [
    'externalId,at,fillPct',
    `A,${AT},40`,
    `A,${AT},40`,
    `A,${AT},`,
    `Z,${AT},40`,
    `A,${AT},140`,
  ]);

  expect(readingImportResultSchema.parse(body)).toMatchObject({
    rowCount: 5,
    acceptedCount: 1,
    duplicateCount: 1,
    missingFillCount: 1,
    rejectedCount: 2,
    errors: [
      { rowNumber: 5, field: 'externalId' },
      { rowNumber: 6, field: 'fillPct', message: expect.stringContaining('fillPct "140"') },
    ],
  });
});

test('applies rows in time order, so an earlier overflow still alerts', async () => {
  const { postItems, listAlerts } = await startWithSensor();

  await postItems('readings', [
    { externalId: 'A', at: AT, fillPct: 10 },
    { externalId: 'A', at: '2026-03-02T10:00:00Z', fillPct: 60, overflow: true },
  ]);

  expect(await listAlerts()).toMatchObject([{ eventType: 'overflow' }]);
});

test('matches a lower-case devEui to an upper-case sensorId', async () => {
  const { postCsv, listContainers } = await startWithSensor();

  await postCsv('readings', ['devEui,time,distance', `00aa,${AT},45 cm`]);

  expect(await listContainers()).toMatchObject([{ fillPct: 75 }]);
});

test.each(['0', 'No Sensor', 'Invalid Reading', '254 cm'])(
  'takes no fill value from the distance %s',
  async (distance) => {
    const { postCsv, listContainers } = await startWithSensor();

    const { body } = await postCsv('readings', ['externalId,at,distanceMm', `A,${AT},${distance}`]);

    expect(body.missingFillCount).toBe(1);
    expect(await listContainers()).toMatchObject([{ fillPct: null }]);
  },
);

test('uses the tilt of a row that has no fill value', async () => {
  const { postCsv, listAlerts } = await startWithSensor();

  await postCsv('readings', ['externalId,at,distanceMm,Tilt', `A,${AT},No Sensor,88 Degree`]);

  expect(await listAlerts()).toMatchObject([{ eventType: 'tilt', value: 88 }]);
});

test('raises no fire alert for a negative byte read as 250 C', async () => {
  const { postCsv, listAlerts, listContainers } = await startWithSensor();

  await postCsv('readings', ['externalId,at,fillPct,Temperature', `A,${AT},40,250 C`]);

  expect(await listContainers()).toMatchObject([{ fillPct: 40, temperatureC: null }]);
  expect(await listAlerts()).toEqual([]);
});

test.each([
  ["the organisation's time zone", {}, '2026-03-02T10:00:00.000Z'],
  ['the timeZone option', { timeZone: 'Europe/Berlin' }, '2026-03-02T04:00:00.000Z'],
])('reads a time without an offset in %s', async (_title, query, expectedTime) => {
  const { supervisor, postCsv, listContainers } = await startWithSensor();
  await supervisor.patch('/organization').send({ timeZone: 'America/New_York' });

  await postCsv('readings', ['externalId,at,fillPct', 'A,2026-03-02 05:00,40'], query);

  expect(await listContainers()).toMatchObject([{ lastReadingAt: expectedTime }]);
});

test('stores nothing with dryRun', async () => {
  const { postItems, listContainers } = await startWithSensor();

  const { body } = await postItems('readings', [{ externalId: 'A', at: AT, fillPct: 100 }], { dryRun: true });

  expect(body.acceptedCount).toBe(1);
  expect(await listContainers()).toMatchObject([{ fillPct: null, activeAlerts: [] }]);
});

function getTimeBefore(minutes: number) {
  return new Date(Date.parse(AT) - minutes * 60_000).toISOString();
}

test('a dry run counts a duplicate that starts the second batch', async () => {
  const { postCsv } = await startWithSensor();
  const rows = Array.from({ length: 1000 }, (_, index) => `A,${getTimeBefore(index)},40`);

  const { body } = await postCsv('readings', ['externalId,at,fillPct', ...rows, rows[0]], { dryRun: true });

  expect(body).toMatchObject({ acceptedCount: 1000, duplicateCount: 1 });
});

test('readings that name one container in two ways apply in time order across batches', async () => {
  const { postCsv, listAlerts } = await startWithSensor();
  const rows = Array.from({ length: 1000 }, (_, index) => `,00AA,${getTimeBefore(index)},40`);

  await postCsv('readings', ['externalId,sensorId,at,fillPct', ...rows, `A,,${getTimeBefore(1000)},85`]);

  expect(await listAlerts()).toMatchObject([{ eventType: 'fill_above', value: 85 }]);
});
