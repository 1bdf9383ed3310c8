import { canUndoCollection, isDuplicateCollection, SECOND_MS, type Collection } from '@fillway/core';
import type { AccountState } from '../../stores/accountStore';
import { selectContainer, type ContainerState, type LocalContainer } from '../../stores/containerStore';
import type { QueueFailure } from '../../stores/queueStore';
import { ignoreError } from '../asyncTasks';
import type { Trip } from '../route/tripService';
import type { CollectionResult, CollectionService, Store } from '../types';
import type { UserContext } from '../userContext';
import type { Queue } from './queueService';

/** How long the sheet waits for the server, so that a refusal appears in the sheet. */
const RESPONSE_TIMEOUT_MS = 3 * SECOND_MS;

interface CollectionInputs {
  accountStore: Store<AccountState>;
  containerStore: Store<ContainerState>;
  queue: Queue;
  trip: Trip;
}

export function createCollectionService(
  { clock, scheduler, dependencies, userId }: UserContext,
  { accountStore, containerStore, queue, trip }: CollectionInputs,
): CollectionService {
  function findContainer(containerId: string): LocalContainer | undefined {
    return selectContainer(containerStore.getState(), containerId);
  }

  function findCollection(
    containerId: string,
    collectionId: string,
  ): Pick<Collection, 'userId' | 'at'> | null {
    const item = queue.findItem(collectionId);
    if (item?.kind === 'collection') return { userId, at: item.input.at };
    const lastCollection = findContainer(containerId)?.lastCollection;
    return lastCollection?.id === collectionId ? lastCollection : null;
  }

  /** A stop of a published route can be missing from a partial cache. */
  function getLabel(containerId: string): string {
    return (findContainer(containerId) ?? trip.findPendingStop(containerId))?.label ?? '';
  }

  function reportRefusal(failure: QueueFailure): CollectionResult {
    dependencies.haptics.playFeedback('warning');
    return { outcome: 'refused', failure };
  }

  return {
    async markCollected({ containerId, fillAtPickup, note }) {
      const at = clock.getNow().toISOString();
      const lastCollection = findContainer(containerId)?.lastCollection;
      if (lastCollection && isDuplicateCollection(at, lastCollection.at)) {
        return reportRefusal({ reason: 'duplicate', userName: lastCollection.userName });
      }

      const stop = trip.findPendingStop(containerId);
      const input = { id: dependencies.createUuid(), containerId, at, fillAtPickup, note };
      await queue.enqueueItem({ kind: 'collection', input }, getLabel(containerId));
      await scheduler.waitAtMost(queue.sendDueItems(), RESPONSE_TIMEOUT_MS);

      const item = queue.findItem(input.id);
      if (item?.failure) {
        // The sheet shows the refusal, so the user need not discard it on the Sync screen as well.
        await queue.discardItem(item.id).catch(ignoreError);
        return reportRefusal(item.failure);
      }
      dependencies.haptics.playFeedback('success');
      if (stop !== undefined) await trip.leaveStop(stop);
      return { outcome: item?.syncState === 'pending' ? 'queued' : 'synced', collectionId: input.id };
    },

    async undoCollection({ containerId, collectionId }) {
      const now = clock.getNow();
      const collection = findCollection(containerId, collectionId);
      // The server cannot refuse a late undo that reaches it before its collection; it would only ignore it.
      if (collection && !canUndoCollection(collection, accountStore.getState().user, now)) return 'expired';

      const input = { id: dependencies.createUuid(), containerId, collectionId, at: now.toISOString() };
      await queue.enqueueItem({ kind: 'undo', input }, getLabel(containerId));
      dependencies.haptics.playFeedback('success');
      return 'undone';
    },
  };
}
