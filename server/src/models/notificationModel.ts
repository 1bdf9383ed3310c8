import type { NotificationContent, Page, PageQuery, PushNotification } from '@fillway/core';
import { prepareStatement, type Database } from '../database/connection';
import { mapPage, queryPage } from '../database/pagination';

interface NotificationRow extends Pick<PushNotification, 'id' | 'type' | 'at'> {
  dataJson: string;
}

export function insertNotifications(
  database: Database,
  userIds: Iterable<string>,
  content: NotificationContent,
  now: Date,
): void {
  const statement = prepareStatement(
    database,
    'INSERT INTO notifications (user_id, type, at, data_json) VALUES (?, ?, ?, ?)',
  );
  const at = now.toISOString();
  const dataJson = JSON.stringify(content.data);
  for (const userId of userIds) statement.run(userId, content.type, at, dataJson);
}

/** Oldest first. */
export function listNotifications(
  database: Database,
  userId: string,
  afterId: number,
  query: PageQuery,
): Page<PushNotification> {
  const sql =
    'SELECT id, type, at, data_json AS dataJson FROM notifications WHERE user_id = @userId AND id > @afterId';
  const page = queryPage<NotificationRow>(
    database,
    { sql, parameters: { userId, afterId }, keyColumns: ['id'], direction: 'ASC' },
    query,
  );
  return mapPage(page, ({ id, type, at, dataJson }) => ({ id, type, at, data: JSON.parse(dataJson) }));
}

/** The highest id issued to any user, or 0. It does not decrease when rows are deleted. */
export function getLastNotificationId(database: Database): number {
  const sql = "SELECT seq FROM sqlite_sequence WHERE name = 'notifications'";
  return prepareStatement<number>(database, sql).pluck().get() ?? 0;
}

/** One entry for each notification after `afterId`. */
export function listRecipientIds(database: Database, afterId: number): string[] {
  return prepareStatement<string>(database, 'SELECT user_id FROM notifications WHERE id > ?')
    .pluck()
    .all(afterId);
}
