import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { buildReport, createImage, listItems, postReport } from './support/fieldWork';
import { startTestServer } from './support/testServer';

const PHOTO = await createImage().jpeg().toBuffer();
const NEAR_RELOCATION = { type: 'relocated', newLat: 42.371, newLng: -71.11 };
const FAR_RELOCATION = { type: 'relocated', newLat: 42.397, newLng: -71.11 };

/** Seeds the container a at 42.37, -71.11. */
async function startSessions() {
  const server = await startTestServer();
  server.addContainer({ id: 'a' });
  return {
    server,
    collector: await server.signIn('collector'),
    supervisor: await server.signIn('supervisor'),
  };
}

describe('a report', () => {
  test('notifies the supervisors', async () => {
    const { collector, supervisor } = await startSessions();

    const { body } = await postReport(collector, buildReport('a')).expect(201);

    expect(await listItems(supervisor, '/notifications')).toMatchObject([
      { type: 'report', data: { reportId: body.id, status: 'open', userName: 'Cleo Collector' } },
    ]);
  });

  test('is stored and announced once, with its photos, when a retry overlaps the first request', async () => {
    const { collector, supervisor } = await startSessions();
    const report = buildReport('a');

    const responses = await Promise.all([1, 2].map(() => postReport(collector, report, [PHOTO, PHOTO])));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect((await listItems(supervisor, '/reports')).map(({ photoUris }) => photoUris.length)).toEqual([2]);
    expect(await listItems(supervisor, '/notifications')).toHaveLength(1);
  });

  test('is hidden from other collectors, photos included', async () => {
    const { server, collector } = await startSessions();
    const report = buildReport('a');
    const { body } = await postReport(collector, report, [PHOTO]);

    const colleague = await server.signIn(server.addUser());

    expect(await listItems(colleague, '/reports')).toEqual([]);
    await colleague.get(`/reports/${report.id}`).expect(404);
    await colleague.get(body.photoUris[0]).expect(404);
    await postReport(colleague, report).expect(409);
  });

  test("appears in the container's openReports for every user", async () => {
    const { collector, supervisor } = await startSessions();

    await postReport(supervisor, buildReport('a', NEAR_RELOCATION));

    expect((await collector.get('/containers/a')).body.openReports).toMatchObject([NEAR_RELOCATION]);
  });

  test('gets the address nearest to its new position', async () => {
    const { collector, supervisor } = await startSessions();
    await supervisor
      .post('/ingest/addresses')
      .send({ items: [{ address: '5 Dana St', lat: 42.3711, lng: -71.11 }] });

    const { body } = await postReport(collector, buildReport('a', NEAR_RELOCATION));

    expect(body.newAddress).toBe('5 Dana St');
  });

  test.each([
    ['description', { description: 'Broken' }],
    ['newLat', { type: 'relocated', newLat: '', newLng: '' }],
    ['newLng', { ...NEAR_RELOCATION, newLng: 'west' }],
    ['isDistanceConfirmed', FAR_RELOCATION],
    ['isDistanceConfirmed', { ...FAR_RELOCATION, isDistanceConfirmed: false }],
  ])('is refused for its %s with %o', async (expectedField, fields) => {
    const { collector } = await startSessions();

    const { body } = await postReport(collector, buildReport('a', fields)).expect(422);

    expect(body.error.details.field).toBe(expectedField);
  });

  test('of a relocation by 3 km is accepted with isDistanceConfirmed', async () => {
    const { collector } = await startSessions();

    await postReport(collector, buildReport('a', { ...FAR_RELOCATION, isDistanceConfirmed: true })).expect(
      201,
    );
  });
});

describe('a photo', () => {
  async function getStoredMetadata(photo: Buffer) {
    const { collector } = await startSessions();
    const { body: report } = await postReport(collector, buildReport('a'), [photo]);
    const { body: jpeg } = await collector.get(report.photoUris[0]).expect('Content-Type', 'image/jpeg');
    return sharp(jpeg).metadata();
  }

  test('loses its EXIF data', async () => {
    const photo = await createImage()
      .withExif({ IFD3: { GPSLatitude: '42/1 22/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect((await getStoredMetadata(photo)).exif).toBeUndefined();
  });

  test('is rotated by its EXIF orientation', async () => {
    const photo = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getStoredMetadata(photo)).toMatchObject({ width: 30, height: 40 });
  });

  test('is reduced to 1600 px', async () => {
    const photo = await createImage(3200, 100).png().toBuffer();

    expect(await getStoredMetadata(photo)).toMatchObject({ width: 1600, height: 50 });
  });

  test.each([
    ['text', Buffer.from('not an image')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', PHOTO.subarray(0, -20)],
  ])('that is %s fails the whole report', async (_title, file) => {
    const { collector } = await startSessions();

    const { body } = await postReport(collector, buildReport('a'), [PHOTO, file]).expect(422);

    expect(body.error.details).toEqual({ field: 'photos.1' });
    expect(await listItems(collector, '/reports')).toEqual([]);
  });
});

describe('a review', () => {
  async function reviewRelocation(status: string) {
    const sessions = await startSessions();
    const { body } = await postReport(sessions.collector, buildReport('a', NEAR_RELOCATION));
    const path = `/reports/${body.id}`;
    await sessions.supervisor.patch(path).send({ status, resolutionNote: 'Checked' }).expect(200);
    return { ...sessions, path };
  }

  test.each([
    ['resolved', 42.371],
    ['rejected', 42.37],
  ])('as %s closes the report and leaves the container at latitude %d', async (status, expectedLat) => {
    const { collector } = await reviewRelocation(status);

    expect((await collector.get('/containers/a')).body).toMatchObject({ lat: expectedLat, openReports: [] });
  });

  test('shows its note and reviewer to the author', async () => {
    const { collector, path } = await reviewRelocation('rejected');

    expect((await collector.get(path)).body).toMatchObject({
      resolutionNote: 'Checked',
      reviewerName: 'Sam Supervisor',
    });
  });

  test('moves the report between the status filters', async () => {
    const { supervisor } = await reviewRelocation('resolved');

    expect(await listItems(supervisor, '/reports?status=open')).toHaveLength(0);
    expect(await listItems(supervisor, '/reports?status=resolved&containerId=a')).toHaveLength(1);
  });

  test('notifies the author once, also when it is repeated', async () => {
    const { collector, supervisor, path } = await reviewRelocation('resolved');

    await supervisor.patch(path).send({ status: 'resolved' }).expect(200);

    expect(await listItems(collector, '/notifications')).toMatchObject([
      { data: { status: 'resolved', userName: 'Sam Supervisor' } },
    ]);
  });

  test('is possible after the container was retired', async () => {
    const { server, collector, supervisor } = await startSessions();
    const { body } = await postReport(collector, buildReport('a', NEAR_RELOCATION));
    server.database.prepare('UPDATE containers SET removed_at = updated_at').run();

    await supervisor.patch(`/reports/${body.id}`).send({ status: 'resolved' }).expect(200);
  });

  test('cannot be replaced by another outcome', async () => {
    const { supervisor, path } = await reviewRelocation('resolved');

    await supervisor.patch(path).send({ status: 'rejected' }).expect(409);
  });
});
