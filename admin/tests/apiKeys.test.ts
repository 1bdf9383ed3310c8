import { expect } from 'vitest';
import { startTestServer, TEST_START_TIME } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { expectTexts, getRows } from './support/pageContent';
import { clickButton, submitModal } from './support/userActions';

test('revokes a key', async () => {
  const server = await startTestServer();
  const sensorPlatform = server.createKeyClient();
  const page = await openConsole(server, 'api-keys');

  await clickButton(page, 'Delete Sensor platform');
  await submitModal(page, 'Delete');

  expect((await sensorPlatform.post('/ingest/readings').send({ items: [] })).status).toBe(401);
});

test('lists a device that no container has', async () => {
  const server = await startTestServer();
  await server
    .createKeyClient()
    .post('/ingest/readings')
    .send({ items: [{ sensorId: 'A84041', at: TEST_START_TIME, fillPct: 10 }] });

  const page = await openConsole(server, 'api-keys');

  await expectTexts(getRows(page, 'Unknown devices')).toEqual(['A84041 1 just now']);
});
