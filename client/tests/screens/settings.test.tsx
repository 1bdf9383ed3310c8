import { offsetPosition } from '@fillway/core';
import { screen } from '@testing-library/react-native';
import { createPhone, renderApp } from '../support/renderApp';
import { CITY_CENTER, createOrganization, type TestOrganization } from '../support/serverOrganization';
import { answerDialog, enterText, openTab, pressButton, pressControl } from '../support/userActions';

let organization: TestOrganization;

beforeEach(async () => {
  organization = await createOrganization();
});

async function openSettings(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp(organization, options);
  await openTab('Settings');
  return app;
}

async function changePassword(currentPassword: string) {
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', 'a new password');
  await pressButton('Save');
}

test("shows the user's profile and teams", async () => {
  const team = await organization.addTeam({ name: 'Harbour' });
  const user = await organization.addUser({ name: 'Aisha Bello', teamIds: [team.id] });

  await openSettings({ user });

  expect(await screen.findByText('Harbour')).toBeVisible();
  expect(screen.getByText('Aisha Bello')).toBeVisible();
});

test('US units change the distances on Due', async () => {
  await organization.addContainers([{ fillPct: 90, ...offsetPosition(CITY_CENTER, 3219, 0) }]);
  await openSettings();

  await pressControl('radio', 'US');
  await openTab('Due');

  expect(await screen.findByText(/2\.0 mi/)).toBeVisible();
});

test('guidance opens in the chosen navigation app', async () => {
  const { phone, userServices } = await openSettings();

  await pressControl('radio', 'Waze');
  await userServices.guidance.openGuidance(CITY_CENTER);

  expect(phone.launcher.openedUrls).toEqual(['waze://?ll=42.370000,-71.110000&navigate=yes']);
});

test('denied notifications show their status with Open settings', async () => {
  const phone = createPhone(organization);
  phone.notifications.permissionStatus = 'denied';
  const openSystemSettings = jest.spyOn(phone.launcher, 'openSettings');
  await openSettings({ phone });

  await pressButton('Open settings');

  expect(screen.getByText('Not allowed')).toBeVisible();
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a changed password works at the next sign-in', async () => {
  const { services } = await openSettings();

  await changePassword(organization.password);
  await screen.findByText('Password changed');

  await services.session.signOut();
  expect(
    await services.session.signIn({ email: organization.collector.email, password: 'a new password' }),
  ).toBe('signed_in');
});

test('a wrong current password is named beside its field', async () => {
  await openSettings();

  await changePassword('not the password');

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

test('sign-out says how many items are still queued', async () => {
  const containers = await organization.addContainers([{ fillPct: 90 }, { fillPct: 90 }]);
  const { phone, userServices } = await openSettings();
  phone.network.setCondition('offline');
  for (const { id } of containers) {
    await userServices.collections.markCollected({ containerId: id, fillAtPickup: 'full', note: null });
  }
  await screen.findByText('2 items not sent yet');

  await pressButton('Sign out');

  expect((await answerDialog('Sign out')).message).toMatch(/^2 items have not been sent/);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
