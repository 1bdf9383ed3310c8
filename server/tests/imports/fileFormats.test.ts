import { IMPORT_FIELDS, IMPORT_KINDS } from '@fillway/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../../src/errors';
import { buildFeatureCollection, buildWorkbook, parseCsv, parseFile } from './uploads';

const HEADER = ['id', 'name', 'lat', 'lng'];
const ROW = ['A', 'Café, north', 50.125, -8.5];
const EXPECTED_RESULT = {
  errors: [],
  items: [{ externalId: 'A', label: 'Café, north', lat: 50.125, lng: -8.5 }],
};

describe('CSV', () => {
  test.each([
    ['a byte-order mark and CRLF', '\uFEFFid,name,lat,lng\r\nA,"Café, north",50.125,-8.5\r\n'],
    ['mixed line ends', 'id,name,lat,lng\rA,"Café, north",50.125,-8.5\n'],
    ['semicolons with decimal commas', 'id;name;lat;lng\nA;Café, north;50,125;-8,5'],
    ['tabs', 'id\tname\tnote\tlat\tlng\nA\tCafé, north\t\t50.125\t-8.5'],
    ['title rows', 'Bins, 2026\n"Two\nlines"\nName:;Parks\n\nid;name;lat;lng\nA;Café, north;50.125;-8.5'],
    ['title rows and CRLF', '"Two\r\nlines"\r\n\r\nid;name;lat;lng\r\nA;Café, north;50.125;-8.5'],
    ['a separator line', 'sep=;\nid;name;lat;lng\nA;Café, north;50.125;-8.5'],
    ['empty rows', 'id,name,lat,lng\n\n  \nA,"Café, north",50.125,-8.5\n,,,\n'],
    ['another letter case and spaces', 'ID , NAME, Lat, LNG\nA, "Café, north", 50.125, -8.5'],
    ['quotes around every cell', '"id";"name";"lat";"lng"\n"A";"Café, north";"50.125";"-8.5"'],
    ['a trailing delimiter', 'id,name,lat,lng\nA,"Café, north",50.125,-8.5,'],
    ['typographic characters', 'id,name,lat,lng\nA,"Cafe\u0301,\u00A0north",50.125,−8.5'],
  ])('reads %s', async (_title, text) => {
    expect(await parseFile('containers', 'csv', text)).toMatchObject(EXPECTED_RESULT);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { errors } = await parseCsv('containers', ['Bins', '', 'id,lat,lng', '', 'A,north,8']);

    expect(errors).toEqual([{ rowNumber: 5, field: 'lat', message: 'lat "north" is not a number.' }]);
  });

  test.each([
    ['unquoted decimal commas', 'A,50,1,8,5', 'put values that contain the delimiter in quotes'],
    ['too few cells', 'A,50.1', 'it is incomplete'],
    ['totals', 'Total,50.1,8.5', 'it is a totals row'],
  ])('rejects a row with %s', async (_title, row, expectedText) => {
    const { errors } = await parseCsv('containers', ['id,lat,lng', row]);

    expect(errors[0].message).toContain(expectedText);
  });

  test.each([
    ['no bytes', '', 'The upload is empty.'],
    ['only blank lines', '\n \n', 'The file has no header row.'],
    ['an unclosed quote', 'id,lat,lng\n"A,50,8\nB,51,8', 'Row 2 is not valid CSV'],
    [
      'a quote that a later row closes',
      'id,name,lat,lng\nA,"Elm,50,8\nB,"Oak",51,8',
      'Row 2 is not valid CSV',
    ],
    ['another encoding', Buffer.from('id,name,lat,lng\nA,Café,50,8', 'latin1'), 'not UTF-8'],
    ['a row of units', 'id,lat,lng,capacity\n,,,gal\nA,50,8,32', 'holds units, such as "gal"'],
  ])('refuses a file with %s', async (_title, content, expectedText) => {
    await expect(parseFile('containers', 'csv', content)).rejects.toThrow(expectedText);
  });

  test('reads back any quoted label, with any delimiter and line end', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.stringMatching(/^[=+@"a-z][!-~]{4,20}$/),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('\n', '\r\n', '\r'),
        async (label, delimiter, lineEnd) => {
          const row = ['A', `"${label.replaceAll('"', '""')}"`, 50, 8];
          const text = HEADER.join(delimiter) + lineEnd + row.join(delimiter);

          expect((await parseFile('containers', 'csv', text)).items).toMatchObject([{ label }]);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('xlsx', () => {
  test.each([
    ['title rows and empty rows', { Bins: [['Bins, 2026'], [null], HEADER, [null], ROW] }],
    ['numbers stored as text', { Bins: [HEADER, ['A', 'Café, north', '50,125', '-8.5']] }],
    ['the table behind a cover sheet', { Notes: [['Exported in March']], Bins: [HEADER, ROW] }],
  ])('reads %s', async (_title, sheets) => {
    expect(await parseFile('containers', 'xlsx', await buildWorkbook(sheets))).toMatchObject(EXPECTED_RESULT);
  });

  test('asks which of two fitting sheets to read', async () => {
    const workbook = await buildWorkbook({ North: [HEADER], South: [HEADER, ROW] });

    await expect(parseFile('containers', 'xlsx', workbook)).rejects.toThrow(
      'Set sheet to one of: North, South.',
    );
  });

  test('reads the sheet that the query names', async () => {
    const workbook = await buildWorkbook({ North: [HEADER], South: [HEADER, ROW] });

    expect(await parseFile('containers', 'xlsx', workbook, { sheet: 'south' })).toMatchObject(
      EXPECTED_RESULT,
    );
  });

  test('reads a date cell as local time', async () => {
    const rows = [
      ['id', 'at', 'fill'],
      ['A', new Date('2026-03-02T10:15:00Z'), 45],
    ];

    const { items } = await parseFile('readings', 'xlsx', await buildWorkbook({ Readings: rows }));

    expect(items).toMatchObject([{ atMs: Date.parse('2026-03-02T09:15:00Z') }]);
  });

  test('refuses bytes that are not a workbook', async () => {
    await expect(parseFile('containers', 'xlsx', 'id,lat,lng')).rejects.toThrow(
      'not a readable .xlsx workbook',
    );
  });
});

describe('JSON', () => {
  const properties = { ID: 'A', Name: 'Café, north' };

  test('reads an array of flat objects', async () => {
    const text = JSON.stringify([{ ...properties, latitude: '50.125', longitude: -8.5 }]);

    expect(await parseFile('containers', 'json', text)).toMatchObject(EXPECTED_RESULT);
  });

  test.each([
    { type: 'Point', coordinates: [-8.5, 50.125, 12] },
    { type: 'Point', coordinates: ['-8.5', '50.125'] },
    { type: 'MultiPoint', coordinates: [[-8.5, 50.125]] },
  ])('reads a feature with the geometry %j', async (geometry) => {
    const text = buildFeatureCollection({ id: 1, properties, geometry });

    expect(await parseFile('containers', 'json', text)).toMatchObject(EXPECTED_RESULT);
  });

  test('names the type of a geometry that is not a point', async () => {
    const text = buildFeatureCollection({ properties, geometry: { type: 'LineString', coordinates: [] } });

    const { errors } = await parseFile('containers', 'json', text);

    expect(errors).toMatchObject([{ field: 'position', message: expect.stringContaining('"LineString"') }]);
  });

  test.each([
    ['[{"id": "A"', 'not valid JSON'],
    ['{"containers": []}', 'Expected {"items": [...]}'],
  ])('refuses %s', async (text, expectedText) => {
    await expect(parseFile('containers', 'json', text)).rejects.toThrow(expectedText);
  });

  test('accounts for every row of arbitrary values, or refuses the upload', async () => {
    const fieldArbitrary = fc.constantFrom(
      ...Object.values(IMPORT_FIELDS).flat(),
      'geometry',
      'properties',
      'X',
      'Y',
    );
    const geometryArbitrary = fc.record({
      type: fc.constantFrom('Point', 'Polygon'),
      coordinates: fc.jsonValue(),
    });
    const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.nat(90), geometryArbitrary);
    const rowsArbitrary = fc.array(fc.dictionary(fieldArbitrary, valueArbitrary), { maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...IMPORT_KINDS),
        rowsArbitrary,
        fc.boolean(),
        (kind, rows, isItemList) =>
          parseFile(kind, 'json', JSON.stringify(isItemList ? { items: rows } : rows)).then(
            ({ items, rejectedCount }) => items.length + rejectedCount === rows.length,
            (error) => error instanceof ApiError,
          ),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('limits', () => {
  test('accept 10,000 items', async () => {
    const text = JSON.stringify({ items: Array(10_000).fill({ address: '1 Elm St', lat: 50, lng: 8 }) });

    expect((await parseFile('addresses', 'json', text)).rowCount).toBe(10_000);
  });

  test.each([
    ['10,000 items', 'json', JSON.stringify({ items: Array(10_001).fill({}) })],
    ['1,000,000 rows', 'json', `[${'0,'.repeat(1_000_000)}0]`],
    ['1,000,000 rows', 'csv', `lat,lng${'\n1,1'.repeat(1_000_001)}`],
    ['1,000 columns', 'csv', `lat,lng${',note'.repeat(999)}`],
  ] as const)('refuse more than %s of %s', async (limitText, format, text) => {
    await expect(parseFile('containers', format, text)).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining(limitText),
    });
  });

  test('refuse a sheet of more than 250,000 rows', async () => {
    const workbook = await buildWorkbook({ Bins: [HEADER, ...Array(249_999).fill([]), ROW] });

    await expect(parseFile('containers', 'xlsx', workbook)).rejects.toThrow('250,000 rows');
  });

  test('refuse a small workbook whose cells span an enormous area', async () => {
    const rows = [HEADER, ...Array(2000).fill([null]), [...Array(16_000).fill(null), 1]];

    await expect(parseFile('containers', 'xlsx', await buildWorkbook({ Bins: rows }))).rejects.toThrow(
      '20,000,000 cells',
    );
  });
});
