import { offsetPosition, type ContainerPage } from '@fillway/core';
import type { PhoneDriver, PhoneScenario } from './PhoneDriver';

function openRoute(phone: PhoneDriver): Promise<void> {
  return phone.pressButton(phone.t('due.routeAll'));
}

async function startRoute(phone: PhoneDriver): Promise<void> {
  await openRoute(phone);
  await phone.pressButton(phone.t('route.start'));
}

async function arriveAtNextStop(phone: PhoneDriver): Promise<void> {
  await startRoute(phone);
  const services = await phone.getUserServices();
  await services.evaluate(({ route }) =>
    window.preview.device.location.moveDevice(route.store.getState().route!.pendingStops[0]),
  );
}

async function openStopMenu(phone: PhoneDriver): Promise<void> {
  await openRoute(phone);
  await phone.pressButton(phone.t('route.stop.summary', { stopNumber: 1, description: '' }));
}

async function collectStopsOffline(phone: PhoneDriver, count: number): Promise<void> {
  await startRoute(phone);
  await phone.setNetwork('offline');
  const services = await phone.getUserServices();
  await services.evaluate(async ({ route, collections }, stopCount) => {
    for (const { id } of route.store.getState().route!.pendingStops.slice(0, stopCount)) {
      await collections.markCollected({ containerId: id, fillAtPickup: 'full', note: null });
    }
  }, count);
}

/** Leaves one due container of each stream, 2 m apart. */
function pairContainers({ items }: ContainerPage): Partial<ContainerPage> {
  const dueItems = items.filter(({ status }) => status === 'due');
  const trash = dueItems.find(({ stream }) => stream === 'trash');
  const recycling = dueItems.find(({ stream }) => stream === 'recycling');
  return {
    items:
      trash && recycling
        ? [trash, { ...recycling, ...offsetPosition(trash, 2, 0), address: trash.address }]
        : [],
  };
}

export const ROUTE_SCENARIOS: PhoneScenario[] = [
  { name: 'route', isLong: true, interact: openRoute },
  {
    name: 'route-map',
    async interact(phone) {
      await openRoute(phone);
      await phone.pressButton(phone.t('route.map.title'));
    },
  },
  { name: 'route-started', interact: startRoute },
  { name: 'route-arrival', interact: arriveAtNextStop },
  {
    name: 'route-arrival-pair',
    prepare: (phone) => phone.overrideResponse('/containers', pairContainers),
    interact: arriveAtNextStop,
  },
  { name: 'route-offline', interact: (phone) => collectStopsOffline(phone, 4) },
  { name: 'route-leg-complete', interact: (phone) => collectStopsOffline(phone, 25) },
  { name: 'route-empty', interact: (phone) => phone.tapNotification({ screen: 'route' }) },
  { name: 'route-stop-menu', interact: openStopMenu },
  {
    name: 'route-skip',
    async interact(phone) {
      await openStopMenu(phone);
      await phone.pressButton(phone.t('route.skip.title'));
      await phone.pressControl('radio', phone.t('route.skip.reason.blocked'));
    },
  },
  {
    name: 'route-add-stop',
    async interact(phone) {
      await openRoute(phone);
      await phone.pressButton(phone.t('route.add.action'));
    },
  },
  {
    name: 'route-shorten-error',
    prepare: (phone) => phone.failRequests('/travel-times'),
    async interact(phone) {
      await openRoute(phone);
      await phone.pressButton(phone.t('route.shorten.action'));
    },
  },
  {
    name: 'route-no-navigation-app',
    prepare: ({ page }) => page.evaluate(() => (window.preview.device.launcher.installedSchemes = [])),
    interact: startRoute,
  },
  {
    name: 'route-published',
    needsPublishedPlan: true,
    interact: (phone) => phone.pressButton(phone.t('due.openRoute')),
  },
  {
    name: 'due-route-in-progress',
    user: 'supervisor',
    async interact(phone) {
      await startRoute(phone);
      await phone.pressButton(new RegExp(`^${phone.t('common.back')}$`));
    },
  },
];
