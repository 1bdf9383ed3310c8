import type {
  ContainerStatus,
  EventType,
  PlanStatus,
  ReportStatus,
  ReportType,
  Role,
  Site,
  SkipReason,
  Stream,
} from '@fillway/core';
import type { IconType } from 'react-icons';
import {
  MdBatteryAlert,
  MdBlock,
  MdBuild,
  MdCheckCircleOutline,
  MdDeleteOutline,
  MdDoneAll,
  MdErrorOutline,
  MdFactory,
  MdHourglassTop,
  MdLocalFireDepartment,
  MdOutlineFlag,
  MdOutlineShield,
  MdPersonOutline,
  MdPestControlRodent,
  MdRecycling,
  MdSchedule,
  MdScreenRotation,
  MdSensorsOff,
  MdTrendingUp,
  MdVerticalAlignTop,
  MdWarehouse,
  MdWarningAmber,
  MdWrongLocation,
} from 'react-icons/md';
import type { Tone } from './colors';

/** How one value of an enum appears in badges, tiles and option lists. */
export interface Display {
  label: string;
  tone: Tone;
  icon: IconType;
}

export const STATUS_DISPLAYS: Record<ContainerStatus, Display> = {
  overflow: { label: 'Overflow', tone: 'red', icon: MdWarningAmber },
  due: { label: 'Due', tone: 'amber', icon: MdSchedule },
  ok: { label: 'OK', tone: 'green', icon: MdCheckCircleOutline },
  collected: { label: 'Collected', tone: 'green', icon: MdDoneAll },
  offline: { label: 'Offline', tone: 'grey', icon: MdSensorsOff },
};

export const STREAM_DISPLAYS: Record<Stream, Display> = {
  trash: { label: 'Trash', tone: 'grey', icon: MdDeleteOutline },
  recycling: { label: 'Recycling', tone: 'blue', icon: MdRecycling },
};

export const EVENT_DISPLAYS: Record<EventType, Display> = {
  high_temperature: { label: 'High temperature', tone: 'red', icon: MdLocalFireDepartment },
  overflow: STATUS_DISPLAYS.overflow,
  tilt: { label: 'Tipped over', tone: 'amber', icon: MdScreenRotation },
  fill_above: { label: 'High fill level', tone: 'amber', icon: MdVerticalAlignTop },
  fill_spike: { label: 'Fill spike', tone: 'amber', icon: MdTrendingUp },
  rodent: { label: 'Rodent activity', tone: 'amber', icon: MdPestControlRodent },
  sensor_offline: { label: 'Sensor offline', tone: 'grey', icon: MdSensorsOff },
  low_battery: { label: 'Low battery', tone: 'grey', icon: MdBatteryAlert },
};

export const REPORT_TYPE_DISPLAYS: Record<ReportType, Display> = {
  damaged: { label: 'Damaged', tone: 'grey', icon: MdBuild },
  relocated: { label: 'Moved', tone: 'blue', icon: MdWrongLocation },
};

export const REPORT_STATUS_DISPLAYS: Record<ReportStatus, Display> = {
  open: { label: 'Open', tone: 'amber', icon: MdOutlineFlag },
  resolved: { label: 'Resolved', tone: 'green', icon: MdCheckCircleOutline },
  rejected: { label: 'Rejected', tone: 'grey', icon: MdBlock },
};

export const PLAN_STATUS_DISPLAYS: Record<PlanStatus, Display> = {
  running: { label: 'Planning', tone: 'amber', icon: MdHourglassTop },
  ready: { label: 'Ready', tone: 'blue', icon: MdCheckCircleOutline },
  published: { label: 'Published', tone: 'green', icon: MdDoneAll },
  cancelled: { label: 'Cancelled', tone: 'grey', icon: MdBlock },
  failed: { label: 'Failed', tone: 'red', icon: MdErrorOutline },
};

export const ROLE_DISPLAYS: Record<Role, Display> = {
  collector: { label: 'Collector', tone: 'grey', icon: MdPersonOutline },
  supervisor: { label: 'Supervisor', tone: 'blue', icon: MdOutlineShield },
};

export const SITE_KIND_DISPLAYS: Record<Site['kind'], Display> = {
  depot: { label: 'Depot', tone: 'grey', icon: MdWarehouse },
  disposal: { label: 'Disposal site', tone: 'blue', icon: MdFactory },
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  blocked: 'Blocked',
  no_access: 'No access',
  not_found: 'Container not found',
  vehicle_full: 'Vehicle full',
  unsafe: 'Unsafe to collect',
  other: 'Other reason',
};
