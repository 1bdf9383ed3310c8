import type { ExpoConfig } from 'expo/config';

const { API_URL, ANDROID_GOOGLE_MAPS_API_KEY, IOS_GOOGLE_MAPS_API_KEY } = process.env;
const { APP_ID = 'org.fillway.app', IOS_MAP_PROVIDER = 'google' } = process.env;

if (API_URL && !/^https?:\/\/[^/\s]+/.test(API_URL)) {
  throw new Error(`API_URL must start with https:// or http://, received "${API_URL}"`);
}
if (IOS_MAP_PROVIDER !== 'google' && IOS_MAP_PROVIDER !== 'apple') {
  throw new Error(`IOS_MAP_PROVIDER must be "google" or "apple", received "${IOS_MAP_PROVIDER}"`);
}

const STORAGE_MEGABYTES = 32;
const BRAND_COLOR = '#15803D';
const NOTIFICATION_ICON = './assets/notificationIcon.png';

const ENGLISH_USAGE = {
  NSLocationWhenInUseUsageDescription:
    'Fillway sorts containers by distance and, while you are on shift, tells you when you reach a stop.',
  NSCameraUsageDescription: 'Fillway uses the camera to add photos to a problem report.',
  NSPhotoLibraryUsageDescription: 'Fillway adds the photos that you choose to a problem report.',
  // Never requested. expo-location links Core Motion, and App Store Connect rejects an upload without this string.
  NSMotionUsageDescription: 'Fillway does not read motion or fitness activity.',
};

const SPANISH_USAGE: typeof ENGLISH_USAGE = {
  NSLocationWhenInUseUsageDescription:
    'Fillway ordena los contenedores por distancia y, durante tu turno, te avisa cuando llegas a una parada.',
  NSCameraUsageDescription: 'Fillway usa la cámara para añadir fotos a un informe.',
  NSPhotoLibraryUsageDescription: 'Fillway añade a un informe las fotos que elijas.',
  NSMotionUsageDescription: 'Fillway no lee datos de movimiento ni de actividad física.',
};

const config: ExpoConfig = {
  name: 'Fillway',
  slug: 'fillway',
  // Identity providers require a reverse-domain scheme in the redirect URI (RFC 8252).
  scheme: 'org.fillway.app',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: ENGLISH_USAGE }, es: { ios: SPANISH_USAGE } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...ENGLISH_USAGE,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A restored backup would replay another phone's queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Declared by Expo's template and by expo-file-system, and unused.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Plugins modify a native file in reverse order, so this one runs after expo-notifications.
    './plugins/withoutRemotePush',
    ['./plugins/withAsyncStorageSize', { megabytes: STORAGE_MEGABYTES }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splashIcon.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: ANDROID_GOOGLE_MAPS_API_KEY, iosGoogleMapsApiKey: IOS_GOOGLE_MAPS_API_KEY },
    ],
    'expo-background-task',
    'expo-web-browser',
  ],
  extra: {
    apiUrl: API_URL,
    storageMegabytes: STORAGE_MEGABYTES,
    mapProviders: {
      android: ANDROID_GOOGLE_MAPS_API_KEY ? 'google' : 'none',
      ios: IOS_MAP_PROVIDER === 'apple' || IOS_GOOGLE_MAPS_API_KEY ? IOS_MAP_PROVIDER : 'none',
    },
  },
};

export default config;
