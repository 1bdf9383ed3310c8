import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

type FeatherName = keyof typeof Feather.glyphMap;
export type IconName = FeatherName | Extract<keyof typeof Ionicons.glyphMap, `${string}-outline`>;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

function isFeatherName(name: IconName): name is FeatherName {
  return name in Feather.glyphMap;
}

/** Decorative: the control or the text beside an icon carries its accessible name. */
export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps) {
  const { tones } = useTheme();
  const glyphProps = { size, color: color ?? tones[tone].main, 'aria-hidden': true };
  return isFeatherName(name) ? (
    <Feather name={name} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}
