import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

const clientDirectory = path.resolve(import.meta.dirname, '../..');
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

function introspectConfig(buildSettings) {
  const output = execFileSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
    cwd: clientDirectory,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...buildSettings },
    stdio: 'pipe',
  });
  const { extra, _internal } = JSON.parse(output.toString());
  const { ios, android } = _internal.modResults;
  return {
    extra,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
  };
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('with no build settings', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig({});
  });

  test('Android requests only the permissions that the features need', () => {
    expect(listPermissions(config.manifest, { isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('Android removes only the unused permissions that libraries declare', () => {
    expect(listPermissions(config.manifest, { isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android backup is disabled', () => {
    expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('Android gives AsyncStorage 32 MB', () => {
    expect(config.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '32',
    });
  });

  test('iOS has these usage strings and no other', () => {
    const usageStrings = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageStrings)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('when you reach a stop'),
      NSCameraUsageDescription: expect.stringContaining('problem report'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('problem report'),
      NSMotionUsageDescription: 'Fillway does not read motion or fitness activity.',
      // expo-dev-launcher removes its own string from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('iOS has the background modes of the shift and catch-up tasks', () => {
    expect(config.infoPlist.UIBackgroundModes.toSorted()).toEqual(['fetch', 'location', 'processing']);
  });

  test('iOS needs no entitlement', () => {
    expect(config.entitlements).toEqual({});
  });

  test('iOS allows cleartext traffic only on the local network', () => {
    expect(config.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('neither platform has a map provider', () => {
    expect(config.extra.mapProviders).toEqual({ android: 'none', ios: 'none' });
  });
});

describe('with a server address and map keys', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig({
      API_URL: 'https://fillway.example.org',
      ANDROID_GOOGLE_MAPS_API_KEY: 'android-key',
      IOS_GOOGLE_MAPS_API_KEY: 'ios-key',
    });
  });

  test('the app can read its build settings', () => {
    expect(config.extra).toEqual({
      apiUrl: 'https://fillway.example.org',
      storageMegabytes: 32,
      mapProviders: { android: 'google', ios: 'google' },
    });
  });

  test('each platform receives its own map key', () => {
    expect(config.infoPlist.GMSApiKey).toBe('ios-key');
    expect(config.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});

test('an API_URL without a scheme is refused', () => {
  expect(() => introspectConfig({ API_URL: 'fillway.example.org' })).toThrow(
    'received "fillway.example.org"',
  );
});
