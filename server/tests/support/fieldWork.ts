import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { TEST_START_TIME, type TestClient } from './testServer';

export function buildCollection(containerId: string, overrides: object = {}) {
  return { id: randomUUID(), containerId, at: TEST_START_TIME, fillAtPickup: 'full', ...overrides };
}

export function buildSkip(containerId: string, overrides: object = {}) {
  return { id: randomUUID(), containerId, at: TEST_START_TIME, reason: 'blocked', ...overrides };
}

export function buildReport(containerId: string, overrides: object = {}) {
  return {
    id: randomUUID(),
    containerId,
    type: 'damaged',
    description: 'The lid is broken',
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

/** A square zone around the default position of a seeded container. */
export function buildZone(radiusDegrees: number) {
  const [west, east] = [-71.11 - radiusDegrees, -71.11 + radiusDegrees];
  const [south, north] = [42.37 - radiusDegrees, 42.37 + radiusDegrees];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function postReport(
  client: TestClient,
  fields: Record<string, string | number | boolean>,
  photos: Buffer[] = [],
) {
  const request = client.post('/reports').field(fields);
  for (const photo of photos) request.attach('photos', photo, 'photo.jpg');
  return request;
}

export async function listItems(client: TestClient, path: string) {
  return (await client.get(path).expect(200)).body.items;
}
