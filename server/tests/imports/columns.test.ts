import type { ImportKind } from '@fillway/core';
import { describe, expect, test } from 'vitest';
import { parseCsv, parseFile } from './uploads';

const AT = '2026-03-02T11:00:00Z';

describe('column recognition', () => {
  test.each([
    ['a stable id over a row number', 'OBJECTID,GlobalID,X,Y', '1,a1,8,50', { externalId: 'GlobalID' }],
    ['a filled id over an empty one', 'ASSET_ID,FID,X,Y', ',1,8,50', { externalId: 'FID' }],
    ['X and Y over a prefixed pair', 'MAPX,MAPY,X,Y', '397717,145792,8,50', { lng: 'X', lat: 'Y' }],
    [
      'WKT over a prefixed pair',
      'PLANE_X,PLANE_Y,Shape',
      '397717,145792,POINT (8 50)',
      { position: 'Shape', lat: null },
    ],
    ['a stream column by its values', 'OWNER,TYPE,lat,lon', 'RECYCLE,Steel,50,8', { stream: 'OWNER' }],
    ['names with accents', 'Dirección,Latitud,Longitud', 'Calle 1,50,8', { address: 'Dirección' }],
  ])('selects %s', async (_title, header, row, expectedColumns) => {
    expect((await parseCsv('containers', [header, row])).columns).toMatchObject(expectedColumns);
  });

  test('gives way to a column option in any letter case', async () => {
    const { items } = await parseCsv('containers', ['id,Tag,lat,lng', '1,T-9,50,8'], {
      externalIdColumn: 'TAG',
    });

    expect(items).toMatchObject([{ externalId: 'T-9' }]);
  });

  test('is switched off by an empty column option', async () => {
    const { items } = await parseCsv('containers', ['id,lat,lng', '0,50,8', '0,50,8'], {
      externalIdColumn: '',
    });

    expect(items).toMatchObject([
      { externalId: '50.000000,8.000000#1' },
      { externalId: '50.000000,8.000000#2' },
    ]);
  });

  test("does not take a reading's own id for the container's", async () => {
    const { columns } = await parseCsv('readings', ['id,devEui,at,fill', `1,00AA,${AT},45`]);

    expect(columns).toMatchObject({ externalId: null, sensorId: 'devEui' });
  });

  test('joins a date column and a time column', async () => {
    const { items } = await parseCsv('readings', ['id,Date,Time,fill', 'A,2026-03-02,10:15,45']);

    expect(items).toMatchObject([{ atMs: Date.parse('2026-03-02T09:15:00Z') }]);
  });

  test('reads times as UTC when the column name says so', async () => {
    const { items } = await parseCsv('readings', ['id,Time (UTC),fill', 'A,2026-03-02 10:15,45']);

    expect(items).toMatchObject([{ atMs: Date.parse('2026-03-02T10:15:00Z') }]);
  });

  test.each([
    ['containers', 'id,N,E', {}, 'latColumn'],
    ['containers', 'id,lat,lng', { labelColumn: 'Title' }, 'labelColumn'],
    ['containers', 'Name,NAME,lat,lng', {}, 'labelColumn'],
    ['readings', 'id,at,Height', {}, 'fillPctColumn'],
    ['addresses', 'Street,lat,lng', {}, 'addressColumn'],
  ] as const)(
    'refuses %s with the header %s and %j, and asks for %s',
    async (kind, header, query, option) => {
      const lines = [header, header.replace(/\w+/g, '5')];

      await expect(parseCsv(kind, lines, query)).rejects.toMatchObject({
        status: 422,
        details: { option, availableColumns: header.split(',') },
      });
    },
  );
});

describe.each([
  ['dateOrder', 'monthFirst', 'id,at,fill', 'A,03/02/2026,45', { atMs: Date.parse('2026-03-01T23:00:00Z') }],
  ['decimalSeparator', 'comma', 'id;at;distanceMm', `A;${AT};1.200`, { distanceMm: 1200 }],
  ['distanceUnit', 'cm', 'id,at,distance', `A,${AT},120`, { distanceMm: 1200 }],
  ['fillUnit', 'fraction', 'id,at,fill', `A,${AT},0.07`, { fillPct: 7 }],
])('a file that is ambiguous without %s', (option, value, header, row, expectedItem) => {
  test('is refused with the name of that option', async () => {
    await expect(parseCsv('readings', [header, row])).rejects.toThrow(`Set ${option}`);
  });

  test('is read with that option', async () => {
    expect((await parseCsv('readings', [header, row], { [option]: value })).items).toMatchObject([
      expectedItem,
    ]);
  });
});

