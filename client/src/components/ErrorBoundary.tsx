import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

function CrashNotice({ onReload }: { onReload: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-octagon"
      tone="danger"
      title={t('common.error.crashTitle')}
      message={t('common.error.crashMessage')}
      action={{ label: t('common.error.reload'), onPress: onReload }}
    />
  );
}

/** The queue and the route live in the services, outside React, so remounting the screens keeps them. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) return <CrashNotice onReload={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
