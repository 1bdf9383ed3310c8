import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  /** Makes the row a button. */
  onPress?: () => void;
  isDisabled?: boolean;
  /** A switch or a badge. A row with `onPress` defaults to a chevron; pass null for nothing. */
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  tone = 'primary',
  label,
  detail,
  onPress,
  isDisabled,
  trailing,
}: MenuRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" />}
    </Touchable>
  );
}

/** A card of rows with a rule between each two. */
export function MenuCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separated}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  card: { gap: 0, paddingVertical: spacing.xs },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
