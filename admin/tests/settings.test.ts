import { expect } from 'vitest';
import { TEST_PASSWORD } from '../../server/tests/support/seed';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { expectTexts } from './support/pageContent';
import { chooseComboboxOption, clickButton, fillFields } from './support/userActions';

test('saves the time zone and the sensor timeout', async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'settings');

  await chooseComboboxOption(page, 'Time zone', 'America/New York');
  await fillFields(page, { 'Sensor timeout': '24' });
  await clickButton(page, 'Save');
  await page.getByText('Settings saved').waitFor();

  const organization = await (await server.signIn('supervisor')).get('/organization');
  expect(organization.body).toMatchObject({ timeZone: 'America/New_York', sensorTimeoutHours: 24 });
});

test('keeps a setting that was changed while another was being edited', async () => {
  const server = await startTestServer();
  const supervisor = await server.signIn('supervisor');
  const page = await openConsole(server, 'settings');
  await fillFields(page, { Name: 'Harbour Town' });
  await supervisor.patch('/organization').send({ sensorTimeoutHours: 24 });

  await clickButton(page, 'Save');
  await page.getByText('Settings saved').waitFor();

  expect((await supervisor.get('/organization')).body).toMatchObject({
    name: 'Harbour Town',
    sensorTimeoutHours: 24,
  });
});

test("changes the user's own password", async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'settings');

  await fillFields(page, { 'Current password': TEST_PASSWORD, 'New password': 'a new password' });
  await clickButton(page, 'Change password');
  await page.getByText('Password changed').waitFor();

  const login = await server.anonymous
    .post('/auth/login')
    .send({ email: server.supervisor.email, password: 'a new password' });
  expect(login.status).toBe(200);
});

test('reports a wrong current password beside its field', async () => {
  const page = await openConsole(await startTestServer(), 'settings');

  await fillFields(page, { 'Current password': 'a wrong password', 'New password': 'a new password' });
  await clickButton(page, 'Change password');

  await expectTexts(page.locator('.field:has([aria-invalid=true]) label')).toEqual(['Current password']);
});
