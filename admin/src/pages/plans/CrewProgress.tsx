import { summarizeRoute, type PublishedRoute } from '@fillway/core';
import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { MdLocalShipping, MdRemoveCircleOutline, MdSwapHoriz } from 'react-icons/md';
import { httpClient } from '../../api/httpClient';
import { publishedRoutesQuery, usersQuery } from '../../api/queries';
import { IconButton } from '../../components/Button';
import { ConfirmModal } from '../../components/ConfirmModal';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { RelativeTime } from '../../components/Time';
import { STREAM_DISPLAYS } from '../../constants/displays';
import { describeDriver } from '../../utils/drivers';
import { joinDetails } from '../../utils/format';
import { ReassignModal } from './ReassignModal';

function RouteProgress({ route }: { route: PublishedRoute }) {
  const { containerCount, finishedCount, skippedCount, progressPct } = summarizeRoute(route);
  return (
    <>
      <p className="progress-caption">
        {joinDetails(
          `${finishedCount} of ${containerCount} done`,
          skippedCount > 0 ? `${skippedCount} skipped` : null,
        )}
      </p>
      <ProgressBar label={`Progress of ${route.vehicleName}`} valuePct={progressPct} />
    </>
  );
}

export function CrewProgress() {
  const [{ data: routes }, { data: users }] = useSuspenseQueries({
    queries: [publishedRoutesQuery, usersQuery],
  });
  const [modal, setModal] = useState<{ type: 'reassign' | 'withdraw'; route: PublishedRoute } | null>(null);
  const closeModal = () => setModal(null);
  if (routes.length === 0) {
    return (
      <EmptyState
        icon={MdLocalShipping}
        title="No published routes"
        message="Publish a plan to follow each crew here."
      />
    );
  }

  const columns: Column<PublishedRoute>[] = [
    {
      title: 'Crew',
      renderCell: ({ vehicleName, driverUserId, stream, planId }) => (
        <Summary
          leading={<IconTile {...STREAM_DISPLAYS[stream]} />}
          title={vehicleName}
          to={`/plans/${planId}`}
          subtitle={describeDriver(users, driverUserId)}
        />
      ),
    },
    { title: 'Progress', renderCell: (route) => <RouteProgress route={route} /> },
    {
      title: 'Next container',
      renderCell: ({ stops }) =>
        stops.find(({ kind, state }) => kind === 'container' && state === 'pending')?.label ?? 'Finished',
    },
    {
      title: 'Published',
      kind: 'number',
      renderCell: ({ publishedAt }) => <RelativeTime at={publishedAt} />,
    },
    {
      title: 'Actions',
      kind: 'control',
      renderCell: (route) => (
        <>
          <IconButton
            icon={MdSwapHoriz}
            label={`Reassign the route of ${route.vehicleName}`}
            onClick={() => setModal({ type: 'reassign', route })}
          />
          <IconButton
            icon={MdRemoveCircleOutline}
            label={`Withdraw the route of ${route.vehicleName}`}
            onClick={() => setModal({ type: 'withdraw', route })}
          />
        </>
      ),
    },
  ];

  return (
    <>
      <Table label="Crews" columns={columns} rows={routes} getRowKey={({ id }) => id} />
      {modal?.type === 'reassign' && <ReassignModal route={modal.route} users={users} onClose={closeModal} />}
      {modal?.type === 'withdraw' && (
        <ConfirmModal
          title={`Withdraw the route of ${modal.route.vehicleName}?`}
          description="Its driver is told, and its remaining stops become free for the next plan."
          confirmLabel="Withdraw"
          successMessage="Route withdrawn"
          onConfirm={() => httpClient.delete(`/routes/${modal.route.id}`)}
          onClose={closeModal}
        />
      )}
    </>
  );
}
