import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { screenContentStyle, ScreenLayout } from '../components/ScreenLayout';
import { QueueItemCard } from '../components/sync/QueueItemCard';
import { useIsConnected, useUserServices } from '../hooks/useServices';
import { isRetryable } from '../stores/queueStore';

export function SyncScreen() {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { queue } = useUserServices();
  const items = useStore(queue.store, (state) => state.items);
  const hasSendableItems = items.some((item) => item.syncState === 'pending' || isRetryable(item));

  return (
    <ScreenLayout
      title={t('sync.title')}
      footer={
        hasSendableItems && (
          <Button
            size="large"
            icon="upload-cloud"
            label={t('sync.retryAll')}
            isDisabled={!isConnected}
            onPress={queue.retryAllItems}
          />
        )
      }
    >
      <FlatList
        data={items}
        renderItem={({ item }) => <QueueItemCard item={item} />}
        ListHeaderComponent={
          isConnected ? null : (
            <Banner
              icon="wifi-off"
              tone="neutral"
              message={t('common.offline')}
              detail={t('sync.offlineHint')}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-circle"
            tone="primary"
            title={t('sync.empty')}
            message={t('sync.emptyHint')}
          />
        }
        contentContainerStyle={screenContentStyle}
      />
    </ScreenLayout>
  );
}
