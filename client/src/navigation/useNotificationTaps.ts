import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { UserServices } from '../services/types';
import type { NotificationTarget } from '../stores/notificationStore';
import type { RootStackParamList } from './types';

type Navigation = NavigationContainerRef<RootStackParamList>;

/** Returns to a screen that is already in the stack instead of pushing a second copy. */
const REUSE_SCREEN = { pop: true };

function openTarget(navigation: Navigation, target: NotificationTarget): void {
  switch (target.screen) {
    case 'container':
      return navigation.navigate('ContainerDetail', { containerId: target.containerId });
    case 'markCollected':
      return navigation.navigate('Route', { collectContainerId: target.containerId }, REUSE_SCREEN);
    case 'report':
      return navigation.navigate('ReportDetail', { reportId: target.reportId });
    case 'due':
      return navigation.navigate('Tabs', { screen: 'Due' }, REUSE_SCREEN);
    case 'alerts':
      return navigation.navigate('Tabs', { screen: 'Alerts' }, REUSE_SCREEN);
    case 'route':
      return navigation.navigate('Route', undefined, REUSE_SCREEN);
    case 'sync':
      return navigation.navigate('Sync', undefined, REUSE_SCREEN);
  }
}

/** A tap that launched the app waits in the store while `navigation` is null. */
export function useNotificationTaps({ notifications }: UserServices, navigation: Navigation | null): void {
  const tappedTarget = useStore(notifications.store, (state) => state.tappedTarget);
  useEffect(() => {
    if (navigation === null || tappedTarget === null) return;
    notifications.clearTappedTarget();
    openTarget(navigation, tappedTarget);
  }, [navigation, notifications, tappedTarget]);
}
