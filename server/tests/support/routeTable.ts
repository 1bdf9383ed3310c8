import { buildCollection, buildReport, buildSkip, buildZone } from './fieldWork';
import { TEST_PASSWORD } from './seed';
import { TEST_START_TIME } from './testServer';

/** A valid request. A value such as `$container` stands for the id of that entity in the fixture. */
export interface SampleRequest {
  /** The value of the path's `:id`. */
  id?: string;
  query?: Record<string, unknown>;
  body?: object;
  form?: Record<string, string>;
}

const EMAIL = 'collector@city.example';
const POSITION = { lat: 42.37, lng: -71.11 };
const USER = { name: 'Ana', role: 'collector', teamIds: ['$team'] };
const RULE = {
  name: 'Rats',
  eventType: 'rodent',
  scopeType: 'container',
  scopeId: '$container',
  recipients: ['team:$team'],
};
const VEHICLE = {
  name: 'Truck 9',
  stream: 'trash',
  capacityL: 9000,
  shiftMinutes: 480,
  depotSiteId: '$depot',
  driverUserId: '$user',
};
const TEAM_FILTER = { query: { teamId: '$team' } };
const CONTAINER_FILTER = { query: { containerId: '$container' } };

/** Every route of the API, grouped by the access that it requires. The requests succeed in this order. */
export const ROUTE_TABLE = {
  public: {
    'GET /health': {},
    'POST /auth/login': { body: { email: EMAIL, password: TEST_PASSWORD } },
    'GET /auth/sso-config': { query: { email: EMAIL } },
    'POST /auth/sso': { body: { idToken: '$idToken', nonce: 'nonce-1' } },
  },
  user: {
    'GET /me': {},
    'POST /me/password': { body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD } },
    'GET /me/route': {},
    'GET /organization': {},
    'GET /teams': {},
    'GET /containers': { query: { updatedSince: '2026-01-01T00:00:00Z' } },
    'GET /containers/:id': { id: '$container' },
    'GET /containers/:id/readings': { id: '$container' },
    'GET /collections': CONTAINER_FILTER,
    'POST /collections': { body: buildCollection('$container') },
    'POST /collections/:id/undo': { id: '$collection', body: { at: '2026-03-02T08:01:00Z' } },
    'GET /skips': CONTAINER_FILTER,
    'POST /skips': { body: buildSkip('$container') },
    'GET /reports': CONTAINER_FILTER,
    'POST /reports': { form: buildReport('$container') },
    'GET /reports/:id': { id: '$report' },
    'GET /reports/:id/photos/:index': { id: '$report' },
    'GET /alerts': CONTAINER_FILTER,
    'PATCH /alerts/:id/read': { id: '$alert' },
    'POST /alerts/read-all': {},
    'GET /geocode/reverse': { query: POSITION },
    'POST /devices': { body: { token: 'device-1', platform: 'ios' } },
    'GET /notifications': {},
    'POST /travel-times': { body: { points: [POSITION, POSITION] } },
    'POST /auth/logout': {},
  },
  supervisor: {
    'PATCH /organization': { body: { sensorTimeoutHours: 12 } },
    'GET /users': {},
    'POST /users': { body: { ...USER, email: 'ana@city.example', password: TEST_PASSWORD } },
    'PATCH /users/:id': { id: '$user', body: USER },
    'POST /teams': { body: { name: 'North', zonePolygon: buildZone(0.1) } },
    'PATCH /teams/:id': { id: '$team', body: { name: 'South' } },
    'DELETE /teams/:id': { id: '$unusedTeam' },
    'GET /api-keys': {},
    'POST /api-keys': { body: { name: 'Feed' } },
    'DELETE /api-keys/:id': { id: '$apiKey' },
    'PATCH /containers': { body: { containerIds: ['$container'], dueThresholdPct: 70 } },
    'PATCH /containers/:id': { id: '$container', body: { dueThresholdPct: 70 } },
    'PATCH /reports/:id': { id: '$report', body: { status: 'resolved' } },
    'GET /alert-rules': {},
    'POST /alert-rules': { body: RULE },
    'PATCH /alert-rules/:id': { id: '$rule', body: { scopeType: 'team', scopeId: '$team' } },
    'DELETE /alert-rules/:id': { id: '$rule' },
    'GET /ingest/status': {},
    'GET /sites': {},
    'POST /sites': { body: { name: 'East yard', kind: 'depot', ...POSITION } },
    'PATCH /sites/:id': { id: '$depot', body: { name: 'West yard' } },
    'DELETE /sites/:id': { id: '$unusedSite' },
    'GET /vehicles': {},
    'POST /vehicles': { body: VEHICLE },
    'PATCH /vehicles/:id': { id: '$unusedVehicle', body: { depotSiteId: '$depot', driverUserId: '$user' } },
    'DELETE /vehicles/:id': { id: '$unusedVehicle' },
    'GET /roads': {},
    'GET /routes': {},
    'PATCH /routes/:id': { id: '$route', body: { driverUserId: '$user' } },
    'DELETE /routes/:id': { id: '$route' },
    'GET /plans': {},
    'GET /plans/:id': { id: '$plan' },
    'GET /plans/:id/paths': { id: '$plan' },
    'POST /plans/:id/cancel': { id: '$unusedPlan' },
    'POST /plans/:id/publish': { id: '$plan' },
    'GET /statistics': TEAM_FILTER,
    'GET /exports/containers.csv': TEAM_FILTER,
    'GET /exports/collections.csv': TEAM_FILTER,
    'GET /exports/reports.csv': TEAM_FILTER,
    'GET /exports/alerts.csv': TEAM_FILTER,
    'POST /plans': {
      body: {
        vehicleIds: ['$vehicle'],
        containerIds: ['$container'],
        teamIds: ['$team'],
        timeLimitSeconds: 0.1,
      },
    },
  },
  ingest: {
    'POST /ingest/readings': { body: { items: [{ externalId: 'A', at: TEST_START_TIME, fillPct: 10 }] } },
    'POST /ingest/things-stack': {
      body: { end_device_ids: { dev_eui: 'A1' }, uplink_message: { decoded_payload: { distance: 400 } } },
    },
    'POST /ingest/chirpstack': { body: { deviceInfo: { devEui: 'A1' }, object: { distance: 400 } } },
    'POST /ingest/fiware': { body: { data: [{ id: 'A', fillingLevel: { value: 0.4 } }] } },
    'POST /ingest/containers': { body: { items: [{ externalId: 'A', label: 'Park', ...POSITION }] } },
    'POST /ingest/addresses': { body: { items: [{ address: '7 Elm St', ...POSITION }] } },
    'POST /ingest/zones': { body: { items: [{ name: 'East', zonePolygon: buildZone(0.2) }] } },
    'GET /ingest/progress': { query: { importId: 'import-1' } },
  },
} satisfies Record<string, Record<string, SampleRequest>>;

export const ROUTE_ENTRIES = Object.entries(ROUTE_TABLE).flatMap(([access, samples]) =>
  Object.entries<SampleRequest>(samples).map(([route, sample]) => ({ access, route, sample })),
);
