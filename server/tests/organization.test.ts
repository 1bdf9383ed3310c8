import { describe, expect, test } from 'vitest';
import { createOrganization } from '../src/services/organizationService';
import { buildZone, listItems } from './support/fieldWork';
import { TEST_PASSWORD } from './support/seed';
import { createClient, startTestServer } from './support/testServer';

async function startSupervisorSession() {
  const server = await startTestServer();
  return { server, client: await server.signIn('supervisor') };
}

describe('organisation settings', () => {
  test('start with a sensor timeout of 6 hours', async () => {
    const server = await startTestServer();
    const supervisor = await createOrganization(server.context, {
      name: 'Riverton',
      timeZone: 'UTC',
      email: 'ana@riverton.example',
      userName: 'Ana',
      password: TEST_PASSWORD,
    });
    const client = await server.signIn(supervisor);

    expect((await client.get('/organization')).body.sensorTimeoutHours).toBe(6);
  });

  test('keep the fields that a change omits', async () => {
    const { server, client } = await startSupervisorSession();

    await client.patch('/organization').send({ timeZone: 'Europe/Berlin' });

    await client
      .get('/organization')
      .expect(200, { id: server.orgId, name: 'Test City', sensorTimeoutHours: 6, timeZone: 'Europe/Berlin' });
  });

  test('refuse an unknown time zone with the field and value', async () => {
    const { client } = await startSupervisorSession();

    const { body } = await client.patch('/organization').send({ timeZone: 'Europe/Atlantis' }).expect(422);

    expect(body.error).toEqual({
      code: 'invalid_input',
      message: 'Invalid timeZone "Europe/Atlantis": Expected an IANA time zone such as Europe/Berlin',
      details: { field: 'timeZone', value: 'Europe/Atlantis' },
    });
  });
});

describe('users', () => {
  const newUser = { email: 'ana@city.example', name: 'Ana', role: 'collector', password: 'first password' };

  test('can sign in once they are created', async () => {
    const { server, client } = await startSupervisorSession();

    await client
      .post('/users')
      .send({ ...newUser, teamIds: [server.teamId] })
      .expect(201);

    await server.anonymous.post('/auth/login').send(newUser).expect(200);
  });

  test('cannot share an e-mail address', async () => {
    const { server, client } = await startSupervisorSession();

    await client
      .post('/users')
      .send({ ...newUser, email: 'Collector@city.example', teamIds: [server.teamId] })
      .expect(409);
  });

  test('do not get a refused password back in the error', async () => {
    const { server, client } = await startSupervisorSession();

    const { text } = await client
      .post('/users')
      .send({ ...newUser, password: 'abc123', teamIds: [server.teamId] })
      .expect(422);

    expect(text).not.toContain('abc123');
  });

  test('are listed by name across pages', async () => {
    const { server, client } = await startSupervisorSession();

    const { body: firstPage } = await client.get('/users?limit=1');
    const { body: secondPage } = await client.get(`/users?limit=1&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toEqual([server.collector]);
    expect(secondPage).toEqual({ items: [server.supervisor], nextCursor: null });
  });

  test.each([{ isDisabled: true }, { role: 'collector' }])(
    'keep the last enabled supervisor despite %o',
    async (changes) => {
      const { server, client } = await startSupervisorSession();
      server.addUser({ role: 'supervisor', isDisabled: true });

      await client.patch(`/users/${server.supervisor.id}`).send(changes).expect(409);

      await client.get('/me').expect(200, server.supervisor);
    },
  );
});

describe('teams', () => {
  async function createZonedTeam() {
    const { server, client } = await startSupervisorSession();
    const container = server.addContainer();
    const { body: team } = await client
      .post('/teams')
      .send({ name: 'Centre', zonePolygon: buildZone(0.01) })
      .expect(201);
    const getContainerTeamId = async () => (await client.get(`/containers/${container.id}`)).body.teamId;
    return { server, client, team, getContainerTeamId };
  }

  test('take the containers inside a new zone', async () => {
    const { team, getContainerTeamId } = await createZonedTeam();

    expect(await getContainerTeamId()).toBe(team.id);
  });

  test('take more containers than one batch holds', async () => {
    const { server, client } = await startSupervisorSession();
    for (let index = 0; index < 1001; index += 1) server.addContainer();

    const { body: team } = await client.post('/teams').send({ name: 'Centre', zonePolygon: buildZone(0.01) });

    const containers = await listItems(client, '/containers?limit=5000');
    expect(containers.filter(({ teamId }) => teamId === team.id)).toHaveLength(1001);
  });

  test('return their containers to the default team when the zone is removed', async () => {
    const { server, client, team, getContainerTeamId } = await createZonedTeam();

    await client.patch(`/teams/${team.id}`).send({ zonePolygon: null });

    expect(await getContainerTeamId()).toBe(server.teamId);
  });

  test('keep their zone when they are renamed', async () => {
    const { client, team } = await createZonedTeam();

    await client
      .patch(`/teams/${team.id}`)
      .send({ name: 'Old town' })
      .expect(200, { ...team, name: 'Old town' });
  });

  test('cannot share a name', async () => {
    const { client } = await createZonedTeam();

    await client.post('/teams').send({ name: 'Centre' }).expect(409);
  });

  test('pass their containers to the surrounding zone when they are deleted', async () => {
    const { client, team, getContainerTeamId } = await createZonedTeam();
    const { body: outerTeam } = await client
      .post('/teams')
      .send({ name: 'City', zonePolygon: buildZone(0.1) });

    await client.delete(`/teams/${team.id}`).expect(204);

    expect(await getContainerTeamId()).toBe(outerTeam.id);
  });

  test('pass a member without another team to the default team when they are deleted', async () => {
    const { server, client, team } = await createZonedTeam();
    const member = await server.signIn(server.addUser({ teamIds: [team.id] }));

    await client.delete(`/teams/${team.id}`);

    expect((await member.get('/me')).body.teamIds).toEqual([server.teamId]);
  });

  test('cannot be deleted while an alert rule uses them', async () => {
    const { client, team } = await createZonedTeam();
    await client
      .post('/alert-rules')
      .send({ name: 'Rats', eventType: 'rodent', scopeType: 'all', recipients: [`team:${team.id}`] });

    const { body } = await client.delete(`/teams/${team.id}`).expect(409);

    expect(body.error.details).toEqual({ ruleNames: ['Rats'] });
  });

  test('always include the default team', async () => {
    const { server, client } = await startSupervisorSession();

    await client.delete(`/teams/${server.teamId}`).expect(409);
  });
});

describe('an API key', () => {
  async function createKey() {
    const { server, client } = await startSupervisorSession();
    const { body } = await client.post('/api-keys').send({ name: 'Feed' }).expect(201);
    return { server, client, apiKey: body };
  }

  test('is listed without its secret', async () => {
    const { client, apiKey } = await createKey();

    expect(await listItems(client, '/api-keys')).toEqual([
      { id: apiKey.id, name: 'Feed', createdAt: '2026-03-02T12:00:00.000Z' },
    ]);
  });

  test('is absent from the database', async () => {
    const { server, apiKey } = await createKey();

    expect(server.database.serialize().includes(apiKey.key.slice(-20))).toBe(false);
  });

  test('works until it is deleted', async () => {
    const { server, client, apiKey } = await createKey();
    const postContainer = () =>
      createClient(server.url, apiKey.key)
        .post('/ingest/containers')
        .send({ items: [{ externalId: 'A', lat: 42, lng: -71 }] });
    await postContainer().expect(200);

    await client.delete(`/api-keys/${apiKey.id}`).expect(204);

    await postContainer().expect(401);
  });
});
