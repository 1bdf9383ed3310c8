import { HOUR_MS, isUnconfirmed } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { buildCollection, buildSkip, listItems } from './support/fieldWork';
import { startTestServer, TEST_START_TIME } from './support/testServer';

const toTimestamp = (time: string) => `2026-03-02T${time}:00.000Z`;

/** Seeds the due container a. The server's time is 12:00. */
async function startCollectorSession() {
  const server = await startTestServer();
  server.addContainer({ id: 'a', label: 'Harvard Square', fillPct: 85, lastReadingAt: toTimestamp('07:00') });
  const client = await server.signIn('collector');
  const sensorPlatform = server.createKeyClient();
  return {
    server,
    client,
    getContainer: async () => (await client.get('/containers/a')).body,
    postCollection: (time = '12:00', author = client) =>
      author.post('/collections').send(buildCollection('a', { at: toTimestamp(time) })),
    postUndo: (id: string, time = '12:00', author = client) =>
      author.post(`/collections/${id}/undo`).send({ at: toTimestamp(time) }),
    postReading: (time: string, fillPct: number) =>
      sensorPlatform
        .post('/ingest/readings')
        .send({ items: [{ externalId: 'a', at: toTimestamp(time), fillPct }] })
        .expect(200),
  };
}

describe('a collection', () => {
  test('makes the container collected', async () => {
    const { postCollection, getContainer } = await startCollectorSession();

    await postCollection().expect(201);

    expect(await getContainer()).toMatchObject({
      status: 'collected',
      lastCollection: { userName: 'Cleo Collector' },
    });
  });

  test("notifies the container's team and the author's teams, except the author", async () => {
    const { server, client } = await startCollectorSession();
    const containerTeam = server.addTeam();
    server.addContainer({ id: 'b', teamId: containerTeam.id });
    const clients = [
      client,
      await server.signIn('supervisor'),
      await server.signIn(server.addUser({ teamIds: [containerTeam.id] })),
      await server.signIn(server.addUser({ teamIds: [server.addTeam().id] })),
    ];

    await client.post('/collections').send(buildCollection('b'));

    const notificationLists = await Promise.all(
      clients.map((recipient) => listItems(recipient, '/notifications')),
    );
    expect(notificationLists.map(({ length }) => length)).toEqual([0, 1, 1, 0]);
  });

  test('is stored and announced once when it is sent again after a restart', async () => {
    const { server, client } = await startCollectorSession();
    const collection = buildCollection('a');
    const { body } = await client.post('/collections').send(collection);
    await server.restart();

    await client.post('/collections').send(collection).expect(200, body);

    expect(await listItems(await server.signIn('supervisor'), '/notifications')).toHaveLength(1);
  });

  test.each([
    ['09:45', 201],
    ['09:46', 409],
    ['10:00', 409],
    ['10:14', 409],
    ['10:15', 201],
  ])('at %s gets %i after one at 10:00', async (time, expectedStatus) => {
    const { postCollection } = await startCollectorSession();
    await postCollection('10:00');

    await postCollection(time).expect(expectedStatus);
  });

  test('names the other crew when two collect 5 minutes apart and sync hours apart', async () => {
    const { server, postCollection } = await startCollectorSession();
    await postCollection('10:00');
    server.advanceTime(5 * HOUR_MS);

    const { body } = await postCollection('10:05', await server.signIn('supervisor')).expect(409);

    expect(body.error).toMatchObject({
      message: 'Already collected by Cleo Collector',
      details: { userName: 'Cleo Collector' },
    });
  });

  test('at 08:00 and another at 14:00 are both stored when they sync at 17:00', async () => {
    const { server, client, postCollection } = await startCollectorSession();
    server.setTime(toTimestamp('17:00'));

    await postCollection('08:00');
    await postCollection('14:00');

    expect(await listItems(client, '/collections?containerId=a')).toMatchObject([
      { at: '2026-03-02T14:00:00.000Z' },
      { at: '2026-03-02T08:00:00.000Z' },
    ]);
  });

  test("takes the server's time when the phone's clock is 2 h fast", async () => {
    const { postCollection } = await startCollectorSession();

    expect((await postCollection('14:00')).body.at).toBe('2026-03-02T12:00:00.000Z');
  });

  test('does not replace a later lastCollection when it arrives late', async () => {
    const { postCollection, getContainer } = await startCollectorSession();
    await postCollection('11:00');

    await postCollection('09:00').expect(201);

    expect((await getContainer()).lastCollection.at).toBe('2026-03-02T11:00:00.000Z');
  });

  test('is stored for a container that was retired while the phone was offline', async () => {
    const { server, postCollection } = await startCollectorSession();
    server.database.prepare('UPDATE containers SET removed_at = ?').run(TEST_START_TIME);

    await postCollection().expect(201);
  });
});

