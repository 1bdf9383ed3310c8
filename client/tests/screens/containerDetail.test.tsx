import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type Container } from '@fillway/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createServices } from '../../src/services/createServices';
import { createPhone, renderApp } from '../support/renderApp';
import { createOrganization, type TestOrganization } from '../support/serverOrganization';
import { answerDialog, enterText, pressButton, pressControl } from '../support/userActions';

let organization: TestOrganization;
let container: Container;
let teammateServices: ReturnType<typeof createServices> | undefined;

beforeEach(async () => {
  organization = await createOrganization();
  [container] = await organization.addContainers([
    {
      label: 'Bin A',
      address: '4 Mill Lane',
      fillPct: 85,
      capacityL: 1100,
      batteryPct: 64,
      temperatureC: 20,
    },
  ]);
});

afterEach(() => {
  teammateServices?.dispose();
  teammateServices = undefined;
});

async function openContainer(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp(organization, options);
  app.phone.notifications.tapNotification({ target: { screen: 'container', containerId: container.id } });
  await screen.findByRole('heading', { name: container.label });
  return app;
}

async function markCollected() {
  await pressButton('Mark collected');
  await pressButton('Confirm');
}

async function listStoredCollections() {
  const { client } = await organization.signIn(organization.supervisor);
  return (await client.get('/collections')).data.items;
}

/** Signs a teammate in on a second phone, and resolves once its real push socket is subscribed. */
async function connectTeammatePhone() {
  const { email } = await organization.addUser();
  const phone = createPhone(organization, { hasRealPush: true });
  const firstMessage = new Promise((resolve) => phone.push.onMessage(resolve));
  teammateServices = createServices(phone);
  await teammateServices.session.signIn({ email, password: organization.password });
  expect(await firstMessage).toMatchObject({ type: 'subscribed' });
  return phone;
}

test('acceptance check 4: Mark collected takes the container off Due and pushes to a teammate', async () => {
  const teammatePhone = await connectTeammatePhone();
  await renderApp(organization);

  await pressButton(/^Bin A/);
  await markCollected();

  expect(await screen.findByText('Collected')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('Nothing needs emptying right now.')).toBeOnTheScreen();
  await waitFor(() =>
    expect(teammatePhone.notifications.shownNotifications).toMatchObject([
      { title: 'Bin A collected', body: 'Collected by Cleo Collector' },
    ]),
  );
});

test("acceptance check 5: a collection 5 minutes after a teammate's is refused with their name", async () => {
  const teammate = await organization.addUser({ name: 'Aisha Bello' });
  await openContainer();
  await organization.addCollection(container, teammate, new Date(Date.now() - 5 * MINUTE_MS));

  await markCollected();

  expect(await screen.findByText('Already collected by Aisha Bello')).toBeOnTheScreen();
  expect(await listStoredCollections()).toMatchObject([{ userName: 'Aisha Bello' }]);
});

describe('Container detail', () => {
  test('opens from the notification that launched the app', async () => {
    const { phone } = await renderApp(organization);
    phone.notifications.launchTarget = { screen: 'container', containerId: container.id };

    await renderApp(organization, { user: null, phone });

    expect(await screen.findByRole('heading', { name: 'Bin A' })).toBeOnTheScreen();
  });

  test("shows capacity, battery and temperature in the user's units", async () => {
    const phone = createPhone(organization);
    phone.locale.unitSystem = 'us';

    await openContainer({ phone });

    expect(screen.getByLabelText('Capacity: 291 gal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery: 64%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Temperature: 68 °F')).toBeOnTheScreen();
  });

  test('charts the last 24 readings', async () => {
    const readings = Array.from({ length: 30 }, (_, index) => ({
      fillPct: 80 - index,
      at: new Date(Date.now() - (index + 1) * MINUTE_MS).toISOString(),
    }));
    await organization.postReadings(container, readings);

    await openContainer();

    expect(await screen.findByLabelText('Last 24 readings, from 57% to 80%')).toBeOnTheScreen();
  });

  test('forecasts when a filling container will be due', async () => {
    [container] = await organization.addContainers([{ fillPct: 50, fillRatePctPerHour: 5 }]);

    await openContainer();

    expect(screen.getByText('Due in about 6 hours')).toBeOnTheScreen();
  });

  test('shows no percentage before the first reading', async () => {
    [container] = await organization.addContainers([{ fillPct: null }]);

    await openContainer();

    expect(screen.getByText('No reading yet')).toBeOnTheScreen();
    expect(screen.queryByText('0%')).toBeNull();
  });

  test('navigates to a reported new position', async () => {
    const { api } = await organization.signIn(organization.supervisor);
    const report = {
      id: randomUUID(),
      containerId: container.id,
      createdAt: new Date().toISOString(),
      isDistanceConfirmed: false,
    };
    await api.createReport(
      { ...report, type: 'relocated', description: 'Moved for road works', newLat: 42.371, newLng: -71.112 },
      [],
    );
    const { phone } = await openContainer();

    await pressButton('Navigate');
    await pressButton('42.37100, -71.11200');

    await waitFor(() =>
      expect(phone.launcher.openedUrls).toEqual([expect.stringContaining('42.371000,-71.112000')]),
    );
  });

  test('undoes a recent collection of the user', async () => {
    await organization.addCollection(container, organization.collector);
    await openContainer();

    await pressButton('Undo collection');
    await answerDialog('Undo');

    expect(await screen.findByText('No collection recorded yet')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listStoredCollections()).toMatchObject([{ undoneAt: expect.any(String) }]),
    );
  });

  test("offers a collector no undo of somebody else's collection", async () => {
    await organization.addCollection(container, organization.supervisor);

    await openContainer();

    expect(screen.getByText('Sam Supervisor')).toBeOnTheScreen();
    expect(screen.queryByText('Undo collection')).toBeNull();
  });
});

