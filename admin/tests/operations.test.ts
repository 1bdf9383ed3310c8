import { text } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import {
  buildCollection,
  buildReport,
  createImage,
  listItems,
  postReport,
} from '../../server/tests/support/fieldWork';
import { startTestServer, TEST_START_TIME } from '../../server/tests/support/testServer';
import {
  chooseComboboxOption,
  clickButton,
  clickLink,
  expectTexts,
  fillFields,
  getRows,
  openConsole,
  submitModal,
} from './support/browser';

async function startServerWithContainer() {
  const server = await startTestServer();
  const { id: containerId } = server.addContainer({ externalId: 'A', label: 'Pier' });
  return { server, containerId, supervisor: await server.signIn('supervisor') };
}

describe('Alerts', () => {
  const OVERFLOW_RULE = {
    name: 'Spills',
    eventType: 'overflow',
    scopeType: 'all',
    recipients: ['role:collector'],
  };
  const FULL_READINGS = { items: [{ externalId: 'A', at: TEST_START_TIME, fillPct: 100 }] };

  test('shows a new alert without a reload, even one addressed to others', async () => {
    const { server, supervisor } = await startServerWithContainer();
    await supervisor.post('/alert-rules').send(OVERFLOW_RULE);
    const page = await openConsole(server, 'alerts');
    await page.getByText('No alerts').waitFor();
    await page.getByText('Live', { exact: true }).waitFor();

    await supervisor.post('/ingest/readings').send(FULL_READINGS);

    await expectTexts(getRows(page, 'Alerts')).toEqual([
      'Overflow: 100% Rule: Spills Pier 100% just now New',
    ]);
  });

  test('marks all alerts read', async () => {
    const { server, supervisor } = await startServerWithContainer();
    await supervisor.post('/alert-rules').send(OVERFLOW_RULE);
    await supervisor.post('/ingest/readings').send(FULL_READINGS);
    const page = await openConsole(server, 'alerts');

    await clickButton(page, 'Mark all read');

    await expectTexts(getRows(page, 'Alerts')).toEqual(['Overflow: 100% Rule: Spills Pier 100% just now']);
  });

  test('creates a rule for one container', async () => {
    const { server } = await startServerWithContainer();
    const page = await openConsole(server, 'alerts/rules');

    await clickButton(page, 'New rule');
    await page.getByLabel('Event').selectOption('Tipped over');
    await fillFields(page, { Name: 'Storm watch', Threshold: '30' });
    await page.getByLabel('Applies to').selectOption('One container');
    await chooseComboboxOption(page, 'Container', 'Pier');
    await submitModal(page);

    await expectTexts(getRows(page, 'Alert rules')).toEqual([
      'Storm watch Tipped over, from 30° Pier Supervisors',
    ]);
  });
});

describe('Reports', () => {
  test.for([
    { verb: 'Resolve', expectedStatus: 'resolved' },
    { verb: 'Reject', expectedStatus: 'rejected' },
  ])('$verb stores the outcome with its note', async ({ verb, expectedStatus }) => {
    const { server, supervisor, containerId } = await startServerWithContainer();
    await postReport(supervisor, buildReport(containerId));
    const page = await openConsole(server, 'reports');

    await clickLink(page, 'Pier');
    await clickButton(page, verb);
    await fillFields(page, { 'Note (optional)': 'Checked on site' });
    await submitModal(page, verb);

    expect(await listItems(supervisor, '/reports')).toMatchObject([
      { status: expectedStatus, resolutionNote: 'Checked on site' },
    ]);
  });

  test('shows a photo', async () => {
    const { server, supervisor, containerId } = await startServerWithContainer();
    const report = buildReport(containerId);
    await postReport(supervisor, report, [await createImage(64, 48).jpeg().toBuffer()]);

    const page = await openConsole(server, `reports/${report.id}`);

    const photo = page.getByRole('img', { name: 'Photo 1 of Pier' });
    await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(64);
  });

  test("shows times in the organisation's time zone", async () => {
    const { server, supervisor, containerId } = await startServerWithContainer();
    await supervisor.patch('/organization').send({ timeZone: 'Asia/Tokyo' });
    await postReport(supervisor, buildReport(containerId, { createdAt: '2026-03-01T20:30:00Z' }));

    const page = await openConsole(server, 'reports');

    await expectTexts(page.getByRole('time')).toEqual(['2 Mar 2026, 05:30']);
  });
});

describe('Statistics', () => {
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
});
