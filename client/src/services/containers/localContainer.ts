import {
  computeStatus,
  isUnconfirmed,
  listActiveAlertTypes,
  type CollectionInput,
  type LastCollection,
  type User,
} from '@fillway/core';
import type { CachedContainer, LocalContainer } from '../../stores/containerStore';
import { isRetryable, type QueueItem, type QueueState } from '../../stores/queueStore';
import { decodeContainer, type ContainerRow } from './containerRow';

/** Groups the collections and undos that the server has stored or may still store, oldest first. */
export function groupQueuedChanges({ items, syncedItems }: QueueState): Map<string, QueueItem[]> {
  const itemsByContainerId = new Map<string, QueueItem[]>();
  for (const item of [...syncedItems, ...items]) {
    const isRefused = item.syncState === 'failed' && !isRetryable(item);
    if (isRefused || (item.kind !== 'collection' && item.kind !== 'undo')) continue;
    const { containerId } = item.input;
    itemsByContainerId.set(containerId, [...(itemsByContainerId.get(containerId) ?? []), item]);
  }
  return itemsByContainerId;
}

function buildLastCollection(container: CachedContainer, input: CollectionInput, user: User): LastCollection {
  const { id, at, fillAtPickup, note } = input;
  const { lastReadingAt, fillPct, dueThresholdPct } = container;
  const isConfirmed =
    lastReadingAt !== null && lastReadingAt > at && fillPct !== null && fillPct < dueThresholdPct;
  const confirmedAt = isConfirmed ? lastReadingAt : null;
  return { id, userId: user.id, userName: user.name, at, fillAtPickup, note, confirmedAt };
}

/** The last collection once `items` are applied. An item that `container` already reflects changes nothing. */
function findLastCollection(
  container: CachedContainer,
  items: QueueItem[],
  user: User,
): LastCollection | null {
  const undoneIds = items.flatMap((item) => (item.kind === 'undo' ? [item.input.collectionId] : []));
  let { lastCollection } = container;
  if (lastCollection !== null && undoneIds.includes(lastCollection.id)) lastCollection = null;
  for (const item of items) {
    if (item.kind !== 'collection' || undoneIds.includes(item.id) || item.id === lastCollection?.id) continue;
    if (lastCollection === null || item.input.at >= lastCollection.at) {
      lastCollection = buildLastCollection(container, item.input, user);
    }
  }
  return lastCollection;
}

/** What a LocalContainer depends on besides the server's facts. */
export interface LocalInputs {
  queuedChanges: Map<string, QueueItem[]>;
  user: User;
  sensorTimeoutHours: number;
  now: Date;
}

export function buildLocalContainer(row: ContainerRow, inputs: LocalInputs): LocalContainer {
  const { queuedChanges, user, sensorTimeoutHours, now } = inputs;
  const container = decodeContainer(row);
  const changes = queuedChanges.get(container.id);
  if (changes !== undefined) container.lastCollection = findLastCollection(container, changes, user);
  // Extending the new object is much cheaper than copying it with a spread, which 25,000 containers make visible.
  return Object.assign(container, {
    status: computeStatus(container, sensorTimeoutHours, now),
    isUnconfirmed: isUnconfirmed(container, sensorTimeoutHours, now),
    alertTypes: listActiveAlertTypes(container, now),
  });
}

/** True when the passing of time has changed a derived field. */
export function isOutdated(container: LocalContainer, { sensorTimeoutHours, now }: LocalInputs): boolean {
  return (
    container.status !== computeStatus(container, sensorTimeoutHours, now) ||
    container.isUnconfirmed !== isUnconfirmed(container, sensorTimeoutHours, now) ||
    container.alertTypes.length !== listActiveAlertTypes(container, now).length
  );
}
