import { readFileSync } from 'node:fs';
import type { Router } from 'express';
import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { buildDocument, DOCUMENT_FILE } from '../../dev/src/openapi/buildDocument';
import { OPERATIONS_BY_ACCESS, type Access } from '../../dev/src/openapi/operations';
import { startSsoIssuer } from '../../dev/src/ssoIssuer';
import { configureSso } from '../src/services/ssoService';
import {
  addForeignOrganization,
  createUserClient,
  fillPlaceholders,
  listPlaceholders,
  sendRequest,
  startPopulatedServer,
  type EntityIds,
} from './support/routeFixture';
import { ROUTE_ENTRIES } from './support/routeTable';
import { startTestServer, type TestServer } from './support/testServer';

const CONSOLE_ROUTES = ['GET /', 'GET /admin{/*page}'];
const PROTECTED_ENTRIES = ROUTE_ENTRIES.filter(({ access }) => access !== 'public');

const CLIENT_FACTORIES = {
  'no credential': (server: TestServer) => server.anonymous,
  'a collector': (server: TestServer) => createUserClient(server, server.collector),
  'a supervisor': (server: TestServer) => createUserClient(server, server.supervisor),
  'an API key': (server: TestServer) => server.createKeyClient(),
};

const { issuer, clientId, signingKey, close } = await startSsoIssuer({
  redirectUris: ['org.fillway.app://sso'],
});
afterAll(close);

async function startFixture() {
  const { server, ids } = await startPopulatedServer();
  configureSso(server.context, { orgId: server.orgId, issuer, clientId }, ['city.example']);
  const claims = { iss: issuer, aud: clientId, email: server.collector.email, nonce: 'nonce-1' };
  const idToken = jwt.sign(claims, signingKey, { algorithm: 'RS256', expiresIn: '10y' });
  return { server, ids: { ...ids, idToken } };
}

async function sendRequests(
  entries: typeof ROUTE_ENTRIES,
  ids: EntityIds,
  createClient: () => TestServer['anonymous'],
) {
  const results = [];
  for (const entry of entries) {
    results.push({
      ...entry,
      response: await sendRequest(createClient(), entry.route, fillPlaceholders(entry.sample, ids)),
    });
  }
  return results;
}

function listMountedRoutes(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route !== undefined) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? listMountedRoutes(handle as Router) : [];
  });
}

test('the route table lists every mounted route', async () => {
  const { app } = await startTestServer();

  expect(new Set(listMountedRoutes(app.router))).toEqual(
    new Set([...CONSOLE_ROUTES, ...ROUTE_ENTRIES.map(({ route }) => route)]),
  );
});

test.each([
  ['no credential', { public: 'success', user: 401, supervisor: 401, ingest: 401 }],
  ['a collector', { public: 'success', user: 'success', supervisor: 403, ingest: 403 }],
  ['a supervisor', { public: 'success', user: 'success', supervisor: 'success', ingest: 'success' }],
  ['an API key', { public: 'success', user: 403, supervisor: 403, ingest: 'success' }],
] as const)('every route answers %s with %j', async (credential, expectedOutcomes) => {
  const { server, ids } = await startFixture();

  const results = await sendRequests(ROUTE_ENTRIES, ids, () => CLIENT_FACTORIES[credential](server));

  for (const { route, access, response } of results) {
    expect.soft(response.ok ? 'success' : response.status, route).toBe(expectedOutcomes[access as Access]);
  }
});

test('a collector cannot reach an ingest route in another letter case', async () => {
  const client = await (await startTestServer()).signIn('collector');

  await client.post('/INGEST/containers').send({ items: [] }).expect(403);
});

describe("another organisation's supervisor", () => {
  async function startTwoOrganizations() {
    const { server, ids } = await startPopulatedServer();
    const foreign = await addForeignOrganization(server);
    const createOwnClient = () => createUserClient(server, server.supervisor);
    const createForeignClient = () => createUserClient(server, foreign.supervisor);
    return { ids, foreignIds: foreign.ids, createOwnClient, createForeignClient };
  }

  test('gets 404 from every request that holds an id', async () => {
    const { ids, createForeignClient } = await startTwoOrganizations();
    const entries = PROTECTED_ENTRIES.filter(({ sample }) => listPlaceholders(sample).length > 0);

    for (const { route, response } of await sendRequests(entries, ids, createForeignClient)) {
      expect.soft(response.status, route).toBe(404);
    }
  });

  test('has no id that an otherwise valid path, query or body accepts', async () => {
    const { ids, foreignIds, createOwnClient } = await startTwoOrganizations();

    for (const [name, foreignId] of Object.entries(foreignIds)) {
      const entries = PROTECTED_ENTRIES.filter(({ sample }) => listPlaceholders(sample).includes(name));
      for (const { route, response } of await sendRequests(
        entries,
        { ...ids, [name]: foreignId },
        createOwnClient,
      )) {
        expect.soft(response.status, `${route} with a foreign ${name}`).toBe(404);
      }
    }
  });

  test('reads nothing through an unfiltered GET route', async () => {
    const { ids, createForeignClient } = await startTwoOrganizations();
    const { alert: _sequentialId, ...randomIds } = ids;
    const privateData = new RegExp(['Private', ...Object.values(randomIds)].join('|'));
    const entries = PROTECTED_ENTRIES.filter(
      ({ route, sample }) => route.startsWith('GET') && sample.id === undefined,
    ).map((entry) => (listPlaceholders(entry.sample).length > 0 ? { ...entry, sample: {} } : entry));

    for (const { route, response } of await sendRequests(entries, ids, createForeignClient)) {
      expect.soft(response.status, route).toBe(200);
      expect.soft(response.text, route).not.toMatch(privateData);
    }
  });

  test('changes nothing through any route', async () => {
    const { ids, createOwnClient, createForeignClient } = await startTwoOrganizations();
    const readEntries = PROTECTED_ENTRIES.filter(({ route }) => route.startsWith('GET'));
    const readAllData = async () =>
      (await sendRequests(readEntries, ids, createOwnClient)).map(({ response }) => response.text);
    const expectedData = await readAllData();

    await sendRequests(PROTECTED_ENTRIES, ids, createForeignClient);

    expect(await readAllData()).toEqual(expectedData);
  });
});

describe('the OpenAPI document', () => {
  test('is current; "npm run openapi" regenerates it', () => {
    expect(JSON.parse(readFileSync(DOCUMENT_FILE, 'utf8'))).toEqual(buildDocument());
  });

  test('lists every route under the access that it requires', () => {
    const documentedRoutes = Object.entries(OPERATIONS_BY_ACCESS).flatMap(([access, operations]) =>
      Object.keys(operations).map((route) => `${access} ${route}`),
    );

    expect(documentedRoutes.sort()).toEqual(
      ROUTE_ENTRIES.map(({ access, route }) => `${access} ${route}`).sort(),
    );
  });

  test('describes the status and every JSON field of each real response', async () => {
    const { server, ids } = await startFixture();

    const results = await sendRequests(ROUTE_ENTRIES, ids, () => createUserClient(server, server.supervisor));

    for (const { route, access, response } of results) {
      const { response: schema, status = schema ? 200 : 204 } = OPERATIONS_BY_ACCESS[access as Access][route];
      expect.soft(response.status, route).toBe(status);
      if (schema instanceof z.ZodType)
        expect.soft(schema.safeParse(response.body).data, route).toEqual(response.body);
    }
  });
});
