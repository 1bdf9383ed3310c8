import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EVENT_APPEARANCE, getFillAppearance } from '../../constants/appearance';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useDistanceText } from '../../hooks/usePosition';
import { useReadingAge } from '../../hooks/useReadingAge';
import { useServices, useUserServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { isAssignedToOther, type LocalContainer } from '../../stores/containerStore';
import { AppText } from '../AppText';
import { Badge, BadgeRow, StatusBadge, StreamBadge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';

interface DueRowProps {
  container: LocalContainer;
  onPress: (containerId: string) => void;
}

function useIsAssignedElsewhere(container: LocalContainer): boolean {
  const userId = useStore(useUserServices().account.store, (state) => state.user.id);
  return useStore(useServices().clock.store, ({ now }) =>
    isAssignedToOther(container, userId, now.toISOString()),
  );
}

function AlertBadge({ container: { alertTypes, status } }: Pick<DueRowProps, 'container'>) {
  const { t } = useTranslation();
  if (alertTypes.length === 0) return <StatusBadge status={status} />;
  const name = t(`common.eventType.${alertTypes[0]}`);
  const label = alertTypes.length > 1 ? `${name} +${alertTypes.length - 1}` : name;
  return <Badge label={label} {...EVENT_APPEARANCE[alertTypes[0]]} />;
}

export const DueRow = memo(function DueRow({ container, onPress }: DueRowProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatPercent } = useFormatters();
  const distance = useDistanceText(container);
  const { ageText, isStale } = useReadingAge(container.lastReadingAt);
  const isAssignedElsewhere = useIsAssignedElsewhere(container);
  const { icon, tone } = getFillAppearance(container);
  const percent = container.fillPct === null ? null : formatPercent(container.fillPct);
  const alerts = container.alertTypes.map((eventType) => t(`common.eventType.${eventType}`)).join(', ');

  const sentenceParts = [
    container.label,
    container.address,
    t(`common.stream.${container.stream}`),
    t(`common.status.${container.status}`),
    percent && t('due.row.fill', { percent }),
    ageText && t('due.row.age', { age: ageText }),
    isStale && t('due.row.oldReading'),
    distance && t('due.row.distance', { distance }),
    isAssignedElsewhere && t('due.row.otherCrew'),
    alerts && t('due.row.alerts', { alerts }),
  ];

  return (
    <Card
      aria-label={`${sentenceParts.filter(Boolean).join(', ')}.`}
      onPress={() => onPress(container.id)}
      style={styles.card}
    >
      <View style={[styles.reading, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={16} tone={tone} />
        <AppText variant="section" color={tone} style={styles.percent}>
          {percent}
        </AppText>
        <AppText variant="caption" color={tone} style={styles.age}>
          {ageText}
        </AppText>
      </View>
      <View style={styles.description}>
        <View style={styles.heading}>
          <AppText variant="strong" numberOfLines={2} style={styles.label}>
            {container.label}
          </AppText>
          {distance !== null && <AppText variant="label">{distance}</AppText>}
        </View>
        {container.address !== null && (
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            {container.address}
          </AppText>
        )}
        <View style={styles.badges}>
          <BadgeRow>
            <StreamBadge stream={container.stream} />
            <AlertBadge container={container} />
            {isStale && <Badge icon="wifi-off" tone="neutral" label={t('due.row.oldReading')} />}
            {isAssignedElsewhere && <Badge icon="truck" tone="neutral" label={t('due.row.otherCrew')} />}
          </BadgeRow>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  // With large text the two columns no longer fit, and the reading wraps to a full-width line of its own.
  reading: {
    flexGrow: 1,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 2,
  },
  description: { flexGrow: 1000, flexBasis: 180, justifyContent: 'center' },
  percent: { fontSize: 22, lineHeight: 26 },
  age: { fontWeight: '500' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  label: { flexGrow: 1, flexBasis: 130 },
  badges: { marginTop: 6 },
});
