import type { Vehicle } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STREAM_APPEARANCE } from '../../constants/appearance';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../Badge';
import { CardHeader } from '../CardHeader';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

interface VehicleRowProps {
  vehicle: Vehicle;
  isOnRoute: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function VehicleRow({ vehicle, isOnRoute, isSelected, onPress }: VehicleRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatVolume } = useFormatters();
  const facts = [
    t(`common.stream.${vehicle.stream}`),
    formatVolume(vehicle.capacityL),
    formatDuration(vehicle.shiftMinutes * 60),
  ];

  function renderAnnotation() {
    if (vehicle.driverUserId === null) return <Badge tone="warning" label={t('plans.noDriver')} />;
    return isOnRoute && <Badge tone="info" label={t('plans.onRoute')} />;
  }

  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <View style={styles.summary}>
        <CardHeader
          leading={<IconTile icon="truck" tone={STREAM_APPEARANCE[vehicle.stream].tone} />}
          title={vehicle.name}
          subtitle={facts.join(' · ')}
          annotation={renderAnnotation()}
        />
      </View>
      <Icon
        name={isSelected ? 'check-square' : 'square'}
        size={24}
        tone={isSelected ? 'primary' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  summary: { flex: 1 },
});
