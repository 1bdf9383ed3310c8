import { StyleSheet, View } from 'react-native';
import type { Appearance } from '../constants/appearance';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

/** An icon on a tinted square, which leads a row or an empty state. */
export function IconTile({ icon, tone, size = 40 }: Appearance & { size?: number }) {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
