import type { Container, ContainerStatus, EventType, Position } from '@fillway/core';

/** The server's facts that the phone keeps. */
export type CachedContainer = Omit<Container, 'orgId' | 'externalId' | 'sensorId' | 'status' | 'updatedAt'>;

/** A cached container with the user's queued items applied, as of the current minute. */
export interface LocalContainer extends CachedContainer {
  status: ContainerStatus;
  isUnconfirmed: boolean;
  /** Most urgent first. */
  alertTypes: EventType[];
}

export interface ContainerState {
  /** An unchanged container keeps its object identity. */
  items: readonly LocalContainer[];
  indexById: ReadonlyMap<string, number>;
  /** Parallel to `items`. Replaced only when a container is added, removed or moved. */
  positions: readonly Position[];
  /** The ids that differ from the previous `items`; null when any may differ. */
  changedIds: ReadonlySet<string> | null;
  /** False while `items` may lack some of the organisation's containers. */
  isComplete: boolean;
  /** The time of the last successful sync; null when there is nothing to show yet. */
  syncedAt: string | null;
  /** True when the last sync failed. */
  hasSyncError: boolean;
}

export function selectContainer(state: ContainerState, containerId: string): LocalContainer | undefined {
  const index = state.indexById.get(containerId);
  return index === undefined ? undefined : state.items[index];
}

/** True while the container is on another driver's published route. `now` is an ISO 8601 time in UTC. */
export function isAssignedToOther({ assignment }: CachedContainer, userId: string, now: string): boolean {
  return assignment !== null && assignment.driverUserId !== userId && assignment.expiresAt > now;
}
