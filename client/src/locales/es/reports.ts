import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  title: 'Informes',
  detailTitle: 'Informe',
  filter: 'Estado',
  status: {
    open: 'Abierto',
    resolved: 'Resuelto',
    rejected: 'Rechazado',
  },
  emptyTitle: {
    all: 'Aún no hay informes',
    open: 'No hay informes abiertos',
    resolved: 'No hay informes resueltos',
    rejected: 'No hay informes rechazados',
  },
  emptyMessage: 'Para informar de un contenedor dañado o desplazado, ábrelo desde Por vaciar o Mapa.',
  photo: 'Foto {{photoNumber}}',
  photoCount_one: '{{count}} foto',
  photoCount_other: '{{count}} fotos',
  newPosition: 'Nueva posición',
  distanceMoved: 'A {{distance}} de su posición registrada',
  resolve: 'Resolver',
  reject: 'Rechazar',
  review: {
    resolved: {
      title: 'Resolver informe',
      done: 'Informe resuelto',
      outcome: 'Resuelto por {{reviewerName}}',
    },
    rejected: {
      title: 'Rechazar informe',
      done: 'Informe rechazado',
      outcome: 'Rechazado por {{reviewerName}}',
    },
  },
  movesContainer: 'El contenedor pasará a la nueva posición.',
  note: 'Nota (opcional)',
  noteHint: '{{userName}} verá tu decisión y esta nota.',
  discardNote: '¿Descartar la nota?',
  reviewOffline: 'Para revisar un informe necesitas conexión.',
};
