import { expect } from 'vitest';
import { buildReport, postReport } from '../../server/tests/support/fieldWork';
import { startTestServer, TEST_START_TIME } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { interceptNextRequest } from './support/interception';
import { expectTexts, getRows, waitUntilLive } from './support/pageContent';
import { clickButton, clickLink } from './support/userActions';

test('loads a failed page again on request', async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'import');
  await page.route('**/vehicles?*', (route) => route.abort());
  await page.getByRole('link', { name: 'Vehicles' }).click();
  await page.getByText('The server cannot be reached').waitFor();
  await page.unrouteAll();

  await clickButton(page, 'Try again');

  await expectTexts(page.getByRole('main').getByRole('link')).toEqual(['Add a depot first']);
});

test('catches up on what it missed while the socket was closed', async () => {
  const { server, supervisor, containerId } = await startServerWithContainer();
  const page = await openConsole(server, 'reports');
  await waitUntilLive(page);
  await page.getByText('No open reports').waitFor();

  await server.restart();
  await postReport(supervisor, buildReport(containerId));

  await expectTexts(getRows(page, 'Reports').getByRole('link')).toEqual(['Pier']);
});

test('shows a change that is pushed while the page is still loading', async () => {
  const { server, supervisor } = await startServerWithContainer();
  await supervisor
    .post('/alert-rules')
    .send({ name: 'Fire', eventType: 'high_temperature', scopeType: 'all', recipients: ['role:supervisor'] });
  const page = await openConsole(server, 'import');
  await waitUntilLive(page);
  const request = await interceptNextRequest(page, '**/containers?*', () => clickLink(page, 'Containers'));
  const outdatedResponse = await request.fetch();

  await supervisor
    .post('/ingest/readings')
    .send({ items: [{ externalId: 'A', at: TEST_START_TIME, fillPct: 85, temperatureC: 90 }] });
  // The toast proves that the push has arrived.
  await page.getByText('Possible fire in Pier').waitFor();
  await request.fulfill({ response: outdatedResponse });

  await expectTexts(getRows(page, 'Containers')).toEqual([expect.stringContaining('Due 85%')]);
});
