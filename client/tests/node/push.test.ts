import { MINUTE_MS, SECOND_MS } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import { offsetFromCenter, startPhone, waitUntil, type PhoneOptions, type TestPhone } from './support/phone';
import { addDueContainers, collectAsTeammate, listStoredItems, postReading } from './support/serverActions';

async function startScenario(options?: PhoneOptions) {
  const server = await startTestServer();
  const containers = addDueContainers(server, 7);
  return { server, containers, phone: await startPhone(server, options) };
}

describe('on shift with timers frozen', () => {
  async function startFrozenScenario(options: PhoneOptions = { hasRealPush: true }) {
    const scenario = await startScenario(options);
    await scenario.phone.services.shift.startShift();
    await scenario.phone.setForeground(false);
    scenario.phone.clock.areTimersFrozen = true;
    return scenario;
  }

  async function emitLocationEvent(phone: TestPhone, delayMs: number) {
    await phone.advanceTime(delayMs);
    await phone.device.location.moveDevice(offsetFromCenter(10));
  }

  test('a location event reconnects the socket and catches up without repeats', async () => {
    const { server, phone, containers } = await startFrozenScenario();
    await collectAsTeammate(server, [containers[0]]);
    await waitUntil(() => phone.notificationTitles.length === 1);
    await phone.setNetwork('unreachable');
    await collectAsTeammate(server, [containers[1]]);
    await phone.setNetwork('online');

    await emitLocationEvent(phone, 10 * SECOND_MS);
    await waitUntil(() => phone.subscriptionCount === 2);
    await collectAsTeammate(server, [containers[2]]);
    await waitUntil(() => phone.notificationTitles.includes('C3 collected'));

    expect(phone.notificationTitles).toEqual(['C1 collected', 'C2 collected', 'C3 collected']);
  });

  test('a socket that has been silent for 55 seconds is replaced', async () => {
    const { phone } = await startFrozenScenario({});

    await emitLocationEvent(phone, 55 * SECOND_MS);

    expect(phone.subscriptionCount).toBe(2);
  });

  test('a heartbeat keeps the socket', async () => {
    const { phone } = await startFrozenScenario({});
    await phone.advanceTime(25 * SECOND_MS);
    phone.device.fakePush.emitEvent({ type: 'heartbeat' });

    await emitLocationEvent(phone, 54 * SECOND_MS);

    expect(phone.subscriptionCount).toBe(1);
  });

  test('the queue keeps draining', async () => {
    const { server, phone, containers } = await startFrozenScenario();
    await phone.setNetwork('unreachable');
    await phone.markCollected(containers[0]);
    await phone.setNetwork('online');

    await emitLocationEvent(phone, 30 * SECOND_MS);

    expect(await listStoredItems(server, '/collections')).toHaveLength(1);
  });

  test('a runtime that starts for one location event has caught up when the task ends', async () => {
    const { server, phone, containers } = await startFrozenScenario();
    phone.app.dispose();
    await collectAsTeammate(server, [containers[0]]);

    void phone.restartApp();
    await phone.device.location.moveDevice(offsetFromCenter(10));

    expect(phone.notificationTitles).toEqual(['C1 collected']);
  });
});

describe('off shift', () => {
  async function runTaskAfterCollections(collectionCount: number, prepareServer = async (_scenario) => {}) {
    const scenario = await startScenario({ hasRealPush: true });
    const { server, phone, containers } = scenario;
    await phone.setForeground(false);
    await phone.restartApp();
    await prepareServer(scenario);
    await collectAsTeammate(server, containers.slice(0, collectionCount));
    await phone.app.runBackgroundSync();
    return phone;
  }

  test('the background task displays five missed notifications one by one, without a socket', async () => {
    const phone = await runTaskAfterCollections(5);

    expect(phone.notificationTitles).toHaveLength(5);
    expect(phone.subscriptionCount).toBe(1);
  });

  test('six missed notifications become one summary', async () => {
    const phone = await runTaskAfterCollections(6);

    expect(phone.notificationTitles).toEqual(['6 updates while you were away']);
  });

  test('a fire alert is never folded into the summary', async () => {
    const phone = await runTaskAfterCollections(6, async ({ server, containers }) => {
      const rule = {
        name: 'Fire',
        eventType: 'high_temperature',
        scopeType: 'all',
        recipients: ['container_team'],
      };
      await (await server.signIn('supervisor')).post('/alert-rules').send(rule).expect(201);
      server.advanceTime(MINUTE_MS);
      await postReading(server, containers[6], { fillPct: 90, temperatureC: 85 });
    });

    expect(phone.device.notifications.shownNotifications).toMatchObject([
      { title: '6 updates while you were away', channel: 'collections' },
      { title: 'Fire risk', body: 'C7: 85 °C', channel: 'alerts' },
    ]);
  });
});

