import {
  type Alert,
  type AlertRule,
  type Container,
  HOUR_MS,
  resolveRecipients,
  selectPushes,
} from '@fillway/core';
import type { AppContext } from '../context';
import { insertAlert } from '../models/alertModel';
import { getOrganization } from '../models/organizationModel';
import { listUserIdsByRole, listUserIdsByTeams } from '../models/userModel';
import { notifyUsers } from './notificationService';

type AlertContainer = Pick<Container, 'id' | 'label' | 'teamId'>;
type PushableAlert = Pick<Alert, 'id' | 'containerId' | 'containerLabel' | 'eventType' | 'value' | 'at'>;

/** The alerts of one request or job run by recipient, collected so that many of them become one push. */
export type PendingPushes = Map<string, PushableAlert[]>;

function listRecipientIds({ database }: AppContext, rule: AlertRule, container: AlertContainer): string[] {
  const { roles, teamIds } = resolveRecipients(rule.recipients, container.teamId);
  const roleMemberIds = roles.flatMap((role) => listUserIdsByRole(database, rule.orgId, role));
  return [...new Set([...roleMemberIds, ...listUserIdsByTeams(database, rule.orgId, teamIds)])];
}

/** Adds an alert to the feed and, unless its reading arrived more than sensorTimeoutHours late, to `pendingPushes`. */
export function raiseAlert(
  context: AppContext,
  pendingPushes: PendingPushes,
  {
    rule,
    container,
    value,
    atMs,
  }: { rule: AlertRule; container: AlertContainer; value: number | null; atMs: number },
): void {
  const { database, clock } = context;
  const recipientIds = listRecipientIds(context, rule, container);
  const event = { containerId: container.id, value, at: new Date(atMs).toISOString() };
  const id = insertAlert(database, rule, event, recipientIds);
  if (clock().getTime() - atMs > getOrganization(database, rule.orgId).sensorTimeoutHours * HOUR_MS) return;

  const alert = { ...event, id, containerLabel: container.label, eventType: rule.eventType };
  for (const userId of recipientIds) {
    const alerts = pendingPushes.get(userId) ?? [];
    alerts.push(alert);
    pendingPushes.set(userId, alerts);
  }
}

/** Call it inside runTransaction. */
export function notifyRecipients(context: AppContext, pendingPushes: PendingPushes): void {
  for (const [userId, alerts] of pendingPushes) {
    const { separateAlerts, summarizedCount } = selectPushes(alerts);
    for (const { id, containerId, containerLabel, eventType, value } of separateAlerts) {
      notifyUsers(context, [userId], {
        type: 'alert',
        data: { alertId: id, containerId, containerLabel, eventType, value },
      });
    }
    if (summarizedCount > 0) {
      notifyUsers(context, [userId], { type: 'alert_summary', data: { alertCount: summarizedCount } });
    }
  }
}
