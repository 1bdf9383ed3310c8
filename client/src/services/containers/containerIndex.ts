import { needsEmptying } from '@fillway/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountState } from '../../stores/accountStore';
import type { ContainerState, LocalContainer } from '../../stores/containerStore';
import type { QueueState } from '../../stores/queueStore';
import type { Store } from '../types';
import type { UserContext } from '../userContext';
import type { ContainerDelta, ContainerSnapshot } from './containerCache';
import { getRowId, type ContainerRow } from './containerRow';
import { buildLocalContainer, groupQueuedChanges, isOutdated, type LocalInputs } from './localContainer';

/** Checking this many containers takes about a quarter of a frame. */
const STATUS_BATCH_SIZE = 2000;

/** Holds the server's containers and derives the store from them, the queue and the time. */
interface ContainerIndex {
  store: StoreApi<ContainerState>;
  applySnapshot(snapshot: ContainerSnapshot): void;
  applyDelta(delta: ContainerDelta): void;
  /** The server's containers; those that a crew may need offline come first. */
  listRowsByPriority(): ContainerRow[];
}

function isPriorityContainer(container: LocalContainer): boolean {
  return needsEmptying(container.status) || container.status === 'collected' || container.assignment !== null;
}

function buildIndexById(items: LocalContainer[]): Map<string, number> {
  const indexById = new Map<string, number>();
  items.forEach((item, index) => indexById.set(item.id, index));
  return indexById;
}

export function createContainerIndex(
  { clock, scheduler, onDispose }: UserContext,
  accountStore: Store<AccountState>,
  queueStore: Store<QueueState>,
): ContainerIndex {
  /** Parallel to the store's `items`. */
  let serverRows: ContainerRow[] = [];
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

  function getLocalInputs(): LocalInputs {
    const { user, organization } = accountStore.getState();
    // No sensor counts as timed out until the organisation's setting has been fetched.
    const sensorTimeoutHours = organization?.sensorTimeoutHours ?? Infinity;
    return { queuedChanges, user, sensorTimeoutHours, now: clock.getNow() };
  }

  function applySnapshot({ rows, syncedAt, isComplete }: ContainerSnapshot): void {
    const inputs = getLocalInputs();
    const items = rows.map((row) => buildLocalContainer(row, inputs));
    const indexById = buildIndexById(items);
    serverRows = rows.slice();
    store.setState({ items, indexById, positions: items, changedIds: null, syncedAt, isComplete });
  }

  function applyRows(rows: ContainerRow[]): void {
    if (rows.length === 0) return;
    const state = store.getState();
    const inputs = getLocalInputs();
    const items = state.items.slice();
    let hasNewPosition = false;
    for (const row of rows) {
      const item = buildLocalContainer(row, inputs);
      const index = state.indexById.get(item.id) ?? items.length;
      const previousItem = items.at(index);
      if (previousItem?.lat !== item.lat || previousItem.lng !== item.lng) hasNewPosition = true;
      serverRows[index] = row;
      items[index] = item;
    }
    store.setState({
      items,
      indexById: items.length > state.items.length ? buildIndexById(items) : state.indexById,
      positions: hasNewPosition ? items : state.positions,
      changedIds: new Set(rows.map(getRowId)),
    });
  }

  function removeRows(removedIds: string[]): void {
    if (removedIds.length === 0) return;
    const changedIds = new Set(removedIds);
    const items = store.getState().items.filter(({ id }) => !changedIds.has(id));
    serverRows = serverRows.filter((row) => !changedIds.has(getRowId(row)));
    store.setState({ items, indexById: buildIndexById(items), positions: items, changedIds });
  }

  function refreshItems(containerIds: string[]): void {
    const { indexById } = store.getState();
    applyRows(containerIds.flatMap((id) => indexById.get(id) ?? []).map((index) => serverRows[index]));
  }

  async function refreshOutdatedItems(): Promise<void> {
    const inputs = getLocalInputs();
    const { items } = store.getState();
    const outdatedItems: LocalContainer[] = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += STATUS_BATCH_SIZE) {
      if (startIndex > 0) await scheduler.yieldToEventLoop();
      const batch = items.slice(startIndex, startIndex + STATUS_BATCH_SIZE);
      outdatedItems.push(...batch.filter((item) => isOutdated(item, inputs)));
    }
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
    applyDelta({ rows, removedIds, syncedAt }) {
      applyRows(rows);
      removeRows(removedIds);
      store.setState({ syncedAt });
    },
    listRowsByPriority() {
      const priorityRows: ContainerRow[] = [];
      const otherRows: ContainerRow[] = [];
      store.getState().items.forEach((item, index) => {
        (isPriorityContainer(item) ? priorityRows : otherRows).push(serverRows[index]);
      });
      return priorityRows.concat(otherRows);
    },
  };
}
