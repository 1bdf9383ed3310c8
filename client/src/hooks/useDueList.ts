import { needsEmptying } from '@fillway/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DueService } from '../services/types';
import type { LocalContainer } from '../stores/containerStore';
import { useUserServices } from './useServices';

const SEARCH_RESULT_COUNT = 25;

type DueSectionName = 'unconfirmed' | 'notDue';
export type DueListItem = LocalContainer | DueSectionName | 'emptyState';

/** A search also finds containers that are not due, for example to report one as damaged. */
function listOtherMatches(due: DueService, searchText: string): LocalContainer[] {
  if (searchText === '') return [];
  return due
    .searchContainers(searchText, SEARCH_RESULT_COUNT)
    .filter(({ status, isUnconfirmed }) => !needsEmptying(status) && !isUnconfirmed);
}

function buildSection(name: DueSectionName, containers: readonly LocalContainer[]): DueListItem[] {
  return containers.length === 0 ? [] : [name, ...containers];
}

/** The rows and section headings of the Due tab. `items` is empty when there is no row at all. */
export function useDueList(): { items: readonly DueListItem[]; dueCount: number } {
  const { containers, due } = useUserServices();
  const { filters, dueContainers, unconfirmedContainers } = useStore(due.store);
  const searchText = filters.searchText.trim();
  const otherMatches = useStore(
    containers.store,
    useShallow(() => listOtherMatches(due, searchText)),
  );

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
