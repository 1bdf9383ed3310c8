import type { NotificationContent } from '@fillway/core';
import type {
  NotificationCenter,
  PermissionStatus,
  PushChannel,
  PushEvent,
} from '../../../client/src/services/dependencies';
import { createEmitter } from '../../../client/src/services/emitter';

/** A PushChannel without a server, which emits scripted alerts and collection notices. */
export class FakePush implements PushChannel {
  isConnected = false;
  private lastId = 0;
  private readonly events = createEmitter<PushEvent>();
  private readonly notifications: NotificationCenter;

  readonly onMessage = this.events.subscribe;

  constructor(notifications: NotificationCenter) {
    this.notifications = notifications;
  }

  async register(): Promise<string> {
    return 'fake-push-token';
  }

  permissionStatus(): Promise<PermissionStatus> {
    return this.notifications.getPermissionStatus();
  }

  connect(): void {
    this.isConnected = true;
    this.emitEvent({ type: 'subscribed', lastId: this.lastId });
  }

  disconnect(): void {
    this.isConnected = false;
  }

  emitNotification(content: NotificationContent): void {
    this.lastId += 1;
    const notification = { id: this.lastId, at: new Date().toISOString(), ...content };
    this.emitEvent({ type: 'notification', notification });
  }

  emitEvent(event: PushEvent): void {
    if (!this.isConnected) throw new Error(`FakePush cannot emit "${event.type}" before connect()`);
    this.isConnected = event.type !== 'disconnected';
    this.events.emit(event);
  }
}
