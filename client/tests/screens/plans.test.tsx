import { randomUUID } from 'node:crypto';
import { offsetPosition, type Container } from '@fillway/core';
import { screen, waitFor } from '@testing-library/react-native';
import type { UserApi } from '../../src/api/userApi';
import { renderApp } from '../support/renderApp';
import { CITY_CENTER, createOrganization, type TestOrganization } from '../support/serverOrganization';
import { answerDialog, pressButton, pressControl, pressSheetButton } from '../support/userActions';

let organization: TestOrganization;
let supervisorApi: UserApi;
let containers: Container[];
let vehicleIds: string[];

beforeEach(async () => {
  organization = await createOrganization();
  containers = await organization.addContainers([
    { label: 'Bin A', fillPct: 90, ...offsetPosition(CITY_CENTER, 300, 0) },
    { label: 'Bin B', fillPct: 90, ...offsetPosition(CITY_CENTER, 600, 0) },
    { label: 'Bin C', fillPct: 90, stream: 'recycling' },
  ]);
  const { api, client } = await organization.signIn(organization.supervisor);
  const depot = await client.post('/sites', { name: 'Yard', kind: 'depot', ...CITY_CENTER });
  await client.post('/sites', { name: 'Landfill', kind: 'disposal', ...CITY_CENTER });
  const vehicle = { stream: 'trash', capacityL: 12_000, shiftMinutes: 480, depotSiteId: depot.data.id };
  const truck = await client.post('/vehicles', {
    ...vehicle,
    name: 'Truck 1',
    driverUserId: organization.collector.id,
  });
  supervisorApi = api;
  vehicleIds = [truck.data.id];
});

async function openPlans() {
  await renderApp(organization, { user: organization.supervisor });
  await pressButton('Plans');
}

async function addReadyPlan() {
  const { id } = await supervisorApi.createPlan({ vehicleIds, timeLimitSeconds: 0.05 });
  await waitFor(async () => expect((await supervisorApi.getPlan(id)).status).toBe('ready'));
  return id;
}

test('a plan made and published on the phone reaches the driver', async () => {
  await openPlans();

  await pressButton('Plan the day');
  await pressButton('Plan for 1 vehicle');
  await pressButton('Publish');
  await answerDialog('Publish');
  await screen.findByText('Routes sent to the drivers');

  const { api } = await organization.signIn(organization.collector);
  expect(await api.getOwnPublishedRoute()).toMatchObject({ vehicleName: 'Truck 1' });
});

test('planning needs at least one vehicle', async () => {
  await openPlans();
  await pressButton('Plan the day');

  await pressControl('checkbox', /Truck 1/);

  expect(await screen.findByRole('button', { name: 'Choose a vehicle' })).toBeDisabled();
});

test('a ready plan shows its estimate, its load and its unassigned containers', async () => {
  await addReadyPlan();
  await openPlans();

  await pressButton(/Ready to publish/);

  expect(await screen.findByText('Estimated driving time')).toBeOnTheScreen();
  expect(screen.getByText('432 L / 12,000 L')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Bin C/ })).toHaveTextContent(
    /No chosen vehicle takes its stream/,
  );
});

test('a running plan can be cancelled', async () => {
  await supervisorApi.createPlan({ vehicleIds, timeLimitSeconds: 60 });
  await openPlans();
  await pressButton(/Planning/);

  await pressButton('Cancel planning');

  expect(await screen.findByText('Planning was cancelled')).toBeOnTheScreen();
});

describe('a published route', () => {
  beforeEach(async () => {
    await supervisorApi.publishPlan(await addReadyPlan());
  });

  test('counts a skipped stop in its progress and shows the reason', async () => {
    const { api } = await organization.signIn(organization.collector);
    await api.createSkip({
      id: randomUUID(),
      containerId: containers[0].id,
      at: new Date().toISOString(),
      reason: 'blocked',
      note: null,
    });

    await openPlans();

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
    expect(await screen.findByText('Blocked · Bin A')).toBeOnTheScreen();
  });

  test('keeps its vehicle out of the default selection for a new plan', async () => {
    await openPlans();
    await screen.findByText('Crews today');

    await pressButton('Plan the day');

    expect(await screen.findByRole('checkbox', { name: /Truck 1/ })).not.toBeChecked();
  });

  test('can be given to another driver', async () => {
    await organization.addUser({ name: 'Aisha Bello' });
    await openPlans();
    await pressButton(/Truck 1/);

    await pressButton('Change driver');
    await pressButton(/Aisha Bello/);

    expect(await screen.findByText('Aisha Bello · Trash')).toBeOnTheScreen();
  });

  test('can be withdrawn', async () => {
    await openPlans();
    await pressButton(/Truck 1/);

    await pressSheetButton('Withdraw');
    await answerDialog('Withdraw');

    await screen.findByText('Route withdrawn');
    expect(await supervisorApi.listPublishedRoutes()).toEqual([]);
  });
});
