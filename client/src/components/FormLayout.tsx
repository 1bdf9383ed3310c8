import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsConnected } from '../hooks/useServices';
import { Banner } from './Banner';

interface FormLayoutProps {
  /** Says what submitting does without a network. */
  offlineMessage: string;
  children: ReactNode;
}

export function FormLayout({ offlineMessage, children }: FormLayoutProps) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  return (
    <View style={styles.form}>
      {!isConnected && (
        <Banner icon="wifi-off" tone="neutral" message={t('common.offline')} detail={offlineMessage} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.page } });
