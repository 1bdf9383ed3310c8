import type { Plan, PlanSummary } from '@fillway/core';
import { formatPercent, NO_VALUE } from '../../utils/format';

export const UNASSIGNED_REASON_LABELS: Record<Plan['unassignedContainers'][number]['reason'], string> = {
  no_vehicle: 'No chosen vehicle collects its stream',
  no_disposal_site: 'No disposal site accepts its stream',
  over_capacity: 'It holds more than any vehicle',
  shift_full: 'The shifts are full',
  off_road_network: 'No road reaches it',
};

/** Compares the driving time with that of the nearest-neighbour baseline. */
export function describeSaving({ drivingSeconds, baselineDrivingSeconds }: PlanSummary): string {
  if (!drivingSeconds || !baselineDrivingSeconds) return NO_VALUE;
  const savingPct = Math.round(100 * (1 - drivingSeconds / baselineDrivingSeconds));
  if (savingPct === 0) return 'The same';
  return `${formatPercent(Math.abs(savingPct))} ${savingPct < 0 ? 'more' : 'less'}`;
}
