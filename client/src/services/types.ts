import type { FillEstimate, LoginInput, Position, SkipReason, TravelTimeSource } from '@fillway/core';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { UserApi } from '../api/userApi';
import type { AccountState } from '../stores/accountStore';
import type { ContainerState } from '../stores/containerStore';
import type { DueFilters, DueState } from '../stores/dueStore';
import type { NotificationTarget } from '../stores/notificationStore';
import type { NavigationApp, Preferences } from '../stores/preferenceStore';
import type { QueueFailure, QueueState } from '../stores/queueStore';
import type { ReportDraftFields, ReportDraftState } from '../stores/reportDraftStore';
import type { RouteState, RouteStop } from '../stores/routeStore';
import type { Haptics, LocationAccess, LocationFix, PermissionStatus } from './dependencies';

/** Screens read a store with zustand's `useStore(store, selector)` and change it only through actions. */
export type Store<State> = Omit<StoreApi<State>, 'setState'>;

export interface DeviceState {
  isConnected: boolean;
}

export interface ClockService {
  /** `now` advances once a minute in the foreground. */
  store: Store<{ now: Date }>;
  /** The device's time, corrected by the last known offset to the server. */
  getNow(): Date;
}

export type SignInOutcome =
  | 'signed_in'
  | 'wrong_credentials'
  | 'account_disabled'
  | 'offline'
  | 'rate_limited'
  | 'sso_not_configured'
  | 'sso_refused'
  | 'cancelled'
  | 'failed';

export interface SessionState {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  /** Null while signed out. */
  userServices: UserServices | null;
}

export interface SessionService {
  store: Store<SessionState>;
  signIn(input: LoginInput): Promise<SignInOutcome>;
  signInWithSso(email: string): Promise<SignInOutcome>;
  /** Keeps the user's queue for their next sign-in. */
  signOut(): Promise<void>;
}

interface PreferenceService {
  store: Store<Preferences>;
  updatePreferences(changes: Partial<Preferences>): void;
}

export interface ContainerService {
  store: Store<ContainerState>;
  /** Never rejects: a failure sets `hasSyncError`. */
  syncContainers(): Promise<void>;
}

export interface DueService {
  store: Store<DueState>;
  setFilters(changes: Partial<DueFilters>): void;
}

export interface PositionState {
  /** Null until the permission has been read. */
  access: LocationAccess | null;
  /** Null without access and before the first fix. */
  fix: LocationFix | null;
}

export interface PositionService {
  store: Store<PositionState>;
  /** Prompts for the permission, or opens the system settings when the system no longer prompts. */
  enableLocation(): Promise<void>;
  refreshFix(): Promise<LocationFix | null>;
}

export interface QueueService {
  store: Store<QueueState>;
  retryItem(itemId: string): Promise<void>;
  retryAllItems(): Promise<void>;
  discardItem(itemId: string): Promise<void>;
}

export type CollectionResult =
  { outcome: 'synced' | 'queued'; collectionId: string } | { outcome: 'refused'; failure: QueueFailure };

/** Both actions reject when the item could not be persisted. */
export interface CollectionService {
  /** On a started route, this also opens navigation to the next stop. */
  markCollected(input: {
    containerId: string;
    fillAtPickup: FillEstimate;
    note: string | null;
  }): Promise<CollectionResult>;
  /** `expired` means that the time for an undo has passed and nothing was queued. */
  undoCollection(input: { containerId: string; collectionId: string }): Promise<'undone' | 'expired'>;
}

/** A container has at most one draft, which its first change creates. */
export interface ReportDraftService {
  store: Store<ReportDraftState>;
  updateDraft(containerId: string, changes: Partial<ReportDraftFields>): void;
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Resizes the camera's photo and moves it to persistent storage. */
  addPhoto(containerId: string, sourceUri: string): Promise<void>;
  addGalleryPhotos(containerId: string): Promise<void>;
  removePhoto(containerId: string, fileName: string): void;
  getPhotoUri(fileName: string): string;
  discardDraft(containerId: string): void;
  /** Queues the report and removes the draft. Rejects, keeping the draft, when it could not be persisted. */
  submitDraft(containerId: string, options: { isDistanceConfirmed: boolean }): Promise<void>;
}

