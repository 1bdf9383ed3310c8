import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = 3001;

/** The API_URL of the build. Without one, a development build uses the machine that runs Metro. */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string' && extra.apiUrl !== '') return extra.apiUrl.replace(/\/+$/, '');
  if (hostUri) return `http://${new URL(`http://${hostUri}`).hostname}:${DEFAULT_API_PORT}`;
  throw new Error('API_URL was not set when this release was built');
}

/** 'none' when the build has no Google Maps key, in which case mounting a map crashes on Android. */
export function getMapProvider(): 'google' | 'apple' | 'none' {
  return Constants.expoConfig?.extra?.mapProviders?.[Platform.OS] ?? 'none';
}

/** Android enforces this limit. iOS has none, so there it only bounds the cache. */
export function getStorageCapacityBytes(): number {
  return Constants.expoConfig?.extra?.storageMegabytes * 1024 * 1024;
}
