import { useTranslation } from 'react-i18next';
import { useRouteCreation } from '../../hooks/useRouteCreation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LocationBanner } from '../LocationBanner';
import { ScreenLayout } from '../ScreenLayout';
import { PublishedRouteBanner } from './PublishedRouteBanner';

/** The Route screen when a notification opens it and the user follows no route. */
export function NoRouteState() {
  const { t } = useTranslation();
  const { canRouteAll, routeAllDue } = useRouteCreation();
  return (
    <ScreenLayout
      title={t('route.title')}
      isScrollable
      footer={
        <Button
          size="large"
          icon="navigation"
          label={t('due.routeAll')}
          isDisabled={!canRouteAll}
          onPress={routeAllDue}
        />
      }
    >
      <LocationBanner />
      <PublishedRouteBanner />
      <EmptyState icon="map" title={t('route.empty')} message={t('route.emptyHint')} />
    </ScreenLayout>
  );
}
