import { HOUR_MS, MINUTE_MS, offsetPosition } from '@fillway/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createPhone, renderApp } from '../support/renderApp';
import { CITY_CENTER, createOrganization, type TestOrganization } from '../support/serverOrganization';
import { enterText, pressButton, pressControl } from '../support/userActions';

let organization: TestOrganization;

beforeEach(async () => {
  organization = await createOrganization();
});

function getPastTime(ageMs: number) {
  return new Date(Date.now() - ageMs);
}

function listRowLabels() {
  return screen.queryAllByLabelText(/^Bin /).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function expectRows(expectedLabels: string[]) {
  return waitFor(() => expect(listRowLabels()).toEqual(expectedLabels));
}

test('acceptance check 2: Due lists a container at 85 % and not one at 40 %', async () => {
  await organization.addContainers([
    { label: 'Bin A', fillPct: 85, dueThresholdPct: 80 },
    { label: 'Bin B', fillPct: 40, dueThresholdPct: 80 },
  ]);

  await renderApp(organization);

  await expectRows(['Bin A']);
});

test('acceptance check 3: Due says that nothing needs emptying when all are below threshold', async () => {
  await organization.addContainers([{ fillPct: 79 }, { fillPct: 10 }]);

  await renderApp(organization);

  expect(await screen.findByText('Nothing needs emptying right now.')).toBeOnTheScreen();
});

test('acceptance check 10: with location denied, Due sorts by fill, and Route and Navigate are disabled', async () => {
  await organization.addContainers([
    { label: 'Bin near', fillPct: 82, ...offsetPosition(CITY_CENTER, 100, 0) },
    { label: 'Bin far', fillPct: 97, ...offsetPosition(CITY_CENTER, 900, 0) },
    { label: 'Bin between', fillPct: 90, ...offsetPosition(CITY_CENTER, 500, 0) },
  ]);
  const phone = createPhone(organization);
  phone.location.permissionStatus = 'denied';

  await renderApp(organization, { phone });

  expect(await screen.findByText('Enable location for distances')).toBeOnTheScreen();
  await expectRows(['Bin far', 'Bin between', 'Bin near']);
  expect(screen.getByRole('button', { name: 'Route all' })).toBeDisabled();
  await pressButton(/^Bin far/);
  expect(await screen.findByRole('button', { name: 'Navigate' })).toBeDisabled();
});

describe('rows', () => {
  test('are sorted by distance from the device', async () => {
    await organization.addContainers([
      { label: 'Bin far', fillPct: 97, ...offsetPosition(CITY_CENTER, 900, 0) },
      { label: 'Bin near', fillPct: 82, ...offsetPosition(CITY_CENTER, 100, 0) },
    ]);

    await renderApp(organization);

    await expectRows(['Bin near', 'Bin far']);
  });

  test('read as one sentence', async () => {
    const lastReadingAt = getPastTime(12.2 * MINUTE_MS).toISOString();
    await organization.addContainers([
      {
        label: 'Bin A',
        address: '4 Mill Lane',
        stream: 'recycling',
        fillPct: 85,
        lastReadingAt,
        ...offsetPosition(CITY_CENTER, 350, 0),
      },
    ]);

    await renderApp(organization);

    const name = 'Bin A, 4 Mill Lane, Recycling, Due, 85% full, read 12 min ago, 350 m away.';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('mark a full container whose sensor has timed out', async () => {
    await organization.addContainers([
      { fillPct: 85, lastReadingAt: getPastTime(7 * HOUR_MS).toISOString() },
    ]);

    await renderApp(organization);

    expect(await screen.findByText('Old reading')).toBeOnTheScreen();
  });

  test('do not render again while their own text is unchanged', async () => {
    const [, otherContainer] = await organization.addContainers([
      { label: 'Bin A', fillPct: 85, ...offsetPosition(CITY_CENTER, 2000, 0) },
      { label: 'Bin B', fillPct: 85, ...offsetPosition(CITY_CENTER, 100, 0) },
    ]);
    const { phone, userServices } = await renderApp(organization);
    // Each render of a row creates new props for its text elements.
    const initialProps = (await screen.findByText('2.0 km')).props;

    await phone.location.moveDevice(offsetPosition(CITY_CENTER, 30, 0));
    await organization.postReadings(otherContainer, [{ fillPct: 95 }]);
    await userServices.containers.syncContainers();

    expect(await screen.findByLabelText(/^Bin B.*95% full.*70 m away/)).toBeOnTheScreen();
    expect(Object.is(screen.getByText('2.0 km').props, initialProps)).toBe(true);
  });

  test('include an unconfirmed collection under Check these', async () => {
    const [container] = await organization.addContainers([{ label: 'Bin A', fillPct: 100 }]);
    await organization.addCollection(container, organization.supervisor, getPastTime(HOUR_MS));

    await renderApp(organization);

    expect(await screen.findByRole('heading', { name: 'Check these' })).toBeOnTheScreen();
    await expectRows(['Bin A']);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    const team = await organization.addTeam({ name: 'Harbour' });
    const [, , container] = await organization.addContainers([
      { label: 'Bin A', fillPct: 85, stream: 'recycling' },
      { label: 'Bin B', fillPct: 85, teamId: team.id },
      { label: 'Bin C', fillPct: 85, address: '4 Mill Lane' },
    ]);
    const { client } = await organization.signIn(organization.supervisor);
    await client.post('/alert-rules', {
      name: 'Rodents',
      eventType: 'rodent',
      scopeType: 'all',
      recipients: ['role:collector'],
    });
    await organization.postReadings(container, [{ fillPct: 85, rodentEvent: true }]);
    await renderApp(organization);
  });

  test('select a stream', async () => {
    await pressControl('radio', 'Recycling');

    await expectRows(['Bin A']);
  });

  test.each([
    ['a team zone', 'Harbour', 'Bin B'],
    ['an alert type', 'Rodents', 'Bin C'],
  ])('select %s', async (_filterName, optionName, expectedLabel) => {
    await pressButton('Filters');
    await pressControl('radio', optionName);
    await pressButton('Show 1 container');

    await expectRows([expectedLabel]);
  });

  test('search the address', async () => {
    await pressButton('Search');
    await enterText('Label or address', 'mill');

    await expectRows(['Bin C']);
  });

  test('can be cleared when nothing matches', async () => {
    await pressButton('Search');
    await enterText('Label or address', 'lighthouse');
    await pressButton('Clear filters');

    expect(await screen.findByText('3 containers')).toBeOnTheScreen();
  });
});

test('a search also lists matching containers that are not due', async () => {
  await organization.addContainers([{ label: 'Bin A', fillPct: 40 }]);
  await renderApp(organization);

  await pressButton('Search');
  await enterText('Label or address', 'bin a');

  expect(await screen.findByRole('heading', { name: 'Not due' })).toBeOnTheScreen();
  await expectRows(['Bin A']);
});

describe('updates', () => {
  test('arrive on pull to refresh', async () => {
    await renderApp(organization);
    await organization.addContainers([{ label: 'Bin A', fillPct: 85 }]);

    const [dueRefreshControl] = screen.UNSAFE_getAllByType(RefreshControl);
    fireEvent(dueRefreshControl, 'refresh');

    await expectRows(['Bin A']);
  });

  test('are replaced by the dated cache on an offline start', async () => {
    await organization.addContainers([{ label: 'Bin A', fillPct: 85 }]);
    const { phone } = await renderApp(organization);

    phone.network.setCondition('offline');
    await renderApp(organization, { user: null, phone });

    await expectRows(['Bin A']);
    expect(screen.getByText(/^Last updated \d\d:\d\d/)).toBeOnTheScreen();
  });

  test('can be retried when the first sync fails', async () => {
    await organization.addContainers([{ label: 'Bin A', fillPct: 85 }]);
    const { phone, services } = await renderApp(organization, { user: null });
    await services.session.signIn({ email: organization.collector.email, password: organization.password });
    phone.network.setCondition('unreachable');
    await screen.findByText('This could not be loaded');

    phone.network.setCondition('online');
    await pressButton('Retry');

    await expectRows(['Bin A']);
  });
});

describe('On shift', () => {
  test('starts the location task', async () => {
    const { phone } = await renderApp(organization);
    expect(screen.getByText('Alerts may be delayed')).toBeOnTheScreen();

    await pressControl('switch', 'On shift');

    expect(await screen.findByText('Alerts are live')).toBeOnTheScreen();
    expect(phone.location.isShiftTaskRunning).toBe(true);
  });

  test('stays off and says why when location is denied', async () => {
    const phone = createPhone(organization);
    phone.location.permissionStatus = 'denied';
    await renderApp(organization, { phone });

    await pressControl('switch', 'On shift');

    expect(await screen.findByText('On shift needs access to your location.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'On shift' })).not.toBeChecked();
  });
});