describe('confirmation', () => {
  test.each([
    ['10:01', 79, 'ok'],
    ['10:01', 80, 'collected'],
    ['10:00', 5, 'collected'],
  ])(
    'of a collection at 10:00 by an earlier-arriving reading at %s with fillPct %i gives %s',
    async (time, fillPct, expectedStatus) => {
      const { postCollection, postReading, getContainer } = await startCollectorSession();
      await postReading(time, fillPct);

      await postCollection('10:00');

      expect((await getContainer()).status).toBe(expectedStatus);
    },
  );

  test('comes from a low reading that arrives after the collection', async () => {
    const { postCollection, postReading, getContainer } = await startCollectorSession();
    await postCollection('10:00');

    await postReading('11:00', 5);

    expect(await getContainer()).toMatchObject({
      status: 'ok',
      lastCollection: { confirmedAt: '2026-03-02T11:00:00.000Z' },
    });
  });

  test('leaves a container due that refilled before its collection arrived', async () => {
    const { server, postCollection, postReading, getContainer } = await startCollectorSession();
    server.setTime(toTimestamp('14:00'));
    await postReading('11:00', 5);
    await postReading('13:00', 85);

    await postCollection('10:00');

    expect(await getContainer()).toMatchObject({
      status: 'due',
      lastCollection: { confirmedAt: '2026-03-02T11:00:00.000Z' },
    });
  });

  test('is missing while the sensor still reads 100 %', async () => {
    const { server, postCollection, postReading, getContainer } = await startCollectorSession();
    await postCollection('10:00');

    await postReading('11:00', 100);

    const container = await getContainer();
    expect(container.status).toBe('collected');
    expect(isUnconfirmed(container, 6, server.context.clock())).toBe(true);
  });

  test('comes from a stored reading when the threshold is raised above it', async () => {
    const { server, postCollection, postReading } = await startCollectorSession();
    await postCollection('10:00');
    await postReading('11:00', 82);

    const supervisor = await server.signIn('supervisor');
    const { body } = await supervisor.patch('/containers/a').send({ dueThresholdPct: 90 });

    expect(body.status).toBe('ok');
  });
});

describe('an undo', () => {
  test('makes the container due again', async () => {
    const { postCollection, postUndo, getContainer } = await startCollectorSession();

    await postUndo((await postCollection()).body.id).expect(200);

    expect(await getContainer()).toMatchObject({ status: 'due', lastCollection: null });
  });

  test('exempts the collection from the duplicate rule', async () => {
    const { postCollection, postUndo } = await startCollectorSession();

    await postUndo((await postCollection()).body.id);

    await postCollection().expect(201);
  });

  test.each([
    ['collector', '10:15', 200],
    ['collector', '10:16', 403],
    ['supervisor', '12:00', 200],
  ] as const)(
    "of the collector's 10:00 collection by the %s at %s gets %i",
    async (role, time, expectedStatus) => {
      const { server, postCollection, postUndo } = await startCollectorSession();
      const { body } = await postCollection('10:00');

      await postUndo(body.id, time, await server.signIn(role)).expect(expectedStatus);
    },
  );

  test('by another collector is forbidden', async () => {
    const { server, postCollection, postUndo } = await startCollectorSession();
    const { body } = await postCollection();

    await postUndo(body.id, '12:00', await server.signIn(server.addUser())).expect(403);
  });

  test('keeps its first time when it is sent again', async () => {
    const { postCollection, postUndo } = await startCollectorSession();
    const { body } = await postCollection('10:00');
    await postUndo(body.id, '10:05');

    expect((await postUndo(body.id, '10:10')).body.undoneAt).toBe('2026-03-02T10:05:00.000Z');
  });

  test('applies to a collection that arrives after it, which then notifies nobody', async () => {
    const { server, client, postUndo } = await startCollectorSession();
    const collection = buildCollection('a');
    await postUndo(collection.id).expect(202);

    const { body } = await client.post('/collections').send(collection);

    expect(body.undoneAt).toBe('2026-03-02T12:00:00.000Z');
    expect(await listItems(await server.signIn('supervisor'), '/notifications')).toEqual([]);
  });

  test("does not apply to another collector's collection that arrives after it", async () => {
    const { server, client, postUndo } = await startCollectorSession();
    const collection = buildCollection('a');
    await postUndo(collection.id, '12:00', await server.signIn(server.addUser()));

    expect((await client.post('/collections').send(collection)).body.undoneAt).toBeNull();
  });
});

describe('a skip', () => {
  test('shows its reason to supervisors', async () => {
    const { server, client } = await startCollectorSession();

    await client
      .post('/skips')
      .send(buildSkip('a', { note: 'Parked car' }))
      .expect(201);

    expect(await listItems(await server.signIn('supervisor'), '/skips')).toMatchObject([
      { containerLabel: 'Harvard Square', userName: 'Cleo Collector', reason: 'blocked', note: 'Parked car' },
    ]);
  });

  test('leaves the container due', async () => {
    const { client, getContainer } = await startCollectorSession();

    await client.post('/skips').send(buildSkip('a')).expect(201);

    expect((await getContainer()).status).toBe('due');
  });

  test('is stored once when it is sent again', async () => {
    const { client } = await startCollectorSession();
    const skip = buildSkip('a');
    await client.post('/skips').send(skip);

    await client.post('/skips').send(skip).expect(200);

    expect(await listItems(client, '/skips?containerId=a')).toHaveLength(1);
  });
});
