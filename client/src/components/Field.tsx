import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  annotation?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** A form control with its label above and its hint or error below. */
export function Field({ label, annotation, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {annotation !== undefined && (
          <AppText variant="detail" color="secondary">
            {annotation}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
