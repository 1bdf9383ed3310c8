import { LIMITS } from '@fillway/core';
import type { AccountState } from '../../stores/accountStore';
import { listRemovableItems } from '../../stores/queueStore';
import { createSerialTask, ignoreError } from '../asyncTasks';
import type { Queue } from '../queue/queueService';
import type { ContainerService, Store } from '../types';
import type { UserContext } from '../userContext';
import { createContainerCache, type ContainerDelta } from './containerCache';
import { createContainerIndex } from './containerIndex';
import { encodeContainer } from './containerRow';

/** Without `updatedSince`, the result holds every container. */
async function fetchContainers(context: UserContext, updatedSince?: string): Promise<ContainerDelta> {
  const query = { updatedSince, limit: LIMITS.containerPageSize };
  const sentAtMs = context.dependencies.clock.getTimeMs();
  let page = await context.api.getContainerPage(query);
  context.clock.correctOffset(page.serverTime, sentAtMs);
  const pages = [page];
  while (page.nextCursor !== null) {
    page = await context.api.getContainerPage({ ...query, cursor: page.nextCursor });
    pages.push(page);
  }
  return {
    rows: pages.flatMap(({ items }) => items.map(encodeContainer)),
    removedIds: pages.flatMap(({ removedIds }) => removedIds),
    syncedAt: pages[0].serverTime,
  };
}

export async function loadContainerService(
  context: UserContext,
  accountStore: Store<AccountState>,
  queue: Queue,
): Promise<ContainerService> {
  const cache = createContainerCache(context);
  const index = createContainerIndex(context, accountStore, queue.store);
  index.applySnapshot(await cache.loadSnapshot());
  const { store } = index;

  async function saveChanges(delta: ContainerDelta, isFullSync: boolean): Promise<void> {
    if (!isFullSync && (await cache.appendDelta(delta))) return;
    await cache.saveSnapshot(index.listRowsByPriority(), delta.syncedAt);
  }

  async function syncContainers(): Promise<void> {
    const { isComplete, syncedAt } = store.getState();
    const isFullSync = !isComplete || syncedAt === null;
    // A runtime that Android starts for one task would repeat the full download on every event.
    if (context.isDisposed() || (isFullSync && !context.dependencies.appState.isForeground())) return;

    // Only a request that starts after an item was stored is certain to reflect it.
    const syncedItems = listRemovableItems(queue.store.getState());
    const delta = await fetchContainers(context, isFullSync ? undefined : syncedAt).catch(() => null);
    if (context.isDisposed()) return;
    store.setState({ hasSyncError: delta === null });
    if (delta === null) return;

    if (isFullSync) index.applySnapshot({ ...delta, isComplete: true });
    else index.applyDelta(delta);
    await saveChanges(delta, isFullSync).catch(ignoreError);
    await Promise.allSettled(syncedItems.map(({ id }) => queue.discardItem(id)));
  }

  return { store, syncContainers: createSerialTask(syncContainers) };
}
