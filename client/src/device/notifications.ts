import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationCenter, PermissionStatus } from '../services/dependencies';
import { convertToPermissionStatus } from './permissions';

const CHANNELS: LocalNotification['channel'][] = ['alerts', 'collections', 'reports', 'route'];
const SILENT_CHANNEL = 'collections';

/** Idempotent. Android 13 shows its permission prompt only after a channel exists. */
async function createChannels(t: TFunction): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  for (const channel of CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: t(`notifications.channels.${channel}`),
      importance: channel === SILENT_CHANNEL ? LOW : HIGH,
    });
  }
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return convertToPermissionStatus(await Notifications.getPermissionsAsync());
}

export function createNotificationCenter(t: TFunction): NotificationCenter {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: request.content.data?.channel !== SILENT_CHANNEL,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus,

    async requestPermission() {
      await createChannels(t);
      if ((await getPermissionStatus()) === 'undetermined') await Notifications.requestPermissionsAsync();
      return getPermissionStatus();
    },

    async showNotification({ id, channel, title, body, target }) {
      await createChannels(t);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { channel, target }, sound: channel !== SILENT_CHANNEL },
        trigger: { channelId: channel },
      });
    },

    dismissNotification: Notifications.dismissNotificationAsync,
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,

    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
        // Otherwise takeLaunchTap would return this tap a second time.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data?.target);
      });
      return () => subscription.remove();
    },

    takeLaunchTap() {
      const response = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      return response?.notification.request.content.data?.target ?? null;
    },
  };
}
