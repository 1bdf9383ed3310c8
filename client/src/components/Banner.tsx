import { StyleSheet, View } from 'react-native';
import type { Appearance } from '../constants/appearance';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps extends Appearance {
  message: string;
  detail?: string;
  /** Makes the whole banner a button, with a chevron. */
  onPress?: () => void;
}

export function Banner({ icon, tone, message, detail, onPress }: BannerProps) {
  const { colors, tones } = useTheme();
  const { tint } = tones[tone];
  // The neutral tint is too close to the page colour to stand without a border.
  const style = [
    styles.banner,
    { backgroundColor: tint, borderColor: tone === 'neutral' ? colors.border : tint },
  ];
  const content = (
    <>
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label" color={tone}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color={tone}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
        <Icon name="chevron-right" size={18} tone={tone} />
      </Touchable>
    );
  }
  return (
    <View accessible role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // A short detail shares the message's line.
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
