import { expect } from 'vitest';
import { buildReport, createImage, listItems, postReport } from '../../server/tests/support/fieldWork';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { expectTexts } from './support/pageContent';
import { clickButton, clickLink, fillFields, submitModal } from './support/userActions';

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
