import type {
  LocalNotification,
  NotificationCenter,
  PermissionStatus,
} from '../../../client/src/services/dependencies';
import { createEmitter } from '../../../client/src/services/emitter';

export class FakeNotifications implements NotificationCenter {
  permissionStatus: PermissionStatus = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus = 'granted';
  /** Set before the app starts to script a cold start from a tap. */
  launchTarget: LocalNotification['target'] | null = null;
  /** Every notification that was displayed, oldest first, including replaced and dismissed ones. */
  readonly shownNotifications: LocalNotification[] = [];
  readonly dismissedIds: string[] = [];
  private readonly taps = createEmitter<unknown>();
  private readonly displays = createEmitter<LocalNotification>();

  readonly onTap = this.taps.subscribe;
  readonly onShow = this.displays.subscribe;

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permissionStatus !== 'granted') return;
    this.shownNotifications.push(notification);
    this.displays.emit(notification);
  }

  async dismissNotification(id: string): Promise<void> {
    this.dismissedIds.push(id);
  }

  async dismissAllNotifications(): Promise<void> {
    this.dismissedIds.push(...this.shownNotifications.map(({ id }) => id));
  }

  takeLaunchTap(): unknown {
    const target = this.launchTarget;
    this.launchTarget = null;
    return target;
  }

  tapNotification({ target }: Pick<LocalNotification, 'target'>): void {
    this.taps.emit(target);
  }
}
