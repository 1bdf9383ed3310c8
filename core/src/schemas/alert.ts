import { z } from 'zod';
import { idSchema, nameSchema, pageQuerySchema, timestampSchema } from './common';

/** Ordered from most to least urgent. */
export const EVENT_TYPES = [
  'high_temperature',
  'overflow',
  'tilt',
  'fill_above',
  'fill_spike',
  'rodent',
  'sensor_offline',
  'low_battery',
] as const;
export const eventTypeSchema = z.enum(EVENT_TYPES);
export type EventType = z.infer<typeof eventTypeSchema>;

export interface ThresholdRange {
  min: number;
  max: number;
  unit: 'percent' | 'points' | 'degrees' | 'hours' | 'celsius';
}

/** Null for an event type that takes no threshold. */
export const THRESHOLD_RANGES: Record<EventType, ThresholdRange | null> = {
  high_temperature: { min: 40, max: 150, unit: 'celsius' },
  overflow: null,
  tilt: { min: 20, max: 180, unit: 'degrees' },
  fill_above: { min: 20, max: 100, unit: 'percent' },
  fill_spike: { min: 5, max: 100, unit: 'points' },
  rodent: null,
  sensor_offline: { min: 1, max: 720, unit: 'hours' },
  low_battery: { min: 5, max: 80, unit: 'percent' },
};

/**
 * Used when a rule's threshold is null. fill_above defaults to the container's dueThresholdPct and
 * sensor_offline to the organisation's sensorTimeoutHours.
 */
export const DEFAULT_THRESHOLDS = {
  high_temperature: 70,
  tilt: 45,
  fill_spike: 30,
  low_battery: 20,
} as const;

export const SCOPE_TYPES = ['all', 'team', 'container'] as const;

const recipientSchema = z
  .string()
  .regex(
    /^(container_team|role:(collector|supervisor)|team:.{1,100})$/,
    'Expected container_team, role:collector, role:supervisor or team:<id>',
  );

const alertRuleFieldsSchema = z.object({
  name: nameSchema,
  eventType: eventTypeSchema,
  threshold: z.number().nullable(),
  scopeType: z.enum(SCOPE_TYPES),
  scopeId: idSchema.nullable(),
  recipients: z.array(recipientSchema).min(1).max(100),
  enabled: z.boolean(),
});

export const alertRuleSchema = alertRuleFieldsSchema.extend({ id: idSchema, orgId: idSchema });
export type AlertRule = z.infer<typeof alertRuleSchema>;

export const alertRuleChangesSchema = alertRuleFieldsSchema.partial();
export type AlertRuleChanges = z.infer<typeof alertRuleChangesSchema>;

export const alertRuleInputSchema = alertRuleFieldsSchema
  .extend({
    threshold: z.number().nullable().default(null),
    scopeId: idSchema.nullable().default(null),
    enabled: z.boolean().default(true),
  })
  .superRefine(({ eventType, threshold, scopeType, scopeId }, context) => {
    const range = THRESHOLD_RANGES[eventType];
    if (threshold !== null && range !== null && (threshold < range.min || threshold > range.max)) {
      const message = `Expected ${range.min} to ${range.max} for ${eventType}`;
      context.addIssue({ code: 'custom', path: ['threshold'], input: threshold, message });
    }
    if (scopeType !== 'all' && scopeId === null) {
      const message = `Expected an id for scopeType ${scopeType}`;
      context.addIssue({ code: 'custom', path: ['scopeId'], input: scopeId, message });
    }
  });
export type AlertRuleInput = z.infer<typeof alertRuleInputSchema>;

export const alertSchema = z.object({
  id: idSchema,
  ruleId: idSchema,
  ruleName: z.string(),
  containerId: idSchema,
  containerLabel: z.string(),
  containerAddress: z.string().nullable(),
  /** The container's fill level at the time of the request, which shows whether the alert still applies. */
  currentFillPct: z.int().nullable(),
  eventType: eventTypeSchema,
  /** In the unit of the event type's threshold; the fill level for overflow; null for rodent. */
  value: z.number().nullable(),
  at: timestampSchema,
  read: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertQuerySchema = pageQuerySchema.extend({
  eventType: eventTypeSchema.optional(),
  containerId: idSchema.optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;

/** `unreadCount` stops at this value. */
export const MAX_UNREAD_COUNT = 100;

export const alertPageSchema = z.object({
  items: z.array(alertSchema),
  nextCursor: z.string().nullable(),
  unreadCount: z.int().max(MAX_UNREAD_COUNT),
});
export type AlertPage = z.infer<typeof alertPageSchema>;
