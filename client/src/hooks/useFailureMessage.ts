import { useTranslation } from 'react-i18next';
import type { QueueFailure } from '../stores/queueStore';

/** Returns a function that tells the user why a queued item was not stored. */
export function useFailureMessage(): (failure: QueueFailure) => string {
  const { t } = useTranslation();
  return (failure) => {
    if (failure.reason === 'duplicate') return t('sync.failure.duplicate', { userName: failure.userName });
    if (failure.reason === 'rejected') return t('sync.failure.rejected', { message: failure.message });
    return t(`sync.failure.${failure.reason}`);
  };
}
