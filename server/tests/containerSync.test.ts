import { containerPageSchema, HOUR_MS } from '@fillway/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildCollection, buildReport, buildZone, postReport } from './support/fieldWork';
import { startTestServer } from './support/testServer';

/** Seeds the containers a, b and c, and completes one full sync. */
async function startSyncedSession() {
  const server = await startTestServer();
  for (const id of ['c', 'a', 'b']) server.addContainer({ id, fillPct: 40 });
  const client = await server.signIn('supervisor');
  const { serverTime } = (await client.get('/containers')).body;
  const getDelta = async (query = {}) =>
    (await client.get('/containers').query({ updatedSince: serverTime, ...query })).body;
  return { server, client, getDelta };
}

describe('status', () => {
  test.each([
    [85, 6, 'due'],
    [40, 6, 'offline'],
    [40, 24, 'ok'],
  ])(
    'at fillPct %i after 7 h of silence with a timeout of %i h is %s',
    async (fillPct, sensorTimeoutHours, expectedStatus) => {
      const server = await startTestServer();
      server.addContainer({ id: 'a', fillPct });
      const client = await server.signIn('supervisor');
      await client.patch('/organization').send({ sensorTimeoutHours });

      server.advanceTime(7 * HOUR_MS);

      expect((await client.get('/containers/a')).body.status).toBe(expectedStatus);
    },
  );

  test('of a container without a reading is offline, with no fill level', async () => {
    const { server, client } = await startSyncedSession();
    server.addContainer({ id: 'd' });

    expect((await client.get('/containers/d')).body).toMatchObject({ status: 'offline', fillPct: null });
  });
});

describe('a full sync', () => {
  test('matches the schema', async () => {
    const { client } = await startSyncedSession();
    await client.post('/collections').send(buildCollection('a'));
    await postReport(client, buildReport('a'));

    const { body } = await client.get('/containers');

    expect(containerPageSchema.parse(body)).toEqual(body);
  });

  test('is paged by id', async () => {
    const { client } = await startSyncedSession();

    const { body: firstPage } = await client.get('/containers?limit=2');
    const { body: secondPage } = await client.get(`/containers?limit=2&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ id: 'a' }, { id: 'b' }]);
    expect(secondPage).toMatchObject({ items: [{ id: 'c' }], nextCursor: null });
  });

  test('is compressed', async () => {
    const { client } = await startSyncedSession();

    await client.get('/containers').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
  });

  test('refuses a cursor that the server did not issue', async () => {
    const { client } = await startSyncedSession();

    const { body } = await client.get('/containers?cursor=abc').expect(422);

    expect(body.error.details).toEqual({ field: 'cursor', value: 'abc' });
  });
});

describe('a delta sync', () => {
  test('is empty when nothing has changed', async () => {
    const { getDelta } = await startSyncedSession();

    expect(await getDelta()).toMatchObject({ items: [], removedIds: [], nextCursor: null });
  });

  test('is paged by id', async () => {
    const { client, getDelta } = await startSyncedSession();
    await client.patch('/containers/c').send({ dueThresholdPct: 30 });
    await client.patch('/containers/a').send({ dueThresholdPct: 30 });

    const firstPage = await getDelta({ limit: 1 });
    const secondPage = await getDelta({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: 'a' }]);
    expect(secondPage).toMatchObject({ items: [{ id: 'c' }], nextCursor: null });
  });

  test('lists a retired container in removedIds', async () => {
    const { client, getDelta } = await startSyncedSession();
    await client.patch('/containers/c').send({ dueThresholdPct: 30 });
    await getDelta();

    await client
      .post('/ingest/containers?removeMissing=true')
      .send({ items: [{ externalId: 'a' }, { externalId: 'b' }] })
      .expect(200);

    expect(await getDelta()).toMatchObject({ items: [], removedIds: ['c'] });
  });

  test('has the current status of a container that it sent before', async () => {
    const { server, client, getDelta } = await startSyncedSession();
    await client.patch('/containers/a').send({ dueThresholdPct: 90 });
    await getDelta();

    server.advanceTime(7 * HOUR_MS);

    expect((await getDelta()).items).toMatchObject([{ id: 'a', status: 'offline' }]);
  });

  test('has the status that follows from a changed sensor timeout', async () => {
    const { server, client, getDelta } = await startSyncedSession();
    await client.patch('/containers/a').send({ dueThresholdPct: 90 });
    server.advanceTime(7 * HOUR_MS);
    await getDelta();

    await client.patch('/organization').send({ sensorTimeoutHours: 24 });

    expect((await getDelta()).items).toMatchObject([{ id: 'a', status: 'ok' }]);
  });

  test('has a container that was created after the previous sync', async () => {
    const { server, getDelta } = await startSyncedSession();

    server.addContainer({ id: 'd' });

    expect((await getDelta()).items).toMatchObject([{ id: 'd' }]);
  });

  test('omits a change that was rolled back', async () => {
    const { client, getDelta } = await startSyncedSession();

    await client.patch('/containers').send({ containerIds: ['a', 'x'], dueThresholdPct: 40 });

    expect((await getDelta()).items).toEqual([]);
  });

  test('has the containers that changed team', async () => {
    const { client, getDelta } = await startSyncedSession();

    await client.post('/teams').send({ name: 'Centre', zonePolygon: buildZone(0.01) });

    expect((await getDelta()).items).toHaveLength(3);
  });

  test('has the new name of the last collector', async () => {
    const { server, client, getDelta } = await startSyncedSession();
    await client.post('/collections').send(buildCollection('a'));
    const { serverTime } = await getDelta();

    await client.patch(`/users/${server.supervisor.id}`).send({ name: 'Sam Smith' });

    expect((await getDelta({ updatedSince: serverTime })).items).toMatchObject([
      { lastCollection: { userName: 'Sam Smith' } },
    ]);
  });

  test('has exactly the changed container, however the clock steps', async () => {
    const { server, client, getDelta } = await startSyncedSession();
    const clockStep = fc.constantFrom(-HOUR_MS, -1, 0, 1, HOUR_MS);
    let updatedSince = (await getDelta()).serverTime;

    const property = fc.asyncProperty(
      fc.constantFrom('a', 'b', 'c'),
      clockStep,
      clockStep,
      async (id, firstStepMs, secondStepMs) => {
        server.advanceTime(firstStepMs);
        await client.patch(`/containers/${id}`).send({ dueThresholdPct: 50 });
        server.advanceTime(secondStepMs);
        const delta = await getDelta({ updatedSince });
        updatedSince = delta.serverTime;
        expect(delta.items).toMatchObject([{ id }]);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('a bulk threshold change', () => {
  test('applies to each listed container', async () => {
    const { client, getDelta } = await startSyncedSession();

    await client
      .patch('/containers')
      .send({ containerIds: ['a', 'b'], dueThresholdPct: 40 })
      .expect(204);

    expect((await getDelta()).items).toMatchObject([
      { id: 'a', status: 'due' },
      { id: 'b', status: 'due' },
    ]);
  });

  test('changes nothing when one id is unknown', async () => {
    const { client } = await startSyncedSession();

    await client
      .patch('/containers')
      .send({ containerIds: ['a', 'x'], dueThresholdPct: 40 })
      .expect(404);

    expect((await client.get('/containers/a')).body.dueThresholdPct).toBe(80);
  });
});
