import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Sincronización',
  empty: 'Todo se ha enviado',
  emptyHint: 'Lo que registres sin conexión espera aquí hasta que pueda enviarse.',
  offlineHint: 'El envío se reanuda solo.',
  retryAll: 'Reintentar todo',
  retryItem: 'Reintentar: {{title}}',
  discardItem: 'Descartar: {{title}}',
  discardTitle: '¿Descartar este elemento?',
  discardMessage: 'Se borrará de este teléfono y no se enviará.',
  pendingCount_one: '{{count}} elemento por enviar',
  pendingCount_other: '{{count}} elementos por enviar',
  failedCount_one: 'No se pudo enviar {{count}} elemento',
  failedCount_other: 'No se pudieron enviar {{count}} elementos',
  attempts_one: 'Un intento; se volverá a intentar',
  attempts_other: '{{count}} intentos; se volverá a intentar',
  kind: { collection: 'Recogida', skip: 'Parada omitida', report: 'Informe', undo: 'Recogida deshecha' },
  failure: {
    duplicate: 'Ya lo recogió {{userName}}',
    unreachable: 'No se pudo contactar con el servidor',
    server_error: 'El servidor tuvo un problema',
    rejected: 'El servidor lo rechazó: {{message}}',
  },
};
