import {
  computeElapsedMs,
  computeHoursUntilDue,
  DAY_MS,
  isUnconfirmed,
  needsEmptying,
  OVERFLOW_PCT,
  type Container,
  type PlanInput,
} from '@fillway/core';
import type { JobContainer } from './planJob';

type SelectionOptions = Pick<PlanInput, 'containerIds' | 'teamIds' | 'dueWithinHours' | 'uncollectedDays'>;

const FULL_PCT = 100;

function isForecastDue(
  container: Container,
  hourCount: number,
  sensorTimeoutHours: number,
  now: Date,
): boolean {
  const hoursUntilDue = computeHoursUntilDue(container, sensorTimeoutHours, now);
  return hoursUntilDue !== null && hoursUntilDue <= hourCount;
}

function isUncollected({ lastCollection }: Container, dayCount: number, now: Date): boolean {
  return lastCollection === null || computeElapsedMs(lastCollection.at, now) >= dayCount * DAY_MS;
}

/** Whether the server adds `container` to a plan by itself. `containerIds` replaces the default selection. */
export function isSelectedForPlan(
  container: Container,
  { containerIds, teamIds, dueWithinHours, uncollectedDays }: SelectionOptions,
  sensorTimeoutHours: number,
  now: Date,
): boolean {
  if (teamIds !== undefined && !teamIds.includes(container.teamId)) return false;
  if (dueWithinHours !== undefined && isForecastDue(container, dueWithinHours, sensorTimeoutHours, now))
    return true;
  if (uncollectedDays !== undefined && isUncollected(container, uncollectedDays, now)) return true;
  if (containerIds !== undefined) return false;
  return needsEmptying(container.status) || isUnconfirmed(container, sensorTimeoutHours, now);
}

/** A container whose level is unknown counts as full, so that the vehicle has room for it. */
function estimateLoadL({ status, fillPct, capacityL }: Container): number {
  if (fillPct === null || status === 'offline' || status === 'overflow') return capacityL;
  return Math.ceil((capacityL * fillPct) / FULL_PCT);
}

/** Overflowing containers come first, then the fullest. */
function computePriority({ status, fillPct }: Container): number {
  return status === 'overflow' ? OVERFLOW_PCT + 1 : (fillPct ?? 0);
}

export function buildJobContainer(container: Container): JobContainer {
  const { id, label, address, stream, lat, lng } = container;
  return {
    id,
    label,
    address,
    stream,
    lat,
    lng,
    loadL: estimateLoadL(container),
    priority: computePriority(container),
  };
}
