import { DEFAULT_THRESHOLDS, THRESHOLD_RANGES, type EventType, type ThresholdRange } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuleCondition } from '../../hooks/useRuleCondition';
import { AppSwitch } from '../AppSwitch';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';

const STEP_SIZE = 5;
const HOUR_STEPS = [1, 2, 3, 4, 6, 8, 12, 18, 24, 36, 48, 72, 96, 168, 336, 720];

function listSteps({ min, max, unit }: ThresholdRange): number[] {
  if (unit === 'hours') return HOUR_STEPS;
  return Array.from({ length: (max - min) / STEP_SIZE + 1 }, (_, index) => min + index * STEP_SIZE);
}

interface ThresholdFieldProps {
  eventType: EventType;
  threshold: number | null;
  onChange: (threshold: number | null) => void;
}

/** States when the rule fires, with a stepper for an event type that takes a threshold. */
export function ThresholdField({ eventType, threshold, onChange }: ThresholdFieldProps) {
  const { t } = useTranslation();
  const { formatAlertValue } = useFormatters();
  const { effectiveThreshold, description } = useRuleCondition({ eventType, threshold });
  const range = THRESHOLD_RANGES[eventType];
  const condition = (
    <AppText variant="strong" aria-live="polite">
      {description}
    </AppText>
  );
  if (range === null || effectiveThreshold === null) return <Card>{condition}</Card>;

  const steps = listSteps(range);
  const lowerStep = steps.findLast((step) => step < effectiveThreshold) ?? null;
  const higherStep = steps.find((step) => step > effectiveThreshold) ?? null;
  // The other event types default to a constant, which the stepper can simply show.
  const canInherit = !(eventType in DEFAULT_THRESHOLDS);
  const isInherited = canInherit && threshold === null;
  const inheritLabel = t(
    eventType === 'fill_above' ? 'alertRules.useDueLevel' : 'alertRules.useSensorTimeout',
  );

  return (
    <Card>
      {condition}
      {canInherit && (
        <View style={styles.row}>
          <AppText variant="detail" color="secondary" style={styles.label}>
            {inheritLabel}
          </AppText>
          <AppSwitch
            label={inheritLabel}
            value={isInherited}
            onChange={(isOn) => onChange(isOn ? null : effectiveThreshold)}
          />
        </View>
      )}
      {!isInherited && (
        <View style={styles.row}>
          <IconButton
            icon="minus"
            variant="tinted"
            tone="primary"
            label={t('alertRules.decrease')}
            isDisabled={lowerStep === null}
            onPress={() => onChange(lowerStep)}
          />
          <AppText variant="title" style={styles.value}>
            {formatAlertValue(eventType, effectiveThreshold)}
          </AppText>
          <IconButton
            icon="plus"
            variant="tinted"
            tone="primary"
            label={t('alertRules.increase')}
            isDisabled={higherStep === null}
            onPress={() => onChange(higherStep)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 1, textAlign: 'center' },
});
