import { LIMITS } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useDistanceText, useHasFix } from '../../hooks/usePosition';
import { useUserServices } from '../../hooks/useServices';
import type { Route, RouteStop } from '../../stores/routeStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ArrivalPanel } from './ArrivalPanel';
import type { RouteSheetState } from './routeSheetState';

interface RouteActionsProps {
  route: Route;
  onOpenSheet: (sheet: RouteSheetState) => void;
  onFinish: () => void;
}

/** A weak GPS signal can hide an arrival, so the next stop can always be completed from here. */
function NextStopPanel({ stop, onOpenSheet }: { stop: RouteStop } & Pick<RouteActionsProps, 'onOpenSheet'>) {
  const { t } = useTranslation();
  const { trip } = useUserServices();
  const distance = useDistanceText(stop);
  const { containerId, label } = stop;

  return (
    <>
      <View accessible style={styles.nextStop}>
        <AppText variant="strong" numberOfLines={1} style={styles.label}>
          {t('route.nextStop', { label })}
        </AppText>
        <AppText variant="strong" color="secondary">
          {distance}
        </AppText>
      </View>
      <ButtonRow>
        {containerId === null ? (
          <Button
            size="large"
            variant="outlined"
            label={t('route.finishDisposal')}
            onPress={() => trip.finishDisposalVisit(stop.id)}
          />
        ) : (
          <Button
            size="large"
            variant="outlined"
            label={t('collection.markCollected')}
            onPress={() => onOpenSheet({ type: 'collect', stop })}
          />
        )}
        <Button
          size="large"
          icon="navigation"
          label={t('container.navigate')}
          isDisabled={distance === null}
          onPress={trip.startRoute}
        />
      </ButtonRow>
    </>
  );
}

/** The Route screen's main action, which depends on how far the route has been driven. */
export function RouteActions({
  route: { pendingStops, isStarted },
  onOpenSheet,
  onFinish,
}: RouteActionsProps) {
  const { t } = useTranslation();
  const { route, trip } = useUserServices();
  const hasFix = useHasFix();
  const laterStopCount = useStore(route.store, (state) => state.laterStopCount);
  const arrivedStops = useStore(trip.store, (state) => state.arrivedStops);

  if (pendingStops.length === 0 && laterStopCount > 0) {
    const label = t('route.nextLeg', { stopCount: Math.min(laterStopCount, LIMITS.routeStopCount) });
    return (
      <Button
        size="large"
        icon="chevrons-right"
        label={label}
        isDisabled={!hasFix}
        onPress={route.loadNextLeg}
      />
    );
  }
  if (pendingStops.length === 0)
    return <Button size="large" icon="flag" label={t('route.finish')} onPress={onFinish} />;
  if (!isStarted)
    return (
      <Button
        size="large"
        icon="navigation"
        label={t('route.start')}
        isDisabled={!hasFix}
        onPress={trip.startRoute}
      />
    );
  if (arrivedStops.length > 0) return <ArrivalPanel stops={arrivedStops} onOpenSheet={onOpenSheet} />;
  return <NextStopPanel stop={pendingStops[0]} onOpenSheet={onOpenSheet} />;
}

const styles = StyleSheet.create({
  nextStop: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
