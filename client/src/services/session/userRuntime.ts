import { MINUTE_MS, SECOND_MS, type User } from '@fillway/core';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { ignoreError } from '../asyncTasks';
import type { LocationFix } from '../dependencies';
import { loadPushConnection } from '../push/pushConnection';
import { createPushHandlers } from '../push/pushHandlers';
import type { UserServices } from '../types';
import type { UserContext } from '../userContext';
import { loadUserServices } from './userServices';

/** Android runs each location event as a job with a runtime quota. Longer work continues unawaited. */
const SHIFT_TASK_TIMEOUT_MS = 8 * SECOND_MS;

/** Connects the signed-in user's services to the device's events. */
export interface UserRuntime {
  services: UserServices;
  handleShiftFix(fix: LocationFix): Promise<void>;
  runBackgroundSync(): Promise<void>;
}

export async function startUserRuntime(context: UserContext, user: User): Promise<UserRuntime> {
  const { clock, scheduler, storage } = context;
  const { appState, network } = context.dependencies;
  const services = await loadUserServices(context, user);
  const { account, containers, notifications, position, queryClient, queue, route, shift } = services;
  const push = await loadPushConnection(context, createPushHandlers(context, services));
  const tickDeadline = scheduler.createDeadline(advanceClock);
  let hasRequestedPermissions = false;

  function advanceClock(): void {
    if (!appState.isForeground()) return;
    clock.publishTime();
    tickDeadline.schedule(MINUTE_MS);
  }

  async function updatePermissions(): Promise<void> {
    await Promise.all([position.refreshAccess(), notifications.refreshPermission()]);
    // A prompt changes the app's state itself, so prompting on every change would loop.
    if (hasRequestedPermissions || !appState.isForeground()) return;
    hasRequestedPermissions = true;
    await position.requestAccess();
    await notifications.requestPermission();
  }

  function resumeNetworking(): void {
    void push.openConnection();
    void queue.sendDueItems();
    if (!appState.isForeground()) return;
    void containers.syncContainers();
    void account.refreshAccount();
    void route.refreshPublishedRoute();
    void queryClient.invalidateQueries();
  }

  function handleAppState(): void {
    scheduler.runDueDeadlines();
    advanceClock();
    updatePermissions().catch(ignoreError);
    resumeNetworking();
  }

  function handleNetworkChange(isConnected: boolean): void {
    scheduler.runDueDeadlines();
    if (!isConnected) return push.closeConnection();
    void queue.resumeSending();
    resumeNetworking();
  }

  context.onDispose(appState.onChange(handleAppState));
  context.onDispose(network.onChange(handleNetworkChange));
  queue.onItemSettled((item) => {
    void containers.syncContainers();
    if (item.kind === 'report') void queryClient.invalidateQueries({ queryKey: [QUERY_ROOTS.reports] });
    if (item.kind === 'skip') void queryClient.invalidateQueries({ queryKey: [QUERY_ROOTS.skips] });
    if (item.syncState === 'failed' && !appState.isForeground()) void notifications.showSyncFailure(item);
  });

  if (!context.isDisposed()) {
    scheduler.runDueDeadlines();
    tickDeadline.schedule(MINUTE_MS);
    updatePermissions().catch(ignoreError);
    resumeNetworking();
  }

  return {
    services,

    async handleShiftFix(fix) {
      scheduler.runDueDeadlines();
      if (shift.store.getState().endsAt === null) {
        await shift.endShift();
      } else {
        position.setFix(fix);
        await scheduler.waitAtMost(
          Promise.all([push.waitForAttempt(), queue.sendDueItems()]),
          SHIFT_TASK_TIMEOUT_MS,
        );
      }
      await storage.flushWrites();
    },

    async runBackgroundSync() {
      scheduler.runDueDeadlines();
      await push.catchUp().then(queue.handleServerReachable, queue.sendDueItems);
      await storage.flushWrites();
    },
  };
}
