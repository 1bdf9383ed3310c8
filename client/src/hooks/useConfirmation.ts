import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that opens the system's dialog and resolves to whether the user confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  return useCallback(
    ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              onPress: () => resolve(true),
            },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
    [t],
  );
}
