import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone = 'neutral', title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText variant="section" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondary" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="tinted" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.page,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  centered: { textAlign: 'center' },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
});
