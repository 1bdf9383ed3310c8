import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDeviceViews } from '../../hooks/useDeviceViews';
import { useRouteMap } from '../../hooks/useRouteMap';
import type { RouteStop } from '../../stores/routeStore';
import { IconButton } from '../IconButton';
import { MapCard } from '../map/MapCard';

const MAP_HEIGHT = 168;
/** More markers than this overlap on a map of MAP_HEIGHT. */
const MARKER_COUNT = 5;

export function RouteMapCard({ stops }: { stops: RouteStop[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useDeviceViews();
  const nextStops = useMemo(() => stops.slice(0, MARKER_COUNT), [stops]);
  const mapProps = useRouteMap(nextStops);

  return (
    <View>
      <MapCard label={t('route.map.nextStops')} height={MAP_HEIGHT} {...mapProps} />
      {MapView !== null && (
        <IconButton
          variant="outlined"
          icon="maximize-2"
          label={t('route.map.title')}
          onPress={() => navigation.navigate('RouteMap')}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
