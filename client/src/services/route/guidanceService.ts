import type { Position } from '@fillway/core';
import { createStore } from 'zustand/vanilla';
import type { NavigationApp, Preferences } from '../../stores/preferenceStore';
import type { Dependencies } from '../dependencies';
import type { GuidanceService, Store } from '../types';

/** In fallback order; the first is the default. */
export const NAVIGATION_APPS: Record<Dependencies['platform'], NavigationApp[]> = {
  android: ['google', 'waze', 'other'],
  ios: ['apple', 'google', 'waze'],
};

function buildGuidanceUrl(
  app: NavigationApp,
  platform: Dependencies['platform'],
  { lat, lng }: Position,
): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  switch (app) {
    case 'google':
      return platform === 'android'
        ? `google.navigation:q=${coordinates}`
        : `comgooglemaps://?daddr=${coordinates}&directionsmode=driving`;
    case 'apple':
      return `maps://?daddr=${coordinates}&dirflg=d`;
    case 'waze':
      return `waze://?ll=${coordinates}&navigate=yes`;
    case 'other':
      return `geo:0,0?q=${coordinates}`;
  }
}

export function createGuidanceService(
  { platform, launcher }: Dependencies,
  preferenceStore: Store<Preferences>,
): GuidanceService {
  const store = createStore<{ unhandledDestination: Position | null }>(() => ({
    unhandledDestination: null,
  }));
  const navigationApps = NAVIGATION_APPS[platform];

  async function tryOpenUrl(url: string): Promise<boolean> {
    try {
      await launcher.openUrl(url);
      return true;
    } catch {
      return false;
    }
  }

  return {
    store,
    navigationApps,
    async openGuidance({ lat, lng }) {
      for (const app of new Set([preferenceStore.getState().navigationApp, ...navigationApps])) {
        if (await tryOpenUrl(buildGuidanceUrl(app, platform, { lat, lng }))) return;
      }
      store.setState({ unhandledDestination: { lat, lng } });
    },
    dismissUnhandledDestination: () => store.setState({ unhandledDestination: null }),
  };
}
