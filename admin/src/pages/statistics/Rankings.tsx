import type { Statistics } from '@fillway/core';
import { MdCheck } from 'react-icons/md';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { formatHours, formatPercent } from '../../utils/format';

const CONTAINER_COLUMN: Column<Statistics['mostOverflowing' | 'mostEmptiedEarly'][number]> = {
  title: 'Container',
  renderCell: ({ containerId, label, address }) => (
    <Summary title={label} to={`/containers/${containerId}`} subtitle={address} />
  ),
};

export function Rankings({ statistics: { mostOverflowing, mostEmptiedEarly } }: { statistics: Statistics }) {
  return (
    <>
      <Card title="Overflowing most" description="Consider a lower threshold or a larger container.">
        {mostOverflowing.length === 0 ? (
          <EmptyState
            icon={MdCheck}
            tone="green"
            title="None"
            message="No container overflowed in this period."
          />
        ) : (
          <Table
            label="Overflowing most"
            rows={mostOverflowing}
            columns={[
              CONTAINER_COLUMN,
              { title: 'In overflow', kind: 'number', renderCell: (row) => formatHours(row.overflowHours) },
            ]}
          />
        )}
      </Card>
      <Card title="Emptied too early" description="Collected most often while less than half full.">
        {mostEmptiedEarly.length === 0 ? (
          <EmptyState
            icon={MdCheck}
            tone="green"
            title="None"
            message="No container was emptied early in this period."
          />
        ) : (
          <Table
            label="Emptied too early"
            rows={mostEmptiedEarly}
            columns={[
              CONTAINER_COLUMN,
              { title: 'Times', kind: 'number', renderCell: (row) => row.earlyCollectionCount },
              {
                title: 'Mean fill',
                kind: 'number',
                renderCell: (row) => formatPercent(row.meanFillAtPickupPct),
              },
            ]}
          />
        )}
      </Card>
    </>
  );
}
