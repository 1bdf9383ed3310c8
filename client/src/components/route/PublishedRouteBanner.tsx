import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRouteCreation } from '../../hooks/useRouteCreation';
import { useUserServices } from '../../hooks/useServices';
import type { RouteState } from '../../stores/routeStore';
import { Banner } from '../Banner';

function selectUnfollowedRoute({ route, publishedRoute }: RouteState) {
  const isFollowed =
    route?.source.type === 'published' && route.source.publishedRouteId === publishedRoute?.id;
  return isFollowed ? null : publishedRoute;
}

/** Offers the route that a supervisor published, until the user follows it or its stops are finished. */
export function PublishedRouteBanner() {
  const { t } = useTranslation();
  const publishedRoute = useStore(useUserServices().route.store, selectUnfollowedRoute);
  const { followPublishedRoute } = useRouteCreation();
  if (publishedRoute === null) return null;

  const count = publishedRoute.stops.filter(
    ({ kind, state }) => kind === 'container' && state === 'pending',
  ).length;
  if (count === 0) return null;
  return (
    <Banner
      icon="truck"
      tone="primary"
      message={t('route.published.title')}
      detail={t('route.published.summary', { vehicleName: publishedRoute.vehicleName, count })}
      onPress={followPublishedRoute}
    />
  );
}
