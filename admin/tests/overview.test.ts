import { expect } from 'vitest';
import { buildReport, buildSkip, buildZone, postReport } from '../../server/tests/support/fieldWork';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { expectTexts, getListItems } from './support/pageContent';

const MARKUP = '<img src=x><b>Pier</b>';

test('counts a container as due as soon as its reading arrives', async () => {
  const server = await startTestServer();
  server.addContainer({ externalId: 'A' });
  server.addContainer({ externalId: 'B' });
  const page = await openConsole(server);
  const dueCard = page.getByRole('group', { name: 'Due' });
  await dueCard.getByText('0% of 2').waitFor();

  await server
    .createKeyClient()
    .post('/ingest/readings')
    .send({ items: [{ externalId: 'A', at: '2026-03-02T12:00:00Z', fillPct: 85 }] });

  await expectTexts(dueCard).toEqual(['Due 1 50% of 2']);
});

test('lists a skipped stop with its reason', async () => {
  const server = await startTestServer();
  const { id } = server.addContainer({ label: 'Pier' });
  await (
    await server.signIn('collector')
  )
    .post('/skips')
    .send(buildSkip(id, { reason: 'blocked', note: 'Van' }));

  const page = await openConsole(server);

  await expectTexts(getListItems(page, 'Skipped stops')).toEqual([
    'Pier Blocked · Cleo Collector · Van just now',
  ]);
});

test('keeps markup as text in map popups and zone labels', async () => {
  const server = await startTestServer();
  server.addContainer({ label: MARKUP });
  server.addTeam({ name: MARKUP, zonePolygon: buildZone(0.001) });
  const page = await openConsole(server);
  const map = page.getByLabel('Map of containers');

  await map.click();

  await expectTexts(map.getByText('Pier')).toEqual([MARKUP, MARKUP]);
});

test('counts the open reports that it has no room for', async () => {
  const { server, supervisor, containerId } = await startServerWithContainer();
  for (let index = 0; index < 6; index += 1) await postReport(supervisor, buildReport(containerId));

  const page = await openConsole(server);

  await expectTexts(getListItems(page, 'Open reports').last()).toEqual(['and 2 more']);
});

test('does not round a small share down to 0%', async () => {
  const server = await startTestServer();
  for (let index = 0; index < 200; index += 1) server.addContainer();
  server.addContainer({ fillPct: 100 });

  const page = await openConsole(server);

  await expectTexts(page.getByRole('group', { name: 'Overflow' })).toEqual(['Overflow 1 <1% of 201']);
});

test('gives each colour on the map its own shape', async () => {
  const page = await openConsole((await startServerWithContainer()).server);
  await page.getByLabel('Legend').waitFor();

  const shapes = await page
    .getByLabel('Legend')
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));

  expect(new Set(shapes).size).toBe(4);
});
