import { randomUUID } from 'node:crypto';
import { MINUTE_MS, offsetPosition, type Container } from '@fillway/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeClock } from '../../../dev/src/standIns/FakeClock';
import { SAMPLE_PHOTO_URI } from '../../../dev/src/standIns/FakePhotoTools';
import { createPhone, renderApp } from '../support/renderApp';
import { createOrganization, type TestOrganization } from '../support/serverOrganization';
import { answerDialog, enterText, openTab, pressButton, pressControl } from '../support/userActions';

jest.mock('../../../dev/preview/views/samplePhoto.jpg', () => ({
  uri: require('../../../dev/src/standIns/FakePhotoTools').SAMPLE_PHOTO_URI,
}));

let organization: TestOrganization;
let container: Container;

beforeEach(async () => {
  organization = await createOrganization();
  [container] = await organization.addContainers([{ label: 'Bin A', fillPct: 40 }]);
});

async function openForm(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp(organization, options);
  app.phone.notifications.tapNotification({ target: { screen: 'container', containerId: container.id } });
  await pressButton('Report problem');
  await screen.findByLabelText('Description');
  return app;
}

async function takePhoto() {
  await pressButton('Camera');
  await pressButton('Take photo');
  await screen.findByLabelText('Photo 1');
}

async function reportRelocation(northMeters: number) {
  await pressControl('radio', 'Relocated');
  await pressControl('checkbox', 'Moved for works');
  fireEvent(screen.getByTestId('map'), 'mapPress', offsetPosition(container, northMeters, 0));
  await screen.findByText(/from its registered position/);
}

async function addReport(overrides = {}, user = organization.collector) {
  const { api } = await organization.signIn(user);
  const input = { id: randomUUID(), containerId: container.id, createdAt: new Date().toISOString() };
  return api.createReport({ ...input, type: 'damaged', description: 'The lid is gone', ...overrides }, []);
}

async function expectStoredReports(expectedReports: object[]) {
  const { api } = await organization.signIn(organization.supervisor);
  await waitFor(async () => expect((await api.getReportPage({})).items).toMatchObject(expectedReports));
}

test('acceptance check 6: an offline report with 2 photos is pending, then syncs and reaches the supervisor', async () => {
  const { phone } = await openForm();
  phone.network.setCondition('offline');

  await enterText('Description', 'The lid is gone');
  await takePhoto();
  await pressButton('Gallery');
  await screen.findByLabelText('Photo 2');
  await pressButton('Submit report');
  await screen.findByRole('heading', { name: 'Bin A' });
  await pressButton('Back');
  await openTab('Reports');
  expect(await screen.findByText('Pending')).toBeVisible();

  phone.network.setCondition('online');
  expect(await screen.findByText('Synced')).toBeVisible();

  await renderApp(organization, { user: organization.supervisor });
  await openTab('Reports');
  expect(await screen.findByText('The lid is gone')).toBeVisible();
  expect(screen.getByText('2 photos')).toBeVisible();
});

test('acceptance check 7: a pin 3 km away shows a warning and needs confirmation', async () => {
  await openForm();

  await reportRelocation(3000);
  expect(screen.getByText('More than 2.0 km away')).toBeOnTheScreen();

  await pressButton('Submit report');
  expect(await answerDialog('Keep editing')).toMatchObject({
    message: 'The new position is 3.0 km from the registered one.',
  });
  await expectStoredReports([]);

  await pressButton('Submit report');
  await answerDialog('Yes, submit');
  await expectStoredReports([{ type: 'relocated', newLat: expect.closeTo(42.397, 3) }]);
});

test('acceptance check 8: a collector sees no Alert rules entry and no resolve button', async () => {
  await addReport();
  await renderApp(organization);

  await openTab('Alerts');
  await screen.findByText('No alerts');
  expect(screen.queryByText('Alert rules')).toBeNull();

  await openTab('Reports');
  await pressButton(/The lid is gone/);
  await screen.findByRole('heading', { name: 'Report' });
  expect(screen.queryByRole('button', { name: /Resolve|Reject/ })).toBeNull();
});

