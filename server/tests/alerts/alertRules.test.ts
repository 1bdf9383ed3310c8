import { expect, test } from 'vitest';
import { createDefaultAlertRules } from '../../src/services/alertRuleService';
import { startSensorScenario } from '../support/sensorScenario';

const RULE = {
  name: 'Nearly full',
  eventType: 'fill_above',
  threshold: 70,
  scopeType: 'all',
  recipients: ['container_team'],
};

test('the default rules address each event type', async () => {
  const { server, supervisor } = await startSensorScenario();
  createDefaultAlertRules(server.database, server.orgId);
  const { items } = (await supervisor.get('/alert-rules')).body;
  expect(Object.fromEntries(items.map(({ eventType, recipients }) => [eventType, recipients]))).toEqual({
    fill_above: ['container_team'],
    overflow: ['container_team', 'role:supervisor'],
    high_temperature: ['container_team', 'role:supervisor'],
    fill_spike: ['role:supervisor'],
    tilt: ['role:supervisor'],
    rodent: ['role:supervisor'],
    sensor_offline: ['role:supervisor'],
    low_battery: ['role:supervisor'],
  });
});

test.each([
  ['threshold', { threshold: 19 }],
  ['threshold', { threshold: 101 }],
  ['scopeId', { scopeType: 'team' }],
  ['recipients', { recipients: [] }],
  ['recipients.0', { recipients: ['everyone'] }],
])('names %s as the cause when refusing %j', async (field, overrides) => {
  const { supervisor } = await startSensorScenario();
  const response = await supervisor.post('/alert-rules').send({ ...RULE, ...overrides });
  expect(response).toMatchObject({ status: 422, body: { error: { details: { field } } } });
});

test('a change keeps the fields that it omits', async () => {
  const scenario = await startSensorScenario();
  const { id } = await scenario.addRule('fill_above', RULE);
  const { body } = await scenario.supervisor.patch(`/alert-rules/${id}`).send({ enabled: false });
  expect(body).toMatchObject({ ...RULE, enabled: false });
});

test('changing the event type resets the threshold', async () => {
  const scenario = await startSensorScenario();
  const { id } = await scenario.addRule('fill_above', RULE);
  const { body } = await scenario.supervisor.patch(`/alert-rules/${id}`).send({ eventType: 'tilt' });
  expect(body).toMatchObject({ eventType: 'tilt', threshold: null });
});
