import { describe, expect, test } from 'vitest';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

async function startWithRule(eventType: string, overrides: object = {}) {
  const scenario = await startSensorScenario();
  return { ...scenario, rule: await scenario.addRule(eventType, overrides) };
}

describe('level rules', () => {
  test.each([
    {
      title: '100 % ten times',
      eventType: 'overflow',
      fills: Array(10).fill(100),
      intervalMinutes: 60,
      expectedCount: 1,
    },
    {
      title: '79, 81, 79, 81',
      eventType: 'fill_above',
      fills: [79, 81, 79, 81],
      intervalMinutes: 120,
      expectedCount: 1,
    },
    {
      title: '100, 10, 100 an hour apart',
      eventType: 'overflow',
      fills: [100, 10, 100],
      intervalMinutes: 60,
      expectedCount: 1,
    },
    {
      title: '100, 0, 100 a day apart',
      eventType: 'overflow',
      fills: [100, 0, 100],
      intervalMinutes: 1440,
      expectedCount: 2,
    },
    {
      title: '80, 70, 80 at 90 minutes',
      eventType: 'fill_above',
      fills: [80, 70, 80],
      intervalMinutes: 90,
      expectedCount: 2,
    },
    {
      title: '80, 70, 80 at 89 minutes',
      eventType: 'fill_above',
      fills: [80, 70, 80],
      intervalMinutes: 89,
      expectedCount: 1,
    },
    {
      title: '80, 71, 80 at 90 minutes',
      eventType: 'fill_above',
      fills: [80, 71, 80],
      intervalMinutes: 90,
      expectedCount: 1,
    },
    {
      title: 'two separate low hours',
      eventType: 'fill_above',
      fills: [80, 10, 75, 10, 80],
      intervalMinutes: 60,
      expectedCount: 1,
    },
    {
      title: 'two consecutive low hours',
      eventType: 'fill_above',
      fills: [80, 10, 10, 80],
      intervalMinutes: 60,
      expectedCount: 2,
    },
  ])(
    '$title gives $expectedCount $eventType alerts',
    async ({ eventType, fills, intervalMinutes, expectedCount }) => {
      const scenario = await startWithRule(eventType);
      await scenario.reportFills(fills, intervalMinutes);
      expect(await scenario.listAlerts()).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['fill_above', 'fillPct', 79, 80],
    ['overflow', 'fillPct', 99, 100],
    ['tilt', 'tiltDeg', 44, 45],
    ['high_temperature', 'temperatureC', 69, 70],
    ['low_battery', 'batteryPct', 21, 20],
  ])(
    '%s ignores a %s of %i and fires at %i by default',
    async (eventType, field, ignoredValue, firingValue) => {
      const scenario = await startWithRule(eventType);
      await scenario.reportAt(0, { [field]: ignoredValue });
      await scenario.reportAt(60, { [field]: firingValue });
      expect(await scenario.listAlerts()).toMatchObject([
        { eventType, value: firingValue, at: getTimeAt(60) },
      ]);
    },
  );

  test("a rule's threshold replaces the container's", async () => {
    const scenario = await startWithRule('fill_above', { threshold: 50 });
    await scenario.reportFills([49, 50]);
    expect(await scenario.listAlerts()).toMatchObject([{ value: 50 }]);
  });

  test('the alert for a bag under the sensor shows the present fill level', async () => {
    const scenario = await startWithRule('overflow');
    await scenario.reportFills([20, 100, 22]);
    expect(await scenario.listAlerts()).toMatchObject([{ value: 100, currentFillPct: 22 }]);
  });

  test('a confirmed collection clears the rule at once', async () => {
    const scenario = await startWithRule('overflow');
    await scenario.reportAt(0, { fillPct: 100 });
    await scenario.collectAt(5);
    await scenario.reportAt(10, { fillPct: 0 });
    await scenario.reportAt(20, { fillPct: 100 });
    expect(await scenario.listAlerts()).toHaveLength(2);
  });

  test('an edited rule fires on the next matching reading', async () => {
    const scenario = await startWithRule('overflow');
    await scenario.reportAt(0, { fillPct: 100 });
    await scenario.supervisor.patch(`/alert-rules/${scenario.rule.id}`).send({ name: 'Renamed' });
    await scenario.reportAt(60, { fillPct: 100 });
    expect(await scenario.listAlerts()).toMatchObject([{ ruleName: 'Renamed' }, { ruleName: 'overflow' }]);
  });

  test('an active rule appears on the container', async () => {
    const scenario = await startWithRule('tilt');
    await scenario.reportAt(0, { tiltDeg: 80 });
    expect((await scenario.getContainer()).activeAlerts).toEqual([{ eventType: 'tilt', at: getTimeAt(0) }]);
  });

  test('a disabled rule does not fire', async () => {
    const scenario = await startWithRule('overflow', { enabled: false });
    await scenario.reportFills([100]);
    expect(await scenario.listAlerts()).toEqual([]);
  });

  test('a delayed reading fires no level rule', async () => {
    const scenario = await startWithRule('fill_above');
    await scenario.reportAt(0, { fillPct: 10 });
    await scenario.reportLate(-60, { fillPct: 95 });
    expect(await scenario.listAlerts()).toEqual([]);
  });

  test('a negative temperature byte is no fire', async () => {
    const scenario = await startWithRule('high_temperature');
    await scenario.reportAt(0, { fillPct: 10, temperatureC: 250 });
    expect(await scenario.listAlerts()).toEqual([]);
  });

  test('the same reading posted 20 times at once gives one alert', async () => {
    const scenario = await startWithRule('overflow');
    const results = await Promise.all(
      Array.from({ length: 20 }, () => scenario.reportAt(0, { fillPct: 100 })),
    );
    expect(results.filter(({ acceptedCount }) => acceptedCount === 1)).toHaveLength(1);
    expect(await scenario.listAlerts()).toHaveLength(1);
  });

  test('a restart repeats no alert of 200 overflowing containers', async () => {
    const scenario = await startWithRule('overflow');
    const containers = Array.from({ length: 200 }, () => scenario.server.addContainer());
    await scenario.postReadings(
      containers.map(({ externalId }) => ({ externalId, at: getTimeAt(-60), fillPct: 100 })),
    );
    await scenario.server.restart();
    await scenario.postReadings(
      containers.map(({ externalId }) => ({ externalId, at: getTimeAt(0), fillPct: 100 })),
    );
    expect(await scenario.listAlerts()).toHaveLength(200);
  });
});

