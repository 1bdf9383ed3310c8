import { View, type ViewProps } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
