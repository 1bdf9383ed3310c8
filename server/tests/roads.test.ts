import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { importRoads } from '../src/roads/importRoads';
import { loadValhalla } from '../src/roads/valhalla';
import { listStopLabels, offsetFromDepot, startFleetServer } from './support/fleet';
import { writeOsmFile } from './support/osmFile';
import { createTemporaryDirectory } from './support/temporaryDirectory';
import type { TestServer } from './support/testServer';

const hasValhalla = await loadValhalla().then(
  () => true,
  () => false,
);

/** A square of 1 km with the depot and the disposal site at its western corners, then a detached street. */
const NODES = [
  offsetFromDepot(0, 0),
  offsetFromDepot(1000, 0),
  offsetFromDepot(1000, 1000),
  offsetFromDepot(0, 1000),
  offsetFromDepot(0, 3000),
  offsetFromDepot(500, 3000),
  offsetFromDepot(1000, 3000),
];
const WEST_SIDE_POINTS = [offsetFromDepot(250, 0), offsetFromDepot(750, 0)];

/** Traffic runs one way round the square. */
function writeSquareNetwork(direction: 'clockwise' | 'anticlockwise' = 'clockwise') {
  const tags = { highway: 'secondary', oneway: direction === 'clockwise' ? 'yes' : '-1' };
  const sides = [0, 1, 2, 3].map((cornerIndex) => ({
    nodeIndices: [cornerIndex, (cornerIndex + 1) % 4],
    tags,
  }));
  return writeOsmFile(NODES, [
    ...sides,
    { nodeIndices: [4, 5, 6], tags: { highway: 'residential' } },
    { nodeIndices: [3, 4], tags: { highway: 'footway' } },
  ]);
}

/** Resolves with the progress messages. */
async function importFile({ context, orgId }: TestServer, inputFile: string) {
  const messages: string[] = [];
  const { dataDirectory } = context.config;
  await importRoads({ dataDirectory, orgId, inputFile, onProgress: (message) => messages.push(message) });
  return messages;
}

async function startWithRoads() {
  const fleet = await startFleetServer();
  await importFile(fleet.server, writeSquareNetwork());
  return fleet;
}

describe('without roads', () => {
  test('estimates travel times for a collector', async () => {
    const { server } = await startFleetServer();
    const collector = await server.signIn('collector');

    const response = await collector.post('/travel-times').send({ points: WEST_SIDE_POINTS });

    expect(response.body).toEqual({
      travelTimeSource: 'estimate',
      durationsSeconds: [
        [0, 100],
        [100, 0],
      ],
    });
  });

  test('refuses more than 26 points', async () => {
    const { supervisor } = await startFleetServer();

    const response = await supervisor
      .post('/travel-times')
      .send({ points: Array(27).fill(NODES[0]) })
      .expect(422);

    expect(response.body.error.details.field).toBe('points');
  });

  test('has no road lines', async () => {
    const { supervisor } = await startFleetServer();

    expect((await supervisor.get('/roads')).body).toEqual({ majorRoads: [], minorRoads: [] });
  });

  test('estimates travel times when the imported graph is unusable', async () => {
    const { server, supervisor } = await startFleetServer();
    mkdirSync(path.join(server.context.config.dataDirectory, 'roads', server.orgId, '1'), {
      recursive: true,
    });

    const response = await supervisor.post('/travel-times').send({ points: WEST_SIDE_POINTS });

    expect(response.body.travelTimeSource).toBe('estimate');
  });
});

