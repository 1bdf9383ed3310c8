import type { User } from '@fillway/core';
import { startSession } from '../../src/services/sessionService';
import { buildCollection, buildReport, buildSkip, createImage, listItems, postReport } from './fieldWork';
import { DEPOT_POSITION, startFleetServer } from './fleet';
import type { SampleRequest } from './routeTable';
import { createClient, type TestClient, type TestServer } from './testServer';

export type EntityIds = Record<string, string>;

const PLACEHOLDER_PATTERN = /\$(\w+)/g;

export function listPlaceholders(value: unknown) {
  return [...JSON.stringify(value).matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
}

export function fillPlaceholders(sample: SampleRequest, ids: EntityIds): SampleRequest {
  return JSON.parse(JSON.stringify(sample).replace(PLACEHOLDER_PATTERN, (_placeholder, name) => ids[name]));
}

export function sendRequest(
  client: TestServer['anonymous'],
  route: string,
  { id = '', query = {}, body, form }: SampleRequest,
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':index', '0').replace(':id', () => id);
  const request = client[method.toLowerCase() as 'get' | 'post' | 'patch' | 'delete'](path).query(query);
  return form === undefined ? request.send(body) : request.field(form);
}

/** A client with a session of its own, which it may end. */
export function createUserClient(server: TestServer, user: User) {
  return createClient(server.url, startSession(server.context, user).token);
}

async function createEntity(client: TestClient, path: string, body: object): Promise<string> {
  return (await client.post(path).send(body).expect(201)).body.id;
}

/** Starts a server whose organisation has every kind of entity, and returns the ids for ROUTE_TABLE. */
export async function startPopulatedServer() {
  const { server, supervisor, depot, addVehicle, addDueContainer, seedReadyPlan } = await startFleetServer();
  const collector = await server.signIn('collector');
  const sensorPlatform = server.createKeyClient();
  const container = server.addContainer({
    externalId: 'A',
    sensorId: 'A1',
    label: 'Private label',
    emptyDistanceMm: 1000,
    fullDistanceMm: 200,
  });
  const vehicle = await addVehicle();
  const stop = addDueContainer('Private stop');

  const rule = await createEntity(supervisor, '/alert-rules', {
    name: 'Private rule',
    eventType: 'overflow',
    scopeType: 'all',
    recipients: ['container_team'],
  });
  const reading = { at: '2026-03-02T07:00:00Z', fillPct: 100 };
  await sensorPlatform.post('/ingest/readings').send({
    items: [
      { ...reading, sensorId: 'A1' },
      { ...reading, sensorId: 'Private device' },
    ],
  });
  await sensorPlatform
    .post('/ingest/addresses')
    .send({ items: [{ address: '1 Private St', ...DEPOT_POSITION }] });
  await supervisor.post(`/plans/${seedReadyPlan([[vehicle, [stop]]])}/publish`).expect(200);

  const ids = {
    organization: server.orgId,
    team: server.teamId,
    unusedTeam: server.addTeam().id,
    user: server.addUser().id,
    apiKey: sensorPlatform.apiKeyId,
    container: container.id,
    collection: await createEntity(
      collector,
      '/collections',
      buildCollection(container.id, { at: '2026-03-02T08:00:00Z' }),
    ),
    skip: await createEntity(collector, '/skips', buildSkip(container.id)),
    report: (await postReport(collector, buildReport(container.id), [await createImage().jpeg().toBuffer()]))
      .body.id,
    rule,
    alert: (await listItems(collector, '/alerts'))[0].id,
    depot: depot.id,
    unusedSite: await createEntity(supervisor, '/sites', {
      name: 'Private site',
      kind: 'depot',
      ...DEPOT_POSITION,
    }),
    vehicle: vehicle.id,
    unusedVehicle: (await addVehicle({ name: 'Private truck', driverUserId: null })).id,
    plan: seedReadyPlan([[vehicle, [stop]]]),
    unusedPlan: seedReadyPlan([[vehicle, [stop]]]),
    route: (await listItems(supervisor, '/routes'))[0].id,
  };
  return { server, ids };
}

/** Adds a second organisation with each kind of entity that a body or a query can name. */
export async function addForeignOrganization(server: TestServer) {
  const { supervisor, collector, teamId, addContainer } = server.addOrganization();
  const client = createUserClient(server, supervisor);
  const depot = await createEntity(client, '/sites', { name: 'Yard', kind: 'depot', ...DEPOT_POSITION });
  const vehicle = await createEntity(client, '/vehicles', {
    name: 'Truck',
    stream: 'trash',
    capacityL: 9000,
    shiftMinutes: 480,
    depotSiteId: depot,
  });
  return {
    supervisor,
    ids: { team: teamId, user: collector.id, container: addContainer().id, depot, vehicle },
  };
}
