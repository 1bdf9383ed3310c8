import { summarizeRoute, type Plan } from '@fillway/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Badge, BadgeRow } from '../Badge';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { MenuRow } from '../MenuRow';
import { Section } from '../Section';
import { ExpandableMenuCard } from './ExpandableMenuCard';
import { PlannedRouteCard } from './PlannedRouteCard';
import { PlannedRouteSheet } from './PlannedRouteSheet';
import { getRouteColor, RoutesMap } from './RoutesMap';

const MIN_REPORTED_SAVING_SECONDS = 60;

function DrivingTimeCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatters();
  const drivingSeconds = plan.drivingSeconds ?? 0;
  const baselineSeconds = plan.baselineDrivingSeconds ?? drivingSeconds;
  const savedSeconds = baselineSeconds - drivingSeconds;
  const unassignedCount = plan.unassignedContainers.length;
  const stopCount = plan.routes.reduce((sum, route) => sum + summarizeRoute(route).containerCount, 0);

  return (
    <Card>
      <View accessible>
        <AppText variant="detail" color="secondary">
          {t(`plans.drivingTime.${plan.travelTimeSource}`)}
        </AppText>
        <AppText variant="title">{formatDuration(drivingSeconds)}</AppText>
      </View>
      <BadgeRow>
        <Badge icon="truck" tone="neutral" label={t('plans.vehicleCount', { count: plan.routes.length })} />
        <Badge icon="map-pin" tone="neutral" label={t('plans.stopCount', { count: stopCount })} />
        {unassignedCount > 0 && (
          <Badge
            icon="alert-circle"
            tone="warning"
            label={t('plans.unassignedCount', { count: unassignedCount })}
          />
        )}
      </BadgeRow>
      {savedSeconds >= MIN_REPORTED_SAVING_SECONDS && (
        <Banner
          icon="trending-down"
          tone="primary"
          message={t('plans.saving', {
            duration: formatDuration(savedSeconds),
            percent: formatPercent((100 * savedSeconds) / baselineSeconds),
          })}
          detail={t('plans.baseline', { duration: formatDuration(baselineSeconds) })}
        />
      )}
    </Card>
  );
}

/** The routes of a ready or published plan, and the containers that it could not assign. */
export function PlanResult({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openVehicleId, setOpenVehicleId] = useState<string | null>(null);
  const { routes, unassignedContainers } = plan;
  const openRoute = routes.find(({ vehicleId }) => vehicleId === openVehicleId);

  if (routes.length === 0 && unassignedContainers.length === 0) {
    return (
      <EmptyState
        icon="check-circle"
        tone="primary"
        title={t('plans.nothingToPlan')}
        message={t('plans.nothingToPlanHint')}
      />
    );
  }

  return (
    <>
      {routes.length > 0 && (
        <>
          <DrivingTimeCard plan={plan} />
          <RoutesMap planId={plan.id} routes={routes} />
          <AppText variant="detail" color="secondary">
            {t(`plans.travelTimeSource.${plan.travelTimeSource}`)}
          </AppText>
          <Section title={t('plans.routes')}>
            {routes.map((route, routeIndex) => (
              <PlannedRouteCard
                key={route.vehicleId}
                route={route}
                color={getRouteColor(routeIndex)}
                onPress={() => setOpenVehicleId(route.vehicleId)}
              />
            ))}
          </Section>
        </>
      )}
      {unassignedContainers.length > 0 && (
        <Section title={t('plans.unassigned')} description={t('plans.unassignedHint')}>
          <ExpandableMenuCard
            items={unassignedContainers}
            renderRow={({ containerId, label, reason }) => (
              <MenuRow
                key={containerId}
                icon="alert-circle"
                tone="warning"
                label={label}
                detail={t(`plans.unassignedReason.${reason}`)}
                onPress={() => navigation.navigate('ContainerDetail', { containerId })}
              />
            )}
          />
        </Section>
      )}
      {openRoute && (
        <PlannedRouteSheet planId={plan.id} route={openRoute} onClose={() => setOpenVehicleId(null)} />
      )}
    </>
  );
}
