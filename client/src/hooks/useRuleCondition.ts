import { DEFAULT_DUE_THRESHOLD_PCT, DEFAULT_THRESHOLDS, type AlertRule } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';
import { useSensorTimeoutHours } from './useServices';

interface RuleCondition {
  /** The rule's threshold or its default. Null for an event type that takes none. */
  effectiveThreshold: number | null;
  description: string;
}

export function useRuleCondition({
  eventType,
  threshold,
}: Pick<AlertRule, 'eventType' | 'threshold'>): RuleCondition {
  const { t } = useTranslation();
  const { formatAlertValue } = useFormatters();
  const sensorTimeoutHours = useSensorTimeoutHours();
  const defaultThresholds = {
    ...DEFAULT_THRESHOLDS,
    fill_above: DEFAULT_DUE_THRESHOLD_PCT,
    sensor_offline: sensorTimeoutHours,
    overflow: null,
    rodent: null,
  };
  const effectiveThreshold = threshold ?? defaultThresholds[eventType];
  const description =
    eventType === 'fill_above' && threshold === null
      ? t('alertRules.dueCondition')
      : t(`alertRules.condition.${eventType}`, { value: formatAlertValue(eventType, effectiveThreshold) });
  return { effectiveThreshold, description };
}
