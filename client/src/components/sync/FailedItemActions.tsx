import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useUserServices } from '../../hooks/useServices';
import { isRetryable, type QueueItem } from '../../stores/queueStore';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { showToast } from '../Toast';

export function FailedItemActions({ item, onDiscarded }: { item: QueueItem; onDiscarded?: () => void }) {
  const { t } = useTranslation();
  const { queue } = useUserServices();
  const requestConfirmation = useConfirmation();
  const title = `${t(`sync.kind.${item.kind}`)}, ${item.containerLabel}`;

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await queue.discardItem(item.id).catch(() => showToast(t('common.error.notSaved'), { isError: true }));
    onDiscarded?.();
  }

  return (
    <ButtonRow>
      <Button
        variant="outlined"
        tone="danger"
        label={t('common.discard')}
        accessibilityLabel={t('sync.discardItem', { title })}
        onPress={confirmDiscard}
      />
      {isRetryable(item) && (
        <Button
          variant="tinted"
          label={t('common.retry')}
          accessibilityLabel={t('sync.retryItem', { title })}
          onPress={() => queue.retryItem(item.id)}
        />
      )}
    </ButtonRow>
  );
}
