import type { NotificationContent } from '@fillway/core';
import type { AppContext, UserContext } from '../context';
import { insertNotifications } from '../models/notificationModel';

/** Stores one notification for each distinct user. Call it inside runTransaction, which pushes them. */
export function notifyUsers(
  { database, clock }: AppContext,
  userIds: Iterable<string>,
  content: NotificationContent,
): void {
  insertNotifications(database, new Set(userIds), content, clock());
}

/** Like notifyUsers, but omits the user who caused the notification. */
export function notifyOtherUsers(
  context: UserContext,
  userIds: string[],
  content: NotificationContent,
): void {
  const otherUserIds = userIds.filter((userId) => userId !== context.user.id);
  notifyUsers(context, otherUserIds, content);
}
