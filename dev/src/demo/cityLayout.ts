import { type AddressItem, type ContainerItem, offsetPosition, type Position } from '@fillway/core';
import { randomLcg } from 'd3-random';

export const DEFAULT_CENTER: Position = { lat: 42.3736, lng: -71.1097 };

const STREET_NAMES = [
  'Harbor Road',
  'Canal Street',
  'Foundry Lane',
  'Mill Street',
  'Station Road',
  'Chestnut Street',
  'Market Street',
  'Main Street',
  'Library Walk',
  'Union Avenue',
  'Orchard Street',
  'College Avenue',
  'Maple Drive',
  'Park Terrace',
  'Summit Road',
];
const ZONE_NAMES = ['Riverside', 'Downtown', 'North Hills'];
const CAPACITIES_L = [240, 240, 360, 660, 1100];

const STREET_SPACING_METERS = 200;
const ADDRESS_SPACING_METERS = 40;
const ADDRESSES_PER_STREET = 75;
const HALF_WIDTH_METERS = (ADDRESSES_PER_STREET * ADDRESS_SPACING_METERS) / 2;
const HALF_HEIGHT_METERS = (STREET_NAMES.length * STREET_SPACING_METERS) / 2;
const CONTAINER_PROBABILITY = 0.21;
const RECYCLING_PROBABILITY = 0.35;

/** Parallel east-west streets around `center`. */
export function generateAddresses(center: Position): AddressItem[] {
  return STREET_NAMES.flatMap((streetName, streetIndex) =>
    Array.from({ length: ADDRESSES_PER_STREET }, (_, addressIndex) => ({
      address: `${addressIndex * 4 + 1 + (streetIndex % 4)} ${streetName}`,
      ...offsetPosition(
        center,
        (streetIndex + 0.5) * STREET_SPACING_METERS - HALF_HEIGHT_METERS,
        (addressIndex + 0.5) * ADDRESS_SPACING_METERS - HALF_WIDTH_METERS,
      ),
    })),
  );
}

/** About 300 containers. Each recycling container stands beside a trash container. */
export function generateContainers(center: Position): ContainerItem[] {
  const getRandom = randomLcg(0.42);
  const containers: ContainerItem[] = [];
  for (const { address, ...addressPosition } of generateAddresses(center)) {
    if (getRandom() >= CONTAINER_PROBABILITY) continue;
    const capacityL = CAPACITIES_L[Math.floor(getRandom() * CAPACITIES_L.length)];
    const position = offsetPosition(addressPosition, getRandom() * 24 - 12, getRandom() * 20 - 10);
    containers.push({ address, capacityL, stream: 'trash', ...position });
    if (getRandom() < RECYCLING_PROBABILITY) {
      containers.push({ address, capacityL, stream: 'recycling', ...offsetPosition(position, 0, 3) });
    }
  }
  return containers.map((container, index) => {
    const externalId = `${container.stream === 'trash' ? 'T' : 'R'}-${1001 + index}`;
    return {
      ...container,
      externalId,
      label: externalId,
      sensorId: `A84041000000${(0x1000 + index).toString(16).toUpperCase()}`,
    };
  });
}

/** A GeoJSON FeatureCollection of three bands, from south to north. */
export function generateZones(center: Position): object {
  const zoneHeightMeters = (2 * HALF_HEIGHT_METERS) / ZONE_NAMES.length;
  const features = ZONE_NAMES.map((name, index) => {
    const south = index * zoneHeightMeters - HALF_HEIGHT_METERS;
    const north = south + zoneHeightMeters;
    const corners = [
      offsetPosition(center, south, -HALF_WIDTH_METERS),
      offsetPosition(center, south, HALF_WIDTH_METERS),
      offsetPosition(center, north, HALF_WIDTH_METERS),
      offsetPosition(center, north, -HALF_WIDTH_METERS),
    ];
    const ring = [...corners, corners[0]].map(({ lat, lng }) => [lng, lat]);
    return { type: 'Feature', properties: { name }, geometry: { type: 'Polygon', coordinates: [ring] } };
  });
  return { type: 'FeatureCollection', features };
}
