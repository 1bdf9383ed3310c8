import { View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceTilesProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** A row holds fewer tiles when their labels do not fit. */
  columnCount?: 2 | 3;
}

/** A single choice among large tiles. */
export function ChoiceTiles<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = 2,
}: ChoiceTilesProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'neutral';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              { minWidth: columnCount === 2 ? '48%' : '31%' },
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon name={option.icon} size={22} tone={tone} />
            <AppText variant="label" color={tone} style={styles.label}>
              {option.label}
            </AppText>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check" size={16} tone="primary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: tones.primary.main, backgroundColor: tones.primary.tint },
  label: { textAlign: 'center' },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
