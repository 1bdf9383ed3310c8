import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { getFillAppearance } from '../../constants/appearance';
import { radii, spacing } from '../../constants/theme';
import { useContainer } from '../../hooks/useContainer';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices, useUserServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import type { RouteStop } from '../../stores/routeStore';
import { AppText } from '../AppText';
import { Badge, BadgeRow, StreamBadge } from '../Badge';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import type { RouteSheetState } from './routeSheetState';

/** The press duration that starts a drag. */
export const DRAG_DELAY_MS = 300;

interface StopCardProps {
  stop: RouteStop;
  index: number;
  isLast: boolean;
  onOpenSheet: (sheet: RouteSheetState) => void;
}

export const StopCard = memo(function StopCard({ stop, index, isLast, onOpenSheet }: StopCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { route } = useUserServices();
  const { formatPercent } = useFormatters();
  const startDrag = useReorderableDrag();
  const container = useContainer(stop.containerId);
  const { label, address } = stop;
  const isNext = index === 0;
  const isDisposal = stop.containerId === null;
  const percent = container && container.fillPct !== null ? formatPercent(container.fillPct) : null;
  const descriptionParts = [
    label,
    address,
    isDisposal ? t('route.disposal') : t(`common.stream.${stop.stream}`),
    percent && t('due.row.fill', { percent }),
  ];

  function handleLongPress() {
    haptics.playFeedback('selection');
    startDrag();
  }

  return (
    <View style={styles.cell}>
      <Card style={[styles.card, isNext && styles.nextCard]}>
        <Touchable
          aria-label={t('route.stop.summary', {
            stopNumber: index + 1,
            description: descriptionParts.filter(Boolean).join(', '),
          })}
          delayLongPress={DRAG_DELAY_MS}
          onPress={() => onOpenSheet({ type: 'menu', stop })}
          onLongPress={handleLongPress}
          style={styles.summary}
        >
          <View style={[styles.dot, isNext && styles.nextDot]}>
            <AppText variant="label" color={isNext ? 'onFill' : 'neutral'} maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="strong" numberOfLines={2}>
              {label}
            </AppText>
            {address !== null && (
              <AppText variant="detail" color="secondary" numberOfLines={2}>
                {address}
              </AppText>
            )}
            <View style={styles.badges}>
              <BadgeRow>
                {isDisposal ? (
                  <Badge icon="download" tone="primary" label={t('route.disposal')} />
                ) : (
                  <StreamBadge stream={stop.stream} />
                )}
                {container && percent !== null && <Badge label={percent} {...getFillAppearance(container)} />}
              </BadgeRow>
            </View>
          </View>
        </Touchable>
        <View style={styles.moveButtons}>
          <IconButton
            icon="chevron-up"
            label={t('route.stop.moveUp', { label })}
            isDisabled={isNext}
            onPress={() => route.moveStop(index, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('route.stop.moveDown', { label })}
            isDisabled={isLast}
            onPress={() => route.moveStop(index, index + 1)}
          />
        </View>
      </Card>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, tones }) => ({
  // The list measures its cells to animate a drag, so the space between cards is padding and not a gap.
  cell: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  nextCard: { borderColor: tones.primary.main },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.neutral.tint,
  },
  nextDot: { backgroundColor: tones.primary.main },
  text: { flex: 1 },
  badges: { marginTop: 6 },
  moveButtons: { justifyContent: 'space-around', borderLeftWidth: 1, borderLeftColor: colors.border },
}));
