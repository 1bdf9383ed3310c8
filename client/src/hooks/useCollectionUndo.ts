import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useUserServices } from './useServices';

/** Returns a function that queues an undo and reports the result in a toast. */
export function useCollectionUndo(): (containerId: string, collectionId: string) => Promise<void> {
  const { t } = useTranslation();
  const { collections } = useUserServices();
  return async (containerId, collectionId) => {
    try {
      await collections.undoCollection({ containerId, collectionId });
      showToast(t('collection.undone'));
    } catch {
      showToast(t('common.error.notSaved'), { isError: true });
    }
  };
}
