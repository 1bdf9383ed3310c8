import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { submitSignInForm } from '../../dev/src/consoleSetup';
import { createOrganization } from '../../server/src/services/organizationService';
import { listStopLabels } from '../../server/tests/support/fleet';
import { createClient, startTestServer, TEST_START_TIME } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import {
  chooseComboboxOption,
  chooseFile,
  clickButton,
  clickLink,
  fillFields,
  submitModal,
} from './support/userActions';

const SUPERVISOR = { email: 'sam@harbour.example', password: 'supervisor password' };
const DRIVER = { email: 'dee@harbour.example', password: 'driver password' };

async function followChecklistLink(page: Page, name: string) {
  await clickLink(page, 'Overview');
  await clickLink(page, name);
}

async function importContainers(page: Page) {
  await followChecklistLink(page, 'Import containers');
  await chooseFile(page, 'bins.csv', ['id,name,lat,lon', 'A,Pier,42.371,-71.111', 'B,Market,42.375,-71.105']);
  await clickButton(page, 'Import containers');
  await page.getByText('The file is imported.').waitFor();
}

async function drawZone(page: Page) {
  await followChecklistLink(page, 'Add zones');
  await clickButton(page, 'Add team');
  await fillFields(page, { Name: 'Waterfront' });
  for (const position of [
    { x: 150, y: 10 },
    { x: 800, y: 10 },
    { x: 450, y: 290 },
  ]) {
    await page.getByLabel('Map for drawing the zone').click({ position });
  }
  await submitModal(page);
}

async function addDriver(page: Page) {
  await followChecklistLink(page, 'Add people');
  await clickButton(page, 'Add person');
  await fillFields(page, { Name: 'Dee Driver', 'E-mail': DRIVER.email, 'First password': DRIVER.password });
  await chooseComboboxOption(page, 'Teams', 'Waterfront');
  await submitModal(page);
}

async function createApiKey(page: Page) {
  await followChecklistLink(page, 'Connect sensors');
  await clickButton(page, 'Create key');
  await fillFields(page, { Name: 'Sensor platform' });
  await clickButton(page, 'Create');
  const apiKey = await page.getByLabel('Key', { exact: true }).inputValue();
  await submitModal(page, 'Done');
  return apiKey;
}

async function addSite(page: Page, name: string, kindLabel: string) {
  await clickLink(page, 'Sites');
  await clickButton(page, 'Add site');
  await fillFields(page, { Name: name });
  await page.getByRole('radio', { name: kindLabel }).check();
  await page.getByLabel('Map for placing the site').click();
  await submitModal(page);
}

async function addVehicle(page: Page) {
  await clickLink(page, 'Vehicles');
  await clickButton(page, 'Add vehicle');
  await fillFields(page, { Name: 'Truck 1', Capacity: '12000' });
  await page.getByLabel('Driver').selectOption({ label: 'Dee Driver' });
  await submitModal(page);
}

async function publishPlan(page: Page) {
  await clickLink(page, 'Plans');
  await clickButton(page, 'Plan the day');
  await fillFields(page, { 'Search time': '0.1' });
  await submitModal(page, 'Start planning');
  await clickButton(page, 'Publish');
  await submitModal(page, 'Publish');
}

test('takes an empty organisation to a published plan, with no console error and no request to another host', async () => {
  const server = await startTestServer();
  await createOrganization(server.context, {
    name: 'Harbour Town',
    timeZone: 'UTC',
    userName: 'Sam',
    ...SUPERVISOR,
  });
  const page = await openConsole(server, '', null);
  const consoleErrors: string[] = [];
  const contactedHosts = new Set<string>();
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('request', (request) => contactedHosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => contactedHosts.add(new URL(socket.url()).host));

  await page.reload();
  await submitSignInForm(page, SUPERVISOR.email, SUPERVISOR.password);
  await importContainers(page);
  await drawZone(page);
  await addDriver(page);
  const sensorPlatform = createClient(server.url, await createApiKey(page));
  await sensorPlatform
    .post('/ingest/readings')
    .send({ items: [{ externalId: 'A', at: TEST_START_TIME, fillPct: 90 }] });
  await addSite(page, 'Yard', 'Depot');
  await addSite(page, 'Landfill', 'Disposal site');
  await addVehicle(page);
  await publishPlan(page);

  const login = await server.anonymous.post('/auth/login').send(DRIVER);
  const route = await createClient(server.url, login.body.token).get('/me/route');
  expect(listStopLabels(route.body)).toEqual(['Pier', 'Landfill']);
  expect(consoleErrors).toEqual([]);
  expect([...contactedHosts]).toEqual([new URL(page.url()).host]);
}, 180_000);
