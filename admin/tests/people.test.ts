import { expect } from 'vitest';
import { listItems } from '../../server/tests/support/fieldWork';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { expectTexts, getRows } from './support/pageContent';
import { clickButton, fillFields, submitModal } from './support/userActions';

test('disables a person', async () => {
  const page = await openConsole(await startTestServer(), 'people?role=collector');

  await clickButton(page, 'Disable Cleo Collector');
  await submitModal(page, 'Disable');

  await expectTexts(getRows(page, 'People')).toEqual([
    'CC Cleo Collector collector@city.example Collector Default team Disabled',
  ]);
});

test('explains why the last supervisor cannot be disabled', async () => {
  const page = await openConsole(await startTestServer(), 'people');

  await clickButton(page, 'Disable Sam Supervisor');
  await clickButton(page, 'Disable');

  await expectTexts(page.getByRole('alert')).toEqual([expect.stringMatching(/last .*supervisor/)]);
});

test('resets a password', async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'people');

  await clickButton(page, 'Reset the password of Cleo Collector');
  await fillFields(page, { 'New password': 'a new password' });
  await submitModal(page);

  const login = await server.anonymous
    .post('/auth/login')
    .send({ email: server.collector.email, password: 'a new password' });
  expect(login.status).toBe(200);
});

test('asks before Escape discards typed text', async () => {
  const page = await openConsole(await startTestServer(), 'people');
  await clickButton(page, 'Add person');
  await fillFields(page, { Name: 'Dee' });

  await page.keyboard.press('Escape');

  await expectTexts(page.getByRole('dialog').getByRole('alert')).toEqual(['Your changes are not saved yet.']);
});

test('keeps a role that was changed while the name was being edited', async () => {
  const server = await startTestServer();
  const { id } = server.addUser({ name: 'Rae', role: 'supervisor' });
  const supervisor = await server.signIn('supervisor');
  const page = await openConsole(server, 'people');
  await clickButton(page, 'Edit Rae');
  await supervisor.patch(`/users/${id}`).send({ role: 'collector' });

  await fillFields(page, { Name: 'Rae Relief' });
  await submitModal(page);

  expect(await listItems(supervisor, '/users')).toContainEqual(
    expect.objectContaining({ name: 'Rae Relief', role: 'collector' }),
  );
});
