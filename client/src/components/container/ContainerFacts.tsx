import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useDistanceText } from '../../hooks/usePosition';
import { useTeams } from '../../hooks/useTeams';
import type { LocalContainer } from '../../stores/containerStore';
import { AppText } from '../AppText';

function Fact({ name, value }: { name: string; value: string | null }) {
  if (value === null) return null;
  return (
    <View accessible aria-label={`${name}: ${value}`} style={styles.fact}>
      <AppText variant="detail" color="secondary">
        {name}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

export function ContainerFacts({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const { formatPercent, formatTemperature, formatVolume } = useFormatters();
  const { batteryPct, capacityL, teamId, temperatureC } = container;
  const teamName = useTeams().find((team) => team.id === teamId)?.name ?? null;
  const distance = useDistanceText(container);

  return (
    <View style={styles.grid}>
      <Fact name={t('container.facts.capacity')} value={formatVolume(capacityL)} />
      <Fact
        name={t('container.facts.battery')}
        value={batteryPct === null ? null : formatPercent(batteryPct)}
      />
      <Fact
        name={t('container.facts.temperature')}
        value={temperatureC === null ? null : formatTemperature(temperatureC)}
      />
      <Fact name={t('container.facts.distance')} value={distance} />
      <Fact name={t('container.facts.team')} value={teamName} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.xs },
  fact: { minWidth: '30%', maxWidth: '100%' },
});
