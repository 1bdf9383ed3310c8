import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  offsetPosition,
  type Position,
  type ReportReview,
  type ReportType,
  type Site,
} from '@fillway/core';
import sharp from 'sharp';
import { createReport, reviewReport } from '../../../server/src/services/reportService';
import type { ApiClient } from '../apiClient';
import { SAMPLE_PHOTO_DRAWING } from '../assets/samplePhoto';
import { createPastContext, type DemoCity } from './demoCity';

const REPORTS: { type: ReportType; description: string; ageHours: number; review?: ReportReview }[] = [
  {
    type: 'damaged',
    description: 'The side is cracked down to the base and the lid no longer closes.',
    ageHours: 2,
  },
  { type: 'relocated', description: 'Moved around the corner because of road works.', ageHours: 8 },
  {
    type: 'damaged',
    description: 'One wheel is missing, so it cannot be rolled to the truck.',
    ageHours: 30,
  },
  {
    type: 'damaged',
    description: 'Graffiti covers the sorting instructions.',
    ageHours: 55,
    review: { status: 'rejected', resolutionNote: 'Already booked for the cleaning round.' },
  },
  {
    type: 'damaged',
    description: 'The lid hinge is broken and the lid hangs loose.',
    ageHours: 100,
    review: { status: 'resolved', resolutionNote: 'The workshop fitted a new lid.' },
  },
];

export async function seedReports(city: DemoCity): Promise<void> {
  const { context, supervisor, collectors, containers, getRandom } = city;
  const photo = await sharp(Buffer.from(SAMPLE_PHOTO_DRAWING)).jpeg().toBuffer();
  REPORTS.forEach(({ type, description, ageHours, review }, index) => {
    const container = containers[Math.floor(getRandom() * containers.length)];
    const newPosition = type === 'relocated' ? offsetPosition(container, 15, 70) : null;
    const atMs = context.clock().getTime() - ageHours * HOUR_MS;
    const input = {
      id: randomUUID(),
      containerId: container.id,
      type,
      description,
      createdAt: new Date(atMs).toISOString(),
      newLat: newPosition?.lat ?? null,
      newLng: newPosition?.lng ?? null,
      isDistanceConfirmed: false,
    };
    createReport(
      createPastContext(city, collectors[index === 2 ? 2 : 0], atMs),
      input,
      type === 'damaged' ? [photo] : [],
    );
    if (review !== undefined)
      reviewReport(createPastContext(city, supervisor, atMs + 5 * HOUR_MS), input.id, review);
  });
}

/** One depot, one disposal site, and a vehicle for each collector. */
export async function seedFleet(
  { collectors }: DemoCity,
  client: ApiClient,
  center: Position,
): Promise<void> {
  const depot = await client.post<Site>('/sites', {
    name: 'Works Yard',
    kind: 'depot',
    ...offsetPosition(center, -1200, -1300),
  });
  await client.post('/sites', {
    name: 'Transfer Station',
    kind: 'disposal',
    ...offsetPosition(center, -1400, 1350),
  });
  for (const [index, driver] of collectors.entries()) {
    await client.post('/vehicles', {
      name: `Truck ${index + 1}`,
      stream: index === 1 ? 'recycling' : 'trash',
      capacityL: 8000,
      shiftMinutes: 480,
      depotSiteId: depot.id,
      driverUserId: driver.id,
    });
  }
}
