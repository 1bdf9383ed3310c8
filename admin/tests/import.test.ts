import { describe, expect } from 'vitest';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { expectTexts, getRows } from './support/pageContent';
import { chooseFile, clickButton, clickLink, fillFields } from './support/userActions';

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

  await expectTexts(getRows(page, 'Rejected rows')).toEqual([expect.stringMatching(/^3 Latitude .*"north"/)]);
  expect((await (await server.signIn('supervisor')).get('/containers')).body.items).toEqual([]);
});

test('previews a file in a national grid once its EPSG code is entered', async () => {
  const page = await openConsole(await startTestServer(), 'import');
  await chooseFile(page, 'bins.csv', ['id,x,y', 'A,315900,234600']);

  await fillFields(page, { 'EPSG code of a national grid': '29902' });
  await page.keyboard.press('Enter');

  await expectTexts(getRows(page, 'Preview')).toEqual([expect.stringMatching(/53\.34\d+ -6\.26\d+/)]);
});

test('previews a dropped file', async () => {
  const page = await openConsole(await startTestServer(), 'import');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['id,lat,lon\nA,42.37,-71.11'], 'bins.csv'));
    return transfer;
  });

  await page.getByText('or drop it here').dispatchEvent('drop', { dataTransfer });

  await expectTexts(getRows(page, 'Preview')).toEqual([expect.stringMatching(/^2 A .*42\.37 -71\.11/)]);
});

describe('a file that removes most of the inventory', () => {
  async function previewRemoval() {
    const server = await startTestServer();
    for (const externalId of ['A', 'B', 'C']) server.addContainer({ externalId });
    const page = await openConsole(server, 'import');
    await chooseFile(page, 'bins.csv', ['id,lat,lon', 'A,42.37,-71.11']);
    await clickButton(page, 'Show options');
    await page.getByLabel('Containers not in the file').selectOption('Remove');
    await page.getByRole('checkbox').waitFor();
    return page;
  }

  test('cannot be imported without a confirmation', async () => {
    const page = await previewRemoval();

    expect(await page.getByRole('button', { name: 'Import containers' }).isDisabled()).toBe(true);
  });

  test('is imported after a confirmation', async () => {
    const page = await previewRemoval();

    await page.getByRole('checkbox').check();
    await clickButton(page, 'Import containers');

    await expectTexts(page.getByRole('main').getByRole('status')).toEqual(['The file is imported.']);
  });
});
