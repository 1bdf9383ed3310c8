import type { Collection, Skip } from '@fillway/core';
import { useState } from 'react';
import { MdDoneAll, MdHourglassTop, MdLocalShipping, MdUndo } from 'react-icons/md';
import { httpClient } from '../../api/httpClient';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmModal } from '../../components/ConfirmModal';
import { EmptyState } from '../../components/EmptyState';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { Summary } from '../../components/Summary';
import { DateTime } from '../../components/Time';
import { SKIP_REASON_LABELS, type Display } from '../../constants/displays';
import { usePagedList } from '../../hooks/usePagedList';
import { joinDetails } from '../../utils/format';

function getConfirmationDisplay({ undoneAt, confirmedAt }: Collection): Display {
  if (undoneAt !== null) return { label: 'Undone', tone: 'grey', icon: MdUndo };
  if (confirmedAt === null) return { label: 'Not confirmed', tone: 'amber', icon: MdHourglassTop };
  return { label: 'Confirmed', tone: 'green', icon: MdDoneAll };
}

export function CollectionHistory({ containerId }: { containerId: string }) {
  const collections = usePagedList<Collection>('/collections', { containerId, limit: 6 });
  const [undoTarget, setUndoTarget] = useState<Collection | null>(null);
  if (collections.items.length === 0) {
    return (
      <EmptyState
        icon={MdLocalShipping}
        title="Not collected yet"
        message="Crews record collections on their phones."
      />
    );
  }

  return (
    <>
      <ul className="row-list">
        {collections.items.map((collection) => (
          <li key={collection.id}>
            <Summary
              title={collection.userName}
              subtitle={joinDetails(`Estimated ${collection.fillAtPickup}`, collection.note)}
            />
            <Badge {...getConfirmationDisplay(collection)} />
            <DateTime at={collection.at} />
            <IconButton
              icon={MdUndo}
              label="Undo collection"
              disabled={collection.undoneAt !== null}
              onClick={() => setUndoTarget(collection)}
            />
          </li>
        ))}
      </ul>
      <LoadMoreButton list={collections} />
      {undoTarget && (
        <ConfirmModal
          title={`Undo this collection by ${undoTarget.userName}?`}
          description="It stays in the history, but no longer counts for the status or the statistics."
          confirmLabel="Undo"
          successMessage="Collection undone"
          onConfirm={() =>
            httpClient.post(`/collections/${undoTarget.id}/undo`, { at: new Date().toISOString() })
          }
          onClose={() => setUndoTarget(null)}
        />
      )}
    </>
  );
}

export function SkipHistory({ containerId }: { containerId: string }) {
  const skips = usePagedList<Skip>('/skips', { containerId });
  if (skips.items.length === 0) return null;
  return (
    <Card title="Skipped stops">
      <ul className="row-list">
        {skips.items.map((skip) => (
          <li key={skip.id}>
            <Summary
              title={SKIP_REASON_LABELS[skip.reason]}
              subtitle={joinDetails(skip.userName, skip.note)}
            />
            <DateTime at={skip.at} />
          </li>
        ))}
      </ul>
      <LoadMoreButton list={skips} />
    </Card>
  );
}
