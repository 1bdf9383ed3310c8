import type { Container, ContainerStatus, Team } from '@fillway/core';
import { StatCard } from '../../components/StatCard';
import { Summary } from '../../components/Summary';
import { Table } from '../../components/Table';
import { STATUS_DISPLAYS, STREAM_DISPLAYS } from '../../constants/displays';
import { formatNumber, formatPercent } from '../../utils/format';
import { listEntityOptions, listEnumOptions, type Option } from '../../utils/options';

function countByStatus(containers: Container[]): Record<ContainerStatus, number> {
  const counts = { overflow: 0, due: 0, ok: 0, collected: 0, offline: 0 };
  for (const { status } of containers) counts[status] += 1;
  return counts;
}

function describeShare(count: number, totalCount: number): string {
  const sharePct = (100 * count) / totalCount;
  return `${count > 0 && sharePct < 1 ? '<1%' : formatPercent(sharePct)} of ${formatNumber(totalCount)}`;
}

export function StatusCards({ containers }: { containers: Container[] }) {
  const counts = countByStatus(containers);
  return (
    <div className="stat-grid">
      {listEnumOptions(STATUS_DISPLAYS).map(({ value: status }) => (
        <StatCard
          key={status}
          {...STATUS_DISPLAYS[status]}
          value={formatNumber(counts[status])}
          caption={describeShare(counts[status], containers.length)}
          to={`/containers?status=${status}`}
        />
      ))}
    </div>
  );
}

interface GroupTableProps {
  title: string;
  /** The container field that `groups` are values of, and the Containers page's search parameter for it. */
  field: 'stream' | 'teamId';
  groups: Option[];
  containers: Container[];
}

function GroupTable({ title, field, groups, containers }: GroupTableProps) {
  const rows = groups
    .map((group) => {
      const members = containers.filter((container) => container[field] === group.value);
      return { ...group, totalCount: members.length, counts: countByStatus(members) };
    })
    .filter(({ totalCount }) => totalCount > 0);

  return (
    <Table
      label={`Containers by ${title.toLowerCase()}`}
      rows={rows}
      columns={[
        {
          title,
          renderCell: ({ label, value }) => <Summary title={label} to={`/containers?${field}=${value}`} />,
        },
        { title: 'Overflow', kind: 'number', renderCell: ({ counts }) => formatNumber(counts.overflow) },
        { title: 'Due', kind: 'number', renderCell: ({ counts }) => formatNumber(counts.due) },
        { title: 'All', kind: 'number', renderCell: ({ totalCount }) => formatNumber(totalCount) },
      ]}
    />
  );
}

export function StatusBreakdown({ containers, teams }: { containers: Container[]; teams: Team[] }) {
  return (
    <div className="status-breakdown">
      <GroupTable
        title="Stream"
        field="stream"
        groups={listEnumOptions(STREAM_DISPLAYS)}
        containers={containers}
      />
      <GroupTable title="Zone" field="teamId" groups={listEntityOptions(teams)} containers={containers} />
    </div>
  );
}
