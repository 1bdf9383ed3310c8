import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

async function getExportRows({ supervisor }, path: string) {
  const { text } = await supervisor
    .get(`/exports/${path}`)
    .expect(200)
    .expect('Content-Type', /text\/csv/);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** One container with one record in each export. */
async function startWithRecords(label = 'Bin A') {
  const scenario = await startSensorScenario({ label });
  await scenario.addRule('overflow');
  await scenario.reportAt(0, { fillPct: 100, temperatureC: -4 });
  await scenario.collectAt(30, { note: 'Lid "stuck",\nforced it' });
  const report = {
    id: crypto.randomUUID(),
    containerId: scenario.container.id,
    type: 'damaged',
    description: 'The lid is cracked',
    createdAt: getTimeAt(30),
  };
  await scenario.supervisor.post('/reports').field(report).expect(201);
  return scenario;
}

test.each([
  [
    'containers',
    { externalId: 'A', zone: 'Default team', status: 'collected', lastCollectedAt: '2026-03-02T12:30:00Z' },
  ],
  ['collections', { label: 'Bin A', collectedBy: 'Sam Supervisor', note: 'Lid "stuck",\nforced it' }],
  [
    'reports',
    { reportedBy: 'Sam Supervisor', description: 'The lid is cracked', status: 'open', reviewedAt: '' },
  ],
  ['alerts', { at: '2026-03-02T12:00:00Z', eventType: 'overflow', value: '100' }],
])('exports %s', async (name, expectedRow) => {
  expect(await getExportRows(await startWithRecords(), `${name}.csv`)).toMatchObject([expectedRow]);
});

test.each(['containers', 'collections', 'reports', 'alerts'])(
  'a label that starts with = stays text in %s.csv',
  async (name) => {
    expect(await getExportRows(await startWithRecords('=1+1'), `${name}.csv`)).toMatchObject([
      { label: "'=1+1" },
    ]);
  },
);

test.each(['+1', '-1+2', '@SUM(A1)', '=1\n+2'])('the label %j stays text', async (label) => {
  expect(await getExportRows(await startSensorScenario({ label }), 'containers.csv')).toMatchObject([
    { label: `'${label}` },
  ]);
});

test('negative numbers stay numbers', async () => {
  expect(await getExportRows(await startWithRecords(), 'containers.csv')).toMatchObject([
    { lng: '-71.11', temperatureC: '-4' },
  ]);
});

test("writes times in the organisation's time zone", async () => {
  const scenario = await startWithRecords();
  await scenario.supervisor.patch('/organization').send({ timeZone: 'Europe/Berlin' });
  expect(await getExportRows(scenario, 'collections.csv')).toMatchObject([
    { at: '2026-03-02T13:30:00+01:00' },
  ]);
});

test.each([
  'collections.csv?from=2026-03-03',
  'collections.csv?to=2026-03-01',
  'alerts.csv?stream=recycling',
  'containers.csv?stream=recycling',
])('%s filters out the record', async (path) => {
  expect(await getExportRows(await startWithRecords(), path)).toEqual([]);
});

test('exports every row of a list longer than one page', async () => {
  const scenario = await startSensorScenario();
  for (let index = 0; index < 600; index++) scenario.server.addContainer();
  expect(await getExportRows(scenario, 'containers.csv')).toHaveLength(601);
});
