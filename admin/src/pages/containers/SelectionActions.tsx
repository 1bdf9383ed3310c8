import { DEFAULT_DUE_THRESHOLD_PCT } from '@fillway/core';
import { Suspense, useState } from 'react';
import { MdTune } from 'react-icons/md';
import { Button } from '../../components/Button';
import { formatCount, formatNumber } from '../../utils/format';
import { NewPlanButton } from '../plans/NewPlanButton';
import { ThresholdModal } from './ThresholdModal';

interface SelectionActionsProps {
  containerIds: string[];
  rowCount: number;
  onSelectAll: () => void;
  onClear: () => void;
}

export function SelectionActions({ containerIds, rowCount, onSelectAll, onClear }: SelectionActionsProps) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <div className="actions">
      <Button variant="primary" icon={MdTune} onClick={() => setIsEditing(true)}>
        Set threshold
      </Button>
      <Suspense
        fallback={
          <Button isBusy aria-busy>
            Plan these
          </Button>
        }
      >
        <NewPlanButton containerIds={containerIds} />
      </Suspense>
      <strong className="selection-count">{formatNumber(containerIds.length)} selected</strong>
      {containerIds.length < rowCount && (
        <Button variant="text" onClick={onSelectAll}>
          Select all {formatNumber(rowCount)}
        </Button>
      )}
      <Button variant="text" onClick={onClear}>
        Clear
      </Button>
      {isEditing && (
        <ThresholdModal
          subject={formatCount(containerIds.length, 'container')}
          containerIds={containerIds}
          dueThresholdPct={DEFAULT_DUE_THRESHOLD_PCT}
          onClose={() => setIsEditing(false)}
        />
      )}
    </div>
  );
}
