import type { Plan } from '@fillway/core';
import { Card } from '../../components/Card';
import { Pagination } from '../../components/Pagination';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { usePagination } from '../../hooks/usePagination';
import { UNASSIGNED_REASON_LABELS } from './planText';

const PAGE_SIZE = 10;

const COLUMNS: Column<Plan['unassignedContainers'][number]>[] = [
  {
    title: 'Container',
    renderCell: ({ containerId, label }) => <Summary title={label} to={`/containers/${containerId}`} />,
  },
  { title: 'Reason', renderCell: ({ reason }) => UNASSIGNED_REASON_LABELS[reason] },
];

export function UnassignedContainers({ containers }: { containers: Plan['unassignedContainers'] }) {
  const pagination = usePagination(containers, PAGE_SIZE);
  return (
    <Card title="Containers left out" actions={<Pagination pagination={pagination} />}>
      <Table label="Containers left out" columns={COLUMNS} rows={pagination.pageRows} />
    </Card>
  );
}
