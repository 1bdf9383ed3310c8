import type { PlanRoute, PlanStop } from '@fillway/core';
import { MdCheckBoxOutlineBlank, MdRedo } from 'react-icons/md';
import { Badge } from '../../components/Badge';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { STATUS_DISPLAYS } from '../../constants/displays';
import { formatAddress, formatDuration, formatLiters } from '../../utils/format';

const STATE_CELLS = {
  pending: <MdCheckBoxOutlineBlank className="pending-box" role="img" aria-label="Not yet" />,
  collected: <Badge {...STATUS_DISPLAYS.collected} label="Done" />,
  skipped: <Badge label="Skipped" tone="amber" icon={MdRedo} />,
};

const COLUMNS: Column<PlanStop>[] = [
  { title: 'No.', renderCell: (_stop, stopIndex) => stopIndex + 1 },
  {
    title: 'Stop',
    renderCell: ({ kind, id, label }) =>
      kind === 'container' ? (
        <Summary title={label} to={`/containers/${id}`} />
      ) : (
        <Summary title={`Unload at ${label}`} />
      ),
  },
  { title: 'Address', renderCell: formatAddress },
  {
    title: 'After start',
    kind: 'number',
    renderCell: ({ arrivalSeconds }) => formatDuration(arrivalSeconds),
  },
  { title: 'Load', kind: 'number', renderCell: ({ loadL }) => formatLiters(loadL) },
  { title: 'Done', kind: 'number', renderCell: ({ state }) => STATE_CELLS[state] },
];

export function StopTable({ route }: { route: PlanRoute }) {
  return <Table label={`Stops of ${route.vehicleName}`} columns={COLUMNS} rows={route.stops} />;
}
