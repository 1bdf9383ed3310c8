import { useTranslation } from 'react-i18next';
import { useOwnPublishedRoute } from '../../hooks/useOwnPublishedRoute';
import { useRouteCreation } from '../../hooks/useRouteCreation';
import { Banner } from '../Banner';

/** Offers the route that a supervisor published, until the user follows it or its stops are finished. */
export function PublishedRouteBanner() {
  const { t } = useTranslation();
  const { publishedRoute, isFollowed } = useOwnPublishedRoute();
  const { followPublishedRoute } = useRouteCreation();
  if (publishedRoute === null || isFollowed) return null;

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
