import type { ContainerStatus, EventType, ReportType, SkipReason, Stream } from '@fillway/core';
import type { IconName } from '../components/Icon';
import type { LocalContainer } from '../stores/containerStore';
import type { Tone } from './theme';

/** Every value has an icon as well as a tone, so that colour is never the only signal. */
export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCE: Record<ContainerStatus, Appearance> = {
  ok: { icon: 'check', tone: 'primary' },
  due: { icon: 'clock', tone: 'warning' },
  overflow: { icon: 'alert-triangle', tone: 'danger' },
  collected: { icon: 'check-circle', tone: 'primary' },
  offline: { icon: 'wifi-off', tone: 'neutral' },
};

/** The appearance of a fill level. After a collection the level is in doubt, so it is never green. */
export function getFillAppearance({ status, isUnconfirmed }: LocalContainer): Appearance {
  if (isUnconfirmed) return { icon: 'help-circle', tone: 'warning' };
  return status === 'collected' ? { icon: 'check-circle', tone: 'neutral' } : STATUS_APPEARANCE[status];
}

export const STREAM_APPEARANCE: Record<Stream, Appearance> = {
  trash: { icon: 'trash-2', tone: 'neutral' },
  recycling: { icon: 'refresh-ccw', tone: 'info' },
};

export const EVENT_APPEARANCE: Record<EventType, Appearance> = {
  high_temperature: { icon: 'flame-outline', tone: 'danger' },
  overflow: { icon: 'alert-triangle', tone: 'danger' },
  tilt: { icon: 'corner-right-down', tone: 'danger' },
  fill_above: { icon: 'bar-chart', tone: 'warning' },
  fill_spike: { icon: 'trending-up', tone: 'warning' },
  rodent: { icon: 'paw-outline', tone: 'warning' },
  sensor_offline: { icon: 'wifi-off', tone: 'neutral' },
  low_battery: { icon: 'battery', tone: 'neutral' },
};

export const REPORT_TYPE_APPEARANCE: Record<ReportType, Appearance> = {
  damaged: { icon: 'tool', tone: 'warning' },
  relocated: { icon: 'move', tone: 'info' },
};

export const SYNC_APPEARANCE: Record<'pending' | 'synced' | 'failed', Appearance> = {
  pending: { icon: 'upload-cloud', tone: 'warning' },
  synced: { icon: 'check', tone: 'primary' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export const SKIP_REASON_ICONS: Record<SkipReason, IconName> = {
  blocked: 'slash',
  no_access: 'lock',
  not_found: 'help-circle',
  vehicle_full: 'truck',
  unsafe: 'alert-triangle',
  other: 'more-horizontal',
};
