import type { Container } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { buildCollection, buildSkip, buildZone, listItems } from '../../server/tests/support/fieldWork';
import { startTestServer } from '../../server/tests/support/testServer';
import {
  clickButton,
  clickLink,
  expectTexts,
  fillFields,
  getListItems,
  getRows,
  openConsole,
  submitModal,
} from './support/browser';

const MARKUP = '<img src=x><b>Pier</b>';

describe('Overview', () => {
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
});

describe('Containers', () => {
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
});
