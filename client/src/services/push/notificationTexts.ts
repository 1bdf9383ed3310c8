import type { PushNotification } from '@fillway/core';
import type { i18n } from 'i18next';
import type { Formatters } from '../../locales/formatters';
import type { LocalNotification } from '../dependencies';

/** A longer backlog is displayed as one summary. */
const MAX_INDIVIDUAL_COUNT = 5;

function buildNotification(
  { t }: i18n,
  formatters: Formatters,
  { type, data }: PushNotification,
): LocalNotification {
  switch (type) {
    case 'alert': {
      const value = formatters.formatAlertValue(data.eventType, data.value);
      return {
        id: `alert-${data.containerId}-${data.eventType}`,
        channel: 'alerts',
        title: t(`common.eventType.${data.eventType}`),
        body: value === null ? data.containerLabel : `${data.containerLabel}: ${value}`,
        target: { screen: 'container', containerId: data.containerId },
      };
    }
    case 'alert_summary':
      return {
        id: 'alert-summary',
        channel: 'alerts',
        title: t('notifications.alertSummary.title', data),
        body: t('notifications.alertSummary.body'),
        target: { screen: 'alerts' },
      };
    case 'collection':
      return {
        // Each replaces the last: a team's hundreds a day would otherwise bury the alerts.
        id: 'collection',
        channel: 'collections',
        title: t('notifications.collection.title', data),
        body: t('notifications.collection.body', data),
        target: { screen: 'container', containerId: data.containerId },
      };
    case 'report':
      return {
        id: `report-${data.reportId}`,
        channel: 'reports',
        title: t(`notifications.report.${data.status}`, data),
        body: `${data.containerLabel}: ${t(`common.reportType.${data.reportType}`)}`,
        target: { screen: 'report', reportId: data.reportId },
      };
    case 'plan': {
      const key = data.stopCount === 0 ? 'routeWithdrawn' : 'routePublished';
      return {
        id: 'plan',
        channel: 'route',
        title: t(`notifications.${key}.title`),
        body: t(`notifications.${key}.body`, { vehicleName: data.vehicleName, count: data.stopCount }),
        target: { screen: data.stopCount === 0 ? 'due' : 'route' },
      };
    }
  }
}

/** A fire or a changed route is never folded into a summary. */
function isUrgent({ type, data }: PushNotification): boolean {
  return type === 'plan' || (type === 'alert' && data.eventType === 'high_temperature');
}

function buildBacklogSummary({ t }: i18n, notifications: PushNotification[]): LocalNotification {
  const hasAlert = notifications.some(({ type }) => type === 'alert' || type === 'alert_summary');
  return {
    id: 'backlog',
    channel: hasAlert ? 'alerts' : 'collections',
    title: t('notifications.backlog.title', { updateCount: notifications.length }),
    body: t('notifications.backlog.body'),
    target: { screen: hasAlert ? 'alerts' : 'due' },
  };
}

/** Builds what the phone displays for notifications that arrived together. */
export function buildLocalNotifications(
  i18n: i18n,
  formatters: Formatters,
  notifications: PushNotification[],
): LocalNotification[] {
  const routineNotifications = notifications.filter((notification) => !isUrgent(notification));
  const isBacklog = routineNotifications.length > MAX_INDIVIDUAL_COUNT;
  const individualNotifications = isBacklog ? notifications.filter(isUrgent) : notifications;
  return [
    ...(isBacklog ? [buildBacklogSummary(i18n, routineNotifications)] : []),
    ...individualNotifications.map((notification) => buildNotification(i18n, formatters, notification)),
  ];
}
