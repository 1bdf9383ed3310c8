import {
  DEFAULT_THRESHOLDS,
  THRESHOLD_RANGES,
  type Alert,
  type EventType,
  type Team,
  type ThresholdRange,
} from '@fillway/core';
import { EVENT_DISPLAYS } from '../../constants/displays';
import { formatNumber } from '../../utils/format';
import type { Option } from '../../utils/options';

export const UNIT_SUFFIXES: Record<ThresholdRange['unit'], string> = {
  percent: '%',
  points: ' points',
  degrees: '°',
  hours: ' h',
  celsius: ' °C',
};

function formatEventValue(eventType: EventType, value: number): string {
  return `${formatNumber(value)}${UNIT_SUFFIXES[THRESHOLD_RANGES[eventType]?.unit ?? 'percent']}`;
}

export function describeAlert({ eventType, value }: Alert): string {
  const { label } = EVENT_DISPLAYS[eventType];
  return value === null ? label : `${label}: ${formatEventValue(eventType, value)}`;
}

/** Null for an event type that takes no threshold. */
export function describeThreshold(eventType: EventType, threshold: number | null): string | null {
  if (eventType === 'overflow' || eventType === 'rodent') return null;
  if (threshold !== null) return formatEventValue(eventType, threshold);
  if (eventType === 'fill_above') return 'the container’s threshold';
  if (eventType === 'sensor_offline') return 'the sensor timeout';
  return formatEventValue(eventType, DEFAULT_THRESHOLDS[eventType]);
}

export function listRecipientOptions(teams: Team[]): Option[] {
  return [
    { value: 'container_team', label: 'The container’s team' },
    { value: 'role:supervisor', label: 'Supervisors' },
    { value: 'role:collector', label: 'Collectors' },
    ...teams.map(({ id, name }) => ({ value: `team:${id}`, label: name })),
  ];
}
