import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme, spacing } from '../../constants/theme';
import { IconButton } from '../IconButton';

/** A dark, full-screen surface for the camera or a photo. It is open while it is mounted. */
export function MediaModal({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.surface, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.content}>
          {children}
          <IconButton
            icon="x"
            variant="outlined"
            label={t('common.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: darkTheme.colors.page },
  content: { flex: 1 },
  closeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
