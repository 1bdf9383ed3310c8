import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  description?: string;
  children?: ReactNode;
}

export function Section({ title, description, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="detail" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, marginTop: spacing.sm } });
