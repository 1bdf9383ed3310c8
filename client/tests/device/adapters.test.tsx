import NetInfo from '@react-native-community/netinfo';
import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createAppStateMonitor } from '../../src/device/appState';
import { defineBackgroundTasks } from '../../src/device/backgroundTasks';
import { getApiUrl } from '../../src/device/buildSettings';
import { location } from '../../src/device/location';
import { createNetworkMonitor } from '../../src/device/network';
import { createNotificationCenter } from '../../src/device/notifications';
import { photoTools } from '../../src/device/photoTools';
import { createSsoBrowser } from '../../src/device/ssoBrowser';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-auth-session');
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager');
jest.mock('react-native-image-picker');

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('getApiUrl', () => {
  test.each([
    [{ extra: { apiUrl: 'https://city.example/' }, hostUri: '192.168.1.5:8081' }, 'https://city.example'],
    [{ extra: {}, hostUri: '192.168.1.5:8081' }, 'http://192.168.1.5:3001'],
  ])('resolves %j to %s', (expoConfig, expectedUrl) => {
    Constants.expoConfig = expoConfig;

    expect(getApiUrl()).toBe(expectedUrl);
  });

  test('names API_URL when a release has no server address', () => {
    Constants.expoConfig = { extra: {} };

    expect(getApiUrl).toThrow('API_URL was not set');
  });
});

describe('location', () => {
  const buildLocation = (latitude) => ({ coords: { latitude, longitude: 5, accuracy: 8 } });

  test.each([
    [{ granted: false, status: 'denied', canAskAgain: true }, { permissionStatus: 'undetermined' }],
    [{ granted: false, status: 'denied', canAskAgain: false }, { permissionStatus: 'denied' }],
    [
      { granted: true, android: { accuracy: 'fine' } },
      { permissionStatus: 'granted', isPrecise: true },
    ],
    [{ granted: true, android: { accuracy: 'coarse' } }, { isPrecise: false }],
    [{ granted: true, ios: { accuracy: 'reduced' } }, { isPrecise: false }],
  ])('reads the permission %j as %j', async (permission, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toMatchObject(expectedAccess);
  });

  test('falls back to a recent position when the request for a fix hangs', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    Location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(52));

    const pendingFix = location.getCurrentFix();
    jest.runAllTimers();

    expect(await pendingFix).toEqual({ lat: 52, lng: 5, accuracyMeters: 8 });
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
  });

  test('removes a watch that is cancelled before it has started', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    const stopWatching = location.watchFixes(jest.fn());
    stopWatching();
    await new Promise(setImmediate);

    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('starts a shift task that keeps reporting while the vehicle is parked', async () => {
    await location.startShiftTask({ title: 'On shift', body: 'Watching for stops' });

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'On shift' },
    });
  });

  test('does not stop a shift task that is not running', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await location.stopShiftTask();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['the latest fix of a batch', { locations: [buildLocation(51), buildLocation(52)] }, [52]],
    ['nothing for an error event', null, []],
  ])('the shift task passes on %s', async (_description, data, expectedLatitudes) => {
    const handleShiftFix = jest.fn();
    defineBackgroundTasks({ handleShiftFix });
    const runTask = new Map(defineTask.mock.calls).get('fillway-shift');

    await runTask({ data });

    expect(handleShiftFix.mock.calls.map(([fix]) => fix.lat)).toEqual(expectedLatitudes);
  });
});

describe('notifications', () => {
  const createCenter = () => createNotificationCenter((key) => key);

  test('creates the Android channels before the permission prompt', async () => {
    let channelsAtPrompt;
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Notifications.requestPermissionsAsync.mockImplementation(() => {
      channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    });

    await createCenter().requestPermission();

    expect(channelsAtPrompt).toEqual(
      Platform.OS === 'android' ? ['alerts', 'collections', 'reports', 'route'] : [],
    );
  });

  test.each([
    ['alerts', true],
    ['collections', false],
  ])('posts to the %s channel with sound: %s', async (channel, sound) => {
    await createCenter().showNotification({
      id: '1',
      channel,
      title: 'A',
      body: 'B',
      target: { screen: 'due' },
    });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      content: { sound },
      trigger: { channelId: channel },
    });
  });

  test('a launch tap returns the target with which the notification was posted', async () => {
    const center = createCenter();
    await center.showNotification({
      id: '1',
      channel: 'alerts',
      title: 'A',
      body: 'B',
      target: { screen: 'alerts' },
    });
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

    expect(center.takeLaunchTap()).toEqual({ screen: 'alerts' });
  });
});

describe('photoTools', () => {
  test.each([
    [4032, 3024, [{ width: 1600 }]],
    [3024, 4032, [{ height: 1600 }]],
    [1600, 900, []],
  ])('resizes a photo of %i by %i with %j', async (width, height, expectedSizes) => {
    const image = {
      width,
      height,
      saveAsync: async () => ({ uri: 'file:///resized.jpg' }),
      release: jest.fn(),
    };
    const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);

    await photoTools.resizePhoto('file:///original.jpg', 1600);

    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
  });

  test.each([
    [{ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] }, ['a', 'b']],
    [{ didCancel: true }, []],
  ])('with room for two photos, reads the gallery response %j as %j', async (response, expectedUris) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await photoTools.pickFromGallery(2)).toEqual(expectedUris);
  });

  test('rejects when the gallery resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(photoTools.pickFromGallery(2)).rejects.toThrow('errorCode permission');
  });
});

describe('ssoBrowser', () => {
  function authorizeUser(browserResult) {
    AuthRequest.mockReturnValue({ codeVerifier: 'verifier', promptAsync: async () => browserResult });
    exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
    return createSsoBrowser('org.fillway.app://sso').authorizeUser(
      { issuer: 'https://id.example/', clientId: 'app' },
      'ana@city.example',
    );
  }
  const SUCCESS = { type: 'success', params: { code: 'code' } };

  test('returns the ID token with the nonce that it requested', async () => {
    const result = await authorizeUser(SUCCESS);

    expect(result).toEqual({ idToken: 'id-token', nonce: 'random-uuid' });
    expect(AuthRequest.mock.lastCall[0].extraParams.nonce).toBe('random-uuid');
  });

  test('exchanges the code with the PKCE verifier and the same redirect URI', async () => {
    await authorizeUser(SUCCESS);

    expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
      clientId: 'app',
      code: 'code',
      redirectUri: 'org.fillway.app://sso',
      extraParams: { code_verifier: 'verifier' },
    });
  });

  test('discovers an issuer that ends in a slash', async () => {
    await authorizeUser(SUCCESS);

    expect(fetchDiscoveryAsync).toHaveBeenCalledWith('https://id.example');
  });

  test('returns null when the user closes the browser', async () => {
    expect(await authorizeUser({ type: 'dismiss' })).toBeNull();
  });

  test('rejects when the identity provider refuses', async () => {
    await expect(authorizeUser({ type: 'error', error: { code: 'access_denied' } })).rejects.toThrow(
      'access_denied',
    );
  });
});

test.each([
  [false, false],
  [null, true],
])('the network monitor reads isConnected %s as %s', (isConnected, expected) => {
  const monitor = createNetworkMonitor();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(monitor.isConnected()).toBe(expected);
});

test('the app state monitor reports no change between active and inactive', () => {
  AppState.currentState = 'active';
  const changes = [];
  createAppStateMonitor().onChange((isForeground) => changes.push(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  for (const status of ['inactive', 'active', 'inactive', 'background', 'active']) emitStatus(status);

  expect(changes).toEqual([false, true]);
});
