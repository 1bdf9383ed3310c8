import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../hooks/useFormatters';
import { useNow } from '../hooks/useNow';
import { useIsConnected, useUserServices } from '../hooks/useServices';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the data on screen was fetched. */
  updatedAt: string | number;
  /** The last refresh failed, which can happen while the device has a network. */
  hasError: boolean;
}

/** Dates cached data. Renders nothing while the data is live. */
export function OfflineBanner({ updatedAt, hasError }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const isConnected = useIsConnected();
  if (isConnected && !hasError) return null;

  return (
    <Banner
      icon={isConnected ? 'cloud-off' : 'wifi-off'}
      tone="neutral"
      message={t(isConnected ? 'common.serverUnreachable' : 'common.offline')}
      detail={t('common.lastUpdated', { time: formatRecentTime(updatedAt, now) })}
    />
  );
}

/** The banner for a screen that shows the container cache. */
export function ContainerOfflineBanner() {
  const { containers } = useUserServices();
  const syncedAt = useStore(containers.store, (state) => state.syncedAt);
  const hasSyncError = useStore(containers.store, (state) => state.hasSyncError);
  return syncedAt === null ? null : <OfflineBanner updatedAt={syncedAt} hasError={hasSyncError} />;
}
