import { type Alert, type AlertRule, HOUR_MS, resolveRecipients, selectPushes } from '@fillway/core';
import type { AppContext } from '../context';
import { insertAlert } from '../models/alertModel';
import { getContainerSummary } from '../models/containerModel';
import { getOrganization } from '../models/organizationModel';
import { listUserIdsByRole, listUserIdsByTeams } from '../models/userModel';
import { notifyUsers } from './notificationService';

type PushableAlert = Pick<Alert, 'id' | 'containerId' | 'containerLabel' | 'eventType' | 'value' | 'at'>;

/** Raises the alerts of one request or job run. It defers their pushes, so that one summary can replace many. */
export class AlertDispatcher {
  private readonly pushableAlertsByUserId = new Map<string, PushableAlert[]>();
  private readonly recipientIdsByAudience = new Map<string, string[]>();

  constructor(private readonly context: AppContext) {}

  /** An alert that is raised more than sensorTimeoutHours after `atMs` is stored but not pushed. */
  raiseAlert(rule: AlertRule, containerId: string, value: number | null, atMs: number): void {
    const { database, clock } = this.context;
    const { label: containerLabel, teamId } = getContainerSummary(database, rule.orgId, containerId);
    const recipientIds = this.listRecipientIds(rule, teamId);
    const at = new Date(atMs).toISOString();
    const id = insertAlert(database, rule, { containerId, value, at }, recipientIds);
    if (clock().getTime() - atMs > getOrganization(database, rule.orgId).sensorTimeoutHours * HOUR_MS) return;

    const alert = { id, containerId, containerLabel, eventType: rule.eventType, value, at };
    for (const userId of recipientIds) {
      const alerts = this.pushableAlertsByUserId.get(userId) ?? [];
      alerts.push(alert);
      this.pushableAlertsByUserId.set(userId, alerts);
    }
  }

  /** Call it once, inside runTransaction, after the last alert. */
  notifyRecipients(): void {
    for (const [userId, alerts] of this.pushableAlertsByUserId) {
      const { separateAlerts, summarizedCount } = selectPushes(alerts);
      for (const { id, containerId, containerLabel, eventType, value } of separateAlerts) {
        const data = { alertId: id, containerId, containerLabel, eventType, value };
        notifyUsers(this.context, [userId], { type: 'alert', data });
      }
      if (summarizedCount > 0) {
        notifyUsers(this.context, [userId], { type: 'alert_summary', data: { alertCount: summarizedCount } });
      }
    }
  }

  private listRecipientIds({ orgId, recipients }: AlertRule, containerTeamId: string): string[] {
    const { database } = this.context;
    const { roles, teamIds } = resolveRecipients(recipients, containerTeamId);
    const audience = [orgId, ...roles, ...teamIds].join();
    let recipientIds = this.recipientIdsByAudience.get(audience);
    if (recipientIds === undefined) {
      const roleMemberIds = roles.flatMap((role) => listUserIdsByRole(database, orgId, role));
      recipientIds = [...new Set([...roleMemberIds, ...listUserIdsByTeams(database, orgId, teamIds)])];
      this.recipientIdsByAudience.set(audience, recipientIds);
    }
    return recipientIds;
  }
}
