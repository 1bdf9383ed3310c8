import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateMonitor } from '../services/dependencies';

/** iOS reports `inactive` while a system dialog covers the visible app. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export const appState: AppStateMonitor = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};
