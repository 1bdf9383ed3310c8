import { summarizeRoute, type Plan, type PlanRoute } from '@fillway/core';
import { useState } from 'react';
import { MdCompareArrows, MdDeleteOutline, MdOutlineTimer, MdRemoveCircleOutline } from 'react-icons/md';
import { Card } from '../../components/Card';
import { StatCard } from '../../components/StatCard';
import { getRouteColor } from '../../constants/colors';
import { formatCount, formatDuration, formatNumber, formatPercent, joinDetails } from '../../utils/format';
import { PlanMap } from './PlanMap';
import { describeSaving } from './planText';
import { StopTable } from './StopTable';

function describeWorkload(route: PlanRoute): string {
  const { containerCount, peakLoadL } = summarizeRoute(route);
  return joinDetails(
    formatCount(containerCount, 'container'),
    formatDuration(route.durationSeconds),
    `load ${formatPercent((100 * peakLoadL) / route.capacityL)}`,
  );
}

function PlanTotals({ plan }: { plan: Plan }) {
  const plannedCount = plan.routes.reduce((sum, route) => sum + summarizeRoute(route).containerCount, 0);
  const unassignedCount = plan.unassignedContainers.length;
  return (
    <div className="stat-grid">
      <StatCard
        label="Containers planned"
        tone="blue"
        icon={MdDeleteOutline}
        value={formatNumber(plannedCount)}
        caption={`on ${formatCount(plan.routes.length, 'route')}`}
      />
      <StatCard
        label="Driving"
        tone="blue"
        icon={MdOutlineTimer}
        value={formatDuration(plan.drivingSeconds)}
        caption="all vehicles together"
      />
      <StatCard
        label="Versus nearest-first"
        tone="blue"
        icon={MdCompareArrows}
        value={describeSaving(plan)}
        caption={`which drives ${formatDuration(plan.baselineDrivingSeconds)}`}
      />
      <StatCard
        label="Left out"
        tone={unassignedCount > 0 ? 'amber' : 'grey'}
        icon={MdRemoveCircleOutline}
        value={formatNumber(unassignedCount)}
        caption={unassignedCount > 0 ? 'reasons are listed below' : 'every container is served'}
      />
    </div>
  );
}

export function PlanRoutes({ plan }: { plan: Plan }) {
  const [selectedVehicleId, setSelectedVehicleId] = useState<string>();
  const selectedRoute = plan.routes.find(({ vehicleId }) => vehicleId === selectedVehicleId);

  return (
    <>
      <PlanTotals plan={plan} />
      <div className="list-and-map plan-routes">
        <Card title="Routes" description="Select one to list its stops below the map.">
          <ul className="route-list">
            {plan.routes.map((route, routeIndex) => (
              <li key={route.vehicleId}>
                <button
                  type="button"
                  aria-pressed={route === selectedRoute}
                  onClick={() => setSelectedVehicleId(route === selectedRoute ? undefined : route.vehicleId)}
                >
                  <span className="swatch" style={{ background: getRouteColor(routeIndex) }} />
                  <strong>{joinDetails(route.vehicleName, route.driverName ?? 'No driver')}</strong>
                  <small>{describeWorkload(route)}</small>
                </button>
              </li>
            ))}
          </ul>
        </Card>
        <Card>
          <PlanMap plan={plan} selectedRoute={selectedRoute} />
        </Card>
      </div>
      {selectedRoute && (
        <Card title={`Stops of ${selectedRoute.vehicleName}`}>
          <StopTable route={selectedRoute} />
        </Card>
      )}
    </>
  );
}
