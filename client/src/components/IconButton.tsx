import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'outlined';
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'neutral',
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const variantStyle = {
    plain: null,
    tinted: { backgroundColor: tones[tone].tint },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, style]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
