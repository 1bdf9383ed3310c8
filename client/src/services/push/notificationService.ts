import type { PushNotification } from '@fillway/core';
import { createStore } from 'zustand/vanilla';
import { createFormatters } from '../../locales/formatters';
import { notificationTargetSchema } from '../../stores/notificationStore';
import type { Preferences } from '../../stores/preferenceStore';
import type { QueueItem } from '../../stores/queueStore';
import { ignoreError } from '../asyncTasks';
import type { LocalNotification } from '../dependencies';
import type { NotificationService, NotificationState, Store } from '../types';
import type { UserContext } from '../userContext';
import { buildLocalNotifications } from './notificationTexts';

export interface Notifier extends NotificationService {
  refreshPermission(): Promise<void>;
  showPushNotifications(pushNotifications: PushNotification[]): Promise<void>;
  showSyncFailure(item: QueueItem): Promise<void>;
}

export function createNotifier(context: UserContext, preferenceStore: Store<Preferences>): Notifier {
  const { i18n } = context;
  const { notifications, push } = context.dependencies;
  const store = createStore<NotificationState>(() => ({
    permissionStatus: 'undetermined',
    tappedTarget: null,
  }));

  function handleTap(target: unknown): void {
    store.setState({ tappedTarget: notificationTargetSchema.safeParse(target).data ?? null });
  }

  async function requestPermission(): Promise<void> {
    store.setState({ permissionStatus: await notifications.requestPermission() });
  }

  /** The feeds hold everything that a notification says, so a refused display loses nothing. */
  function showNotification(notification: LocalNotification): Promise<void> {
    return notifications.showNotification(notification).catch(ignoreError);
  }

  handleTap(notifications.takeLaunchTap());
  context.onDispose(notifications.onTap(handleTap));

  return {
    store,
    requestPermission,
    refreshPermission: async () => store.setState({ permissionStatus: await push.permissionStatus() }),
    clearTappedTarget: () => store.setState({ tappedTarget: null }),

    async showPushNotifications(pushNotifications) {
      const formatters = createFormatters(i18n, preferenceStore.getState().unitSystem);
      for (const notification of buildLocalNotifications(i18n, formatters, pushNotifications)) {
        await showNotification(notification);
      }
    },

    showSyncFailure: ({ containerLabel }) =>
      showNotification({
        id: 'sync',
        channel: 'collections',
        title: i18n.t('notifications.syncFailure.title', { containerLabel }),
        body: i18n.t('notifications.syncFailure.body'),
        target: { screen: 'sync' },
      }),
  };
}
