import type { PushMessage } from '@fillway/core';
import type { WebSocket } from 'ws';
import type { Database } from '../database/connection';
import { listNotifications } from '../models/notificationModel';
import type { Session } from '../services/sessionService';

const BATCH_SIZE = 200;

/** One authenticated socket and its cursor in the user's notifications. */
export class Subscription {
  private isFlushing = false;

  constructor(
    private readonly database: Database,
    readonly socket: WebSocket,
    readonly session: Session,
    private lastSentId: number,
  ) {}

  sendMessage(message: PushMessage, onFlushed?: () => void): void {
    this.socket.send(JSON.stringify(message), onFlushed);
  }

  /** Sends a backlog one flushed batch at a time, so that it neither blocks the event loop nor fills memory. */
  sendNotifications(): void {
    if (this.isFlushing || this.socket.readyState !== this.socket.OPEN) return;
    const { items, nextCursor } = listNotifications(this.database, this.session.user.id, this.lastSentId, {
      limit: BATCH_SIZE,
    });
    this.lastSentId = items.at(-1)?.id ?? this.lastSentId;
    this.isFlushing = nextCursor !== null;
    for (const notification of items) {
      const isEndOfBatch = this.isFlushing && notification.id === this.lastSentId;
      this.sendMessage(
        { type: 'notification', notification },
        isEndOfBatch ? () => this.scheduleNextBatch() : undefined,
      );
    }
  }

  private scheduleNextBatch(): void {
    setImmediate(() => {
      this.isFlushing = false;
      this.sendNotifications();
    });
  }
}
