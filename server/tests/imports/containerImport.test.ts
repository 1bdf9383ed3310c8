import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { relocateContainer } from '../../src/services/relocationService';
import { startSensorScenario } from '../support/sensorScenario';
import { startImportServer } from './importServer';
import { buildWorkbook } from './uploads';

const POSITION = { lat: 42.37, lng: -71.11 };

function buildItems(...externalIds: string[]) {
  return externalIds.map((externalId) => ({ externalId, ...POSITION }));
}

describe('a first import', () => {
  test('gives absent fields their defaults', async () => {
    const { postItems, listContainers } = await startImportServer();

    await postItems('containers', buildItems('A'));

    expect(await listContainers()).toMatchObject([
      { label: 'A', stream: 'trash', capacityL: 240, dueThresholdPct: 80, address: null, fillPct: null },
    ]);
  });

  test('takes the defaults from the query', async () => {
    const { postItems, listContainers } = await startImportServer();

    await postItems('containers', buildItems('A'), { defaultStream: 'recycling', defaultCapacityL: 1100 });

    expect(await listContainers()).toMatchObject([{ stream: 'recycling', capacityL: 1100 }]);
  });

  test('counts the rows that took each default', async () => {
    const { postCsv } = await startImportServer();

    const { body } = await postCsv('containers', [
      'id,name,stream,lat,lng',
      'A,Park,,42,-71',
      'B,Pier,trash,43,-71',
    ]);

    expect(body.defaultCounts).toEqual({ label: 0, stream: 1, capacityL: 2, dueThresholdPct: 2 });
  });

  test('shortens a GUID for the default label', async () => {
    const { postItems, listContainers } = await startImportServer();

    await postItems('containers', buildItems('{5F2C9A10-1111-4222-8333-444455556666}'));

    expect(await listContainers()).toMatchObject([{ label: '5F2C9A10' }]);
  });

  test.each([
    ['lat', { lat: 91, lng: 0 }, 'lat 91'],
    ['lng', { lat: 42 }, 'lng is missing'],
    ['lat', {}, 'new container, so it needs lat and lng'],
    ['stream', { ...POSITION, stream: 'compost' }, 'stream "compost"'],
    ['capacityL', { ...POSITION, capacityL: 1.1 }, 'capacityL 1.1'],
    ['dueThresholdPct', { ...POSITION, dueThresholdPct: 101 }, 'dueThresholdPct 101'],
    ['fullDistanceMm', { ...POSITION, emptyDistanceMm: 300, fullDistanceMm: 300 }, 'fullDistanceMm 300'],
  ])('rejects only the row with an invalid %s: %j', async (field, fields, expectedText) => {
    const { postItems, listContainers } = await startImportServer();

    const { body } = await postItems('containers', [...buildItems('A'), { externalId: 'B', ...fields }]);

    expect(body.errors).toEqual([{ rowNumber: 2, field, message: expect.stringContaining(expectedText) }]);
    expect(await listContainers()).toMatchObject([{ externalId: 'A' }]);
  });

  test('reports the repeats in an id column of zeros instead of merging them', async () => {
    const { postCsv } = await startImportServer();

    const { body } = await postCsv('containers', ['id,lat,lng', ...Array(1963).fill('0,4,7')]);

    expect(body).toMatchObject({ createdCount: 1, updatedCount: 0, rejectedCount: 1962 });
    expect(body.errors[0].message).toBe('externalId "0" in column "id" repeats row 2.');
  });

  test('describes only the first 100 rejected rows', async () => {
    const { postItems } = await startImportServer();

    const { body } = await postItems('containers', Array(101).fill({}));

    expect(body.errors).toHaveLength(100);
  });

  test('imports nothing from a file in a national grid without epsg', async () => {
    const { postCsv, listContainers } = await startImportServer();

    const { body } = await postCsv('containers', ['id,Grid_X,Grid_Y', 'A,315900,234670']).expect(422);

    expect(body.error.message).toBe(
      'The coordinates 315900, 234670 in "Grid_X" and "Grid_Y" are not degrees. Set epsg to the EPSG code of their coordinate system.',
    );
    expect(await listContainers()).toEqual([]);
  });

  test('imports nothing when a row after the first batch makes the file ambiguous', async () => {
    const { postCsv, listContainers } = await startImportServer();
    const rows = Array.from({ length: 2000 }, (_row, index) => `${index};42;-71;240`);

    const { body } = await postCsv('containers', ['id;lat;lng;capacity', ...rows, 'Z;42;-71;1.100']).expect(
      422,
    );

    expect(body.error.message).toMatch(/^Row 2002: capacityL "1.100" in column "capacity" is ambiguous/);
    expect(await listContainers()).toEqual([]);
  });

  test('reads an uploaded workbook', async () => {
    const { postBody, listContainers } = await startImportServer();
    const workbook = await buildWorkbook({
      Bins: [
        ['Bin ID', 'Latitude', 'Longitude'],
        [17, 42.37, -71.11],
      ],
    });

    await postBody('containers', 'xlsx', workbook);

    expect(await listContainers()).toMatchObject([{ externalId: '17', lat: 42.37, lng: -71.11 }]);
  });

  test("does not match another organisation's externalId", async () => {
    const { server, postItems } = await startImportServer();
    server.addOrganization().addContainer({ externalId: 'A' });

    const { body } = await postItems('containers', buildItems('A'));

    expect(body).toMatchObject({ createdCount: 1, updatedCount: 0 });
  });
});

