import { describe, expect, test } from 'vitest';
import { startFleetServer } from '../../server/tests/support/fleet';
import { startTestServer, TEST_START_TIME } from '../../server/tests/support/testServer';
import {
  chooseComboboxOption,
  chooseFile,
  clickButton,
  clickLink,
  expectTexts,
  fillFields,
  getListItems,
  getRows,
  openConsole,
  submitModal,
} from './support/browser';

describe('Import', () => {
  test('applies the file with a corrected column', async () => {
    const page = await openConsole(await startTestServer(), 'import');
    await chooseFile(page, 'bins.csv', ['id,nickname,lat,lon', 'A,Pier,42.37,-71.11']);

    await page.getByLabel('Label', { exact: true }).selectOption('nickname');
    await clickButton(page, 'Import containers');
    await page.getByText('The file is imported.').waitFor();
    await clickLink(page, 'Containers');

    await expectTexts(getRows(page, 'Containers').getByRole('link')).toEqual(['Pier']);
  });

  test('lists rejected rows in the preview, which stores nothing', async () => {
    const server = await startTestServer();
    const page = await openConsole(server, 'import');

    await chooseFile(page, 'bins.csv', ['id,lat,lon', 'A,42.37,-71.11', 'B,north,-71.11']);

    await expectTexts(getRows(page, 'Rejected rows')).toEqual([
      expect.stringMatching(/^3 Latitude .*"north"/),
    ]);
    expect((await (await server.signIn('supervisor')).get('/containers')).body.items).toEqual([]);
  });

  test('previews a file in a national grid once its EPSG code is entered', async () => {
    const page = await openConsole(await startTestServer(), 'import');
    await chooseFile(page, 'bins.csv', ['id,x,y', 'A,315900,234600']);

    await fillFields(page, { 'EPSG code of a national grid': '29902' });
    await page.keyboard.press('Enter');

    await expectTexts(getRows(page, 'Preview')).toEqual([expect.stringMatching(/53\.34\d+ -6\.26\d+/)]);
  });

  test('removes most of the inventory only after a confirmation', async () => {
    const server = await startTestServer();
    for (const externalId of ['A', 'B', 'C']) server.addContainer({ externalId });
    const page = await openConsole(server, 'import');
    await chooseFile(page, 'bins.csv', ['id,lat,lon', 'A,42.37,-71.11']);
    await clickButton(page, 'Show options');

    await page.getByLabel('Containers not in the file').selectOption('Remove');
    await page.getByRole('checkbox').waitFor();
    expect(await page.getByRole('button', { name: 'Import containers' }).isDisabled()).toBe(true);
    await page.getByRole('checkbox').check();
    await clickButton(page, 'Import containers');

    await expectTexts(page.getByRole('main').getByRole('status')).toEqual(['The file is imported.']);
  });
});

describe('People', () => {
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

    await expectTexts(page.getByRole('dialog').getByRole('alert')).toEqual([
      'Your changes are not saved yet.',
    ]);
  });
});

describe('Teams and zones', () => {
  test('draws a zone with the keyboard alone', async () => {
    const server = await startTestServer();
    server.addContainer();
    const page = await openConsole(server, 'teams');
    await page.getByRole('button', { name: 'Add team' }).press('Enter');
    await page.getByLabel('Map for drawing the zone').waitFor();

    // The map starts centred on the container, and the three corners surround it.
    const keys =
      'Tab Tab Z Tab ArrowUp Enter ArrowDown ArrowDown ArrowLeft Enter ArrowRight ArrowRight Enter';
    for (const key of keys.split(' ')) {
      await page.keyboard.press(key);
      await page.locator('.leaflet-pan-anim').waitFor({ state: 'detached' });
    }
    await page.getByRole('button', { name: 'Save' }).press('Enter');

    await expectTexts(getListItems(page, 'Teams')).toContain('Z 1 container · 0 people');
  });

  test('creates a team from uploaded GeoJSON', async () => {
    const server = await startTestServer();
    server.addContainer({ lat: 1, lng: 2 });
    const page = await openConsole(server, 'teams');
    const geometry = '{"type": "Polygon", "coordinates": [[[0, 0], [3, 0], [3, 3], [0, 0]]]}';

    await clickLink(page, 'Upload GeoJSON');
    await chooseFile(page, 'zones.geojson', [
      '{"type": "FeatureCollection", "features": [',
      `{"type": "Feature", "properties": {"name": "North"}, "geometry": ${geometry}}]}`,
    ]);
    await clickButton(page, 'Import zones');
    await page.getByText('The file is imported.').waitFor();
    await clickLink(page, 'Teams and zones');

    await expectTexts(getListItems(page, 'Teams')).toContain('North 1 container · 0 people');
  });
});

describe('Vehicles', () => {
  test('shows an edited vehicle in the list', async () => {
    const { server, addVehicle } = await startFleetServer();
    await addVehicle({ name: 'Truck 1' });
    const page = await openConsole(server, 'vehicles');

    await clickButton(page, 'Edit Truck 1');
    await fillFields(page, { Capacity: '9000', Compaction: '2.5', Shift: '450' });
    await submitModal(page);

    await expectTexts(getRows(page, 'Vehicles')).toEqual([
      'Truck 1 Cleo Collector Trash Yard 9,000 L 2.5 : 1 7 h 30 min',
    ]);
  });

  test('shows each validation error beside its field', async () => {
    const page = await openConsole((await startFleetServer()).server, 'vehicles');
    await clickButton(page, 'Add vehicle');

    await fillFields(page, { Capacity: '1.5', Shift: '2000' });
    await clickButton(page, 'Save');

    await expectTexts(page.locator('.field:has([aria-invalid=true])')).toEqual([
      'Name This is required',
      'Capacity litres Enter a whole number',
      'Shift minutes Enter 1440 or less',
    ]);
  });
});

test('Sites stores coordinates that are typed key by key', async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'sites');

  await clickButton(page, 'Add site');
  await fillFields(page, { Name: 'Yard' });
  await page.getByLabel('Latitude').pressSequentially('51.05');
  await page.getByLabel('Longitude').pressSequentially('-0.012');
  await submitModal(page);

  const sites = await (await server.signIn('supervisor')).get('/sites');
  expect(sites.body.items).toMatchObject([{ name: 'Yard', kind: 'depot', lat: 51.05, lng: -0.012 }]);
});

describe('API keys', () => {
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
});

test('Settings saves the time zone and the sensor timeout', async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'settings');

  await chooseComboboxOption(page, 'Time zone', 'America/New York');
  await fillFields(page, { 'Sensor timeout': '24' });
  await clickButton(page, 'Save');
  await page.getByText('Settings saved').waitFor();

  const organization = await (await server.signIn('supervisor')).get('/organization');
  expect(organization.body).toMatchObject({ timeZone: 'America/New_York', sensorTimeoutHours: 24 });
});
