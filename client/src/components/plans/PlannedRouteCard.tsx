import { summarizeRoute, type PlanRoute } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lightTheme } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Badge, BadgeRow, StreamBadge } from '../Badge';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Icon } from '../Icon';
import { LabelledBar } from './LabelledBar';

interface PlannedRouteCardProps {
  route: PlanRoute;
  /** The colour of the route's line on the map. */
  color: string;
  onPress: () => void;
}

export function PlannedRouteCard({ route, color, onPress }: PlannedRouteCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatVolume } = useFormatters();
  const { containerCount, peakLoadL } = summarizeRoute(route);

  return (
    <Card onPress={onPress}>
      <CardHeader
        leading={
          <View style={[styles.swatch, { backgroundColor: color }]}>
            <Icon name="truck" color={lightTheme.colors.onFill} />
          </View>
        }
        title={route.vehicleName}
        subtitle={route.driverName ?? t('plans.noDriver')}
        annotation={<AppText variant="label">{formatDuration(route.durationSeconds)}</AppText>}
      />
      <LabelledBar
        label={t('plans.peakLoad')}
        value={`${formatVolume(peakLoadL)} / ${formatVolume(route.capacityL)}`}
        percent={(100 * peakLoadL) / route.capacityL}
        tone="info"
      />
      <BadgeRow>
        <StreamBadge stream={route.stream} />
        <Badge icon="map-pin" tone="neutral" label={t('plans.stopCount', { count: containerCount })} />
        <Badge
          icon="download"
          tone="neutral"
          label={t('plans.unloadCount', { count: route.stops.length - containerCount })}
        />
      </BadgeRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40, borderRadius: 12 },
});
