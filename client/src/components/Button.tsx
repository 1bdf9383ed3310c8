import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'filled' | 'tinted' | 'outlined' | 'plain';
  tone?: Tone;
  /** `large` is for the main action of a screen or sheet. */
  size?: 'regular' | 'large';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const color = variant === 'filled' ? colors.onFill : tones[tone].main;
  const variantStyle = {
    filled: { backgroundColor: tones[tone].main },
    tinted: { backgroundColor: tones[tone].tint },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
    plain: null,
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, size === 'large' && styles.large, variantStyle, style]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText
        variant={size === 'large' ? 'section' : 'strong'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.mainControl, borderRadius: radii.input },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
});
