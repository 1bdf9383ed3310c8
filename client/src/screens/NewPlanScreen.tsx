import { summarizeRoute } from '@fillway/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUERY_ROOTS } from '../api/queryRoots';
import { AppSwitch } from '../components/AppSwitch';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { MenuCard, MenuRow } from '../components/MenuRow';
import { MultiSelectChips, toggleValue } from '../components/MultiSelectChips';
import { VehicleRow } from '../components/plans/VehicleRow';
import { QueryStatus } from '../components/QueryStatus';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { useApiMutation } from '../hooks/useApiMutation';
import { usePublishedRoutes } from '../hooks/usePlans';
import { useUserServices } from '../hooks/useServices';
import { useTeams } from '../hooks/useTeams';
import type { RootScreenProps } from '../navigation/types';

const FORECAST_HOURS = 24;
const UNCOLLECTED_DAYS = 7;

export function NewPlanScreen({ navigation }: RootScreenProps<'NewPlan'>) {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const teams = useTeams();
  const query = useQuery({ queryKey: [QUERY_ROOTS.vehicles], queryFn: api.listVehicles });
  const [chosenVehicleIds, setChosenVehicleIds] = useState<string[] | null>(null);
  const [teamIds, setTeamIds] = useState<string[]>([]);
  const [includesForecast, setIncludesForecast] = useState(false);
  const [includesUncollected, setIncludesUncollected] = useState(false);
  const creation = useApiMutation({
    sendRequest: api.createPlan,
    staleRoots: [QUERY_ROOTS.plans],
  });

  const vehicles = query.data ?? [];
  const unfinishedRoutes = usePublishedRoutes().data?.filter(
    (route) => summarizeRoute(route).progressPct < 100,
  );
  const busyVehicleIds = new Set(unfinishedRoutes?.map(({ vehicleId }) => vehicleId));
  // Publishing needs a driver and replaces a vehicle's route, so the others start unselected.
  const availableVehicles = vehicles.filter(
    ({ id, driverUserId }) => driverUserId !== null && !busyVehicleIds.has(id),
  );
  const vehicleIds = chosenVehicleIds ?? availableVehicles.map(({ id }) => id);
  const forecastLabel = t('plans.includeForecast', { hours: FORECAST_HOURS });
  const uncollectedLabel = t('plans.includeUncollected', { days: UNCOLLECTED_DAYS });

  function createPlan() {
    const request = {
      vehicleIds,
      teamIds: teamIds.length > 0 ? teamIds : undefined,
      dueWithinHours: includesForecast ? FORECAST_HOURS : undefined,
      uncollectedDays: includesUncollected ? UNCOLLECTED_DAYS : undefined,
    };
    // A callback passed to mutate does not run once the user has left the screen.
    creation.mutate(request, { onSuccess: ({ id }) => navigation.replace('PlanDetail', { planId: id }) });
  }

  if (vehicles.length === 0) {
    return (
      <ScreenLayout title={t('plans.planTheDay')} isScrollable>
        <QueryStatus query={query} />
        {query.data && (
          <EmptyState icon="truck" title={t('plans.noVehicles')} message={t('plans.noVehiclesHint')} />
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t('plans.planTheDay')}
      isScrollable
      footer={
        <Button
          size="large"
          label={t('plans.planVehicles', { count: vehicleIds.length })}
          isDisabled={vehicleIds.length === 0}
          isLoading={creation.isPending}
          onPress={createPlan}
        />
      }
    >
      <QueryStatus query={query} />
      <Section title={t('plans.vehicles')}>
        <MenuCard>
          {vehicles.map((vehicle) => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              isOnRoute={busyVehicleIds.has(vehicle.id)}
              isSelected={vehicleIds.includes(vehicle.id)}
              onPress={() => setChosenVehicleIds(toggleValue(vehicleIds, vehicle.id))}
            />
          ))}
        </MenuCard>
      </Section>
      <Section title={t('plans.containers')} description={t('plans.containersHint')}>
        <MenuCard>
          <MenuRow
            icon="trending-up"
            label={forecastLabel}
            trailing={
              <AppSwitch label={forecastLabel} value={includesForecast} onChange={setIncludesForecast} />
            }
          />
          <MenuRow
            icon="calendar"
            label={uncollectedLabel}
            trailing={
              <AppSwitch
                label={uncollectedLabel}
                value={includesUncollected}
                onChange={setIncludesUncollected}
              />
            }
          />
        </MenuCard>
      </Section>
      {teams.length > 1 && (
        <Section title={t('plans.zones')} description={t('plans.zonesHint')}>
          <MultiSelectChips
            label={t('plans.zones')}
            options={teams.map(({ id, name }) => ({ value: id, label: name }))}
            values={teamIds}
            onChange={setTeamIds}
          />
        </Section>
      )}
    </ScreenLayout>
  );
}
