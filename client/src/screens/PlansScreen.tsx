import { computeElapsedMs, DAY_MS, type Skip } from '@fillway/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { MenuCard, MenuRow } from '../components/MenuRow';
import { CrewCard } from '../components/plans/CrewCard';
import { ExpandableMenuCard } from '../components/plans/ExpandableMenuCard';
import { STOP_STATE_APPEARANCE } from '../components/plans/PlannedRouteSheet';
import { PlanRow } from '../components/plans/PlanRow';
import { QueryStatus } from '../components/QueryStatus';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { useFormatters } from '../hooks/useFormatters';
import { useNow } from '../hooks/useNow';
import { usePublishedRoutes, useRecentPlans, useRecentSkips } from '../hooks/usePlans';
import { useRefreshControl } from '../hooks/useRefreshControl';
import type { RootScreenProps } from '../navigation/types';

export function PlansScreen({ navigation }: RootScreenProps<'Plans'>) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const routeQuery = usePublishedRoutes();
  const planQuery = useRecentPlans();
  const skipQuery = useRecentSkips();
  const queries = [routeQuery, planQuery, skipQuery];
  const refreshControl = useRefreshControl(() => Promise.all(queries.map((query) => query.refetch())));
  const routes = routeQuery.data ?? [];
  const plans = planQuery.data ?? [];
  const skips = skipQuery.data?.filter(({ at }) => computeElapsedMs(at, now) < DAY_MS) ?? [];
  const isEmpty = queries.every((query) => query.data) && routes.length + plans.length + skips.length === 0;

  function renderSkip({ id, containerId, containerLabel, reason, note, userName, at }: Skip) {
    return (
      <MenuRow
        key={id}
        {...STOP_STATE_APPEARANCE.skipped}
        label={`${t(`route.skip.reason.${reason}`)} · ${containerLabel}`}
        detail={[note, `${userName} · ${formatAge(at, now)}`].filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('ContainerDetail', { containerId })}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('plans.title')}
      isScrollable
      refreshControl={refreshControl}
      footer={
        <Button
          size="large"
          icon="zap"
          label={t('plans.planTheDay')}
          onPress={() => navigation.navigate('NewPlan')}
        />
      }
    >
      <QueryStatus query={queries.find((query) => !query.isSuccess) ?? routeQuery} />
      {isEmpty && (
        <EmptyState
          icon="truck"
          tone="primary"
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
        />
      )}
      {routes.length > 0 && (
        <Section title={t('plans.crews')}>
          {routes.map((route) => (
            <CrewCard key={route.id} route={route} />
          ))}
        </Section>
      )}
      {skips.length > 0 && (
        <Section title={t('plans.skippedStops')} description={t('plans.skippedStopsHint')}>
          <ExpandableMenuCard items={skips} renderRow={renderSkip} />
        </Section>
      )}
      {plans.length > 0 && (
        <Section title={t('plans.recentPlans')}>
          <MenuCard>
            {plans.map((plan) => (
              <PlanRow
                key={plan.id}
                plan={plan}
                onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
              />
            ))}
          </MenuCard>
        </Section>
      )}
    </ScreenLayout>
  );
}
