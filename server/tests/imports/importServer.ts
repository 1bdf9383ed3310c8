import { type Container, IMPORT_CONTENT_TYPES, type ImportKind } from '@fillway/core';
import { startTestServer } from '../support/testServer';

/** A test server with a sensor platform that imports, and a supervisor who reads the result. */
export async function startImportServer() {
  const server = await startTestServer();
  const platform = server.createKeyClient();
  const supervisor = await server.signIn('supervisor');

  function postBody(
    kind: ImportKind,
    format: keyof typeof IMPORT_CONTENT_TYPES,
    body: string | object,
    query = {},
  ) {
    return platform.post(`/ingest/${kind}`).query(query).type(IMPORT_CONTENT_TYPES[format]).send(body);
  }

  async function listContainers(): Promise<Container[]> {
    const containers: Container[] = (await supervisor.get('/containers?limit=5000').expect(200)).body.items;
    return containers.sort((first, second) => first.externalId.localeCompare(second.externalId));
  }

  return {
    server,
    platform,
    supervisor,
    postBody,
    postItems: (kind: ImportKind, items: unknown[], query = {}) => postBody(kind, 'json', { items }, query),
    postCsv: (kind: ImportKind, lines: string[], query = {}) =>
      postBody(kind, 'csv', lines.join('\n'), query),
    listContainers,
  };
}
