import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { type AlertRule, computeElapsedMs, HOUR_MS, isInScope } from '@fillway/core';
import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../context';
import { runTransaction } from '../database/transaction';
import { listEnabledAlertRules } from '../models/alertRuleModel';
import { listTimedOutContainers, saveAlertState } from '../models/alertStateModel';
import { getOrganization, listOrganizations } from '../models/organizationModel';
import { AlertDispatcher } from './alertService';
import { touchContainers } from './containerSyncService';

const BATCH_SIZE = 500;

interface TimeoutRun {
  context: AppContext;
  now: Date;
  alerts: AlertDispatcher;
}

function listTimeoutRules({ database }: AppContext, orgId: string): AlertRule[] {
  return listEnabledAlertRules(database, orgId).filter(({ eventType }) => eventType === 'sensor_offline');
}

/** Returns the `afterId` of the next batch, or null after the last batch. */
function raiseBatch(
  { context, now, alerts }: TimeoutRun,
  orgId: string,
  ruleId: string,
  afterId: string,
): string | null {
  const { database } = context;
  // A supervisor may change or delete the rule between two batches.
  const rule = listTimeoutRules(context, orgId).find(({ id }) => id === ruleId);
  if (rule === undefined) return null;

  const cutoff = subHours(now, rule.threshold ?? getOrganization(database, orgId).sensorTimeoutHours);
  const candidates = listTimedOutContainers(database, rule, cutoff.toISOString(), afterId, BATCH_SIZE);
  const containers = candidates.filter((container) => isInScope(rule, container));
  for (const container of containers) {
    const value = Math.floor(computeElapsedMs(container.lastReadingAt, now) / HOUR_MS);
    saveAlertState(database, container.id, rule, { firedAtMs: now.getTime(), clearingSinceMs: null });
    alerts.raiseAlert(rule, container.id, value, now.getTime());
  }
  touchContainers(
    context,
    orgId,
    containers.map(({ id }) => id),
  );
  return candidates.length < BATCH_SIZE ? null : candidates[BATCH_SIZE - 1].id;
}

/** Fires the sensor_offline rules of every organisation. */
export async function raiseSensorTimeoutAlerts(context: AppContext): Promise<void> {
  const run: TimeoutRun = { context, now: context.clock(), alerts: new AlertDispatcher(context) };
  const rules = listOrganizations(context.database).flatMap(({ id }) => listTimeoutRules(context, id));
  for (const { id: ruleId, orgId } of rules) {
    let nextAfterId: string | null = '';
    while (nextAfterId !== null) {
      const afterId: string = nextAfterId;
      await yieldToEventLoop();
      nextAfterId = runTransaction(context, () => raiseBatch(run, orgId, ruleId, afterId));
    }
  }
  runTransaction(context, () => run.alerts.notifyRecipients());
}
