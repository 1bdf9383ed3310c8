import { HOUR_MS, MINUTE_MS } from '@fillway/core';
import { describe, expect, test, vi } from 'vitest';
import { ApiError } from '../../src/api/apiError';
import { startWithDueContainer } from './support/scenarios';
import { listStoredItems } from './support/serverActions';

describe('an undo', () => {
  test('returns a synced collection to the Due list while offline', async () => {
    const { phone, container } = await startWithDueContainer();
    const { collectionId } = await phone.markCollected(container);
    await phone.setNetwork('offline');

    await phone.services.collections.undoCollection({ containerId: container.id, collectionId });

    expect(phone.dueLabels).toEqual(['A']);
  });

  test('applies on the server although it syncs hours after the collection', async () => {
    const { phone, container } = await startWithDueContainer();
    await phone.setNetwork('offline');
    const { collectionId } = await phone.markCollected(container);
    await phone.services.collections.undoCollection({ containerId: container.id, collectionId });
    await phone.advanceTime(2 * HOUR_MS);

    await phone.setNetwork('online');

    expect(phone.queueItems).toEqual([]);
    expect(await listStoredItems(phone.server, '/containers')).toMatchObject([{ status: 'due' }]);
  });

  test('by a collector is not queued after 15 minutes', async () => {
    const { phone, container } = await startWithDueContainer();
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

  test('of a synced collection is refused offline after 15 minutes', async () => {
    const { phone, container } = await startWithDueContainer();
    const { collectionId } = await phone.markCollected(container);
    await phone.setNetwork('offline');
    await phone.advanceTime(15 * MINUTE_MS + 1);

    const outcome = await phone.services.collections.undoCollection({
      containerId: container.id,
      collectionId,
    });

    expect(outcome).toBe('expired');
  });

  test('allows a new collection at once', async () => {
    const { phone, container } = await startWithDueContainer();
    const { collectionId } = await phone.markCollected(container);
    await phone.services.collections.undoCollection({ containerId: container.id, collectionId });

    expect(await phone.markCollected(container)).toMatchObject({ outcome: 'synced' });
  });
});

describe('an undo of a collection that the server fails to store', () => {
  async function startFailingCollection() {
    const { server, phone, container } = await startWithDueContainer();
    const request = vi
      .spyOn(phone.services.api, 'createCollection')
      .mockRejectedValue(new ApiError('unavailable', 'Internal error', 500));
    const { collectionId } = await phone.markCollected(container);
    return { server, phone, request, undoInput: { containerId: container.id, collectionId } };
  }

  test('keeps the container due after the undo has synced', async () => {
    const { phone, undoInput } = await startFailingCollection();
    await phone.services.collections.undoCollection(undoInput);

    await phone.runRetries(4);

    expect(phone.dueLabels).toEqual(['A']);
  });

  test('applies on the server when the collection is retried', async () => {
    const { server, phone, request, undoInput } = await startFailingCollection();
    await phone.services.collections.undoCollection(undoInput);
    await phone.runRetries(4);
    request.mockRestore();

    await phone.services.queue.retryAllItems();
    await phone.waitUntilIdle();

    expect(phone.services.queue.store.getState()).toEqual({ items: [], syncedItems: [] });
    expect(await listStoredItems(server, '/containers')).toMatchObject([{ status: 'due' }]);
  });

  test('is refused after 15 minutes, when the server would accept and then ignore it', async () => {
    const { phone, undoInput } = await startFailingCollection();
    await phone.runRetries(4);

    expect(await phone.services.collections.undoCollection(undoInput)).toBe('expired');
  });
});
