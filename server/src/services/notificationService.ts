import type { NotificationContent } from '@fillway/core';
import type { AppContext } from '../context';
import { insertNotifications } from '../models/notificationModel';

/** Stores one notification for each distinct user. Call it inside runTransaction, which pushes them. */
export function notifyUsers(
  { database, clock }: AppContext,
  userIds: Iterable<string>,
  content: NotificationContent,
): void {
  insertNotifications(database, new Set(userIds), content, clock());
}
