import {
  createTextMatcher,
  isUnconfirmed,
  type Container,
  type ContainerStatus,
  type Stream,
} from '@fillway/core';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';

const labelCollator = new Intl.Collator('en', { numeric: true });

function compareTimestamps(left: string | null, right: string | null): number {
  if (left === right) return 0;
  return (left ?? '') < (right ?? '') ? -1 : 1;
}

const COMPARATORS = {
  label: (left, right) => labelCollator.compare(left.label, right.label),
  fillPct: (left, right) => (left.fillPct ?? -1) - (right.fillPct ?? -1),
  lastReadingAt: (left, right) => compareTimestamps(left.lastReadingAt, right.lastReadingAt),
} satisfies Record<string, (left: Container, right: Container) => number>;

export interface ContainerSort {
  field: keyof typeof COMPARATORS;
  direction: 'ascending' | 'descending';
}

export interface ContainerFilter {
  searchText: string;
  status?: ContainerStatus | 'unconfirmed';
  stream?: Stream;
  teamId?: string;
}

/** Sorts before filtering, so that typing in the search box does not sort again. */
export function useContainerRows(
  containers: Container[],
  filter: ContainerFilter,
  sort: ContainerSort,
): Container[] {
  const { searchText, status, stream, teamId } = filter;
  const { sensorTimeoutHours } = useOrganization();
  const now = useNow();

  const sortedContainers = useMemo(() => {
    const ascendingContainers = containers.toSorted(COMPARATORS[sort.field]);
    return sort.direction === 'ascending' ? ascendingContainers : ascendingContainers.reverse();
  }, [containers, sort]);

  return useMemo(() => {
    const matchesSearch = createTextMatcher(searchText);
    const hasStatus = (container: Container): boolean =>
      status === 'unconfirmed'
        ? isUnconfirmed(container, sensorTimeoutHours, now)
        : container.status === status;
    return sortedContainers.filter(
      (container) =>
        (status === undefined || hasStatus(container)) &&
        (stream === undefined || container.stream === stream) &&
        (teamId === undefined || container.teamId === teamId) &&
        matchesSearch(container.label, container.address, container.externalId, container.sensorId),
    );
  }, [sortedContainers, searchText, status, stream, teamId, sensorTimeoutHours, now]);
}
