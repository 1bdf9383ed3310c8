import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { createI18n } from '../locales/i18n';
import type { Dependencies } from '../services/dependencies';
import { createWebSocketPushChannel } from '../services/push/webSocketPushChannel';
import { systemClock } from '../services/systemClock';
import { createAppStateMonitor } from './appState';
import { backgroundSync } from './backgroundTasks';
import { getApiUrl } from './buildSettings';
import { haptics } from './haptics';
import { createHttpTransport } from './httpTransport';
import { location } from './location';
import { createNetworkMonitor } from './network';
import { createNotificationCenter } from './notifications';
import { photoFiles } from './photoFiles';
import { photoTools } from './photoTools';
import { createSsoBrowser } from './ssoBrowser';
import { secureStorage, storage } from './storage';

/** Registered with each identity provider. Its scheme is set in app.config.ts. */
const SSO_REDIRECT_URI = 'org.fillway.app://sso';

export function createDependencies(): Dependencies {
  const apiUrl = getApiUrl();
  const [{ languageTag, measurementSystem }] = getLocales();
  const notifications = createNotificationCenter(createI18n(languageTag).t);

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    locale: { languageCode: languageTag, unitSystem: measurementSystem === 'us' ? 'us' : 'metric' },
    http: createHttpTransport(apiUrl),
    push: createWebSocketPushChannel({ apiUrl, WebSocket, notifications, storage, createUuid: randomUUID }),
    notifications,
    location,
    backgroundSync,
    photoFiles,
    photoTools,
    secureStorage,
    storage,
    network: createNetworkMonitor(),
    appState: createAppStateMonitor(),
    launcher: { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() },
    ssoBrowser: createSsoBrowser(SSO_REDIRECT_URI),
    haptics,
    clock: systemClock,
    createUuid: randomUUID,
  };
}
