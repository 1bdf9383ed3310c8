import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../components/EmptyState';
import { ScreenLayout } from '../components/ScreenLayout';
import { useDeviceViews } from '../hooks/useDeviceViews';
import { useRouteMap } from '../hooks/useRouteMap';
import { useUserServices } from '../hooks/useServices';
import type { RouteStop } from '../stores/routeStore';

function StopMap({ stops }: { stops: RouteStop[] }) {
  const navigation = useNavigation();
  const { MapView } = useDeviceViews();
  const mapProps = useRouteMap(stops);

  function openStop(stopId: string) {
    const containerId = stops.find(({ id }) => id === stopId)?.containerId;
    if (containerId) navigation.navigate('ContainerDetail', { containerId });
  }

  return MapView && <MapView isInteractive onMarkerPress={openStop} {...mapProps} />;
}

export function RouteMapScreen() {
  const { t } = useTranslation();
  const stops = useStore(useUserServices().route.store, ({ route }) => route?.pendingStops);
  return (
    <ScreenLayout title={t('route.map.title')}>
      {stops?.length ? <StopMap stops={stops} /> : <EmptyState icon="map" title={t('route.noStops')} />}
    </ScreenLayout>
  );
}
