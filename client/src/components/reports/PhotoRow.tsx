import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useDeviceViews, type PhotoSource } from '../../hooks/useDeviceViews';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MediaModal } from './MediaModal';

interface PhotoRowProps {
  sources: PhotoSource[];
  onRemove?: (photoIndex: number) => void;
}

/** Thumbnails that open full screen. An icon shows through until a photo has loaded. */
export function PhotoRow({ sources, onRemove }: PhotoRowProps) {
  const { t } = useTranslation();
  const { PhotoView } = useDeviceViews();
  const styles = useStyles();
  const [enlargedSource, setEnlargedSource] = useState<PhotoSource | null>(null);
  if (sources.length === 0) return null;

  return (
    <View style={styles.row}>
      {sources.map((source, index) => (
        <View key={index} style={[styles.cell, onRemove && styles.editableCell]}>
          <Touchable
            aria-label={t('reports.photo', { photoNumber: index + 1 })}
            onPress={() => setEnlargedSource(source)}
            style={styles.thumbnail}
          >
            <Icon name="image" size={28} />
            <PhotoView source={source} resizeMode="cover" />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('reportForm.removePhoto', { photoNumber: index + 1 })}
              onPress={() => onRemove(index)}
              style={styles.removeTarget}
            >
              <View style={styles.removeDisc}>
                <Icon name="x" size={16} tone="danger" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {enlargedSource && (
        <MediaModal onClose={() => setEnlargedSource(null)}>
          <PhotoView source={enlargedSource} resizeMode="contain" />
        </MediaModal>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  editableCell: { maxWidth: '33%' },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: tones.neutral.tint,
  },
  removeTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 6 },
  removeDisc: { padding: 6, borderRadius: radii.round, backgroundColor: colors.card },
}));
