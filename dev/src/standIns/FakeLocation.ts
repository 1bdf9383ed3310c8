import type { Position } from '@fillway/core';
import type {
  LocationAccess,
  LocationFix,
  LocationProvider,
  PermissionStatus,
} from '../../../client/src/services/dependencies';
import { createEmitter } from '../../../client/src/services/emitter';

const GPS_ACCURACY_METERS = 5;

export class FakeLocation implements LocationProvider {
  permissionStatus: PermissionStatus = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus = 'granted';
  isPrecise = true;
  isEnabled = true;
  isShiftTaskRunning = false;
  private fix: LocationFix | null;
  private shiftTask: ((fix: LocationFix) => Promise<void>) | null = null;
  private readonly fixes = createEmitter<LocationFix>();

  readonly watchFixes = this.fixes.subscribe;

  /** A null `position` scripts a device that has no fix yet. */
  constructor(position: Position | null) {
    this.fix = position && { lat: position.lat, lng: position.lng, accuracyMeters: GPS_ACCURACY_METERS };
  }

  async getAccess(): Promise<LocationAccess> {
    return { permissionStatus: this.permissionStatus, isPrecise: this.isPrecise, isEnabled: this.isEnabled };
  }

  requestAccess(): Promise<LocationAccess> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.getAccess();
  }

  async getCurrentFix(): Promise<LocationFix | null> {
    return this.fix;
  }

  async startShiftTask(): Promise<void> {
    this.isShiftTaskRunning = true;
  }

  async stopShiftTask(): Promise<void> {
    this.isShiftTaskRunning = false;
  }

  /** The counterpart of TaskManager.defineTask; pass `services.handleShiftFix`. */
  defineShiftTask(task: (fix: LocationFix) => Promise<void>): void {
    this.shiftTask = task;
  }

  async moveDevice({ lat, lng }: Position, accuracyMeters = GPS_ACCURACY_METERS): Promise<void> {
    const fix = { lat, lng, accuracyMeters };
    this.fix = fix;
    this.fixes.emit(fix);
    if (this.isShiftTaskRunning) await this.shiftTask?.(fix);
  }
}
