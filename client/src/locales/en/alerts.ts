export const alerts = {
  title: 'Alerts',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  manyUnread: '{{count}} or more unread',
  markAllRead: 'Mark all read',
  currentFill: 'Now {{fill}} full',
  lastKnownFill: 'Last read {{fill}}',
  emptyTitle: 'No alerts',
  emptyMessage: 'Overflows, fill spikes and other sensor events appear here as they happen.',
};
