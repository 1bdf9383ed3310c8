import { ARRIVAL_RADIUS_METERS } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasFix } from '../../hooks/usePosition';
import { useRouteShortening } from '../../hooks/useRouteShortening';
import { useUserServices } from '../../hooks/useServices';
import type { Route } from '../../stores/routeStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { FillBar } from '../FillBar';
import { LocationBanner } from '../LocationBanner';
import { ContainerOfflineBanner } from '../OfflineBanner';
import { QueueBanner } from '../sync/QueueBanner';
import { PublishedRouteBanner } from './PublishedRouteBanner';
import { RouteMapCard } from './RouteMapCard';

interface RouteProgressProps {
  finishedCount: number;
  pendingCount: number;
  totalCount: number;
}

function RouteProgress({ finishedCount, pendingCount, totalCount }: RouteProgressProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distance = useStore(useUserServices().trip.store, ({ remainingMeters }) =>
    remainingMeters !== null && remainingMeters > ARRIVAL_RADIUS_METERS
      ? formatDistance(remainingMeters)
      : null,
  );

  return (
    <View accessible style={styles.progress}>
      <View style={styles.progressText}>
        <AppText variant="strong">{t('route.progress', { finishedCount, totalCount })}</AppText>
        {distance !== null && (
          <AppText variant="detail" color="secondary">
            {finishedCount + pendingCount < totalCount
              ? t('route.remainingInLeg', { distance, pendingCount })
              : t('route.remaining', { distance })}
          </AppText>
        )}
      </View>
      <FillBar percent={(100 * finishedCount) / totalCount} tone="primary" />
    </View>
  );
}

/** Everything above the list of stops. */
export function RouteOverview({ route, onAddStop }: { route: Route; onAddStop: () => void }) {
  const { t } = useTranslation();
  const hasFix = useHasFix();
  const { isShortening, shortenRoute } = useRouteShortening();
  const laterStopCount = useStore(useUserServices().route.store, (state) => state.laterStopCount);
  const { pendingStops, finishedStops } = route;
  const totalCount = finishedStops.length + pendingStops.length + laterStopCount;

  return (
    <View style={styles.overview}>
      <ContainerOfflineBanner />
      <QueueBanner />
      <LocationBanner />
      <PublishedRouteBanner />
      {totalCount === 0 ? (
        <EmptyState
          icon="map"
          title={t('route.noStops')}
          message={t('route.noStopsHint')}
          action={{ label: t('route.add.action'), onPress: onAddStop }}
        />
      ) : (
        <RouteProgress
          finishedCount={finishedStops.length}
          pendingCount={pendingStops.length}
          totalCount={totalCount}
        />
      )}
      {totalCount > 0 && pendingStops.length === 0 && (
        <EmptyState
          icon="check-circle"
          tone="primary"
          title={t(laterStopCount > 0 ? 'route.legComplete' : 'route.complete')}
        />
      )}
      {pendingStops.length > 0 && (
        <>
          <RouteMapCard stops={pendingStops} />
          <ButtonRow>
            {route.source.type !== 'published' && (
              <Button
                variant="outlined"
                icon="zap"
                label={t('route.shorten.action')}
                isLoading={isShortening}
                isDisabled={!hasFix || pendingStops.length < 2}
                onPress={shortenRoute}
              />
            )}
            <Button variant="outlined" icon="plus" label={t('route.add.action')} onPress={onAddStop} />
          </ButtonRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  progress: { gap: spacing.sm },
  progressText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
