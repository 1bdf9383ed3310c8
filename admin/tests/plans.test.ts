import { expect } from 'vitest';
import { buildCollection, listItems } from '../../server/tests/support/fieldWork';
import { listStopLabels, startFleetServer } from '../../server/tests/support/fleet';
import { openConsole, test } from './support/browser';
import { expectTexts, getRows } from './support/pageContent';
import { clickButton, fillFields, submitModal } from './support/userActions';

async function startServerWithRoute() {
  const { server, supervisor, disposalSite, addVehicle, addDueContainer, seedReadyPlan } =
    await startFleetServer();
  const pier = addDueContainer('Pier', { address: '1 Quay' });
  const market = addDueContainer('Market', { address: '2 High Street' });
  const planId = seedReadyPlan([[await addVehicle({ name: 'Truck 1' }), [pier, market, disposalSite]]]);
  await supervisor.post(`/plans/${planId}/publish`).expect(200);
  return { server, supervisor, planId, pier };
}

test('adds the containers that are forecast to be due', async () => {
  const { server, addVehicle } = await startFleetServer();
  await addVehicle({ name: 'Truck 1' });
  server.addContainer({ label: 'Fast', fillPct: 60, fillRatePctPerHour: 5 });
  server.addContainer({ label: 'Slow', fillPct: 60, fillRatePctPerHour: 1 });
  const page = await openConsole(server, 'plans');

  await clickButton(page, 'Plan the day');
  await fillFields(page, { 'Also those due within': '8', 'Search time': '0.1' });
  await submitModal(page, 'Start planning');
  await page.getByRole('button', { name: 'Truck 1' }).click();

  await expectTexts(getRows(page, 'Stops of Truck 1').getByRole('link')).toEqual(['Fast']);
});

test('cancels a running plan', async () => {
  const { server, addVehicle, addDueContainer, startPlan, getPlan } = await startFleetServer();
  for (let index = 0; index < 40; index += 1) addDueContainer(`Bin ${index}`, { lat: 42.37 + index / 1000 });
  const planId = await startPlan({ vehicleIds: [(await addVehicle()).id], timeLimitSeconds: 300 });
  const page = await openConsole(server, `plans/${planId}`);

  await clickButton(page, 'Cancel plan');
  await page.getByText('This plan was cancelled').waitFor();

  expect((await getPlan(planId)).status).toBe('cancelled');
});

test("advances a crew's progress when it collects a stop", async () => {
  const { server, pier } = await startServerWithRoute();
  const page = await openConsole(server, 'plans');
  await page.getByText('0 of 2 done').waitFor();

  await (await server.signIn('collector')).post('/collections').send(buildCollection(pier.id));

  await expectTexts(getRows(page, 'Crews')).toEqual(['Truck 1 Cleo Collector 1 of 2 done Market just now']);
});

test('gives a route to another driver', async () => {
  const { server } = await startServerWithRoute();
  const reliefDriver = await server.signIn(server.addUser({ name: 'Rae Relief' }));
  const page = await openConsole(server, 'plans');

  await clickButton(page, 'Reassign the route of Truck 1');
  await page.getByLabel('Driver').selectOption({ label: 'Rae Relief' });
  await submitModal(page, 'Reassign');

  expect(listStopLabels((await reliefDriver.get('/me/route')).body)).toEqual([
    'Pier',
    'Market',
    'Transfer station',
  ]);
});

test('prints a route sheet without the console around it', async () => {
  const { server, planId } = await startServerWithRoute();
  const page = await openConsole(server, `plans/${planId}/sheets`);

  await page.emulateMedia({ media: 'print' });

  await expectTexts(
    page.getByRole('heading').or(page.getByRole('link')).or(page.getByRole('button')),
  ).toEqual(['Truck 1', 'Pier', 'Market']);
});

test('withdraws a route', async () => {
  const { server } = await startServerWithRoute();
  const page = await openConsole(server, 'plans');

  await clickButton(page, 'Withdraw the route of Truck 1');
  await submitModal(page, 'Withdraw');

  expect((await (await server.signIn('collector')).get('/me/route')).body).toBeNull();
});

test('prints no sheet for a withdrawn route', async () => {
  const { server, supervisor, planId } = await startServerWithRoute();
  const [route] = await listItems(supervisor, '/routes');
  await supervisor.delete(`/routes/${route.id}`);

  const page = await openConsole(server, `plans/${planId}/sheets`);

  expect(await page.getByRole('button', { name: 'Print' }).isDisabled()).toBe(true);
});

test('warns that a new plan replaces an unfinished route', async () => {
  const page = await openConsole((await startServerWithRoute()).server, 'plans');

  await clickButton(page, 'Plan the day');

  await expectTexts(page.getByRole('dialog').getByRole('status')).toEqual([
    'Publishing replaces the unfinished work of Truck 1.',
  ]);
});

test('does not preselect a vehicle whose driver is disabled', async () => {
  const { server, supervisor, addVehicle } = await startFleetServer();
  await addVehicle({ name: 'Truck 1' });
  await supervisor.patch(`/users/${server.collector.id}`).send({ isDisabled: true });
  const page = await openConsole(server, 'plans');

  await clickButton(page, 'Plan the day');

  expect(await page.getByRole('checkbox', { name: 'Truck 1' }).isChecked()).toBe(false);
});

test('plans only the containers selected in the table, even one with no reading', async () => {
  const { server, addVehicle, addDueContainer } = await startFleetServer();
  await addVehicle({ name: 'Truck 1' });
  addDueContainer('Market');
  server.addContainer({ label: 'Pier' });
  const page = await openConsole(server, 'containers');

  await page.getByLabel('Select Pier').check();
  await clickButton(page, 'Plan these');
  await submitModal(page, 'Start planning');
  await page.getByRole('button', { name: 'Truck 1' }).click();

  await expectTexts(getRows(page, 'Stops of Truck 1').getByRole('link')).toEqual(['Pier']);
});
