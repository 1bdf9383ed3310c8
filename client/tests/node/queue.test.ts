import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fillway/core';
import { describe, expect, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../server/tests/support/temporaryDirectory';
import { startTestServer } from '../../../server/tests/support/testServer';
import { ApiError } from '../../src/api/apiError';
import { startPhone, waitUntil, type PhoneOptions, type TestPhone } from './support/phone';
import { addDueContainer, expireSessions, listStoredItems } from './support/serverActions';

async function startScenario(options?: PhoneOptions) {
  const server = await startTestServer();
  const containerA = addDueContainer(server, 'A', 100);
  const containerB = addDueContainer(server, 'B', 200);
  return { server, containerA, containerB, phone: await startPhone(server, options) };
}

/** Each step is as long as the longest retry delay. Its heartbeat prevents a reconnect, which also retries. */
async function runRetries(phone: TestPhone, retryCount: number) {
  phone.clock.areTimersFrozen = phone.device.fakePush.isConnected;
  for (let index = 0; index < retryCount; index++) {
    await phone.advanceTime(4 * MINUTE_MS);
    if (phone.device.fakePush.isConnected) phone.device.fakePush.emitEvent({ type: 'heartbeat' });
    await phone.waitUntilIdle();
  }
  phone.clock.areTimersFrozen = false;
}

describe('delivery', () => {
  test('stores a report, its photos and its notification once when the first response is lost', async () => {
    const { server, phone, containerA } = await startScenario();
    await phone.setNetwork('response_loss');
    await phone.submitReport(containerA, 2);

    await phone.setNetwork('online');
    await runRetries(phone, 1);

    expect(phone.listRequests('POST /reports')).toHaveLength(2);
    expect(await listStoredItems(server, '/reports')).toMatchObject([{ photoUris: { length: 2 } }]);
    expect(await listStoredItems(server, '/notifications?afterId=0')).toHaveLength(1);
  });

  test('counts no attempt during a day in airplane mode', async () => {
    const { phone, containerA } = await startScenario();
    await phone.setNetwork('offline');
    await phone.markCollected(containerA);

    await phone.advanceTime(DAY_MS);

    expect(phone.queueItems).toMatchObject([{ syncState: 'pending', attemptCount: 0, nextAttemptAt: null }]);
  });

  test('sends items in their order after a restart and a reconnect', async () => {
    const { phone, containerA, containerB } = await startScenario();
    await phone.setNetwork('offline');
    await phone.submitReport(containerA);
    await phone.restartApp();
    await phone.markCollected(containerB);
    const { storage } = phone.device;
    storage.getAllKeys = async () => [...storage.values.keys()].reverse();
    await phone.restartApp();

    await phone.setNetwork('online');

    const routes = phone.requests
      .map(({ route }) => route)
      .filter((route) => /reports|collections/.test(route));
    expect(routes).toEqual(['POST /reports', 'POST /collections']);
  });

  test('stores both collections of a container that one crew emptied six hours apart offline', async () => {
    const { server, phone, containerA } = await startScenario();
    await phone.setNetwork('offline');
    await phone.markCollected(containerA);
    await phone.advanceTime(6 * HOUR_MS);
    await phone.markCollected(containerA);
    await phone.advanceTime(3 * HOUR_MS);

    await phone.setNetwork('online');

    expect(await listStoredItems(server, '/collections')).toMatchObject([
      { at: '2026-03-02T18:00:00.000Z' },
      { at: '2026-03-02T12:00:00.000Z' },
    ]);
  });

  test('sends an item once after the app is killed between the tap and the response', async () => {
    const { server, phone, containerA } = await startScenario();
    const request = vi.spyOn(phone.services.api, 'createCollection').mockReturnValue(new Promise(() => {}));
    void phone.markCollected(containerA);
    await waitUntil(() => request.mock.calls.length === 1);

    await phone.restartApp();

    expect(await listStoredItems(server, '/collections')).toHaveLength(1);
    expect(phone.listRequests('POST /collections')).toHaveLength(1);
  });

  test('keeps an item pending while a captive portal answers', async () => {
    const { phone, containerA } = await startScenario();
    await phone.setNetwork('captive_portal');

    await phone.markCollected(containerA);
    await runRetries(phone, 6);

    expect(phone.queueItems).toMatchObject([{ syncState: 'pending', attemptCount: 0 }]);
  });

  test('uploads queued photos after an update has moved the app directory', async () => {
    const rootDirectory = createTemporaryDirectory();
    let photoDirectory = `${rootDirectory}/version-1`;
    mkdirSync(photoDirectory);
    const photoFiles = {
      importFile: async (uri, name) =>
        writeFileSync(`${photoDirectory}/${name}`, uri.split(',')[1], 'base64'),
      getUri: (name) => `file://${photoDirectory}/${name}`,
      hasFile: (name) => existsSync(`${photoDirectory}/${name}`),
      deleteFile: (name) => rmSync(`${photoDirectory}/${name}`),
    };
    const { server, phone, containerA } = await startScenario({
      prepareDevice: (device) => Object.assign(device, { photoFiles }),
    });
    await phone.setNetwork('offline');
    await phone.submitReport(containerA, 2);

    photoDirectory = `${rootDirectory}/version-2`;
    renameSync(`${rootDirectory}/version-1`, photoDirectory);
    await phone.restartApp();
    await phone.setNetwork('online');

    expect(await listStoredItems(server, '/reports')).toMatchObject([{ photoUris: { length: 2 } }]);
  });
});

describe('a shared phone', () => {
  async function switchUserWithQueuedItems() {
    const { server, phone, containerA, containerB } = await startScenario();
    await phone.setNetwork('offline');
    await phone.markCollected(containerA);
    await phone.markCollected(containerB);
    await phone.submitReport(containerA);
    expireSessions(server);
    await phone.setNetwork('online');
    await phone.signIn(server.addUser());
    return { server, phone };
  }

  test("neither sends nor shows an expired session's items to the next user", async () => {
    const { server, phone } = await switchUserWithQueuedItems();

    expect(phone.queueItems).toEqual([]);
    expect(phone.dueLabels).toEqual(['A', 'B']);
    expect(await listStoredItems(server, '/collections')).toEqual([]);
    expect(await listStoredItems(server, '/reports')).toEqual([]);
  });

  test('sends the items when their author signs in again', async () => {
    const { server, phone } = await switchUserWithQueuedItems();

    await phone.app.session.signOut();
    await phone.signIn(server.collector);

    const author = { userName: 'Cleo Collector' };
    expect(await listStoredItems(server, '/collections')).toMatchObject([author, author]);
    expect(await listStoredItems(server, '/reports')).toMatchObject([author]);
  });
});

describe('retries', () => {
  async function startFailingCollection(error: ApiError) {
    const scenario = await startScenario();
    const request = vi.spyOn(scenario.phone.services.api, 'createCollection').mockRejectedValue(error);
    await scenario.phone.markCollected(scenario.containerA);
    return { ...scenario, request };
  }

  const networkError = new ApiError('unreachable', 'Network Error');
  const serverError = new ApiError('unavailable', 'Internal error', 500);
  const proxyError = new ApiError('unavailable', 'Bad gateway', 502);

  test('waits between 15 and 30 seconds before the second attempt', async () => {
    const { phone, request } = await startFailingCollection(networkError);

    await phone.advanceTime(15 * SECOND_MS - 1);
    expect(request).toHaveBeenCalledTimes(1);
    await phone.advanceTime(15 * SECOND_MS + 1);
    expect(request).toHaveBeenCalledTimes(2);
  });

  test('waits at least 2 minutes before the fifth attempt', async () => {
    const { phone } = await startFailingCollection(networkError);

    await runRetries(phone, 3);

    const delayMs = Date.parse(phone.queueItems[0].nextAttemptAt) - phone.clock.getTimeMs();
    expect(delayMs).toBeGreaterThanOrEqual(2 * MINUTE_MS);
  });

  test('fails an item at its fifth failed attempt', async () => {
    const { phone } = await startFailingCollection(serverError);

    await runRetries(phone, 6);

    expect(phone.queueItems).toMatchObject([
      { syncState: 'failed', attemptCount: 5, failure: { reason: 'server_error' } },
    ]);
  });

  test('counts no attempt for a 401', async () => {
    const { phone } = await startFailingCollection(new ApiError('refused', 'Unauthorized', 401));

    expect(phone.queueItems).toMatchObject([{ syncState: 'pending', attemptCount: 0 }]);
  });

  test('counts no attempt when the network disappears during the request', async () => {
    const { phone, containerA } = await startScenario();
    vi.spyOn(phone.services.api, 'createCollection').mockImplementation(async () => {
      phone.device.network.setCondition('offline');
      throw networkError;
    });

    await phone.markCollected(containerA);

    expect(phone.queueItems).toMatchObject([{ syncState: 'pending', attemptCount: 0 }]);
  });

  test('holds later items back only until the first one has failed', async () => {
    const { phone, containerB } = await startFailingCollection(serverError);

    await phone.submitReport(containerB);
    expect(phone.listRequests('POST /reports')).toHaveLength(0);
    await runRetries(phone, 4);
    expect(phone.listRequests('POST /reports')).toHaveLength(1);
  });

  test('keeps a container off the Due list while its failed collection can be retried', async () => {
    const { phone } = await startFailingCollection(serverError);

    await runRetries(phone, 4);

    expect(phone.dueLabels).toEqual(['B']);
  });

  test('sends a failed item on Retry', async () => {
    const { server, phone, request } = await startFailingCollection(serverError);
    await runRetries(phone, 4);
    request.mockRestore();

    await phone.services.queue.retryItem(phone.queueItems[0].id);

    expect(await listStoredItems(server, '/collections')).toHaveLength(1);
  });

  test.each([
    { error: networkError, isRetried: true },
    { error: proxyError, isRetried: true },
    { error: serverError, isRetried: false },
  ])(
    'after $error.message, retries a failed item at the next push connection: $isRetried',
    async ({ error, isRetried }) => {
      const { phone, request } = await startFailingCollection(error);
      await runRetries(phone, 4);
      request.mockRestore();

      phone.device.fakePush.emitEvent({ type: 'disconnected', isSessionEnded: false });
      await phone.advanceTime(2 * SECOND_MS);

      expect(phone.listRequests('POST /collections').length > 0).toBe(isRetried);
    },
  );
});
