import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fillway/core';
import { describe, expect, test, vi } from 'vitest';
import { SAMPLE_PHOTO_URI } from '../../../dev/src/standIns/FakePhotoTools';
import { startTestServer } from '../../../server/tests/support/testServer';
import { ApiError } from '../../src/api/apiError';
import { offsetFromCenter, startPhone } from './support/phone';
import { addDueContainer, collectAsTeammate, listStoredItems, postReading } from './support/serverActions';

async function startScenario() {
  const server = await startTestServer();
  const container = addDueContainer(server, 'A');
  return { server, container, phone: await startPhone(server) };
}

describe('a collection', () => {
  const refusal = new ApiError('refused', 'Container was not found', 404);

  test('never returns to the Due list between the tap and the next sync', async () => {
    const { phone, container } = await startScenario();
    const dueCounts = new Set();
    phone.services.due.store.subscribe(({ dueContainers }) => dueCounts.add(dueContainers.length));

    await phone.markCollected(container);

    expect([...dueCounts]).toEqual([0]);
    expect(phone.services.queue.store.getState()).toEqual({ items: [], syncedItems: [] });
  });

  test('is confirmed as queued when the server has not answered after 3 seconds', async () => {
    const { phone, container } = await startScenario();
    vi.spyOn(phone.services.api, 'createCollection').mockReturnValue(new Promise(() => {}));
    const handleResult = vi.fn();
    void phone.markCollected(container).then(handleResult);
    await phone.waitUntilIdle();

    await phone.advanceTime(3 * SECOND_MS - 1);
    expect(phone.device.haptics.playedTypes).toEqual([]);
    await phone.advanceTime(1);
    await phone.waitUntilIdle();
    expect(handleResult.mock.calls).toMatchObject([[{ outcome: 'queued' }]]);
  });

  test('returns to the Due list when the server refuses it', async () => {
    const { phone, container } = await startScenario();
    await phone.setNetwork('offline');
    await phone.markCollected(container);
    vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(refusal);

    await phone.setNetwork('online');

    expect(phone.queueItems).toMatchObject([
      { failure: { reason: 'rejected', message: 'Container was not found' } },
    ]);
    expect(phone.dueLabels).toEqual(['A']);
  });

  test('causes a notification when it is refused in the background', async () => {
    const { phone, container } = await startScenario();
    await phone.setNetwork('offline');
    await phone.markCollected(container);
    vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(refusal);
    await phone.setForeground(false);

    await phone.setNetwork('online');

    expect(phone.notificationTitles).toEqual(['Not sent: A']);
  });

  test.each([
    [79, 'ok'],
    [80, 'collected'],
  ])(
    'that is still queued, with a later reading of %i percent, gives the status %s',
    async (fillPct, expectedStatus) => {
      const { server, phone, container } = await startScenario();
      vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(
        new ApiError('intercepted', 'Portal'),
      );
      await phone.markCollected(container);
      await phone.advanceTime(MINUTE_MS);

      await postReading(server, container, { fillPct });
      await phone.services.containers.syncContainers();

      expect(phone.findContainer(container)).toMatchObject({
        status: expectedStatus,
        lastCollection: { userName: 'Cleo Collector' },
      });
    },
  );

  test("that is still queued does not hide a teammate's later collection", async () => {
    const { server, phone, container } = await startScenario();
    vi.spyOn(phone.services.api, 'createCollection').mockRejectedValue(new ApiError('intercepted', 'Portal'));
    await phone.markCollected(container);
    await phone.advanceTime(HOUR_MS);

    await collectAsTeammate(server, [container]);
    await phone.services.containers.syncContainers();

    expect(phone.findContainer(container).lastCollection.userName).toBe('Sam Supervisor');
  });

  test('rejects and changes nothing when it cannot be persisted', async () => {
    const { phone, container } = await startScenario();
    phone.device.storage.capacityBytes = 0;

    await expect(phone.markCollected(container)).rejects.toThrow('exceeds capacityBytes');

    expect(phone.dueLabels).toEqual(['A']);
  });
});

describe('duplicates', () => {
  test('names the first crew when two crews collected offline five minutes apart', async () => {
    const { server, phone: firstPhone, container } = await startScenario();
    const secondPhone = await startPhone(server, { user: server.addUser() });
    await firstPhone.setNetwork('offline');
    await secondPhone.setNetwork('offline');
    await firstPhone.markCollected(container);
    await secondPhone.advanceTime(5 * MINUTE_MS);
    await secondPhone.markCollected(container);

    await firstPhone.setNetwork('online');
    await secondPhone.advanceTime(3 * HOUR_MS);
    await secondPhone.setNetwork('online');

    expect(secondPhone.queueItems).toMatchObject([
      { syncState: 'failed', attemptCount: 0, failure: { reason: 'duplicate', userName: 'Cleo Collector' } },
    ]);
  });

  test("returns the server's refusal to the sheet and leaves nothing to discard", async () => {
    const { server, phone, container } = await startScenario();
    await collectAsTeammate(server, [container]);

    const result = await phone.markCollected(container);

    expect(result).toEqual({
      outcome: 'refused',
      failure: { reason: 'duplicate', userName: 'Sam Supervisor' },
    });
    expect(phone.queueItems).toEqual([]);
  });

  test('refuses offline a duplicate that the cache shows', async () => {
    const { server, phone, container } = await startScenario();
    await collectAsTeammate(server, [container]);
    await phone.services.containers.syncContainers();
    await phone.setNetwork('offline');

    expect(await phone.markCollected(container)).toMatchObject({ failure: { userName: 'Sam Supervisor' } });
  });
});

