import fc from 'fast-check';
import {
  type FleetProblem,
  type FleetStop,
  type FleetVehicle,
  UNREACHABLE_SECONDS,
} from '../../src/optimizer';

const LINE_LOCATION_COUNT = 50;
const RANDOM_LOCATION_COUNT = 12;

function buildMatrix(locationCount: number, getSeconds: (fromIndex: number, toIndex: number) => number) {
  const indices = [...Array(locationCount).keys()];
  const cells = indices.flatMap((from) => indices.map((to) => (from === to ? 0 : getSeconds(from, to))));
  return { locationCount, durationsSeconds: Int32Array.from(cells) };
}

export function getLineDistance(fromIndex: number, toIndex: number) {
  return Math.abs(fromIndex - toIndex);
}

export function buildStop(locationIndex: number, overrides: Partial<FleetStop> = {}) {
  return { locationIndex, loadL: 240, stream: 'trash', serviceSeconds: 90, priority: 0, ...overrides };
}

export function buildVehicle(overrides: Partial<FleetVehicle> = {}) {
  return { depotLocationIndex: 0, stream: 'trash', capacityL: 12_000, shiftSeconds: 28_800, ...overrides };
}

export function buildSite(locationIndex: number, streams = ['trash']) {
  return { locationIndex, streams, serviceSeconds: 600 };
}

/** Locations lie along one road, 60 s apart. By default the depot and the disposal site are at location 0. */
export function buildLineProblem(overrides: Partial<FleetProblem>): FleetProblem {
  return {
    matrix: buildMatrix(LINE_LOCATION_COUNT, (from, to) => 60 * getLineDistance(from, to)),
    stops: [],
    vehicles: [buildVehicle()],
    disposalSites: [buildSite(0)],
    ...overrides,
  };
}

function generateList<Item>(item: fc.Arbitrary<Item>, minLength: number, maxLength = minLength) {
  return fc.array(item, { minLength, maxLength, size: 'max' });
}

/** A street grid on which driving east is slower: asymmetric, and obeys the triangle inequality. */
export const gridMatrices = generateList(
  fc.record({ x: fc.nat(300), y: fc.nat(300) }),
  RANDOM_LOCATION_COUNT,
).map((points) =>
  buildMatrix(points.length, (from, to) => {
    const eastOffset = points[to].x - points[from].x;
    return Math.max(2 * eastOffset, -eastOffset) + Math.abs(points[to].y - points[from].y);
  }),
);

/** Independent cells, some unreachable, so that removing a stop can lengthen a route. */
export const irregularMatrices = generateList(
  fc.oneof({ arbitrary: fc.nat(900), weight: 9 }, { arbitrary: fc.constant(UNREACHABLE_SECONDS), weight: 1 }),
  RANDOM_LOCATION_COUNT ** 2,
).map((cells) => buildMatrix(RANDOM_LOCATION_COUNT, (from, to) => cells[from * RANDOM_LOCATION_COUNT + to]));

export function generateProblems(
  matrices: typeof gridMatrices,
  maxStopCount: number,
  maxVehicleCount: number,
) {
  const locationIndex = fc.nat(RANDOM_LOCATION_COUNT - 1);
  const stream = fc.constantFrom('trash', 'trash', 'trash', 'recycling');
  const stop = fc.record({
    locationIndex,
    stream,
    loadL: fc.nat(1200),
    serviceSeconds: fc.nat(120),
    priority: fc.nat(2),
  });
  const vehicle = fc.record({
    depotLocationIndex: locationIndex,
    stream,
    capacityL: fc.integer({ min: 1000, max: 4000 }),
    shiftSeconds: fc.integer({ min: 600, max: 6000 }),
  });
  const site = fc.record({
    locationIndex,
    streams: fc.subarray(['trash', 'recycling'], { minLength: 1 }),
    serviceSeconds: fc.nat(300),
  });
  return fc.record({
    matrix: matrices,
    stops: generateList(stop, 1, maxStopCount),
    vehicles: generateList(vehicle, 1, maxVehicleCount),
    disposalSites: generateList(site, 1, 3),
  });
}