describe('Report problem', () => {
  test('refuses a description of 9 characters', async () => {
    await openForm();

    await enterText('Description', 'No lid on');
    await pressButton('Submit report');

    expect(await screen.findByText('Describe the problem in 10 to 500 characters.')).toBeOnTheScreen();
  });

  test('refuses a relocation without a position', async () => {
    await openForm();

    await pressControl('radio', 'Relocated');
    await pressButton('Submit report');

    expect(await screen.findByText('Set the new position first.')).toBeOnTheScreen();
  });

  test('a second tap on a phrase removes only that phrase', async () => {
    await openForm();

    await pressControl('checkbox', 'Lid is broken');
    await pressControl('checkbox', 'Fire damage');
    await screen.findByDisplayValue('Lid is broken. Fire damage.');
    await pressControl('checkbox', 'Lid is broken');

    expect(await screen.findByDisplayValue('Fire damage.')).toBeOnTheScreen();
  });

  test('submits without photos when camera permission is denied', async () => {
    const { phone } = await openForm();
    phone.photoTools.cameraPermissionStatus = 'denied';

    await pressButton('Camera');
    await screen.findByText('Camera access is off');
    await pressControl('checkbox', 'Lid is broken');
    await pressButton('Submit report');

    await expectStoredReports([{ description: 'Lid is broken.', photoUris: [] }]);
  });

  test('offers no fourth photo', async () => {
    const { phone } = await openForm();
    phone.photoTools.gallerySelection = Array(4).fill(SAMPLE_PHOTO_URI);

    await pressButton('Gallery');
    await screen.findByText('3/3');
    await screen.findByRole('button', { name: 'Submit report', disabled: false });

    expect(screen.queryByRole('button', { name: /Camera|Gallery/ })).toBeNull();
  });

  test('a draft survives the app being killed while the camera is open', async () => {
    const { phone } = await openForm();
    await enterText('Description', 'Half written');
    await takePhoto();
    await pressButton('Camera');
    await screen.findByLabelText('Take photo');

    await openForm({ user: null, phone });

    expect(screen.getByDisplayValue('Half written')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('shows the address of the GPS position', async () => {
    const { client } = await organization.signIn(organization.supervisor);
    await client.post('/ingest/addresses', {
      items: [{ address: '9 Quay Street', lat: 42.375, lng: -71.11 }],
    });
    const { phone } = await openForm();
    await phone.location.moveDevice({ lat: 42.375, lng: -71.11 });

    await pressControl('radio', 'Relocated');
    await pressButton('Use my position');

    expect(await screen.findByText('9 Quay Street')).toBeOnTheScreen();
  });

  test('shows coordinates when the address cannot be fetched', async () => {
    const { phone } = await openForm();
    phone.network.setCondition('offline');

    await reportRelocation(100);

    expect(screen.getByText('42.37090, -71.11000')).toBeOnTheScreen();
  });
});

describe('Reports', () => {
  test.each([
    ['Resolve', 'resolved'],
    ['Reject', 'rejected'],
  ])('%s stores the decision with its note', async (action, expectedStatus) => {
    await addReport();
    await renderApp(organization, { user: organization.supervisor });
    await openTab('Reports');
    await pressButton(/The lid is gone/);

    await pressButton(action);
    await enterText('Note (optional)', 'Checked on site');
    await pressButton(`${action} report`);

    expect(await screen.findByText(new RegExp(`^${expectedStatus} by`, 'i'))).toBeOnTheScreen();
    await expectStoredReports([{ status: expectedStatus, resolutionNote: 'Checked on site' }]);
  });

  test('the status filter works offline', async () => {
    const { api } = await organization.signIn(organization.supervisor);
    const repairedReport = await addReport({ description: 'A wheel is loose' });
    await api.reviewReport(repairedReport.id, { status: 'resolved' });
    await addReport();
    const { phone } = await renderApp(organization);
    await openTab('Reports');
    await screen.findByText('The lid is gone');
    phone.network.setCondition('offline');

    await pressControl('radio', 'Resolved');

    await waitFor(() => expect(screen.queryByText('The lid is gone')).toBeNull());
    expect(screen.getByText('A wheel is loose')).toBeVisible();
  });

  test('Retry sends a report that failed five times', async () => {
    const { phone, userServices } = await renderApp(organization, {
      phone: { ...createPhone(organization), clock: new FakeClock(Date.now()) },
    });
    phone.network.setCondition('unreachable');
    userServices.reportDrafts.updateDraft(container.id, { description: 'The lid is gone' });
    await userServices.reportDrafts.submitDraft(container.id, { isDistanceConfirmed: false });
    await waitFor(() => {
      phone.clock.advanceTime(10 * MINUTE_MS);
      expect(userServices.queue.store.getState().items[0].syncState).toBe('failed');
    });
    await openTab('Reports');
    await screen.findByText('Failed');
    phone.network.setCondition('online');

    await pressButton(/^Retry: /);

    expect(await screen.findByText('Synced')).toBeVisible();
  });
});
