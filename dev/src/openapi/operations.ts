import * as core from '@fillway/core';
import { z } from 'zod';

/** `ingest` is an API key or a supervisor. */
export type Access = 'public' | 'user' | 'supervisor' | 'ingest';

/** A JSON schema, or one schema for each media type. */
export type Content = z.ZodType | Record<string, z.ZodType>;

export interface Operation {
  summary: string;
  query?: z.ZodObject;
  body?: Content;
  response?: Content;
  /** The default is 200 with a response, and 204 without one. */
  status?: number;
}

/** Keyed by method and Express path. */
type Operations = Record<string, Operation>;

const fileSchema = z.string().meta({ format: 'binary' });

function buildPageSchema(itemSchema: z.ZodType): z.ZodType {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function describeList(
  summary: string,
  itemSchema: z.ZodType,
  query: z.ZodObject = core.pageQuerySchema,
): Operation {
  return { summary, query, response: buildPageSchema(itemSchema) };
}

function describeCreation(summary: string, body: Content, response: z.ZodType): Operation {
  return { summary, body, response, status: 201 };
}

function describeImport(
  summary: string,
  itemSchema: z.ZodType,
  response: z.ZodType = core.inventoryImportResultSchema,
): Operation {
  const { json, csv, geojson, xlsx } = core.IMPORT_CONTENT_TYPES;
  const itemsSchema = z.object({ items: z.array(itemSchema).max(core.LIMITS.ingestItemCount) });
  const rowsSchema = z.array(z.record(z.string(), z.unknown()));
  const body = {
    [json]: itemsSchema.or(rowsSchema),
    [csv]: fileSchema,
    [geojson]: fileSchema,
    [xlsx]: fileSchema,
  };
  return { summary, query: core.importQuerySchema, body, response };
}

function describeWebhook(platformName: string, body: z.ZodType): Operation {
  const response = core.readingImportResultSchema.omit({
    rowCount: true,
    columns: true,
    availableColumns: true,
    preview: true,
  });
  return { summary: `Receive a webhook of ${platformName}`, body, response };
}

const PUBLIC_OPERATIONS: Operations = {
  'GET /health': { summary: 'Check that the server is running' },
  'POST /auth/login': {
    summary: 'Sign in with a password',
    body: core.loginInputSchema,
    response: core.loginResultSchema,
  },
  'GET /auth/sso-config': {
    summary: 'Get the issuer for an e-mail domain',
    query: core.ssoConfigQuerySchema,
    response: core.ssoConfigSchema,
  },
  'POST /auth/sso': {
    summary: 'Sign in with an ID token',
    body: core.ssoInputSchema,
    response: core.loginResultSchema,
  },
};

const reportFormSchema = core.reportInputSchema.safeExtend({
  photos: z.array(fileSchema).max(core.LIMITS.photoCount).optional(),
});

const USER_OPERATIONS: Operations = {
  'POST /auth/logout': { summary: 'End this session' },
  'GET /me': { summary: 'Get the signed-in user', response: core.userSchema },
  'POST /me/password': {
    summary: 'Change the password and end the other sessions',
    body: core.passwordChangeSchema,
  },
  'GET /me/route': {
    summary: "Get the user's published route",
    response: core.publishedRouteSchema.or(z.null()),
  },
  'GET /organization': { summary: 'Get the organisation', response: core.organizationSchema },
  'GET /teams': describeList('List teams', core.teamSchema),
  'GET /containers': {
    summary: 'List all containers, or those changed since a time',
    query: core.containerQuerySchema,
    response: core.containerPageSchema,
  },
  'GET /containers/:id': { summary: 'Get a container', response: core.containerSchema },
  'GET /containers/:id/readings': describeList(
    'List readings',
    core.sensorReadingSchema,
    core.readingQuerySchema,
  ),
  'GET /collections': describeList('List collections', core.collectionSchema, core.visitQuerySchema),
  'POST /collections': describeCreation(
    'Record a collection; 200 for a repeated id',
    core.collectionInputSchema,
    core.collectionSchema,
  ),
  'POST /collections/:id/undo': {
    summary: 'Undo a collection; 202 if it has not arrived yet',
    body: core.undoInputSchema,
    response: core.collectionSchema,
  },
  'GET /skips': describeList('List skipped stops', core.skipSchema, core.visitQuerySchema),
  'POST /skips': describeCreation(
    'Skip a stop; 200 for a repeated id',
    core.skipInputSchema,
    core.skipSchema,
  ),
  'GET /reports': describeList(
    'List reports; a collector sees only their own',
    core.reportSchema,
    core.reportQuerySchema,
  ),
  'POST /reports': describeCreation(
    'Report a problem; 200 for a repeated id',
    { 'multipart/form-data': reportFormSchema },
    core.reportSchema,
  ),
  'GET /reports/:id': { summary: 'Get a report', response: core.reportSchema },
  'GET /reports/:id/photos/:index': { summary: 'Get a photo', response: { 'image/jpeg': fileSchema } },
  'GET /alerts': { summary: 'List alerts', query: core.alertQuerySchema, response: core.alertPageSchema },
  'PATCH /alerts/:id/read': { summary: 'Mark an alert read', response: core.alertSchema },
  'POST /alerts/read-all': { summary: 'Mark all alerts read' },
  'GET /geocode/reverse': {
    summary: 'Get the nearest address within 100 m',
    query: core.reverseGeocodeQuerySchema,
    response: core.reverseGeocodeResultSchema,
  },
  'POST /devices': describeCreation(
    "Register this session's device",
    core.deviceInputSchema,
    core.deviceInputSchema,
  ),
  'GET /notifications': {
    summary: 'List notifications, oldest first',
    query: core.notificationQuerySchema,
    response: core.notificationPageSchema,
  },
  'POST /travel-times': {
    summary: 'Compute the driving times between points',
    body: core.travelTimesInputSchema,
    response: core.travelTimesSchema,
  },
};

const EXPORT_OPERATIONS: Operations = Object.fromEntries(
  core.EXPORT_NAMES.map((name) => [
    `GET /exports/${name}.csv`,
    { summary: `Export ${name}`, query: core.statisticsQuerySchema, response: { 'text/csv': fileSchema } },
  ]),
);

const SUPERVISOR_OPERATIONS: Operations = {
  'PATCH /organization': {
    summary: 'Change the settings',
    body: core.organizationChangesSchema,
    response: core.organizationSchema,
  },
  'GET /users': describeList('List users', core.userSchema),
  'POST /users': describeCreation('Create a user', core.userInputSchema, core.userSchema),
  'PATCH /users/:id': { summary: 'Change a user', body: core.userChangesSchema, response: core.userSchema },
  'POST /teams': describeCreation('Create a team', core.teamInputSchema, core.teamSchema),
  'PATCH /teams/:id': { summary: 'Change a team', body: core.teamChangesSchema, response: core.teamSchema },
  'DELETE /teams/:id': { summary: 'Delete a team' },
  'GET /api-keys': describeList('List API keys', core.apiKeySchema),
  'POST /api-keys': describeCreation('Create an API key', core.apiKeyInputSchema, core.createdApiKeySchema),
  'DELETE /api-keys/:id': { summary: 'Revoke an API key' },
  'PATCH /containers': {
    summary: 'Set the threshold of many containers',
    body: core.bulkContainerChangesSchema,
  },
  'PATCH /containers/:id': {
    summary: 'Set the threshold of a container',
    body: core.containerChangesSchema,
    response: core.containerSchema,
  },
  'PATCH /reports/:id': {
    summary: 'Resolve or reject a report',
    body: core.reportReviewSchema,
    response: core.reportSchema,
  },
  'GET /alert-rules': describeList('List alert rules', core.alertRuleSchema),
  'POST /alert-rules': describeCreation('Create a rule', core.alertRuleInputSchema, core.alertRuleSchema),
  'PATCH /alert-rules/:id': {
    summary: 'Change a rule',
    body: core.alertRuleChangesSchema,
    response: core.alertRuleSchema,
  },
  'DELETE /alert-rules/:id': { summary: 'Delete a rule and keep its alerts' },
  'GET /ingest/status': { summary: 'Get the state of the sensor feed', response: core.ingestStatusSchema },
  'GET /sites': describeList('List depots and disposal sites', core.siteSchema),
  'POST /sites': describeCreation('Create a site', core.siteInputSchema, core.siteSchema),
  'PATCH /sites/:id': { summary: 'Change a site', body: core.siteChangesSchema, response: core.siteSchema },
  'DELETE /sites/:id': { summary: 'Delete a site' },
  'GET /vehicles': describeList('List vehicles', core.vehicleSchema),
  'POST /vehicles': describeCreation('Create a vehicle', core.vehicleInputSchema, core.vehicleSchema),
  'PATCH /vehicles/:id': {
    summary: 'Change a vehicle',
    body: core.vehicleChangesSchema,
    response: core.vehicleSchema,
  },
  'DELETE /vehicles/:id': { summary: 'Delete a vehicle' },
  'GET /roads': { summary: 'Get the imported roads', response: core.roadsSchema },
  'GET /plans': describeList('List plans', core.planSummarySchema),
  'POST /plans': {
    summary: 'Start a plan',
    body: core.planInputSchema,
    response: core.planSummarySchema.pick({ id: true }),
    status: 202,
  },
  'GET /plans/:id': { summary: 'Get a plan', response: core.planSchema },
  'GET /plans/:id/paths': { summary: "Get the lines of a plan's routes", response: core.planPathsSchema },
  'POST /plans/:id/cancel': { summary: 'Cancel a plan', response: core.planSchema },
  'POST /plans/:id/publish': { summary: 'Send a plan to its drivers', response: core.planSchema },
  'GET /routes': { summary: 'List published routes', response: buildPageSchema(core.publishedRouteSchema) },
  'PATCH /routes/:id': {
    summary: 'Give a route to another driver',
    body: core.publishedRouteChangesSchema,
    response: core.publishedRouteSchema,
  },
  'DELETE /routes/:id': { summary: 'Withdraw a route' },
  'GET /statistics': {
    summary: 'Compute statistics',
    query: core.statisticsQuerySchema,
    response: core.statisticsSchema,
  },
  ...EXPORT_OPERATIONS,
};

const INGEST_OPERATIONS: Operations = {
  'POST /ingest/containers': describeImport('Import containers', core.containerItemSchema),
  'POST /ingest/readings': describeImport(
    'Import readings',
    core.readingItemSchema,
    core.readingImportResultSchema,
  ),
  'POST /ingest/addresses': describeImport('Import address points', core.addressItemSchema),
  'POST /ingest/zones': describeImport('Import team zones', core.zoneItemSchema),
  'GET /ingest/progress': {
    summary: 'Get the progress of an import',
    query: core.importProgressQuerySchema,
    response: core.importProgressSchema,
  },
  'POST /ingest/things-stack': describeWebhook('The Things Stack v3', core.thingsStackEventSchema),
  'POST /ingest/chirpstack': describeWebhook('ChirpStack v4', core.chirpStackEventSchema),
  'POST /ingest/fiware': describeWebhook('FIWARE NGSI-v2', core.fiwareNotificationSchema),
};

export const OPERATIONS_BY_ACCESS: Record<Access, Operations> = {
  public: PUBLIC_OPERATIONS,
  user: USER_OPERATIONS,
  supervisor: SUPERVISOR_OPERATIONS,
  ingest: INGEST_OPERATIONS,
};
