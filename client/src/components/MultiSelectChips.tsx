import { View } from 'react-native';
import { Chip, ChipGroup } from './Chip';

interface MultiSelectChipsProps {
  /** The accessible name of the group. */
  label: string;
  options: { value: string; label: string }[];
  values: string[];
  onChange: (values: string[]) => void;
}

export function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function MultiSelectChips({ label, options, values, onChange }: MultiSelectChipsProps) {
  return (
    <View role="group" aria-label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => onChange(toggleValue(values, option.value))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
