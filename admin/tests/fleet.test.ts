import { expect } from 'vitest';
import { startFleetServer } from '../../server/tests/support/fleet';
import { startTestServer } from '../../server/tests/support/testServer';
import { openConsole, test } from './support/browser';
import { expectTexts, getRows } from './support/pageContent';
import { clickButton, fillFields, submitModal } from './support/userActions';

test('shows an edited vehicle in the list', async () => {
  const { server, addVehicle } = await startFleetServer();
  await addVehicle({ name: 'Truck 1' });
  const page = await openConsole(server, 'vehicles');

  await clickButton(page, 'Edit Truck 1');
  await fillFields(page, { Capacity: '9000', Compaction: '2.5', Shift: '450' });
  await submitModal(page);

  await expectTexts(getRows(page, 'Vehicles')).toEqual([
    'Truck 1 Cleo Collector Trash Yard 9,000 L 2.5 : 1 7 h 30 min',
  ]);
});

test('shows each validation error beside its field', async () => {
  const page = await openConsole((await startFleetServer()).server, 'vehicles');
  await clickButton(page, 'Add vehicle');

  await fillFields(page, { Capacity: '1.5', Shift: '2000' });
  await clickButton(page, 'Save');

  await expectTexts(page.locator('.field:has([aria-invalid=true])')).toEqual([
    'Name This is required',
    'Capacity litres Enter a whole number',
    'Shift minutes Enter 1440 or less',
  ]);
});

test('renames a vehicle whose driver is disabled', async () => {
  const { server, supervisor, addVehicle } = await startFleetServer();
  await addVehicle({ name: 'Truck 1' });
  await supervisor.patch(`/users/${server.collector.id}`).send({ isDisabled: true });
  const page = await openConsole(server, 'vehicles');

  await clickButton(page, 'Edit Truck 1');
  await fillFields(page, { Name: 'Spare' });
  await submitModal(page);

  await expectTexts(page.getByRole('cell').first()).toEqual(['Spare Cleo Collector (disabled)']);
});

test("stores a site's coordinates that are typed key by key", async () => {
  const server = await startTestServer();
  const page = await openConsole(server, 'sites');

  await clickButton(page, 'Add site');
  await fillFields(page, { Name: 'Yard' });
  await page.getByLabel('Latitude').pressSequentially('51.05');
  await page.getByLabel('Longitude').pressSequentially('-0.012');
  await submitModal(page);

  const sites = await (await server.signIn('supervisor')).get('/sites');
  expect(sites.body.items).toMatchObject([{ name: 'Yard', kind: 'depot', lat: 51.05, lng: -0.012 }]);
});
