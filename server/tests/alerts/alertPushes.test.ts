import { expect, test } from 'vitest';
import { commitReadingBatches } from '../../src/services/readingService';
import { connectPush } from '../support/pushClient';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

function buildReadings({ server }, containerCount: number, values: object) {
  return Array.from({ length: containerCount }, () => ({
    externalId: server.addContainer().externalId,
    at: getTimeAt(0),
    ...values,
  }));
}

async function listNotificationTypes(scenario) {
  return (await scenario.listNotifications()).map(({ type }) => type);
}

test('an alert reaches a recipient over the push socket', async () => {
  const scenario = await startSensorScenario();
  await scenario.addRule('overflow');
  const push = await connectPush(scenario.server, scenario.supervisor.token);
  await scenario.reportFills([100]);
  expect(await push.waitForNotifications()).toMatchObject([
    { type: 'alert', data: { containerLabel: 'Bin A', eventType: 'overflow', value: 100 } },
  ]);
});

test('one reading gives one push, for its most urgent alert', async () => {
  const scenario = await startSensorScenario();
  for (const eventType of ['fill_above', 'overflow', 'rodent']) await scenario.addRule(eventType);
  await scenario.reportAt(0, { fillPct: 100, rodentEvent: true });
  expect(await scenario.listNotifications()).toMatchObject([{ data: { eventType: 'overflow' } }]);
});

test.each([
  [5, ['alert', 'alert', 'alert', 'alert', 'alert']],
  [6, ['alert_summary']],
])('%i alerts from one request give the pushes %j', async (alertCount, expectedTypes) => {
  const scenario = await startSensorScenario();
  await scenario.addRule('overflow');
  await scenario.postReadings(buildReadings(scenario, alertCount, { fillPct: 100 }));
  expect(await listNotificationTypes(scenario)).toEqual(expectedTypes);
});

test('a fire is never folded into a summary', async () => {
  const scenario = await startSensorScenario();
  await scenario.addRule('overflow');
  await scenario.addRule('high_temperature');
  await scenario.postReadings([
    ...buildReadings(scenario, 6, { fillPct: 100 }),
    ...buildReadings(scenario, 1, { fillPct: 100, temperatureC: 90 }),
  ]);
  expect(await scenario.listNotifications()).toMatchObject([
    { data: { eventType: 'high_temperature' } },
    { data: { alertCount: 6 } },
  ]);
});

test.each([
  [360, ['alert']],
  [361, []],
])(
  'the alert of a reading that is %i minutes late gives the pushes %j',
  async (delayMinutes, expectedTypes) => {
    const scenario = await startSensorScenario();
    await scenario.addRule('overflow');
    await scenario.reportLate(-delayMinutes, { fillPct: 100 });
    expect(await scenario.listAlerts()).toHaveLength(1);
    expect(await listNotificationTypes(scenario)).toEqual(expectedTypes);
  },
);

test.each([
  ['container_team', 1, 0],
  ['role:collector', 1, 1],
  ['team:other', 0, 1],
  ['role:supervisor', 0, 0],
])(
  "recipient %s gives %i pushes in the container's team and %i in another",
  async (recipient, ...expectedCounts) => {
    const scenario = await startSensorScenario();
    const { server } = scenario;
    const otherCollector = server.addUser({ teamIds: [server.addTeam({ id: 'other' }).id] });
    await scenario.addRule('overflow', { recipients: [recipient] });
    await scenario.reportFills([100]);

    const counts = [];
    for (const user of [server.collector, otherCollector])
      counts.push((await scenario.listNotifications(await server.signIn(user))).length);
    expect(counts).toEqual(expectedCounts);
  },
);

function buildMessage({ server }, values: object) {
  return {
    rowNumber: 1,
    externalId: server.addContainer().externalId,
    atMs: Date.parse(getTimeAt(0)),
    ...values,
  };
}

test('a fire is pushed before the next batch of an upload is stored', async () => {
  const scenario = await startSensorScenario();
  const { context, database, orgId } = scenario.server;
  await scenario.addRule('high_temperature');
  let notificationCount = 0;
  function* generateBatches() {
    yield [buildMessage(scenario, { temperatureC: 90 })];
    notificationCount = database.prepare('SELECT count(*) FROM notifications').pluck().get();
  }

  await commitReadingBatches(context, orgId, generateBatches());

  expect(notificationCount).toBe(1);
});

test('an upload that fails pushes the alerts of its committed batches only', async () => {
  const scenario = await startSensorScenario();
  const { context, orgId } = scenario.server;
  await scenario.addRule('overflow');
  await scenario.addRule('rodent');
  const batches = [
    [buildMessage(scenario, { fillPct: 100 })],
    [buildMessage(scenario, { rodentEvent: true }), buildMessage(scenario, { fillPct: 50, atMs: 0.5 })],
  ];

  await expect(commitReadingBatches(context, orgId, batches)).rejects.toThrow('readings.at_ms');

  expect(await scenario.listNotifications()).toMatchObject([{ data: { eventType: 'overflow' } }]);
});
