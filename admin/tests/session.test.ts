import { expect } from 'vitest';
import { submitSignInForm } from '../../dev/src/consoleSetup';
import { TEST_PASSWORD } from '../../server/tests/support/seed';
import { startTestServer, TEST_START_TIME } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { interceptNextRequest } from './support/interception';
import { expectTexts, waitUntilLive } from './support/pageContent';
import { clickButton, clickLink } from './support/userActions';

test('refuses a collector at sign-in', async () => {
  const server = await startTestServer();
  const page = await openConsole(server, '', null);

  await submitSignInForm(page, server.collector.email, TEST_PASSWORD);

  await expectTexts(page.getByRole('alert')).toEqual([
    'The console is for supervisors. Collectors sign in on the Fillway phone app.',
  ]);
});

test("shows no page to a browser that holds a collector's token", async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'containers', (await server.signIn('collector')).token);

  await expectTexts(page.locator('body')).toEqual([
    'No access The console is for supervisors. Collectors sign in on the Fillway phone app. Sign out',
  ]);
});

test('signing out revokes the session', async () => {
  const server = await startTestServer();
  const supervisor = await server.signIn('supervisor');
  const page = await openConsole(server, 'import', supervisor.token);

  await clickButton(page, 'Sign out');

  await expectTexts(page.getByRole('heading')).toEqual(['Sign in']);
  expect((await supervisor.get('/me')).status).toBe(401);
});

test('returns to sign-in when the session ends elsewhere', async () => {
  const server = await startTestServer();
  const supervisor = await server.signIn('supervisor');
  const page = await openConsole(server, 'import', supervisor.token);
  await waitUntilLive(page);

  await supervisor.post('/auth/logout');

  await expectTexts(page.getByRole('heading')).toEqual(['Sign in']);
});

test('keeps the session and the page across a reload', async () => {
  const page = await openConsole(await startTestServer(), 'alerts/rules');

  await page.reload();

  await expectTexts(page.getByRole('heading')).toEqual(['Alerts', 'Alert rules']);
});

test('ignores the late 401 of a previous session', async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'import');
  const lateRequest = await interceptNextRequest(page, '**/sites?*', () => clickLink(page, 'Sites'));
  await clickButton(page, 'Sign out');
  await submitSignInForm(page, server.supervisor.email, TEST_PASSWORD);
  await waitUntilLive(page);

  await lateRequest.continue();
  await (await lateRequest.request().response())?.finished();
  await clickLink(page, 'Import');

  await expectTexts(page.getByRole('heading')).toEqual(['Import']);
});

test("shows the next user nothing of the previous user's fire alert", async () => {
  const { server, supervisor } = await startServerWithContainer();
  const nextUser = server.addOrganization().supervisor;
  await supervisor
    .post('/alert-rules')
    .send({ name: 'Fire', eventType: 'high_temperature', scopeType: 'all', recipients: ['role:supervisor'] });
  const page = await openConsole(server, 'alerts');
  await waitUntilLive(page);
  await supervisor
    .post('/ingest/readings')
    .send({ items: [{ externalId: 'A', at: TEST_START_TIME, fillPct: 10, temperatureC: 90 }] });
  await page.getByText('Possible fire in Pier').waitFor();

  await clickButton(page, 'Sign out');
  await submitSignInForm(page, nextUser.email, TEST_PASSWORD);
  await page.getByText('No alerts').waitFor();

  expect(await page.getByText('Pier').count()).toBe(0);
});
