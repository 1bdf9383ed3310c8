import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { AppText } from '../AppText';
import { FillBar } from '../FillBar';

interface LabelledBarProps {
  label: string;
  value: string;
  percent: number;
  tone?: Tone;
}

export function LabelledBar({ label, value, percent, tone = 'primary' }: LabelledBarProps) {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="detail" color="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" style={styles.label}>
          {value}
        </AppText>
      </View>
      <FillBar percent={percent} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  label: { flexShrink: 1 },
});
