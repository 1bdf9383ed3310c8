import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { DAY_MS, HOUR_MS } from '@fillway/core';
import { describe, expect, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../server/tests/support/temporaryDirectory';
import { startTestServer } from '../../../server/tests/support/testServer';
import { startPhone, waitUntil, type PhoneOptions } from './support/phone';
import { addDueContainer, expireSessions, listStoredItems } from './support/serverActions';

async function startScenario(options?: PhoneOptions) {
  const server = await startTestServer();
  const containerA = addDueContainer(server, 'A', 100);
  const containerB = addDueContainer(server, 'B', 200);
  return { server, containerA, containerB, phone: await startPhone(server, options) };
}

describe('delivery', () => {
  test('stores a report, its photos and its notification once when the first response is lost', async () => {
    const { server, phone, containerA } = await startScenario();
    await phone.setNetwork('response_loss');
    await phone.submitReport(containerA, 2);

    await phone.setNetwork('online');
    await phone.runRetries(1);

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
    await phone.runRetries(6);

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
