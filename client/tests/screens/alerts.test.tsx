import { MINUTE_MS, type Container } from '@fillway/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { UserApi } from '../../src/api/userApi';
import { createPhone, renderApp } from '../support/renderApp';
import { createOrganization, type TestOrganization } from '../support/serverOrganization';
import {
  answerDialog,
  enterText,
  openTab,
  pressButton,
  pressControl,
  pressSheetButton,
} from '../support/userActions';

let organization: TestOrganization;
let supervisorApi: UserApi;
let container: Container;

beforeEach(async () => {
  organization = await createOrganization();
  supervisorApi = (await organization.signIn(organization.supervisor)).api;
  [container] = await organization.addContainers([{ label: 'Bin A' }]);
});

function addOverflowRule() {
  return supervisorApi.createAlertRule({
    name: 'Spills',
    eventType: 'overflow',
    scopeType: 'all',
    recipients: ['role:collector'],
  });
}

async function addOverflowAlert() {
  await addOverflowRule();
  await organization.postReadings(container, [
    { fillPct: 100, at: new Date(Date.now() - 5 * MINUTE_MS).toISOString() },
  ]);
}

async function openRules(phone = createPhone(organization)) {
  await renderApp(organization, { user: organization.supervisor, phone });
  await openTab('Alerts');
  await pressButton('Alert rules');
  return phone;
}

async function saveRule() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Alert rules' });
}

test('acceptance check 9: an overflow rule for Team 1 gives an alert in the feed and a push', async () => {
  const team = await organization.addTeam({ name: 'Team 1' });
  const [teamContainer] = await organization.addContainers([{ label: 'Bin B', teamId: team.id }]);
  const phone = createPhone(organization, { hasRealPush: true });
  const subscription = new Promise((resolve) => phone.push.onMessage(resolve));
  await openRules(phone);
  await subscription;

  await pressButton('New rule');
  await enterText('Name', 'Team 1 overflow');
  await pressControl('radio', 'Overflow');
  await pressControl('radio', 'Team zone');
  await pressControl('radio', 'Team 1');
  await saveRule();
  await pressButton('Back');
  await organization.postReadings(teamContainer, [{ fillPct: 100 }]);

  expect(await screen.findByRole('button', { name: /^Unread, Overflow, 100%, Bin B/ })).toBeOnTheScreen();
  expect(phone.notifications.shownNotifications).toMatchObject([
    { channel: 'alerts', target: { screen: 'container', containerId: teamContainer.id } },
  ]);
});

describe('Alerts', () => {
  test('a row shows the present fill level beside the alerted one', async () => {
    await addOverflowAlert();
    await organization.postReadings(container, [{ fillPct: 22 }]);
    await renderApp(organization);

    await openTab('Alerts');

    expect(await screen.findByText('Overflow · 100%')).toBeVisible();
    expect(screen.getByText('Now 22% full')).toBeVisible();
  });

  test('opening the container of an alert marks the alert read', async () => {
    await addOverflowAlert();
    await renderApp(organization);
    await openTab('Alerts');

    await pressButton(/^Unread, Overflow/);
    await screen.findByRole('heading', { name: 'Bin A' });
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Overflow, 100%/)).toBeOnTheScreen();
  });

  test('Mark all read clears the unread count', async () => {
    await addOverflowAlert();
    await renderApp(organization);
    await openTab('Alerts');
    await screen.findByText('1 unread');

    await pressButton('Mark all read');

    await waitFor(() => expect(screen.queryByText('1 unread')).toBeNull());
  });

  test('a cold start with no network shows the cached feed', async () => {
    await addOverflowAlert();
    const { phone } = await renderApp(organization);
    await screen.findByLabelText('Alerts, 1 unread');
    phone.network.setCondition('offline');

    await renderApp(organization, { user: null, phone });
    await openTab('Alerts');

    expect(await screen.findByText('Overflow · 100%')).toBeVisible();
    expect(screen.getByText(/^Last updated/)).toBeVisible();
  });
});

describe('Alert rules', () => {
  test('saves a threshold, a container scope and recipients', async () => {
    await openRules();
    await pressButton('New rule');

    await enterText('Name', 'Fire watch');
    await pressControl('radio', 'Fire risk');
    await pressButton('Raise the threshold');
    await pressControl('checkbox', 'Container’s team');
    await pressControl('radio', 'One container');
    await pressButton('Choose a container');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'Bin');
    await pressSheetButton(/Bin A/);
    await saveRule();

    expect(await supervisorApi.listAlertRules()).toMatchObject([
      {
        eventType: 'high_temperature',
        threshold: 75,
        scopeId: container.id,
        recipients: ['role:supervisor'],
      },
    ]);
  });

  test('names each invalid field', async () => {
    await openRules();
    await pressButton('New rule');

    await pressControl('radio', 'Team zone');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name of up to 100 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a team zone.')).toBeOnTheScreen();
  });

  test('the switch in the list disables a rule', async () => {
    await addOverflowRule();
    await openRules();

    fireEvent(await screen.findByLabelText('Spills'), 'valueChange', false);

    await waitFor(async () =>
      expect(await supervisorApi.listAlertRules()).toMatchObject([{ enabled: false }]),
    );
  });

  test('a deleted rule leaves the list', async () => {
    await addOverflowRule();
    await openRules();
    await pressButton(/Spills/);

    await pressButton('Delete rule');
    await answerDialog('Delete');

    expect(await screen.findByText('No alert rules')).toBeOnTheScreen();
  });

  test('leaving the editor after a failed save asks before discarding the changes', async () => {
    await addOverflowRule();
    const phone = await openRules();
    await pressButton(/Spills/);
    await enterText('Name', 'Renamed');
    phone.network.setCondition('offline');
    await pressButton('Save');
    await screen.findByText(/^The server cannot be reached/);

    await pressButton('Back');

    expect(await answerDialog('Keep editing')).toMatchObject({ title: 'Discard your changes?' });
    expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  });
});
