import { MAX_UNREAD_COUNT, type Alert } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '../components/alerts/AlertCard';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { ScreenLayout } from '../components/ScreenLayout';
import {
  useAlertPages,
  useMarkAlertRead,
  useMarkAllAlertsRead,
  useUnreadAlertCount,
} from '../hooks/useAlerts';
import { useUser } from '../hooks/useServices';

export function AlertsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useUser().role === 'supervisor';
  const query = useAlertPages();
  const unreadCount = useUnreadAlertCount();
  const markAlertRead = useMarkAlertRead();
  const markAllRead = useMarkAllAlertsRead();
  const unreadText = t(unreadCount < MAX_UNREAD_COUNT ? 'alerts.unreadCount' : 'alerts.manyUnread', {
    count: unreadCount,
  });

  const openAlert = useCallback(
    ({ id, read, containerId }: Alert) => {
      if (!read) markAlertRead(id);
      navigation.navigate('ContainerDetail', { containerId });
    },
    [markAlertRead, navigation],
  );

  const actions = (isSupervisor || unreadCount > 0) && (
    <ButtonRow>
      {isSupervisor && (
        <Button
          variant="outlined"
          icon="sliders"
          label={t('alertRules.title')}
          onPress={() => navigation.navigate('AlertRules')}
        />
      )}
      {unreadCount > 0 && (
        <Button
          variant="outlined"
          icon="checkmark-done-outline"
          label={t('alerts.markAllRead')}
          isLoading={markAllRead.isPending}
          onPress={markAllRead.mutate}
        />
      )}
    </ButtonRow>
  );

  return (
    <ScreenLayout title={t('alerts.title')} subtitle={unreadCount > 0 ? unreadText : undefined}>
      <PagedList
        query={query}
        items={query.data?.pages.flatMap((page) => page.items) ?? []}
        renderItem={(alert) => <AlertCard alert={alert} onPress={openAlert} />}
        header={actions}
        emptyState={
          <EmptyState
            icon="bell"
            tone="primary"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
