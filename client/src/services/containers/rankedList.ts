import { computeDistanceMeters, type Position } from '@fillway/core';
import { selectContainer, type ContainerState, type LocalContainer } from '../../stores/containerStore';

/**
 * The containers that match a predicate, nearest first or, without a position, fullest first. Each update
 * sorts the previous order again, which is nearly sorted and therefore takes few comparisons.
 */
export interface RankedList {
  getContainers(): readonly LocalContainer[];
  applyContainers(state: ContainerState, position: Position | null): void;
  applyPosition(position: Position | null): void;
}

function computeSortKey(container: LocalContainer, position: Position | null): number {
  return position === null ? -(container.fillPct ?? 0) : computeDistanceMeters(position, container);
}

export function createRankedList(isMember: (container: LocalContainer) => boolean): RankedList {
  let entries: { container: LocalContainer; sortKey: number }[] = [];
  let containers: readonly LocalContainer[] = [];

  function sortEntries(): void {
    entries.sort((entry, other) => entry.sortKey - other.sortKey);
    containers = entries.map((entry) => entry.container);
  }

  return {
    getContainers: () => containers,
    applyContainers(state, position) {
      const { changedIds, items } = state;
      const changedContainers = changedIds
        ? [...changedIds].flatMap((id) => selectContainer(state, id) ?? [])
        : items;
      const keptEntries = changedIds ? entries.filter((entry) => !changedIds.has(entry.container.id)) : [];
      const newEntries = changedContainers
        .filter(isMember)
        .map((container) => ({ container, sortKey: computeSortKey(container, position) }));
      if (keptEntries.length === entries.length && newEntries.length === 0) return;
      entries = keptEntries.concat(newEntries);
      sortEntries();
    },
    applyPosition(position) {
      entries.forEach((entry) => {
        entry.sortKey = computeSortKey(entry.container, position);
      });
      sortEntries();
    },
  };
}
