import type { Alert } from '@fillway/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EVENT_APPEARANCE } from '../../constants/appearance';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface AlertCardProps {
  alert: Alert;
  onPress: (alert: Alert) => void;
}

export const AlertCard = memo(function AlertCard({ alert, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const { formatAge, formatAlertValue, formatPercent } = useFormatters();
  const styles = useStyles();
  const { eventType, currentFillPct, read } = alert;

  const titleParts = [t(`common.eventType.${eventType}`), formatAlertValue(eventType, alert.value)].filter(
    Boolean,
  );
  const containerParts = [alert.containerLabel, alert.containerAddress].filter(Boolean);
  const age = formatAge(alert.at, useNow());
  const fillKey = eventType === 'sensor_offline' ? 'alerts.lastKnownFill' : 'alerts.currentFill';
  const currentFill = currentFillPct !== null && t(fillKey, { fill: formatPercent(currentFillPct) });
  const labelParts = [!read && t('alerts.unread'), ...titleParts, ...containerParts, age, currentFill];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(alert)}
      style={styles.card}
    >
      <IconTile {...EVENT_APPEARANCE[eventType]} />
      <View style={styles.text}>
        <AppText variant={read ? 'body' : 'strong'} style={styles.title}>
          {titleParts.join(' · ')}
        </AppText>
        <AppText variant="detail" color="secondary" numberOfLines={2}>
          {containerParts.join(' · ')}
        </AppText>
        <View style={styles.footer}>
          <AppText variant="detail" color="secondary">
            {age}
          </AppText>
          {currentFill && (
            <AppText variant="label" color="neutral">
              {currentFill}
            </AppText>
          )}
        </View>
      </View>
      {!read && <View style={styles.unreadDot} />}
    </Card>
  );
});

const useStyles = createStylesHook(({ tones }) => ({
  card: { flexDirection: 'row', paddingVertical: 14 },
  text: { flex: 1 },
  title: { paddingRight: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  unreadDot: {
    position: 'absolute',
    top: 20,
    right: spacing.card,
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: tones.primary.main,
  },
}));
