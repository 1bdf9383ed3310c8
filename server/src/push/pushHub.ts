import { SESSION_ENDED_CLOSE_CODE } from '@fillway/core';
import type { WebSocket } from 'ws';
import type { AppDependencies } from '../context';
import { getLastNotificationId, listRecipientIds } from '../models/notificationModel';
import { filterActiveSessionIds } from '../models/sessionModel';
import type { Session } from '../services/sessionService';
import { ChangeThrottle } from './changeThrottle';
import { Subscription } from './subscription';

const MAX_BUFFERED_BYTES = 256 * 1024;

/** Delivers committed changes to the subscribed sockets. */
export class PushHub {
  private readonly subscriptionsByUserId = new Map<string, Set<Subscription>>();
  private readonly throttlesByOrgId = new Map<string, ChangeThrottle>();
  private lastDeliveredId: number;

  constructor(private readonly dependencies: AppDependencies) {
    this.lastDeliveredId = getLastNotificationId(dependencies.database);
  }

  /** An `afterId` that is null, or higher than any issued id as after a restore, starts from now. */
  subscribeSocket(socket: WebSocket, session: Session, afterId: number | null): void {
    const { database } = this.dependencies;
    const { id: userId, orgId } = session.user;
    const lastId = getLastNotificationId(database);
    const subscription = new Subscription(database, socket, session, Math.min(afterId ?? lastId, lastId));

    const subscriptions = this.subscriptionsByUserId.get(userId) ?? new Set();
    this.subscriptionsByUserId.set(userId, subscriptions.add(subscription));
    const throttle = this.throttlesByOrgId.get(orgId) ?? new ChangeThrottle();
    this.throttlesByOrgId.set(orgId, throttle);
    const sendChangeSignal = (): void => subscription.sendMessage({ type: 'containers_changed' });
    throttle.addListener(sendChangeSignal);
    socket.once('close', () => {
      subscriptions.delete(subscription);
      throttle.removeListener(sendChangeSignal);
    });

    subscription.sendMessage({ type: 'subscribed', lastId });
    subscription.sendNotifications();
  }

  /** Reads the notifications from the database, so one that was rolled back is never sent. */
  deliverNotifications(): void {
    const { database } = this.dependencies;
    const userIds = listRecipientIds(database, this.lastDeliveredId);
    if (userIds.length === 0) return;
    this.lastDeliveredId = getLastNotificationId(database);
    for (const userId of new Set(userIds)) {
      this.subscriptionsByUserId.get(userId)?.forEach((subscription) => subscription.sendNotifications());
    }
  }

  signalContainersChanged(orgId: string): void {
    this.throttlesByOrgId.get(orgId)?.signalChange();
  }

  closeEndedSessions(): void {
    const { database, clock } = this.dependencies;
    const subscriptions = this.listSubscriptions();
    const sessionIds = subscriptions.map(({ session }) => session.id);
    const activeIds = new Set(filterActiveSessionIds(database, sessionIds, clock()));
    for (const { socket, session } of subscriptions) {
      if (!activeIds.has(session.id)) socket.close(SESSION_ENDED_CLOSE_CODE, 'The session has ended');
    }
  }

  /** Also drops a peer that has stopped reading; it resumes from its cursor when it reconnects. */
  sendHeartbeats(): void {
    for (const subscription of this.listSubscriptions()) {
      if (subscription.socket.bufferedAmount > MAX_BUFFERED_BYTES) subscription.socket.terminate();
      else subscription.sendMessage({ type: 'heartbeat' });
    }
  }

  private listSubscriptions(): Subscription[] {
    return [...this.subscriptionsByUserId.values()].flatMap((subscriptions) => [...subscriptions]);
  }
}
