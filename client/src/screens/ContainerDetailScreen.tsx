import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ContainerActions } from '../components/container/ContainerActions';
import { FillCard } from '../components/container/FillCard';
import { LastCollectionCard } from '../components/container/LastCollectionCard';
import { LocationCard } from '../components/container/LocationCard';
import { MarkCollectedSheet } from '../components/container/MarkCollectedSheet';
import { OpenReportsCard } from '../components/container/OpenReportsCard';
import { ReadingsCard } from '../components/container/ReadingsCard';
import { RecentSkipsCard } from '../components/container/RecentSkipsCard';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { LocationBanner } from '../components/LocationBanner';
import { ContainerOfflineBanner } from '../components/OfflineBanner';
import { ScreenLayout } from '../components/ScreenLayout';
import { useContainer, useContainerLoadState } from '../hooks/useContainer';
import { useFormatters } from '../hooks/useFormatters';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useUser, useUserServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/types';

/** A notification can open a container before the first sync, or after the platform has removed it. */
function MissingContainer() {
  const { t } = useTranslation();
  const { containers } = useUserServices();
  const loadState = useContainerLoadState();
  return (
    <ScreenLayout title={t('container.title')} isScrollable>
      {loadState === 'loading' && <LoadingState />}
      {loadState === 'failed' && <ErrorState onRetry={containers.syncContainers} />}
      {loadState === 'complete' && (
        <EmptyState icon="archive" title={t('container.removed')} message={t('container.removedHint')} />
      )}
    </ScreenLayout>
  );
}

export function ContainerDetailScreen({ route }: RootScreenProps<'ContainerDetail'>) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { formatCoordinates } = useFormatters();
  const container = useContainer(route.params.containerId);
  const refreshControl = useRefreshControl(useUserServices().containers.syncContainers);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (container === undefined) return <MissingContainer />;

  return (
    <ScreenLayout
      title={container.label}
      subtitle={container.address ?? formatCoordinates(container)}
      isScrollable
      refreshControl={refreshControl}
      footer={
        <Button
          size="large"
          icon="check-circle"
          label={t('collection.markCollected')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <ContainerOfflineBanner />
      <FillCard container={container} />
      <ContainerActions container={container} />
      <LocationBanner />
      <ReadingsCard container={container} />
      <OpenReportsCard reports={container.openReports} />
      <LastCollectionCard container={container} />
      {role === 'supervisor' && <RecentSkipsCard containerId={container.id} />}
      <LocationCard container={container} />
      {isSheetOpen && <MarkCollectedSheet container={container} onClose={() => setIsSheetOpen(false)} />}
    </ScreenLayout>
  );
}
