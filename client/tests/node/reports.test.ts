import { describe, expect, test } from 'vitest';
import { SAMPLE_PHOTO_URI } from '../../../dev/src/standIns/FakePhotoTools';
import { offsetFromCenter } from './support/phone';
import { startWithDueContainer } from './support/scenarios';
import { listStoredItems } from './support/serverActions';

describe('a report', () => {
  test('keeps its draft when the app is killed', async () => {
    const { phone, container } = await startWithDueContainer();
    phone.services.reportDrafts.updateDraft(container.id, { description: 'The wheel is' });
    await phone.services.reportDrafts.addPhoto(container.id, SAMPLE_PHOTO_URI);

    await phone.restartApp();

    const draft = phone.services.reportDrafts.store.getState().draftsByContainerId[container.id];
    expect(draft).toMatchObject({ description: 'The wheel is', photoFileNames: { length: 1 } });
  });

  test('resizes each photo to 1600 px', async () => {
    const { phone, container } = await startWithDueContainer();

    await phone.submitReport(container, 2);

    expect(phone.device.photoTools.requestedSidesPx).toEqual([1600, 1600]);
  });

  test('takes from the gallery only as many photos as still fit', async () => {
    const { phone, container } = await startWithDueContainer();
    phone.device.photoTools.gallerySelection = Array(5).fill(SAMPLE_PHOTO_URI);
    await phone.services.reportDrafts.addPhoto(container.id, SAMPLE_PHOTO_URI);

    await phone.services.reportDrafts.addGalleryPhotos(container.id);

    expect(phone.device.photoFiles.urisByFileName.size).toBe(3);
  });

  test('refuses a fourth photo', async () => {
    const { phone, container } = await startWithDueContainer();

    await expect(phone.submitReport(container, 4)).rejects.toThrow('already has 3 photos');
  });

  test('has no draft after the app is killed between queueing it and removing the draft', async () => {
    const { server, phone, container } = await startWithDueContainer();
    const { storage } = phone.device;
    const draftsKey = `user/${server.collector.id}/reportDrafts`;
    phone.services.reportDrafts.updateDraft(container.id, { description: 'The lid is broken' });
    await phone.setNetwork('offline');
    const storedDrafts = await storage.getItem(draftsKey);
    await phone.submitReport(container);

    await storage.setItem(draftsKey, storedDrafts);
    await phone.restartApp();

    expect(phone.services.reportDrafts.store.getState().draftsByContainerId).toEqual({});
  });

  test('of damage omits a position that was chosen for a relocation', async () => {
    const { phone, container } = await startWithDueContainer();
    await phone.setNetwork('offline');
    phone.services.reportDrafts.updateDraft(container.id, {
      type: 'damaged',
      newPosition: offsetFromCenter(50),
    });

    await phone.submitReport(container);

    expect(phone.queueItems).toMatchObject([{ input: { newLat: null, newLng: null } }]);
  });

  test('keeps its photos until it is synced', async () => {
    const { phone, container } = await startWithDueContainer();
    await phone.setNetwork('offline');

    await phone.submitReport(container, 2);
    expect(phone.device.photoFiles.urisByFileName.size).toBe(2);
    await phone.setNetwork('online');
    expect(phone.device.photoFiles.urisByFileName.size).toBe(0);
  });

  test('deletes its photos when it is discarded', async () => {
    const { phone, container } = await startWithDueContainer();
    await phone.setNetwork('offline');
    await phone.submitReport(container, 1);

    await phone.services.queue.discardItem(phone.queueItems[0].id);

    expect(phone.device.photoFiles.urisByFileName.size).toBe(0);
  });

  test('is sent without a photo whose file has disappeared', async () => {
    const { server, phone, container } = await startWithDueContainer();
    await phone.setNetwork('offline');
    await phone.submitReport(container, 2);
    phone.device.photoFiles.deleteFile(phone.queueItems[0].photoFileNames[0]);

    await phone.setNetwork('online');

    expect(await listStoredItems(server, '/reports')).toMatchObject([{ photoUris: { length: 1 } }]);
  });

  test('sends the confirmation of a relocation over 2 km', async () => {
    const { server, phone, container } = await startWithDueContainer();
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
    const { phone, container } = await startWithDueContainer();
    const { reportDrafts } = phone.services;
    reportDrafts.updateDraft(container.id, { description: 'Short' });

    await expect(reportDrafts.submitDraft(container.id, { isDistanceConfirmed: false })).rejects.toThrow(
      'description',
    );

    expect(reportDrafts.store.getState().draftsByContainerId[container.id].description).toBe('Short');
  });
});
