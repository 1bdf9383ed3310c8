import { needsEmptying } from '@fillway/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { searchContainers } from '../services/containers/containerFilters';
import type { LocalContainer } from '../stores/containerStore';
import { useUserServices } from './useServices';

const SEARCH_RESULT_COUNT = 25;

type DueSectionName = 'unconfirmed' | 'notDue';
export type DueListItem = LocalContainer | DueSectionName | 'emptyState';

/** A search also finds containers that are not due, for example to report one as damaged. */
function useOtherMatches(searchText: string): LocalContainer[] {
  const containers = useStore(useUserServices().containers.store, ({ items }) =>
    searchText === '' ? null : items,
  );
  return useMemo(
    () =>
      searchContainers(
        containers ?? [],
        searchText,
        SEARCH_RESULT_COUNT,
        ({ status, isUnconfirmed }) => !needsEmptying(status) && !isUnconfirmed,
      ),
    [containers, searchText],
  );
}

function buildSection(name: DueSectionName, containers: readonly LocalContainer[]): DueListItem[] {
  return containers.length === 0 ? [] : [name, ...containers];
}

/** The rows and section headings of the Due tab. `items` is empty when there is no row at all. */
export function useDueList(): { items: readonly DueListItem[]; dueCount: number } {
  const { due } = useUserServices();
  const { filters, dueContainers, unconfirmedContainers } = useStore(due.store);
  const searchText = filters.searchText.trim();
  const otherMatches = useOtherMatches(searchText);

  const items = useMemo((): DueListItem[] => {
    const sections = [
      ...buildSection('unconfirmed', unconfirmedContainers),
      ...buildSection('notDue', otherMatches),
    ];
    const needsEmptyState = dueContainers.length === 0 && sections.length > 0 && searchText === '';
    return needsEmptyState ? ['emptyState', ...sections] : [...dueContainers, ...sections];
  }, [dueContainers, unconfirmedContainers, otherMatches, searchText]);
  return { items, dueCount: dueContainers.length };
}
