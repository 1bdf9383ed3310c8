import { STREAMS } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_APPEARANCE, STREAM_APPEARANCE } from '../../constants/appearance';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { HEADER_FONT_SCALE } from '../ScreenLayout';
import { Touchable } from '../Touchable';
import type { AreaCounts, MapFilter } from './containerClusters';

const STATUSES = ['overflow', 'due', 'ok', 'offline'] as const;
const APPEARANCE = { ...STATUS_APPEARANCE, ...STREAM_APPEARANCE };

interface SummaryStripProps {
  counts: AreaCounts;
  filter: MapFilter | null;
  onFilterChange: (filter: MapFilter | null) => void;
}

/** Counts by status and by stream. Selecting a tile limits the map to its containers. */
export function SummaryStrip({ counts, filter, onFilterChange }: SummaryStripProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { tones } = useTheme();
  const styles = useStyles();

  function renderTile(value: MapFilter, flexDirection: 'row' | 'column') {
    const { icon, tone } = APPEARANCE[value];
    const isSelected = value === filter;
    const label = t(`map.tileLabel.${value}`);
    const formattedCount = formatNumber(counts[value]);
    const { main, tint } = tones[tone];
    return (
      <Touchable
        key={value}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('map.tile', { label, formattedCount })}
        onPress={() => onFilterChange(isSelected ? null : value)}
        style={[styles.tile, { flexDirection, backgroundColor: tint, borderColor: isSelected ? main : tint }]}
      >
        <View style={styles.figure}>
          <Icon name={icon} size={15} tone={tone} />
          <AppText variant="section" color={tone} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {formattedCount}
          </AppText>
        </View>
        <AppText variant="caption" color={tone} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('map.summary')} style={styles.strip}>
      <View style={styles.row}>{STATUSES.map((status) => renderTile(status, 'column'))}</View>
      <View style={styles.row}>{STREAMS.map((stream) => renderTile(stream, 'row'))}</View>
    </View>
  );
}

const TILE_GAP = 6;

const useStyles = createStylesHook(({ colors }) => ({
  strip: {
    gap: TILE_GAP,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
