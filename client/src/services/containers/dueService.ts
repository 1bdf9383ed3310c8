import { computeDistanceMeters, needsEmptying, type Position } from '@fillway/core';
import { createStore } from 'zustand/vanilla';
import type { ContainerState, LocalContainer } from '../../stores/containerStore';
import { dueFiltersSchema, EMPTY_FILTERS, type DueFilters, type DueState } from '../../stores/dueStore';
import { loadPersistedStore } from '../storage/persistedStore';
import type { DueService, PositionState, Store } from '../types';
import type { UserContext } from '../userContext';
import { filterContainers } from './containerFilters';
import { createRankedList } from './rankedList';

/** GPS noise on a parked truck must not reorder rows under the user's thumb. */
const REORDER_DISTANCE_METERS = 10;

export interface DueList extends DueService {
  listDueContainers(filters: DueFilters): readonly LocalContainer[];
}

function needsReorder(origin: Position | null, position: Position | null): boolean {
  if (origin === null || position === null) return origin !== position;
  return computeDistanceMeters(origin, position) >= REORDER_DISTANCE_METERS;
}

export async function loadDueList(
  context: UserContext,
  containerStore: Store<ContainerState>,
  positionStore: Store<PositionState>,
): Promise<DueList> {
  const filterStore = await loadPersistedStore(context, 'filters', dueFiltersSchema, EMPTY_FILTERS);
  const dueList = createRankedList((container) => needsEmptying(container.status));
  const unconfirmedList = createRankedList((container) => container.isUnconfirmed);
  let origin: Position | null = positionStore.getState().fix;

  function applyContainers(state: ContainerState): void {
    dueList.applyContainers(state, origin);
    unconfirmedList.applyContainers(state, origin);
  }

  function buildState(): DueState {
    const filters = filterStore.getState();
    return {
      filters,
      dueContainers: filterContainers(dueList.getContainers(), filters),
      unconfirmedContainers: filterContainers(unconfirmedList.getContainers(), filters),
    };
  }

  applyContainers({ ...containerStore.getState(), changedIds: null });
  const store = createStore(buildState);

  filterStore.subscribe(() => store.setState(buildState()));
  containerStore.subscribe((state, previousState) => {
    if (state.items === previousState.items) return;
    applyContainers(state);
    store.setState(buildState());
  });
  positionStore.subscribe(({ fix }) => {
    // The list is not visible in the background, and the return to the foreground updates the position.
    if (!context.dependencies.appState.isForeground() || !needsReorder(origin, fix)) return;
    origin = fix;
    dueList.applyPosition(origin);
    unconfirmedList.applyPosition(origin);
    store.setState(buildState());
  });

  return {
    store,
    setFilters: (changes) => filterStore.setState(changes),
    listDueContainers: (filters) => filterContainers(dueList.getContainers(), filters),
  };
}
