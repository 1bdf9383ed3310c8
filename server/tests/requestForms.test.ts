import { describe, expect, test } from 'vitest';
import { buildCollection, buildReport, listItems, postReport } from './support/fieldWork';
import { startSensorScenario } from './support/sensorScenario';

test('a user with an empty teamIds joins the default team', async () => {
  const { server, supervisor } = await startSensorScenario();
  const user = { email: 'ana@city.example', name: 'Ana', role: 'collector', password: 'first password' };

  const { body } = await supervisor.post('/users').send({ ...user, teamIds: [] });

  expect(body.teamIds).toEqual([server.teamId]);
});

test('a null optional field of a new vehicle takes its default', async () => {
  const { supervisor } = await startSensorScenario();
  const depot = await supervisor
    .post('/sites')
    .send({ name: 'Depot', kind: 'depot', lat: 42, lng: -71, streams: null });
  const vehicle = {
    name: 'Truck',
    stream: 'trash',
    capacityL: 9000,
    shiftMinutes: 480,
    depotSiteId: depot.body.id,
  };

  const { body } = await supervisor.post('/vehicles').send({ ...vehicle, compactionRatio: null });

  expect(body.compactionRatio).toBe(1);
});

test('a list ignores empty query parameters', async () => {
  const { supervisor } = await startSensorScenario();

  expect(await listItems(supervisor, '/containers?updatedSince=&cursor=&limit=')).toHaveLength(1);
});

test('a request that offers an HTTP/2 upgrade is served over HTTP/1.1', async () => {
  const { supervisor, container } = await startSensorScenario();

  await supervisor
    .post('/collections')
    .set({ Connection: 'Upgrade', Upgrade: 'h2c' })
    .send(buildCollection(container.id))
    .expect(201);
});

describe('a time', () => {
  test.each(['2026-03-02T10:00Z', '2026-03-02T11:00:00+0100', '2026-03-02T05:00:00.000000-05:00'])(
    'written as %s is 10:00 UTC',
    async (at) => {
      const { collectAt } = await startSensorScenario();

      expect((await collectAt(0, { at })).at).toBe('2026-03-02T10:00:00.000Z');
    },
  );

  test('without an offset is refused', async () => {
    const { supervisor, container } = await startSensorScenario();

    await supervisor
      .post('/collections')
      .send(buildCollection(container.id, { at: '2026-03-02T10:00:00' }))
      .expect(422);
  });
});

describe('a report form', () => {
  test.each(['', 'null', 'undefined'])('takes %j as an absent field', async (text) => {
    const { supervisor, container } = await startSensorScenario();
    const fields = buildReport(container.id, { newLat: text, newLng: text, isDistanceConfirmed: text });

    await postReport(supervisor, fields).expect(201);
  });

  test('counts a CRLF line break as one character', async () => {
    const { supervisor, container } = await startSensorScenario();
    const description = `${'a'.repeat(498)}\r\nb`;

    await postReport(supervisor, buildReport(container.id, { description })).expect(201);
  });
});
