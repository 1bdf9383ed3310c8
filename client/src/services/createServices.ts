import { createStore } from 'zustand/vanilla';
import { createI18n } from '../locales/i18n';
import { ignoreError } from './asyncTasks';
import { createCorrectedClock } from './clockService';
import type { Dependencies, LocationFix } from './dependencies';
import { createSessionManager } from './session/sessionService';
import type { DeviceState, Services } from './types';

/** Called once per process. The app and the background tasks, which may run without it, share the result. */
export function createServices(dependencies: Dependencies): Services {
  const { appState, network, location, launcher, haptics } = dependencies;
  const i18n = createI18n(dependencies.locale.languageCode);
  const clock = createCorrectedClock(dependencies);
  const session = createSessionManager({ dependencies, clock, i18n });
  const deviceStore = createStore<DeviceState>(() => ({ isConnected: network.isConnected() }));

  async function handleShiftFix(fix: LocationFix): Promise<void> {
    const runtime = await session.loadRuntime();
    if (runtime === null) await location.stopShiftTask();
    else await runtime.handleShiftFix(fix);
  }

  async function runBackgroundSync(): Promise<void> {
    const runtime = await session.loadRuntime();
    await runtime?.runBackgroundSync();
  }

  const unsubscribeNetwork = network.onChange((isConnected) => deviceStore.setState({ isConnected }));
  // A session that was unreadable on a locked phone is readable once the user has opened the app.
  const unsubscribeAppState = appState.onChange(() => session.loadRuntime().catch(ignoreError));
  session.loadRuntime().catch(ignoreError);

  return {
    i18n,
    haptics,
    session,
    clock,
    device: { store: deviceStore, openSettings: () => launcher.openSettings() },
    handleShiftFix: (fix) => handleShiftFix(fix).catch(ignoreError),
    runBackgroundSync: () => runBackgroundSync().catch(ignoreError),
    dispose() {
      unsubscribeNetwork();
      unsubscribeAppState();
      session.dispose();
    },
  };
}
