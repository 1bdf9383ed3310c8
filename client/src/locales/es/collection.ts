import type { collection as english } from '../en/collection';

export const collection: typeof english = {
  markCollected: 'Marcar recogido',
  fillAtPickup: 'Nivel al recoger',
  fill: { empty: 'Vacío', half: 'Medio', full: 'Lleno' },
  note: 'Nota (opcional)',
  discardNote: '¿Descartar tu nota?',
  synced: '{{label}} recogido',
  queued: '{{label}} recogido, aún sin enviar',
  undo: 'Deshacer',
  undoCollection: 'Deshacer recogida',
  undoTitle: '¿Deshacer esta recogida?',
  undoMessage: '{{label}} dejará de constar como recogido.',
  undoExpired: 'Ya es tarde para deshacerlo. Pídeselo a un supervisor.',
  undone: 'Recogida deshecha',
};
