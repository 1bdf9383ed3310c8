export const notifications = {
  channels: {
    alerts: 'Alerts',
    collections: 'Team activity',
    reports: 'Reports',
    route: 'Route and arrival',
  },
  shift: { title: 'On shift', body: 'Fillway tells you about alerts and when you reach a stop.' },
  arrival: {
    title: 'Arrived at {{names}}',
    body: 'Tap to mark collected.',
    disposalBody: 'Tap when you have unloaded.',
  },
  alertSummary: { title: '{{alertCount}} new alerts', body: 'Tap to see them.' },
  collection: { title: '{{containerLabel}} collected', body: 'Collected by {{userName}}' },
  report: {
    open: 'New report from {{userName}}',
    resolved: '{{userName}} resolved your report',
    rejected: '{{userName}} rejected your report',
  },
  routePublished: {
    title: 'Your route is ready',
    body_one: '{{vehicleName}}: {{count}} stop',
    body_other: '{{vehicleName}}: {{count}} stops',
  },
  routeWithdrawn: {
    title: 'Your route was withdrawn',
    body: 'You no longer have a route for {{vehicleName}}.',
  },
  backlog: { title: '{{updateCount}} updates while you were away', body: 'Tap to catch up.' },
  syncFailure: { title: 'Not sent: {{containerLabel}}', body: 'Tap to see why.' },
};