describe('fill_spike', () => {
  test.each([
    { fills: [20, 55], intervalMinutes: 3600.4 / 60, expectedValues: [35] },
    { fills: [20, 55], intervalMinutes: 61, expectedValues: [] },
    { fills: [20, 49], intervalMinutes: 10, expectedValues: [] },
    { fills: [0, 15, 30], intervalMinutes: 20, expectedValues: [30] },
    { fills: [20, 55, 60], intervalMinutes: 10, expectedValues: [35] },
    { fills: [20, 55, 95], intervalMinutes: 10, expectedValues: [40, 35] },
  ])(
    '$fills at $intervalMinutes minutes gives the spikes $expectedValues',
    async ({ fills, intervalMinutes, expectedValues }) => {
      const scenario = await startWithRule('fill_spike');
      await scenario.reportFills(fills, intervalMinutes);
      expect((await scenario.listAlerts()).map(({ value }) => value)).toEqual(expectedValues);
    },
  );
});

describe('rodent', () => {
  test.each([
    [1439, 1],
    [1440, 2],
  ])('two events %i minutes apart give %i alerts', async (minutes, expectedCount) => {
    const scenario = await startWithRule('rodent');
    await scenario.reportAt(0, { rodentEvent: true });
    await scenario.reportAt(minutes, { rodentEvent: true });
    expect(await scenario.listAlerts()).toHaveLength(expectedCount);
  });

  test('a delayed event still alerts', async () => {
    const scenario = await startWithRule('rodent');
    await scenario.reportAt(0, { fillPct: 10 });
    await scenario.reportLate(-60, { fillPct: 10, rodentEvent: true });
    expect(await scenario.listAlerts()).toMatchObject([{ at: getTimeAt(-60) }]);
  });
});

describe('scopes', () => {
  test.each(['team', 'container'])('a rule with a %s scope fires only inside it', async (scopeType) => {
    const scenario = await startSensorScenario();
    const team = scenario.server.addTeam();
    const inScope = scenario.server.addContainer({ externalId: 'B', teamId: team.id });
    await scenario.addRule('overflow', { scopeType, scopeId: scopeType === 'team' ? team.id : inScope.id });
    await scenario.postReadings(
      ['A', 'B'].map((externalId) => ({ externalId, at: getTimeAt(0), fillPct: 100 })),
    );
    expect(await scenario.listAlerts()).toMatchObject([{ containerId: inScope.id }]);
  });
});
