import { REPORT_STATUSES, type Report } from '@fillway/core';
import { MdOutlineFlag } from 'react-icons/md';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedFilter } from '../../components/Filters';
import { LoadMoreButton } from '../../components/LoadMoreButton';
import { PageToolbar } from '../../components/PageToolbar';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { DateTime } from '../../components/Time';
import { REPORT_STATUS_DISPLAYS, REPORT_TYPE_DISPLAYS } from '../../constants/displays';
import { usePagedList } from '../../hooks/usePagedList';
import { useSearchParam } from '../../hooks/useSearchParam';
import { listEnumOptions } from '../../utils/options';

const COLUMNS: Column<Report>[] = [
  {
    title: 'Report',
    renderCell: ({ id, containerLabel, description }) => (
      <Summary title={containerLabel} to={id} subtitle={description} />
    ),
  },
  { title: 'Problem', renderCell: ({ type }) => <Badge {...REPORT_TYPE_DISPLAYS[type]} /> },
  { title: 'Reported by', renderCell: ({ userName }) => userName },
  { title: 'Photos', kind: 'number', renderCell: ({ photoUris }) => photoUris.length },
  { title: 'Time', kind: 'number', renderCell: ({ createdAt }) => <DateTime at={createdAt} /> },
];

export function ReportsPage() {
  const [status = 'open', setStatus] = useSearchParam('status', REPORT_STATUSES);
  const reports = usePagedList<Report>('/reports', { status });

  return (
    <>
      <PageToolbar description="Containers that crews found damaged or moved.">
        <SegmentedFilter
          label="Status"
          options={listEnumOptions(REPORT_STATUS_DISPLAYS)}
          value={status}
          onChange={setStatus}
        />
      </PageToolbar>
      <Card>
        {reports.items.length === 0 ? (
          <EmptyState
            icon={MdOutlineFlag}
            title={`No ${status} reports`}
            message="Crews send reports from their phones."
          />
        ) : (
          <Table label="Reports" columns={COLUMNS} rows={reports.items} getRowKey={({ id }) => id} />
        )}
        <LoadMoreButton list={reports} />
      </Card>
    </>
  );
}
