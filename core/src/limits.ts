const MEGABYTE = 1024 * 1024;

/** Input past one of these limits is refused with an error that names it. */
export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  pageSize: 1000,
  containerPageSize: 5000,
  ingestItemCount: 10_000,
  ingestFileBytes: 50 * MEGABYTE,
  ingestRowCount: 1_000_000,
  ingestErrorCount: 100,
  noteLength: 200,
  minDescriptionLength: 10,
  descriptionLength: 500,
  minPasswordLength: 8,
  photoCount: 3,
  photoBytes: 10 * MEGABYTE,
  photoPixelCount: 50_000_000,
  photoSidePx: 1600,
  routeStopCount: 25,
  planStopCount: 5000,
  planVehicleCount: 200,
  planSeconds: 300,
} as const;
