import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/** Returns a function that asks before input is lost, and resolves to whether the user agreed. */
export function useDiscardConfirmation(title: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
