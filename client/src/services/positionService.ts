import { createStore } from 'zustand/vanilla';
import type { LocationAccess, LocationFix, Unsubscribe } from './dependencies';
import type { PositionService, PositionState } from './types';
import type { UserContext } from './userContext';

export interface PositionTracker extends PositionService {
  /** Reads the permission, and watches the position while it is granted and the app is in the foreground. */
  refreshAccess(): Promise<void>;
  /** Prompts only while the system still would. */
  requestAccess(): Promise<void>;
  setFix(fix: LocationFix): void;
}

export function isLocationAvailable(access: LocationAccess | null): boolean {
  return access?.permissionStatus === 'granted' && access.isEnabled;
}

export function createPositionTracker(context: UserContext): PositionTracker {
  const { location, appState, launcher } = context.dependencies;
  const store = createStore<PositionState>(() => ({ access: null, fix: null }));
  let unsubscribe: Unsubscribe | null = null;

  function setFix(fix: LocationFix): void {
    store.setState({ fix });
  }

  function stopWatching(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  async function refreshFix(): Promise<LocationFix | null> {
    if (!isLocationAvailable(store.getState().access)) return null;
    const fix = await location.getCurrentFix().catch(() => null);
    if (fix !== null) setFix(fix);
    return fix;
  }

  function applyAccess(access: LocationAccess): void {
    if (context.isDisposed()) return;
    const isAvailable = isLocationAvailable(access);
    store.setState(isAvailable ? { access } : { access, fix: null });
    if (!isAvailable || !appState.isForeground()) {
      stopWatching();
    } else if (unsubscribe === null) {
      unsubscribe = location.watchFixes(setFix);
      void refreshFix();
    }
  }

  async function requestAccess(): Promise<void> {
    applyAccess(await location.requestAccess());
  }

  context.onDispose(stopWatching);
  return {
    store,
    setFix,
    refreshFix,
    requestAccess,
    refreshAccess: async () => applyAccess(await location.getAccess()),
    async enableLocation() {
      const access = await location.getAccess();
      applyAccess(access);
      if (access.permissionStatus === 'undetermined') await requestAccess();
      else if (!isLocationAvailable(access) || !access.isPrecise) await launcher.openSettings();
    },
  };
}
