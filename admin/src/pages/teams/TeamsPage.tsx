import type { Team } from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdAdd, MdOutlineEdit, MdUploadFile } from 'react-icons/md';
import { teamsQuery, usersQuery } from '../../api/queries';
import { Button, IconButton, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { ServiceAreaMap } from '../../components/map/ServiceAreaMap';
import { ZoneLayer } from '../../components/map/ZoneLayer';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { useContainers } from '../../hooks/useContainers';
import { formatCount, joinDetails } from '../../utils/format';
import { TeamModal } from './TeamModal';

function describeZone({ isDefault, zonePolygon }: Team): string | null {
  if (isDefault) return 'Everything outside the zones';
  return zonePolygon === null ? 'No zone' : null;
}

export function TeamsPage() {
  const [{ data: teams }, { data: users }] = useSuspenseQueries({ queries: [teamsQuery, usersQuery] });
  const containers = useContainers();
  const [editor, setEditor] = useState<{ team?: Team } | null>(null);

  function describeTeam(team: Team) {
    const containerCount = containers.filter(({ teamId }) => teamId === team.id).length;
    const memberCount = users.filter(({ teamIds }) => teamIds.includes(team.id)).length;
    return joinDetails(
      formatCount(containerCount, 'container'),
      formatCount(memberCount, 'person', 'people'),
      describeZone(team),
    );
  }

  return (
    <>
      <PageToolbar description="A container belongs to the team whose zone it stands in; where zones overlap, to the smallest.">
        <LinkButton to="/import?kind=zones" icon={MdUploadFile}>
          Upload GeoJSON
        </LinkButton>
        <Button variant="primary" icon={MdAdd} onClick={() => setEditor({})}>
          Add team
        </Button>
      </PageToolbar>
      <div className="list-and-map">
        <Card title="Teams">
          <ul className="row-list">
            {teams.map((team) => (
              <li key={team.id}>
                <Summary title={team.name} subtitle={describeTeam(team)} />
                <div>
                  <IconButton
                    icon={MdOutlineEdit}
                    label={`Edit ${team.name}`}
                    onClick={() => setEditor({ team })}
                  />
                  <DeleteButton
                    name={team.name}
                    path={`/teams/${team.id}`}
                    consequence="Its containers move to another zone that covers them, or to the default team."
                    disabled={team.isDefault}
                  />
                </div>
              </li>
            ))}
          </ul>
        </Card>
        <Card>
          <ServiceAreaMap label="Map of zones">
            <ZoneLayer teams={teams} />
          </ServiceAreaMap>
        </Card>
      </div>
      {editor && <TeamModal team={editor.team} teams={teams} onClose={() => setEditor(null)} />}
    </>
  );
}
