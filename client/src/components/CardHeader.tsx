import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface CardHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Shown beside the title, or below it when both do not fit. */
  annotation?: ReactNode;
}

export function CardHeader({ leading, title, subtitle, annotation }: CardHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {annotation}
        </View>
        <AppText variant="detail" color="secondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
