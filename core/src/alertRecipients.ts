import { type Role, ROLES } from './schemas/account';
import { EVENT_TYPES, type EventType } from './schemas/alert';

/** More alerts than this for one user from one request become one summary push. Fires do not count. */
export const MAX_SEPARATE_PUSH_COUNT = 5;

const TEAM_PREFIX = 'team:';

/** The roles and teams that a rule's `recipients` stand for at one container. */
export function resolveRecipients(
  recipients: string[],
  containerTeamId: string,
): { roles: Role[]; teamIds: string[] } {
  const teamIds = recipients
    .filter((recipient) => recipient.startsWith(TEAM_PREFIX))
    .map((recipient) => recipient.slice(TEAM_PREFIX.length));
  if (recipients.includes('container_team')) teamIds.push(containerTeamId);
  return { roles: ROLES.filter((role) => recipients.includes(`role:${role}`)), teamIds };
}

interface AlertEvent {
  containerId: string;
  at: string;
  eventType: EventType;
}

function isMoreUrgent(alert: AlertEvent, other: AlertEvent): boolean {
  return EVENT_TYPES.indexOf(alert.eventType) < EVENT_TYPES.indexOf(other.eventType);
}

/** One reading gives a user one push: that of its most urgent alert. */
export function selectPushedAlerts<Event extends AlertEvent>(alerts: Event[]): Event[] {
  const alertByReading = new Map<string, Event>();
  for (const alert of alerts) {
    const readingKey = `${alert.containerId} ${alert.at}`;
    const selected = alertByReading.get(readingKey);
    if (selected === undefined || isMoreUrgent(alert, selected)) alertByReading.set(readingKey, alert);
  }
  return [...alertByReading.values()];
}
