import { IMPORT_CONTENT_TYPES, IMPORT_KINDS } from '@fillway/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { z } from 'zod';
import { OPERATIONS_BY_ACCESS, type Access } from '../../dev/src/openapi/operations';
import { buildReport, buildZone, createImage, postReport } from './support/fieldWork';
import {
  createUserClient,
  fillPlaceholders,
  sendRequest,
  startPopulatedServer,
} from './support/routeFixture';
import { ROUTE_ENTRIES, type SampleRequest } from './support/routeTable';
import type { TestClient } from './support/testServer';

/** For a longer run: FUZZ_RUN_COUNT=500 npx vitest run malformedInput --testTimeout 0 */
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 6);

const edgeText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '__proto__',
    'constructor',
    "' OR 1=1 --",
    '-1',
    '0',
    '1e999',
    'NaN',
    'true',
    'x'.repeat(2000),
  ),
  fc.constantFrom(
    '2026-02-30',
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59Z',
  ),
  fc
    .array(fc.jsonValue({ maxDepth: 1 }), { maxLength: 2 })
    .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url')),
  fc.string({ unit: 'grapheme' }),
);
const edgeValue = fc.oneof(
  edgeText,
  fc.constantFrom(
    undefined,
    null,
    true,
    -1,
    0,
    0.5,
    1e308,
    2 ** 53 - 1,
    '\ud800',
    [],
    [null],
    {},
    { toString: 1 },
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Replaces `value`, or one value at any depth inside it. */
function corruptValue(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return edgeValue;
  const variants = Object.entries(value).map(([key, child]) =>
    corruptValue(child).map((replacement) => Object.assign(structuredClone(value), { [key]: replacement })),
  );
  return fc.oneof(edgeValue, ...variants);
}

/** Overwrites a few bytes of `file`, and sometimes truncates it. */
function corruptFile(file: Buffer) {
  const offset = fc.nat(file.length - 1);
  const edits = fc.array(fc.tuple(offset, fc.nat(255)), { maxLength: 4 });
  return fc.tuple(edits, fc.option(offset, { freq: 2, nil: undefined })).map(([byteEdits, length]) => {
    const copy = Buffer.from(file);
    for (const [index, byte] of byteEdits) copy[index] = byte;
    return copy.subarray(0, length);
  });
}

function listFieldNames(schema: unknown) {
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

async function startFuzzing() {
  const { server, ids } = await startPopulatedServer();
  const entries = ROUTE_ENTRIES.map(({ access, route, sample }) => ({
    route,
    sample: fillPlaceholders(sample, ids),
    operation: OPERATIONS_BY_ACCESS[access as Access][route],
  }));

  async function expectNoServerError<Input>(
    title: string,
    inputs: fc.Arbitrary<Input>,
    sendInput: (client: TestClient, input: Input) => Promise<{ status: number }>,
    runCount = RUN_COUNT,
  ) {
    const property = fc.asyncProperty(
      inputs,
      async (input) => (await sendInput(createUserClient(server, server.supervisor), input)).status < 500,
    );
    // The seed differs between routes, so that they receive different values.
    const seed = Buffer.from(title).reduce((sum, byte) => sum + byte, 0);
    const { counterexample } = await fc.check(property, { seed, numRuns: runCount });
    expect.soft(counterexample, title).toBeNull();
  }

  return { ids, entries, expectNoServerError };
}

test('no route fails on a malformed field in its body', async () => {
  const { entries, expectNoServerError } = await startFuzzing();

  for (const { route, sample, operation } of entries.filter(({ sample }) => sample.body !== undefined)) {
    const optionalFields = Object.fromEntries(
      listFieldNames(operation.body).map((name) => [name, undefined]),
    );
    await expectNoServerError(route, corruptValue({ ...optionalFields, ...sample.body }), (client, body) =>
      sendRequest(client, route, { id: sample.id }).type('json').send(JSON.stringify(body)),
    );
  }
});

test('no route fails on a malformed id, query parameter or form field', async () => {
  const { entries, expectNoServerError } = await startFuzzing();
  const idText = fc.oneof(edgeText.map(encodeURIComponent), fc.constant('%E0%A4%A'));
  const queryValue = fc.oneof(edgeText, edgeText, fc.tuple(edgeText, edgeText));

  for (const { route, sample, operation } of entries) {
    const formFields = sample.form
      ? [...Object.keys(sample.form), 'newLat', 'isDistanceConfirmed', 'id[0]']
      : [];
    const variants: fc.Arbitrary<SampleRequest>[] = [
      ...listFieldNames(operation.query).map((name) =>
        queryValue.map((value) => ({ query: { ...sample.query, [name]: value } })),
      ),
      ...formFields.map((name) => edgeText.map((value) => ({ form: { ...sample.form, [name]: value } }))),
      ...(sample.id === undefined ? [] : [fc.record({ id: idText })]),
    ];
    if (variants.length === 0) continue;
    await expectNoServerError(route, fc.oneof(...variants), (client, changes) =>
      sendRequest(client, route, { ...sample, ...changes }),
    );
  }
});

test('no route fails on arbitrary bytes with any content headers', async () => {
  const { entries, expectNoServerError } = await startFuzzing();
  const uploads = fc.record({
    bytes: fc.string({ unit: 'binary' }),
    headers: fc.record({
      'Content-Type': fc.constantFrom(
        'application/json',
        'application/json; charset=utf-7',
        'text/csv',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        ';',
      ),
      'Content-Encoding': fc.constantFrom('identity', 'identity', 'gzip', 'br', 'rot13'),
    }),
  });

  for (const { route, sample } of entries.filter(({ route }) => !route.startsWith('GET'))) {
    await expectNoServerError(route, uploads, (client, { bytes, headers }) =>
      sendRequest(client, route, { id: sample.id })
        .set({ ...headers })
        .send(bytes),
    );
  }
});

const ROWS = [
  ['externalId', 'name', 'address', 'lat', 'lng', 'at', 'fillPct'],
  ['A', 'North', '7 Elm St', '42.37', '-71.11', '2026-03-02T11:00:00Z', '50'],
];
const PROPERTIES = Object.fromEntries(ROWS[0].map((name, index) => [name, ROWS[1][index]]));
const FEATURE = { type: 'Feature', properties: PROPERTIES, geometry: buildZone(1) };
const FILES = {
  csv: Buffer.from(ROWS.join('\n')),
  json: Buffer.from(JSON.stringify([PROPERTIES])),
  geojson: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features: [FEATURE] })),
  xlsx: await writeXlsxFile(ROWS).toBuffer(),
};

test.each(['csv', 'json', 'geojson', 'xlsx'] as const)(
  'no import fails on a corrupt %s file',
  async (format) => {
    const { expectNoServerError } = await startFuzzing();
    const uploads = fc.record({ kind: fc.constantFrom(...IMPORT_KINDS), file: corruptFile(FILES[format]) });
    // Each xlsx upload starts a worker thread.
    const runCount = format === 'xlsx' ? Math.ceil(RUN_COUNT / 5) : RUN_COUNT * IMPORT_KINDS.length;

    await expectNoServerError(
      format,
      uploads,
      (client, { kind, file }) =>
        client
          .post(`/ingest/${kind}`)
          .type(IMPORT_CONTENT_TYPES[format])
          .serialize((bytes) => bytes)
          .send(file),
      runCount,
    );
  },
);

test.each(['jpeg', 'png'] as const)('no report fails on a corrupt %s photo', async (format) => {
  const { ids, expectNoServerError } = await startFuzzing();
  const photos = corruptFile(await createImage().toFormat(format).toBuffer());

  await expectNoServerError(format, photos, (client, photo) =>
    postReport(client, buildReport(ids.container), [photo]),
  );
});
