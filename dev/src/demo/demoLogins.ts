export const DEMO_PASSWORD = 'fillway-demo';
export const DEMO_EMAIL_DOMAIN = 'riverton.example';

export const DEMO_SUPERVISOR = { name: 'Dana Whitfield', email: `supervisor@${DEMO_EMAIL_DOMAIN}` };

/** The first two share a team, so each is notified of the other's collections. */
export const DEMO_COLLECTORS = [
  { name: 'Marco Reyes', email: `collector@${DEMO_EMAIL_DOMAIN}`, teamIndex: 0 },
  { name: 'Aisha Bello', email: `teammate@${DEMO_EMAIL_DOMAIN}`, teamIndex: 0 },
  { name: 'Tom Lindqvist', email: `tom@${DEMO_EMAIL_DOMAIN}`, teamIndex: 1 },
  { name: 'Priya Nair', email: `priya@${DEMO_EMAIL_DOMAIN}`, teamIndex: 2 },
];
