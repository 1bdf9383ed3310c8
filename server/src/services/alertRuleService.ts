import { type AlertRule, type AlertRuleInput, resolveRecipients, THRESHOLD_RANGES } from '@fillway/core';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { createId } from '../database/ids';
import { runTransaction } from '../database/transaction';
import { deleteAlertRule, getAlertRule, saveAlertRule } from '../models/alertRuleModel';
import { clearRuleStates } from '../models/alertStateModel';
import { getContainerSummary } from '../models/containerModel';
import { getDefaultTeamId, getTeam } from '../models/teamModel';
import { touchContainers } from './containerSyncService';

const DEFAULT_RULES: Pick<AlertRule, 'name' | 'eventType' | 'recipients'>[] = [
  { name: 'Needs emptying', eventType: 'fill_above', recipients: ['container_team'] },
  { name: 'Overflowing', eventType: 'overflow', recipients: ['container_team', 'role:supervisor'] },
  { name: 'Sudden fill', eventType: 'fill_spike', recipients: ['role:supervisor'] },
  { name: 'Tipped over', eventType: 'tilt', recipients: ['role:supervisor'] },
  { name: 'Rodent activity', eventType: 'rodent', recipients: ['role:supervisor'] },
  { name: 'Sensor offline', eventType: 'sensor_offline', recipients: ['role:supervisor'] },
  { name: 'Possible fire', eventType: 'high_temperature', recipients: ['container_team', 'role:supervisor'] },
  { name: 'Low battery', eventType: 'low_battery', recipients: ['role:supervisor'] },
];

export function createDefaultAlertRules(database: Database, orgId: string): void {
  for (const rule of DEFAULT_RULES) {
    saveAlertRule(database, {
      ...rule,
      id: createId(),
      orgId,
      threshold: null,
      scopeType: 'all',
      scopeId: null,
      enabled: true,
    });
  }
}

/** Throws NotFoundError for a team or container that is not in the rule's organisation. */
function assertReferencesExist(
  database: Database,
  { orgId, scopeType, scopeId, recipients }: AlertRule,
): void {
  if (scopeId !== null && scopeType === 'team') getTeam(database, orgId, scopeId);
  if (scopeId !== null && scopeType === 'container') getContainerSummary(database, orgId, scopeId);
  for (const teamId of resolveRecipients(recipients, getDefaultTeamId(database, orgId)).teamIds) {
    getTeam(database, orgId, teamId);
  }
}

/** Creates or replaces a rule. Its active states end, so it fires on the next matching reading. */
export function storeAlertRule(
  context: AppContext,
  orgId: string,
  id: string,
  input: AlertRuleInput,
): AlertRule {
  const { database } = context;
  const rule = {
    id,
    orgId,
    ...input,
    threshold: THRESHOLD_RANGES[input.eventType] === null ? null : input.threshold,
    scopeId: input.scopeType === 'all' ? null : input.scopeId,
  };
  runTransaction(context, () => {
    assertReferencesExist(database, rule);
    touchContainers(context, orgId, clearRuleStates(database, id));
    saveAlertRule(database, rule);
  });
  return rule;
}

export function removeAlertRule(context: AppContext, orgId: string, id: string): void {
  const { database } = context;
  runTransaction(context, () => {
    const rule = getAlertRule(database, orgId, id);
    touchContainers(context, orgId, clearRuleStates(database, rule.id));
    deleteAlertRule(database, orgId, rule.id);
  });
}
