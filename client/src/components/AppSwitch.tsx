import { Switch } from 'react-native';
import { lightTheme } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface AppSwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function AppSwitch({ label, value, onChange, isDisabled }: AppSwitchProps) {
  const { tones } = useTheme();
  return (
    <Switch
      // Unlike View, Switch does not translate aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={12}
      trackColor={{ false: tones.neutral.accent, true: tones.primary.accent }}
      ios_backgroundColor={tones.neutral.accent}
      thumbColor={lightTheme.colors.card}
    />
  );
}
