import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import type { MapFilter } from '../components/map/containerClusters';
import { ContainerMap } from '../components/map/ContainerMap';
import { SummaryStrip } from '../components/map/SummaryStrip';
import { ContainerOfflineBanner } from '../components/OfflineBanner';
import { ScreenLayout } from '../components/ScreenLayout';
import { spacing } from '../constants/theme';
import { useContainerLoadState } from '../hooks/useContainer';
import { useFocusedStore } from '../hooks/useFocusedStore';
import { useFormatters } from '../hooks/useFormatters';
import { useUserServices } from '../hooks/useServices';
import { useVisibleArea } from '../hooks/useVisibleArea';

export function MapScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { containers } = useUserServices();
  const { items } = useFocusedStore(containers.store);
  const loadState = useContainerLoadState();
  const [filter, setFilter] = useState<MapFilter | null>(null);
  const { area, setBounds } = useVisibleArea(items, filter);

  if (area === null) {
    return (
      <ScreenLayout title={t('map.title')} isScrollable>
        {loadState === 'complete' && (
          <EmptyState icon="map" title={t('map.emptyTitle')} message={t('map.emptyMessage')} />
        )}
        {loadState === 'failed' && <ErrorState onRetry={containers.syncContainers} />}
        {loadState === 'loading' && <LoadingState />}
      </ScreenLayout>
    );
  }

  const count = area.counts.trash + area.counts.recycling;
  return (
    <ScreenLayout
      title={t('map.title')}
      subtitle={t('map.inView', { count, formattedCount: formatNumber(count) })}
    >
      <View style={styles.content}>
        <View style={styles.banner}>
          <ContainerOfflineBanner />
        </View>
        <ContainerMap containers={items} clusters={area.clusters} onBoundsChange={setBounds} />
      </View>
      <SummaryStrip counts={area.counts} filter={filter} onFilterChange={setFilter} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs },
  banner: { paddingHorizontal: spacing.page },
});
