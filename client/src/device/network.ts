import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../services/dependencies';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS for isInternetReachable, which the app never reads.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected ?? true));
  return { isConnected: store.getState, onChange: store.subscribe };
}
