import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clusterContainers } from '../../src/components/map/containerClusters';
import { getMarkerName } from '../../src/components/map/markerIcons';

const VIEWPORT = { bounds: { south: 42.3, west: -71.2, north: 42.4, east: -71.1 }, widthPx: 390 };

function buildContainer(overrides = {}) {
  return { lat: 42.35, lng: -71.15, stream: 'trash', status: 'ok', ...overrides };
}

/** `sideCount` squared containers, spread evenly over VIEWPORT. */
function buildGrid(sideCount) {
  return Array.from({ length: sideCount ** 2 }, (_, index) =>
    buildContainer({
      lat: 42.3 + (0.1 * Math.floor(index / sideCount)) / sideCount,
      lng: -71.2 + (0.1 * (index % sideCount)) / sideCount,
    }),
  );
}

test('counts the containers in the viewport by status and by stream', () => {
  const containers = [
    buildContainer({ status: 'due' }),
    buildContainer({ status: 'overflow', stream: 'recycling' }),
    buildContainer({ status: 'offline' }),
    buildContainer({ status: 'collected' }),
  ];

  expect(clusterContainers(containers, VIEWPORT).counts).toEqual({
    ok: 1,
    due: 1,
    overflow: 1,
    offline: 1,
    trash: 3,
    recycling: 1,
  });
});

test.each([{ lat: 42.29 }, { lat: 42.41 }, { lng: -71.21 }, { lng: -71.09 }])(
  'ignores a container outside the viewport at %o',
  (position) => {
    expect(clusterContainers([buildContainer(position)], VIEWPORT)).toMatchObject({
      clusters: [],
      counts: { ok: 0 },
    });
  },
);

test('a lone container keeps its exact position', () => {
  const [cluster] = clusterContainers([buildContainer()], VIEWPORT).clusters;

  expect(cluster).toMatchObject({ lat: expect.closeTo(42.35, 7), lng: expect.closeTo(-71.15, 7) });
});

test.each([
  ['one grid cell', -71.15],
  ['neighbouring grid cells', -71.143],
])('a cluster from %s takes its most urgent status', (_description, lng) => {
  const containers = [
    buildContainer(),
    buildContainer({ status: 'overflow', lng }),
    buildContainer({ status: 'due' }),
  ];

  expect(clusterContainers(containers, VIEWPORT).clusters).toMatchObject([{ status: 'overflow' }]);
});

test('a filter limits the clusters and leaves the counts complete', () => {
  const containers = [buildContainer(), buildContainer({ stream: 'recycling' })];

  expect(clusterContainers(containers, VIEWPORT, 'recycling')).toMatchObject({
    clusters: [{ containers: [{ stream: 'recycling' }] }],
    counts: { trash: 1, recycling: 1 },
  });
});

test('at any screen width, every container is in exactly one of at most 200 clusters', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 160 }),
      fc.integer({ min: 320, max: 2000 }),
      (sideCount, widthPx) => {
        const { clusters } = clusterContainers(buildGrid(sideCount), { ...VIEWPORT, widthPx });
        const members = clusters.flatMap((cluster) => cluster.containers);

        expect(clusters.length).toBeLessThanOrEqual(200);
        expect([members.length, new Set(members).size]).toEqual([sideCount ** 2, sideCount ** 2]);
      },
    ),
    { seed: 1, numRuns: 20, examples: [[160, 2000]] },
  );
});

test.each([
  [2, 'cluster_due_2'],
  [9, 'cluster_due_5'],
  [10, 'cluster_due_10'],
  [25_000, 'cluster_due_1000'],
])('a cluster of %i containers uses the image %s', (containerCount, expectedName) => {
  expect(getMarkerName({ kind: 'cluster', status: 'due', containerCount })).toBe(expectedName);
});
