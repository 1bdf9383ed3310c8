import { expect, test } from 'vitest';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

/** An overflow alert for collectors, then a tilt alert for supervisors. */
async function startWithAlerts() {
  const scenario = await startSensorScenario();
  const overflowRule = await scenario.addRule('overflow', { recipients: ['role:collector'] });
  await scenario.addRule('tilt');
  await scenario.reportAt(0, { fillPct: 100 });
  await scenario.reportAt(60, { tiltDeg: 90 });
  const [tiltAlert, overflowAlert] = await scenario.listAlerts();
  return {
    ...scenario,
    overflowRule,
    tiltAlert,
    overflowAlert,
    collector: await scenario.server.signIn('collector'),
  };
}

test('a supervisor sees every alert, newest first', async () => {
  const scenario = await startWithAlerts();
  expect(await scenario.listAlerts()).toMatchObject([{ eventType: 'tilt' }, { eventType: 'overflow' }]);
});

test('a collector sees only the alerts addressed to them', async () => {
  const scenario = await startWithAlerts();
  expect(await scenario.listAlerts(scenario.collector)).toMatchObject([{ eventType: 'overflow' }]);
});

test('a new collector sees only the alerts that were raised after they joined', async () => {
  const scenario = await startWithAlerts();
  const newCollector = await scenario.server.signIn(scenario.server.addUser());
  await scenario.addRule('rodent', { recipients: ['role:collector'] });
  await scenario.reportAt(120, { rodentEvent: true });
  expect(await scenario.listAlerts(newCollector)).toMatchObject([{ eventType: 'rodent' }]);
});

test("a collector cannot mark another user's alert read", async () => {
  const { collector, tiltAlert } = await startWithAlerts();
  expect((await collector.patch(`/alerts/${tiltAlert.id}/read`)).status).toBe(404);
});

test('marking an alert read lowers the unread count', async () => {
  const { supervisor, tiltAlert } = await startWithAlerts();
  await supervisor.patch(`/alerts/${tiltAlert.id}/read`);
  expect((await supervisor.get('/alerts')).body).toMatchObject({
    unreadCount: 1,
    items: [{ read: true }, { read: false }],
  });
});

test('an alert that one user has read stays unread for another', async () => {
  const scenario = await startWithAlerts();
  await scenario.supervisor.patch(`/alerts/${scenario.overflowAlert.id}/read`);
  expect(await scenario.listAlerts(scenario.collector)).toMatchObject([{ read: false }]);
});

test('marking all read leaves later alerts unread', async () => {
  const scenario = await startWithAlerts();
  await scenario.supervisor.post('/alerts/read-all').expect(204);
  await scenario.addRule('rodent');
  await scenario.reportAt(120, { rodentEvent: true });
  expect((await scenario.supervisor.get('/alerts')).body).toMatchObject({
    unreadCount: 1,
    items: [{ read: false }, { read: true }, { read: true }],
  });
});

test('filters by event type', async () => {
  const { supervisor } = await startWithAlerts();
  expect((await supervisor.get('/alerts?eventType=overflow')).body.items).toMatchObject([
    { eventType: 'overflow' },
  ]);
});

test('continues after a cursor', async () => {
  const { supervisor } = await startWithAlerts();
  const { nextCursor: cursor } = (await supervisor.get('/alerts?limit=1')).body;
  expect((await supervisor.get('/alerts').query({ cursor })).body).toMatchObject({
    items: [{ eventType: 'overflow' }],
    nextCursor: null,
  });
});

test('keeps the alerts of a deleted rule', async () => {
  const scenario = await startWithAlerts();
  await scenario.supervisor.delete(`/alert-rules/${scenario.overflowRule.id}`).expect(204);
  expect(await scenario.listAlerts()).toHaveLength(2);
});

test('the unread count stops at 100', async () => {
  const scenario = await startSensorScenario();
  await scenario.addRule('overflow');
  const containers = Array.from({ length: 101 }, () => scenario.server.addContainer());
  await scenario.postReadings(
    containers.map(({ externalId }) => ({ externalId, at: getTimeAt(0), fillPct: 100 })),
  );
  expect((await scenario.supervisor.get('/alerts')).body.unreadCount).toBe(100);
});

test('a filter by event type shows a collector no alert that is addressed to others', async () => {
  const { collector } = await startWithAlerts();
  expect((await collector.get('/alerts?eventType=tilt')).body.items).toEqual([]);
});
