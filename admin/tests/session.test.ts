import { expect, test } from 'vitest';
import { submitSignInForm } from '../../dev/src/consoleSetup';
import { TEST_PASSWORD } from '../../server/tests/support/seed';
import { startTestServer } from '../../server/tests/support/testServer';
import { clickButton, preparePage, expectTexts, openConsole } from './support/browser';

test('refuses a collector at sign-in', async () => {
  const server = await startTestServer();
  const page = await preparePage(server);
  await page.goto(`${server.url}/admin/`);

  await submitSignInForm(page, server.collector.email, TEST_PASSWORD);

  await expectTexts(page.getByRole('alert')).toEqual([
    'The console is for supervisors. Collectors sign in on the Fillway phone app.',
  ]);
});

test("shows no page to a browser that holds a collector's token", async () => {
  const server = await startTestServer();
  const page = await preparePage(server, (await server.signIn('collector')).token);

  await page.goto(`${server.url}/admin/containers`);

  await expectTexts(page.locator('body')).toEqual([
    'No access The console is for supervisors. Collectors sign in on the Fillway phone app. Sign out',
  ]);
});

test('signing out revokes the session', async () => {
  const server = await startTestServer();
  const supervisor = await server.signIn('supervisor');
  const page = await preparePage(server, supervisor.token);
  await page.goto(`${server.url}/admin/import`);

  await clickButton(page, 'Sign out');

  await expectTexts(page.getByRole('heading')).toEqual(['Sign in']);
  expect((await supervisor.get('/me')).status).toBe(401);
});

test('returns to sign-in when the session ends elsewhere', async () => {
  const server = await startTestServer();
  const supervisor = await server.signIn('supervisor');
  const page = await preparePage(server, supervisor.token);
  await page.goto(`${server.url}/admin/import`);
  await page.getByText('Live', { exact: true }).waitFor();

  await supervisor.post('/auth/logout');

  await expectTexts(page.getByRole('heading')).toEqual(['Sign in']);
});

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
