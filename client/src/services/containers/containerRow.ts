import type { FillEstimate, LastCollection, Stream } from '@fillway/core';
import type { CachedContainer } from '../../stores/containerStore';

type CollectionRow = [
  id: string,
  userId: string,
  userName: string,
  at: string,
  fillAtPickup: FillEstimate,
  note: string | null,
  confirmedAt: string | null,
];

/** The stored form of a container. Without field names it takes about half the space. */
export type ContainerRow = [
  id: string,
  label: string,
  stream: Stream,
  lat: number,
  lng: number,
  address: string | null,
  capacityL: number,
  teamId: string,
  dueThresholdPct: number,
  fillPct: number | null,
  isOverflowReported: boolean,
  lastReadingAt: string | null,
  temperatureC: number | null,
  batteryPct: number | null,
  fillRatePctPerHour: number | null,
  lastCollection: CollectionRow | null,
  openReports: CachedContainer['openReports'],
  activeAlerts: CachedContainer['activeAlerts'],
  assignment: CachedContainer['assignment'],
];

function encodeCollection(collection: LastCollection): CollectionRow {
  const { id, userId, userName, at, fillAtPickup, note, confirmedAt } = collection;
  return [id, userId, userName, at, fillAtPickup, note, confirmedAt];
}

export function encodeContainer(container: CachedContainer): ContainerRow {
  return [
    container.id,
    container.label,
    container.stream,
    container.lat,
    container.lng,
    container.address,
    container.capacityL,
    container.teamId,
    container.dueThresholdPct,
    container.fillPct,
    container.isOverflowReported,
    container.lastReadingAt,
    container.temperatureC,
    container.batteryPct,
    container.fillRatePctPerHour,
    container.lastCollection && encodeCollection(container.lastCollection),
    container.openReports,
    container.activeAlerts,
    container.assignment,
  ];
}

// The decoders read by index, because array destructuring runs the iterator protocol, which is slow without a JIT.
function decodeCollection(row: CollectionRow): LastCollection {
  return {
    id: row[0],
    userId: row[1],
    userName: row[2],
    at: row[3],
    fillAtPickup: row[4],
    note: row[5],
    confirmedAt: row[6],
  };
}

export function decodeContainer(row: ContainerRow): CachedContainer {
  return {
    id: row[0],
    label: row[1],
    stream: row[2],
    lat: row[3],
    lng: row[4],
    address: row[5],
    capacityL: row[6],
    teamId: row[7],
    dueThresholdPct: row[8],
    fillPct: row[9],
    isOverflowReported: row[10],
    lastReadingAt: row[11],
    temperatureC: row[12],
    batteryPct: row[13],
    fillRatePctPerHour: row[14],
    lastCollection: row[15] && decodeCollection(row[15]),
    openReports: row[16],
    activeAlerts: row[17],
    assignment: row[18],
  };
}

export function getRowId(row: ContainerRow): string {
  return row[0];
}

const ROW_LENGTH = 19;

/** Checks the structure only; validating every field of 25,000 rows would take most of the start-up time. */
export function isContainerRow(value: unknown): value is ContainerRow {
  return Array.isArray(value) && value.length === ROW_LENGTH;
}
