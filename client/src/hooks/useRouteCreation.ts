import { LIMITS } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/Toast';
import type { LocalContainer } from '../stores/containerStore';
import type { Route } from '../stores/routeStore';
import { useConfirmation } from './useConfirmation';
import { useHasFix } from './usePosition';
import { useUserServices } from './useServices';

interface RouteCreation {
  canRouteAll: boolean;
  routeAllDue: () => Promise<void>;
  followPublishedRoute: () => Promise<void>;
  addStop: (container: LocalContainer) => void;
}

/** False for an untouched result of Route all, which can be recreated with one tap. */
function needsReplaceConfirmation(route: Route | null): boolean {
  if (route === null || route.pendingStops.length === 0) return false;
  return (
    route.isStarted ||
    route.source.type !== 'due' ||
    route.fixedStopCount > 0 ||
    route.removedStopIds.length > 0
  );
}

export function useRouteCreation(): RouteCreation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { due, route } = useUserServices();
  const hasFix = useHasFix();
  const hasDueContainers = useStore(due.store, (state) => state.dueContainers.length > 0);

  async function replaceRoute(createRoute: () => void): Promise<void> {
    if (needsReplaceConfirmation(route.store.getState().route)) {
      const isConfirmed = await requestConfirmation({
        title: t('route.replace.title'),
        message: t('route.replace.message'),
        confirmLabel: t('route.replace.action'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    createRoute();
    navigation.navigate('Route');
  }

  function addStop({ id, label }: LocalContainer): void {
    if (route.addStop(id)) showToast(t('route.add.added', { label }));
    else showToast(t('route.add.full', { stopCount: LIMITS.routeStopCount }), { isError: true });
  }

  return {
    canRouteAll: hasFix && hasDueContainers,
    routeAllDue: () => replaceRoute(route.routeAllDue),
    followPublishedRoute: () => replaceRoute(route.followPublishedRoute),
    addStop,
  };
}