describe('an undo', () => {
  test('returns a synced collection to the Due list while offline', async () => {
    const { phone, container } = await startScenario();
    const { collectionId } = await phone.markCollected(container);
    await phone.setNetwork('offline');

    await phone.services.collections.undoCollection({ containerId: container.id, collectionId });

    expect(phone.dueLabels).toEqual(['A']);
  });

  test('applies on the server although it syncs hours after the collection', async () => {
    const { phone, container } = await startScenario();
    await phone.setNetwork('offline');
    const { collectionId } = await phone.markCollected(container);
    await phone.services.collections.undoCollection({ containerId: container.id, collectionId });
    await phone.advanceTime(2 * HOUR_MS);

    await phone.setNetwork('online');

    expect(phone.queueItems).toEqual([]);
    expect(await listStoredItems(phone.server, '/containers')).toMatchObject([{ status: 'due' }]);
  });

  test('by a collector is not queued after 15 minutes', async () => {
    const { phone, container } = await startScenario();
    await phone.setNetwork('offline');
    const { collectionId } = await phone.markCollected(container);
    await phone.advanceTime(15 * MINUTE_MS + 1);

    const outcome = await phone.services.collections.undoCollection({
      containerId: container.id,
      collectionId,
    });

    expect(outcome).toBe('expired');
    expect(phone.dueLabels).toEqual([]);
  });

  test('allows a new collection at once', async () => {
    const { phone, container } = await startScenario();
    const { collectionId } = await phone.markCollected(container);
    await phone.services.collections.undoCollection({ containerId: container.id, collectionId });

    expect(await phone.markCollected(container)).toMatchObject({ outcome: 'synced' });
  });
});

describe('a report', () => {
  test('keeps its draft when the app is killed', async () => {
    const { phone, container } = await startScenario();
    phone.services.reportDrafts.updateDraft(container.id, { description: 'The wheel is' });
    await phone.services.reportDrafts.addPhoto(container.id, SAMPLE_PHOTO_URI);

    await phone.restartApp();

    const draft = phone.services.reportDrafts.store.getState().draftsByContainerId[container.id];
    expect(draft).toMatchObject({ description: 'The wheel is', photoFileNames: { length: 1 } });
  });

  test('resizes each photo to 1600 px', async () => {
    const { phone, container } = await startScenario();

    await phone.submitReport(container, 2);

    expect(phone.device.photoTools.requestedSidesPx).toEqual([1600, 1600]);
  });

  test('takes from the gallery only as many photos as still fit', async () => {
    const { phone, container } = await startScenario();
    phone.device.photoTools.gallerySelection = Array(5).fill(SAMPLE_PHOTO_URI);
    await phone.services.reportDrafts.addPhoto(container.id, SAMPLE_PHOTO_URI);

    await phone.services.reportDrafts.addGalleryPhotos(container.id);

    expect(phone.device.photoFiles.urisByFileName.size).toBe(3);
  });

  test('keeps its photos until it is synced', async () => {
    const { phone, container } = await startScenario();
    await phone.setNetwork('offline');

    await phone.submitReport(container, 2);
    expect(phone.device.photoFiles.urisByFileName.size).toBe(2);
    await phone.setNetwork('online');
    expect(phone.device.photoFiles.urisByFileName.size).toBe(0);
  });

  test('deletes its photos when it is discarded', async () => {
    const { phone, container } = await startScenario();
    await phone.setNetwork('offline');
    await phone.submitReport(container, 1);

    await phone.services.queue.discardItem(phone.queueItems[0].id);

    expect(phone.device.photoFiles.urisByFileName.size).toBe(0);
  });

  test('is sent without a photo whose file has disappeared', async () => {
    const { server, phone, container } = await startScenario();
    await phone.setNetwork('offline');
    await phone.submitReport(container, 2);
    phone.device.photoFiles.deleteFile(phone.queueItems[0].photoFileNames[0]);

    await phone.setNetwork('online');

    expect(await listStoredItems(server, '/reports')).toMatchObject([{ photoUris: { length: 1 } }]);
  });

  test('sends the confirmation of a relocation over 2 km', async () => {
    const { server, phone, container } = await startScenario();
    const { reportDrafts } = phone.services;
    const newPosition = offsetFromCenter(3000);
    reportDrafts.updateDraft(container.id, {
      type: 'relocated',
      description: 'Moved to the park',
      newPosition,
    });

    await reportDrafts.submitDraft(container.id, { isDistanceConfirmed: true });
    await phone.waitUntilIdle();

    expect(await listStoredItems(server, '/reports')).toMatchObject([
      { type: 'relocated', newLat: newPosition.lat },
    ]);
  });

  test('keeps an invalid draft out of the queue', async () => {
    const { phone, container } = await startScenario();
    const { reportDrafts } = phone.services;
    reportDrafts.updateDraft(container.id, { description: 'Short' });

    await expect(reportDrafts.submitDraft(container.id, { isDistanceConfirmed: false })).rejects.toThrow(
      'description',
    );

    expect(reportDrafts.store.getState().draftsByContainerId[container.id].description).toBe('Short');
  });
});