describe('Mark collected', () => {
  test('stores the fill estimate and the note', async () => {
    await openContainer();

    await pressButton('Mark collected');
    await pressControl('radio', 'Half');
    await enterText('Note (optional)', 'Bags beside it');
    await pressButton('Confirm');

    await screen.findByText('Bin A collected');
    expect(await listStoredCollections()).toMatchObject([{ fillAtPickup: 'half', note: 'Bags beside it' }]);
  });

  test('asks before it discards a note', async () => {
    await openContainer();
    await pressButton('Mark collected');
    await enterText('Note (optional)', 'Bags beside it');

    await pressButton('Close');
    await answerDialog('Keep editing');

    expect(screen.getByDisplayValue('Bags beside it')).toBeOnTheScreen();
  });

  test("cannot be closed while it waits for the server's answer", async () => {
    const { userServices } = await openContainer();
    await organization.addCollection(container, organization.supervisor);
    const { createCollection } = userServices.api;
    jest.spyOn(userServices.api, 'createCollection').mockImplementation(async (input) => {
      await screen.findByRole('button', { name: 'Confirm', busy: true });
      await pressButton('Close');
      return createCollection(input);
    });

    await markCollected();

    expect(await screen.findByText('Already collected by Sam Supervisor')).toBeOnTheScreen();
  });

  test("stays open with an error when the phone's storage is full", async () => {
    const { phone } = await openContainer();
    phone.storage.capacityBytes = 0;

    await markCollected();

    expect(await screen.findByText(/^This could not be saved on the phone/)).toBeOnTheScreen();
  });
});

describe('a collection made offline', () => {
  async function collectOffline(condition: 'offline' | 'unreachable' = 'offline') {
    const app = await openContainer();
    app.phone.network.setCondition(condition);
    await markCollected();
    await screen.findByText('Bin A collected, not sent yet');
    await pressButton('Back');
    return app;
  }

  test('is pending on Sync until the connection returns', async () => {
    const { phone } = await collectOffline();
    await pressButton('1 item waiting to be sent');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();

    phone.network.setCondition('online');

    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });

  test('is sent before its backoff ends by Retry all', async () => {
    const { phone } = await collectOffline('unreachable');
    await pressButton('1 item waiting to be sent');
    phone.network.setCondition('online');

    await pressButton('Retry all');

    await screen.findByText('Everything has been sent');
    expect(await listStoredCollections()).toHaveLength(1);
  });

  test('can be discarded after the server refuses it as a duplicate', async () => {
    const { phone } = await collectOffline();
    await organization.addCollection(container, organization.supervisor);
    phone.network.setCondition('online');
    await pressButton('1 item could not be sent');
    expect(await screen.findByText('Already collected by Sam Supervisor')).toBeOnTheScreen();

    await pressButton('Discard: Collection, Bin A');
    await answerDialog('Discard');

    expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  });

  test('survives a screen that throws', async () => {
    const errorSpy = jest.spyOn(console, 'error').mockImplementation();
    const MapView = () => {
      throw new Error('The map failed to render');
    };
    const { phone, userServices } = await renderApp(organization, { views: { MapView } });
    phone.network.setCondition('offline');
    await userServices.collections.markCollected({
      containerId: container.id,
      fillAtPickup: 'full',
      note: null,
    });

    phone.notifications.tapNotification({ target: { screen: 'container', containerId: container.id } });
    await pressButton('Reload the app');

    expect(await screen.findByText('1 item waiting to be sent')).toBeOnTheScreen();
    errorSpy.mockRestore();
  });
});
