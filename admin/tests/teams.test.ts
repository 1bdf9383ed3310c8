import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { expectTexts, getListItems } from './support/pageContent';
import { chooseFile, clickButton, clickLink } from './support/userActions';

test('draws a zone with the keyboard alone', async () => {
  const server = await startTestServer();
  server.addContainer();
  const page = await openConsole(server, 'teams');
  await page.getByRole('button', { name: 'Add team' }).press('Enter');
  await page.getByLabel('Map for drawing the zone').waitFor();

  // The map starts centred on the container, and the three corners surround it.
  const keys = 'Tab Tab Z Tab ArrowUp Enter ArrowDown ArrowDown ArrowLeft Enter ArrowRight ArrowRight Enter';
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
