import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppStateMonitor } from '../services/dependencies';

/** iOS reports `inactive` while a system dialog covers the visible app, and on its way to the background. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export function createAppStateMonitor(): AppStateMonitor {
  const store = createStore<boolean>(() => isForegroundStatus(AppState.currentState));
  AppState.addEventListener('change', (status) => store.setState(isForegroundStatus(status)));
  return { isForeground: store.getState, onChange: store.subscribe };
}
