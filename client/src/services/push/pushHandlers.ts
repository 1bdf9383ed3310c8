import { MINUTE_MS, SECOND_MS, type PushNotification } from '@fillway/core';
import { QUERY_ROOTS } from '../../api/queryRoots';
import type { InternalUserServices } from '../session/userServices';
import type { UserContext } from '../userContext';
import type { PushHandlers } from './pushConnection';

// A busy organisation announces changes every 5 s. These intervals bound the requests that each phone answers with.
export const FOREGROUND_SYNC_INTERVAL_MS = 15 * SECOND_MS;
const BACKGROUND_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

const ROOTS_BY_NOTIFICATION_TYPE: Record<PushNotification['type'], string> = {
  alert: QUERY_ROOTS.alerts,
  alert_summary: QUERY_ROOTS.alerts,
  collection: QUERY_ROOTS.publishedRoutes,
  report: QUERY_ROOTS.reports,
  plan: QUERY_ROOTS.publishedRoutes,
};

/** Decides what the phone fetches for each kind of push message. */
export function createPushHandlers(
  { dependencies, scheduler }: UserContext,
  { account, containers, notifications, queryClient, queue, route, shift }: InternalUserServices,
): PushHandlers {
  const { appState } = dependencies;
  const syncDeadline = scheduler.createDeadline(syncChangedContainers);
  let syncedAtMs = -Infinity;

  /** The return to the foreground invalidates every query, so the background needs no requests. */
  function invalidateQueries(roots: string[]): void {
    if (!appState.isForeground()) return;
    for (const root of new Set(roots)) void queryClient.invalidateQueries({ queryKey: [root] });
  }

  function syncChangedContainers(): void {
    syncedAtMs = scheduler.getElapsedMs();
    void containers.syncContainers();
    invalidateQueries([QUERY_ROOTS.readings, QUERY_ROOTS.skips, QUERY_ROOTS.publishedRoutes]);
    // A supervisor's feed also holds alerts that are pushed only to others.
    if (account.store.getState().user.role === 'supervisor') invalidateQueries([QUERY_ROOTS.alerts]);
  }

  return {
    isConnectionNeeded: () => appState.isForeground() || shift.store.getState().endsAt !== null,

    async onNotifications(pushNotifications) {
      invalidateQueries(pushNotifications.map(({ type }) => ROOTS_BY_NOTIFICATION_TYPE[type]));
      void containers.syncContainers();
      await notifications.showPushNotifications(pushNotifications);
      if (pushNotifications.some(({ type }) => type === 'plan')) await route.refreshPublishedRoute();
    },

    onSubscribed() {
      void queue.handleServerReachable();
      // Changes that happened while the socket was closed were announced to nobody.
      void containers.syncContainers();
      void account.refreshAccount();
      void route.refreshPublishedRoute();
      void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
    },

    onContainersChanged() {
      const intervalMs = appState.isForeground() ? FOREGROUND_SYNC_INTERVAL_MS : BACKGROUND_SYNC_INTERVAL_MS;
      syncDeadline.schedule(syncedAtMs + intervalMs - scheduler.getElapsedMs());
      scheduler.runDueDeadlines();
    },
  };
}
