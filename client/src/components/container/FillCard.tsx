import { computeHoursUntilDue } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EVENT_APPEARANCE, getFillAppearance } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useReadingAge } from '../../hooks/useReadingAge';
import { useSensorTimeoutHours } from '../../hooks/useServices';
import type { LocalContainer } from '../../stores/containerStore';
import { AppText } from '../AppText';
import { Badge, BadgeRow, StatusBadge, StreamBadge } from '../Badge';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { FillBar } from '../FillBar';
import { ContainerFacts } from './ContainerFacts';

const HOURS_PER_DAY = 24;

function ForecastBanner({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const hours = computeHoursUntilDue(container, useSensorTimeoutHours(), useNow());
  if (hours === null) return null;

  const message =
    hours < 2 * HOURS_PER_DAY
      ? t('container.forecast.hours', { count: hours })
      : t('container.forecast.days', { dayCount: Math.round(hours / HOURS_PER_DAY) });
  return <Banner icon="trending-up" tone="neutral" message={message} />;
}

export function FillCard({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { ageText, isStale } = useReadingAge(container.lastReadingAt);
  const { fillPct, status } = container;
  const { tone } = getFillAppearance(container);
  const alertTypes = container.alertTypes.filter(
    (eventType) => eventType !== status && !(eventType === 'sensor_offline' && isStale),
  );

  return (
    <Card>
      <BadgeRow>
        <StatusBadge status={status} />
        <StreamBadge stream={container.stream} />
        {isStale && status !== 'offline' && (
          <Badge icon="wifi-off" tone="neutral" label={t('due.row.oldReading')} />
        )}
        {alertTypes.map((eventType) => (
          <Badge
            key={eventType}
            label={t(`common.eventType.${eventType}`)}
            {...EVENT_APPEARANCE[eventType]}
          />
        ))}
      </BadgeRow>
      <View accessible style={styles.level}>
        {fillPct !== null && (
          <AppText variant="figure" color={tone} maxFontSizeMultiplier={1.5}>
            {formatPercent(fillPct)}
          </AppText>
        )}
        <AppText variant={fillPct === null ? 'section' : 'detail'} color="secondary">
          {ageText === null ? t('container.noReading') : t('container.readingAge', { age: ageText })}
        </AppText>
      </View>
      {fillPct !== null && <FillBar percent={fillPct} tone={tone} />}
      <ForecastBanner container={container} />
      {container.isUnconfirmed && (
        <Banner icon="help-circle" tone="warning" message={t('container.unconfirmed')} />
      )}
      {status === 'collected' && !container.isUnconfirmed && (
        <Banner icon="check-circle" tone="primary" message={t('container.awaitingReading')} />
      )}
      <ContainerFacts container={container} />
    </Card>
  );
}

const styles = StyleSheet.create({
  level: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
