import type { PlanSummary } from '@fillway/core';
import { MdRoute } from 'react-icons/md';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { PLAN_STATUS_DISPLAYS } from '../../constants/displays';
import { useOrganization } from '../../hooks/useOrganization';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDateTime, formatDuration, formatNumber } from '../../utils/format';
import { CrewProgress } from './CrewProgress';
import { NewPlanButton } from './NewPlanButton';
import { describeSaving } from './planText';

function PlanHistory() {
  const { timeZone } = useOrganization();
  const plans = usePagedList<PlanSummary>('/plans', {}, ({ status }) => status === 'running');
  if (plans.items.length === 0) {
    return (
      <EmptyState
        icon={MdRoute}
        title="No plans yet"
        message="Plan the day to share the due containers among your vehicles."
      />
    );
  }

  const columns: Column<PlanSummary>[] = [
    {
      title: 'Created',
      renderCell: ({ id, createdAt }) => <Summary title={formatDateTime(createdAt, timeZone)} to={id} />,
    },
    { title: 'Status', renderCell: ({ status }) => <Badge {...PLAN_STATUS_DISPLAYS[status]} /> },
    { title: 'Vehicles chosen', kind: 'number', renderCell: ({ vehicleCount }) => vehicleCount },
    {
      title: 'Containers to plan',
      kind: 'number',
      renderCell: ({ containerCount }) => formatNumber(containerCount),
    },
    { title: 'Driving', kind: 'number', renderCell: ({ drivingSeconds }) => formatDuration(drivingSeconds) },
    { title: 'Versus nearest-first', kind: 'number', renderCell: describeSaving },
  ];
  return (
    <>
      <Table label="Plans" columns={columns} rows={plans.items} getRowKey={({ id }) => id} />
      <LoadMoreButton list={plans} />
    </>
  );
}

export function PlansPage() {
  return (
    <>
      <PageToolbar description="A plan gives each vehicle a route. Drivers receive theirs when you publish it.">
        <NewPlanButton />
      </PageToolbar>
      <Card title="Crews on the road">
        <CrewProgress />
      </Card>
      <Card title="All plans">
        <PlanHistory />
      </Card>
    </>
  );
}
