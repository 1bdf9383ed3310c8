import type { Container } from '@fillway/core';
import { ACCENT_COLORS } from '../constants/colors';
import { STATUS_DISPLAYS } from '../constants/displays';
import { formatPercent } from '../utils/format';

export function FillLevel({ container: { fillPct, status, dueThresholdPct } }: { container: Container }) {
  if (fillPct === null) return <span className="muted">No reading</span>;
  const isStillFull = status === 'collected' && fillPct >= dueThresholdPct;
  const { tone } = STATUS_DISPLAYS[isStillFull ? 'due' : status];
  return (
    <span className="fill-level">
      <span className="bar">
        <span style={{ width: `${fillPct}%`, background: ACCENT_COLORS[tone] }} />
      </span>
      {formatPercent(fillPct)}
    </span>
  );
}
