import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useUserServices } from './useServices';

/** Returns a function that queues an undo and reports the result in a toast. */
export function useCollectionUndo(): (containerId: string, collectionId: string) => Promise<void> {
  const { t } = useTranslation();
  const { collections } = useUserServices();
  return async (containerId, collectionId) => {
    try {
      const outcome = await collections.undoCollection({ containerId, collectionId });
      if (outcome === 'undone') showToast(t('collection.undone'));
      else showToast(t('collection.undoExpired'), { isError: true });
    } catch {
      showToast(t('common.error.notSaved'), { isError: true });
    }
  };
}
