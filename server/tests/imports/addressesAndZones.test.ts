import { computeDistanceMeters, offsetPosition, type Team } from '@fillway/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findNearestAddress } from '../../src/models/addressModel';
import { relocateContainer } from '../../src/services/relocationService';
import { startImportServer } from './importServer';
import { buildFeatureCollection } from './uploads';

const ELM_POSITION = { lat: 42.37, lng: -71.11 };
const OAK_POSITION = { lat: 42.38, lng: -71.11 };
const ELM_STREET = { address: '1 Elm St', ...ELM_POSITION };
const OAK_STREET = { address: '2 Oak St', ...OAK_POSITION };

function buildZone(name: string, west: number, south: number, size = 1) {
  const [east, north] = [west + size, south + size];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { properties: { NAME: name }, geometry: { type: 'Polygon', coordinates: [ring] } };
}

describe('reverse geocoding', () => {
  test.each([
    [0, 99, '1 Elm St'],
    [0, 101, null],
    [80, 80, null],
  ])('%d m north and %d m east of an address point gives %s', async (northMeters, eastMeters, address) => {
    const { server, postItems } = await startImportServer();
    await postItems('addresses', [ELM_STREET]);
    const collector = await server.signIn('collector');

    const { body } = await collector
      .get('/geocode/reverse')
      .query(offsetPosition(ELM_POSITION, northMeters, eastMeters));

    expect(body).toEqual({ address });
  });

  test("ignores another organisation's addresses", async () => {
    const { server, postItems } = await startImportServer();
    await postItems('addresses', [ELM_STREET]);
    const otherCollector = await server.signIn(server.addOrganization().collector);

    const { body } = await otherCollector.get('/geocode/reverse').query(ELM_POSITION);

    expect(body).toEqual({ address: null });
  });

  test.each(['', '91', 'north'])('refuses lat=%s', async (value) => {
    const { supervisor } = await startImportServer();

    const { body } = await supervisor.get(`/geocode/reverse?lat=${value}&lng=0`).expect(422);

    expect(body.error.details).toEqual({ field: 'lat', value });
  });

  test('agrees with an exhaustive search', async () => {
    const { server, postItems } = await startImportServer();
    const offsetArbitrary = fc.noBias(fc.integer({ min: 0, max: 1_000_000 }));
    const positionArbitrary = fc
      .tuple(offsetArbitrary, offsetArbitrary)
      .map(([northMm, eastMm]) => offsetPosition({ lat: 64, lng: -21 }, northMm / 1000, eastMm / 1000));
    const addresses = fc
      .sample(positionArbitrary, { seed: 1, numRuns: 60 })
      .map((position, index) => ({ address: `${index} Elm St`, ...position }));
    await postItems('addresses', addresses);

    fc.assert(
      fc.property(positionArbitrary, (position) => {
        const distances = addresses.map((address) => computeDistanceMeters(position, address));
        const minDistance = Math.min(...distances);
        const expectedAddress = minDistance <= 100 ? addresses[distances.indexOf(minDistance)].address : null;

        expect(findNearestAddress(server.database, server.orgId, position)).toBe(expectedAddress);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('address points', () => {
  test.each([
    ['addresses', 'containers'],
    ['containers', 'addresses'],
  ] as const)('give a container its address when %s are loaded before %s', async (firstKind, secondKind) => {
    const { postItems, listContainers } = await startImportServer();
    const itemsByKind = { addresses: [ELM_STREET], containers: [{ externalId: 'A', ...ELM_POSITION }] };

    await postItems(firstKind, itemsByKind[firstKind]);
    await postItems(secondKind, itemsByKind[secondKind]);

    expect(await listContainers()).toMatchObject([{ address: '1 Elm St' }]);
  });

  test("do not replace the platform's address", async () => {
    const { postItems, listContainers } = await startImportServer();
    await postItems('containers', [{ externalId: 'A', address: 'Park gate', ...ELM_POSITION }]);

    await postItems('addresses', [ELM_STREET]);

    expect(await listContainers()).toMatchObject([{ address: 'Park gate' }]);
  });

  test('give a new address to a container that the platform moves', async () => {
    const { postItems, listContainers } = await startImportServer();
    await postItems('addresses', [ELM_STREET, OAK_STREET]);
    await postItems('containers', [{ externalId: 'A', ...ELM_POSITION }]);

    await postItems('containers', [{ externalId: 'A', ...OAK_POSITION }]);

    expect(await listContainers()).toMatchObject([{ address: '2 Oak St' }]);
  });

  test('give a new address to a relocated container', async () => {
    const { server, postItems, listContainers } = await startImportServer();
    const { id } = server.addContainer({ address: 'Park gate' });
    await postItems('addresses', [OAK_STREET]);

    relocateContainer(server.context, server.orgId, id, OAK_POSITION);

    expect(await listContainers()).toMatchObject([{ address: '2 Oak St' }]);
  });

  test.each([true, false])('are counted once when repeated, with dryRun=%s', async (dryRun) => {
    const { postItems } = await startImportServer();
    await postItems('addresses', [ELM_STREET]);

    const { body } = await postItems('addresses', [ELM_STREET, OAK_STREET, OAK_STREET], { dryRun });

    expect(body).toMatchObject({ createdCount: 1, unchangedCount: 2 });
  });

  test('are taken from containers when removeMissing deletes them', async () => {
    const { server, postItems, listContainers } = await startImportServer();
    server.addContainer({ externalId: 'A', ...ELM_POSITION });
    server.addContainer({ externalId: 'B', ...OAK_POSITION });
    await postItems('addresses', [ELM_STREET, OAK_STREET]);

    await postItems('addresses', [OAK_STREET], { removeMissing: true });

    expect(await listContainers()).toMatchObject([{ address: null }, { address: '2 Oak St' }]);
  });
});

describe('zones', () => {
  async function startWithContainer(position = ELM_POSITION) {
    const importServer = await startImportServer();
    const { server, supervisor, postBody, listContainers } = importServer;
    server.addContainer({ externalId: 'A', ...position });
    return {
      ...importServer,
      postZones: (zones: Parameters<typeof buildFeatureCollection>, query = {}) =>
        postBody('zones', 'geojson', buildFeatureCollection(...zones), query),
      async getContainerTeamName() {
        const [{ teamId }] = await listContainers();
        return (await supervisor.get('/teams')).body.items.find(({ id }: Team) => id === teamId).name;
      },
    };
  }

  test('become teams that take the containers inside them', async () => {
    const { postZones, getContainerTeamName } = await startWithContainer();

    await postZones([buildZone('South', -72, 41), buildZone('North', -72, 42)]);

    expect(await getContainerTeamName()).toBe('North');
  });

  test('take a container that an import moves into them', async () => {
    const { postZones, postItems, getContainerTeamName } = await startWithContainer();
    await postZones([buildZone('South', -72, 41), buildZone('North', -72, 42)]);

    await postItems('containers', [{ externalId: 'A', lat: 41.5, lng: -71.5 }]);

    expect(await getContainerTeamName()).toBe('South');
  });

  test('are upserted by name', async () => {
    const { postZones } = await startWithContainer();
    await postZones([buildZone('South', -72, 41), buildZone('North', -72, 42)]);

    const { body } = await postZones([buildZone('South', -72, 41), buildZone('North', -72, 43)]);

    expect(body).toMatchObject({ createdCount: 0, updatedCount: 1, unchangedCount: 1 });
  });

  test('are not stored with dryRun', async () => {
    const { supervisor, postZones } = await startWithContainer();

    await postZones([buildZone('North', -72, 42)], { dryRun: true }).expect(200);

    expect((await supervisor.get('/teams')).body.items).toMatchObject([{ isDefault: true }]);
  });

  test('are converted from a national grid', async () => {
    const { postZones, getContainerTeamName } = await startWithContainer({ lat: 53.35, lng: -6.26 });

    await postZones([buildZone('Centre', 315_000, 234_000, 2000)], { epsg: 29902 });

    expect(await getContainerTeamName()).toBe('Centre');
  });

  test.each([
    ['name', buildZone('north', -72, 43)],
    ['zonePolygon', { properties: { NAME: 'Pier' }, geometry: { type: 'Point', coordinates: [-71, 42] } }],
  ])('reject a feature with an unusable %s', async (field, feature) => {
    const { postZones } = await startWithContainer();

    const { body } = await postZones([buildZone('North', -72, 42), feature]);

    expect(body).toMatchObject({ createdCount: 1, errors: [{ rowNumber: 2, field }] });
  });
});
