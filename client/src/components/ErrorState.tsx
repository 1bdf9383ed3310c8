import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  /** Defaults to the message for an unreachable server. */
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      tone="danger"
      title={title ?? t('common.error.loadFailed')}
      message={message ?? t('common.error.unreachable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
