import type { User } from '@fillway/core';
import { preferencesSchema } from '../../stores/preferenceStore';
import { loadAccountService, type AccountService } from '../accountService';
import { loadContainerService } from '../containers/containerService';
import { loadDueList } from '../containers/dueService';
import { createPositionTracker, type PositionTracker } from '../positionService';
import { createNotifier, type Notifier } from '../push/notificationService';
import { loadQueryClient } from '../queryService';
import { createCollectionService } from '../queue/collectionService';
import { loadQueue, type Queue } from '../queue/queueService';
import { loadReportDraftService } from '../queue/reportDraftService';
import { createGuidanceService, NAVIGATION_APPS } from '../route/guidanceService';
import { loadRouteEditor, type RouteEditor } from '../route/routeService';
import { loadTrip } from '../route/tripService';
import { loadShiftService } from '../shiftService';
import { loadPersistedStore } from '../storage/persistedStore';
import type { UserServices } from '../types';
import type { UserContext } from '../userContext';

/** UserServices with the actions that only other services call. */
export interface InternalUserServices extends UserServices {
  account: AccountService;
  position: PositionTracker;
  queue: Queue;
  route: RouteEditor;
  notifications: Notifier;
}

/** Restores everything from storage and makes no request, so it also serves an offline start. */
export async function loadUserServices(context: UserContext, user: User): Promise<InternalUserServices> {
  const { api, dependencies } = context;
  const position = createPositionTracker(context);
  const [account, queue, shift, queryClient, preferenceStore] = await Promise.all([
    loadAccountService(context, user),
    loadQueue(context),
    loadShiftService(context, position),
    loadQueryClient(context),
    loadPersistedStore(context, 'preferences', preferencesSchema, {
      unitSystem: dependencies.locale.unitSystem,
      navigationApp: NAVIGATION_APPS[dependencies.platform][0],
    }),
  ]);

  const containers = await loadContainerService(context, account.store, queue);
  const containerStore = containers.store;
  const positionStore = position.store;
  // Listeners run in the order of creation, so the route sees a Due list that is already updated.
  const due = await loadDueList(context, containerStore, positionStore);
  const route = await loadRouteEditor(context, { containerStore, positionStore, due });
  const guidance = createGuidanceService(dependencies, preferenceStore);
  const trip = await loadTrip(context, { route, containerStore, positionStore, queue, shift, guidance });

  return {
    api,
    queryClient,
    account,
    preferences: {
      store: preferenceStore,
      updatePreferences: (changes) => preferenceStore.setState(changes),
    },
    containers,
    due,
    position,
    queue,
    collections: createCollectionService(context, {
      accountStore: account.store,
      containerStore,
      queue,
      trip,
    }),
    reportDrafts: await loadReportDraftService(context, containerStore, queue),
    guidance,
    route,
    trip,
    shift,
    notifications: createNotifier(context, preferenceStore),
  };
}
