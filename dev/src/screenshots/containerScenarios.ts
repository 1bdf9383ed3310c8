import type { LocalContainer } from '../../../client/src/stores/containerStore';
import type { PhoneDriver, PhoneScenario } from './PhoneDriver';

function isDue({ status }: LocalContainer): boolean {
  return status === 'due';
}

/** Opens Container detail for the first container that satisfies `isMatch`. */
export async function openContainer(phone: PhoneDriver, isMatch = isDue): Promise<void> {
  const services = await phone.getUserServices();
  const containers = await services.evaluate(
    (userServices) => userServices.containers.store.getState().items,
  );
  const container = containers.find(isMatch);
  if (container === undefined) throw new Error(`No demo container satisfies ${isMatch}`);
  await phone.tapNotification({ screen: 'container', containerId: container.id });
}

async function openCollectionSheet(phone: PhoneDriver): Promise<void> {
  await openContainer(phone);
  await phone.pressButton(phone.t('collection.markCollected'));
}

function isReportedMoved({ openReports }: LocalContainer): boolean {
  return openReports.some(({ type }) => type === 'relocated');
}

export const CONTAINER_SCENARIOS: PhoneScenario[] = [
  { name: 'container', isLong: true, interact: (phone) => openContainer(phone) },
  {
    name: 'container-forecast',
    interact: (phone) =>
      openContainer(
        phone,
        ({ status, fillRatePctPerHour }) => status === 'ok' && fillRatePctPerHour !== null,
      ),
  },
  {
    name: 'container-reported',
    user: 'supervisor',
    isLong: true,
    interact: (phone) => openContainer(phone, isReportedMoved),
  },
  {
    name: 'container-destinations',
    async interact(phone) {
      await openContainer(phone, isReportedMoved);
      await phone.pressButton(phone.t('container.navigate'));
    },
  },
  {
    name: 'container-unconfirmed',
    interact: (phone) => openContainer(phone, ({ isUnconfirmed }) => isUnconfirmed),
  },
  {
    name: 'container-sensor-offline',
    interact: (phone) => openContainer(phone, ({ status }) => status === 'offline'),
  },
  {
    name: 'container-removed',
    interact: (phone) => phone.tapNotification({ screen: 'container', containerId: 'removed' }),
  },
  {
    name: 'container-error',
    prepare: (phone) => phone.failRequests('/containers'),
    interact: (phone) => phone.tapNotification({ screen: 'container', containerId: 'uncached' }),
  },
  {
    name: 'container-offline',
    isLong: true,
    async interact(phone) {
      await phone.setNetwork('offline');
      await openContainer(phone);
    },
  },
  { name: 'mark-collected', interact: openCollectionSheet },
  {
    name: 'mark-collected-duplicate',
    async interact(phone) {
      await phone.refuseCollections();
      await openCollectionSheet(phone);
      await phone.pressButton(phone.t('common.confirm'));
    },
  },
  {
    name: 'mark-collected-offline',
    async interact(phone) {
      await openCollectionSheet(phone);
      await phone.setNetwork('offline');
      await phone.pressButton(phone.t('common.confirm'));
    },
  },
];
