import type { Container, Team } from '@fillway/core';
import { useState } from 'react';
import { MdArrowDownward, MdArrowUpward, MdUnfoldMore } from 'react-icons/md';
import { Badge } from '../../components/Badge';
import { FillLevel } from '../../components/FillLevel';
import { Pagination } from '../../components/Pagination';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { RelativeTime } from '../../components/Time';
import { STATUS_DISPLAYS, STREAM_DISPLAYS } from '../../constants/displays';
import { usePagination } from '../../hooks/usePagination';
import { formatAddress, formatPercent } from '../../utils/format';
import { findEntityName } from '../../utils/options';
import { SelectionActions } from './SelectionActions';
import type { ContainerSort } from './useContainerRows';
import { useForecastText } from './useForecastText';

const PAGE_SIZE = 50;
const SORT_ICONS = { ascending: MdArrowUpward, descending: MdArrowDownward, none: MdUnfoldMore };

interface ContainerTableProps {
  rows: Container[];
  teams: Team[];
  sort: ContainerSort;
  onSort: (sort: ContainerSort) => void;
}

export function ContainerTable({ rows, teams, sort, onSort }: ContainerTableProps) {
  const describeForecast = useForecastText();
  const pagination = usePagination(rows, PAGE_SIZE);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function toggleSelection(containers: Container[], isSelected: boolean) {
    const nextIds = new Set(selectedIds);
    for (const { id } of containers) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  function renderCheckbox(label: string, containers: Container[]) {
    return (
      <input
        type="checkbox"
        aria-label={label}
        checked={containers.every(({ id }) => selectedIds.has(id))}
        onChange={({ target }) => toggleSelection(containers, target.checked)}
      />
    );
  }

  function createSortableHeader(title: string, field: ContainerSort['field']) {
    const sortDirection = sort.field === field ? sort.direction : undefined;
    const SortIcon = SORT_ICONS[sortDirection ?? 'none'];
    const toggleSort = () => {
      onSort({ field, direction: sortDirection === 'ascending' ? 'descending' : 'ascending' });
      pagination.setPageIndex(0);
    };
    const header = (
      <button type="button" className="sort-button" onClick={toggleSort}>
        {title} <SortIcon aria-hidden />
      </button>
    );
    return { title, header, sortDirection };
  }

  const columns: Column<Container>[] = [
    {
      title: 'Selection',
      kind: 'control',
      header: (
        <>
          <span className="visually-hidden">Selection</span>
          {renderCheckbox('Select this page', pagination.pageRows)}
        </>
      ),
      renderCell: (container) => renderCheckbox(`Select ${container.label}`, [container]),
    },
    {
      ...createSortableHeader('Container', 'label'),
      renderCell: (container) => (
        <Summary title={container.label} to={container.id} subtitle={formatAddress(container)} />
      ),
    },
    {
      title: 'Stream and zone',
      renderCell: ({ stream, teamId }) => (
        <>
          {STREAM_DISPLAYS[stream].label}
          <p className="summary-subtitle">{findEntityName(teams, teamId)}</p>
        </>
      ),
    },
    { title: 'Status', renderCell: ({ status }) => <Badge {...STATUS_DISPLAYS[status]} /> },
    {
      ...createSortableHeader('Fill', 'fillPct'),
      renderCell: (container) => (
        <>
          <FillLevel container={container} />
          <p className="summary-subtitle">{describeForecast(container)}</p>
        </>
      ),
    },
    {
      title: 'Threshold',
      kind: 'number',
      renderCell: ({ dueThresholdPct }) => formatPercent(dueThresholdPct),
    },
    {
      ...createSortableHeader('Last reading', 'lastReadingAt'),
      kind: 'number',
      renderCell: ({ lastReadingAt }) => <RelativeTime at={lastReadingAt} />,
    },
  ];

  return (
    <div className="container-table">
      {/* The key scrolls a new page back to its first row. */}
      <Table
        key={pagination.pageIndex}
        label="Containers"
        columns={columns}
        rows={pagination.pageRows}
        getRowKey={({ id }) => id}
      />
      <div className="card-footer">
        {selectedIds.size > 0 && (
          <SelectionActions
            containerIds={[...selectedIds]}
            rowCount={rows.length}
            onSelectAll={() => toggleSelection(rows, true)}
            onClear={() => setSelectedIds(new Set())}
          />
        )}
        <Pagination pagination={pagination} />
      </div>
    </div>
  );
}
