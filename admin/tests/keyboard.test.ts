import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { startFleetServer } from '../../server/tests/support/fleet';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { expectTexts, getRows } from './support/pageContent';
import { focusWithTab } from './support/userActions';

async function pressButton(page: Page, name: string) {
  await focusWithTab(page.getByRole('button', { name, exact: true }));
  await page.keyboard.press('Enter');
}

async function typeText(page: Page, label: string, typedText: string) {
  await focusWithTab(page.getByLabel(label, { exact: true }));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.insertText(typedText);
}

test.for([
  { path: 'alerts/rules', buttonName: 'New rule', expectedMessage: 'Rule saved' },
  { path: 'people', buttonName: 'Edit Cleo Collector', expectedMessage: 'Person saved' },
  { path: 'sites', buttonName: 'Edit Yard', expectedMessage: 'Site saved' },
  { path: 'vehicles', buttonName: 'Edit Truck 1', expectedMessage: 'Vehicle saved' },
])('saves a form on $path', async ({ path, buttonName, expectedMessage }) => {
  const { server, addVehicle } = await startFleetServer();
  await addVehicle({ name: 'Truck 1' });
  const page = await openConsole(server, path);

  await pressButton(page, buttonName);
  await typeText(page, 'Name', 'North');
  await page.keyboard.press('Enter');

  await expectTexts(page.getByRole('alert')).toEqual([expectedMessage]);
});

test('sets the threshold of a selected container', async () => {
  const page = await openConsole((await startServerWithContainer()).server, 'containers');

  await focusWithTab(page.getByLabel('Select Pier'));
  await page.keyboard.press('Space');
  await pressButton(page, 'Set threshold');
  await typeText(page, 'Due at', '65');
  await page.keyboard.press('Enter');

  await expectTexts(getRows(page, 'Containers')).toEqual([expect.stringContaining('65%')]);
});

test('publishes a plan', async () => {
  const { server, addVehicle, addDueContainer, seedReadyPlan } = await startFleetServer();
  const planId = seedReadyPlan([[await addVehicle(), [addDueContainer('Pier')]]]);
  const page = await openConsole(server, `plans/${planId}`);

  await pressButton(page, 'Publish');
  await page.getByRole('dialog').waitFor();
  await pressButton(page, 'Publish');

  await expectTexts(page.getByRole('alert')).toEqual(['Plan published']);
});

test('moves the focus to the content of the page that a sidebar link opens', async () => {
  const page = await openConsole(await startTestServer(), 'import');
  await page.getByRole('link', { name: 'People' }).press('Enter');
  await page.getByRole('table').waitFor();

  await page.keyboard.press('Tab');

  await expectTexts(page.locator(':focus')).toEqual(['Add person']);
});

test('returns the focus to the button that opened a modal', async () => {
  const page = await openConsole(await startTestServer(), 'api-keys');
  await pressButton(page, 'Create key');

  await pressButton(page, 'Cancel');

  await expectTexts(page.locator(':focus')).toEqual(['Create key']);
});
