import type { IngestStatus } from '@fillway/core';
import { MdSensors } from 'react-icons/md';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Summary } from '../../components/Summary';
import { Table, type Column } from '../../components/Table';
import { RelativeTime } from '../../components/Time';
import { formatNumber, formatPercent } from '../../utils/format';

const SENSOR_COLUMN: Column<IngestStatus['uncalibratedSensors'][number]> = {
  title: 'Container',
  renderCell: ({ containerId, containerLabel, sensorId }) => (
    <Summary title={containerLabel} to={`/containers/${containerId}`} subtitle={sensorId} />
  ),
};

interface ProblemCardProps<Row> {
  title: string;
  remedy: string;
  totalCount: number;
  rows: Row[];
  columns: Column<Row>[];
}

function ProblemCard<Row extends { lastMessageAt: string }>({
  title,
  remedy,
  totalCount,
  rows,
  columns,
}: ProblemCardProps<Row>) {
  if (totalCount === 0) return null;
  const timeColumn: Column<Row> = {
    title: 'Last message',
    kind: 'number',
    renderCell: ({ lastMessageAt }) => <RelativeTime at={lastMessageAt} />,
  };
  return (
    <Card title={`${title} (${formatNumber(totalCount)})`} description={remedy}>
      <Table label={title} columns={[...columns, timeColumn]} rows={rows} />
      {totalCount > rows.length && <p className="card-footer muted">The first {rows.length} are listed.</p>}
    </Card>
  );
}

export function SensorProblems({ status }: { status: IngestStatus }) {
  if (status.unknownDeviceCount + status.uncalibratedSensorCount + status.unusableSensorCount === 0) {
    return (
      <Card>
        <EmptyState
          icon={MdSensors}
          tone="green"
          title="No sensor problems"
          message="Unknown devices, and sensors that are uncalibrated or unreliable, appear here."
        />
      </Card>
    );
  }
  return (
    <>
      <ProblemCard
        title="Unknown devices"
        remedy="They send messages, but no container has their ID. Import a file that pairs each with its container."
        totalCount={status.unknownDeviceCount}
        rows={status.unknownDevices}
        columns={[
          { title: 'Device', renderCell: ({ deviceId }) => <code>{deviceId}</code> },
          { title: 'Messages', kind: 'number', renderCell: ({ messageCount }) => formatNumber(messageCount) },
        ]}
      />
      <ProblemCard
        title="Uncalibrated sensors"
        remedy="They send a distance. Import each container’s distance when empty to turn it into a fill level."
        totalCount={status.uncalibratedSensorCount}
        rows={status.uncalibratedSensors}
        columns={[SENSOR_COLUMN]}
      />
      <ProblemCard
        title="Unreliable sensors"
        remedy="Most of their messages hold no usable level. Have them cleaned or realigned."
        totalCount={status.unusableSensorCount}
        rows={status.unusableSensors}
        columns={[
          SENSOR_COLUMN,
          { title: 'Unusable', kind: 'number', renderCell: ({ unusablePct }) => formatPercent(unusablePct) },
        ]}
      />
    </>
  );
}
