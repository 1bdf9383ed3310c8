import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StandIns } from '../../../dev/src/standIns/createStandIns';
import { renderApp } from '../support/renderApp';
import { CITY_CENTER, createOrganization, type TestOrganization } from '../support/serverOrganization';
import { answerDialog, enterText, pressButton, pressControl } from '../support/userActions';

// All on the meridian of the phone, which starts at latitude 42.37. A step of 0.001 is 111 m.
const BIN_A = { label: 'Bin A', lat: 42.371, lng: -71.11, fillPct: 85 };
const BIN_B = { ...BIN_A, label: 'Bin B', lat: 42.373 };
const BIN_C = { ...BIN_A, label: 'Bin C', lat: 42.368 };
const BIN_D = { ...BIN_A, label: 'Bin D', lat: 42.36 };

let organization: TestOrganization;

beforeEach(async () => {
  organization = await createOrganization();
});

async function openRoute(seeds: Parameters<TestOrganization['addContainers']>[0]) {
  await organization.addContainers(seeds);
  const app = await renderApp(organization);
  await pressButton('Route all');
  return app;
}

async function startRoute(seeds: Parameters<typeof openRoute>[0]) {
  const app = await openRoute(seeds);
  await pressButton('Start');
  await waitFor(() => expect(app.phone.launcher.openedUrls).toHaveLength(1));
  return app;
}

function expectStops(expectedLabels: string[]) {
  const listLabels = () =>
    screen.getAllByLabelText(/^Stop \d/).map((row) => row.props.accessibilityLabel.match(/: ([^,]+)/)[1]);
  return waitFor(() => expect(listLabels()).toEqual(expectedLabels));
}

function expectDestinationLatitudes({ launcher }: StandIns, expectedLatitudes: number[]) {
  const listLatitudes = () => launcher.openedUrls.map((url) => Number(url.match(/=([\d.]+),/)?.[1]));
  return waitFor(() => expect(listLatitudes()).toEqual(expectedLatitudes));
}

test('acceptance check 11: collecting the first of 4 stops moves navigation to the next nearest', async () => {
  const { phone } = await startRoute([BIN_D, BIN_C, BIN_B, BIN_A]);
  await phone.location.moveDevice(BIN_A);

  await pressButton('Mark collected: Bin A, Trash');
  await pressButton('Confirm');

  await expectDestinationLatitudes(phone, [42.371, 42.373]);
  await expectStops(['Bin B', 'Bin C', 'Bin D']);
  expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
});

