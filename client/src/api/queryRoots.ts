/** The first element of every query key. */
export const QUERY_ROOTS = {
  alerts: 'alerts',
  alertRules: 'alertRules',
  reports: 'reports',
  readings: 'readings',
  skips: 'skips',
  addresses: 'addresses',
  vehicles: 'vehicles',
  plans: 'plans',
  publishedRoutes: 'publishedRoutes',
  users: 'users',
} as const;
