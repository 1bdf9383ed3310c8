import { type ImportProgress, inventoryImportResultSchema } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { startImportServer } from './importServer';

const HEADER = 'id,lat,lng';
const [ROW_A, ROW_B, ROW_C, ROW_D] = ['A,41,-71', 'B,42,-71', 'C,43,-71', 'D,44,-71'];

async function startWithFourContainers() {
  const importServer = await startImportServer();
  await importServer.postCsv('containers', [HEADER, ROW_A, ROW_B, ROW_C, ROW_D]);
  const listExternalIds = async () =>
    (await importServer.listContainers()).map(({ externalId }) => externalId);
  return { ...importServer, listExternalIds };
}

describe('removeMissing', () => {
  test('is off by default', async () => {
    const { postCsv, listExternalIds } = await startWithFourContainers();

    await postCsv('containers', [HEADER, ROW_A, ROW_B, ROW_C]);

    expect(await listExternalIds()).toEqual(['A', 'B', 'C', 'D']);
  });

  test('retires up to half of the containers without confirmation', async () => {
    const { postCsv, listExternalIds } = await startWithFourContainers();

    const { body } = await postCsv('containers', [HEADER, ROW_A, ROW_B], { removeMissing: true });

    expect(body.removedCount).toBe(2);
    expect(await listExternalIds()).toEqual(['A', 'B']);
  });

  test('tells phones about a retired container', async () => {
    const { supervisor, postCsv, listContainers } = await startWithFourContainers();
    const [{ id }] = await listContainers();
    const { serverTime } = (await supervisor.get('/containers')).body;

    await postCsv('containers', [HEADER, ROW_B, ROW_C, ROW_D], { removeMissing: true });

    const { body } = await supervisor.get('/containers').query({ updatedSince: serverTime });
    expect(body).toMatchObject({ items: [], removedIds: [id] });
  });

  test.each([
    ['an empty file', [HEADER], 'would remove 4 of 4 containers'],
    ['a truncated file', [HEADER, 'E,45,-71', ROW_A], 'would remove 3 of 4 containers'],
    ['a file with an unidentified row', [HEADER, ROW_A, ROW_B, ROW_C, ',44,-71'], 'could not be identified'],
  ])('applies nothing of %s without confirmRemoval', async (_title, lines, expectedText) => {
    const { postCsv, listExternalIds } = await startWithFourContainers();

    const { body } = await postCsv('containers', lines, { removeMissing: true }).expect(422);

    expect(body.error.message).toContain(expectedText);
    expect(await listExternalIds()).toEqual(['A', 'B', 'C', 'D']);
  });

  test('retires over half of the containers with confirmRemoval', async () => {
    const { postCsv, listExternalIds } = await startWithFourContainers();

    await postCsv('containers', [HEADER, ROW_A], { removeMissing: true, confirmRemoval: true });

    expect(await listExternalIds()).toEqual(['A']);
  });

  test.each(['C,north,-71', 'C,43'])('counts the rejected row %s as present', async (row) => {
    const { postCsv, listExternalIds } = await startWithFourContainers();

    await postCsv('containers', [HEADER, ROW_A, ROW_B, row], { removeMissing: true, confirmRemoval: true });

    expect(await listExternalIds()).toEqual(['A', 'B', 'C']);
  });

  test('returns a container with its readings when the platform lists it again', async () => {
    const { supervisor, postCsv, postItems, listContainers } = await startWithFourContainers();
    await postItems('readings', [{ externalId: 'A', at: '2026-03-02T11:00:00Z', fillPct: 45 }]);
    await postCsv('containers', [HEADER, ROW_B, ROW_C, ROW_D], { removeMissing: true });

    await postCsv('containers', [HEADER, ROW_A]);

    const [{ id }] = await listContainers();
    expect((await supervisor.get(`/containers/${id}/readings`)).body.items).toMatchObject([{ fillPct: 45 }]);
  });

  test('needs confirmRemoval when a row has only a sensorId', async () => {
    const { server, postCsv } = await startImportServer();
    await postCsv('containers', ['lat,lng', '50,8']);
    server.addContainer({ sensorId: 'ff01' });

    const { body } = await postCsv('containers', ['lat,lng,sensorId', '50,8,', ',,ff01'], {
      removeMissing: true,
    });

    expect(body.error.details.option).toBe('confirmRemoval');
  });

  test('is refused for readings', async () => {
    const { postItems } = await startImportServer();

    const { body } = await postItems('readings', [], { removeMissing: true }).expect(422);

    expect(body.error.message).toBe('removeMissing does not apply to readings');
  });
});

describe('dryRun', () => {
  const lines = [HEADER, 'A,41.5,-71', 'E,45,-71'];

  test('reports what the import would do', async () => {
    const { postCsv } = await startWithFourContainers();

    const { body } = await postCsv('containers', lines, { dryRun: true, removeMissing: true });

    expect(inventoryImportResultSchema.parse(body)).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      removedCount: 3,
      needsRemovalConfirmation: true,
      columns: { externalId: 'id', lat: 'lat', lng: 'lng', stream: null },
      availableColumns: ['id', 'lat', 'lng'],
      preview: [
        { rowNumber: 2, externalId: 'A', lat: 41.5 },
        { rowNumber: 3, externalId: 'E', lat: 45 },
      ],
    });
  });

  test('changes no container', async () => {
    const { postCsv, listContainers } = await startWithFourContainers();
    const expectedContainers = await listContainers();

    await postCsv('containers', lines, { dryRun: true, removeMissing: true, confirmRemoval: true }).expect(
      200,
    );

    expect(await listContainers()).toEqual(expectedContainers);
  });

  test('is not ignored when it is misspelt', async () => {
    const { postCsv } = await startImportServer();

    const { body } = await postCsv('containers', lines, { dryrun: true }).expect(422);

    expect(body.error.message).toContain('"dryrun"');
  });
});

describe('an upload', () => {
  test('reports its progress between batches', async () => {
    const { platform, postItems } = await startImportServer();
    const items = Array.from({ length: 6000 }, (_item, index) => ({ externalId: index, lat: 42, lng: -71 }));
    const reports: ImportProgress[] = [];
    let isFinished = false;

    const upload = postItems('containers', items, { importId: 'first' }).then(() => (isFinished = true));
    while (!isFinished) reports.push((await platform.get('/ingest/progress?importId=first')).body);
    await upload;

    expect(reports.find(({ appliedCount }) => appliedCount > 0)).toMatchObject({
      phase: 'applying',
      totalCount: 6000,
    });
  });

  test('is idle once it has ended', async () => {
    const { platform, postCsv } = await startImportServer();
    await postCsv('containers', [HEADER, ROW_A], { importId: 'first' });

    const { body } = await platform.get('/ingest/progress?importId=first');

    expect(body.phase).toBe('idle');
  });

  test('with an unknown Content-Type is told the accepted ones', async () => {
    const { platform } = await startImportServer();

    const { body } = await platform.post('/ingest/containers').type('text/html').send('<table>').expect(415);

    expect(body.error.message).toContain('text/csv');
  });
});
