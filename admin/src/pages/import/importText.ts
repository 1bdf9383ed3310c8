import type { ImportField, ImportKind } from '@fillway/core';

export const KIND_TEXTS: Record<ImportKind, { label: string; description: string }> = {
  containers: {
    label: 'Containers',
    description: 'Your inventory. A repeated import changes only what the file carries.',
  },
  zones: {
    label: 'Zones',
    description: 'GeoJSON polygons. Each becomes the zone of the team with its name.',
  },
  addresses: {
    label: 'Addresses',
    description: 'Address points. Containers without an address take the nearest one.',
  },
  readings: { label: 'Readings', description: 'Past sensor readings, for charts, statistics and forecasts.' },
};

export const FIELD_LABELS: Record<string, string> = {
  externalId: 'Container ID',
  label: 'Label',
  stream: 'Stream',
  lat: 'Latitude',
  lng: 'Longitude',
  position: 'Position in one column',
  address: 'Address',
  capacityL: 'Capacity (L)',
  dueThresholdPct: 'Threshold (%)',
  sensorId: 'Sensor ID',
  emptyDistanceMm: 'Distance when empty',
  fullDistanceMm: 'Distance when full',
  at: 'Time',
  fillPct: 'Fill level',
  distanceMm: 'Distance',
  overflow: 'Overflow',
  temperatureC: 'Temperature',
  tiltDeg: 'Tilt',
  rodentEvent: 'Rodent activity',
  batteryPct: 'Battery',
  name: 'Name',
  zonePolygon: 'Boundary',
} satisfies Record<ImportField, string>;
