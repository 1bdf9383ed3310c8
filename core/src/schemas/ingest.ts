import { z } from 'zod';
import { idSchema, nameSchema, numberTextSchema, positionSchema, streamSchema } from './common';
import { dueThresholdSchema } from './container';
import { timeZoneSchema, zonePolygonSchema } from './organization';

export const IMPORT_KINDS = ['containers', 'readings', 'addresses', 'zones'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The `Content-Type` of an upload, by file extension. */
export const IMPORT_CONTENT_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  geojson: 'application/geo+json',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

/** `position` is one column of WKT or GeoJSON points: the alternative to `lat` and `lng`. */
export const IMPORT_FIELDS = {
  containers: [
    'externalId',
    'label',
    'stream',
    'lat',
    'lng',
    'position',
    'address',
    'capacityL',
    'dueThresholdPct',
    'sensorId',
    'emptyDistanceMm',
    'fullDistanceMm',
  ],
  readings: [
    'externalId',
    'sensorId',
    'at',
    'fillPct',
    'distanceMm',
    'overflow',
    'temperatureC',
    'tiltDeg',
    'rodentEvent',
    'batteryPct',
  ],
  addresses: ['address', 'lat', 'lng', 'position'],
  zones: ['name', 'zonePolygon'],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

export const DEFAULT_CAPACITY_L = 240;
const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
const DISTANCE_UNITS = ['mm', 'cm', 'm', 'in'] as const;
const FILL_UNITS = ['percent', 'fraction'] as const;

const addressTextSchema = z.string().min(1).max(300);
const capacitySchema = z.int().min(1).max(100_000);
const calibrationSchema = z.number().min(0).max(20_000);

/** An absent field keeps its stored value; null clears it. */
export const containerItemSchema = z
  .object({
    externalId: idSchema,
    label: z.string().min(1).max(200),
    stream: streamSchema,
    ...positionSchema.shape,
    address: addressTextSchema.nullable(),
    capacityL: capacitySchema,
    dueThresholdPct: dueThresholdSchema,
    sensorId: idSchema.nullable(),
    emptyDistanceMm: calibrationSchema.positive().nullable(),
    fullDistanceMm: calibrationSchema.nullable(),
  })
  .partial();
export type ContainerItem = z.infer<typeof containerItemSchema>;

export const readingItemSchema = z.object({
  externalId: idSchema.optional(),
  sensorId: idSchema.optional(),
  at: z.union([z.string(), z.number()]),
  fillPct: z.number().min(0).max(100).optional(),
  distanceMm: z.number().optional(),
  overflow: z.boolean().optional(),
  temperatureC: z.number().optional(),
  tiltDeg: z.number().optional(),
  rodentEvent: z.boolean().optional(),
  batteryPct: z.number().optional(),
});
export type ReadingItem = z.infer<typeof readingItemSchema>;

export const addressItemSchema = z.object({ address: addressTextSchema, ...positionSchema.shape });
export type AddressItem = z.infer<typeof addressItemSchema>;

export const zoneItemSchema = z.object({ name: nameSchema, zonePolygon: zonePolygonSchema });
export type ZoneItem = z.infer<typeof zoneItemSchema>;

/** An empty name leaves the field without a column. */
const columnNameSchema = z.string().max(200).optional();
const columnOptions = Object.fromEntries(
  Object.values(IMPORT_FIELDS)
    .flat()
    .map((field) => [`${field}Column`, columnNameSchema]),
) as Record<`${ImportField}Column`, typeof columnNameSchema>;

/** Strict, because a misspelt `dryRun` must not apply the file. */
export const importQuerySchema = z.strictObject({
  ...columnOptions,
  defaultStream: streamSchema.default('trash'),
  defaultCapacityL: z.coerce.number().pipe(capacitySchema).default(DEFAULT_CAPACITY_L),
  /** Comma-separated. */
  trashValues: z.string().optional(),
  recyclingValues: z.string().optional(),
  epsg: z.coerce.number().int().positive().optional(),
  timeZone: timeZoneSchema.optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
  distanceUnit: z.enum(DISTANCE_UNITS).optional(),
  fillUnit: z.enum(FILL_UNITS).optional(),
  sheet: nameSchema.optional(),
  dryRun: z.stringbool().default(false),
  removeMissing: z.stringbool().default(false),
  confirmRemoval: z.stringbool().default(false),
  /** Chosen by the client, which passes the same value to GET /ingest/progress. */
  importId: idSchema.optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

const rowErrorSchema = z.object({
  /** The line of a CSV file, the row of a sheet, or the one-based index in a JSON array. */
  rowNumber: z.int(),
  field: z.string(),
  message: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

const importSummarySchema = z.object({
  rowCount: z.int(),
  rejectedCount: z.int(),
  errors: z.array(rowErrorSchema),
  /** The column that served each field; null when none did. */
  columns: z.record(z.string(), z.string().nullable()),
  availableColumns: z.array(z.string()),
  /** With `dryRun`: the first valid rows as they were understood, by field, each with its `rowNumber`. */
  preview: z.array(z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]).nullish())).optional(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

/** The result for containers, addresses and zones. */
export const inventoryImportResultSchema = importSummarySchema.extend({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  removedCount: z.int(),
  /** By field, how many new containers took a default. */
  defaultCounts: z.record(z.string(), z.int()),
  /** With `dryRun`: true when applying the file needs `confirmRemoval`. */
  needsRemovalConfirmation: z.boolean(),
});
export type InventoryImportResult = z.infer<typeof inventoryImportResultSchema>;

export const readingImportResultSchema = importSummarySchema.extend({
  acceptedCount: z.int(),
  duplicateCount: z.int(),
  missingFillCount: z.int(),
});
export type ReadingImportResult = z.infer<typeof readingImportResultSchema>;

export type ImportResult = InventoryImportResult | ReadingImportResult;

export const importProgressQuerySchema = z.object({ importId: idSchema });

/** `idle` before the upload has arrived and after the import has ended. */
export const importProgressSchema = z.object({
  phase: z.enum(['idle', 'validating', 'applying']),
  appliedCount: z.int(),
  totalCount: z.int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const reverseGeocodeQuerySchema = z.object({
  lat: numberTextSchema.pipe(positionSchema.shape.lat),
  lng: numberTextSchema.pipe(positionSchema.shape.lng),
});

export const reverseGeocodeResultSchema = z.object({ address: z.string().nullable() });
export type ReverseGeocodeResult = z.infer<typeof reverseGeocodeResultSchema>;
