import type { ContainerPage, ContainerQuery } from '@fillway/core';
import type { AppContext } from '../context';
import { setUpdatedAt } from '../models/containerSyncModel';

/** Returns the value for containers.updated_at in the current transaction, and schedules containers_changed. */
export function issueUpdatedAt({ pushHub, syncState, clock }: AppContext, orgId: string): string {
  pushHub.signalContainersChanged(orgId);
  return syncState.issueUpdatedAt(orgId, clock());
}

/** Puts the containers into the next delta sync. Call it in the transaction that changes them. */
export function touchContainers(context: AppContext, orgId: string, ids: string[]): void {
  if (ids.length > 0) setUpdatedAt(context.database, orgId, ids, issueUpdatedAt(context, orgId));
}

/** Returns a ContainerPage as UTF-8 JSON. */
export function serializeContainerPage(
  { syncState, clock }: AppContext,
  orgId: string,
  query: ContainerQuery,
): Buffer {
  const serverTime = syncState.issueServerTime(orgId, clock());
  const { jsonElements, removedIds, nextCursor } = syncState
    .getCurrentTable(orgId)
    .serializePage(query, clock());
  if (jsonElements.length > 0) jsonElements[0] = jsonElements[0].subarray(','.length);

  // The elements are inserted before the final `]}` of an empty page.
  const emptyPage = Buffer.from(
    JSON.stringify({ serverTime, nextCursor, removedIds, items: [] } satisfies ContainerPage),
  );
  return Buffer.concat([emptyPage.subarray(0, -2), ...jsonElements, emptyPage.subarray(-2)]);
}
