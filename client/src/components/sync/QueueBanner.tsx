import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SYNC_APPEARANCE } from '../../constants/appearance';
import { useIsConnected, useUserServices } from '../../hooks/useServices';
import { Banner } from '../Banner';

export function QueueBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const items = useStore(useUserServices().queue.store, (state) => state.items);
  const failedCount = items.filter((item) => item.syncState === 'failed').length;
  const openSync = () => navigation.navigate('Sync');

  if (failedCount > 0) {
    return (
      <Banner
        {...SYNC_APPEARANCE.failed}
        message={t('sync.failedCount', { count: failedCount })}
        onPress={openSync}
      />
    );
  }
  // Every item passes through the queue, so a first attempt in flight would make the banner flash.
  const isWaiting = items.length > 1 || items.some((item) => !isConnected || item.nextAttemptAt !== null);
  if (!isWaiting) return null;
  return (
    <Banner
      {...SYNC_APPEARANCE.pending}
      message={t('sync.pendingCount', { count: items.length })}
      onPress={openSync}
    />
  );
}
