import type { PlanRoute, PlanStop } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../constants/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { MenuRow } from '../MenuRow';
import { Sheet } from '../Sheet';
import { ExpandableMenuCard } from './ExpandableMenuCard';
import { listPendingContainerStops, RoutesMap } from './RoutesMap';

export const STOP_STATE_APPEARANCE: Record<PlanStop['state'], Appearance> = {
  pending: { icon: 'map-pin', tone: 'neutral' },
  collected: { icon: 'check', tone: 'primary' },
  skipped: { icon: 'skip-forward', tone: 'warning' },
};

interface PlannedRouteSheetProps {
  planId: string;
  route: PlanRoute;
  actions?: ReactNode;
  onClose: () => void;
}

export function PlannedRouteSheet({ planId, route, actions, onClose }: PlannedRouteSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const numberedStops = listPendingContainerStops(route);
  const pendingStops = route.stops.filter(({ state }) => state === 'pending');
  const finishedStops = route.stops.filter(({ state }) => state !== 'pending');

  function openContainer(containerId: string) {
    onClose();
    navigation.navigate('ContainerDetail', { containerId });
  }

  function renderStop(stop: PlanStop, stopIndex: number) {
    const { id, kind, state, arrivalSeconds } = stop;
    const label = numberedStops.includes(stop)
      ? `${numberedStops.indexOf(stop) + 1}. ${stop.label}`
      : stop.label;
    const isContainer = kind === 'container';
    const { icon, tone } = STOP_STATE_APPEARANCE[state];
    return (
      <MenuRow
        key={stopIndex}
        icon={isContainer ? icon : 'download'}
        tone={tone}
        label={isContainer ? label : t('plans.unloadAt', { label })}
        detail={t(`plans.stopState.${state}`, { duration: formatDuration(arrivalSeconds) })}
        onPress={isContainer ? () => openContainer(id) : undefined}
      />
    );
  }

  return (
    <Sheet
      title={route.vehicleName}
      subtitle={`${route.driverName ?? t('plans.noDriver')} · ${formatDuration(route.durationSeconds)}`}
      onClose={onClose}
    >
      <RoutesMap planId={planId} routes={[route]} />
      {actions}
      <ExpandableMenuCard items={[...pendingStops, ...finishedStops]} renderRow={renderStop} />
    </Sheet>
  );
}
