import { DEMO_COLLECTORS } from '../demo/demoLogins';
import type { PhoneDriver, PhoneScenario } from './PhoneDriver';

async function submitWrongPassword(phone: PhoneDriver): Promise<void> {
  await phone.enterText(phone.t('signIn.email'), DEMO_COLLECTORS[0].email);
  await phone.enterText(phone.t('signIn.password'), 'wrong password');
  await phone.pressButton(phone.t('signIn.submit'));
}

async function collectDueContainers(phone: PhoneDriver, count: number): Promise<void> {
  const services = await phone.getUserServices();
  await services.evaluate(async ({ due, collections }, containerCount) => {
    for (const { id } of due.store.getState().dueContainers.slice(-containerCount)) {
      await collections.markCollected({ containerId: id, fillAtPickup: 'full', note: null });
    }
  }, count);
}

/** Queues one collection that the server refuses as a duplicate, and two that stay pending. */
async function fillQueue(phone: PhoneDriver): Promise<void> {
  await phone.setNetwork('offline');
  await collectDueContainers(phone, 1);
  await phone.refuseCollections();
  await phone.setNetwork('online');
  await phone.page.getByText(phone.t('sync.failedCount', { count: 1 })).waitFor();
  await phone.setNetwork('offline');
  await collectDueContainers(phone, 2);
}

export const DUE_SCENARIOS: PhoneScenario[] = [
  { name: 'sign-in', user: null },
  { name: 'sign-in-invalid', user: null, interact: (phone) => phone.pressButton(phone.t('signIn.submit')) },
  { name: 'sign-in-error', user: null, interact: submitWrongPassword },
  {
    name: 'sign-in-offline',
    user: null,
    prepare: (phone) => phone.setNetwork('offline'),
    interact: submitWrongPassword,
  },
  { name: 'due', isLong: true },
  {
    name: 'due-supervisor-on-shift',
    user: 'supervisor',
    interact: (phone) => phone.pressControl('switch', phone.t('due.shift.label')),
  },
  { name: 'due-loading', prepare: (phone) => phone.stallRequests('/containers') },
  { name: 'due-empty', prepare: (phone) => phone.overrideResponse('/containers', { items: [] }) },
  { name: 'due-error', prepare: (phone) => phone.failRequests('/containers') },
  { name: 'due-offline', interact: fillQueue },
  {
    name: 'due-location-denied',
    prepare: ({ page }) => page.evaluate(() => (window.preview.device.location.permissionStatus = 'denied')),
  },
  { name: 'due-filters', interact: (phone) => phone.pressButton(phone.t('due.filters.title')) },
  {
    name: 'due-no-match',
    async interact(phone) {
      await (await phone.getUserServices()).evaluate(({ due }) => due.setFilters({ alertType: 'rodent' }));
      await phone.pressButton(phone.t('due.filters.search'));
      await phone.enterText(phone.t('container.search.field'), 'Lighthouse');
    },
  },
  {
    name: 'due-check-these',
    async interact(phone) {
      const services = await phone.getUserServices();
      await services.evaluate(({ due }) =>
        due.setFilters({ searchText: due.store.getState().unconfirmedContainers[0].label }),
      );
    },
  },
  {
    name: 'due-published-route',
    needsPublishedPlan: true,
    interact: async (phone) => (await phone.getUserServices()).evaluate(({ route }) => route.routeAllDue()),
  },
  { name: 'sync-empty', interact: (phone) => phone.tapNotification({ screen: 'sync' }) },
  {
    name: 'sync-offline',
    async interact(phone) {
      await fillQueue(phone);
      await phone.tapNotification({ screen: 'sync' });
    },
  },
  {
    name: 'sync',
    async interact(phone) {
      await fillQueue(phone);
      await phone.setNetwork('unreachable');
      await phone.tapNotification({ screen: 'sync' });
    },
  },
];
