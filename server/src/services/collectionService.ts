import {
  canUndoCollection,
  isDuplicateCollection,
  MINUTE_MS,
  UNDO_WINDOW_MS,
  type Collection,
  type CollectionInput,
} from '@fillway/core';
import { clampTime } from '../clampTime';
import type { UserContext } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { ConflictError, ForbiddenError } from '../errors';
import { clearCollectedAlertStates } from '../models/alertStateModel';
import {
  confirmCollectionsFromHistory,
  getCollection,
  insertCollection,
  insertPendingUndo,
  isCollectionIdInUse,
  listAdjacentCollections,
  markCollectionUndone,
  takePendingUndos,
} from '../models/collectionModel';
import { getContainerSummary, type ContainerSummary } from '../models/containerModel';
import { listUserIdsByTeams } from '../models/userModel';
import { touchContainers } from './containerSyncService';
import { notifyOtherUsers } from './notificationService';

/** Confirms the container's collections by the readings that are already stored. */
export function applyStoredReadings(database: Database, containerId: string): void {
  for (const confirmedAt of confirmCollectionsFromHistory(database, containerId)) {
    clearCollectedAlertStates(database, containerId, confirmedAt);
  }
}

function assertNotDuplicate({ database, orgId }: UserContext, { containerId, at }: CollectionInput): void {
  const duplicate = listAdjacentCollections(database, orgId, containerId, at).find((other) =>
    isDuplicateCollection(at, other.at),
  );
  if (duplicate === undefined) return;
  const details = { userName: duplicate.userName, collectionId: duplicate.id, at: duplicate.at };
  throw new ConflictError(`Already collected by ${duplicate.userName}`, details);
}

function notifyTeams(context: UserContext, container: ContainerSummary, collectionId: string): void {
  const { database, orgId, user } = context;
  notifyOtherUsers(context, listUserIdsByTeams(database, orgId, [container.teamId, ...user.teamIds]), {
    type: 'collection',
    data: { collectionId, containerId: container.id, containerLabel: container.label, userName: user.name },
  });
}

export function createCollection(context: UserContext, input: CollectionInput): Collection {
  const { database, clock, orgId, user } = context;
  const collection = { ...input, userId: user.id, at: clampTime(input.at, clock()) };

  return runTransaction(context, () => {
    const container = getContainerSummary(database, orgId, collection.containerId);
    const undo = takePendingUndos(database, orgId, collection.id).find(({ userId, role, at }) =>
      canUndoCollection(collection, { id: userId, role }, new Date(at)),
    );
    if (undo === undefined) {
      assertNotDuplicate(context, collection);
      insertCollection(database, orgId, user.id, collection);
      applyStoredReadings(database, container.id);
      touchContainers(context, orgId, [container.id]);
      notifyTeams(context, container, collection.id);
    } else {
      insertCollection(database, orgId, user.id, collection);
      markCollectionUndone(database, orgId, collection.id, undo.at);
    }
    return getCollection(database, orgId, collection.id);
  });
}

/** Returns undefined when the collection has not arrived. createCollection then applies the undo. */
export function undoCollection(context: UserContext, id: string, at: string): Collection | undefined {
  const { database, clock, orgId, user } = context;
  const undoneAt = clampTime(at, clock());

  return runTransaction(context, () => {
    if (!isCollectionIdInUse(database, id)) {
      insertPendingUndo(database, orgId, id, user.id, undoneAt);
      return undefined;
    }
    const collection = getCollection(database, orgId, id);
    if (collection.undoneAt !== null) return collection;
    if (!canUndoCollection(collection, user, new Date(undoneAt))) {
      throw new ForbiddenError(
        `Only a supervisor, or its author within ${UNDO_WINDOW_MS / MINUTE_MS} minutes, can undo a collection`,
      );
    }
    markCollectionUndone(database, orgId, id, undoneAt);
    touchContainers(context, orgId, [collection.containerId]);
    return { ...collection, undoneAt };
  });
}
