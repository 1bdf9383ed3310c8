import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  channels: {
    alerts: 'Alertas',
    collections: 'Actividad del equipo',
    reports: 'Informes',
    route: 'Ruta y llegada',
  },
  shift: { title: 'En turno', body: 'Fillway te avisa de las alertas y cuando llegas a una parada.' },
  arrival: {
    title: 'Has llegado a {{names}}',
    body: 'Toca para registrar la recogida.',
    disposalBody: 'Toca cuando hayas descargado.',
  },
  alertSummary: { title: '{{alertCount}} alertas nuevas', body: 'Toca para verlas.' },
  collection: { title: '{{containerLabel}} recogido', body: 'Recogido por {{userName}}' },
  report: {
    open: 'Nuevo informe de {{userName}}',
    resolved: '{{userName}} ha resuelto tu informe',
    rejected: '{{userName}} ha rechazado tu informe',
  },
  routePublished: {
    title: 'Tu ruta está lista',
    body_one: '{{vehicleName}}: {{count}} parada',
    body_other: '{{vehicleName}}: {{count}} paradas',
  },
  routeWithdrawn: { title: 'Se ha retirado tu ruta', body: 'Ya no tienes ruta con {{vehicleName}}.' },
  backlog: { title: '{{updateCount}} novedades en tu ausencia', body: 'Toca para ponerte al día.' },
  syncFailure: { title: 'Sin enviar: {{containerLabel}}', body: 'Toca para ver el motivo.' },
};
