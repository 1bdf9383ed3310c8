import { expect } from 'vitest';
import { listItems } from '../../server/tests/support/fieldWork';
import { TEST_START_TIME } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { startServerWithContainer } from './support/containerServer';
import { expectTexts, getRows, waitUntilLive } from './support/pageContent';
import { chooseComboboxOption, clickButton, fillFields, submitModal } from './support/userActions';

const OVERFLOW_RULE = {
  name: 'Spills',
  eventType: 'overflow',
  scopeType: 'all',
  recipients: ['role:collector'],
};
const FULL_READINGS = { items: [{ externalId: 'A', at: TEST_START_TIME, fillPct: 100 }] };

test('shows a new alert without a reload, even one addressed to others', async () => {
  const { server, supervisor } = await startServerWithContainer();
  await supervisor.post('/alert-rules').send(OVERFLOW_RULE);
  const page = await openConsole(server, 'alerts');
  await page.getByText('No alerts').waitFor();
  await waitUntilLive(page);

  await supervisor.post('/ingest/readings').send(FULL_READINGS);

  await expectTexts(getRows(page, 'Alerts')).toEqual(['Overflow: 100% Rule: Spills Pier 100% just now New']);
});

test('marks all alerts read', async () => {
  const { server, supervisor } = await startServerWithContainer();
  await supervisor.post('/alert-rules').send(OVERFLOW_RULE);
  await supervisor.post('/ingest/readings').send(FULL_READINGS);
  const page = await openConsole(server, 'alerts');

  await clickButton(page, 'Mark all read');

  await expectTexts(getRows(page, 'Alerts')).toEqual(['Overflow: 100% Rule: Spills Pier 100% just now']);
});

test('creates a rule for one container', async () => {
  const { server } = await startServerWithContainer();
  const page = await openConsole(server, 'alerts/rules');

  await clickButton(page, 'New rule');
  await page.getByLabel('Event').selectOption('Tipped over');
  await fillFields(page, { Name: 'Storm watch', Threshold: '30' });
  await page.getByLabel('Applies to').selectOption('One container');
  await chooseComboboxOption(page, 'Container', 'Pier');
  await submitModal(page);

  await expectTexts(getRows(page, 'Alert rules')).toEqual([
    'Storm watch Tipped over, from 30° Pier Supervisors',
  ]);
});

test('keeps a threshold that is typed again for another event', async () => {
  const { server, supervisor } = await startServerWithContainer();
  await supervisor.post('/alert-rules').send({ ...OVERFLOW_RULE, eventType: 'tilt', threshold: 30 });
  const page = await openConsole(server, 'alerts/rules');

  await clickButton(page, 'Edit Spills');
  await page.getByLabel('Event').selectOption('High fill level');
  await fillFields(page, { Threshold: '30' });
  await submitModal(page);

  expect(await listItems(supervisor, '/alert-rules')).toMatchObject([
    { eventType: 'fill_above', threshold: 30 },
  ]);
});

test('describes the threshold of a battery rule as an upper bound', async () => {
  const { server, supervisor } = await startServerWithContainer();
  await supervisor.post('/alert-rules').send({ ...OVERFLOW_RULE, name: 'Cells', eventType: 'low_battery' });

  const page = await openConsole(server, 'alerts/rules');

  await expectTexts(page.getByRole('cell').first()).toEqual(['Cells Low battery, 20% or less']);
});
