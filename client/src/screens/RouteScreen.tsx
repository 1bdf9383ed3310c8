import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { NoRouteState } from '../components/route/NoRouteState';
import { RouteActions } from '../components/route/RouteActions';
import { RouteListFooter } from '../components/route/RouteListFooter';
import { RouteOverview } from '../components/route/RouteOverview';
import { RouteSheet } from '../components/route/RouteSheet';
import type { RouteSheetState } from '../components/route/routeSheetState';
import { DRAG_DELAY_MS, StopCard } from '../components/route/StopCard';
import { HEADER_FONT_SCALE, ScreenLayout } from '../components/ScreenLayout';
import { spacing } from '../constants/theme';
import { useConfirmation } from '../hooks/useConfirmation';
import { useOwnPublishedRoute } from '../hooks/useOwnPublishedRoute';
import { useUserServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/types';

export function RouteScreen({ navigation, route: { params } }: RootScreenProps<'Route'>) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { route: routeService } = useUserServices();
  const route = useStore(routeService.store, (state) => state.route);
  const { publishedRoute, isFollowed } = useOwnPublishedRoute();
  const [sheet, setSheet] = useState<RouteSheetState | null>(null);
  // The list's pan would otherwise take the swipe-back gesture. It must start just after the long press.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);
  const collectContainerId = params?.collectContainerId;

  useEffect(() => {
    if (collectContainerId === undefined) return;
    const stop = routeService.store
      .getState()
      .route?.pendingStops.find(({ id }) => id === collectContainerId);
    if (stop !== undefined) setSheet({ type: 'collect', stop });
    navigation.setParams({ collectContainerId: undefined });
  }, [collectContainerId, navigation, routeService]);

  function endRoute() {
    navigation.goBack();
    routeService.endRoute();
  }

  async function confirmEndRoute() {
    const isConfirmed = await requestConfirmation({
      title: t('route.end.title'),
      message: t('route.end.message'),
      confirmLabel: t('route.end.action'),
      isDestructive: true,
    });
    if (isConfirmed) endRoute();
  }

  if (route === null) return <NoRouteState />;
  const { pendingStops } = route;
  return (
    <ScreenLayout
      title={t('route.title')}
      subtitle={
        isFollowed ? t('route.published.vehicle', { vehicleName: publishedRoute?.vehicleName }) : undefined
      }
      headerAction={
        pendingStops.length > 0 && (
          <Button
            variant="plain"
            tone="danger"
            label={t('route.end.action')}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
            onPress={confirmEndRoute}
            style={styles.endButton}
          />
        )
      }
      footer={<RouteActions route={route} onOpenSheet={setSheet} onFinish={endRoute} />}
    >
      <ReorderableList
        data={pendingStops}
        keyExtractor={(stop) => stop.id}
        renderItem={({ item, index }) => (
          <StopCard
            stop={item}
            index={index}
            isLast={index === pendingStops.length - 1}
            onOpenSheet={setSheet}
          />
        )}
        onReorder={({ from, to }) => routeService.moveStop(from, to)}
        panGesture={panGesture}
        ListHeaderComponent={<RouteOverview route={route} onAddStop={() => setSheet({ type: 'add' })} />}
        ListFooterComponent={<RouteListFooter route={route} />}
      />
      {sheet !== null && <RouteSheet sheet={sheet} pendingStops={pendingStops} onChange={setSheet} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ endButton: { marginRight: -spacing.md } });
