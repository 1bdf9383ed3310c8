import { describe, expect, test } from 'vitest';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

async function getStatistics({ supervisor }, query: object = {}) {
  return (
    await supervisor
      .get('/statistics')
      .query({ from: '2026-03-02', to: '2026-03-03', ...query })
      .expect(200)
  ).body;
}

/** From 12:00 UTC: 70 %, 85 % at 13:00, 100 % at 14:00 and 15:00, collected at 15:30; 30 % at 17:00, collected at 17:30. */
async function startWithTwoCollections() {
  const scenario = await startSensorScenario();
  await scenario.reportFills([70, 85, 100, 100]);
  await scenario.collectAt(210);
  await scenario.reportAt(240, { fillPct: 5 });
  await scenario.reportAt(300, { fillPct: 30 });
  return { ...scenario, earlyCollection: await scenario.collectAt(330) };
}

test.each([
  ['collectionCount', 2],
  ['meanFillAtPickupPct', 65],
  ['earlyCollectionCount', 1],
  ['overflowHours', 1.5],
  ['medianDueToCollectedHours', 2.5],
  ['unrecordedEmptyingCount', 0],
  ['containerCount', 1],
  ['fillAtPickupBands', [0, 1, 0, 0, 1].map((collectionCount) => ({ collectionCount }))],
  ['mostOverflowing', [{ label: 'Bin A', overflowHours: 1.5 }]],
  ['mostEmptiedEarly', [{ label: 'Bin A', earlyCollectionCount: 1, meanFillAtPickupPct: 65 }]],
  [
    'days',
    [
      { date: '2026-03-02', collectionCount: 2, overflowHours: 1.5 },
      { date: '2026-03-03', collectionCount: 0, overflowHours: 0 },
    ],
  ],
])('computes %s', async (name, expectedValue) => {
  expect(await getStatistics(await startWithTwoCollections())).toMatchObject({ [name]: expectedValue });
});

test.each([
  [49, 1],
  [50, 0],
])('a collection at a fillPct of %i counts as %i early collections', async (fillPct, expectedCount) => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { fillPct });
  await scenario.collectAt(10);
  expect((await getStatistics(scenario)).earlyCollectionCount).toBe(expectedCount);
});

test.each([
  ['2026-01-07', 200],
  ['2026-01-08', 422],
])('with a limit of 3,660 days, the period from 2016-01-01 to %s gets %i', async (to, expectedStatus) => {
  const { supervisor } = await startSensorScenario();
  await supervisor.get('/statistics').query({ from: '2016-01-01', to }).expect(expectedStatus);
});

test('ignores an undone collection', async () => {
  const scenario = await startWithTwoCollections();
  await scenario.supervisor
    .post(`/collections/${scenario.earlyCollection.id}/undo`)
    .send({ at: getTimeAt(330) });
  expect(await getStatistics(scenario)).toMatchObject({ collectionCount: 1, meanFillAtPickupPct: 100 });
});

test('has no fill at pickup when the last reading is older than the sensor timeout', async () => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { fillPct: 20 });
  await scenario.collectAt(361);
  expect(await getStatistics(scenario)).toMatchObject({ collectionCount: 1, meanFillAtPickupPct: null });
});

test.each([
  [2, 2],
  [20, 6],
])('an overflow reading %i hours ago with none after it counts %i hours', async (ageHours, expectedHours) => {
  const scenario = await startSensorScenario();
  await scenario.reportAt(0, { fillPct: 100 });
  scenario.server.setTime(getTimeAt(ageHours * 60));
  expect((await getStatistics(scenario)).overflowHours).toBe(expectedHours);
});

test.each([
  ['a lasting drop', [85, 90, 5, 8], 1],
  ['a drop of 30 points', [50, 50, 20, 20], 1],
  ['a drop of 29 points', [50, 50, 21, 21], 0],
  ['a bag under the sensor', [20, 100, 22, 23], 0],
  ['one false echo', [90, 90, 10, 91], 0],
])('%s, %j, counts as %i unrecorded emptyings', async (_title, fills, expectedCount) => {
  const scenario = await startSensorScenario();
  await scenario.reportFills(fills);
  expect((await getStatistics(scenario)).unrecordedEmptyingCount).toBe(expectedCount);
});

test('ranks the container that overflows longest first', async () => {
  const scenario = await startWithTwoCollections();
  scenario.server.addContainer({ externalId: 'B', label: 'Bin B' });
  await scenario.postReadings([{ externalId: 'B', at: getTimeAt(30), fillPct: 100 }]);
  expect((await getStatistics(scenario)).mostOverflowing).toMatchObject([
    { label: 'Bin B', overflowHours: 5 },
    { label: 'Bin A' },
  ]);
});

describe('period and filters', () => {
  test("splits days in the organisation's time zone", async () => {
    const scenario = await startWithTwoCollections();
    await scenario.supervisor.patch('/organization').send({ timeZone: 'Asia/Tokyo' });
    expect((await getStatistics(scenario)).days).toEqual([
      { date: '2026-03-02', collectionCount: 0, overflowHours: 1 },
      { date: '2026-03-03', collectionCount: 2, overflowHours: 0.5 },
    ]);
  });

  test('a day on which daylight saving time starts lasts 23 hours', async () => {
    const scenario = await startSensorScenario();
    await scenario.supervisor.patch('/organization').send({ timeZone: 'America/New_York' });
    expect(await getStatistics(scenario, { from: '2026-03-08', to: '2026-03-08' })).toMatchObject({
      from: '2026-03-08T05:00:00.000Z',
      to: '2026-03-09T04:00:00.000Z',
    });
  });

  test('measures the time from due from a reading before the period', async () => {
    const statistics = await getStatistics(await startWithTwoCollections(), { from: getTimeAt(200) });
    expect(statistics.medianDueToCollectedHours).toBe(2.5);
  });

  test('covers the last 30 days by default', async () => {
    const statistics = await getStatistics(await startSensorScenario(), { from: undefined, to: undefined });
    expect(statistics).toMatchObject({ from: '2026-02-01T00:00:00.000Z', to: '2026-03-03T00:00:00.000Z' });
  });

  test.each([
    ['trash', 2],
    ['recycling', 0],
  ])('the stream %s has %i collections', async (stream, expectedCount) => {
    expect((await getStatistics(await startWithTwoCollections(), { stream })).collectionCount).toBe(
      expectedCount,
    );
  });

  test('another zone has no collections', async () => {
    const scenario = await startWithTwoCollections();
    expect((await getStatistics(scenario, { teamId: scenario.server.addTeam().id })).collectionCount).toBe(0);
  });

  test.each(['from=2026-03-05&to=2026-03-01', 'from=2001-01-01&to=2026-03-01', 'from=yesterday'])(
    'refuses %s',
    async (query) => {
      const { supervisor } = await startSensorScenario();
      expect((await supervisor.get(`/statistics?${query}`)).status).toBe(422);
    },
  );
});
