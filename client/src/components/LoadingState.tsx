import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export function LoadingState() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={tones.primary.main}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xl } });