describe('container syncs', () => {
  async function countSyncs(phone: TestPhone, durationMs: number) {
    phone.requests.length = 0;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 5 * SECOND_MS) {
      await phone.advanceTime(5 * SECOND_MS);
      phone.device.fakePush.emitEvent({ type: 'containers_changed' });
      await phone.waitUntilIdle();
    }
    return phone.listRequests('GET /containers').length;
  }

  test('follow constant changes four times a minute in the foreground', async () => {
    const { phone } = await startScenario();

    expect(await countSyncs(phone, MINUTE_MS)).toBe(4);
  });

  test('follow constant changes twice in ten minutes in the background', async () => {
    const { phone } = await startScenario();
    await phone.setForeground(false);

    expect(await countSyncs(phone, 10 * MINUTE_MS)).toBe(2);
  });

  test('fetch a throttled change when the interval ends', async () => {
    const { phone } = await startScenario();
    await countSyncs(phone, 10 * SECOND_MS);

    await phone.advanceTime(10 * SECOND_MS);

    expect(phone.listRequests('GET /containers')).toHaveLength(2);
  });

  test('are not throttled for a notification', async () => {
    const { phone } = await startScenario();
    await countSyncs(phone, 5 * SECOND_MS);

    phone.device.fakePush.emitNotification({ type: 'alert_summary', data: { alertCount: 6 } });
    await phone.waitUntilIdle();

    expect(phone.listRequests('GET /containers')).toHaveLength(2);
  });
});

test('invalidates the alert feed when an alert arrives', async () => {
  const { phone } = await startScenario();
  phone.services.queryClient.setQueryData(['alerts'], []);

  phone.device.fakePush.emitNotification({ type: 'alert_summary', data: { alertCount: 6 } });

  expect(phone.services.queryClient.getQueryState(['alerts']).isInvalidated).toBe(true);
});

test('displays a notification once when the channel repeats it', async () => {
  const { phone } = await startScenario();
  const notification = {
    id: 7,
    at: '2026-03-02T12:00:00.000Z',
    type: 'alert_summary',
    data: { alertCount: 6 },
  };

  phone.device.fakePush.emitEvent({ type: 'notification', notification });
  phone.device.fakePush.emitEvent({ type: 'notification', notification });
  await phone.waitUntilIdle();

  expect(phone.notificationTitles).toEqual(['6 new alerts']);
});

test('lowers its cursor to that of a server that was restored from a backup', async () => {
  const { phone } = await startScenario();
  const notification = {
    id: 900,
    at: '2026-03-02T12:00:00.000Z',
    type: 'alert_summary',
    data: { alertCount: 6 },
  };
  phone.device.fakePush.emitEvent({ type: 'notification', notification });

  phone.device.fakePush.emitEvent({ type: 'subscribed', lastId: 0 });
  phone.device.fakePush.emitNotification({ type: 'alert_summary', data: { alertCount: 7 } });
  await phone.waitUntilIdle();

  expect(phone.notificationTitles).toEqual(['6 new alerts', '7 new alerts']);
});

test('keeps the target of the tap that launched the app', async () => {
  const { phone } = await startScenario();
  phone.device.notifications.launchTarget = { screen: 'report', reportId: 'report-1' };

  await phone.restartApp();

  expect(phone.services.notifications.store.getState().tappedTarget).toEqual({
    screen: 'report',
    reportId: 'report-1',
  });
});

test('signs out when the server closes the socket of a disabled user', async () => {
  const { server, phone } = await startScenario({ hasRealPush: true });
  const supervisor = await server.signIn('supervisor');

  await supervisor.patch(`/users/${server.collector.id}`).send({ isDisabled: true }).expect(200);

  await expect.poll(() => phone.services).toBeNull();
});
