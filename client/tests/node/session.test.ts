import { MINUTE_MS } from '@fillway/core';
import jwt from 'jsonwebtoken';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startSsoIssuer } from '../../../dev/src/ssoIssuer';
import { configureSso } from '../../../server/src/services/ssoService';
import { TEST_PASSWORD } from '../../../server/tests/support/seed';
import { startTestServer } from '../../../server/tests/support/testServer';
import { startPhone } from './support/phone';
import { expireSessions } from './support/serverActions';

describe('sign-in', () => {
  test.each([
    { password: 'wrong', isDisabled: false, condition: 'online', expectedOutcome: 'wrong_credentials' },
    { password: TEST_PASSWORD, isDisabled: true, condition: 'online', expectedOutcome: 'account_disabled' },
    { password: TEST_PASSWORD, isDisabled: false, condition: 'offline', expectedOutcome: 'offline' },
    { password: TEST_PASSWORD, isDisabled: false, condition: 'captive_portal', expectedOutcome: 'offline' },
  ])(
    'ends as $expectedOutcome on a network that is $condition',
    async ({ password, isDisabled, condition, expectedOutcome }) => {
      const server = await startTestServer();
      const { email } = server.addUser({ isDisabled });
      const phone = await startPhone(server, { user: null });
      await phone.setNetwork(condition);

      expect(await phone.app.session.signIn({ email, password })).toBe(expectedOutcome);
    },
  );

  test('reports a domain that has no single sign-on', async () => {
    const phone = await startPhone(await startTestServer(), { user: null });

    expect(await phone.app.session.signInWithSso('collector@city.example')).toBe('sso_not_configured');
  });

  test.each([
    ['nonce-1', 'signed_in'],
    ['another-nonce', 'sso_refused'],
    [null, 'cancelled'],
  ])('through a browser that returns the nonce %s ends as %s', async (nonce, expectedOutcome) => {
    const server = await startTestServer();
    const { issuer, clientId, signingKey, close } = await startSsoIssuer({
      redirectUris: ['org.fillway.app://sso'],
    });
    onTestFinished(close);
    configureSso(server.context, { orgId: server.orgId, issuer, clientId }, ['city.example']);
    const claims = { iss: issuer, aud: clientId, email: server.collector.email, nonce: 'nonce-1' };
    const idToken = jwt.sign(claims, signingKey, { algorithm: 'RS256', expiresIn: '10y' });
    const phone = await startPhone(server, { user: null });
    phone.device.ssoBrowser.result = nonce && { idToken, nonce };

    expect(await phone.app.session.signInWithSso(server.collector.email)).toBe(expectedOutcome);
  });

  test('asks for the location and notification permissions', async () => {
    const phone = await startPhone(await startTestServer(), {
      prepareDevice({ location, notifications }) {
        location.permissionStatus = 'undetermined';
        Object.assign(notifications, { permissionStatus: 'undetermined', promptResult: 'denied' });
      },
    });

    expect(phone.services.position.store.getState().access.permissionStatus).toBe('granted');
    expect(phone.services.notifications.store.getState().permissionStatus).toBe('denied');
  });
});

test('a denied location permission leads to the system settings', async () => {
  const phone = await startPhone(await startTestServer());
  phone.device.location.permissionStatus = 'denied';

  await phone.services.position.enableLocation();

  expect(phone.device.launcher.settingsOpenCount).toBe(1);
});

describe('a session', () => {
  test('has the background task registered until sign-out', async () => {
    const phone = await startPhone(await startTestServer());
    expect(phone.device.backgroundSync.isEnabled).toBe(true);

    await phone.app.session.signOut();

    expect(phone.device.backgroundSync.isEnabled).toBe(false);
  });

  test('ends silently at a 401 and loses its token', async () => {
    const phone = await startPhone(await startTestServer());
    expireSessions(phone.server);

    await phone.services.containers.syncContainers();

    expect(phone.services).toBeNull();
    expect(phone.device.secureStorage.values.size).toBe(0);
  });

  test('is revoked on the server at sign-out', async () => {
    const phone = await startPhone(await startTestServer());
    const { api } = phone.services;

    await phone.app.session.signOut();
    await phone.waitUntilIdle();

    await expect(api.getCurrentUser()).rejects.toMatchObject({ httpStatus: 401 });
  });

  test('is not ended by a 401 for an earlier session', async () => {
    const phone = await startPhone(await startTestServer());
    const earlierApi = phone.services.api;
    await phone.app.session.signOut();
    await phone.signIn(phone.server.supervisor);

    await expect(earlierApi.getCurrentUser()).rejects.toThrow();

    expect(phone.services.account.store.getState().user.name).toBe('Sam Supervisor');
  });

  test('is restored once a locked keychain becomes readable', async () => {
    const phone = await startPhone(await startTestServer());
    phone.device.secureStorage.isReadable = false;
    await phone.restartApp();

    phone.device.secureStorage.isReadable = true;
    await phone.setForeground(true);

    expect(phone.services.account.store.getState().user.name).toBe('Cleo Collector');
  });

  test('does not survive a reinstall that kept the keychain', async () => {
    const phone = await startPhone(await startTestServer());
    phone.device.storage.values.clear();

    await phone.restartApp();

    expect(phone.services).toBeNull();
    expect(phone.device.secureStorage.values.size).toBe(0);
  });

  test("keeps a user's filters and preferences from the next user", async () => {
    const phone = await startPhone(await startTestServer());
    phone.services.due.setFilters({ stream: 'trash' });
    phone.services.preferences.updatePreferences({ unitSystem: 'us' });

    await phone.app.session.signOut();
    await phone.signIn(phone.server.supervisor);

    expect(phone.services.due.store.getState().filters.stream).toBeNull();
    expect(phone.services.preferences.store.getState().unitSystem).toBe('metric');
  });

  test("keeps a user's displayed notifications from the next user", async () => {
    const phone = await startPhone(await startTestServer());
    phone.device.fakePush.emitNotification({ type: 'alert_summary', data: { alertCount: 6 } });
    await phone.waitUntilIdle();

    await phone.app.session.signOut();

    expect(phone.device.notifications.dismissedIds).toEqual(['alert-summary']);
  });

  test('learns of a changed role when the app is opened 15 minutes later', async () => {
    const server = await startTestServer();
    const phone = await startPhone(server);
    const supervisor = await server.signIn('supervisor');
    await supervisor.patch(`/users/${server.collector.id}`).send({ role: 'supervisor' }).expect(200);
    await phone.setForeground(false);

    await phone.advanceTime(15 * MINUTE_MS);
    await phone.setForeground(true);

    expect(phone.services.account.store.getState().user.role).toBe('supervisor');
  });

  test('restores the alert feed offline, even after its last fetch failed', async () => {
    const phone = await startPhone(await startTestServer());
    const { queryClient, api } = phone.services;
    const query = { queryKey: ['alerts'], queryFn: () => api.getAlertPage({}), staleTime: 0 };
    await queryClient.fetchQuery(query);
    await phone.setNetwork('offline');
    await queryClient.prefetchQuery(query);

    await phone.restartApp();

    expect(phone.services.queryClient.getQueryData(['alerts'])).toEqual({
      items: [],
      nextCursor: null,
      unreadCount: 0,
    });
  });
});