describe('a re-import', () => {
  test('changes nothing when any list of items is repeated', async () => {
    const { postItems, listContainers } = await startImportServer();
    const itemArbitrary = fc.record(
      {
        externalId: fc.constantFrom('A', 'B', 'C', 'D'),
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
        label: fc.string({ unit: 'binary' }),
        address: fc.option(fc.string()),
        sensorId: fc.constantFrom('s1', 'S1', 's2', null),
        dueThresholdPct: fc.integer({ min: 1, max: 100 }),
      },
      { requiredKeys: ['externalId', 'lat', 'lng'] },
    );

    await fc.assert(
      fc.asyncProperty(fc.array(itemArbitrary), async (items) => {
        await postItems('containers', items).expect(200);
        const expectedContainers = await listContainers();

        await postItems('containers', items).expect(200);

        expect(await listContainers()).toEqual(expectedContainers);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('finds the same containers in a file without ids, in any row order', async () => {
    const { postCsv } = await startImportServer();
    await postCsv('containers', ['lat,lng', '42,-71', '42,-71', '43,-71']);

    const { body } = await postCsv('containers', ['lat,lng', '43,-71', '42,-71', '42,-71']);

    expect(body).toMatchObject({ createdCount: 0, unchangedCount: 3 });
  });

  test('changes only the fields that the file carries', async () => {
    const { server, postCsv, listContainers } = await startImportServer();
    server.addContainer({ externalId: 'A', label: 'Park', stream: 'recycling', capacityL: 660 });

    await postCsv('containers', ['Container ID,DevEUI,Depth (cm),Name', 'A,00AA,120,']);

    expect(await listContainers()).toMatchObject([
      { label: 'Park', stream: 'recycling', capacityL: 660, sensorId: '00AA' },
    ]);
  });

  test('calibrates a container from a sheet that has only sensor ids and depths', async () => {
    const { server, postCsv, listContainers } = await startImportServer();
    server.addContainer({ sensorId: '00AA' });

    await postCsv('containers', ['DevEUI,Depth,Full distance', '00aa,120 cm,20 cm']);
    await postCsv('readings', ['sensorId,at,distanceMm', '00AA,2026-03-02T11:00:00Z,450']);

    expect(await listContainers()).toMatchObject([{ fillPct: 75 }]);
  });

  test('takes a sensor from its previous container', async () => {
    const { server, postItems, listContainers } = await startImportServer();
    server.addContainer({ externalId: 'A', sensorId: '00AA' });

    await postItems('containers', [{ externalId: 'B', sensorId: '00aa', ...POSITION }]);

    expect(await listContainers()).toMatchObject([{ sensorId: null }, { sensorId: '00aa' }]);
  });

  test('clears a field that an item sets to null', async () => {
    const { server, postItems, listContainers } = await startImportServer();
    server.addContainer({ externalId: 'A', sensorId: '00AA' });

    await postItems('containers', [{ externalId: 'A', sensorId: null }]);

    expect(await listContainers()).toMatchObject([{ sensorId: null }]);
  });

  test('keeps a field that is null in an exported file', async () => {
    const { server, postBody, listContainers } = await startImportServer();
    server.addContainer({ externalId: 'A', sensorId: '00AA' });

    await postBody('containers', 'json', [{ externalId: 'A', sensorId: null }]).expect(200);

    expect(await listContainers()).toMatchObject([{ sensorId: '00AA' }]);
  });

  test('confirms a collection by a stored reading when it raises the threshold', async () => {
    const scenario = await startSensorScenario();
    await scenario.collectAt(0);
    await scenario.reportAt(60, { fillPct: 85 });

    await scenario.platform
      .post('/ingest/containers')
      .send({ items: [{ externalId: 'A', dueThresholdPct: 90 }] });

    expect((await scenario.getContainer()).status).toBe('ok');
  });

  test('keeps only the thresholds that a supervisor set', async () => {
    const { server, supervisor, postCsv, listContainers } = await startImportServer();
    const { id } = server.addContainer({ externalId: 'A' });
    server.addContainer({ externalId: 'B' });
    await supervisor.patch(`/containers/${id}`).send({ dueThresholdPct: 60 });

    await postCsv('containers', ['id,threshold', 'A,90', 'B,90']);

    expect(await listContainers()).toMatchObject([{ dueThresholdPct: 60 }, { dueThresholdPct: 90 }]);
  });

  test.each([
    [
      'keeps a relocation while the platform repeats the old position',
      42.37004,
      { lat: 42.38, address: null },
    ],
    ['follows the platform once it reports another position', 42.39, { lat: 42.39, address: '1 Elm St' }],
  ])('%s', async (_title, platformLat, expectedFields) => {
    const { server, postItems, listContainers } = await startImportServer();
    const { id } = server.addContainer({ externalId: 'A', address: '1 Elm St', ...POSITION });
    relocateContainer(server.context, server.orgId, id, { lat: 42.375, lng: -71.11 });
    relocateContainer(server.context, server.orgId, id, { lat: 42.38, lng: -71.11 });

    await postItems('containers', [{ externalId: 'A', address: '1 Elm St', lat: platformLat, lng: -71.11 }]);

    expect(await listContainers()).toMatchObject([expectedFields]);
  });
});
