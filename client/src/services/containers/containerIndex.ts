import { needsEmptying } from '@fillway/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountState } from '../../stores/accountStore';
import type { CachedContainer, ContainerState, LocalContainer } from '../../stores/containerStore';
import type { QueueState } from '../../stores/queueStore';
import type { Store } from '../types';
import type { UserContext } from '../userContext';
import type { ContainerDelta, ContainerSnapshot } from './containerCache';
import { applyQueuedChanges, buildLocalContainer, groupQueuedChanges, isOutdated } from './localContainer';

/** Holds the server's containers and derives the store from them, the queue and the time. */
export interface ContainerIndex {
  store: StoreApi<ContainerState>;
  applySnapshot(snapshot: ContainerSnapshot): void;
  applyDelta(delta: ContainerDelta): void;
  /** The server's containers; those that a crew may need offline come first. */
  listByPriority(): CachedContainer[];
}

function isPriorityContainer(container: LocalContainer): boolean {
  return needsEmptying(container.status) || container.status === 'collected' || container.assignment !== null;
}

export function createContainerIndex(
  { clock, onDispose }: UserContext,
  accountStore: Store<AccountState>,
  queueStore: Store<QueueState>,
): ContainerIndex {
  /** Parallel to the store's `items`. */
  let serverContainers: CachedContainer[] = [];
  let queuedChanges = groupQueuedChanges(queueStore.getState());
  const store = createStore<ContainerState>(() => ({
    items: [],
    indexById: new Map(),
    positions: [],
    changedIds: null,
    isComplete: false,
    syncedAt: null,
    hasSyncError: false,
  }));

  function getSensorTimeoutHours(): number {
    // No sensor counts as timed out until the organisation's setting has been fetched.
    return accountStore.getState().organization?.sensorTimeoutHours ?? Infinity;
  }

  function deriveItems(containers: CachedContainer[]): LocalContainer[] {
    const { user } = accountStore.getState();
    const sensorTimeoutHours = getSensorTimeoutHours();
    const now = clock.getNow();
    return containers.map((container) => {
      const changes = queuedChanges.get(container.id);
      const changedContainer = changes ? applyQueuedChanges(container, changes, user) : container;
      return buildLocalContainer(changedContainer, sensorTimeoutHours, now);
    });
  }

  function applySnapshot({ containers, syncedAt, isComplete }: ContainerSnapshot): void {
    serverContainers = [...containers];
    const items = deriveItems(containers);
    const indexById = new Map<string, number>();
    items.forEach((item, index) => indexById.set(item.id, index));
    store.setState({ items, indexById, positions: items, changedIds: null, syncedAt, isComplete });
  }

  function refreshItems(containerIds: string[]): void {
    const { items, indexById } = store.getState();
    const indices = containerIds.flatMap((id) => indexById.get(id) ?? []);
    if (indices.length === 0) return;
    const nextItems = items.slice();
    deriveItems(indices.map((index) => serverContainers[index])).forEach((item, offset) => {
      nextItems[indices[offset]] = item;
    });
    store.setState({ items: nextItems, changedIds: new Set(containerIds) });
  }

  function applyDelta({ containers, removedIds, syncedAt }: ContainerDelta): void {
    const { indexById } = store.getState();
    let hasLayoutChanged = removedIds.some((id) => indexById.has(id));
    for (const container of containers) {
      const index = indexById.get(container.id) ?? serverContainers.length;
      const previous = serverContainers.at(index);
      if (previous?.lat !== container.lat || previous.lng !== container.lng) hasLayoutChanged = true;
      serverContainers[index] = container;
    }

    if (hasLayoutChanged) {
      const removedIdSet = new Set(removedIds);
      const remainingContainers = serverContainers.filter(({ id }) => !removedIdSet.has(id));
      applySnapshot({ containers: remainingContainers, syncedAt, isComplete: true });
    } else {
      refreshItems(containers.map(({ id }) => id));
      store.setState({ syncedAt });
    }
  }

  function refreshOutdatedItems(): void {
    const sensorTimeoutHours = getSensorTimeoutHours();
    const now = clock.getNow();
    const outdatedItems = store.getState().items.filter((item) => isOutdated(item, sensorTimeoutHours, now));
    refreshItems(outdatedItems.map(({ id }) => id));
  }

  onDispose(clock.store.subscribe(refreshOutdatedItems));
  accountStore.subscribe(refreshOutdatedItems);
  queueStore.subscribe((queueState) => {
    const previousIds = [...queuedChanges.keys()];
    queuedChanges = groupQueuedChanges(queueState);
    refreshItems([...new Set([...previousIds, ...queuedChanges.keys()])]);
  });

  return {
    store,
    applySnapshot,
    applyDelta,
    listByPriority() {
      const isPriority = store.getState().items.map(isPriorityContainer);
      return [
        ...serverContainers.filter((_, index) => isPriority[index]),
        ...serverContainers.filter((_, index) => !isPriority[index]),
      ];
    },
  };
}
