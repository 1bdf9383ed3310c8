import { computeDistanceMeters, type ContainerItem } from '@fillway/core';
import type { InventoryRecord } from '../../models/inventoryModel';
import { RowRejection } from '../importErrors';

/** Covers an export that rounds the same position to four decimal places. */
const SAME_POSITION_METERS = 8;

type Location = Pick<
  InventoryRecord,
  'lat' | 'lng' | 'address' | 'isAddressDerived' | 'supersededLat' | 'supersededLng'
>;

/** True when the platform has not yet followed a resolved relocation. */
function hasStaleLocation(
  { supersededLat, supersededLng }: InventoryRecord,
  { lat, lng }: ContainerItem,
): boolean {
  if (supersededLat === null || supersededLng === null) return false;
  if (lat === undefined || lng === undefined) return true;
  return (
    computeDistanceMeters({ lat, lng }, { lat: supersededLat, lng: supersededLng }) <= SAME_POSITION_METERS
  );
}

function mergeLocation(stored: InventoryRecord, item: ContainerItem): Partial<Location> {
  if (hasStaleLocation(stored, item)) return {};
  const { lat = stored.lat, lng = stored.lng, address = stored.address } = item;
  const isAddressDerived = item.address === undefined ? stored.isAddressDerived : 0;
  return { lat, lng, address, isAddressDerived, supersededLat: null, supersededLng: null };
}

/** Applies the fields that `item` carries, except over a supervisor's threshold or a resolved relocation. */
export function mergeContainerItem(stored: InventoryRecord, item: ContainerItem): InventoryRecord {
  const {
    label = stored.label,
    stream = stored.stream,
    capacityL = stored.capacityL,
    dueThresholdPct = stored.dueThresholdPct,
    sensorId = stored.sensorId,
    emptyDistanceMm = stored.emptyDistanceMm,
    fullDistanceMm = stored.fullDistanceMm,
  } = item;
  if (emptyDistanceMm !== null && fullDistanceMm !== null && fullDistanceMm >= emptyDistanceMm) {
    throw new RowRejection(
      'fullDistanceMm',
      `fullDistanceMm ${fullDistanceMm} must be less than emptyDistanceMm ${emptyDistanceMm}.`,
    );
  }
  return {
    ...stored,
    ...mergeLocation(stored, item),
    label,
    stream,
    capacityL,
    dueThresholdPct: stored.isThresholdOverridden ? stored.dueThresholdPct : dueThresholdPct,
    sensorId,
    emptyDistanceMm,
    fullDistanceMm,
    removedAt: null,
  };
}
