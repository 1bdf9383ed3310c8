import { createStore } from 'zustand/vanilla';
import {
  isRetryable,
  queueItemSchema,
  type QueueItem,
  type QueuePayload,
  type QueueState,
} from '../../stores/queueStore';
import { createSerialTask, ignoreError } from '../asyncTasks';
import { createEmitter, type Emitter } from '../emitter';
import { getUserKey } from '../storage/storageKeys';
import { listKeys, readValue, serializeValue } from '../storage/storedValue';
import type { QueueService } from '../types';
import type { UserContext } from '../userContext';
import { attemptItem, computeRemainingDelayMs } from './queueAttempt';

export interface Queue extends QueueService {
  /** Resolves once the item is persisted. Rejects, queueing nothing, when it is invalid or cannot be. */
  enqueueItem(payload: QueuePayload, containerLabel: string): Promise<void>;
  findItem(itemId: string): QueueItem | undefined;
  /** Sends pending items in order until none is left or the first one has to wait. */
  sendDueItems(): Promise<void>;
  /** Sends without waiting for the current retry delay. */
  resumeSending(): Promise<void>;
  /** Also retries the items that failed because the server was unreachable. */
  handleServerReachable(): Promise<void>;
  /** Reports each item that becomes synced or failed. */
  onItemSettled: Emitter<QueueItem>['subscribe'];
}

const FIRST_ATTEMPT = { syncState: 'pending', attemptCount: 0, nextAttemptAt: null, failure: null } as const;

function buildState(itemsById: Map<string, QueueItem>): QueueState {
  const items = [...itemsById.values()].sort((item, other) => item.sequenceNumber - other.sequenceNumber);
  return {
    items: items.filter((item) => item.syncState !== 'synced'),
    syncedItems: items.filter((item) => item.syncState === 'synced'),
  };
}

/** Each item has its own key, so no write and no damaged value can cost another item. */
export async function loadQueue(context: UserContext): Promise<Queue> {
  const { storage, dependencies } = context;
  const keyPrefix = getUserKey(context.userId, 'queue/');
  const keys = await listKeys(storage, keyPrefix);
  const storedItems = await Promise.all(keys.map((key) => readValue(storage, key, queueItemSchema)));
  const itemsById = new Map(storedItems.filter((item) => item !== null).map((item) => [item.id, item]));
  let lastSequenceNumber = Math.max(0, ...[...itemsById.values()].map((item) => item.sequenceNumber));

  const store = createStore(() => buildState(itemsById));
  const settledItems = createEmitter<QueueItem>();
  const sendDueItems = createSerialTask(sendItemsInOrder);
  const retryDeadline = context.scheduler.createDeadline(sendDueItems);

  async function updateItem(item: QueueItem): Promise<void> {
    itemsById.set(item.id, item);
    store.setState(buildState(itemsById));
    // A lost update only causes a repeated request, which the server recognises by its id.
    await storage.setItem(keyPrefix + item.id, serializeValue(item)).catch(ignoreError);
  }

  async function sendItemsInOrder(): Promise<void> {
    while (!context.isDisposed() && dependencies.network.isConnected()) {
      const item = store.getState().items.find(({ syncState }) => syncState === 'pending');
      if (item === undefined) return;
      const delayMs = computeRemainingDelayMs(item, dependencies.clock.getTimeMs());
      if (delayMs > 0) return retryDeadline.schedule(delayMs);

      const attemptedItem = await attemptItem(context, item);
      const wasDiscarded = !itemsById.has(item.id);
      if (context.isDisposed() || wasDiscarded) continue;
      await updateItem(attemptedItem);
      if (attemptedItem.syncState !== 'pending') settledItems.emit(attemptedItem);
    }
  }

  async function retryItems(isSelected: (item: QueueItem) => boolean): Promise<void> {
    const updates = store.getState().items.map((item) => {
      if (isRetryable(item) && isSelected(item)) return updateItem({ ...item, ...FIRST_ATTEMPT });
      return item.nextAttemptAt === null ? null : updateItem({ ...item, nextAttemptAt: null });
    });
    await Promise.all(updates);
    await sendDueItems();
  }

  return {
    store,
    sendDueItems,
    onItemSettled: settledItems.subscribe,
    findItem: (itemId) => itemsById.get(itemId),
    retryItem: (itemId) => retryItems(({ id }) => id === itemId),
    retryAllItems: () => retryItems(() => true),
    resumeSending: () => retryItems(() => false),
    handleServerReachable: () => retryItems(({ failure }) => failure?.reason === 'unreachable'),

    async enqueueItem(payload, containerLabel) {
      lastSequenceNumber += 1;
      const item = queueItemSchema.parse({
        ...payload,
        ...FIRST_ATTEMPT,
        id: payload.input.id,
        sequenceNumber: lastSequenceNumber,
        containerLabel,
        queuedAt: context.clock.getNow().toISOString(),
      });
      await storage.setItem(keyPrefix + item.id, serializeValue(item));
      itemsById.set(item.id, item);
      store.setState(buildState(itemsById));
      void sendDueItems();
    },

    async discardItem(itemId) {
      const item = itemsById.get(itemId);
      itemsById.delete(itemId);
      store.setState(buildState(itemsById));
      await storage.removeItem(keyPrefix + itemId);
      const photoFileNames = item?.kind === 'report' ? item.photoFileNames : [];
      for (const fileName of photoFileNames) dependencies.photoFiles.deleteFile(fileName);
      void sendDueItems();
    },
  };
}
