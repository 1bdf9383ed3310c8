import { HOUR_MS } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../../server/tests/support/testServer';
import { listLabels, offsetFromCenter, startPhone, type PhoneOptions, type TestPhone } from './support/phone';
import { addDueContainer, listStoredItems } from './support/serverActions';

/** Starts a route and leaves the navigation app in front, where Android runs no timers. */
async function startDriving(server: TestServer) {
  const phone = await startPhone(server);
  phone.services.route.routeAllDue();
  await phone.services.trip.startRoute();
  await phone.setForeground(false);
  phone.clock.areTimersFrozen = true;
  return phone;
}

async function startScenario() {
  const server = await startTestServer();
  const containerA = addDueContainer(server, 'A', 500);
  const containerB = server.addContainer({ label: 'B', fillPct: 90, lat: 42.39, lng: -71.11 });
  return { server, containerA, containerB, phone: await startDriving(server) };
}

function listArrivedLabels(phone: TestPhone) {
  return listLabels(phone.services.trip.store.getState().arrivedStops);
}

describe('arrival', () => {
  test('begins 30 m from the stop', async () => {
    const { phone } = await startScenario();

    await phone.device.location.moveDevice(offsetFromCenter(469));
    expect(listArrivedLabels(phone)).toEqual([]);
    await phone.device.location.moveDevice(offsetFromCenter(471));
    expect(listArrivedLabels(phone)).toEqual(['A']);
  });

  test('notifies once with timers frozen, also across a new runtime', async () => {
    const { phone, containerA } = await startScenario();

    await phone.device.location.moveDevice(containerA);
    await phone.restartApp();
    await phone.device.location.moveDevice(containerA);

    expect(phone.notificationTitles).toEqual(['Arrived at A (Trash)']);
  });

  test('ignores an approximate fix', async () => {
    const { phone, containerA } = await startScenario();

    await phone.device.location.moveDevice(containerA, 2000);

    expect(listArrivedLabels(phone)).toEqual([]);
  });

  test('does not notify for a later stop that the crew passes', async () => {
    const { phone, containerB } = await startScenario();

    await phone.device.location.moveDevice(containerB);

    expect(phone.notificationTitles).toEqual([]);
  });

  test('leads to navigation to the next stop with a tap on the notification and a confirmation', async () => {
    const { phone, containerA } = await startScenario();
    await phone.device.location.moveDevice(containerA);

    phone.device.notifications.tapNotification(phone.device.notifications.shownNotifications[0]);
    const { tappedTarget } = phone.services.notifications.store.getState();
    await phone.markCollected({ id: tappedTarget.containerId });

    expect(tappedTarget.screen).toBe('markCollected');
    expect(phone.device.launcher.openedUrls.at(-1)).toBe('google.navigation:q=42.390000,-71.110000');
  });

  test('loses its notification when the stop is collected', async () => {
    const { phone, containerA } = await startScenario();
    await phone.device.location.moveDevice(containerA);

    await phone.markCollected(containerA);

    expect(phone.device.notifications.dismissedIds).toEqual(['arrival']);
  });
});

describe('containers 2 m apart', () => {
  async function arriveAtPair() {
    const server = await startTestServer();
    const trashContainer = addDueContainer(server, 'Park', 500);
    addDueContainer(server, 'Park', 502, { stream: 'recycling' });
    const phone = await startDriving(server);
    await phone.device.location.moveDevice(offsetFromCenter(471));
    return { phone, trashContainer };
  }

  test('are offered by one arrival that names their streams', async () => {
    const { phone } = await arriveAtPair();

    expect(phone.device.notifications.shownNotifications).toMatchObject([
      { title: 'Arrived at Park (Trash), Park (Recycling)', target: { screen: 'route' } },
    ]);
  });

  test('open no navigation between them', async () => {
    const { phone, trashContainer } = await arriveAtPair();

    await phone.markCollected(trashContainer);

    expect(phone.device.launcher.openedUrls).toHaveLength(1);
  });
});

