import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes } from '../../constants/theme';
import { useDeviceViews } from '../../hooks/useDeviceViews';
import { createStylesHook } from '../../hooks/useTheme';
import { Banner } from '../Banner';
import { computeCameraBounds } from './mapBounds';
import type { MapViewProps } from './mapTypes';

interface MapCardProps
  extends Omit<MapViewProps, 'cameraBounds'>, Partial<Pick<MapViewProps, 'cameraBounds'>> {
  /** The accessible name. */
  label: string;
  height?: number;
}

/** A map within a page. Without `cameraBounds` it frames its markers and lines, so it needs at least one. */
export function MapCard({ label, height = sizes.map, cameraBounds, ...mapProps }: MapCardProps) {
  const { t } = useTranslation();
  const { MapView } = useDeviceViews();
  const styles = useStyles();
  const { markers, lines = [], isInteractive } = mapProps;
  const { south, west, north, east } =
    cameraBounds ?? computeCameraBounds([...markers, ...lines.flatMap((line) => line.path)]);
  // Equal bounds keep their identity, so that a render does not move the camera.
  const stableBounds = useMemo(() => ({ south, west, north, east }), [south, west, north, east]);

  if (MapView === null) return <Banner icon="map" tone="neutral" message={t('map.noKeyTitle')} />;
  return (
    <View
      accessible={!isInteractive}
      role={isInteractive ? 'group' : 'img'}
      aria-label={label}
      style={[styles.card, { height, pointerEvents: isInteractive ? 'auto' : 'none' }]}
    >
      <MapView cameraBounds={stableBounds} {...mapProps} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: tones.neutral.tint,
  },
}));
