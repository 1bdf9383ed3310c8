import type { Vehicle } from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdAdd, MdLocalShipping, MdOutlineEdit } from 'react-icons/md';
import { sitesQuery, usersQuery, vehiclesQuery } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Button, IconButton, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { STREAM_DISPLAYS } from '../../constants/displays';
import { describeDriver } from '../../utils/drivers';
import { formatDuration, formatLiters } from '../../utils/format';
import { findEntityName } from '../../utils/options';
import { VehicleModal } from './VehicleModal';

export function VehiclesPage() {
  const [{ data: vehicles }, { data: sites }, { data: users }] = useSuspenseQueries({
    queries: [vehiclesQuery, sitesQuery, usersQuery],
  });
  const [editor, setEditor] = useState<{ vehicle?: Vehicle } | null>(null);
  const depots = sites.filter(({ kind }) => kind === 'depot');

  const columns: Column<Vehicle>[] = [
    {
      title: 'Vehicle',
      renderCell: ({ name, driverUserId }) => (
        <Summary
          leading={<IconTile icon={MdLocalShipping} tone="grey" />}
          title={name}
          subtitle={describeDriver(users, driverUserId)}
        />
      ),
    },
    { title: 'Stream', renderCell: ({ stream }) => <Badge {...STREAM_DISPLAYS[stream]} /> },
    { title: 'Depot', renderCell: ({ depotSiteId }) => findEntityName(sites, depotSiteId) },
    { title: 'Capacity', kind: 'number', renderCell: ({ capacityL }) => formatLiters(capacityL) },
    { title: 'Compaction', kind: 'number', renderCell: ({ compactionRatio }) => `${compactionRatio} : 1` },
    { title: 'Shift', kind: 'number', renderCell: ({ shiftMinutes }) => formatDuration(shiftMinutes * 60) },
    {
      title: 'Actions',
      kind: 'control',
      renderCell: (vehicle) => (
        <>
          <IconButton
            icon={MdOutlineEdit}
            label={`Edit ${vehicle.name}`}
            onClick={() => setEditor({ vehicle })}
          />
          <DeleteButton
            name={vehicle.name}
            path={`/vehicles/${vehicle.id}`}
            consequence="New plans will not use it."
          />
        </>
      ),
    },
  ];

  return (
    <>
      <PageToolbar description="Plans keep within each vehicle’s stream, capacity and shift.">
        <Button variant="primary" icon={MdAdd} disabled={depots.length === 0} onClick={() => setEditor({})}>
          Add vehicle
        </Button>
      </PageToolbar>
      <Card>
        {vehicles.length === 0 ? (
          <EmptyState
            icon={MdLocalShipping}
            title="No vehicles yet"
            message="Add each truck with the depot that it starts from."
          >
            {depots.length === 0 && <LinkButton to="/sites">Add a depot first</LinkButton>}
          </EmptyState>
        ) : (
          <Table label="Vehicles" columns={columns} rows={vehicles} getRowKey={({ id }) => id} />
        )}
      </Card>
      {editor && (
        <VehicleModal
          vehicle={editor.vehicle}
          depots={depots}
          users={users}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
