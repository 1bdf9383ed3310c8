import type { Position, PushMessage, SsoConfig, SsoInput, SubscribeMessage } from '@fillway/core';
import type { HttpTransport } from '../api/httpClient';
import type { NotificationTarget } from '../stores/notificationStore';
import type { UnitSystem } from '../stores/preferenceStore';

export type Unsubscribe = () => void;

/** `undetermined` means that the system would still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type PushEvent = PushMessage | { type: 'disconnected'; isSessionEnded: boolean };

export interface PushChannel {
  /** Resolves to the token that identifies this installation to the server. */
  register(): Promise<string>;
  permissionStatus(): Promise<PermissionStatus>;
  onMessage(listener: (event: PushEvent) => void): Unsubscribe;
  /** Replaces any open connection. A failure is reported as a `disconnected` event. */
  connect(subscription: Omit<SubscribeMessage, 'type'>): void;
  /** Emits no `disconnected` event. */
  disconnect(): void;
}

export interface LocalNotification {
  /** A notification replaces a displayed one with the same `id`. */
  id: string;
  /** `collections` has low importance; the other channels have high importance. */
  channel: 'alerts' | 'collections' | 'reports' | 'route';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationCenter {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Prompts only while the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** The listener receives the stored `target`, unvalidated. */
  onTap(listener: (target: unknown) => void): Unsubscribe;
  /** Returns the `target` of the tap that launched the app, and null on later calls. */
  takeLaunchTap(): unknown;
}

export interface LocationFix extends Position {
  accuracyMeters: number | null;
}

export interface LocationAccess {
  permissionStatus: PermissionStatus;
  /** False when the user granted only an approximate location. */
  isPrecise: boolean;
  /** False when location services are switched off for the whole device. */
  isEnabled: boolean;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Prompts only while `permissionStatus` is `undetermined`. */
  requestAccess(): Promise<LocationAccess>;
  /** Resolves to null when no recent fix arrives within the adapter's timeout. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Starts or restarts the task that calls `Services.handleShiftFix`. Android displays `notice` meanwhile. */
  startShiftTask(notice: { title: string; body: string }): Promise<void>;
  /** Does nothing when the task is not running. */
  stopShiftTask(): Promise<void>;
}

/** Photos are addressed by file name, because the app's directory changes with an iOS update. */
export interface PhotoFiles {
  /** Moves a temporary file to the persistent photo directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  hasFile(fileName: string): boolean;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): void;
}

export interface PhotoTools {
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Resolves to at most `maxCount` URIs, and to none when the user cancels. */
  pickFromGallery(maxCount: number): Promise<string[]>;
  /** Resolves to the URI of a temporary JPEG whose longer side is at most `maxSidePx`. */
  resizePhoto(uri: string, maxSidePx: number): Promise<string>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Writes are atomic per key and are applied in call order. */
export interface KeyValueStorage extends SecureStorage {
  /** The limit on the total size of all values. */
  capacityBytes: number;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  /** Whether the device has a network, reachable or not. True while unknown. */
  isConnected(): boolean;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** False in the background and in a runtime that was started for a task. */
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Launcher {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  playFeedback(type: 'success' | 'warning' | 'selection'): void;
}

export interface DeviceClock {
  getTimeMs(): number;
  /** Returns the function that cancels the timer. Android does not run timers in the background. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** Everything that needs a device or a network. An entry point passes real adapters or stand-ins. */
export interface Dependencies {
  platform: 'ios' | 'android';
  /** `languageCode` is a BCP 47 tag such as es-MX. */
  locale: { languageCode: string; unitSystem: UnitSystem };
  http: HttpTransport;
  push: PushChannel;
  notifications: NotificationCenter;
  location: LocationProvider;
  /** Registers or unregisters the periodic task that calls `Services.runBackgroundSync`. */
  backgroundSync: { setEnabled(isEnabled: boolean): Promise<void> };
  photoFiles: PhotoFiles;
  photoTools: PhotoTools;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  launcher: Launcher;
  /** Runs the authorisation-code flow with PKCE. Resolves to null when the user cancels. */
  ssoBrowser: { authorizeUser(config: SsoConfig, email: string): Promise<SsoInput | null> };
  haptics: Haptics;
  clock: DeviceClock;
  createUuid(): string;
}
