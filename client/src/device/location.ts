import { SECOND_MS } from '@fillway/core';
import * as Location from 'expo-location';
import { lightTheme } from '../constants/theme';
import type { LocationAccess, LocationFix, LocationProvider } from '../services/dependencies';
import { convertToPermissionStatus } from './permissions';

export const SHIFT_TASK_NAME = 'fillway-shift';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FIX_AGE_MS = 60 * SECOND_MS;

// Android's "improve accuracy" dialog would otherwise reopen each time the app returns to the foreground.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export function convertToFix({ coords }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

async function getAccess(): Promise<LocationAccess> {
  const permission = await Location.getForegroundPermissionsAsync();
  return {
    permissionStatus: convertToPermissionStatus(permission),
    isPrecise: permission.android?.accuracy !== 'coarse' && permission.ios?.accuracy !== 'reduced',
    isEnabled: await Location.hasServicesEnabledAsync(),
  };
}

/** getCurrentPositionAsync has no timeout, and can stay pending indefinitely. */
function requestLocation(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationProvider = {
  getAccess,

  async requestAccess() {
    const { permissionStatus } = await getAccess();
    if (permissionStatus === 'undetermined') await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },

  async getCurrentFix() {
    const result =
      (await requestLocation()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }).catch(() => null));
    return result && convertToFix(result);
  },

  watchFixes(listener) {
    const options = { ...FIX_OPTIONS, distanceInterval: 5, timeInterval: 2 * SECOND_MS };
    // The request rejects when access has just been revoked, which the next getAccess reports.
    const pendingSubscription = Location.watchPositionAsync(options, (result) =>
      listener(convertToFix(result)),
    ).catch(() => null);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },

  startShiftTask: ({ title, body }) =>
    Location.startLocationUpdatesAsync(SHIFT_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      // Fixes drive reconnects and retries in the background, so they must continue while the vehicle is parked.
      distanceInterval: 0,
      timeInterval: 10 * SECOND_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: lightTheme.tones.primary.main,
      },
    }),

  async stopShiftTask() {
    if (await Location.hasStartedLocationUpdatesAsync(SHIFT_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(SHIFT_TASK_NAME);
    }
  },
};
