import type { Plan, PlanRoute, PublishedRoute } from '@fillway/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import { MdOutlinePrint } from 'react-icons/md';
import { publishedRoutesQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeading } from '../../components/DetailHeading';
import { EmptyState } from '../../components/EmptyState';
import { SelectFilter } from '../../components/Filters';
import { DateTime } from '../../components/Time';
import { STREAM_DISPLAYS } from '../../constants/displays';
import { useSearchParam } from '../../hooks/useSearchParam';
import '../../styles/routeSheets.css';
import { formatDuration, joinDetails } from '../../utils/format';
import { StopTable } from './StopTable';
import { usePlan } from './usePlan';

function describeRoute({ driverName, stream, depot, durationSeconds }: PlanRoute): string {
  return joinDetails(
    driverName,
    STREAM_DISPLAYS[stream].label,
    `from and to ${depot.name}`,
    formatDuration(durationSeconds),
  );
}

/** After publishing, only the current routes: a stop that has left them may now be another crew's. */
function listPrintableRoutes(plan: Plan, publishedRoutes: PublishedRoute[]): PlanRoute[] {
  return plan.status === 'ready' ? plan.routes : publishedRoutes.filter(({ planId }) => planId === plan.id);
}

export function RouteSheetsPage() {
  const plan = usePlan();
  const { data: publishedRoutes } = useSuspenseQuery(publishedRoutesQuery);
  const printableRoutes = listPrintableRoutes(plan, publishedRoutes);
  const vehicleOptions = printableRoutes.map((route) => ({
    value: route.vehicleId,
    label: route.vehicleName,
  }));
  const [selectedId, setSelectedId] = useSearchParam(
    'vehicleId',
    vehicleOptions.map(({ value }) => value),
  );
  const routes = printableRoutes.filter(
    ({ vehicleId }) => selectedId === undefined || vehicleId === selectedId,
  );

  return (
    <>
      <DetailHeading title="Route sheets" description="Each vehicle starts on a new page.">
        <SelectFilter
          label="Vehicle"
          allLabel="All vehicles"
          options={vehicleOptions}
          value={selectedId}
          onChange={setSelectedId}
        />
        <Button
          variant="primary"
          icon={MdOutlinePrint}
          disabled={routes.length === 0}
          onClick={() => window.print()}
        >
          Print
        </Button>
      </DetailHeading>
      {routes.length === 0 && (
        <EmptyState
          icon={MdOutlinePrint}
          title="Nothing to print"
          message="No crew has a route of this plan now."
        />
      )}
      <div className="stack route-sheets">
        {routes.map((route) => (
          <Card
            key={route.vehicleId}
            title={route.vehicleName}
            description={describeRoute(route)}
            actions={<DateTime at={plan.createdAt} />}
          >
            <StopTable route={route} />
          </Card>
        ))}
      </div>
    </>
  );
}
