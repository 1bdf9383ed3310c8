import type { Container } from '@fillway/core';
import { expect } from 'vitest';
import { buildCollection, listItems } from '../../server/tests/support/fieldWork';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { expectTexts, getRows } from './support/pageContent';
import { clickButton, clickLink, fillFields, submitModal } from './support/userActions';

const MARKUP = '<img src=x><b>Pier</b>';

test('keeps markup as text in the table and on the detail page', async () => {
  const server = await startTestServer();
  server.addContainer({ label: MARKUP });
  const page = await openConsole(server, 'containers');

  await clickLink(page, MARKUP);

  await expectTexts(page.getByRole('heading', { name: 'Pier' })).toEqual([MARKUP]);
});

test('finds a container by words of its address, and shows its forecast', async () => {
  const server = await startTestServer();
  server.addContainer({ label: 'Pier', address: '1 Harbour Road', fillPct: 50, fillRatePctPerHour: 5 });
  server.addContainer({ label: 'Market', address: '2 Market Road' });
  const page = await openConsole(server, 'containers');

  await page.getByRole('searchbox').fill('road HARB');

  await expectTexts(getRows(page, 'Containers')).toEqual([
    'Pier 1 Harbour Road Trash Default team OK 50% Due in about 6 hours 80% just now',
  ]);
});

test('sets the threshold of all filtered rows across pages, and of no others', async () => {
  const server = await startTestServer();
  for (let index = 0; index < 51; index += 1) server.addContainer({ stream: 'recycling' });
  server.addContainer({ label: 'Pier', stream: 'trash' });
  const page = await openConsole(server, 'containers?stream=recycling');

  await page.getByLabel('Select this page').check();
  await clickButton(page, 'Select all 51');
  await clickButton(page, 'Set threshold');
  await fillFields(page, { 'Due at': '65' });
  await submitModal(page);

  const containers: Container[] = await listItems(await server.signIn('supervisor'), '/containers');
  expect(containers.filter(({ dueThresholdPct }) => dueThresholdPct !== 65)).toMatchObject([
    { label: 'Pier' },
  ]);
});

test('marks a collection in the fill history, but not an undone one', async () => {
  const server = await startTestServer();
  const supervisor = await server.signIn('supervisor');
  const { id } = server.addContainer({ externalId: 'A' });
  await supervisor
    .post('/ingest/readings')
    .send({ items: [{ externalId: 'A', at: '2026-03-01T08:00:00Z', fillPct: 90 }] });
  await supervisor.post('/collections').send(buildCollection(id, { at: '2026-03-01T09:00:00Z' }));
  await supervisor.post('/collections').send(buildCollection(id, { at: '2026-03-02T09:00:00Z' }));
  const page = await openConsole(server, `containers/${id}`);

  await page.getByRole('button', { name: 'Undo collection' }).first().click();
  await submitModal(page, 'Undo');

  await expect
    .poll(() =>
      page
        .getByLabel(/^Fill level/)
        .getByText('✓')
        .count(),
    )
    .toBe(1);
});

test('clears the search along with the filters when the sidebar link is followed', async () => {
  const { server } = await startServerWithContainer();
  const page = await openConsole(server, 'containers?search=market');
  await page.getByText('No container matches').waitFor();

  await clickLink(page, 'Containers');

  await expectTexts(getRows(page, 'Containers').getByRole('link')).toEqual(['Pier']);
});