export interface GuidanceService {
  /** `unhandledDestination` is set when no app handled any URL, so the screen shows the coordinates. */
  store: Store<{ unhandledDestination: Position | null }>;
  /** The choices on this platform. */
  navigationApps: readonly NavigationApp[];
  openGuidance(destination: Position): Promise<void>;
  dismissUnhandledDestination(): void;
}

export interface RouteService {
  store: Store<RouteState>;
  /** Replaces the route with the nearest stops of the filtered Due list. Needs a position. */
  routeAllDue(): void;
  /** Replaces the route with `publishedRoute`, unless it already follows it. */
  followPublishedRoute(): void;
  /** "Next 25". */
  loadNextLeg(): void;
  /** Returns false when the leg already has 25 stops. */
  addStop(containerId: string): boolean;
  removeStop(stopId: string): void;
  /** Both are indices into `pendingStops`. */
  moveStop(fromIndex: number, toIndex: number): void;
  /** Rejects with an ApiError when the travel times cannot be fetched. */
  shortenRoute(): Promise<{ savedSeconds: number; travelTimeSource: TravelTimeSource }>;
  endRoute(): void;
}

export interface TripState {
  /** The pending stops of a started route at the device's position. */
  arrivedStops: readonly RouteStop[];
  /** In straight lines from the device through the pending stops; null without a position. */
  remainingMeters: number | null;
}

/** Drives the route. Each action ends by opening navigation to the next stop of a started route. */
export interface TripService {
  store: Store<TripState>;
  /** Switches On shift on. Also resumes navigation on a started route. */
  startRoute(): Promise<void>;
  /** Rejects when the skip could not be persisted. */
  skipStop(input: { containerId: string; reason: SkipReason; note: string | null }): Promise<void>;
  finishDisposalVisit(stopId: string): Promise<void>;
}

export interface ShiftService {
  /** `endsAt` is null while off shift. */
  store: Store<{ endsAt: string | null }>;
  startShift(): Promise<'started' | 'location_unavailable' | 'failed'>;
  endShift(): Promise<void>;
}

export interface NotificationState {
  permissionStatus: PermissionStatus;
  /** Set by a tap, also from a cold start, until the navigator has opened it. */
  tappedTarget: NotificationTarget | null;
}

export interface NotificationService {
  store: Store<NotificationState>;
  /** Prompts only while the system still would. */
  requestPermission(): Promise<void>;
  clearTappedTarget(): void;
}

/** Created at sign-in and disposed at sign-out, so nothing of one user can reach the next. */
export interface UserServices {
  api: UserApi;
  /** Query keys start with a value of QUERY_ROOTS, which decides persistence and invalidation. */
  queryClient: QueryClient;
  account: { store: Store<AccountState> };
  preferences: PreferenceService;
  containers: ContainerService;
  due: DueService;
  position: PositionService;
  queue: QueueService;
  collections: CollectionService;
  reportDrafts: ReportDraftService;
  guidance: GuidanceService;
  route: RouteService;
  trip: TripService;
  shift: ShiftService;
  notifications: NotificationService;
}

export interface Services {
  i18n: i18n;
  haptics: Haptics;
  session: SessionService;
  clock: ClockService;
  device: { store: Store<DeviceState>; openSettings(): Promise<void> };
  /** The body of the On shift location task. Never rejects. */
  handleShiftFix(fix: LocationFix): Promise<void>;
  /** The body of the periodic background task. Never rejects. */
  runBackgroundSync(): Promise<void>;
  /** Stops all timers and listeners and writes nothing further, as when the process ends. */
  dispose(): void;
}
