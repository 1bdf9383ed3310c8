import { computeDistanceMeters, type Position } from '@fillway/core';
import { selectContainer, type ContainerState, type LocalContainer } from '../../stores/containerStore';

/** The containers that match a predicate, nearest first or, without a position, fullest first. */
interface RankedList {
  getContainers(): readonly LocalContainer[];
  applyContainers(state: ContainerState, position: Position | null): void;
  applyPosition(position: Position | null): void;
}

/** A non-negative integer: the distance in centimetres, or the free capacity in percent. */
function computeRank(container: LocalContainer, position: Position | null): number {
  if (position === null) return 100 - (container.fillPct ?? 0);
  return Math.round(100 * computeDistanceMeters(position, container));
}

interface RankedEntry {
  container: LocalContainer;
  rank: number;
}

/**
 * A stable sort without a comparator. Hermes uses quicksort, which would call one about 70,000 times for 5,000
 * entries, even when they are nearly sorted. Each key combines an entry's rank and its index.
 */
function sortByRank(entries: RankedEntry[]): RankedEntry[] {
  const { length } = entries;
  const keys = new Float64Array(entries.map(({ rank }, index) => rank * length + index)).sort();
  return entries.map((_, index) => entries[keys[index] % length]);
}

export function createRankedList(isMember: (container: LocalContainer) => boolean): RankedList {
  let entries: RankedEntry[] = [];
  let containers: readonly LocalContainer[] = [];

  function setEntries(unsortedEntries: RankedEntry[]): void {
    entries = sortByRank(unsortedEntries);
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
        .map((container) => ({ container, rank: computeRank(container, position) }));
      if (keptEntries.length < entries.length || newEntries.length > 0)
        setEntries(keptEntries.concat(newEntries));
    },
    applyPosition(position) {
      entries.forEach((entry) => {
        entry.rank = computeRank(entry.container, position);
      });
      setEntries(entries);
    },
  };
}
