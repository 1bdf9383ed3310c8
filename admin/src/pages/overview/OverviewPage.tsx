import { useSuspenseQuery } from '@tanstack/react-query';
import { teamsQuery } from '../../api/queries';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Legend } from '../../components/Legend';
import { ContainerLayer, STATUS_SYMBOLS } from '../../components/map/ContainerLayer';
import { MapView } from '../../components/map/MapView';
import { ZoneLayer } from '../../components/map/ZoneLayer';
import { useContainers } from '../../hooks/useContainers';
import '../../styles/overview.css';
import { CrewProgress } from '../plans/CrewProgress';
import { OpenReports, SensorFeed, SkippedStops, UnconfirmedCollections } from './AttentionLists';
import { SetupChecklist } from './SetupChecklist';
import { StatusBreakdown, StatusCards } from './StatusCounts';

function ViewAllLink({ to, subject }: { to: string; subject: string }) {
  return (
    <LinkButton to={to} variant="text">
      View all <span className="visually-hidden">{subject}</span>
    </LinkButton>
  );
}

export function OverviewPage() {
  const containers = useContainers();
  const { data: teams } = useSuspenseQuery(teamsQuery);
  const checklist = <SetupChecklist hasContainers={containers.length > 0} />;
  if (containers.length === 0) return checklist;

  return (
    <>
      {checklist}
      <StatusCards containers={containers} />
      <div className="overview-map-row">
        <Card title="Map" actions={<Legend items={STATUS_SYMBOLS} />}>
          <MapView label="Map of containers" fitPositions={containers}>
            <ZoneLayer teams={teams} />
            <ContainerLayer containers={containers} />
          </MapView>
        </Card>
        <Card title="By stream and zone">
          <StatusBreakdown containers={containers} teams={teams} />
        </Card>
      </div>
      <Card title="Crews on the road" actions={<ViewAllLink to="/plans" subject="plans" />}>
        <CrewProgress />
      </Card>
      <div className="overview-lists">
        <Card title="Open reports" actions={<ViewAllLink to="/reports" subject="reports" />}>
          <OpenReports />
        </Card>
        <Card
          title="Unconfirmed collections"
          actions={<ViewAllLink to="/containers?status=unconfirmed" subject="unconfirmed collections" />}
        >
          <UnconfirmedCollections containers={containers} />
        </Card>
        <Card title="Skipped stops">
          <SkippedStops />
        </Card>
        <Card title="Sensor feed" actions={<ViewAllLink to="/api-keys" subject="sensor feed details" />}>
          <SensorFeed />
        </Card>
      </div>
    </>
  );
}
