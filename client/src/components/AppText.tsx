import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type Theme, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

type TextColor = Tone | 'default' | 'secondary' | 'onFill';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** `secondary` reaches 4.5:1 only on a card or the page; on a tint use `neutral` or the tint's tone. */
  color?: TextColor;
}

function getTextColor({ colors, tones }: Theme, color: TextColor): string {
  if (color === 'default') return colors.text;
  if (color === 'secondary') return colors.secondaryText;
  return color === 'onFill' ? colors.onFill : tones[color].main;
}

export function AppText({
  variant = 'body',
  color = 'default',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[typography[variant], { color: getTextColor(theme, color) }, style]}
      {...textProps}
    />
  );
}
