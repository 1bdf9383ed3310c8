export const map = {
  title: 'Map',
  inView_one: '{{formattedCount}} container in view',
  inView_other: '{{formattedCount}} containers in view',
  summary: 'Containers in view',
  tile: '{{label}}: {{formattedCount}}',
  tileLabel: {
    ok: 'OK',
    due: 'Due',
    overflow: 'Overflow',
    offline: 'Offline',
    trash: 'Trash',
    recycling: 'Recycling',
  },
  showAll: 'Show all containers',
  showMyPosition: 'Show my position',
  cluster: '{{count}} containers, most urgent: {{status}}',
  sameSpot: '{{count}} containers here',
  noKeyTitle: 'The map is not set up',
  noKeyMessage:
    'This version of the app has no map key. Tell your IT team; everything else works without it.',
  emptyTitle: 'No containers yet',
  emptyMessage: 'They appear here once your organisation has connected its sensor platform.',
};