describe('arrival', () => {
  test('takes two taps to navigating on, from inside the navigation app', async () => {
    const { phone } = await startRoute([BIN_A, BIN_B]);
    phone.appState.setForeground(false);
    await phone.location.moveDevice(BIN_A);

    phone.appState.setForeground(true);
    phone.notifications.tapNotification(phone.notifications.shownNotifications[0]);
    await pressButton('Confirm');

    await expectDestinationLatitudes(phone, [42.371, 42.373]);
  });

  test('offers both containers at one spot, each with its stream', async () => {
    const { phone } = await startRoute([BIN_A, { ...BIN_B, lat: 42.37102, stream: 'recycling' }]);

    await phone.location.moveDevice(BIN_A);

    expect(await screen.findByLabelText('Mark collected: Bin A, Trash')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mark collected: Bin B, Recycling')).toBeOnTheScreen();
  });

  test('is not required to mark the next stop collected', async () => {
    await startRoute([BIN_A]);

    await pressButton('Mark collected');
    await pressButton('Confirm');

    expect(await screen.findByText('Route complete')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('reorders a dragged stop', async () => {
    await openRoute([BIN_A, BIN_B, BIN_C]);

    fireEvent(await screen.findByLabelText(/^Stop 3/), 'reorder', { from: 2, to: 0 });

    await expectStops(['Bin C', 'Bin A', 'Bin B']);
  });

  test.each([
    ['up', ['Bin B', 'Bin A', 'Bin C']],
    ['down', ['Bin A', 'Bin C', 'Bin B']],
  ])('moves a stop %s with its button', async (direction, expectedLabels) => {
    await openRoute([BIN_A, BIN_B, BIN_C]);

    await pressButton(`Move Bin B ${direction}`);

    await expectStops(expectedLabels);
  });

  test('removes a stop', async () => {
    await openRoute([BIN_A, BIN_B]);

    await pressButton(/^Stop 1/);
    await pressButton('Remove from route');

    await expectStops(['Bin B']);
  });

  test('adds a container that is not due', async () => {
    await openRoute([BIN_A, { ...BIN_B, fillPct: 40 }]);

    await pressButton('Add stop');
    await enterText('Label or address', 'bin b');
    await pressButton('Bin B');

    await expectStops(['Bin A', 'Bin B']);
  });

  test('shortens the route and says how much driving that saves', async () => {
    await openRoute([
      { ...BIN_A, lat: 42.38 },
      { ...BIN_B, lat: 42.355 },
      { ...BIN_C, lat: 42.42 },
    ]);
    await expectStops(['Bin A', 'Bin B', 'Bin C']);

    await pressButton('Shorten route');

    expect(await screen.findByText(/^Route shortened: about 7 min less driving/)).toBeOnTheScreen();
    await expectStops(['Bin B', 'Bin A', 'Bin C']);
  });

  test('asks before Route all replaces a started route', async () => {
    await startRoute([BIN_A, BIN_B]);
    await pressButton('Back');

    await pressButton('Route all');
    await answerDialog('Cancel');

    await pressButton('Open route');
    expect(await screen.findByText('Next: Bin A')).toBeOnTheScreen();
  });

  test('ends the route', async () => {
    const { userServices } = await openRoute([BIN_A]);

    await pressButton('End route');
    await answerDialog('End route');

    expect(await screen.findByRole('heading', { name: 'Due' })).toBeOnTheScreen();
    expect(userServices.route.store.getState().route).toBeNull();
  });
});

test('a skipped stop sends its reason and moves navigation on', async () => {
  const { phone } = await startRoute([BIN_A, BIN_B]);
  const { api } = await organization.signIn(organization.supervisor);

  await pressButton(/^Stop 1/);
  await pressButton('Skip stop');
  await pressControl('radio', 'Blocked');
  await pressButton('Confirm');

  await expectDestinationLatitudes(phone, [42.371, 42.373]);
  await waitFor(async () =>
    expect((await api.getSkipPage({})).items).toMatchObject([{ containerLabel: 'Bin A', reason: 'blocked' }]),
  );
});

test('Next 25 loads the second leg of 60 due containers', async () => {
  await organization.addContainers(
    Array.from({ length: 60 }, (_, index) => ({
      label: `Bin ${index + 1}`,
      lat: 42.371 + index / 1000,
      fillPct: 85,
    })),
  );
  await renderApp(organization, {
    async prepare({ route, collections }) {
      route.routeAllDue();
      for (const { id } of route.store.getState().route.pendingStops) {
        await collections.markCollected({ containerId: id, fillAtPickup: 'full', note: null });
      }
    },
  });

  await pressButton('Open route');
  await pressButton('Next 25');

  expect(await screen.findByLabelText(/^Stop 1: Bin 26,/)).toBeOnTheScreen();
  expect(screen.getByText('10 more stops after these')).toBeOnTheScreen();
});

test('the full-screen map opens a stop', async () => {
  await openRoute([BIN_A, BIN_B]);

  await pressButton('Route map');
  await pressButton('Bin B');

  expect(await screen.findByRole('heading', { name: 'Bin B' })).toBeOnTheScreen();
});

test('the coordinates are shown when no navigation app is installed', async () => {
  const { phone } = await openRoute([BIN_A]);
  phone.launcher.installedSchemes = [];

  await pressButton('Start');

  expect(await screen.findByText('42.37100, -71.11000')).toBeOnTheScreen();
});

test('a published route ends with its disposal visit', async () => {
  await organization.addContainers([BIN_A]);
  const { api, client } = await organization.signIn(organization.supervisor);
  const { data: depot } = await client.post('/sites', { name: 'Yard', kind: 'depot', ...CITY_CENTER });
  await client.post('/sites', { name: 'Transfer station', kind: 'disposal', lat: 42.39, lng: -71.11 });
  const { data: vehicle } = await client.post('/vehicles', {
    name: 'Truck 1',
    stream: 'trash',
    capacityL: 8000,
    shiftMinutes: 480,
    depotSiteId: depot.id,
    driverUserId: organization.collector.id,
  });
  const plan = await api.createPlan({ vehicleIds: [vehicle.id], timeLimitSeconds: 0.01 });
  await waitFor(async () => expect((await api.getPlan(plan.id)).status).toBe('ready'));
  await api.publishPlan(plan.id);
  const { phone } = await renderApp(organization);

  await pressButton('Open route');
  expect(await screen.findByText('Planned for Truck 1')).toBeOnTheScreen();
  await pressButton('Start');
  await pressButton('Mark collected');
  await pressButton('Confirm');
  await expectDestinationLatitudes(phone, [42.371, 42.39]);
  await pressButton('Unloaded');

  expect(await screen.findByText('Route complete')).toBeOnTheScreen();
});
