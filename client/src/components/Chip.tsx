import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of a set, `checkbox` for several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : 'neutral';
  const leadingIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} tone={tone} />}
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: tones.primary.main, backgroundColor: tones.primary.tint },
  label: { flexShrink: 1 },
}));
