import { computeDistanceMeters, hasArrived, type Position } from '@fillway/core';
import type { i18n } from 'i18next';
import type { RouteStop } from '../../stores/routeStore';
import type { LocalNotification, LocationFix } from '../dependencies';

export const ARRIVAL_NOTIFICATION_ID = 'arrival';

/** A less accurate fix, such as an approximate one, cannot show that the device is within 30 m. */
const MAX_ACCURACY_METERS = 65;
const COLOCATION_RADIUS_METERS = 10;

export function areColocated(position: Position, otherPosition: Position): boolean {
  return computeDistanceMeters(position, otherPosition) <= COLOCATION_RADIUS_METERS;
}

/** Includes colocated stops just outside the arrival radius, so that one arrival offers all of them. */
export function listArrivedStops(stops: RouteStop[], fix: LocationFix): RouteStop[] {
  if ((fix.accuracyMeters ?? 0) > MAX_ACCURACY_METERS) return [];
  const reachedStops = stops.filter((stop) => hasArrived(fix, stop));
  return stops.filter((stop) => reachedStops.some((reachedStop) => areColocated(stop, reachedStop)));
}

/** With one container, the tap opens its Mark collected sheet, which leaves one more tap to confirm. */
export function buildArrivalNotification({ t }: i18n, stops: readonly RouteStop[]): LocalNotification {
  const names = stops.map(({ containerId, label, stream }) =>
    containerId === null ? label : `${label} (${t(`common.stream.${stream}`)})`,
  );
  const { containerId } = stops[0];
  return {
    id: ARRIVAL_NOTIFICATION_ID,
    channel: 'route',
    title: t('notifications.arrival.title', { names: names.join(', ') }),
    body: t(containerId === null ? 'notifications.arrival.disposalBody' : 'notifications.arrival.body'),
    target:
      containerId !== null && stops.length === 1
        ? { screen: 'markCollected', containerId }
        : { screen: 'route' },
  };
}
