import { expect, test } from 'vitest';
import { alertRuleInputSchema } from '../src';

test.each([
  ['fill_above', 20, 100],
  ['fill_spike', 5, 100],
  ['tilt', 20, 180],
  ['sensor_offline', 1, 720],
  ['high_temperature', 40, 150],
  ['low_battery', 5, 80],
])('a %s rule takes a threshold from %i to %i', (eventType, min, max) => {
  const rule = { name: 'Rule', eventType, scopeType: 'all', recipients: ['container_team'] };

  const acceptedThresholds = [min - 1, min, max, max + 1].filter(
    (threshold) => alertRuleInputSchema.safeParse({ ...rule, threshold }).success,
  );

  expect(acceptedThresholds).toEqual([min, max]);
});
