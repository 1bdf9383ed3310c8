import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { STREAM_APPEARANCE } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useUserServices } from '../../hooks/useServices';
import type { RouteStop } from '../../stores/routeStore';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import type { RouteSheetState } from './routeSheetState';

const MAX_WINDOW_RATIO = 0.45;

interface ArrivalPanelProps {
  stops: readonly RouteStop[];
  onOpenSheet: (sheet: RouteSheetState) => void;
}

function ArrivedStop({ stop, onOpenSheet }: { stop: RouteStop } & Pick<ArrivalPanelProps, 'onOpenSheet'>) {
  const { t } = useTranslation();
  const { trip } = useUserServices();
  const { containerId, label } = stop;
  const stream = t(`common.stream.${stop.stream}`);

  return (
    <View style={styles.stop}>
      <View style={styles.heading}>
        <IconTile {...STREAM_APPEARANCE[stop.stream]} />
        <View accessible style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {label}
          </AppText>
          <AppText variant="detail" color="secondary" numberOfLines={1}>
            {[containerId === null ? t('route.disposal') : stream, stop.address].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {containerId !== null && (
          <Button
            variant="outlined"
            tone="neutral"
            label={t('route.skip.action')}
            accessibilityLabel={t('route.skip.label', { label })}
            onPress={() => onOpenSheet({ type: 'skip', stop })}
          />
        )}
      </View>
      {containerId === null ? (
        <Button
          size="large"
          icon="check-circle"
          label={t('route.finishDisposal')}
          onPress={() => trip.finishDisposalVisit(stop.id)}
        />
      ) : (
        <Button
          size="large"
          icon="check-circle"
          tone={stop.stream === 'recycling' ? STREAM_APPEARANCE.recycling.tone : 'primary'}
          label={t('collection.markCollected')}
          accessibilityLabel={t('route.collectStop', { label, stream })}
          onPress={() => onOpenSheet({ type: 'collect', stop })}
        />
      )}
    </View>
  );
}

/** Offers every pending stop at the device's position. */
export function ArrivalPanel({ stops, onOpenSheet }: ArrivalPanelProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      <Banner icon="map-pin" tone="primary" message={t('route.arrived', { count: stops.length })} />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAX_WINDOW_RATIO }}
        contentContainerStyle={styles.stops}
      >
        {stops.map((stop) => (
          <ArrivedStop key={stop.id} stop={stop} onOpenSheet={onOpenSheet} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  stops: { gap: spacing.lg },
  stop: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
