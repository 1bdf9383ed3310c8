import { offsetPosition } from '@fillway/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { CITY_CENTER, createOrganization } from '../support/serverOrganization';
import { openTab, pressButton, pressControl, pressSheetButton } from '../support/userActions';

const THREE_CONTAINERS = [
  { label: 'Bin A', fillPct: 40, lat: 42.36 },
  { label: 'Bin B', fillPct: 85, lat: 42.37, stream: 'recycling' },
  { label: 'Bin C', fillPct: 100, lat: 42.38 },
];

async function openMap(seeds: object[], options?: Parameters<typeof renderApp>[1]) {
  const organization = await createOrganization();
  await organization.addContainers(seeds);
  await renderApp(organization, options);
  await openTab('Map');
}

test('a pin opens its container', async () => {
  await openMap(THREE_CONTAINERS);

  await pressButton('Bin B, Due');

  expect(await screen.findByRole('heading', { name: 'Bin B' })).toBeOnTheScreen();
});

test('the summary strip counts only the visible area', async () => {
  await openMap(THREE_CONTAINERS);
  await screen.findByText('3 containers in view');

  fireEvent(screen.getByTestId('map'), 'boundsChange', {
    south: 42.365,
    north: 42.39,
    west: -71.12,
    east: -71.1,
  });

  await screen.findByText('2 containers in view');
  expect(screen.getAllByRole('checkbox').map((tile) => tile.props.accessibilityLabel)).toEqual([
    'Overflow: 1',
    'Due: 1',
    'OK: 0',
    'Offline: 0',
    'Trash: 1',
    'Recycling: 1',
  ]);
});

test('a summary tile limits the pins to its containers', async () => {
  await openMap(THREE_CONTAINERS);

  await pressControl('checkbox', 'Overflow: 1');

  await waitFor(() => expect(screen.getByTestId('map-marker')).toHaveAccessibleName('Bin C, Overflow'));
});

test('a tap on a cluster zooms in until its pins separate', async () => {
  await openMap([...THREE_CONTAINERS, { label: 'Bin D', fillPct: 10, lat: 42.3705 }]);

  await pressButton('2 containers, most urgent: Due');

  expect(await screen.findByLabelText('Bin D, OK')).toBeOnTheScreen();
});

test('containers at one position are offered in a list', async () => {
  await openMap([{ label: 'Bin A' }, { label: 'Bin B' }]);

  await pressButton(/^2 containers/);
  await pressSheetButton(/Bin B/);

  expect(await screen.findByRole('heading', { name: 'Bin B' })).toBeOnTheScreen();
});

test('mounts at most 200 markers', async () => {
  const seeds = Array.from({ length: 900 }, (_, index) =>
    offsetPosition(CITY_CENTER, 100 * Math.floor(index / 30), 100 * (index % 30)),
  );

  await openMap(seeds);

  await screen.findByText('900 containers in view');
  expect(screen.getAllByTestId('map-marker').length).toBeLessThanOrEqual(200);
});

test('without a map key it says so and still counts the containers', async () => {
  await openMap(THREE_CONTAINERS, { views: { MapView: null } });

  expect(await screen.findByText('The map is not set up')).toBeVisible();
  expect(screen.getByLabelText('Trash: 2')).toBeVisible();
});
