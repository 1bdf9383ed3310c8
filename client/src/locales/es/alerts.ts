import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertas',
  unread: 'Sin leer',
  unreadCount: '{{count}} sin leer',
  manyUnread: '{{count}} o más sin leer',
  markAllRead: 'Marcar leídas',
  currentFill: 'Ahora al {{fill}}',
  lastKnownFill: 'Último nivel: {{fill}}',
  emptyTitle: 'No hay alertas',
  emptyMessage:
    'Los desbordes, las subidas bruscas y otros eventos de los sensores aparecen aquí en cuanto ocurren.',
};
