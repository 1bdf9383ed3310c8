import type { Position, SsoInput } from '@fillway/core';
import type { HttpTransport } from '../../../client/src/api/httpClient';
import type { Dependencies, Haptics } from '../../../client/src/services/dependencies';
import { createWebSocketPushChannel } from '../../../client/src/services/push/webSocketPushChannel';
import { systemClock } from '../../../client/src/services/systemClock';
import { FakeAppState } from './FakeAppState';
import { FakeLauncher } from './FakeLauncher';
import { FakeLocation } from './FakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePhotoTools } from './FakePhotoTools';
import { FakePush } from './FakePush';
import { MemoryPhotoFiles } from './MemoryPhotoFiles';
import { MemoryStorage } from './MemoryStorage';
import { injectHttpFaults, injectPushFaults } from './networkFaults';

interface StandInOptions extends Pick<Dependencies, 'platform' | 'createUuid'> {
  http: HttpTransport;
  position: Position | null;
  /** With a constructor, push uses the real socket; without one, `fakePush`. */
  WebSocket?: Parameters<typeof createWebSocketPushChannel>[0]['WebSocket'];
}

/** One simulated phone. Passing it to `createServices` again simulates a restart of the app. */
export interface StandIns extends Dependencies {
  fakePush: FakePush;
  notifications: FakeNotifications;
  location: FakeLocation;
  backgroundSync: Dependencies['backgroundSync'] & { isEnabled: boolean };
  photoFiles: MemoryPhotoFiles;
  photoTools: FakePhotoTools;
  secureStorage: MemoryStorage;
  storage: MemoryStorage;
  network: FakeNetwork;
  appState: FakeAppState;
  launcher: FakeLauncher;
  /** A null `result` scripts a user who closes the browser. */
  ssoBrowser: Dependencies['ssoBrowser'] & { result: SsoInput | null };
  haptics: Haptics & { playedTypes: string[] };
}

export function createStandIns({
  platform,
  http,
  position,
  WebSocket,
  createUuid,
}: StandInOptions): StandIns {
  const network = new FakeNetwork();
  const storage = new MemoryStorage();
  const notifications = new FakeNotifications();
  const fakePush = new FakePush(notifications);
  const push = WebSocket
    ? createWebSocketPushChannel({ apiUrl: http.apiUrl, WebSocket, notifications, storage, createUuid })
    : fakePush;

  return {
    platform,
    locale: { languageCode: 'en', unitSystem: 'metric' },
    http: injectHttpFaults(http, network),
    push: injectPushFaults(push, network),
    fakePush,
    notifications,
    location: new FakeLocation(position),
    backgroundSync: {
      isEnabled: false,
      async setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    photoFiles: new MemoryPhotoFiles(),
    photoTools: new FakePhotoTools(),
    secureStorage: new MemoryStorage(),
    storage,
    network,
    appState: new FakeAppState(),
    launcher: new FakeLauncher(),
    ssoBrowser: {
      result: null,
      async authorizeUser() {
        return this.result;
      },
    },
    haptics: {
      playedTypes: [],
      playFeedback(type) {
        this.playedTypes.push(type);
      },
    },
    clock: systemClock,
    createUuid,
  };
}
