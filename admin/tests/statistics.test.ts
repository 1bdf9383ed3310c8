import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { buildCollection } from '../../server/tests/support/fieldWork';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { expectTexts } from './support/pageContent';
import { clickButton, clickLink, fillFields } from './support/userActions';

test('counts the collections of the chosen period', async () => {
  const { server, supervisor, containerId } = await startServerWithContainer();
  for (const at of ['2026-02-20T09:00:00Z', '2026-02-26T09:00:00Z', '2026-03-02T09:00:00Z']) {
    await supervisor.post('/collections').send(buildCollection(containerId, { at }));
  }
  const page = await openConsole(server, 'statistics');

  await fillFields(page, { 'First day': '2026-02-26' });

  await expectTexts(page.getByRole('group', { name: 'Collections' })).toEqual([
    'Collections 2 across 1 container',
  ]);
});

test('downloads a CSV file for the chosen stream', async () => {
  const { server } = await startServerWithContainer();
  server.addContainer({ label: 'Bottle bank', stream: 'recycling' });
  const page = await openConsole(server, 'statistics?stream=recycling');
  const download = page.waitForEvent('download');

  await clickButton(page, 'containers.csv');

  const csv = await text(await (await download).createReadStream());
  expect(csv.trim().split('\n').slice(1)).toEqual([expect.stringContaining('Bottle bank')]);
});

test('keeps the period after going back to the page', async () => {
  const page = await openConsole(await startTestServer(), 'statistics');
  await clickButton(page, '7 days');
  await clickLink(page, 'Import');
  await page.getByLabel('Choose a file').waitFor();

  await page.goBack();

  expect(await page.getByLabel('First day').inputValue()).toBe('2026-02-24');
});
