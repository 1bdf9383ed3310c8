import { StyleSheet, View } from 'react-native';
import { radii, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface FillBarProps {
  /** 0 to 100. */
  percent: number;
  tone: Tone;
}

/** Decorative: show the value as text beside the bar. */
export function FillBar({ percent, tone }: FillBarProps) {
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View
        style={[styles.fill, { width: `${Math.min(percent, 100)}%`, backgroundColor: tones[tone].accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
