import { computeDistanceMeters } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STREAM_APPEARANCE } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useDeviceViews } from '../../hooks/useDeviceViews';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useUserServices } from '../../hooks/useServices';
import type { LocalContainer } from '../../stores/containerStore';
import { StatusBadge } from '../Badge';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { MenuCard, MenuRow } from '../MenuRow';
import { Sheet } from '../Sheet';
import type { ContainerCluster } from './containerClusters';
import { computeCameraBounds } from './mapBounds';
import type { MapBounds, MapMarker } from './mapTypes';

/** Zooming cannot separate containers this close to their cluster's centre, so a tap lists them. */
const SAME_POSITION_METERS = 12;
const MAX_LISTED_COUNT = 50;
const NEARBY_RADIUS_METERS = 300;

interface ContainerMapProps {
  /** Must not be empty. */
  containers: readonly LocalContainer[];
  clusters: ContainerCluster<LocalContainer>[];
  onBoundsChange: (bounds: MapBounds) => void;
}

function useClusterMarkers(clusters: ContainerCluster<LocalContainer>[]): MapMarker[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      clusters.map(({ lat, lng, status, containers }): MapMarker => {
        const [first] = containers;
        const containerCount = containers.length;
        if (containerCount === 1) {
          const label = `${first.label}, ${t(`common.status.${first.status}`)}`;
          return { id: first.id, lat, lng, label, icon: { kind: 'container', status: first.status } };
        }
        const label = t('map.cluster', { count: containerCount, status: t(`common.status.${status}`) });
        return { id: first.id, lat, lng, label, icon: { kind: 'cluster', status, containerCount } };
      }),
    [clusters, t],
  );
}

export function ContainerMap({ containers, clusters, onBoundsChange }: ContainerMapProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useDeviceViews();
  const { position } = useUserServices();
  const { fix } = useFocusedStore(position.store);
  const markers = useClusterMarkers(clusters);
  const [cameraBounds, setCameraBounds] = useState(() => computeCameraBounds(containers));
  const [listedContainers, setListedContainers] = useState<LocalContainer[] | null>(null);

  const openContainer = useCallback(
    (containerId: string) => {
      setListedContainers(null);
      navigation.navigate('ContainerDetail', { containerId });
    },
    [navigation],
  );

  const handleMarkerPress = useCallback(
    (markerId: string) => {
      const cluster = clusters.find((candidate) => candidate.containers[0].id === markerId);
      if (cluster === undefined || cluster.containers.length === 1) {
        openContainer(markerId);
      } else if (
        cluster.containers.every((member) => computeDistanceMeters(cluster, member) < SAME_POSITION_METERS)
      ) {
        setListedContainers(cluster.containers);
      } else {
        setCameraBounds(computeCameraBounds(cluster.containers, SAME_POSITION_METERS));
      }
    },
    [clusters, openContainer],
  );

  function showUserPosition() {
    if (fix === null) void position.enableLocation();
    else setCameraBounds(computeCameraBounds([fix], NEARBY_RADIUS_METERS));
  }

  if (MapView === null)
    return <EmptyState icon="map" title={t('map.noKeyTitle')} message={t('map.noKeyMessage')} />;
  return (
    <View style={styles.map}>
      <MapView
        isInteractive
        cameraBounds={cameraBounds}
        markers={markers}
        userPosition={fix}
        onMarkerPress={handleMarkerPress}
        onBoundsChange={onBoundsChange}
      />
      <View style={styles.controls}>
        <IconButton
          icon="maximize"
          variant="outlined"
          label={t('map.showAll')}
          onPress={() => setCameraBounds(computeCameraBounds(containers))}
        />
        <IconButton
          icon="navigation"
          variant="outlined"
          tone="primary"
          label={t('map.showMyPosition')}
          onPress={showUserPosition}
        />
      </View>
      {listedContainers && (
        <Sheet
          title={t('map.sameSpot', { count: listedContainers.length })}
          onClose={() => setListedContainers(null)}
        >
          <MenuCard>
            {listedContainers.slice(0, MAX_LISTED_COUNT).map(({ id, label, stream, status }) => (
              <MenuRow
                key={id}
                {...STREAM_APPEARANCE[stream]}
                label={label}
                detail={t(`common.stream.${stream}`)}
                trailing={<StatusBadge status={status} />}
                onPress={() => openContainer(id)}
              />
            ))}
          </MenuCard>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { position: 'absolute', right: spacing.md, bottom: spacing.md, gap: spacing.sm },
});
