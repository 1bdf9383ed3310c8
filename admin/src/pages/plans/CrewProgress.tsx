import { publishedRouteChangesSchema, summarizeRoute, type PublishedRoute, type User } from '@fillway/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useSuspenseQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { MdLocalShipping, MdRemoveCircleOutline, MdSwapHoriz } from 'react-icons/md';
import { httpClient } from '../../api/httpClient';
import { publishedRoutesQuery, usersQuery } from '../../api/queries';
import { IconButton } from '../../components/Button';
import { ConfirmModal } from '../../components/ConfirmModal';
import { EmptyState } from '../../components/EmptyState';
import { FormModal } from '../../components/form/FormModal';
import { SelectField } from '../../components/form/SelectField';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { RelativeTime } from '../../components/Time';
import { STREAM_DISPLAYS } from '../../constants/displays';
import { joinDetails } from '../../utils/format';
import { listDriverOptions } from '../../utils/options';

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

function ReassignModal({
  route,
  users,
  onClose,
}: {
  route: PublishedRoute;
  users: User[];
  onClose: () => void;
}) {
  const form = useForm({
    resolver: zodResolver(publishedRouteChangesSchema),
    defaultValues: { driverUserId: route.driverUserId ?? '' },
  });
  return (
    <FormModal
      title={`Reassign the route of ${route.vehicleName}`}
      description="The remaining stops move to the new driver’s phone."
      form={form}
      submitLabel="Reassign"
      successMessage="Route reassigned"
      onSubmit={(changes) => httpClient.patch(`/routes/${route.id}`, changes)}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="driverUserId"
        label="Driver"
        options={listDriverOptions(users, route.driverUserId)}
      />
    </FormModal>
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
      renderCell: ({ vehicleName, driverName, stream, planId }) => (
        <Summary
          leading={<IconTile {...STREAM_DISPLAYS[stream]} />}
          title={vehicleName}
          to={`/plans/${planId}`}
          subtitle={driverName}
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