describe('units in column names', () => {
  test.each([
    ['ullage_cm', {}],
    ['DISTANCECM', {}],
    ['Level (cm)', { distanceMmColumn: 'Level (cm)' }],
  ])('are read from %s', async (name, query) => {
    const { items } = await parseCsv('readings', [`id,at,${name}`, `A,${AT},45`], query);

    expect(items).toMatchObject([{ distanceMm: 450 }]);
  });

  test('convert gallons to whole litres', async () => {
    const { items } = await parseCsv('containers', ['id,Capacity (gal)', 'A,32']);

    expect(items).toMatchObject([{ capacityL: 121 }]);
  });
});

describe('container cells', () => {
  const streamLines = ['id,stream', 'A,G', 'B,Glass', 'C,Recycle'];

  test('report an unknown stream instead of taking the default', async () => {
    const { errors } = await parseCsv('containers', streamLines, { defaultStream: 'recycling' });

    expect(errors).toMatchObject([
      { rowNumber: 2, field: 'stream' },
      { rowNumber: 3, field: 'stream' },
    ]);
  });

  test('map streams by trashValues and recyclingValues', async () => {
    const { items } = await parseCsv('containers', streamLines, {
      trashValues: 'g',
      recyclingValues: 'paper, glass',
    });

    expect(items.map(({ stream }) => stream)).toEqual(['trash', 'recycling', 'recycling']);
  });

  test('cannot map one value to both streams', async () => {
    const query = { trashValues: 'G', recyclingValues: 'g' };

    await expect(parseCsv('containers', streamLines, query)).rejects.toThrow('"g" is in both');
  });

  test('drop a placeholder address', async () => {
    const { items } = await parseCsv('containers', ['id,address', 'A,Street TBD']);

    expect(items).toEqual([{ rowNumber: 2, externalId: 'A' }]);
  });

  test.each([
    ['id,sensorId', 'A,7.0076E+15', 'may have lost digits'],
    ['id,sensorId', 'A,00aa\nB,00AA', 'repeats row 2'],
    ['id,volume', 'A,5', 'is under 10 litres'],
    ['id,lat,lng', 'A,0,0', 'placeholder for an unknown position'],
    ['id,lat,lng', 'A,50,8\nB,234670,315900', 'are not degrees'],
    ['id,wkt', 'A,POINT (37.7 -122.4)', 'not a longitude followed by a latitude'],
  ])('under %s reject %j', async (header, rows, expectedText) => {
    const { errors } = await parseCsv('containers', [header, rows]);

    expect(errors).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
  });
});

describe('epsg', () => {
  test.each([
    [29902, '315904,234671', 53.35, -6.26],
    [27700, '530020,180420', 51.508, -0.128],
    [28992, '155000,463000', 52.155, 5.387],
    [4326, '8.5,50.125', 50.125, 8.5],
  ])('%d converts %s to degrees', async (epsg, row, lat, lng) => {
    const { items } = await parseCsv('containers', ['Easting,Northing', row], { epsg });

    expect(items).toMatchObject([{ lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) }]);
  });

  test('asks whether the separator in a grid coordinate groups thousands', async () => {
    const lines = ['Easting;Northing', '476,000;5,551,000'];

    await expect(parseCsv('containers', lines, { epsg: 25832 })).rejects.toThrow('Set decimalSeparator');
  });

  test.each([
    ['an unknown code', 999_999, '315904,234671', 'not a coordinate system that Fillway can convert'],
    [
      'a datum that needs a grid file',
      26718,
      '583000,4507000',
      'not a coordinate system that Fillway can convert',
    ],
    ['a definition that is 300 m off', 31253, '3000,341000', 'that Fillway can convert accurately'],
    ['degrees', 29902, '-6.26,53.35', 'omit it for WGS 84 degrees'],
    ['coordinates of another grid', 29902, '3477000,5553000', 'outside the area of EPSG:29902'],
  ])('refuses %s', async (_title, epsg, row, expectedText) => {
    await expect(parseCsv('containers', ['X,Y', row], { epsg })).rejects.toThrow(expectedText);
  });
});

describe('an items body', () => {
  function parseItem(kind: ImportKind, item: object, query = {}) {
    return parseFile(kind, 'json', JSON.stringify({ items: [item] }), query);
  }

  test('ignores the properties that name no field', async () => {
    const { items } = await parseItem('containers', { externalId: 'A', x: 3, y: 4, volume: 35, depth: 2 });

    expect(items).toEqual([{ rowNumber: 1, externalId: 'A' }]);
  });

  test('reads the property that a column option names', async () => {
    const { items } = await parseItem('containers', { serial: 'A' }, { externalIdColumn: 'serial' });

    expect(items).toEqual([{ rowNumber: 1, externalId: 'A' }]);
  });

  test('derives no externalId from a position', async () => {
    const { errors } = await parseItem('containers', { extId: 'A', lat: 50, lng: 8 });

    expect(errors).toEqual([{ rowNumber: 1, field: 'externalId', message: 'externalId is missing.' }]);
  });
});