// Valhalla is an optional dependency with binaries for only some platforms.
describe.runIf(hasValhalla)('with Valhalla', () => {
  describe('importing roads', () => {
    test('reports each stage', async () => {
      const { server } = await startFleetServer();

      expect(await importFile(server, writeSquareNetwork())).toEqual([
        'Reading ways',
        'Reading nodes',
        'Building the road graph',
        'Assigning speeds and turn costs',
        'Validating the road graph',
        'Extracting road lines for the map',
        'Found 5 road segments',
        'New plans and travel times now use these roads',
      ]);
    });

    test('serves simplified lines of the roads that trucks use', async () => {
      const { supervisor } = await startWithRoads();

      const { majorRoads, minorRoads } = (await supervisor.get('/roads')).body;

      expect(majorRoads).toHaveLength(4);
      expect(minorRoads).toEqual([
        [
          [42.37, -71.07348],
          [42.37899, -71.07348],
        ],
      ]);
    });

    test('replaces the one-way rules of a running server', async () => {
      const { server, supervisor } = await startWithRoads();
      async function isNorthboundFaster() {
        const { durationsSeconds } = (
          await supervisor.post('/travel-times').send({ points: WEST_SIDE_POINTS })
        ).body;
        return durationsSeconds[0][1] < durationsSeconds[1][0];
      }
      expect(await isNorthboundFaster()).toBe(true);

      await importFile(server, writeSquareNetwork('anticlockwise'));

      expect(await isNorthboundFaster()).toBe(false);
    });

    test('keeps the previous roads when the file is not an .osm.pbf', async () => {
      const { server, supervisor } = await startWithRoads();
      const inputFile = path.join(createTemporaryDirectory(), 'download.osm.pbf');
      writeFileSync(inputFile, '<html>Not found</html>');

      await expect(importFile(server, inputFile)).rejects.toThrow('expected a complete .osm.pbf file');

      expect((await supervisor.get('/roads')).body.majorRoads).toHaveLength(4);
    });

    test('keeps only the two newest graphs', async () => {
      const { server } = await startFleetServer();
      const organizationDirectory = path.join(server.context.config.dataDirectory, 'roads', server.orgId);
      for (const version of ['9', '10'])
        mkdirSync(path.join(organizationDirectory, version), { recursive: true });

      await importFile(server, writeSquareNetwork());

      expect(readdirSync(organizationDirectory)).toEqual(['10', '11']);
    });

    test('leaves other organisations on estimates', async () => {
      const { server } = await startWithRoads();
      const otherCollector = await server.signIn(server.addOrganization().collector);

      const response = await otherCollector.post('/travel-times').send({ points: WEST_SIDE_POINTS });

      expect(response.body.travelTimeSource).toBe('estimate');
    });
  });

  test.each([
    ['on the same street', offsetFromDepot(500, 0), 'road'],
    ['far from every road', offsetFromDepot(-2000, 0), 'estimate'],
    ['on a detached street', offsetFromDepot(500, 3000), 'estimate'],
  ])('names the source of travel times with a point %s', async (_title, point, expectedSource) => {
    const { supervisor } = await startWithRoads();

    const response = await supervisor.post('/travel-times').send({ points: [...WEST_SIDE_POINTS, point] });

    expect(response.body.travelTimeSource).toBe(expectedSource);
  });

  describe('a plan', () => {
    test('lists the containers that are off the road network and plans the others', async () => {
      const { addVehicle, addDueContainer, computePlan } = await startWithRoads();
      const vehicle = await addVehicle();
      addDueContainer('In the park', offsetFromDepot(500, -375));
      addDueContainer('In the lake', offsetFromDepot(500, -600));
      addDueContainer('On the island', offsetFromDepot(500, 3000));

      const plan = await computePlan({ vehicleIds: [vehicle.id] });

      expect(plan.routes.map(listStopLabels)).toEqual([['In the park', 'Transfer station']]);
      expect(plan.unassignedContainers).toMatchObject([
        { label: 'On the island', reason: 'off_road_network' },
        { label: 'In the lake', reason: 'off_road_network' },
      ]);
    });

    test('returns to the depot along the one-way streets', async () => {
      const { supervisor, addVehicle, addDueContainer, computePlan } = await startWithRoads();
      const vehicle = await addVehicle();
      addDueContainer('A', offsetFromDepot(500, 0));

      const plan = await computePlan({ vehicleIds: [vehicle.id] });

      expect(plan.travelTimeSource).toBe('road');
      expect((await supervisor.get(`/plans/${plan.id}/paths`)).body.items).toEqual([
        {
          vehicleId: vehicle.id,
          path: [
            { lat: 42.37, lng: -71.11 },
            { lat: 42.3745, lng: -71.11 },
            { lat: 42.37899, lng: -71.11 },
            { lat: 42.37899, lng: -71.09783 },
            { lat: 42.37, lng: -71.09783 },
            { lat: 42.37, lng: -71.11 },
          ],
        },
      ]);
    });

    test('fails and names a site that lies outside the imported roads', async () => {
      const { supervisor, disposalSite, addVehicle, computePlan } = await startWithRoads();
      const vehicle = await addVehicle();
      await supervisor.patch(`/sites/${disposalSite.id}`).send(offsetFromDepot(9000, 0)).expect(200);

      const plan = await computePlan({ vehicleIds: [vehicle.id] });

      expect(plan.status).toBe('failed');
      expect(plan.failureReason).toMatch(/^Transfer station is more than 500 m from the imported roads/);
    });
  });
});
