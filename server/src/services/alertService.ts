import {
  type Alert,
  type AlertRule,
  HOUR_MS,
  MAX_SEPARATE_PUSH_COUNT,
  resolveRecipients,
  selectPushedAlerts,
} from '@fillway/core';
import type { AppContext } from '../context';
import { insertAlert } from '../models/alertModel';
import { findOrInsertAudience } from '../models/audienceModel';
import { getContainerSummary } from '../models/containerModel';
import { getOrganization } from '../models/organizationModel';
import { listUserIdsByRole, listUserIdsByTeams } from '../models/userModel';
import { notifyUsers } from './notificationService';

type PushableAlert = Pick<Alert, 'id' | 'containerId' | 'containerLabel' | 'eventType' | 'value' | 'at'>;

interface Audience {
  id: number;
  userIds: string[];
}

function appendAlert(
  alertsByUserId: Map<string, PushableAlert[]>,
  userId: string,
  alert: PushableAlert,
): void {
  const alerts = alertsByUserId.get(userId) ?? [];
  alerts.push(alert);
  alertsByUserId.set(userId, alerts);
}

/** Raises the alerts of one request or job run. It defers their pushes, so that one summary can replace many. */
export class AlertDispatcher {
  /** The alerts since the last call of notifyOfFires. */
  private readonly newAlertsByUserId = new Map<string, PushableAlert[]>();
  private readonly deferredAlertsByUserId = new Map<string, PushableAlert[]>();
  private readonly audiencesByRecipients = new Map<string, Audience>();

  constructor(private readonly context: AppContext) {}

  /** An alert that is raised more than sensorTimeoutHours after `atMs` is stored but not pushed. */
  raiseAlert(rule: AlertRule, containerId: string, value: number | null, atMs: number): void {
    const { database, clock } = this.context;
    const { label: containerLabel, teamId } = getContainerSummary(database, rule.orgId, containerId);
    const audience = this.resolveAudience(rule, teamId);
    const at = new Date(atMs).toISOString();
    const id = insertAlert(database, rule, { containerId, value, at }, audience.id);
    if (clock().getTime() - atMs > getOrganization(database, rule.orgId).sensorTimeoutHours * HOUR_MS) return;

    const alert = { id, containerId, containerLabel, eventType: rule.eventType, value, at };
    for (const userId of audience.userIds) appendAlert(this.newAlertsByUserId, userId, alert);
  }

  /** A fire is never deferred or summarised. Call it inside runTransaction, after each batch of alerts. */
  notifyOfFires(): void {
    for (const [userId, alerts] of this.newAlertsByUserId) {
      for (const alert of selectPushedAlerts(alerts)) {
        if (alert.eventType === 'high_temperature') this.notifyOfAlert(userId, alert);
        else appendAlert(this.deferredAlertsByUserId, userId, alert);
      }
    }
    this.newAlertsByUserId.clear();
  }

  /** Call it once, inside runTransaction, after the last alert. */
  notifyRecipients(): void {
    this.notifyOfFires();
    for (const [userId, alerts] of this.deferredAlertsByUserId) {
      if (alerts.length > MAX_SEPARATE_PUSH_COUNT) {
        notifyUsers(this.context, [userId], { type: 'alert_summary', data: { alertCount: alerts.length } });
      } else {
        for (const alert of alerts) this.notifyOfAlert(userId, alert);
      }
    }
  }

  /** Forgets the alerts since the last call of notifyOfFires, whose transaction was rolled back. */
  discardNewAlerts(): void {
    this.newAlertsByUserId.clear();
  }

  private notifyOfAlert(
    userId: string,
    { id, containerId, containerLabel, eventType, value }: PushableAlert,
  ): void {
    const data = { alertId: id, containerId, containerLabel, eventType, value };
    notifyUsers(this.context, [userId], { type: 'alert', data });
  }

  private resolveAudience({ orgId, recipients }: AlertRule, containerTeamId: string): Audience {
    const { database } = this.context;
    const { roles, teamIds } = resolveRecipients(recipients, containerTeamId);
    const key = [orgId, ...roles, ...teamIds].join();
    let audience = this.audiencesByRecipients.get(key);
    if (audience === undefined) {
      const roleMemberIds = roles.flatMap((role) => listUserIdsByRole(database, orgId, role));
      const userIds = [...new Set([...roleMemberIds, ...listUserIdsByTeams(database, orgId, teamIds)])];
      audience = { id: findOrInsertAudience(database, userIds), userIds };
      this.audiencesByRecipients.set(key, audience);
    }
    return audience;
  }
}
