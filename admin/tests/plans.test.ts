import { expect, test } from 'vitest';
import { buildCollection } from '../../server/tests/support/fieldWork';
import { listStopLabels, startFleetServer } from '../../server/tests/support/fleet';
import { clickButton, expectTexts, fillFields, getRows, openConsole, submitModal } from './support/browser';

async function startServerWithRoute() {
  const { server, supervisor, disposalSite, addVehicle, addDueContainer, seedReadyPlan } =
    await startFleetServer();
  const pier = addDueContainer('Pier', { address: '1 Quay' });
  const market = addDueContainer('Market', { address: '2 High Street' });
  const planId = seedReadyPlan([[await addVehicle({ name: 'Truck 1' }), [pier, market, disposalSite]]]);
  await supervisor.post(`/plans/${planId}/publish`).expect(200);
  return { server, planId, pier };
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

test('cancels a plan', async () => {
  const { server, addVehicle, addDueContainer, seedReadyPlan, getPlan } = await startFleetServer();
  const planId = seedReadyPlan([[await addVehicle(), [addDueContainer('Pier')]]]);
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
