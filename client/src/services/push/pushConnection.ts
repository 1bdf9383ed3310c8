import { HEARTBEAT_INTERVAL_MS, SECOND_MS, type PushNotification } from '@fillway/core';
import { z } from 'zod';
import { computeBackoffMs, createSerialTask } from '../asyncTasks';
import type { PushEvent } from '../dependencies';
import { loadPersistedStore } from '../storage/persistedStore';
import type { UserContext } from '../userContext';

/** Android sockets have no read timeout, so only missing heartbeats reveal a dead connection. */
const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5 * SECOND_MS;
const SUBSCRIBE_TIMEOUT_MS = 15 * SECOND_MS;
const BASE_RECONNECT_DELAY_MS = SECOND_MS;
/** Caps the reconnect delay at between 16 and 32 seconds. */
const MAX_BACKOFF_FAILURE_COUNT = 5;

const cursorSchema = z.object({ lastId: z.int().nullable() });

export interface PushHandlers {
  /** Whether a closed connection should be opened. An open one is kept for as long as the system allows. */
  isConnectionNeeded(): boolean;
  /** Receives each notification once, oldest first. */
  onNotifications(notifications: PushNotification[]): Promise<void>;
  onSubscribed(): void;
  onContainersChanged(): void;
}

interface PushConnection {
  /** Connects now, whatever the reconnect delay, unless a connection is open or not needed. */
  openConnection(): Promise<void>;
  closeConnection(): void;
  /** Fetches missed notifications over HTTP. */
  catchUp(): Promise<void>;
  /** Resolves when the running connection attempt, if any, has caught up. */
  waitForAttempt(): Promise<void>;
}

export async function loadPushConnection(
  context: UserContext,
  handlers: PushHandlers,
): Promise<PushConnection> {
  const { api, scheduler, sessionToken } = context;
  const { push, network, platform } = context.dependencies;
  const cursorStore = await loadPersistedStore(context, 'pushCursor', cursorSchema, { lastId: null });
  const runAttempt = createSerialTask(attemptConnection);
  const reconnectDeadline = scheduler.createDeadline(openConnection);
  const silenceDeadline = scheduler.createDeadline(() => {
    closeConnection();
    void openConnection();
  });
  let lastAttempt = Promise.resolve();
  let deviceToken: string | null = null;
  let isOpen = false;
  let failureCount = 0;

  async function deliverNotifications(notifications: PushNotification[]): Promise<void> {
    const newNotifications = notifications.filter(({ id }) => id > (cursorStore.getState().lastId ?? 0));
    const lastNotification = newNotifications.at(-1);
    if (lastNotification === undefined || context.isDisposed()) return;
    cursorStore.setState({ lastId: lastNotification.id });
    await handlers.onNotifications(newNotifications);
  }

  async function catchUp(): Promise<void> {
    const { lastId } = cursorStore.getState();
    if (lastId !== null) await deliverNotifications(await api.listNotifications(lastId));
  }

  async function registerDevice(): Promise<string> {
    const token = await push.register();
    await api.registerDevice({ token, platform });
    return token;
  }

  async function attemptConnection(): Promise<void> {
    if (isOpen || context.isDisposed() || !network.isConnected() || !handlers.isConnectionNeeded()) return;
    try {
      deviceToken ??= await registerDevice();
      // The socket would send a backlog one message at a time; only a whole one can be summarised.
      await catchUp();
      if (context.isDisposed()) return;
      isOpen = true;
      silenceDeadline.schedule(SUBSCRIBE_TIMEOUT_MS);
      push.connect({ sessionToken, deviceToken, afterId: cursorStore.getState().lastId });
    } catch {
      scheduleReconnect();
    }
  }

  function openConnection(): Promise<void> {
    reconnectDeadline.cancel();
    lastAttempt = runAttempt();
    return lastAttempt;
  }

  function closeConnection(): void {
    isOpen = false;
    silenceDeadline.cancel();
    push.disconnect();
  }

  function scheduleReconnect(): void {
    if (context.isDisposed()) return;
    closeConnection();
    failureCount = Math.min(failureCount + 1, MAX_BACKOFF_FAILURE_COUNT);
    reconnectDeadline.schedule(computeBackoffMs(BASE_RECONNECT_DELAY_MS, failureCount));
  }

  function handleSubscribed(serverLastId: number): void {
    failureCount = 0;
    const { lastId } = cursorStore.getState();
    // The cursor is ahead of the server after the server was restored from a backup.
    if (lastId === null || lastId > serverLastId) cursorStore.setState({ lastId: serverLastId });
    handlers.onSubscribed();
  }

  function handleEvent(event: PushEvent): void {
    silenceDeadline.schedule(HEARTBEAT_TIMEOUT_MS);
    scheduler.runDueDeadlines();
    switch (event.type) {
      case 'subscribed':
        return handleSubscribed(event.lastId);
      case 'notification':
        return void deliverNotifications([event.notification]);
      case 'containers_changed':
        return handlers.onContainersChanged();
      case 'disconnected':
        return event.isSessionEnded ? context.expireSession() : scheduleReconnect();
    }
  }

  context.onDispose(push.onMessage(handleEvent));
  context.onDispose(closeConnection);
  return { openConnection, closeConnection, catchUp, waitForAttempt: () => lastAttempt };
}
