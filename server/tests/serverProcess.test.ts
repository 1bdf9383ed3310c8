import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';
import { IMPORT_CONTENT_TYPES } from '@fillway/core';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { measureCrashRecovery } from '../../benchmarks/src/crashRecovery/measureCrashRecovery';
import { createInstallation } from '../../benchmarks/src/support/installation';
import { buildReport, createImage, postReport } from './support/fieldWork';
import { createClient, type TestClient } from './support/testServer';

const MEGABYTE = 1024 * 1024;

const installation = createInstallation({ NODE_OPTIONS: '--max-old-space-size=512' });
afterAll(installation.remove);

async function startSignedInServer() {
  const server = await installation.startServer();
  const { body } = await supertest(server.url).post('/auth/login').send(installation.supervisorLogin);
  return { ...server, client: createClient(server.url, body.token) };
}

test('SIGKILL loses no acknowledged write', { timeout: 120_000 }, async () => {
  const { acknowledgedCount, problems } = await measureCrashRecovery(installation, 1);

  expect(acknowledgedCount).toBeGreaterThanOrEqual(20);
  expect(problems).toEqual([]);
});

test('SIGTERM finishes an open request', async () => {
  const { url, client, stop } = await startSignedInServer();
  const headers = {
    Authorization: `Bearer ${client.token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const request = sendHttpRequest(`${url}/api-keys`, { method: 'POST', headers });
  await once(request, 'continue');

  const exitCode = stop('SIGTERM');
  await vi.waitFor(() => expect(client.get('/health')).rejects.toThrow('ECONNREFUSED'), { timeout: 20_000 });
  const [response] = await once(request.end('{"name":"Feed"}'), 'response');

  expect(response.statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test('SIGTERM does not wait for a connection that has sent no request', async () => {
  const { url, client, stop } = await startSignedInServer();
  const { hostname, port } = new URL(url);
  await once(connect(Number(port), hostname), 'connect');
  // The server accepts connections in order, so this response shows that it has accepted the first.
  await client.get('/health');

  expect(await stop('SIGTERM')).toBe(0);
});

describe('with a heap of 512 MB', () => {
  let client: TestClient;
  beforeAll(async () => {
    const server = await startSignedInServer();
    client = server.client;
    return () => server.stop();
  });

  const buildIds = (count: number) => Array.from({ length: count }, (_, index) => `id-${index}`);
  const postBytes = (path: string, type: string, bytes: Buffer | string) =>
    client
      .post(path)
      .type(type)
      .serialize((body) => body)
      .send(bytes);
  const postGzip = (path: string, type: string) =>
    postBytes(path, type, Buffer.concat(Array(1000).fill(gzipSync(Buffer.alloc(MEGABYTE, ' '))))).set(
      'Content-Encoding',
      'gzip',
    );
  const postPhotos = (...photos: Buffer[]) => postReport(client, buildReport('a'), photos);
  const postPlan = (plan: object) => client.post('/plans').send({ vehicleIds: ['a'], ...plan });

  async function postSparseWorkbook() {
    const rows = [['id', 'lat', 'lng'], ...Array(2000).fill([]), [...Array(16_000).fill(null), 'x']];
    return postBytes('/ingest/containers', IMPORT_CONTENT_TYPES.xlsx, await writeXlsxFile(rows).toBuffer());
  }

  test.each([
    [
      'a JSON body over 1 MB',
      413,
      /1048576 bytes/,
      () => client.post('/teams').send({ name: 'x'.repeat(MEGABYTE) }),
    ],
    ['a JSON body that expands to 1 GB', 413, /1048576 bytes/, () => postGzip('/teams', 'json')],
    [
      '10,001 items',
      413,
      /10,?000 items/,
      () => client.post('/ingest/readings').send({ items: Array(10_001).fill({}) }),
    ],
    [
      'a file over 50 MB',
      413,
      /52428800 bytes/,
      () => postBytes('/ingest/containers', 'csv', Buffer.alloc(50 * MEGABYTE + 1)),
    ],
    ['a file that expands to 1 GB', 413, /52428800 bytes/, () => postGzip('/ingest/containers', 'csv')],
    [
      '1,000,001 rows',
      413,
      /1,?000,?000 rows/,
      () => postBytes('/ingest/containers', 'csv', `lat,lng\n${'1,1\n'.repeat(1_000_001)}`),
    ],
    ['a small workbook that spans 32 million cells', 413, /20,?000,?000 cells/, postSparseWorkbook],
    ['4 photos', 422, /3 photos/, () => postPhotos(...Array(4).fill(Buffer.alloc(1)))],
    ['a photo over 10 MB', 413, /10485760 bytes/, () => postPhotos(Buffer.alloc(10 * MEGABYTE + 1))],
    [
      'a small photo of 51 megapixels',
      422,
      /50 megapixels/,
      async () => postPhotos(await createImage(10_000, 5100).jpeg({ optimiseCoding: false }).toBuffer()),
    ],
    ['5,001 stops', 422, /5000/, () => postPlan({ containerIds: buildIds(5001) })],
    ['201 vehicles', 422, /200/, () => postPlan({ vehicleIds: buildIds(201) })],
    ['a plan of 301 s', 422, /300/, () => postPlan({ timeLimitSeconds: 301 })],
  ])(
    'the server refuses %s with a %i that names the limit',
    async (_title, expectedStatus, expectedMessage, sendRequest) => {
      const { status, body } = await sendRequest();

      expect(body.error.message).toMatch(expectedMessage);
      expect(status).toBe(expectedStatus);
    },
  );
});
