import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, isConnectionError } from '../api/apiError';

/** Returns a function that describes a failed request to the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (isConnectionError(error)) return t('common.error.unreachable');
      return error instanceof ApiError && error.kind === 'refused'
        ? error.message
        : t('common.error.unexpected');
    },
    [t],
  );
}