describe('a skipped stop', () => {
  async function skipFirstStop() {
    const scenario = await startScenario();
    await scenario.phone.services.trip.skipStop({
      containerId: scenario.containerA.id,
      reason: 'blocked',
      note: null,
    });
    await scenario.phone.waitUntilIdle();
    return scenario;
  }

  test('stays due, and the route does not return to it', async () => {
    const { phone, containerB } = await skipFirstStop();

    await phone.markCollected(containerB);
    phone.services.route.loadNextLeg();

    expect(phone.dueLabels).toEqual(['A']);
    expect(phone.stopLabels).toEqual([]);
  });

  test('reaches supervisors with its reason', async () => {
    const { server } = await skipFirstStop();

    expect(await listStoredItems(server, '/skips')).toMatchObject([
      { containerLabel: 'A', reason: 'blocked' },
    ]);
  });

  test('is recorded although the stop left the route while the sheet was open', async () => {
    const { phone, containerA } = await startScenario();
    await phone.setNetwork('offline');
    phone.services.route.removeStop(containerA.id);

    await phone.services.trip.skipStop({ containerId: containerA.id, reason: 'unsafe', note: 'Wasp nest' });

    expect(phone.queueItems).toMatchObject([{ containerLabel: 'A', input: { note: 'Wasp nest' } }]);
  });
});

test('measures the remaining distance from the device through the stops', async () => {
  const { phone } = await startScenario();

  await phone.device.location.moveDevice(offsetFromCenter(-1000));

  expect(phone.services.trip.store.getState().remainingMeters).toBeCloseTo(3224, 0);
});

describe('navigation', () => {
  const destination = { lat: 42.5, lng: -71.25 };

  async function startWithApps(installedSchemes: string[], options?: PhoneOptions) {
    const phone = await startPhone(await startTestServer(), options);
    phone.device.launcher.installedSchemes = installedSchemes;
    return phone;
  }

  test.each([
    ['android', 'geo', 'geo:0,0?q=42.500000,-71.250000'],
    ['ios', 'maps', 'maps://?daddr=42.500000,-71.250000&dirflg=d'],
    ['ios', 'comgooglemaps', 'comgooglemaps://?daddr=42.500000,-71.250000&directionsmode=driving'],
  ])('on %s tries URLs until the %s scheme is handled', async (platform, scheme, expectedUrl) => {
    const phone = await startWithApps([scheme], { platform });

    await phone.services.guidance.openGuidance(destination);

    expect(phone.device.launcher.openedUrls).toEqual([expectedUrl]);
  });

  test('opens the app that the user chose', async () => {
    const phone = await startWithApps(['google.navigation', 'waze']);
    phone.services.preferences.updatePreferences({ navigationApp: 'waze' });

    await phone.services.guidance.openGuidance(destination);

    expect(phone.device.launcher.openedUrls).toEqual(['waze://?ll=42.500000,-71.250000&navigate=yes']);
  });

  test('shows the coordinates when no app handles any URL', async () => {
    const phone = await startWithApps([]);

    await phone.services.guidance.openGuidance(destination);

    expect(phone.services.guidance.store.getState().unhandledDestination).toEqual({ lat: 42.5, lng: -71.25 });
  });
});

describe('On shift', () => {
  test('ends at the first location event after 12 hours, with timers frozen', async () => {
    const { phone } = await startScenario();

    await phone.advanceTime(12 * HOUR_MS - 1);
    await phone.device.location.moveDevice(offsetFromCenter(10));
    expect(phone.device.location.isShiftTaskRunning).toBe(true);
    await phone.advanceTime(1);
    await phone.device.location.moveDevice(offsetFromCenter(20));
    expect(phone.device.location.isShiftTaskRunning).toBe(false);
  });

  test('ends at sign-out and stays off at the next sign-in', async () => {
    const { server, phone } = await startScenario();

    await phone.app.session.signOut();
    await phone.signIn(server.collector);

    expect(phone.device.location.isShiftTaskRunning).toBe(false);
    expect(phone.services.shift.store.getState().endsAt).toBeNull();
  });

  test('ends when the location permission is revoked', async () => {
    const { phone } = await startScenario();

    phone.device.location.permissionStatus = 'denied';
    await phone.setForeground(true);

    expect(phone.services.shift.store.getState().endsAt).toBeNull();
  });

  test('cannot start without the location permission', async () => {
    const phone = await startPhone(await startTestServer());
    phone.device.location.permissionStatus = 'denied';

    expect(await phone.services.shift.startShift()).toBe('location_unavailable');
  });

  test('restarts its task when location services are switched on again', async () => {
    const { phone } = await startScenario();
    Object.assign(phone.device.location, { isEnabled: false, isShiftTaskRunning: false });
    await phone.setForeground(true);

    phone.device.location.isEnabled = true;
    await phone.setForeground(true);

    expect(phone.device.location.isShiftTaskRunning).toBe(true);
  });
});
