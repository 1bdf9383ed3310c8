import { canUndoCollection } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { STATUS_APPEARANCE } from '../../constants/appearance';
import { useCollectionUndo } from '../../hooks/useCollectionUndo';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useNow } from '../../hooks/useNow';
import { useUser, useUserServices } from '../../hooks/useServices';
import type { LocalContainer } from '../../stores/containerStore';
import { AppText } from '../AppText';
import { SyncBadge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { HistoryEntry } from './HistoryEntry';

export function LastCollectionCard({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const undoCollection = useCollectionUndo();
  const { label, lastCollection } = container;
  const isQueued = useStore(useUserServices().queue.store, ({ items }) =>
    items.some((item) => item.id === lastCollection?.id),
  );

  async function confirmUndo(collectionId: string) {
    const isConfirmed = await requestConfirmation({
      title: t('collection.undoTitle'),
      message: t('collection.undoMessage', { label }),
      confirmLabel: t('collection.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await undoCollection(container.id, collectionId);
  }

  return (
    <Section title={t('container.lastCollection')}>
      {lastCollection === null ? (
        <Card>
          <AppText color="secondary">{t('container.neverCollected')}</AppText>
        </Card>
      ) : (
        <Card>
          <HistoryEntry
            {...STATUS_APPEARANCE.collected}
            title={lastCollection.userName}
            at={lastCollection.at}
            detail={t(`container.fillAtPickup.${lastCollection.fillAtPickup}`)}
            note={lastCollection.note}
          />
          {isQueued && <SyncBadge syncState="pending" />}
          {canUndoCollection(lastCollection, user, now) && (
            <Button
              variant="outlined"
              tone="neutral"
              icon="rotate-ccw"
              label={t('collection.undoCollection')}
              onPress={() => confirmUndo(lastCollection.id)}
            />
          )}
        </Card>
      )}
    </Section>
  );
}
