import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useConfirmation } from './useConfirmation';
import { useUserServices } from './useServices';

interface QueueActions {
  retryItem: (itemId: string) => Promise<void>;
  retryAllItems: () => Promise<void>;
  /** Asks first. Resolves to whether the user confirmed. */
  discardItem: (itemId: string) => Promise<boolean>;
}

/** The queue's actions, with a toast when a change cannot be persisted. */
export function useQueueActions(): QueueActions {
  const { t } = useTranslation();
  const { queue } = useUserServices();
  const requestConfirmation = useConfirmation();

  function showSaveError(): void {
    showToast(t('common.error.notSaved'), { isError: true });
  }

  async function discardItem(itemId: string): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.discardItem(itemId).catch(showSaveError);
    return isConfirmed;
  }

  return {
    retryItem: (itemId) => queue.retryItem(itemId).catch(showSaveError),
    retryAllItems: () => queue.retryAllItems().catch(showSaveError),
    discardItem,
  };
}
