export const collection = {
  markCollected: 'Mark collected',
  fillAtPickup: 'Fill at pickup',
  fill: { empty: 'Empty', half: 'Half', full: 'Full' },
  note: 'Note (optional)',
  discardNote: 'Discard your note?',
  synced: '{{label}} collected',
  queued: '{{label}} saved on this phone, waiting to be sent',
  undo: 'Undo',
  undoCollection: 'Undo collection',
  undoTitle: 'Undo this collection?',
  undoMessage: '{{label}} will no longer count as collected.',
  undone: 'Collection undone',
};
